import { execFileSync } from 'node:child_process';
import { isBuiltin } from 'node:module';
import { buildSync } from 'esbuild';
import { dependencies, version } from '../../package.json';
import { eventually } from '../../server/testing';
import { bundleOf, startProgram, temporaryFolder } from '../../server/testing/serverProcess';

describe('the package', () => {
    it("depends on just the libraries that the command loads, and so on none of the phone's", () => {
        const options = { bundle: true, platform: 'node', packages: 'external', write: false, metafile: true } as const;
        const loaded = Object.values(buildSync({ ...options, entryPoints: ['cli/main.ts'] }).metafile.outputs)
            .flatMap(({ imports }) => imports)
            .filter(({ path }) => !isBuiltin(path))
            .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)?.[0]);
        expect(new Set(Object.keys(dependencies))).toEqual(new Set(loaded));
    });

    it('prints its version', () => {
        expect(execFileSync(process.execPath, [bundleOf('cli/main.ts'), '--version'], { encoding: 'utf8' })).toBe(`${version}\n`);
    });
});

describe('SIGTERM stops a server', () => {
    const folder = temporaryFolder();
    afterAll(folder.remove);
    const settings = { DATA_DIR: folder.path, PORT: '0' };
    const isGone = (url: string) =>
        fetch(url).then(
            () => false,
            () => true
        );

    it('when it is sent to npm run', async () => {
        const npm = await startProgram(['npm', 'run', '-s', '--no-update-notifier', 'cli', '--', 'serve'], settings);
        expect(await npm.stop()).toBe(0);
        expect(await isGone(npm.url)).toBe(true);
    });

    it('when it reaches only the shell that npx runs the command in', async () => {
        const shell = await startProgram(['sh', '-c', '"$0" "$1" serve; true', process.execPath, bundleOf('cli/main.ts')], {
            ...settings,
            npm_lifecycle_event: 'npx',
            npm_lifecycle_script: '"live-baseball-score"',
        });
        void shell.stop();
        await eventually('the server to stop', () => isGone(shell.url));
    });
});
