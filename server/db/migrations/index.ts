import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely';
import type { Db } from '../tables';
import * as games from './001_games';
import * as history from './002_history';
import * as votes from './003_votes';
import * as feedback from './004_feedback';
import * as videos from './005_videos';
import * as alerts from './006_alerts';
import * as writers from './007_writers';
import * as historyColumns from './008_history_columns';
import * as seasonNews from './009_season_news';
import * as alertTopics from './010_alert_topics';
import * as voteAddresses from './011_vote_addresses';
import * as playerArrivals from './012_player_arrivals';

const MIGRATIONS: Record<string, Migration> = {
    '001_games': games,
    '002_history': history,
    '003_votes': votes,
    '004_feedback': feedback,
    '005_videos': videos,
    '006_alerts': alerts,
    '007_writers': writers,
    '008_history_columns': historyColumns,
    '009_season_news': seasonNews,
    '010_alert_topics': alertTopics,
    '011_vote_addresses': voteAddresses,
    '012_player_arrivals': playerArrivals,
};

export const newerRelease = (): Error =>
    new Error('The database was written by a newer release. Upgrade this one, or restore a backup from before the upgrade.');

export function refuseUnknownMigrations(applied: string[]): void {
    if (applied.some((name) => !(name in MIGRATIONS))) throw newerRelease();
}

async function appliedMigrations(db: Db): Promise<string[]> {
    const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
    if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
    const { rows } = await sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db);
    return rows.map(({ name }) => name);
}

/** Applies what is missing, all or nothing. Servers that start together queue. With nothing missing it writes nothing. */
export async function migrate(db: Db): Promise<void> {
    const applied = await appliedMigrations(db);
    refuseUnknownMigrations(applied);
    if (applied.length === Object.keys(MIGRATIONS).length) return;
    const { error } = await new Migrator({
        db,
        allowUnorderedMigrations: true,
        provider: { getMigrations: async () => MIGRATIONS },
    }).migrateToLatest();
    if (error) throw error;
}
