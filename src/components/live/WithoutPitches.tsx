import type { ReactElement } from 'react';
import { Starters } from '@/components/boxScore';
import { Label } from '@/components/common';
import { TeamLists } from '@/components/lineups';
import { StatsPage } from '@/components/statLines';
import { isCalledOff, isUpcoming, type ScoredGame } from '@/domain';
import { t } from '@/locales';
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
            <TimeAndPlace game={game} weather={scored.weather} />
            {!isAhead && !isCalledOff(game) && (
                <>
                    <GameSummary scored={scored} />
                    <GameActions scored={scored} />
                    {game.status === 'final' && <Standouts scored={scored} />}
                </>
            )}
            {isAhead && (
                <>
                    <Starters scored={scored} />
                    {!game.probableStarters.away && !game.probableStarters.home && (
                        <Label size={13} muted align="center">
                            {t('live.noStarters')}
                        </Label>
                    )}
                    <TeamLists scored={scored} kind="order" />
                    {isUpcoming(game) && scored.lineup.length === 0 && (
                        <Label size={13} muted align="center">
                            {t('game.lineups.notYet')}
                        </Label>
                    )}
                </>
            )}
        </StatsPage>
    );
}
