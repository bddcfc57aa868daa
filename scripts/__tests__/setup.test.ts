import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { temporaryFolder } from '../../server/testing/serverProcess';

const folder = temporaryFolder();
afterAll(folder.remove);

/** With an empty PATH, and a stand-in for npm that prints its arguments and fails at the given commands. */
function setUp(failing: string[], args: string[] = [], settings = {}) {
    const npm = join(folder.path, 'npm.js');
    writeFileSync(
        npm,
        `console.error('npm', ...process.argv.slice(2));
         process.exit(Number(${JSON.stringify(failing)}.some((command) => process.argv.includes(command))));`
    );
    const env = { NODE_ENV: 'production' as const, PATH: folder.path, npm_execpath: npm, ...settings };
    const { status, stderr } = spawnSync(process.execPath, ['scripts/setup.js', ...args], { env, encoding: 'utf8' });
    return { status, said: stderr };
}

describe('a first run', () => {
    it('says that it is installing, lets npm speak, and says so if that fails', () => {
        expect(setUp(['ls', 'ci'])).toEqual({
            status: 1,
            said: expect.stringMatching(/^Installing .*\nnpm --loglevel=notice ci .*\nThe install failed/),
        });
    });

    it('says before it installs that there is no browser, and then downloads one', () => {
        expect(setUp(['ls'], ['--browser'])).toEqual({
            status: 0,
            said: expect.stringMatching(/^There is no Chromium.*CHROMIUM_PATH.*Installing.*playwright install/s),
        });
    });

    it('stops at once at a CHROMIUM_PATH that names nothing', () => {
        expect(setUp(['ls'], ['--browser'], { CHROMIUM_PATH: '/no/chromium' })).toEqual({
            status: 1,
            said: 'CHROMIUM_PATH names /no/chromium, which does not exist. Correct it, or unset it.\n',
        });
    });

    it('does nothing once the libraries are there', () => {
        expect(setUp([])).toEqual({ status: 0, said: '' });
    });
});
