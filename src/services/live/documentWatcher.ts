import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { LiveMessage, Revisioned } from '@/domain';
import { isGone, type ApiProblem } from '../apiProblem';
import { applyPatch } from './applyPatch';
import type { DropCause } from './sharedSocket';
import type { Transport } from './transport';

const TICK_MS = 10_000;
const TICKS_PER_CHECK = 3;
const MISSES_UNTIL_STALE = 2;

/** `live` is polled every 10 s. `open` is checked every 30 s while the socket is down. `settled` leaves it to the socket. */
export type Pace = 'live' | 'open' | 'settled';

export interface Watched<Document> {
    document?: Document;
    /** When the backend last confirmed the document, in epoch milliseconds. */
    updatedAt: number | null;
    isStale: boolean;
    /** Why the latest request failed. */
    error: ApiProblem | null;
}

interface WatchOptions<Document> {
    url: string;
    transport: Transport;
    paceOf?: (document: Document) => Pace;
    onChange: (watched: Watched<Document>) => void;
}

/** Keeps one document equal to the backend's, by socket and by poll, with one request in flight at most. */
export class DocumentWatcher<Document extends Revisioned> {
    private watched: Watched<Document> = { updatedAt: null, isStale: false, error: null };
    /** The backend's own document. A saved copy is only ever shown: nothing is patched onto it or compared with it. */
    private held?: Document;
    /** Where the socket says that the document stands. Unset while the socket is down. */
    private announced?: Revisioned;
    private request?: { abort: AbortController; done: Promise<void>; isOvertaken: boolean };
    private misses = 0;
    private idleTicks = 0;
    private ticker?: ReturnType<typeof setInterval>;
    private stopListening?: () => void;

    constructor(private readonly options: WatchOptions<Document>) {}

    /** Shows a copy from earlier, marked stale, unless the backend has answered already. */
    showSaved(document: Document, updatedAt: number): void {
        if (!this.watched.document && !isGone(this.watched.error)) this.publish({ document, updatedAt, isStale: true });
    }

    /** Starts afresh. Whatever is on screen counts as stale until the backend confirms it. */
    start(): void {
        this.stop();
        if (this.watched.document) this.publish({ isStale: true });
        this.ticker = setInterval(() => this.tick(), TICK_MS);
        void this.refresh();
        this.stopListening = this.options.transport.listen(this.options.url, {
            onMessage: (message) => this.receive(message),
            onPulse: () => this.held && this.announced && !this.isBehind() && this.accept(this.held),
            onDrop: (cause) => this.handleDrop(cause),
        });
    }

    stop(): void {
        clearInterval(this.ticker);
        this.stopListening?.();
        this.stopListening = undefined;
        this.request?.abort.abort();
        this.request = undefined;
        this.announced = undefined;
    }

    /** Resolves when the request has ended, well or badly. */
    refresh(): Promise<void> {
        if (!this.request) {
            const abort = new AbortController();
            this.request = { abort, done: this.load(abort.signal), isOvertaken: false };
        }
        return this.request.done;
    }

    private tick(): void {
        const pace = this.held && !this.isInDoubt() ? (this.options.paceOf?.(this.held) ?? 'open') : 'live';
        const isCheckDue = ++this.idleTicks >= TICKS_PER_CHECK && pace === 'open' && !this.announced;
        if (pace === 'live' || isCheckDue || this.isBehind()) this.refreshSoon();
    }

    /** A request already in flight may be hanging, or may have been answered before the news. */
    private refreshSoon(): void {
        if (this.request) this.request.isOvertaken = true;
        else void this.refresh();
    }

    private async load(signal: AbortSignal): Promise<void> {
        this.idleTicks = 0;
        const { data, error } = await this.options.transport.load<Document>(this.options.url, this.held, signal);
        if (signal.aborted) return;
        const isOvertaken = this.request?.isOvertaken;
        this.request = undefined;

        if (error && isGone(error)) this.discard(error);
        else if (error) this.miss(error);
        // A proxy's own JSON is no document, and must be neither drawn nor saved.
        else if (data && typeof data.epoch !== 'string') this.miss({ kind: 'unreachable' });
        else if (data && !this.hasReached(data)) this.accept(copyWithStructuralSharing(this.watched.document, data));
        else if (this.held) this.accept(this.held);

        if (isOvertaken && (error || this.isBehind())) void this.refresh();
    }

    private receive(message: LiveMessage): void {
        const epoch = 'epoch' in message ? message.epoch : this.announced?.epoch;
        if (epoch === undefined) return this.refreshSoon();
        this.announced = { epoch, revision: message.revision };

        const { held } = this;
        if (held?.epoch !== epoch) return this.refreshSoon();
        if (held.revision === message.revision) return this.accept(held);
        if (held.revision > message.revision) return undefined;

        const patched = 'patch' in message && message.from === held.revision && applyPatch(held, message.patch);
        return patched ? this.accept({ ...patched, revision: message.revision }) : this.refreshSoon();
    }

    /** The next tick asks, unless the socket is back by then. If every fan asked at once, a restarted server would be swamped. */
    private handleDrop(cause: DropCause): void {
        if (!this.announced) return;
        this.announced = undefined;
        const isJustPolled = Date.now() - (this.watched.updatedAt ?? 0) <= TICK_MS;
        if (cause === 'silent' && this.watched.document && !isJustPolled) this.publish({ isStale: true });
        this.idleTicks = TICKS_PER_CHECK;
        // The document may be gone.
        if (cause === 'refused') this.refreshSoon();
    }

    private hasReached({ epoch, revision }: Revisioned): boolean {
        return this.held?.epoch === epoch && this.held.revision >= revision;
    }

    private isBehind(): boolean {
        return this.announced !== undefined && !this.hasReached(this.announced);
    }

    private isInDoubt(): boolean {
        return this.watched.error !== null || this.watched.isStale;
    }

    private accept(document: Document): void {
        // With no news there is nothing to redraw. The time goes out with the next change.
        if (document === this.held && !this.isInDoubt()) {
            this.watched = { ...this.watched, updatedAt: Date.now() };
            return;
        }
        this.held = document;
        this.misses = 0;
        this.publish({ document, updatedAt: Date.now(), isStale: false, error: null });
    }

    private discard(error: ApiProblem): void {
        this.held = undefined;
        this.publish({ document: undefined, updatedAt: null, isStale: false, error });
    }

    private miss(error: ApiProblem): void {
        // A request that timed out has already used up one poll interval.
        this.misses += error.kind === 'timeout' && !this.announced ? 2 : 1;
        const isOld = this.misses >= MISSES_UNTIL_STALE && this.watched.document !== undefined;
        this.publish({ error, isStale: this.watched.isStale || isOld });
    }

    private publish(change: Partial<Watched<Document>>): void {
        this.watched = { ...this.watched, ...change };
        this.options.onChange(this.watched);
    }
}
