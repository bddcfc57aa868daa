import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { z } from 'zod';
import { STAT_SCOPES } from '@/domain';
import { dayDocumentSchema, gameDocumentSchema } from '@/domain/schemas';
import type { ServerContext } from '../server/context';
import { createFeatures } from '../server/features';
import { startTestServer } from '../server/testing';
import { placeReleasedSqlite, releasedAnswers } from '../server/testing/releasedDatabase';
import { temporaryFolder } from '../server/testing/serverProcess';

export const FINGERPRINT_FILE = join(__dirname, 'derivedOutput.json');

// The epoch is random, a description is no output, and each compiler writes a schema's patterns in its own way.
const LEFT_OUT = ['epoch', 'description', 'pattern'];

const textOf = (value: unknown): string => JSON.stringify(value, (key, field) => (LEFT_OUT.includes(key) ? undefined : field));

/**
 * A digest of all that this code works out from a fixed set of records: the replies, the derived tables, and the documents'
 * schemas, which show a new field even where none of those games has it.
 */
export async function fingerprintDerivedOutput(): Promise<string> {
    const folder = temporaryFolder();
    placeReleasedSqlite(folder.path);
    let context!: ServerContext;
    const server = await startTestServer({ dataDir: folder.path, extend: (given) => ((context = given), {}) });
    try {
        const digest = createHash('sha256');
        for (const schema of [gameDocumentSchema, dayDocumentSchema]) digest.update(textOf(z.toJSONSchema(schema)));
        const paths = Object.keys(releasedAnswers().replies).filter((path) => !/videos|mvp/.test(path));
        for (const path of [...paths, ...STAT_SCOPES.map((scope) => `/games/live/stats?scope=${scope}`)]) {
            digest.update(textOf(await server.get(path)));
        }
        for (const table of ['games' as const, ...createFeatures(context).flatMap(({ derivedTables = [] }) => derivedTables)]) {
            digest.update((await context.db.selectFrom(table).selectAll().execute()).map(textOf).sort().join());
        }
        return digest.digest('hex');
    } finally {
        await server.close();
        folder.remove();
    }
}
