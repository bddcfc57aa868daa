export interface Revisioned {
    epoch: string;
    revision: number;
}

/** An RFC 6902 operation. */
export type PatchOperation = { op: 'add' | 'replace'; path: string; value: unknown } | { op: 'remove'; path: string };

/** Turns revision `from` of a document into `revision`. The `revision` field itself is not in the patch. */
export interface RevisionPatch {
    from: number;
    revision: number;
    patch: PatchOperation[];
}

/**
 * What a socket on a document's URL receives. The server says where the document stands on connecting, as a heartbeat,
 * and whenever it has no patch to offer; a client that stands elsewhere reloads.
 */
export type LiveMessage = Revisioned | RevisionPatch;

export const HEARTBEAT_MS = 25_000;

/**
 * A document's ETag follows from where it stands, so a client that patched its copy can still ask conditionally. A list's has
 * its date too, since `/games` with none moves on at midnight.
 */
export const entityTagOf = ({ epoch, revision, date }: Revisioned & { date?: string }): string =>
    `W/"${epoch}-${revision}${date ? `-${date}` : ''}"`;
