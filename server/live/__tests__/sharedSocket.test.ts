import { once } from 'node:events';
import { addDays } from '@/domain';
import { scorebook } from '@/domain/testing';
import type { ServerOptions } from '../../server';
import { eventually, openSocket, startTestServer, type TestServer } from '../../testing';

const GAME = '/games/test-1';
const DAY = '/games?date=2027-07-10';

let server: TestServer;
afterEach(() => server.close());

async function start(options?: ServerOptions) {
    server = await startTestServer(options);
    const book = scorebook().pitches('B');
    await server.feed({ ...book.record(), events: book.take() });
    return () => server.feed({ id: book.id, put: book.pitches('F').take() });
}

async function connect() {
    const heard = [];
    const socket = await openSocket(`${server.url}/live`, (text) => heard.push(JSON.parse(text)));
    async function next(count: number) {
        await eventually('messages', () => heard.length >= count);
        return heard.splice(0);
    }
    function ask(...requests: object[]) {
        for (const request of requests) socket.send(JSON.stringify(request));
        return next(requests.filter((request) => 'watch' in request).length);
    }
    return { socket, next, ask };
}

describe('the shared socket', () => {
    it('carries the patches of each watched document, until it is unwatched', async () => {
        const pitch = await start();
        const { ask, next } = await connect();
        expect(await ask({ watch: GAME }, { watch: DAY })).toMatchObject([
            { url: GAME, revision: 1 },
            { url: DAY, revision: 2 },
        ]);
        await pitch();
        expect(await next(2)).toMatchObject([
            { url: GAME, from: 1, revision: 2 },
            { url: DAY, from: 2, revision: 3 },
        ]);

        await ask({ unwatch: GAME }, { watch: DAY });
        await pitch();
        expect(await next(1)).toMatchObject([{ url: DAY, revision: 4 }]);
    });

    it('refuses one document and goes on with the others', async () => {
        await start({ limits: { watchesPerSocket: 2 } });
        const { ask } = await connect();
        const heard = await ask(...['/games/none', '/games?delay=1', GAME, DAY, '/alerts'].map((watch) => ({ watch })));
        expect(heard.map(({ error }) => error?.code)).toEqual([
            'not_found',
            'invalid_request',
            undefined,
            undefined,
            'too_many_watches',
        ]);
    });

    it('has a pulse', async () => {
        await start({ limits: { pulseMs: 20 } });
        expect((await (await connect()).next(1))[0]).toEqual({});
    });

    it.each(['hello', '{"watch":1}', 'null'])('is closed for saying %s', async (text) => {
        await start();
        const { socket } = await connect();
        socket.send(text);
        expect((await once(socket, 'close'))[0]).toBe(1008);
    });

    it('serves a new fan while one client watches thousands of empty days', async () => {
        const pitch = await start({ limits: { watchesPerSocket: 2100 } });
        await (
            await connect()
        ).ask(...Array.from({ length: 2100 }, (_, day) => ({ watch: `/games?date=${addDays('2000-01-01', day)}` })));
        const fan = await connect();
        await fan.ask({ watch: GAME });
        await pitch();
        expect(await fan.next(1)).toMatchObject([{ url: GAME, from: 1, revision: 2 }]);
    });
});
