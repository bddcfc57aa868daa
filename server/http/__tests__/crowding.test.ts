import { once } from 'node:events';
import { connect } from 'node:net';
import pino from 'pino';
import { scorebook } from '@/domain/testing';
import { eventually, openSocket, startTestServer } from '../../testing';

it('closes connections when nearly full, refuses fans but not the feed when full, says so once, and recovers', async () => {
    const lines: string[] = [];
    const logger = pino({ level: 'warn' }, { write: (line) => lines.push(JSON.parse(line).msg) });
    const server = await startTestServer({ logger, limits: { connections: 10, sockets: 1 } });
    const crowd = [];
    async function arrive(count: number) {
        while (crowd.length < count) {
            crowd.push(connect(Number(new URL(server.url).port), '127.0.0.1'));
            await once(crowd.at(-1), 'connect');
        }
    }
    try {
        await openSocket(`${server.url}/live`);
        await expect(openSocket(`${server.url}/live`)).rejects.toThrow('503');
        await arrive(8);
        const nearlyFull = await server.request('/games');
        expect([nearlyFull.status, nearlyFull.headers.get('connection')]).toEqual([200, 'close']);

        await arrive(11);
        for (const path of ['/games', '/standings']) {
            const { status, headers } = await server.request(path);
            expect([status, headers.get('retry-after')]).toEqual([503, '10']);
        }
        await server.feed(scorebook().record());
        expect(lines).toEqual([expect.stringContaining('refusing sockets'), expect.stringContaining('refusing requests')]);

        for (const connection of crowd) connection.destroy();
        await eventually('room', async () => (await server.request('/games')).status === 200);
    } finally {
        await server.close();
    }
});
