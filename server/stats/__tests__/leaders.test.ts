import { CLUBS, type Counts, type GameRecord, type Leaders, type TopTens } from '@/domain';
import { onDay, scoreOnly, serverPerTest } from './games';

const server = serverPerTest();
const feed = (games: GameRecord[]) => server.current.feed(...games);
const table = (query: string) => server.current.get<Leaders>(`/leaders?league=pro_central&${query}`);
const ranking = async (query: string) => (await table(query)).leaders.map(({ rank, playerId, value }) => [rank, playerId, value]);

const ONE_FOR_FOUR = { pa: 4, ab: 4, h: 1, hr: 0 };

/** Three box scores a day for the Central's clubs. Each has a lead-off man who goes 1 for 4, and a starter. */
function days(count: number, batting: Record<string, Counts> = {}, year = 2027): GameRecord[] {
    return Array.from({ length: count * 3 }, (_, index) => {
        const [day, pair] = [`04-${String(Math.floor(index / 3) + 1).padStart(2, '0')}`, index % 3];
        const options = { id: `${year}-${day}-${pair}`, date: `${year}-${day}`, away: CLUBS[2 * pair], home: CLUBS[2 * pair + 1] };
        const { players } = onDay(day, options);
        const lines = players.flatMap(({ id, teamId }) => {
            if (id.endsWith('p1')) return { playerId: id, pitching: { outs: 27, er: Number(teamId.slice(-1)) } };
            return id.endsWith('b1') || batting[id] ? { playerId: id, batting: { ...ONE_FOR_FOUR, ...batting[id] } } : [];
        });
        return { ...scoreOnly(day, 7, 6, options), box: { players, lines } };
    });
}

describe('leaders', () => {
    it('share a rank for equal figures, skip the next, and leave out those with none', async () => {
        await feed(days(5, { 'npb-1-b1': { h: 2, hr: 2 }, 'npb-2-b1': { h: 2, hr: 2 }, 'npb-3-b1': { hr: 1 } }));
        expect(await ranking('stat=hr')).toEqual([
            [1, 'npb-1-b1', 10],
            [1, 'npb-2-b1', 10],
            [3, 'npb-3-b1', 5],
        ]);
        expect(await table('stat=hr')).toMatchObject({ season: 2027, through: '2027-04-05', isPartial: false });
    });

    it('need the qualifying minimum for a rate, and none for a count', async () => {
        await feed(days(5, { 'npb-1-s1': { pa: 3, ab: 3, h: 3 }, 'npb-2-b1': { h: 2 } }));
        expect((await ranking('stat=avg'))[0]).toEqual([1, 'npb-2-b1', 0.5]);
        expect((await ranking('stat=h'))[0]).toEqual([1, 'npb-1-s1', 15]);
    });

    it('have the lowest ERA first, and nobody for a figure that the source lacks', async () => {
        await feed(days(5));
        expect((await ranking('role=pitching&stat=era'))[0]).toEqual([1, 'npb-1-p1', 1]);
        expect(await table('role=pitching&stat=hld')).toMatchObject({ isKnown: false, leaders: [] });
    });

    it('are nobody on a handful of games, or where most games have only a score', async () => {
        await feed(days(4));
        expect(await table('stat=h')).toMatchObject({ isPartial: false, isRanked: false, leaders: [] });
        await feed(days(20).map((game, index) => (index < 30 ? game : { ...game, box: undefined })));
        expect(await table('stat=h')).toMatchObject({ games: 60, gamesPlayed: 120, isPartial: true, leaders: [] });
    });

    it("say that an earlier year's season is stored only up to some day", async () => {
        await feed([...days(6, {}, 2025), ...days(10, {}, 2026)]);
        expect(await table('season=2025&stat=h')).toMatchObject({ isPartial: true, leaders: [] });
        expect(await table('stat=h')).toMatchObject({
            seasons: [2026, 2025],
            gamesPlayed: 6 * 143,
            isPartial: true,
            isRanked: true,
        });
    });

    it('leave out a final that the delay still holds back, and the days after `date`', async () => {
        const games = days(6, { 'npb-1-b1': { hr: 1 } });
        const mostHomeRuns = async (query: string) => {
            const { boards } = await server.current.get<TopTens>(`/leaders/top?league=pro_central&season=2027&${query}`);
            return boards.find(({ stat }) => stat === 'hr')?.leaders[0]?.value;
        };
        await feed(games.slice(0, 15));
        server.current.clock.now += 600_000;
        await feed(games.slice(15).map(({ id, header }) => ({ id, header })));
        await feed(games.slice(15));
        expect([await mostHomeRuns(''), await mostHomeRuns('delay=30'), await mostHomeRuns('date=2027-04-05')]).toEqual([6, 5, 5]);
        expect(await ranking('stat=hr&delay=30')).toEqual([[1, 'npb-1-b1', 5]]);
        server.current.clock.now += 30_000;
        expect(await ranking('stat=hr&delay=30')).toEqual([[1, 'npb-1-b1', 6]]);
    });

    it('are an empty table with nothing stored, and 400 for a choice that does not exist', async () => {
        expect(await table('')).toMatchObject({ season: null, seasons: [], leaders: [] });
        for (const query of ['stat=era', 'role=fielding', 'season=24', 'league=farm_east']) {
            expect((await server.current.request(`/leaders?${query}`)).status).toBe(400);
        }
    });
});
