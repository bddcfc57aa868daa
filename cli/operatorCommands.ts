import type { Command } from 'commander';
import type { NewScorer, ScorerList } from '@/domain';
import type { FeedClient } from '../feeds/feedClient';
import { FeedRefusal } from '../feeds/feedClient';
import { readSettings } from '../server/config/settings';
import { asTyped } from './paths';
import { counted, terminal } from './terminal';

const LISTED_GAMES = 5;

function showScorers({ scorers }: ScorerList): void {
    for (const { name, createdAt, revokedAt, gameIds } of scorers) {
        const state = revokedAt ? `revoked ${revokedAt.slice(0, 10)}` : `valid since ${createdAt.slice(0, 10)}`;
        const latest = gameIds.slice(-LISTED_GAMES).reverse().join(', ');
        terminal.say(`${name}  ${state}  ${counted(gameIds.length, 'game')}${latest && `, latest ${latest}`}`);
    }
    if (scorers.length === 0) terminal.say('There are no codes. Make one with "scorers add NAME".');
}

function addScorerCommands(scorers: Command, connect: () => FeedClient): void {
    scorers
        .command('add')
        .description('make a code, and print it this once')
        .argument('<name>', "the scorer's name")
        .action(async (name: string) => {
            const made = await connect().post<NewScorer>('/feed/scorers', { name });
            terminal.say(`${made.name}'s code, to type in at /score: ${made.code}`);
        });
    scorers
        .command('list')
        .description('list the codes, with their games')
        .action(async () => showScorers(await connect().get<ScorerList>('/feed/scorers')));
    scorers
        .command('give')
        .description('let a code write games that are already listed')
        .argument('<name>', "the scorer's name")
        .argument('<games...>', "the games' ids")
        .action(async (name: string, gameIds: string[]) => {
            await connect().post('/feed/scorers/games', { name, gameIds });
            terminal.say(`${name} may now write ${gameIds.join(', ')}`);
        });
    scorers
        .command('revoke')
        .description('stop a code from working; its games stay')
        .argument('<name>', "the scorer's name")
        .action(async (name: string) => {
            await connect().post('/feed/scorers/revoke', { name });
            terminal.say(`Revoked ${name}'s code`);
        });
}

async function removeGames(client: FeedClient, ids: string[]): Promise<void> {
    for (const id of ids) {
        try {
            await client.removeGame(id);
            terminal.say(`Removed ${id}`);
        } catch (error) {
            if (!(error instanceof FeedRefusal && [400, 404].includes(error.status))) throw error;
            terminal.warn(`${id}: ${error.message}`);
            process.exitCode = 1;
        }
    }
}

function sqliteFolder(postgresTool: string): string {
    const { dataDir, databaseUrl } = readSettings(process.env);
    if (databaseUrl) throw new Error(`DATABASE_URL is set, so the games are in PostgreSQL: use ${postgresTool}.`);
    return dataDir;
}

// The database's drivers are loaded on demand, so that the other commands start quickly.
function addDatabaseCommands(program: Command): void {
    program
        .command('backup')
        .description('copy the SQLite database, also while it is being served')
        .argument('[file]', 'the file to write (default: a new one in DATA_DIR/backups)', asTyped)
        .action(async (file?: string) => {
            const { backUp } = await import('../server/db/backUp');
            terminal.say(`Backed up to ${backUp(sqliteFolder('pg_dump'), file)}`);
        });
    program
        .command('restore')
        .description('put a backup in place of the SQLite database, and keep the one that it replaces')
        .argument('<file>', 'the backup', asTyped)
        .action(async (file: string) => {
            const { restore } = await import('../server/db/backUp');
            const kept = restore(sqliteFolder('pg_restore'), file);
            terminal.say(`Restored ${file}.${kept ? ` The database that it replaced is ${kept}` : ''}`);
        });
    program
        .command('copy-to-postgres')
        .description('copy everything from the SQLite database to the empty one in DATABASE_URL')
        .action(async () => {
            const { copyToPostgres } = await import('../server/db/copyToPostgres');
            const { dataDir, databaseUrl } = readSettings(process.env);
            if (!databaseUrl) throw new Error('Set DATABASE_URL to the PostgreSQL database to copy into.');
            await copyToPostgres(dataDir, databaseUrl, (table, rows) => terminal.say(`${table}: ${counted(rows, 'row')}`));
            terminal.say('Copied. Start servers with this DATABASE_URL, and with FEED_KEY set.');
        });
}

export function addOperatorCommands(program: Command, connect: () => FeedClient): void {
    program
        .command('remove')
        .description('remove games from a running server, with their votes and videos')
        .argument('<games...>', "the games' ids")
        .action((ids: string[]) => removeGames(connect(), ids));
    addScorerCommands(program.command('scorers').description("make, list and revoke scorers' codes on a running server"), connect);
    addDatabaseCommands(program);
}
