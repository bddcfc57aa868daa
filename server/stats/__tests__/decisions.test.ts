import type { GameDocument } from '@/domain';
import { boxOnly, scoreOnly, serverPerTest, SWALLOWS } from './games';

const server = serverPerTest();

async function decisionsIn(gameId: string) {
    const { decisions } = (await server.current.get<GameDocument>(`/games/${gameId}`)).game;
    return [decisions?.win, decisions?.loss, decisions?.save].map((id) => id?.slice(-2) ?? null);
}
const recordIn = async (gameId: string, who: string) => {
    const { w, l, sv, hld } = (await server.line(gameId, 'season', `npb-5-${who}`, 'pitching'))!.values;
    return [w, l, sv, hld];
};

const APRIL = boxOnly('04-01', { p1: [1, 0, 0], p3: [0, 0, 1] }, { p1: [0, 1, 0] });
const MAY = boxOnly('05-01', { p1: [1, 0, 0], p2: [1, 0, 0], p3: [0, 0, 1] }, { p1: [0, 1, 0], p2: [0, 1, 0] });
const JUNE = boxOnly('06-01', { p1: [2, 0, 0], p3: [0, 0, 2] }, { p1: [0, 2, 0] });

describe('decisions from running totals', () => {
    it.each([
        ['April, May, June', [APRIL, MAY, JUNE]],
        ['June, May, April', [JUNE, MAY, APRIL]],
        ['May, June, April', [MAY, JUNE, APRIL]],
    ])('are the same for games that arrive as %s', async (_, games) => {
        for (const game of games) await server.current.feed(game);
        expect(await Promise.all(['04-01', '05-01', '06-01'].map(decisionsIn))).toEqual([
            ['p1', 'p1', 'p3'],
            ['p2', 'p2', null],
            ['p1', 'p1', 'p3'],
        ]);
        expect(await recordIn('06-01', 'p1')).toEqual([2, 0, 0, undefined]);
        expect((await server.line('05-01', 'game', 'npb-5-p2', 'pitching'))?.values).toMatchObject({ w: 1, l: 0, sv: 0 });
        expect((await server.line('06-01', 'last5', 'npb-5-p3', 'pitching:04-01'))?.values).toMatchObject({ w: 0, sv: 1 });
    });

    it("give a pitcher's record against each opponent, and in interleague play", async () => {
        const against = { home: SWALLOWS, phase: 'interleague' } as const;
        await server.current.feed(
            APRIL,
            JUNE,
            boxOnly('06-08', { p1: [3, 0, 0] }, { p1: [0, 1, 0] }, against),
            boxOnly('06-15', { p1: [3, 0, 0], p2: [1, 0, 0] }, { p1: [0, 2, 0] }, against)
        );
        const recordOf = async (scope, key) => (await server.line('06-15', scope, 'npb-5-p1', `pitching:${key}`))?.values;
        expect(await recordOf('split', 'opponent:npb-1')).toMatchObject({ g: 2, w: 2, l: 0 });
        expect(await recordOf('split', 'opponent:npb-2')).toMatchObject({ g: 2, w: 1, l: 0 });
        expect(await recordOf('special', 'interleague')).toMatchObject({ g: 2, w: 1, l: 0 });
    });

    it('name nobody where the rise could belong to a missing game, but keep the official totals', async () => {
        await server.current.feed(MAY);
        expect(await decisionsIn('05-01')).toEqual([null, null, null]);
        expect(await recordIn('05-01', 'p3')).toEqual([0, 0, 1, undefined]);
    });

    it('leave a save unknown across a win with no box score, but give it across a tie', async () => {
        await server.current.feed(scoreOnly('03-30', 2, 1), APRIL);
        expect(await decisionsIn('04-01')).toEqual(['p1', 'p1', null]);
        const saves = ['p1', 'p3'].map(async (who) => (await server.line('04-01', 'game', `npb-5-${who}`, 'pitching'))?.values.sv);
        expect(await Promise.all(saves)).toEqual([0, undefined]);
        await server.current.feed(scoreOnly('03-30', 0, 0));
        expect(await decisionsIn('04-01')).toEqual(['p1', 'p1', 'p3']);
    });

    it('are taken back when the game that proved them becomes a no-game', async () => {
        await server.current.feed(APRIL, MAY);
        await server.current.feed({ id: '04-01', report: { status: 'cancelled' } });
        expect(await decisionsIn('05-01')).toEqual([null, null, null]);
    });

    it('leave no win behind when a correction takes the running totals away', async () => {
        const lines = APRIL.box!.lines.map((line) => ({ ...line, runningTotals: undefined }));
        await server.current.feed(APRIL, JUNE);
        await server.current.feed({ id: '04-01', box: { ...APRIL.box!, lines } });
        expect(await decisionsIn('04-01')).toEqual([null, null, null]);
        const outing = await server.line('06-01', 'last5', 'npb-5-p1', 'pitching:04-01');
        expect([outing?.values.outs, outing?.values.w]).toEqual([9, undefined]);
    });

    it('start again when a pitcher is traded, and add up over his teams', async () => {
        const traded = JSON.stringify(boxOnly('06-01', { p1: [1, 0, 0] }, { p1: [0, 2, 0] }, { away: SWALLOWS }));
        await server.current.feed(APRIL, JSON.parse(traded.replaceAll('npb-2-p1', 'npb-5-p1')));
        expect(await decisionsIn('06-01')).toEqual(['p1', 'p1', null]);
        expect(await recordIn('06-01', 'p1')).toEqual([2, 0, 0, undefined]);
    });

    it('start again with each postseason series, and add up over them', async () => {
        await server.current.feed(
            boxOnly('10-10', { p1: [1, 0, 0] }, { p1: [0, 1, 0] }, { phase: 'postseason' }),
            boxOnly('10-20', { p1: [1, 0, 0] }, { p1: [0, 1, 0] }, { phase: 'postseason', home: SWALLOWS })
        );
        expect(await decisionsIn('10-20')).toEqual(['p1', 'p1', null]);
        expect(await recordIn('10-20', 'p1')).toEqual([2, 0, 0, undefined]);
    });
});
