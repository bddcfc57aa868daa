import type { Dispatch } from '@reduxjs/toolkit';
import { dropCopy, flushCopies, readCopy, saveCopy } from '@/db';
import type { Delay, Revisioned } from '@/domain';
import { DocumentWatcher, isGone, type Transport } from '@/services';
import { api, type CacheTag } from '../api';
import type { Resource } from './resources';
import { documentChanged, documentReleased } from './scoresSlice';

// All of a game's fans hear the same news at once. Asking at once too, they would hold up its next pitch.
const REFETCH_SPREAD_MS = 5000;

/** A screen's hold on a document. While the screen is covered, it keeps the document but needs no news of it. */
interface Viewer {
    path: string;
    isCovered: boolean;
}

interface Watch {
    watcher: Pick<DocumentWatcher<Revisioned>, 'start' | 'stop' | 'refresh'>;
    delay: Delay;
    isRunning: boolean;
}

const urlOf = (path: string, delay: Delay): string => (delay ? `${path}${path.includes('?') ? '&' : '?'}delay=${delay}` : path);

/** One watcher for each document, however many screens show it. It feeds the store and the saved copies. */
export class WatchList {
    private readonly watches = new Map<string, Watch>();
    private readonly viewers = new Set<Viewer>();
    /** Kept after a watch ends, as the replies that rest on them are. */
    private readonly lastKeys = new Map<string, string>();
    private isPaused = false;

    constructor(
        private readonly transport: Transport,
        private readonly dispatch: Dispatch
    ) {}

    /** Watches until the returned function is called. */
    watch<Document extends Revisioned>(resource: Resource<Document>, delay: Delay, isCovered: boolean): () => void {
        const { path } = resource;
        const viewer = { path, isCovered };
        this.viewers.add(viewer);
        if (this.watches.get(path)?.delay !== delay) this.open(resource, delay);
        this.runThoseInSight();
        // Released a moment later, so that a screen that replaces this one can keep the document.
        return () => void setTimeout(() => this.release(viewer));
    }

    async refresh(path: string): Promise<void> {
        await this.watches.get(path)?.watcher.refresh();
    }

    restart(): void {
        this.isPaused = false;
        for (const watch of this.watches.values()) watch.isRunning = false;
        this.runThoseInSight();
    }

    pause(): void {
        this.isPaused = true;
        this.runThoseInSight();
        void flushCopies();
    }

    private runThoseInSight(): void {
        for (const [path, watch] of this.watches) {
            const isInSight = !this.isPaused && this.viewersOf(path).some(({ isCovered }) => !isCovered);
            if (isInSight === watch.isRunning) continue;
            watch.isRunning = isInSight;
            if (isInSight) watch.watcher.start();
            else watch.watcher.stop();
        }
    }

    private open<Document extends Revisioned>({ path, paceOf, invalidates }: Resource<Document>, delay: Delay): void {
        const watcher = new DocumentWatcher<Document>({
            url: urlOf(path, delay),
            transport: this.transport,
            paceOf,
            onChange: (watched) => {
                const { document, updatedAt, isStale, error } = watched;
                this.dispatch(documentChanged({ ...watched, path, delay }));
                if (isGone(error)) dropCopy(path);
                if (!document || !updatedAt || isStale) return;
                saveCopy(path, { data: document, delay, updatedAt });
                if (invalidates) this.invalidateOnChange(path, invalidates.keyOf(document), invalidates.tag);
            },
        });
        this.watches.get(path)?.watcher.stop();
        this.watches.set(path, { watcher, delay, isRunning: false });
        void readCopy<Document>(path, delay).then((copy) => {
            if (copy && this.watches.get(path)?.watcher === watcher) watcher.showSaved(copy.data, copy.updatedAt);
        });
    }

    private invalidateOnChange(path: string, key: string, tag: CacheTag): void {
        if (key !== (this.lastKeys.get(path) ?? key))
            setTimeout(() => this.dispatch(api.util.invalidateTags([tag])), Math.random() * REFETCH_SPREAD_MS);
        this.lastKeys.set(path, key);
    }

    private release(viewer: Viewer): void {
        const { path } = viewer;
        this.viewers.delete(viewer);
        this.runThoseInSight();
        if (this.viewersOf(path).length > 0) return;
        this.watches.delete(path);
        this.dispatch(documentReleased(path));
        void flushCopies();
    }

    private viewersOf(path: string): Viewer[] {
        return [...this.viewers].filter((viewer) => viewer.path === path);
    }
}
