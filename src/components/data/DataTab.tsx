import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/common';
import { PlayerName } from '@/components/players';
import { Columns, LastFive, StatsPage } from '@/components/statLines';
import { participantsOf, isUpcoming, playerIn, type ScoredGame } from '@/domain';
import { t } from '@/locales';
import BatterExtras from './BatterExtras';
import GameNotes from './GameNotes';
import HeadToHead from './HeadToHead';
import MatchupPanel from './MatchupPanel';
import { matchupFor, type Picks } from './matchups';
import SpecialSeries from './SpecialSeries';
import Splits from './Splits';

export default function DataTab({ scored }: { scored: ScoredGame }): ReactElement {
    const [picks, setPicks] = useState<Picks | null>(null);
    const { game } = scored;
    if (participantsOf(scored).length === 0) {
        return (
            <StatsPage testID="data" credit={game.credit}>
                <Notice tone="neutral">{t(isUpcoming(game) ? 'data.noPlayers.upcoming' : 'data.noPlayers.other')}</Notice>
                <GameNotes scored={scored} />
            </StatsPage>
        );
    }

    const matchup = matchupFor(scored, picks);
    const { batting: batterId, pitching: pitcherId } = matchup;
    const batter = <PlayerName player={playerIn(scored, batterId)} standalone />;
    const pitcher = <PlayerName player={playerIn(scored, pitcherId)} role="pitching" standalone />;
    const left = (
        <>
            <MatchupPanel scored={scored} matchup={matchup} picks={picks} onChange={setPicks} />
            {batterId && pitcherId && <HeadToHead scored={scored} batterId={batterId} pitcherId={pitcherId} />}
            {batterId && <Splits scored={scored} matchup={matchup} role="batting" />}
            {pitcherId && <Splits scored={scored} matchup={matchup} role="pitching" />}
        </>
    );
    const right = (
        <>
            {game.phase !== 'regular' && game.phase !== 'exhibition' && (
                <SpecialSeries scored={scored} matchup={matchup} phase={game.phase} />
            )}
            {batterId && <LastFive scored={scored} playerId={batterId} role="batting" aside={batter} />}
            {pitcherId && <LastFive scored={scored} playerId={pitcherId} role="pitching" aside={pitcher} />}
            {batterId && <BatterExtras scored={scored} batterId={batterId} name={batter} />}
            <GameNotes scored={scored} />
        </>
    );
    return (
        <StatsPage testID="data" credit={game.credit}>
            <Columns left={left} right={right} />
        </StatsPage>
    );
}
