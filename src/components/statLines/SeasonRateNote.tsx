import type { ReactElement } from 'react';
import { isUpcoming, type Game, type StatRole } from '@/domain';
import type { StatLines } from '@/hooks';
import { t } from '@/locales';
import Footnote from '../common/Footnote';

interface SeasonRateNoteProps {
    game: Game;
    season: StatLines;
    role: StatRole;
    lines: { playerId: string }[];
}

/** Says what the season figures in a table of several players rest on. */
export default function SeasonRateNote({ game, season, role, lines }: SeasonRateNoteProps): ReactElement {
    const text = t(`boxScore.seasonRate.${isUpcoming(game) ? 'upcoming' : role}`, { span: t(`figures.span.${game.phase}`) });
    const isPartial = lines.some(({ playerId }) => season.lineOf(playerId, role)?.partial);
    const caveat = season.status === 'failed' ? t('figures.failed') : isPartial && t('boxScore.partialRate');
    return <Footnote>{caveat ? text + t('plays.betweenSentences') + caveat : text}</Footnote>;
}
