import { once } from 'node:events';
import { get } from 'node:http';
import { json } from 'node:stream/consumers';
import { WebSocket } from 'ws';
import type { DayDocument, GameDocument, GameEvent } from '@/domain';
import { scorebook } from '@/domain/testing';
import type { ServerOptions } from '../../server';
import { eventually, follow, openSocket, startTestServer, type TestServer } from '../../testing';

let server: TestServer;
const start = async (options?: ServerOptions) => (server = await startTestServer(options));
afterEach(() => server.close());

describe('a socket', () => {
    it('says where the document stands, and keeps a game and its day equal to a fresh load', async () => {
        await start();
        await server.feed(scorebook({ lineups: false }).record());
        const game = await follow<GameDocument>(server.url, '/games/test-1');
        const day = await follow<DayDocument>(server.url, '/games?date=2027-07-10');
        expect(game.messages).toEqual([{ epoch: game.document.epoch, revision: 1 }]);

        const book = scorebook().play('single').run('steal', '1-2').substitute('home', 'pitcher', 'p2').homeRuns(1).halves(2);
        for (const event of book.take()) {
            await server.feed({ id: book.id, put: [event] });
            for (const screen of [game, day]) expect(await screen.catchUp()).toEqual(screen.document);
        }
        expect(day.document.games).toMatchObject([{ awayScore: 2, inning: 2 }]);
    });

    it('sends a small patch for a pitch, and for one inserted early in a long game', async () => {
        await start();
        const book = scorebook().halves(16).pitches('B');
        await server.feed({ ...book.record(), events: book.take() });
        const game = await follow<GameDocument>(server.url, '/games/test-1');
        const missed: GameEvent = { id: 'missed', order: 2.5, kind: 'pitch', result: 'ball' };
        for (const [put, mostBytes] of [
            [book.pitches('C').take(), 600],
            [[missed], 3000],
        ] as const) {
            await server.feed({ id: book.id, put: [...put] });
            expect(await game.catchUp()).toEqual(game.document);
            expect(JSON.stringify(game.messages.at(-1)).length).toBeLessThanOrEqual(mostBytes);
        }
    });

    it('says only where the document stands when a reload is smaller than the patch', async () => {
        await start();
        await server.feed(scorebook().record());
        const game = await follow<GameDocument>(server.url, '/games/test-1');
        await server.feed(scorebook().finish().record());
        await eventually('a message', () => game.messages.length === 2);
        expect(game.messages[1]).toEqual({ epoch: game.document.epoch, revision: 2 });
    });

    it.each([
        ['/games/missing', 404],
        ['/games?delay=1', 400],
        ['/health', 404],
    ])('is refused at %s', async (path, status) => {
        await start();
        await expect(openSocket(server.url + path)).rejects.toThrow(String(status));
    });

    it('is the only upgrade on offer', async () => {
        await start();
        const [response] = await once(
            get(`${server.url}/health`, { headers: { connection: 'Upgrade', upgrade: 'h2c' } }),
            'response'
        );
        expect(await json(response)).toMatchObject({ error: { message: 'Upgrade: must be websocket, or left out' } });
    });

    it('is refused past the limit, until another has left', async () => {
        await start({ limits: { sockets: 2 } });
        const first = await openSocket(`${server.url}/games`);
        await openSocket(`${server.url}/games`);
        await expect(openSocket(`${server.url}/games`)).rejects.toThrow('503');
        expect((await server.request('/games')).status).toBe(200);

        first.close();
        await eventually('room', () => openSocket(`${server.url}/games`).catch(() => null));
    });

    it('is closed for sending more than a client has to say', async () => {
        await start();
        const socket = await openSocket(`${server.url}/games`);
        socket.send('x'.repeat(5000));
        expect((await once(socket, 'close'))[0]).toBe(1009);
    });

    it('hears a heartbeat, and is dropped if it answers none', async () => {
        await start({ limits: { heartbeatMs: 100 } });
        const socket = new WebSocket(`${server.url}/games`, { autoPong: false });
        const heard: unknown[] = [];
        await once(
            socket.on('message', (text) => heard.push(JSON.parse(String(text)))),
            'close'
        );
        expect(heard).toEqual(Array(2).fill({ epoch: expect.any(String), revision: 0 }));
    });

    it('is told that the server is going away', async () => {
        await start();
        const closed = once(await openSocket(`${server.url}/games`), 'close');
        await server.close();
        expect((await closed)[0]).toBe(1001);
    });
});
