import type { FinalsVersion } from '@/domain';
import { BAYSTARS, boxOnly, DRAGONS, onDay, scoreOnly, serverPerTest, won } from '../../stats/__tests__/games';

const server = serverPerTest();
const OTHERS = { away: BAYSTARS, home: DRAGONS };
const version = async (query: string) => (await server.current.get<FinalsVersion>(`/finals/version?${query}`)).version;

async function changes(query: string, act: () => unknown) {
    const before = await version(query);
    await act();
    return before !== (await version(query));
}

it("changes for a game with what its figures rest on, and not with its plays or the evening's other finals", async () => {
    const { feed } = server.current;
    const tonight = onDay('07-10').pitches('B');
    await feed(won('07-09'), tonight.record());
    const after = (record) => changes('game=07-10', () => feed(record));

    expect(await after(tonight.homeRuns(1).record())).toBe(false);
    expect(await after(scoreOnly('07-10', 1, 0, { id: 'elsewhere', ...OTHERS }))).toBe(false);
    expect(await after(onDay('07-09').homeRuns(2).finish().record())).toBe(true);
    expect(await after(scoreOnly('07-08', 1, 0, OTHERS))).toBe(true);
    expect(await after(tonight.finish().record())).toBe(false);
    expect(await after({ id: tonight.id, box: boxOnly('07-10', { sp: [1, 0, 0] }, { sp: [0, 1, 0] }).box })).toBe(true);
});

it('changes for a delayed fan as each of two finals comes due, and his figures with it', async () => {
    const { feed, clock } = server.current;
    await feed(onDay('07-10').record());
    clock.now += 60_000;
    const homeRuns = async () => (await server.line('07-10', 'season&delay=30'))?.values.hr;

    expect(await changes('delay=30', () => feed(won('07-08')))).toBe(false);
    clock.now += 10_000;
    expect(await changes('delay=30', () => feed(won('07-09')))).toBe(false);
    expect(await homeRuns()).toBe(0);
    expect(await changes('delay=30', () => (clock.now += 20_000))).toBe(true);
    expect(await homeRuns()).toBe(1);
    expect(await changes('delay=30', () => (clock.now += 10_000))).toBe(true);
    expect(await homeRuns()).toBe(2);
});
