import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/components/statLines';
import type { Counts, Game, Side } from '@/domain';
import { unknownDecisions } from './boxLines';

interface UnknownDecisionsProps {
    game: Game;
    side: Side;
    lines: Counts[];
}

/** A pitcher with no tag would otherwise seem to have earned none. */
export default function UnknownDecisions({ game, side, lines }: UnknownDecisionsProps): ReactElement | null {
    const { t } = useTranslation();
    const names = unknownDecisions(game, side, lines).map((name) => t(`boxScore.decisions.${name}`));
    if (names.length === 0) return null;
    return <Footnote>{t('boxScore.decisions.unknown', { names: names.join(t('boxScore.listSeparator')) })}</Footnote>;
}
