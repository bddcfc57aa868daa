import { Migrator, type Migration } from 'kysely';
import type { Db } from '../tables';
import * as games from './001_games';
import * as history from './002_history';
import * as votes from './003_votes';
import * as feedback from './004_feedback';
import * as videos from './005_videos';
import * as alerts from './006_alerts';
import * as historyColumns from './008_history_columns';

const MIGRATIONS: Record<string, Migration> = {
    '001_games': games,
    '002_history': history,
    '003_votes': votes,
    '004_feedback': feedback,
    '005_videos': videos,
    '006_alerts': alerts,
    '008_history_columns': historyColumns,
};

/** Applies what is missing, all or nothing. Servers that start together take turns. */
export async function migrate(db: Db): Promise<void> {
    const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
    if (error) throw error;
}
