import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { AlertList, NotifKey } from '@/domain';
import { scorebook } from '@/domain/testing';
import { startTestServer, type TestServer } from '../../testing';

const HOUR_MS = 3_600_000;

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const told = async (key: NotifKey, teamId: string | null = 'npb-5') =>
    (await server.get<AlertList>('/alerts')).alerts.filter((alert) => alert.key === key && alert.teamId === teamId);
const scenes = async (key: NotifKey) => (await told(key)).map(({ scene }) => scene);
const now = (options = {}) => scorebook(options).time(server.clock.now);

describe('a call that is overturned', () => {
    it('gives the true result after a false walk-off', async () => {
        await server.feed(now().halves(17).record());
        await server.feed(now().halves(17).homeRuns(1).record());
        await server.feed(now().halves(18).homeRuns(1).finish().record());
        expect(await scenes('fav_game_result')).toMatchObject([{ score: { away: 0, home: 1 } }, { score: { away: 1, home: 0 } }]);
    });

    it('gives the result again each time that a final score is corrected, even back to the first', async () => {
        const { id, header } = scorebook();
        await server.feed({ id, header });
        for (const away of [3, 1, 3, 3]) await server.feed({ id, report: { status: 'final', score: { away, home: 2 } } });
        expect((await scenes('fav_game_result')).map((scene) => scene?.score?.away)).toEqual([3, 1, 3]);
    });

    it.each([true, false])('tells the next batter who makes the same score (taken back in between: %s)', async (isSeenGone) => {
        await server.feed(now().homeRuns(1).record());
        if (isSeenGone) await server.feed(now().outs(1).record());
        await server.feed(now().outs(1).homeRuns(1).record());
        expect(await scenes('fav_runs_scored')).toMatchObject([
            { players: [{ shortName: 'Fujii' }] },
            { players: [{ shortName: 'Sano' }] },
        ]);
    });

    it('tells the same batter who homers after his first try is called foul', async () => {
        for (const book of [now().homeRuns(1), now().pitches('F'), now().pitches('F').homeRuns(1)])
            await server.feed(book.record());
        expect(await told('fav_runs_scored')).toHaveLength(2);
    });

    it('tells nothing again for a pitch that is put in before a run, or a run that is undone and entered again', async () => {
        const books = [now().homeRuns(1), now(), now().homeRuns(2), now().pitches('B').homeRuns(2)];
        for (const book of books) await server.feed(book.record());
        expect(await scenes('fav_runs_scored')).toMatchObject([{ score: { away: 1 } }, { score: { away: 2 } }]);
    });
});

describe('before the first pitch', () => {
    it("tells of a Japanese starter whose lineup is in the game's first file", async () => {
        await server.feed(scorebook({ genre: 'mlb' }).record());
        expect(await told('mlb_jp_starter', null)).toHaveLength(2);
    });

    it('tells the starters, the lineup and the start afresh when a game that was rained off is played', async () => {
        const playDay = async (isRainedOff: boolean) => {
            const book = now({ startTime: new Date(server.clock.now + HOUR_MS).toISOString() });
            await server.feed(book.record());
            await server.feed((isRainedOff ? book.pitches('B').status('cancelled') : book.pitches('C')).record());
        };
        await playDay(true);
        server.clock.now += 24 * HOUR_MS;
        await playDay(false);
        for (const key of ['fav_probable_starters', 'fav_lineup', 'fav_game_start'] as const)
            expect(await told(key)).toHaveLength(1);
    });

    it('tells them afresh, under new ids, when it is played on the same day with a new log', async () => {
        const book = () => now({ startTime: new Date(server.clock.now + HOUR_MS).toISOString() });
        const steps = [book(), book().pitches('B'), book().pitches('B').status('cancelled'), book(), book().pitches('B')];
        for (const step of steps) await server.feed(step.record());
        for (const key of ['fav_probable_starters', 'fav_lineup', 'fav_game_start'] as const)
            expect(new Set((await told(key)).map(({ id }) => id)).size).toBe(2);
    });
});

