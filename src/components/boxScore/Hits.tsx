import { Fragment, type ReactElement } from 'react';
import { PlayerName } from '@/components/players';
import { Fact } from '@/components/statLines';
import { playerIn, teamOn, type ScoredGame, type Side } from '@/domain';
import { names, t } from '@/locales';
import TeamLine from './TeamLine';

/** Who hit a game's doubles, or its triples, with how many where that is more than one. */
export default function Hits({ scored, count }: { scored: ScoredGame; count: 'doubles' | 'triples' }): ReactElement {
    const renderSide = (side: Side): ReactElement | [] => {
        const hitters = scored.batting.filter((line) => line.side === side && line.values[count]);
        if (hitters.length === 0) return [];
        return (
            <TeamLine key={side} team={teamOn(scored, side)}>
                {hitters.map(({ playerId, values }, index) => (
                    <Fragment key={playerId}>
                        {index > 0 && t('boxScore.listSeparator')}
                        <PlayerName player={playerIn(scored, playerId)} size={13} />
                        {values[count] !== 1 && `\u00a0${values[count]}`}
                    </Fragment>
                ))}
            </TeamLine>
        );
    };
    const sides = names.sides.flatMap(renderSide);
    return <Fact name={t(`boxScore.facts.${count}`)}>{sides.length > 0 && sides}</Fact>;
}
