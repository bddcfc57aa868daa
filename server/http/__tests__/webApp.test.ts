import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { startTestServer, type TestServer } from '../../testing';
import { temporaryFolder } from '../../testing/serverProcess';

const SCRIPT = `entry-${'0123456789abcdef'.repeat(2)}.js`;
const folder = temporaryFolder();
let server: TestServer;

beforeAll(async () => {
    for (const [name, text] of Object.entries({ 'index.html': '<p>app</p>', [SCRIPT]: 'play()' })) {
        writeFileSync(join(folder.path, name), text);
        writeFileSync(join(folder.path, `${name}.gz`), gzipSync(text));
        writeFileSync(join(folder.path, `${name}.br`), brotliCompressSync(text));
    }
    server = await startTestServer({ webDir: folder.path });
});
afterAll(async () => {
    await server.close();
    folder.remove();
});

describe('the web app', () => {
    it.each(['/', '/?date=2027-07-10&genre=mlb', '/game/a.b?tab=box', '/game/x/replay', '/calendar', '/menu', '/menu/favorite'])(
        'opens cold at %s',
        async (path) => {
            const { status, body, headers } = await server.request(path);
            expect([status, body, headers.get('cache-control')]).toEqual([200, '<p>app</p>', 'no-cache']);
            expect(headers.get('content-type')).toContain('text/html');
        }
    );

    it.each([
        ['gzip, br', 'br'],
        ['gzip', 'gzip'],
        ['identity', null],
    ])('sends a hashed file for keeps to a client that accepts %s', async (accepted, encoding) => {
        const { body, headers } = await server.request(`/${SCRIPT}`, { headers: { 'accept-encoding': accepted } });
        expect([body, headers.get('content-encoding')]).toEqual(['play()', encoding]);
        expect(headers.get('cache-control')).toContain('immutable');
    });

    it('gives a browser the screen, and a program the call, at an address that is both', async () => {
        const page = await server.request('/standings?date=2027-07-10', { headers: { accept: 'text/html,*/*;q=0.8' } });
        const call = await server.request('/standings?date=2027-07-10');
        expect([page.body, call.body]).toEqual(['<p>app</p>', expect.objectContaining({ standings: [] })]);
        expect(call.headers.get('vary')).toMatch(/Accept,/);
    });

    it('works on plain http', async () => {
        const policy = (await server.request('/')).headers.get('content-security-policy');
        expect(policy).toMatch(/connect-src 'self' ws:.*media-src http: https:/);
        expect(policy).not.toContain('upgrade-insecure-requests');
    });

    it.each([
        ['/missing.js', 404],
        ['/games/missing', 404],
        ['/..%2f..%2fpackage.json', 404],
        ['/game/%zz', 400],
        ['/%zz', 400],
    ])('refuses %s as the API would', async (path, status) => {
        expect(await server.request(path)).toMatchObject({ status, body: { error: { code: expect.any(String) } } });
    });
});
