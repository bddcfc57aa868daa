import { SharedSocket } from '../sharedSocket';

let sockets: FakeSocket[];

class FakeSocket {
    static OPEN = 1;
    readyState = 0;
    sent: unknown[] = [];
    close = jest.fn();
    onopen?: () => void;
    onclose?: () => void;
    onmessage?: (event: { data: string }) => void;

    constructor() {
        sockets.push(this);
    }

    send(text: string) {
        this.sent.push(JSON.parse(text));
    }

    connect() {
        this.readyState = FakeSocket.OPEN;
        this.onopen?.();
        return this;
    }

    say(message: object) {
        this.onmessage?.({ data: JSON.stringify(message) });
    }
}

const pass = (ms: number) => jest.advanceTimersByTime(ms);

function listening(...urls: string[]) {
    const shared = new SharedSocket('ws://backend/live');
    return urls.map((url) => {
        const listener = { onMessage: jest.fn(), onPulse: jest.fn(), onDrop: jest.fn() };
        return { ...listener, stop: shared.listen(url, listener) };
    });
}

beforeEach(() => {
    sockets = [];
    Object.assign(globalThis, { WebSocket: FakeSocket });
    jest.useFakeTimers();
});
afterEach(() => jest.clearAllTimers());

it('carries every document on one socket, each to its own listeners', () => {
    const [game, day] = listening('/games/1', '/games');
    const socket = sockets[0].connect();
    socket.say({ url: '/games', epoch: 'a', revision: 3 });
    socket.say({});
    expect(sockets).toHaveLength(1);
    expect(socket.sent).toEqual([{ watch: '/games/1' }, { watch: '/games' }]);
    expect([game.onMessage.mock.calls, day.onMessage.mock.calls]).toEqual([[], [[{ epoch: 'a', revision: 3 }]]]);
    expect(game.onPulse).toHaveBeenCalledTimes(1);
});

it('watches a document until its last listener has left, and then closes', () => {
    const [first, second] = listening('/games', '/games');
    const socket = sockets[0].connect();
    first.stop();
    pass(0);
    expect([socket.sent, socket.close.mock.calls]).toEqual([[{ watch: '/games' }], []]);
    second.stop();
    pass(60_000);
    expect(socket.sent.at(-1)).toEqual({ unwatch: '/games' });
    expect([sockets.length, socket.close.mock.calls.length]).toEqual([1, 1]);
});

it('closes a socket that was still connecting once it opens, as Android needs', () => {
    listening('/games')[0].stop();
    pass(0);
    expect(sockets[0].close).not.toHaveBeenCalled();
    expect(sockets[0].connect().close).toHaveBeenCalled();
});

it('replaces a socket that has gone quiet within 25 s, and waits longer after each failure', () => {
    const [day] = listening('/games');
    sockets[0].connect();
    pass(24_000);
    expect(day.onDrop.mock.calls).toEqual([['silent']]);
    expect(sockets).toHaveLength(2);
    sockets[1].onclose?.();
    pass(999);
    expect(sockets).toHaveLength(2);
    pass(1001);
    expect(sockets[2].connect().sent).toEqual([{ watch: '/games' }]);
});

it('asks again later for a document that was refused', () => {
    const [game] = listening('/games/1');
    const socket = sockets[0].connect();
    socket.say({ url: '/games/1', error: { code: 'not_found', message: '' } });
    expect(game.onDrop.mock.calls).toEqual([['refused']]);
    for (let pulse = 0; pulse < 3; pulse++) {
        pass(10_000);
        socket.say({});
    }
    expect(socket.sent).toEqual(Array(2).fill({ watch: '/games/1' }));
});
