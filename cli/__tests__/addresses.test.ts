import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import { addressesAt, Site } from '../../feeds/address';
import { madeUpFeed } from '../../feeds/mlb/testing/madeUpFeed';
import { madeUpSchedule } from '../../feeds/mlb/testing/madeUpSchedule';
import { importFiles } from '../importFiles';
import { watchFiles } from '../watchFiles';
import { client, gameOf, never, rig, until } from './rig';

type Answer = (response: ServerResponse, request: IncomingMessage) => unknown;

const sites: Server[] = [];
afterEach(() => sites.splice(0).forEach((site) => site.close().closeAllConnections()));

/** A stand-in for an operator's site. Each path gives its answers in order, and the last one from then on. */
async function startSite(answers: Record<string, Answer[]>) {
    const requests: { path: string; headers: IncomingMessage['headers']; at: number }[] = [];
    const site = createServer((request, response) => {
        const path = request.url!.split('?')[0]!;
        requests.push({ path, headers: request.headers, at: Date.now() });
        const left = answers[path] ?? [status(404)];
        (left.length > 1 ? left.shift() : left[0])!(response, request);
    });
    sites.push(site.listen(0, '127.0.0.1'));
    await once(site, 'listening');
    const requestsTo = (path: string) => requests.filter((request) => request.path === path);
    return { url: `http://127.0.0.1:${(site.address() as AddressInfo).port}`, requests, requestsTo };
}

const status =
    (code: number, headers = {}): Answer =>
    (response) =>
        response.writeHead(code, headers).end();
const file =
    (body: string | Buffer): Answer =>
    (response, { headers }) => {
        const etag = `"${body.length}"`;
        response.writeHead(headers['if-none-match'] === etag ? 304 : 200, { etag }).end(body);
    };
const cutShort =
    (body: string): Answer =>
    (response) =>
        response.writeHead(200, { 'content-length': body.length }).write(body.slice(0, 99), () => response.destroy());

async function whileWatching(address: string, check: () => Promise<void>, everyMs = 2) {
    const stopping = new AbortController();
    const watching = watchFiles(client(), [address], stopping.signal, everyMs);
    try {
        await Promise.race([check(), watching]);
    } finally {
        stopping.abort();
        await watching;
    }
}

describe('import of an address', () => {
    it('signs in, follows a redirect within the site, and prints no credential', async () => {
        const site = await startSite({
            '/latest': [status(302, { location: '/a.gz' })],
            '/a.gz': [file(gzipSync(madeUpFeed().pitch('B').text()))],
        });
        const address = site.url.replace('//', '//fan:s%40cret@');
        expect(await importFiles(client(), [`${address}/latest?key=hush`, `${address}/gone?hush`], never)).toBe(false);
        expect((await gameOf('mlb-1')).pitches).toHaveLength(1);
        expect(site.requestsTo('/a.gz')[0]?.headers.authorization).toBe(`Basic ${btoa('fan:s@cret')}`);
        expect(rig.printed).toContain(`${site.url}/gone?…: cannot be read: it answered 404`);
        expect(rig.printed.join()).not.toMatch(/fan|cret|hush/);
    });

    it('does not repeat a mistyped address, which may hold a password', async () => {
        await expect(importFiles(client(), ['htps://fan:secret@127.0.0.1/'], never)).rejects.toThrow(/^An address is malformed/);
    });

    it('refuses a reply that is too large, and a redirect to another site', async () => {
        const other = await startSite({});
        const site = await startSite({
            '/big': [(response) => response.writeHead(200, { 'content-length': 2 ** 30 }).write('{')],
            '/away': [status(302, { location: other.url })],
        });
        expect(await importFiles(client(), [`${site.url}/big`, `${site.url}/away`], never)).toBe(false);
        expect(rig.printed.join()).toMatch(/larger than 128 MB.*redirects to another site/);
        expect(other.requests).toEqual([]);
    });

    it('gives up on a site that falls silent, before or during its reply', async () => {
        const { url } = await startSite({ '/mute': [() => {}], '/stalled': [(response) => response.write('{')] });
        for (const path of ['/mute', '/stalled']) {
            await expect(new Site(new URL(url), 50).get(new URL(url + path), undefined, never)).rejects.toThrow(
                'did not answer in time'
            );
        }
    });

    it('reads {date} as yesterday and today in Japan', () => {
        const addresses = addressesAt('http://127.0.0.1/{date}?d={date}', Date.parse('2025-06-01T15:30Z'));
        expect(addresses.map(({ pathname, search }) => pathname + search)).toEqual([
            '/2025-06-01?d=2025-06-01',
            '/2025-06-02?d=2025-06-02',
        ]);
    });
});

