import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { scorebook } from '@/domain/testing';
import { eventually, TEST_FEED_KEY } from '../../server/testing';
import { bundleOf, spawnServer, startProgram, temporaryFolder, type ServerProcess } from '../../server/testing/serverProcess';

let folder: ReturnType<typeof temporaryFolder>;
let server: ServerProcess;

beforeEach(async () => {
    folder = temporaryFolder();
    server = await spawnServer({ DATA_DIR: folder.path });
    await server.feed(scorebook({ lineups: false }).record());
});
afterEach(() => server.stop().finally(folder.remove));

async function run(...args: string[]) {
    const env = { NODE_ENV: 'production' as const, DATA_DIR: folder.path, API_URL: server.url, FEED_KEY: TEST_FEED_KEY };
    const ended = await promisify(execFile)(process.execPath, [bundleOf('cli/main.ts'), ...args], { env }).catch((error) => error);
    return { exit: ended.code ?? 0, said: `${ended.stdout}${ended.stderr}` };
}

const codeIn = (text: string) => /(\w{4}-){3}\w{4}/.exec(text)?.[0];

describe("the operator's commands", () => {
    it('make a code, give it a game, list it and revoke it', async () => {
        const authorization = `Bearer ${codeIn((await run('scorers', 'add', '佐藤')).said)}`;
        const write = async () =>
            (await server.post('/scorer/games', { device: 'phone', game: scorebook().record() }, { authorization })).status;
        expect(await run('scorers', 'give', '佐藤', 'test-1', 'typo')).toEqual({ exit: 1, said: 'There is no game typo.\n' });
        expect(await write()).toBe(403);
        await run('scorers', 'give', '佐藤', 'test-1');
        expect(await write()).toBe(200);
        await run('scorers', 'revoke', '佐藤');
        expect(await write()).toBe(401);
        expect((await run('scorers', 'list')).said).toMatch(/^佐藤 {2}revoked [\d-]+ {2}1 game, latest test-1\n$/);
    });

    it('back up, remove a game, and restore it', async () => {
        const backup = (await run('backup')).said.replace('Backed up to ', '').trim();
        expect(await run('remove', 'typo', 'test-1')).toEqual({ exit: 1, said: 'Removed test-1\ntypo: There is no game typo.\n' });
        expect((await server.request('/games/test-1')).status).toBe(404);
        await server.stop();
        expect(await run('restore', backup)).toEqual({ exit: 0, said: expect.stringContaining('replaced-') });
        server = await spawnServer({ DATA_DIR: folder.path });
        expect((await server.request('/games/test-1')).status).toBe(200);
    });

    it("start the demo with a scorer's code that works", async () => {
        const command = [process.execPath, bundleOf('cli/main.ts'), 'serve', '--demo'];
        const demo = await startProgram(command, { DATA_DIR: folder.path, PORT: '0' });
        try {
            await eventually('the code', () => demo.output().includes("Scorer's code"));
            const headers = { authorization: `Bearer ${codeIn(demo.output())}` };
            expect(await (await fetch(`${demo.url}/scorer`, { headers })).json()).toMatchObject({ name: 'demo' });
        } finally {
            await demo.stop();
        }
    });
});
