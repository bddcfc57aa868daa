import { HEARTBEAT_MS, PULSE_MS } from '@/domain';

const KB = 1024;
const MB = 1024 * KB;

const { userLimits } = process.report.getReport() as { userLimits?: { open_files: { soft: number | 'unlimited' } } };
// Each connection takes a file descriptor. A twentieth is left for the database, the web app's files and refusals.
const DESCRIPTORS = Math.floor(0.95 * (Number(userLimits?.open_files.soft) || 1_000_000));
const SOCKETS = Math.min(15_000, Math.floor(0.8 * DESCRIPTORS));

/** What one server takes. `FEED_LIMITS` in the schemas bounds a batch's contents. */
export const LIMITS = {
    /** After inflating, so it bounds gzip expansion too. */
    feedBodyBytes: 32 * MB,
    /** JSON values in one game's update, or in any other body under `/feed`. */
    valuesPerUpdate: 200_000,
    /** As `isTooDense` weighs them, before the body is parsed. */
    valuesPerFeedBody: 5_000_000,
    scorerBodyBytes: 2 * MB,
    scorerCallsPerMinute: 600,
    signInBodyBytes: 1 * KB,
    voteBodyBytes: 1 * KB,
    /** Room for the longest text in the longest emoji. */
    feedbackBodyBytes: 100 * KB,
    votesPerUserPerMinute: 60,
    // These three count by address, which a whole ballpark may share.
    /** More than there are sockets, so that a full house can arrive at once. */
    signInsPerMinute: 20_000,
    feedbackPerMinute: 300,
    wrongKeysPerMinute: 600,
    sockets: SOCKETS,
    /** HTTP connections, beside the sockets. */
    connections: DESCRIPTORS - SOCKETS,
    watchesPerSocket: 16,
    /** A client only names what it watches. */
    socketMessageBytes: 4 * KB,
    /** Waiting for one socket, beyond what the operating system has taken. */
    socketBacklogBytes: 256 * KB,
    /** A socket that has not answered one heartbeat by the next is dropped. */
    heartbeatMs: HEARTBEAT_MS,
    pulseMs: PULSE_MS,
};

export type Limits = typeof LIMITS;
