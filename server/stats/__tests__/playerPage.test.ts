import type { GameRecord, PlayerPage } from '@/domain';
import { withoutJudgments } from '@/domain/testing';
import { BAYSTARS, boxOnly, LEAD_OFF, onDay, scoreOnly, serverPerTest, won } from './games';

const server = serverPerTest();
const feed: typeof server.current.feed = (...games) => server.current.feed(...games);
const page = (query = '', id = LEAD_OFF) => server.current.get<PlayerPage>(`/players/${id}?${query}`);
const STARTER = 'npb-1-p1';

describe("a player's page", () => {
    it('has each season with the postseason apart, and opens on the latest regular season', async () => {
        const hitless = onDay('07-02').outs(1).homeRuns(1).finish().record();
        await feed(won('07-01'), hitless, won('07-03', { phase: 'postseason' }), won('old', { date: '2026-07-01' }));
        const { seasons, games, splits } = await page();
        expect(seasons.map(({ season, phase, values }) => [season, phase, values.g])).toEqual([
            [2027, 'regular', 2],
            [2027, 'postseason', 1],
            [2026, 'regular', 1],
        ]);
        expect(games).toMatchObject([
            { gameId: '07-01', isHome: false, outcome: 'win', runsFor: 1, runsAgainst: 0, seasonRate: 0.25 },
            { gameId: '07-02', seasonRate: 0.125 },
        ]);
        expect(splits.find(({ key }) => key === 'batting:hand:R')?.values).toMatchObject({ ab: 8, h: 1 });
        expect((await page(`competition=${seasons[2]?.competition}`)).games).toMatchObject([{ gameId: 'old' }]);
    });

    it('gives a traded man a line for each club, and their total', async () => {
        const afterTrade = JSON.parse(
            JSON.stringify(won('07-05', { away: BAYSTARS })).replaceAll('npb-3-b1', LEAD_OFF)
        ) as GameRecord;
        await feed(afterTrade, won('07-01'), won('07-02'));
        const { player, seasons } = await page();
        expect(player.teamId).toBe('npb-3');
        expect(seasons.map(({ teamId, values }) => [teamId, values.hr])).toEqual([
            ['npb-5', 2],
            ['npb-3', 1],
            [null, 3],
        ]);
    });

    it("counts a pitcher's starts and pitches, with provisional earned runs where the feed judges none", async () => {
        await feed(won('07-01'), withoutJudgments(onDay('07-02').homeRuns(2).finish().record()));
        const { seasons, games, pitchMix } = await page('', STARTER);
        const season = seasons.find(({ role }) => role === 'pitching');
        expect(season).toMatchObject({ starts: 2, values: { outs: 54, r: 3 }, provisional: { er: 3 } });
        expect(season?.values.er).toBeUndefined();
        expect(games.at(-1)?.seasonRate).toBe(1.5);
        expect(pitchMix).toMatchObject([{ pitchType: 'fastball', count: 57, topSpeed: 146 }]);
    });

    it("marks a season with a gap, and gives the source's own ERA for it", async () => {
        const game = boxOnly('07-02', { p1: [1, 0, 0] }, { p1: [0, 2, 0] });
        const lines = game.box!.lines.map((line) => (line.playerId === STARTER ? { ...line, runningEra: 2.25 } : line));
        await feed(scoreOnly('07-01', 1, 0), { ...game, box: { ...game.box!, lines } });
        expect((await page('', STARTER)).seasons).toMatchObject([{ era: 2.25, values: { l: 2 }, partial: { games: 1 } }]);
        expect((await server.line('07-02', 'season', STARTER, 'pitching'))?.era).toBe(2.25);
    });

    it("marks an earlier year's season that is stored only up to some day", async () => {
        await feed(won('07-01'), won('old', { date: '2026-04-01' }));
        expect((await page()).seasons.map(({ partial }) => partial)).toEqual([undefined, { games: 1 }]);
    });

    it('leaves unmarked a season that has run on into this year', async () => {
        await feed(won('07-01', { season: 2026 }));
        expect((await page()).seasons.map(({ partial }) => partial)).toEqual([undefined]);
    });

    it("takes the feed's season line where it speaks of more games than are stored", async () => {
        await feed({ ...won('07-01'), before: [{ playerId: LEAD_OFF, batting: { g: 70, ab: 296, h: 89 } }] });
        const { seasons, games } = await page();
        expect(seasons).toMatchObject([{ values: { g: 71, ab: 300, h: 90 }, statedOn: '2027-07-01' }]);
        expect(games).toMatchObject([{ seasonRate: 0.3 }]);
    });

    it("holds back today's final from a reader with a delay", async () => {
        const book = onDay('07-10').pitches('B');
        await feed(won('07-01'), book.record());
        server.current.clock.now += 600_000;
        await feed(book.homeRuns(1).finish().record());
        expect(await page()).toMatchObject({ todayGameId: '07-10', seasons: [{ values: { hr: 2 } }] });
        expect(await page('delay=30')).toMatchObject({
            todayGameId: '07-10',
            games: [{ gameId: '07-01' }],
            seasons: [{ values: { hr: 1 } }],
        });
        server.current.clock.now += 30_000;
        expect((await page('delay=30')).games).toHaveLength(2);
    });

    it("does not tell a reader with a delay that he has come into today's game", async () => {
        const { id, header } = onDay('07-10');
        await feed(won('07-01'), { id, header });
        server.current.clock.now += 600_000;
        await feed(onDay('07-10').pitches('B').record());
        expect([(await page()).todayGameId, (await page('delay=30')).todayGameId]).toEqual(['07-10', null]);
    });

    it('is 404 for a player whom no game names', async () => {
        expect((await server.current.request('/players/nobody')).status).toBe(404);
    });
});
