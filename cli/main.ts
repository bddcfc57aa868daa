import { randomUUID } from 'node:crypto';
import { Command, InvalidArgumentError } from 'commander';
import { createFeedClient } from '../feeds/feedClient';
import type { FeedClient, WriterOptions } from '../feeds/feedClient';
import { version } from '../package.json';
import { readFeedKey } from '../server/config/feedKey';
import { localUrl, readSettings } from '../server/config/settings';
import { importFiles } from './importFiles';
import { addOperatorCommands } from './operatorCommands';
import { asTyped } from './paths';
import { replayGame } from './replayGame';
import type { ReplayOptions } from './replayGame';
import { stopSignal } from './stopSignal';
import { printable, terminal } from './terminal';
import { verifyFiles } from './verifyFiles';
import { watchFiles } from './watchFiles';

const MAX_PACE_MS = 3_600_000;
const SETTINGS_HELP = `
Settings, from the environment:
  PORT, HOST     where the server listens (4000, 127.0.0.1)
  DATA_DIR       the SQLite files and the feed key (.data)
  DATABASE_URL   PostgreSQL, in place of SQLite
  FEED_KEY       the key for writing (else the one made in DATA_DIR)
  API_URL        the server that import, replay, remove and scorers call (else HOST and PORT)`;

const stop = stopSignal();
// A reader such as `head` may close the pipe; the work goes on.
process.stdout.on('error', () => {});

function apiUrl(): string {
    const API_URL = process.env.API_URL;
    if (API_URL && !(/^https?:\/\//.test(API_URL) && URL.canParse(API_URL))) {
        throw new Error('API_URL must be an address such as http://127.0.0.1:4000');
    }
    if (API_URL) return API_URL.replace(/\/+$/, '');
    const { host, port } = readSettings(process.env);
    return localUrl(host, port);
}

const connect = (writing?: WriterOptions): FeedClient =>
    createFeedClient({ ...writing, url: apiUrl(), key: () => readFeedKey(readSettings(process.env)) });

function parsePace(text: string): number {
    if (/^\d+$/.test(text) && Number(text) <= MAX_PACE_MS) return Number(text);
    throw new InvalidArgumentError(`Give a whole number of milliseconds, up to ${MAX_PACE_MS}.`);
}

function parseInterval(text: string): number {
    if (parsePace(text) > 0) return Number(text);
    throw new InvalidArgumentError('Give at least 1 millisecond.');
}

function parseCount(text: string): number {
    if (/^[1-9]\d{0,5}$/.test(text)) return Number(text);
    throw new InvalidArgumentError('Give a whole number from 1 to 999999.');
}

const program = new Command('live-baseball-score')
    .description('Runs the Live Baseball Score backend, and feeds it games.')
    .version(version)
    .configureOutput({ outputError: (message, write) => write(message.split('\n').map(printable).join('\n')) })
    .showHelpAfterError('(Add --help to see how it is used.)')
    .addHelpText('after', SETTINGS_HELP);

program
    .command('serve')
    .description('serve the API and the web app on one port')
    .option('--demo', 'play a made-up league, in a database of its own')
    .action(async ({ demo = false }: { demo?: boolean }) => {
        // Loaded on demand, so that the other commands start quickly.
        const { serve } = await import('./serve');
        await serve(readSettings(process.env), demo, stop);
    });

program
    .command('import')
    .description('send MLB and NPB files to a running server')
    .argument('<paths...>', 'files, folders or http(s) addresses, plain or .gz, in any order; an address may hold {date}')
    .option('--watch', "keep sending files as they appear or change, and follow the games of an address's schedule")
    .option('--every <ms>', 'with --watch, the time between requests to an address (default: 5000)', parseInterval)
    .option('--writer <name>', 'the name under which games are held against other writers')
    .option('--take-over', 'take games that another writer holds')
    .action(async (typed: string[], { watch, every, ...writing }: WriterOptions & { watch?: boolean; every?: number }) => {
        const [client, paths] = [connect(writing), typed.map(asTyped)];
        if (watch) await watchFiles(client, paths, stop, every);
        else if (!(await importFiles(client, paths, stop))) process.exitCode = 1;
    });

program
    .command('replay')
    .description('play a game from a file as live, today, under the id <id>-replay')
    .argument('<file>', 'a file with pitches', asTyped)
    .option('--game <id>', 'which game, in a file of several (default: the last with plays)')
    .option('--every <ms>', 'the time between pitches (default: the real pace, else 20 s)', parsePace)
    .action((file: string, options: ReplayOptions) => {
        // A name of its own, so that a later replay of the same game ends this one.
        const client = connect({ writer: `replay ${randomUUID().slice(0, 8)}`, takeOver: true });
        return replayGame(client, apiUrl(), file, options, stop);
    });

program
    .command('verify')
    .description("compare the engine's totals with the files' official ones, with no server")
    .argument('<paths...>', 'files or folders')
    .action(async (paths: string[]) => {
        if (!(await verifyFiles(paths.map(asTyped), stop))) process.exitCode = 1;
    });

addOperatorCommands(program, connect);

program
    .command('feedback')
    .description('print what fans have sent, from the database, also while it is being served')
    .option('--last <count>', 'how many of the latest messages', parseCount, 100)
    .option('--demo', "read the demo's database")
    .action(async ({ last, demo }: { last: number; demo?: boolean }) => {
        const { showFeedback } = await import('./showFeedback');
        await showFeedback({ ...readSettings(process.env), isDemo: demo }, last);
    });

program.parseAsync().catch((error: Error) => {
    terminal.warn(error.name === 'AbortError' ? 'Stopped before the end.' : error.message);
    process.exitCode = 1;
});
