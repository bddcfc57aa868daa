import type { DayDocument, GameDocument, HeadedRecord } from '@/domain';
import { scorebook } from '@/domain/testing';
import { eventually, follow, startTestServer, type TestServer } from '../../testing';

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const wait = (seconds: number) => (server.clock.now += seconds * 1000);

async function runsSeen(delay: number) {
    const { game } = await server.get<GameDocument>(`/games/test-1?delay=${delay}`);
    const { games } = await server.get<DayDocument>(`/games?delay=${delay}`);
    const { record } = await server.get<{ record: HeadedRecord }>(`/games/test-1/record?delay=${delay}`);
    return [game.awayScore, games[0]?.awayScore, record.events?.filter(({ kind }) => kind === 'result').length];
}

describe('a delay', () => {
    it('holds a home run back from the game, the list and the record for just that long', async () => {
        const book = scorebook().pitches('B');
        await server.feed(book.record());
        wait(600);
        await server.feed(book.homeRuns(1).record());
        expect(await runsSeen(0)).toEqual([1, 1, 1]);

        wait(29.999);
        expect(await runsSeen(30)).toEqual([0, 0, 0]);
        expect(await runsSeen(15)).toEqual([1, 1, 1]);
        wait(0.001);
        expect(await runsSeen(30)).toEqual([1, 1, 1]);
        expect(await runsSeen(120)).toEqual([0, 0, 0]);
    });

    it('gives a game that was unknown then with its teams and start, and no score or play', async () => {
        const book = scorebook().homeRuns(1);
        await server.feed({ id: book.id, details: { attendance: 100 } });
        await server.feed(book.record());
        await server.feed(book.homeRuns(1).record());
        wait(119.999);
        expect(await runsSeen(120)).toEqual([null, null, undefined]);
        wait(0.001);
        expect(await runsSeen(120)).toEqual([2, 2, 2]);
    });

    it("raises the day's revision both when such a game is listed and when its score is due", async () => {
        const revisionNow = async () => (await server.get<DayDocument>('/games?delay=120')).revision;
        const revisions = [await revisionNow()];
        await server.feed(scorebook().homeRuns(1).record());
        revisions.push(await revisionNow());
        wait(120);
        expect([...revisions, await revisionNow()]).toEqual([0, 1, 2]);
    });

    it('shows a run that was taken back, then takes it back', async () => {
        await server.feed(scorebook().pitches('B').record());
        wait(100);
        await server.feed(scorebook().pitches('B').homeRuns(1).record());
        wait(10);
        await server.feed(scorebook().pitches('BF').record());
        wait(25);
        expect(await runsSeen(30)).toEqual([1, 1, 1]);
        wait(5);
        expect(await runsSeen(30)).toEqual([0, 0, 0]);
    });

    it('sends each patch on a socket when its time comes', async () => {
        const book = scorebook();
        await server.feed(book.record());
        wait(30);
        const screen = await follow<GameDocument>(server.url, '/games/test-1?delay=30');
        for (const pitch of 'BCF') {
            wait(5);
            await server.feed(book.pitches(pitch).record());
        }
        wait(15);
        for (const pitches of [1, 2, 3]) {
            expect(screen.document.pitches).toHaveLength(pitches - 1);
            wait(5);
            await eventually('the next pitch', () => screen.document.pitches.length === pitches);
        }
        expect(screen.messages.map(({ revision }) => revision)).toEqual([1, 2, 3, 4]);
        expect(screen.document).toEqual(await server.get('/games/test-1'));
    });

    it("raises a list's revision with every change to it, as games arrive, go on and move away", async () => {
        const book = scorebook();
        const steps = [
            book.record(),
            book.pitches('B').record(),
            scorebook({ id: 'test-2' }).record(),
            scorebook({ id: 'test-2', date: '2027-07-15' }).record(),
            scorebook({ id: 'test-3', date: '2027-07-15' }).record(),
            scorebook({ id: 'test-3' }).record(),
            book.homeRuns(1).record(),
        ];
        const path = '/games?date=2027-07-10&delay=30';
        let last = await server.get<DayDocument>(path);
        for (let step = 0; step < steps.length + 4; step++) {
            if (steps[step]) await server.feed(steps[step]!);
            const list = await server.get<DayDocument>(path);
            if (list.revision <= last.revision) expect(list).toEqual(last);
            last = list;
            wait(10);
        }
        expect(last).toEqual(await server.get('/games?date=2027-07-10'));
    });
});
