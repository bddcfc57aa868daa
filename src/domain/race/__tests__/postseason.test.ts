import { addDays, findClub, type Game, type Standing } from '@/domain';
import { scorebook } from '@/domain/testing';
import { CARP, GIANTS, LIONS, TIGERS } from '@/domain/testing/seasons';
import { postseasonSeriesOf } from '../postseason';

const SCORES: Record<string, [number, number]> = { W: [1, 0], L: [0, 1], T: [1, 1] };

/** A letter for each game, as the host saw it: Won, Lost, Tied, or Rained off. */
function series(hostId: string, visitorId: string, letters: string, season = 2025): Game[] {
    const { game } = scorebook({ home: findClub(hostId), away: findClub(visitorId), season, phase: 'postseason' }).scored();
    return [...letters].map((letter, index) => {
        const [homeScore = null, awayScore = null] = SCORES[letter] ?? [];
        return {
            ...game,
            date: addDays(`${season}-10-10`, index),
            status: letter === 'R' ? 'postponed' : 'final',
            homeScore,
            awayScore,
        };
    });
}

const TABLE = [
    { teamId: TIGERS, place: 1, wins: 80, losses: 60, gamesBehind: 0, gamesLeft: 0 },
    { teamId: GIANTS, place: 2, wins: 75, losses: 65, gamesBehind: 5, gamesLeft: 0 },
    { teamId: CARP, place: 3, wins: 70, losses: 70, gamesBehind: 10, gamesLeft: 0 },
] as Standing[];

it.each([
    ['a first stage takes two wins', series(GIANTS, CARP, 'WRL'), ['first', 1, 1, 1, 1]],
    ['a win and a tie send the host through', series(GIANTS, CARP, 'WT'), ['first', 1, 0, 0, 2]],
    ['a tie leaves the visitor needing both games', series(GIANTS, CARP, 'TL'), ['first', 0, 1, 1, 1]],
    ['the champion starts a win ahead', series(TIGERS, GIANTS, 'LWWW'), ['final', 4, 1, 0, 3]],
    ['from 2026 he starts two ahead of a club ten games behind', series(TIGERS, CARP, 'WW', 2026), ['final', 4, 0, 1, 5]],
    ['and still one ahead of a closer club', series(TIGERS, GIANTS, 'WW', 2026), ['final', 3, 0, 1, 4]],
    ["2020's final stage took three wins", series(TIGERS, GIANTS, 'WW', 2020), ['final', 3, 0, 0, 3]],
    ['the Japan Series takes four, ties or not', series(TIGERS, LIONS, 'WTWLW'), ['japan', 3, 1, 1, 3]],
])('%s', (_, games, expected) => {
    const [host, visitor] = [games[0]!.homeTeamId, games[0]!.awayTeamId].map((id) => postseasonSeriesOf(id, games, TABLE)!);
    expect([host?.stage, host?.wins, host?.losses, host?.winsNeeded, host?.opponentWinsNeeded]).toEqual(expected);
    expect([visitor?.stage, visitor?.losses, visitor?.wins, visitor?.opponentWinsNeeded, visitor?.winsNeeded]).toEqual(expected);
});

it('claims nothing of a series whose earlier games are not stored, or of a stage with no final table', () => {
    const gameSix = series(TIGERS, LIONS, 'W').map((game) => ({ ...game, round: { ja: '第6戦' } }));
    expect(postseasonSeriesOf(TIGERS, gameSix, TABLE)).toBeNull();
    expect(postseasonSeriesOf(TIGERS, series(TIGERS, GIANTS, 'W'), [])).toBeNull();
});