describe('import --watch of a schedule', () => {
    it('follows a game to its final through faults, then takes one correction', async () => {
        const [early, final] = [madeUpFeed().pitch('E').text(), madeUpFeed().wholeGame().text()];
        const corrected = final.replace('30000', '312345');
        const halfWritten = file(final.slice(0, 500));
        const site = await startSite({
            '/schedule': [status(503), file(madeUpSchedule({}))],
            '/games/1': [
                status(404),
                file(early),
                file(early),
                status(503),
                cutShort(final),
                halfWritten,
                file(final),
                file(corrected),
            ],
        });
        await whileWatching(`${site.url}/schedule`, async () => {
            await until(async () => (await gameOf('mlb-1')).game.attendance === 312_345);
            const asked = site.requestsTo('/schedule').length;
            await until(() => site.requestsTo('/schedule').length > asked + 5);
        });
        expect((await gameOf('mlb-1')).game).toMatchObject({ status: 'final', awayScore: 1 });
        expect(site.requestsTo('/games/1')).toHaveLength(8);
        expect(site.requestsTo('/schedule').at(-1)?.headers['if-none-match']).toBeDefined();
        expect(rig.printed.filter((line) => line.includes('/schedule: mlb-1'))).toHaveLength(1);
    });

    it('leaves alone a game that is far off, one that is postponed and a link to another site', async () => {
        const other = await startSite({});
        const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();
        const schedule = madeUpSchedule(
            { gameDate: inMinutes(10) },
            { gamePk: 2, gameDate: inMinutes(120) },
            { gamePk: 3, state: 'D' },
            { gamePk: 4, link: `${other.url}/games/4` }
        );
        const site = await startSite({
            '/schedule': [file(schedule)],
            '/games/1': [file(madeUpFeed().status('P', 'Warmup').text())],
        });
        await whileWatching(`${site.url}/schedule`, () => until(() => site.requestsTo('/games/1').length > 3));
        expect(new Set([...site.requests, ...other.requests].map(({ path }) => path))).toEqual(new Set(['/schedule', '/games/1']));
        expect(rig.printed.filter((line) => line.includes('mlb-4 leads to another site'))).toHaveLength(1);
    });

    it('follows a game only once when its start moves', async () => {
        const site = await startSite({
            '/schedule': [file(madeUpSchedule({})), file(madeUpSchedule({ gameDate: '2025-06-02T03:00:00.000Z' }))],
            '/games/1': [file(madeUpFeed().pitch('B').text())],
        });
        await whileWatching(`${site.url}/schedule`, () => until(() => site.requestsTo('/schedule').length > 10));
        expect(site.requestsTo('/games/1').filter(({ headers }) => !headers['if-none-match'])).toHaveLength(1);
    });

    it('asks no sooner than Retry-After says', async () => {
        const site = await startSite({ '/schedule': [status(429, { 'retry-after': '1' }), file(madeUpSchedule())] });
        await whileWatching(`${site.url}/schedule`, () => until(() => site.requests.length > 1));
        expect(site.requests[1]!.at - site.requests[0]!.at).toBeGreaterThan(950);
    });

    it('stops at a wrong key', async () => {
        const site = await startSite({ '/schedule': [file(madeUpSchedule({}))] });
        await expect(watchFiles(client({ key: 'wrong' }), [`${site.url}/schedule`], never)).rejects.toMatchObject({ status: 401 });
    });
});
