import { isComplete, scoreGame, STAT_SCOPES, statLinesOf, type HeadedRecord, type ScoredGame, type StatLine } from '@/domain';
import { simulateSeason } from '../../../feeds/demo';
import { startTestServer, type TestServer } from '../../testing';

const CLUB = 'npb-1';
const HITS = ['single', 'double', 'triple', 'home_run'];
const NO_AT_BAT = ['walk', 'intentional_walk', 'hit_by_pitch', 'interference', 'sacrifice_bunt', 'sacrifice_fly'];

function openingGames(season: number, count: number): HeadedRecord[] {
    const records: HeadedRecord[] = [];
    for (const record of simulateSeason(season)) if (records.push({ ...record, before: undefined }) === count) break;
    return records;
}

describe('figures of simulated games', () => {
    let server: TestServer;
    let game: ScoredGame;
    let earlier: ScoredGame[];
    const linesOf = (scope: string) => server.get<StatLine[]>(`/games/${game.game.id}/stats?scope=${scope}`);

    beforeAll(async () => {
        server = await startTestServer();
        const records = [2023, 2024, 2025].flatMap((season) => openingGames(season, 18)).concat(openingGames(2026, 60));
        const games = records.map(scoreGame);
        // Later games are stored too, and must not count.
        const thisSeason = games.filter(({ game }) => game.season === 2026 && [game.homeTeamId, game.awayTeamId].includes(CLUB));
        game = thisSeason[8]!;
        earlier = games.filter((other) => other.game.date < game.game.date);
        await server.feed(...records.reverse());
    });
    afterAll(() => server.close());

    it("gives the engine's own lines as the game scope", async () => {
        const lines = await linesOf('game');
        for (const role of ['batting', 'pitching'] as const) {
            const ours = lines.filter(({ key }) => key === role).map(({ playerId, values }) => [playerId, values]);
            expect(ours).toEqual(game[role].map(({ playerId, values }) => [playerId, values]));
        }
    });

    it('has a season line for everyone in the lineups, equal to the sum of his games so far', async () => {
        const lines = await linesOf('season');
        const played = [...earlier.filter((other) => other.game.season === 2026), game];
        expect(new Set(lines.map(({ playerId }) => playerId))).toEqual(new Set(game.lineup.map(({ playerId }) => playerId)));
        for (const { playerId, key, values, partial } of lines) {
            const his = played.flatMap((each) => each[key as 'batting']).filter((line) => line.playerId === playerId);
            expect(partial).toBeUndefined();
            expect(Object.keys(values)).toHaveLength(17);
            for (const [name, count] of Object.entries(values)) {
                expect(count).toBe(his.reduce((sum, line) => sum + line.values[name as 'g']!, 0));
            }
        }
    });

    it.each(['hand', 'runners', 'opponent'])('has splits by %s that add up to the season line', async (breakdown) => {
        const splits = await linesOf('split');
        expect(splits.filter(({ partial }) => partial)).toEqual([]);
        for (const { playerId, key: role, values } of await linesOf('season')) {
            const parts = splits.filter((line) => line.playerId === playerId && line.key.startsWith(`${role}:${breakdown}:`));
            const fromPlays = role === 'batting' ? 'pa ab h doubles triples hr rbi bb so hbp sf sh' : 'bf h hr bb so hbp';
            for (const name of breakdown === 'opponent' ? Object.keys(values) : fromPlays.split(' ')) {
                const splitName = name === 'bf' && breakdown !== 'opponent' ? 'pa' : name;
                const sum = parts.reduce((total, part) => total + part.values[splitName as 'g']!, 0);
                expect([playerId, name, sum]).toEqual([playerId, name, values[name as 'g']]);
            }
        }
    });

    it('counts head-to-head over this season and the two before', async () => {
        const sideOf = new Map(game.lineup.map(({ playerId, side }) => [playerId, side]));
        const expected: Record<string, { pa: number; ab: number; h: number; so: number }> = {};
        for (const each of [...earlier.filter((other) => other.game.season >= 2024), game]) {
            for (const { result, ...appearance } of each.plateAppearances) {
                const [batter, pitcher] = [
                    appearance.chargedBatterId ?? appearance.batterId,
                    appearance.chargedPitcherId ?? appearance.pitcherId,
                ];
                if (!isComplete(result) || !sideOf.has(batter) || !sideOf.has(pitcher)) continue;
                const line = (expected[`${batter} ${pitcher}`] ??= { pa: 0, ab: 0, h: 0, so: 0 });
                line.pa++;
                line.ab += Number(!NO_AT_BAT.includes(result));
                line.h += Number(HITS.includes(result));
                line.so += Number(result === 'strikeout');
            }
        }
        const lines = await linesOf('vsPitcher3y');
        expect(lines).toHaveLength(Object.keys(expected).length);
        expect(Object.fromEntries(lines.map((line) => [`${line.playerId} ${line.key}`, line.values]))).toMatchObject(expected);
    });

    it("lists each player's last five games of the season, newest first", async () => {
        const lines = await linesOf('last5');
        const newestFirst = earlier.filter((other) => other.game.season === 2026).reverse();
        for (const role of ['batting', 'pitching'] as const) {
            for (const { playerId } of game.lineup) {
                const expected = newestFirst.flatMap(({ game: { id, date }, [role]: box }) =>
                    box.filter((line) => line.playerId === playerId).map(({ values }) => ({ key: `${role}:${id}`, date, values }))
                );
                const his = lines.filter((line) => line.playerId === playerId && line.key.startsWith(role));
                expect(his).toMatchObject(expected.slice(0, 5));
            }
        }
        expect(lines.length).toBeGreaterThan(90);
    });

    it.each(STAT_SCOPES)('gives the app the same %s lines, a player at a time, from the history and the game', async (scope) => {
        const before = await server.get<StatLine[]>(`/games/${game.game.id}/history?scope=${scope}`);
        const served = await linesOf(scope);
        for (const { playerId } of game.lineup) {
            expect(statLinesOf(scope, before, game, playerId)).toEqual(served.filter((line) => line.playerId === playerId));
        }
    });
});
