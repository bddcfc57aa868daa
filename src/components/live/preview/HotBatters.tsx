import type { ReactElement } from 'react';
import { Section } from '@/components/statLines';
import { playerIn, teamOn, type Preview, type ScoredGame } from '@/domain';
import { names, t } from '@/locales';
import PlayerLine from '../PlayerLine';
import StatText from '../StatText';

export default function HotBatters({ scored, hot }: { scored: ScoredGame; hot: Preview['hot'] }): ReactElement | null {
    if (hot.length === 0) return null;
    return (
        <Section testID="hot-batters" title={t('preview.hot')}>
            {names.sides
                .flatMap((side) => hot.filter((batter) => batter.side === side))
                .map(({ player, side, games, values }) => (
                    <PlayerLine
                        key={player.id}
                        team={teamOn(scored, side)}
                        player={playerIn(scored, player.id) ?? player}
                        statRole="batting"
                    >
                        <StatText line="form" title={t('preview.lastGames', { games })} figures={{ values }} muted />
                    </PlayerLine>
                ))}
        </Section>
    );
}
