import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import type { GameDocument } from '@/domain';
import { scorebook } from '@/domain/testing';
import { eventually, follow, openSocket, TEST_FEED_KEY } from '../testing';
import { feedbackWriter } from '../testing/feedbackWriter';
import { pitchWriter, runKillDrill, voteWriter } from '../testing/killDrill';
import { spawnServer, temporaryFolder, type ServerProcess } from '../testing/serverProcess';

const hasPrlimit = !spawnSync('prlimit', ['--version']).error;

describe('a server that is killed during writes', () => {
    it('starts again at once, and has every write that it acknowledged', async () => {
        const { acknowledged, lost } = await runKillDrill(3, [pitchWriter(), feedbackWriter(), voteWriter()]);
        expect(acknowledged).toBeGreaterThanOrEqual(3);
        expect(lost).toBe(0);
    });
});

describe('a server process', () => {
    let folder: ReturnType<typeof temporaryFolder>;
    let server: ServerProcess;
    const start = async () => (server = await spawnServer({ DATA_DIR: folder.path }));

    beforeEach(async () => {
        folder = temporaryFolder();
        await start();
    });
    afterEach(async () => {
        await server.stop();
        folder.remove();
    });

    it('finishes the write under way on SIGTERM, closes its sockets and exits with 0', async () => {
        const closed = once(await openSocket(`${server.url}/games`), 'close');
        const headers = { authorization: `Bearer ${TEST_FEED_KEY}`, expect: '100-continue' };
        const writing = request(`${server.url}/feed/games`, { method: 'POST', headers });
        await once(writing, 'continue');
        const exit = server.stop();
        await eventually('the port to close', () => server.request('/health').then(() => false, Boolean));
        writing.end(JSON.stringify({ games: [scorebook().record()] }));

        expect((await once(writing, 'response'))[0].statusCode).toBe(200);
        expect([await exit, (await closed)[0]]).toEqual([0, 1001]);
        expect(await (await start()).get('/games/test-1')).toMatchObject({ revision: 1 });
    });

    const diskTitle = 'says so when the disk refuses a write, keeps serving, and takes the write once there is room';
    (hasPrlimit ? it : it.skip)(hasPrlimit ? diskTitle : `${diskTitle} (skipped: prlimit is not installed)`, async () => {
        const limitFiles = (bytes: string) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
        const book = scorebook().pitches('B');
        await server.feed(book.record());
        const screen = await follow<GameDocument>(server.url, '/games/test-1');

        limitFiles('4096');
        const refusal = await server.post('/feed/games', { games: [book.homeRuns(1).record()] });
        expect(refusal).toMatchObject({ status: 503, body: { error: { code: 'storage_unavailable' } } });
        expect(await server.get('/games/test-1/record')).toMatchObject({ revision: 1 });

        limitFiles('unlimited');
        expect(await server.feed(book.record())).toMatchObject([{ outcome: 'updated', revision: 2 }]);
        expect(await screen.catchUp()).toEqual(screen.document);
        await server.stop('SIGKILL');
        expect(await (await start()).get('/games/test-1')).toEqual(screen.document);
    });
});
