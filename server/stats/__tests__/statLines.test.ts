import { splitOpponentOf, type StatLine } from '@/domain';
import type { ScorebookOptions } from '@/domain/testing';
import { boxOnly, GIANTS, LEAD_OFF, onDay, scoreOnly, serverPerTest, TIGERS, won } from './games';

const server = serverPerTest();
const feed: typeof server.current.feed = (...games) => server.current.feed(...games);
const { line } = server;

describe('a season line', () => {
    it('starts at the line before the game and moves with each play', async () => {
        const book = onDay('07-10');
        await feed(won('07-01'), book.record());
        expect((await line('07-10', 'season'))?.values).toMatchObject({ g: 1, ab: 4, h: 1 });
        await feed(book.play('single').record());
        expect((await line('07-10', 'season'))?.values).toMatchObject({ g: 2, ab: 5, h: 2 });
        expect((await line('07-10', 'season', 'npb-5-s1'))?.values).toMatchObject({ g: 0, ab: 0 });
    });

    it('takes in no farm, pre-season, postseason, all-star, replayed, foreign, later or last year game', async () => {
        const others: ScorebookOptions[] = [
            { isFarm: true },
            { phase: 'postseason' },
            { phase: 'allstar' },
            { isReplay: true },
            { genre: 'national' },
            { season: 2026 },
        ];
        await feed(...others.map((options, index) => won(`07-0${index + 1}`, options)), won('07-10'), won('07-11'));
        await feed(onDay('07-08', { phase: 'exhibition' }).homeRuns(1).status('final').record());
        expect(await line('07-10', 'season')).toEqual(expect.not.objectContaining({ partial: expect.anything() }));
        expect((await line('07-10', 'season'))?.values).toMatchObject({ g: 1, hr: 1 });
    });

    it('counts interleague games, which are also shown apart', async () => {
        await feed(won('06-01'), won('06-02', { phase: 'interleague' }), won('06-03', { phase: 'interleague' }), won('06-04'));
        expect((await line('06-03', 'season'))?.values.hr).toBe(3);
        expect((await line('06-03', 'special', LEAD_OFF, 'batting:interleague'))?.values.hr).toBe(2);
        expect(await server.current.get('/games/06-04/stats?scope=special')).toEqual([]);
    });

    it('counts game one of a doubleheader in game two, and not the other way round', async () => {
        await feed(won('07-10', { id: 'second', gameNumber: 2 }), won('07-10', { id: 'first', gameNumber: 1 }));
        expect([(await line('first', 'season'))?.values.g, (await line('second', 'season'))?.values.g]).toEqual([1, 2]);
    });

    it('follows a correction to an earlier game, and drops one that becomes a no-game', async () => {
        await feed(won('07-01'), won('07-10'));
        expect((await line('07-10', 'season'))?.values).toMatchObject({ h: 2, hr: 2 });
        await feed(onDay('07-01').outs(1).homeRuns(1).finish().record());
        expect((await line('07-10', 'season'))?.values).toMatchObject({ g: 2, hr: 1 });
        await feed({ id: '07-01', report: { status: 'cancelled' } });
        expect((await line('07-10', 'season'))?.values).toMatchObject({ g: 1, ab: 4 });
        expect(await server.current.get('/games/07-10/stats?scope=last5')).toEqual([]);
    });

    it('holds a correction back from a reader with a delay', async () => {
        await feed(won('07-01'), won('07-10'));
        server.current.clock.now += 30_000;
        await feed({ id: '07-01', report: { status: 'cancelled' } });
        server.current.clock.now += 29_000;
        expect((await line('07-10', 'season&delay=30'))?.values.g).toBe(2);
        server.current.clock.now += 1000;
        expect((await line('07-10', 'season&delay=30'))?.values.g).toBe(1);
    });

    it('holds back each of two corrections for its own time, and an old one no longer', async () => {
        const homeRuns = async (delay: number) => (await line('07-10', `season&delay=${delay}`))?.values.hr;
        await feed(won('07-01'), won('07-02'), won('07-03'), won('07-10'));
        for (const [id, wait] of [
            ['07-01', 3_600_000],
            ['07-02', 20_000],
            ['07-03', 15_000],
        ] as const) {
            await feed(onDay(id).outs(1).homeRuns(1).finish().record());
            server.current.clock.now += wait;
        }
        expect([await homeRuns(0), await homeRuns(30), await homeRuns(60)]).toEqual([1, 2, 3]);
    });

    it("shows a replay the figures of its original's day", async () => {
        const replayOf = { id: '07-02', date: '2027-07-02', startTime: null };
        const replay = onDay('07-10', { id: '07-02-replay', isReplay: true, replayOf }).homeRuns(1).record();
        await feed(won('07-01'), won('07-02'), won('07-03'), replay);
        expect((await line('07-02-replay', 'season'))?.values).toMatchObject({ g: 2, ab: 5, hr: 2 });
    });

    it("starts from the feed's line where there is one, and leaves unknown what that lacks", async () => {
        await feed(won('07-01'), { ...won('07-10'), before: [{ playerId: LEAD_OFF, batting: { g: 70, pa: 300, h: 80 } }] });
        expect(await line('07-10', 'season')).toEqual({
            playerId: LEAD_OFF,
            scope: 'season',
            key: 'batting',
            values: { g: 71, pa: 304, h: 81 },
        });
        expect((await line('07-10', 'split', LEAD_OFF, 'batting:hand:R'))?.partial).toEqual({ games: 2 });
        expect((await line('07-10', 'last5', LEAD_OFF, 'batting:07-01'))?.partial).toEqual({ games: 1 });
    });
});

