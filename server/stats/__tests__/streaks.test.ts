import { onDay, scoreOnly, serverPerTest, won } from './games';

const server = serverPerTest();
const feed: typeof server.current.feed = (...games) => server.current.feed(...games);
const { line } = server;

describe('a streak', () => {
    it('lasts through a hitless game until that is over, and grows with a hit', async () => {
        const book = onDay('07-10').outs(1).homeRuns(1);
        await feed(won('07-01'), won('07-02'), book.record());
        expect((await line('07-10', 'streak'))?.values).toEqual({ g: 2 });
        await feed(book.finish().record());
        expect((await line('07-10', 'streak'))?.values).toEqual({ g: 0 });
        await feed(onDay('07-10').homeRuns(1).record());
        expect((await line('07-10', 'streak'))?.values).toEqual({ g: 3 });
    });

    it("counts a pitcher's scoreless outs, and ends with the first run", async () => {
        const book = onDay('07-10').halves(1).outs(2);
        await feed(won('07-01'), book.record());
        expect((await line('07-10', 'streak', 'npb-5-p1', 'pitching'))?.values).toEqual({ g: 2, outs: 29 });
        await feed(book.homeRuns(1).record());
        expect((await line('07-10', 'streak', 'npb-5-p1', 'pitching'))?.values).toEqual({ g: 0, outs: 0 });
    });

    it('is counted from the last game with no lines, and may then be longer', async () => {
        await feed(won('07-01'), scoreOnly('07-02', 1, 0), won('07-03'), won('07-10'));
        expect(await line('07-10', 'streak')).toMatchObject({ values: { g: 2 }, partial: { games: 2 } });
    });
});
