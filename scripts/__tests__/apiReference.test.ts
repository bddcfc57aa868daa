import { readFileSync } from 'node:fs';
import { scorebook } from '@/domain/testing';
import type { ServerContext } from '../../server/context';
import { createFeatures } from '../../server/features';
import { feedRoutes } from '../../server/feed/feed.routes';
import { scorerRoutes } from '../../server/scorers/scorers.routes';
import { fireAlert, startTestServer, type TestServer } from '../../server/testing';
import { CALLS } from '../apiCalls';
import { API_PAGE, apiReference } from '../apiReference';

const book = scorebook().time('2027-07-10T10:00:00Z').homeRuns(1).finish();
const playerId = book.player('away', 'b1');
const QUERIES: Record<string, string> = {
    date: '2027-07-10',
    scope: 'season',
    month: '2027-07',
    after: '0',
    topics: 'general_news',
    q: 'Fujii',
    season: '2027',
    league: 'pro_central',
    role: 'batting',
    stat: 'hr',
};
const BODIES: Record<string, object> = {
    '/auth/anonymous': {},
    '/games/{id}/mvp': { playerId },
    '/feedback': { category: 'bug', text: 'The count is wrong.', appVersion: '1.0.0', device: 'Pixel 9' },
    '/feed/games': { games: [book.record()] },
    '/feed/players': { players: [{ id: playerId, number: '1' }] },
    '/feed/videos': { videos: [{ id: 'clip', gameId: book.id, kind: 'highlight', title: 'Lead-off', url: '/demo/clip.mp4' }] },
    '/feed/scorers': { name: 'Suzuki' },
    '/feed/scorers/games': { name: 'Suzuki', gameIds: [book.id] },
    '/feed/scorers/revoke': { name: 'Suzuki' },
    '/scorer/games': { device: 'phone', game: scorebook({ id: 'hand-1' }).record() },
    '/feed/notices': { notices: [{ id: 'n1', key: 'general_news', text: { en: 'News' } }] },
};

let server: TestServer;
let context: ServerContext;
let token: string;
let scorerCode: string;

beforeAll(async () => {
    server = await startTestServer({ extend: (given) => ((context = given), {}) });
    await server.feed(book.record());
    await server.post('/feed/videos', BODIES['/feed/videos']);
    await fireAlert(server, 'fav_runs_scored');
    scorerCode = await server.addScorer('Sato');
    await server.post('/feed/scorers/games', { name: 'Sato', gameIds: [book.id] });
    ({ token } = (await server.post<{ token: string }>('/auth/anonymous', {})).body);
});
afterAll(() => server.close());

describe('the API page', () => {
    it('is what "npm run docs" writes', () => {
        expect(readFileSync(API_PAGE, 'utf8')).toBe(apiReference());
    });

    it("lists each of the server's routes", () => {
        const routers = [
            feedRoutes(null as never, context.limits),
            scorerRoutes({ context } as never),
            ...createFeatures(context).flatMap(({ router }) => router ?? []),
        ];
        const routes = routers
            .flatMap(({ stack }) => stack.flatMap(({ route }) => route ?? []))
            .flatMap(({ path, stack }) => stack.map(({ method }) => `${method.toUpperCase()} ${path.replace(':id', '{id}')}`));
        // Live documents are answered ahead of Express.
        const listed = CALLS.filter(({ note }) => !note?.includes('WebSocket')).map(({ call }) => call.split('?')[0]);
        expect(new Set(listed)).toEqual(new Set(routes));
    });

    it.each(CALLS)('describes what $call takes and gives', async ({ call, takes, gives }) => {
        const [method, pattern = ''] = call.split(' ');
        const path = pattern
            .replace('/players/{id}', `/players/${playerId}`)
            .replace('{id}', pattern.includes('/teams') ? book.header.away.id : book.id)
            .replace(/(\w+)=/g, (_, name) => `${name}=${QUERIES[name]}`);
        const bearer = path.startsWith('/feed/') ? server.feedKey : path.startsWith('/scorer') ? scorerCode : token;
        const sent = takes && JSON.stringify(takes.parse(BODIES[pattern]));
        const { body } = await server.request(path, { method, body: sent, headers: { authorization: `Bearer ${bearer}` } });
        expect(gives.parse(body)).toEqual(body);
    });
});
