import type { ReactElement } from 'react';
import { StatsPage } from '@/components/statLines';
import { isCalledOff, isUpcoming, type ScoredGame } from '@/domain';
import GamePreview from './preview/GamePreview';
import GameActions from './recap/GameActions';
import GameSummary from './recap/GameSummary';
import Standouts from './recap/Standouts';
import TimeAndPlace from './TimeAndPlace';

/** The Live tab before the game, for one called off, and for one whose source gives no plays. */
export default function WithoutPitches({ scored }: { scored: ScoredGame }): ReactElement {
    const { game } = scored;
    const isAhead = isUpcoming(game) || (game.awayScore === null && !isCalledOff(game) && game.status !== 'final');
    return (
        <StatsPage testID="live-tab" credit={game.credit}>
            {isAhead || isCalledOff(game) ? (
                <TimeAndPlace game={game} weather={scored.weather} />
            ) : (
                <>
                    <GameSummary scored={scored} />
                    <GameActions scored={scored} />
                    {game.status === 'final' && <Standouts scored={scored} />}
                </>
            )}
            {isAhead && <GamePreview scored={scored} />}
        </StatsPage>
    );
}
