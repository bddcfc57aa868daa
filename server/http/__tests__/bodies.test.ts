import { gzipSync } from 'node:zlib';
import { scorebook } from '@/domain/testing';
import { startTestServer, type TestServer } from '../../testing';
import { isTooDense } from '../jsonSize';

let server: TestServer;
beforeAll(async () => {
    server = await startTestServer();
    await server.feed(scorebook().record());
});
afterAll(() => server.close());

describe('If-None-Match', () => {
    it.each(['/games/test-1', '/games/test-1/stats'])('compares weakly, and takes a list or *, on %s', async (path) => {
        const etag = (await server.request(path)).headers.get('etag')!;
        const asked = [etag, etag.slice(2), `"other", ${etag}`, '*', '"*"', 'W/"other"', etag.replace(/"$/, '0"')];
        const replies = await Promise.all(asked.map((tag) => server.request(path, { headers: { 'if-none-match': tag } })));
        expect(replies.map(({ status }) => status)).toEqual([304, 304, 304, 304, 200, 200, 200]);
    });
});

describe('a feed body of millions of tiny values', () => {
    it.each(['{}', '[]', '0'])('is refused before it is parsed, also when it is zipped: %s', async (value) => {
        const body = gzipSync(`{"games":[${`${value},`.repeat(10_000_000)}${value}]}`, { level: 1 });
        const headers = { authorization: `Bearer ${server.feedKey}`, 'content-encoding': 'gzip' };
        expect(await server.request('/feed/games', { method: 'POST', headers, body })).toMatchObject({
            status: 413,
            body: { error: { code: 'too_large', message: 'body: holds too many values' } },
        });
    });

    it.each([0, { x: 0 }])('is also known by an object of very many fields, each %j', (value) => {
        const objectOf = (length: number) => Object.fromEntries(Array.from({ length }, (_, index) => [`f${index}`, value]));
        expect(isTooDense(Buffer.from(JSON.stringify(objectOf(2000))), Infinity)).toBe(true);
        expect(isTooDense(Buffer.from(JSON.stringify(Array(100).fill(objectOf(100)))), Infinity)).toBe(false);
    });

    it('is told from text that only holds brackets and commas', () => {
        expect(isTooDense(Buffer.from(JSON.stringify(['"{},'.repeat(100), '\\', '{},'.repeat(100)])), 10)).toBe(false);
    });
});