it('leaves out the plate appearances of later games, in whatever order they arrived', async () => {
    const twice = (day: string) => onDay(day).homeRuns(10).finish().record();
    await feed(won('07-02'), twice('07-20'), won('07-01'), twice('07-11'), won('07-10'), won('07-03'));
    expect((await line('07-10', 'split', LEAD_OFF, 'batting:hand:R'))?.values).toMatchObject({ pa: 16, hr: 4 });
    expect((await line('07-10', 'vsPitcher3y', LEAD_OFF, 'npb-1-p1'))?.values).toMatchObject({ pa: 16, hr: 4 });
    expect((await line('07-10', 'last5', LEAD_OFF, 'batting:07-03'))?.values).toMatchObject({ pa: 4, hr: 1 });
});

it('names the opponents of a split that are not clubs, met at home or away', async () => {
    const [hosts, guests] = ['hosts', 'guests'].map((id) => ({ ...GIANTS!, id, name: id }));
    await feed(won('07-01', { home: hosts }), won('07-02', { away: guests, home: TIGERS }), won('07-10'));
    for (const id of ['hosts', 'guests']) {
        expect((await line('07-10', 'split', LEAD_OFF, `batting:opponent:${id}`))?.opponent?.name).toBe(id);
    }
});

describe('incomplete history', () => {
    it('marks a season with a final that has only a score', async () => {
        await feed(won('07-01'), scoreOnly('07-02', 0, 0), won('07-10'));
        expect(await line('07-10', 'season')).toMatchObject({ values: { g: 2 }, partial: { games: 2 } });
        expect((await line('07-01', 'season'))?.partial).toBeUndefined();
    });

    it('has whole splits by opponent from a box score, and partial ones by hand', async () => {
        await feed(boxOnly('07-01', {}, {}), won('07-10'));
        const byOpponent = await line('07-10', 'split', LEAD_OFF, 'batting:opponent:npb-1');
        expect([byOpponent?.values, byOpponent?.partial, byOpponent && splitOpponentOf(byOpponent)?.id]).toEqual([
            { g: 2, pa: 8, ab: 8, h: 3 },
            undefined,
            'npb-1',
        ]);
        expect(await line('07-10', 'split', LEAD_OFF, 'batting:hand:R')).toMatchObject({
            values: { pa: 4 },
            partial: { games: 1 },
        });
        expect((await line('07-01', 'split', LEAD_OFF, 'batting:hand:R'))?.values).toEqual({});
    });

    it('marks splits by hand, and not by runners, after a pitcher whose hand is unknown', async () => {
        const record = won('07-01');
        await feed({ ...record, players: record.players?.map((player) => ({ ...player, throws: null })) }, won('07-10'));
        expect(await line('07-10', 'split', LEAD_OFF, 'batting:hand:R')).toMatchObject({ values: { pa: 4 }, partial: {} });
        expect((await line('07-10', 'split', LEAD_OFF, 'batting:runners:none'))?.partial).toBeUndefined();
    });

    it('marks head-to-head until all three seasons are stored', async () => {
        await feed(won('07-01'), won('07-10'));
        expect(await line('07-10', 'vsPitcher3y', LEAD_OFF, 'npb-1-p1')).toMatchObject({
            values: { hr: 2 },
            partial: { games: 2 },
        });
        await feed(...[2025, 2026].map((season) => won('07-01', { id: `in-${season}`, date: `${season}-07-01` })));
        const whole = await line('07-10', 'vsPitcher3y', LEAD_OFF, 'npb-1-p1');
        expect([whole?.values.hr, whole?.partial]).toEqual([4, undefined]);
    });
});