it('says whose pitcher is changed', async () => {
    await server.feed(now().outs(1).substitute('home', 'pitcher', 'p2').record());
    expect(await scenes('fav_pitching_change')).toMatchObject([
        { side: 'home', players: [{ shortName: 'Koga' }, { shortName: 'Kitano' }] },
    ]);
});

it("tells the runs that a checkpoint adds, also the fielding side's", async () => {
    const book = now().homeRuns(1);
    await server.feed(book.record());
    await server.feed(book.add({ kind: 'checkpoint', inning: 2, half: 'bottom', homeScore: 2 }).record());
    expect(await scenes('fav_runs_allowed')).toMatchObject([{ side: 'home', scoring: { runs: 2, swing: 'comeback' } }]);
    expect(await told('fav_runs_scored')).toHaveLength(1);
});

describe('a game fed by score alone', () => {
    const { id, header } = scorebook();

    it('tells each rise of the score once', async () => {
        const report = (away: number) => ({ id, header, report: { status: 'live' as const, score: { away, home: 0 } } });
        await server.feed(report(0));
        await server.feed(report(2));
        await server.feed({ ...report(2), details: { attendance: 1 } });
        expect(await scenes('fav_runs_scored')).toMatchObject([{ score: { away: 2 }, scoring: { runs: 2, swing: 'opening' } }]);
        expect(await told('fav_runs_allowed', 'npb-1')).toHaveLength(1);
    });

    it('tells the inning from a line score, and no runs for a final that comes whole', async () => {
        const lineScore = { away: { innings: [0, 1] }, home: { innings: [0, 0] } };
        await server.feed({ id, header }, { id: 'whole', header });
        await server.feed({ id, report: { status: 'live', lineScore } }, { id: 'whole', report: { status: 'final', lineScore } });
        expect(await scenes('fav_runs_scored')).toMatchObject([{ when: { inning: 2, half: 'top' } }]);
    });
});

describe("high school's day", () => {
    const game = (id: string, date = '2027-07-10') => ({ id, header: scorebook({ genre: 'highschool', date }).header });
    const final = (id: string, away = 3) => ({ id, report: { status: 'final' as const, score: { away, home: 1 } } });

    it('has one schedule, and its results once the last game is over', async () => {
        await server.feed(game('a'), game('b'), game('tomorrow', '2027-07-11'));
        await server.feed(final('a'));
        expect(await told('hs_today_schedule', null)).toMatchObject([{ text: { ja: '18:00 阪神 対 巨人\n18:00 阪神 対 巨人' } }]);
        expect(await told('hs_today_results', null)).toEqual([]);
        await server.feed(final('b'));
        expect(await told('hs_today_results', null)).toMatchObject([{ text: { en: 'Tigers 3-1 Giants\nTigers 3-1 Giants' } }]);
    });

    it('has its results again when a score is corrected', async () => {
        for (const update of [game('a'), final('a'), final('a', 0)]) await server.feed(update);
        expect((await told('hs_today_results', null)).map(({ text }) => text?.en)).toEqual([
            'Tigers 3-1 Giants',
            'Tigers 0-1 Giants',
        ]);
    });

    it('has its schedule at 07:00 for games listed days before, and its results at 21:00 though some never ended', async () => {
        const dataDir = mkdtempSync(join(tmpdir(), 'alerts-'));
        const toldAt = async (day: number, time: string) => {
            await server.close();
            server = await startTestServer({ dataDir, clock: () => Date.parse(`2027-07-${day}T${time}:00+09:00`) });
            return (await server.get<AlertList>('/alerts')).alerts.map(({ text }) => text?.en);
        };
        await toldAt(10, '12:00');
        await server.feed(...[...'abcdef'].map((id) => game(id, '2027-07-12')));
        expect(await toldAt(12, '06:59')).toEqual([]);
        expect(await toldAt(12, '07:00')).toEqual([expect.stringMatching(/Tigers at Giants, 18:00 JST\nand 2 more$/)]);
        await server.feed(final('a'));
        expect(await toldAt(12, '20:59')).toEqual([]);
        expect(await toldAt(12, '21:00')).toEqual(['Tigers 3-1 Giants']);
        await server.close();
        rmSync(dataDir, { recursive: true });
    });
});
