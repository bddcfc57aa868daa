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

/** The address of the socket on which one client watches many documents. */
export const SHARED_SOCKET_PATH = '/live';

/** What a client says on the shared socket. Each names a document's URL, from its path on. */
export type WatchRequest = { watch: string } | { unwatch: string };

/** The document cannot be watched, or no longer. */
export interface WatchRefusal {
    error: { code: string; message: string };
}

/** What the shared socket receives: a document's own messages with its URL, and an empty pulse. */
export type SharedMessage = ((LiveMessage | WatchRefusal) & { url: string }) | { url?: undefined };

export const HEARTBEAT_MS = 25_000;
/** How often the shared socket shows that it is alive. */
export const PULSE_MS = 10_000;

/**
 * A document's ETag follows from where it stands, so a client that patched its copy can still ask conditionally. A list's has
 * its date too, since `/games` with none moves on at midnight.
 */
export const entityTagOf = ({ epoch, revision, date }: Revisioned & { date?: string }): string =>
    `W/"${epoch}-${revision}${date ? `-${date}` : ''}"`;
