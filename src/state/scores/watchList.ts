import type { Dispatch } from '@reduxjs/toolkit';
import { flushCopies, readCopy, saveCopy } from '@/db';
import type { Delay, Revisioned } from '@/domain';
import { DocumentWatcher, type Transport } from '@/services';
import { api } from '../api';
import type { Resource } from './resources';
import { documentChanged, documentReleased } from './scoresSlice';

interface Watch {
    watcher: Pick<DocumentWatcher<Revisioned>, 'start' | 'stop' | 'refresh'>;
    delay: Delay;
}

const urlOf = (path: string, delay: Delay): string => (delay ? `${path}${path.includes('?') ? '&' : '?'}delay=${delay}` : path);

/** One watcher for each document on screen, however many screens show it. It feeds the store and the saved copies. */
export class WatchList {
    private readonly watches = new Map<string, Watch>();
    private readonly viewers = new Map<string, number>();
    private isRunning = true;

    constructor(
        private readonly transport: Transport,
        private readonly dispatch: Dispatch
    ) {}

    /** Watches until the returned function is called. */
    watch<Document extends Revisioned>(resource: Resource<Document>, delay: Delay): () => void {
        const { path } = resource;
        this.viewers.set(path, (this.viewers.get(path) ?? 0) + 1);
        if (this.watches.get(path)?.delay !== delay) this.open(resource, delay);
        // Released a moment later, so that a screen that replaces this one can keep the document.
        return () => void setTimeout(() => this.release(path));
    }

    async refresh(path: string): Promise<void> {
        await this.watches.get(path)?.watcher.refresh();
    }

    restart(): void {
        this.isRunning = true;
        this.watches.forEach(({ watcher }) => watcher.start());
    }

    pause(): void {
        this.isRunning = false;
        this.watches.forEach(({ watcher }) => watcher.stop());
        void flushCopies();
    }

    private open<Document extends Revisioned>({ path, paceOf, invalidates }: Resource<Document>, delay: Delay): void {
        let lastKey: string | undefined;
        const watcher = new DocumentWatcher<Document>({
            url: urlOf(path, delay),
            transport: this.transport,
            paceOf,
            onChange: (watched) => {
                const { document, updatedAt, isStale } = watched;
                this.dispatch(documentChanged({ ...watched, path, delay }));
                if (document && updatedAt && !isStale) saveCopy(path, { data: document, delay, updatedAt });
                const key = document && invalidates?.keyOf(document);
                if (key !== lastKey) this.dispatch(api.util.invalidateTags([invalidates?.tag]));
                lastKey = key;
            },
        });
        this.watches.get(path)?.watcher.stop();
        this.watches.set(path, { watcher, delay });
        if (this.isRunning) watcher.start();
        void readCopy<Document>(path, delay).then((copy) => {
            if (copy && this.watches.get(path)?.watcher === watcher) watcher.showSaved(copy.data, copy.updatedAt);
        });
    }

    private release(path: string): void {
        const viewers = (this.viewers.get(path) ?? 1) - 1;
        if (viewers > 0) return void this.viewers.set(path, viewers);
        this.viewers.delete(path);
        this.watches.get(path)?.watcher.stop();
        this.watches.delete(path);
        this.dispatch(documentReleased(path));
        return void flushCopies();
    }
}
