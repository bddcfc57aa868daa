import { hash } from 'node:crypto';
import type { GameUpdate } from '@/domain';

/** The fields of an update that make up each separately versioned part of a game. */
const PARTS = {
    header: ['header'],
    details: ['details'],
    players: ['players'],
    report: ['report'],
    box: ['box'],
    before: ['before'],
    log: ['events', 'put', 'withdraw'],
} as const satisfies Record<string, (keyof GameUpdate)[]>;

const REMEMBERED_PER_PART = 100;

/** For each part, the newest source version taken, and a digest of each content seen under it. */
export type PartVersions = Partial<Record<string, { version: number; seen: string[] }>>;

interface Sifted {
    /** The update without the parts that are behind. */
    update: GameUpdate;
    versions: PartVersions;
    isAnyPartStale: boolean;
}

/** Drops the parts that are older than the stored ones. On a tie, only content not seen before is taken. */
export function siftByVersion({ version, ...sent }: GameUpdate, stored: PartVersions): Sifted {
    const sifted: Sifted = { update: sent, versions: { ...stored }, isAnyPartStale: false };
    if (version === undefined) return sifted;

    for (const [part, fields] of Object.entries(PARTS)) {
        const content = fields.map((field) => sent[field]);
        if (content.every((value) => value === undefined)) continue;
        const known = stored[part];
        const seen = known?.version === version ? known.seen : [];
        const digest = hash('sha1', JSON.stringify(content), 'base64url').slice(0, 12);
        if (version >= (known?.version ?? 0) && !seen.includes(digest)) {
            sifted.versions[part] = { version, seen: [...seen, digest].slice(-REMEMBERED_PER_PART) };
            continue;
        }
        for (const field of fields) delete sent[field];
        sifted.isAnyPartStale ||= seen.at(-1) !== digest;
    }
    return sifted;
}
