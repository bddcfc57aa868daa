import type { ReactElement } from 'react';
import { Footnote } from '@/components/statLines';
import type { Counts, Game, Side } from '@/domain';
import { t } from '@/locales';
import { unknownDecisions } from './boxLines';

interface UnknownDecisionsProps {
    game: Game;
    side: Side;
    lines: Counts[];
}

/** Says which decisions are unknown, since a pitcher with no tag would seem to have earned none. */
export default function UnknownDecisions({ game, side, lines }: UnknownDecisionsProps): ReactElement | null {
    const names = unknownDecisions(game, side, lines).map((name) => t(`boxScore.decisions.${name}`));
    if (names.length === 0) return null;
    return <Footnote>{t('boxScore.decisions.unknown', { names: names.join(t('boxScore.listSeparator')) })}</Footnote>;
}
