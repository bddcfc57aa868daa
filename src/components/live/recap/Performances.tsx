import type { ReactElement } from 'react';
import { DecisionTag, Section } from '@/components/statLines';
import { playerIn, teamOn, type Performance, type ScoredGame } from '@/domain';
import PlayerLine from '../PlayerLine';
import StatText from '../StatText';

interface PerformancesProps {
    scored: ScoredGame;
    title: string;
    testID: string;
    lines: Performance[];
}

/** A few players, each with his line in words. */
export default function Performances({ scored, title, testID, lines }: PerformancesProps): ReactElement | null {
    if (lines.length === 0) return null;
    return (
        <Section title={title} testID={testID}>
            {lines.map(({ playerId, side, role, ...figures }) => (
                <PlayerLine
                    key={`${role} ${side} ${playerId}`}
                    team={teamOn(scored, side)}
                    player={playerIn(scored, playerId)}
                    statRole={role}
                    tag={<DecisionTag counts={figures.values} />}
                >
                    <StatText line={role === 'pitching' ? 'wholeOuting' : 'day'} figures={figures} muted />
                </PlayerLine>
            ))}
        </Section>
    );
}
