import { spawnSync } from 'node:child_process';
import { startPostgres } from '../server/testing/postgres';

/** Runs the command in the arguments with a temporary PostgreSQL in `TEST_DATABASE_URL`. */
async function run([command = '', ...args]: string[]): Promise<void> {
    const postgres = await startPostgres();
    const { status } = spawnSync(command, args, { stdio: 'inherit', env: { ...process.env, TEST_DATABASE_URL: postgres.url } });
    await postgres.remove();
    process.exitCode = status ?? 1;
}

void run(process.argv.slice(2));