describe('lines from plate appearances', () => {
    it('gives an inherited walk to the pitcher who left, and to his hand', async () => {
        await feed(onDay('07-10').pitches('BB').substitute('home', 'pitcher', 'p2').play('walk').record());
        expect((await line('07-10', 'split', LEAD_OFF, 'batting:hand:R'))?.values.bb).toBe(1);
        expect((await line('07-10', 'split', 'npb-1-p1', 'pitching:hand:L'))?.values.bb).toBe(1);
        expect(await line('07-10', 'split', 'npb-1-p2', 'pitching:hand:L')).toBeUndefined();
    });

    it("keeps a pinch hitter's runners and the cell of his last pitch", async () => {
        const book = onDay('07-01').play('double').substitute('away', 'pinch_hitter', 's1');
        book.pitches('X', { zoneX: 0.9, zoneY: 0.35 }).play('single', '2-H');
        await feed(book.finish().record(), onDay('07-10').record());
        const pinchHit = { pa: 1, h: 1, rbi: 1 };
        expect((await line('07-10', 'pinch', 'npb-5-s1'))?.values).toMatchObject(pinchHit);
        expect((await line('07-10', 'zone', 'npb-5-s1', 'batting:0:2'))?.values).toMatchObject(pinchHit);
        expect((await line('07-10', 'split', 'npb-5-s1', 'batting:runners:scoring'))?.values).toMatchObject(pinchHit);
    });
});

it('answers 304 until a figure moves, 400 for an unknown scope and 404 for an unknown game', async () => {
    await feed(won('07-10'));
    const path = '/games/07-10/history?scope=season';
    const headers = { 'if-none-match': (await server.current.request<StatLine[]>(path)).headers.get('etag')! };
    const statusOf = async (address: string) => (await server.current.request(address, { headers })).status;
    expect(await statusOf(path)).toBe(304);
    await feed(won('07-01'));
    expect(await statusOf(path)).toBe(200);
    expect([await statusOf('/games/07-10/stats?scope=career'), await statusOf('/games/none/stats')]).toEqual([400, 404]);
});

describe('a postseason game', () => {
    it("has the regular season's lines to set beside its own", async () => {
        await feed(won('07-01'), won('07-02'), won('07-10', { phase: 'postseason' }));
        expect((await line('07-10', 'regular'))?.values).toMatchObject({ g: 2, hr: 2 });
        expect(await line('07-02', 'regular')).toBeUndefined();
    });

    it('is partial where its number in the series shows that earlier games are missing', async () => {
        await feed(won('07-10', { phase: 'postseason', round: { ja: '第６戦' } }));
        expect((await line('07-10', 'season'))?.partial).toEqual({ games: 1 });
    });
});
