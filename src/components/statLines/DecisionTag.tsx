import type { ReactElement } from 'react';
import { Tag } from '@/components/common';
import type { Counts } from '@/domain';
import { t } from '@/locales';

const TONES = { w: 'success', l: 'danger', sv: 'hit', hld: 'neutral' } as const;
const DECISIONS = ['w', 'l', 'sv', 'hld'] as const;

/** The win, loss, save or hold in a pitcher's line for one game. */
export default function DecisionTag({ counts }: { counts: Counts | undefined }): ReactElement | null {
    const decision = DECISIONS.find((name) => counts?.[name]);
    if (!decision) return null;
    return (
        <Tag tone={TONES[decision]} role="img" aria-label={t(`figures.decisionName.${decision}`)}>
            {t(`figures.decision.${decision}`)}
        </Tag>
    );
}
