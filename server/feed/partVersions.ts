import type { Box, GameReceipt, GameUpdate } from '@/domain';
import { FEED_LIMITS } from '@/domain/schemas';
import { siftBox, type BoxVersions } from './boxVersions';
import { digestOf, withSeen, type SeenContents } from './seenContents';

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

const REMEMBERED_EVENTS = 2 * FEED_LIMITS.eventsPerGame;

/** What decides whether a `put` or `withdraw` that arrives late is still news. */
interface Edits {
    /** The version of the last whole log, which has everything older in it. */
    since: number;
    /** The version at which each event was last put or withdrawn after that. */
    events: [id: string, version: number][];
}

export type PartVersions = Partial<Record<keyof typeof PARTS, SeenContents>> & { edits?: Edits; putBox?: BoxVersions };

interface Sifted {
    /** The update without what is behind. */
    update: GameUpdate;
    versions: PartVersions;
    isAnyPartStale: boolean;
    /** A whole part has other content than the stored one of the same version. */
    isTie?: boolean;
    boxLines?: GameReceipt['boxLines'];
}

function withEdits({ since, events }: Edits, { put = [], withdraw = [] }: GameUpdate, version: number): Edits {
    const versions = new Map(events);
    for (const id of [...put.map((event) => event.id), ...withdraw]) versions.set(id, version);
    return versions.size > REMEMBERED_EVENTS ? { since: version + 1, events: [] } : { since, events: [...versions] };
}

/** Keeps those events of a late edit that no newer edit has touched. */
function stillNews({ put, withdraw }: GameUpdate, version: number, { since, events }: Edits): Partial<GameUpdate> {
    const versions = new Map(events);
    const isNews = (id: string): boolean => version >= since && version > (versions.get(id) ?? -1);
    return { put: put?.filter(({ id }) => isNews(id)), withdraw: withdraw?.filter(isNews) };
}

function siftParts({ version, ...sent }: GameUpdate, stored: PartVersions): Sifted {
    const update: GameUpdate = { ...sent };
    const versions = { ...stored };
    let [isAnyPartStale, isTie] = [false, false];
    if (version === undefined) return { update, versions, isAnyPartStale };

    for (const [part, fields] of Object.entries(PARTS) as [keyof typeof PARTS, (typeof PARTS)[keyof typeof PARTS]][]) {
        const content = fields.map((field) => sent[field]);
        if (content.every((value) => value === undefined)) continue;
        const known = stored[part];
        const seen = known?.version === version ? known.seen : [];
        const digest = digestOf(content);
        if (version >= (known?.version ?? 0) && !seen.includes(digest)) {
            versions[part] = withSeen(seen, digest, version);
            isTie ||= seen.length > 0 && (part !== 'log' || sent.events !== undefined);
            continue;
        }
        for (const field of fields) delete update[field];
        isAnyPartStale ||= seen.at(-1) !== digest;
    }

    if (update.events) versions.edits = { since: version, events: [] };
    else if (!sent.events && (sent.put || sent.withdraw)) {
        const newest = stored.log?.version ?? 0;
        const edits = stored.edits ?? { since: newest, events: [] };
        if (version < newest) Object.assign(update, stillNews(sent, version, edits));
        versions.edits = withEdits(edits, update, version);
    }
    return { update, versions, isAnyPartStale, isTie };
}

/** Drops what is older than the stored. On a tie, only content not seen before is taken. */
export function siftByVersion(sent: GameUpdate, stored: PartVersions, storedBox: Box | undefined): Sifted {
    const parts = siftParts(sent, stored);
    if (!sent.putBox) return parts;
    const { putBox, versions, boxLines } = siftBox(sent.putBox, sent.version, parts.update.box ?? storedBox, stored.putBox);
    return {
        ...parts,
        update: { ...parts.update, putBox },
        versions: { ...parts.versions, putBox: versions },
        isAnyPartStale: parts.isAnyPartStale || !!boxLines?.kept.length,
        boxLines,
    };
}
