import { DocumentWatcher, type Pace } from '../documentWatcher';

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const at = (revision: number, epoch = 'a') => ({ epoch, revision, pitches: [{ id: 1 }], teams: ['T', 'G'] });
const pitch = (from: number, path = '/pitches/-') => ({ from, revision: from + 1, patch: [{ op: 'add', path, value: { id: 2 } }] });

async function watching(pace: Pace) {
    const load = jest.fn().mockResolvedValue({ data: at(1) });
    const hangUp = jest.fn();
    const listen = jest.fn().mockReturnValue(hangUp);
    const onChange = jest.fn();
    const watcher = new DocumentWatcher({ url: '/games/1', transport: { load, listen }, paceOf: () => pace, onChange });
    watcher.start();
    await pass(0);
    const socket = () => listen.mock.lastCall[1];
    return { watcher, load, listen, hangUp, socket, shown: () => onChange.mock.lastCall[0] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each([
    ['live', 3],
    ['open', 1],
    ['settled', 0],
] as const)('asks for a %s document %d times in 30 s with no socket', async (pace, times) => {
    const { load } = await watching(pace);
    await pass(30_000);
    expect(load).toHaveBeenCalledTimes(1 + times);
});

it('counts a reply that is no document as a miss, and keeps what it has', async () => {
    const { load, shown } = await watching('live');
    load.mockResolvedValue({ data: { login: 'required' } });
    await pass(20_000);
    expect(shown()).toMatchObject({ document: at(1), isStale: true, error: { kind: 'unreachable' } });
});

it('applies a patch with no request, and shares what it leaves alone', async () => {
    const { socket, shown, load } = await watching('open');
    const before = shown().document;
    socket().onMessage({ epoch: 'a', revision: 1 });
    socket().onMessage(pitch(1));
    socket().onMessage(pitch(1));
    await pass(30_000);
    expect(shown().document).toMatchObject({ revision: 2, pitches: [{ id: 1 }, { id: 2 }] });
    expect(shown().document.teams).toBe(before.teams);
    expect(shown().document.pitches[0]).toBe(before.pitches[0]);
    expect(load).toHaveBeenCalledTimes(1);
});

it.each([
    ['a gap', pitch(4), at(5)],
    ['a patch that does not fit', pitch(1, '/log/0'), at(2)],
    ['another epoch', { epoch: 'b', revision: 0 }, at(0, 'b')],
])('reloads on %s', async (_, message, fresh) => {
    const { socket, shown, load } = await watching('settled');
    socket().onMessage({ epoch: 'a', revision: 1 });
    load.mockResolvedValue({ data: fresh });
    socket().onMessage(message);
    await pass(0);
    expect(shown().document).toEqual(fresh);
});

it('asks conditionally, and drops a reply older than the screen', async () => {
    const { socket, shown, load } = await watching('live');
    socket().onMessage({ epoch: 'a', revision: 1 });
    socket().onMessage(pitch(1));
    await pass(10_000);
    expect(load.mock.lastCall[1]).toMatchObject({ revision: 2 });
    expect(shown().document.revision).toBe(2);
});

it('goes stale after two missed updates, and catches up by itself', async () => {
    const { shown, load } = await watching('live');
    load.mockResolvedValue({ error: { kind: 'unreachable' } });
    await pass(10_000);
    expect(shown().isStale).toBe(false);
    await pass(10_000);
    expect(shown()).toMatchObject({ isStale: true, document: at(1) });
    load.mockResolvedValue({ data: null });
    await pass(10_000);
    expect(shown()).toMatchObject({ isStale: false, error: null });
});

it('does nothing while stopped, and is stale on return until its fetch lands', async () => {
    const { watcher, shown, load, listen, hangUp } = await watching('live');
    watcher.stop();
    await pass(120_000);
    expect([load, listen, hangUp].map(({ mock }) => mock.calls.length)).toEqual([1, 1, 1]);
    watcher.start();
    expect(shown().isStale).toBe(true);
    await pass(0);
    expect(shown().isStale).toBe(false);
});

it('is stale as soon as the socket has gone quiet, unless a poll has just been answered', async () => {
    const [list, game] = [await watching('open'), await watching('live')];
    for (const { socket } of [list, game]) socket().onMessage({ epoch: 'a', revision: 1 });
    await pass(22_000);
    for (const { socket, load } of [list, game]) {
        load.mockReturnValue(new Promise(() => {}));
        socket().onDrop('silent');
    }
    expect([list.shown().isStale, game.shown().isStale]).toEqual([true, false]);
});

it('is stale after one request that hangs while the socket is down', async () => {
    const { shown, load } = await watching('live');
    load.mockResolvedValue({ error: { kind: 'timeout' } });
    await pass(10_000);
    expect(shown().isStale).toBe(true);
});

it('asks for nothing when its socket is back before the next tick, and at that tick when it is not', async () => {
    const { socket, load } = await watching('open');
    socket().onMessage({ epoch: 'a', revision: 1 });
    socket().onDrop('closed');
    socket().onMessage({ epoch: 'a', revision: 1 });
    await pass(10_000);
    expect(load).toHaveBeenCalledTimes(1);
    socket().onDrop('closed');
    await pass(10_000);
    expect(load).toHaveBeenCalledTimes(2);
});

it('takes a pulse as word that it is up to date, with no redraw', async () => {
    const { socket, shown, watcher } = await watching('open');
    socket().onMessage({ epoch: 'a', revision: 1 });
    const before = shown();
    await pass(10_000);
    socket().onPulse();
    expect(shown()).toBe(before);
    watcher.start();
    expect(shown().updatedAt).toBe(Date.now());
});
