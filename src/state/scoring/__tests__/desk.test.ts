import AsyncStorage from '@react-native-async-storage/async-storage';
import { scorebook } from '@/domain/testing';
import { Desk, savedTeamsOf } from '../desk';
import { scorerCalls } from '../scorerCalls';

jest.mock('../scorerCalls', () => ({ scorerCalls: { write: jest.fn(), record: jest.fn(), team: async () => ({}) } }));
jest.useFakeTimers();

const calls = jest.mocked(scorerCalls);

async function openDesk(): Promise<Desk> {
    await jest.advanceTimersByTimeAsync(1);
    const desk = new Desk();
    await desk.open();
    return desk;
}

beforeEach(async () => {
    await AsyncStorage.clear();
    calls.write.mockImplementation(async (_, { game: { id } }) =>
        id === 'unsent' ? { error: { kind: 'unreachable' } } : { data: { id, outcome: 'updated', revision: 1 } }
    );
});

it('drops old games that the server has, and never one with something unsent', async () => {
    const desk = await openDesk();
    for (const id of ['unsent', ...'abcdefghijk']) {
        desk.begin(scorebook({ id }).record());
        await jest.advanceTimersByTimeAsync(1);
    }
    const restarted = (await openDesk()).getState();
    expect(restarted.sheets.map(({ record }) => record.id)).toEqual([...'kjihgfedc', 'unsent']);
    expect(restarted.device).toBe(desk.getState().device);
});

it("remembers a dropped game's teams, and goes on above its old version when it is opened again", async () => {
    const desk = await openDesk();
    const book = scorebook();
    desk.begin(book.record());
    desk.write(book.pitches('B').record());
    const [{ version }] = desk.getState().sheets;
    desk.forget(book.id);
    expect(savedTeamsOf(desk.getState()).map(({ lineup }) => lineup.batters.length)).toEqual([9, 9]);

    calls.record.mockResolvedValue({ data: { record: book.record() } });
    await desk.takeOver(book.id);
    expect(desk.getState().sheets[0].version).toBeGreaterThan(version);
});
