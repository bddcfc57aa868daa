import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { eventually } from './follower';
import { clientOf, TEST_FEED_KEY, type TestClient } from './testServer';

const ROOT = join(__dirname, '..', '..');
// A start may have a database to rebuild.
const START_PATIENCE_MS = 110_000;
const bundled = new Set<string>();

interface Program {
    url: string;
    pid: number;
    /** All that it has printed. */
    output(): string;
    /** The most memory that it has held so far. Linux only. */
    peakMegabytes(): number;
    /** Gives the exit code, which is null after a kill. */
    stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export type ServerProcess = Program & TestClient;

export function temporaryFolder(): { path: string; remove(): void } {
    const path = mkdtempSync(join(tmpdir(), 'live-baseball-score-'));
    return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}

/** Bundled, a program starts in a fraction of the time, and has no compiler's memory counted against it. */
export function bundleOf(entry: string): string {
    const outfile = join(ROOT, '.cache', 'programs', `${entry.replaceAll('/', '-')}.js`);
    if (bundled.has(outfile)) return outfile;
    mkdirSync(join(outfile, '..'), { recursive: true });
    // Another test may be starting the same file.
    const unfinished = `${outfile}.${process.pid}`;
    buildSync({
        absWorkingDir: ROOT,
        entryPoints: [entry],
        outfile: unfinished,
        bundle: true,
        platform: 'node',
        packages: 'external',
    });
    renameSync(unfinished, outfile);
    bundled.add(outfile);
    return outfile;
}

/** Starts a program, and waits until it prints its address. */
export async function startProgram([command = '', ...args]: string[], settings: Record<string, string> = {}): Promise<Program> {
    const env = { PATH: process.env.PATH, NODE_ENV: 'production' as const, ...settings };
    const child = spawn(command, args, { env, stdio: ['ignore', 'pipe', 'pipe'] });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
    const closed = once(child, 'close');
    const stop = async (signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> => {
        child.kill(signal);
        return (await closed)[0];
    };

    const address = (): string | undefined => /http:\/\/127\.0\.0\.1:\d+/.exec(output)?.[0];
    await eventually('the program to start', () => address() ?? child.exitCode !== null, START_PATIENCE_MS).catch(() =>
        stop('SIGKILL')
    );
    const [url, pid] = [address(), child.pid];
    if (!url || !pid) throw new Error(`It ended with ${(await closed)[0]}: ${output}`);
    const peakMegabytes = (): number => Number(/VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))?.[1]) / 1024;
    return { url, pid, output: () => output, peakMegabytes, stop };
}

/** The real `serve` command in a process of its own, to be killed or measured. `settings` are environment variables. */
export async function spawnServer(settings: Record<string, string>, launcher: string[] = []): Promise<ServerProcess> {
    const command = [...launcher, process.execPath, bundleOf('cli/main.ts'), 'serve'];
    const program = await startProgram(command, { PORT: '0', FEED_KEY: TEST_FEED_KEY, ...settings });
    return { ...program, ...clientOf(program.url) };
}
