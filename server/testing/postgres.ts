import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_HOME = '/usr/lib/postgresql';

const binFolder = (existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [])
    .map((version) => join(DEBIAN_HOME, version, 'bin'))
    .findLast((folder) => existsSync(join(folder, 'initdb')));

export const hasPostgres = binFolder !== undefined;
export const NO_POSTGRES = "skipped: Debian's postgresql package is not installed";

export interface TemporaryPostgres {
    url: string;
    /** Runs one of PostgreSQL's programs, such as `pg_dump`, and gives what it prints. */
    run(program: string, args: string[]): Promise<string>;
    /** As a crash would: no checkpoint, and no goodbye to the clients. */
    halt(): Promise<void>;
    start(): Promise<void>;
    remove(): Promise<void>;
}

async function freePort(): Promise<number> {
    const probe = createServer().listen(0, '127.0.0.1');
    await once(probe, 'listening');
    const { port } = probe.address() as AddressInfo;
    await once(probe.close(), 'close');
    return port;
}

async function runAsOwner(command: string[]): Promise<string> {
    // PostgreSQL refuses to run as root.
    const [program = '', ...args] = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--', ...command] : command;
    return (await promisify(execFile)(program, args, { cwd: tmpdir() })).stdout;
}

/** A PostgreSQL of its own, in a temporary folder and on a free loopback port. */
export async function startPostgres(): Promise<TemporaryPostgres> {
    if (!binFolder) throw new Error(NO_POSTGRES);
    const folder = (await runAsOwner(['mktemp', '-d', join(tmpdir(), 'postgres-XXXXXX')])).trim();
    const port = await freePort();
    const run = (program: string, args: string[]): Promise<string> => runAsOwner([join(binFolder, program), ...args]);
    const control = async (...args: string[]): Promise<void> => void (await run('pg_ctl', ['-D', folder, '-w', ...args]));
    const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''`;
    const start = (): Promise<void> => control('-l', join(folder, 'log'), '-o', options, 'start');
    const halt = (): Promise<void> => control('-m', 'immediate', 'stop');

    await run('initdb', ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync']);
    await start();
    return {
        url: `postgres://postgres@127.0.0.1:${port}/postgres`,
        run,
        halt,
        start,
        async remove() {
            if (existsSync(join(folder, 'postmaster.pid'))) await halt();
            rmSync(folder, { recursive: true, force: true });
        },
    };
}
