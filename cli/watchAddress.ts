import { setTimeout as sleep } from 'node:timers/promises';
import { addressesAt, labelOf, Site } from '../feeds/address';
import type { Edition } from '../feeds/address';
import type { FeedClient } from '../feeds/feedClient';
import { PassingFault, repeat } from '../feeds/retry';
import type { Retrying } from '../feeds/retry';
import type { FileContents, GameLink } from '../feeds/source';
import { describeFailure, recognise } from './files';
import { checkServer, sendFile } from './sendFile';
import { terminal } from './terminal';

const FOLLOW_FROM_MS = 30 * 60_000;
// After this, a game that has not ended is followed again only if a schedule still lists it.
const FOLLOW_FOR_MS = 12 * 3_600_000;
// The last look for corrections comes this many waits after the end: 20 minutes at the usual pace.
const CORRECTIONS_AFTER_WAITS = 240;

/** What was last taken from one address. */
interface Taken extends Pick<FileContents, 'links' | 'isSettled'> {
    url?: URL;
    edition?: Edition;
    /** Of the database that it went into. */
    epoch?: string;
}

/** Keeps asking an address for its file. Where that is a schedule, each game's own file is followed while the game is on. */
export class AddressWatch {
    private readonly followedIds = new Set<string>();
    /** By database, game and start, so that a game is followed again if it is put off to another day, or the database is new. */
    private readonly ended = new Set<string>();
    private readonly sites = new Map<string, Site>();
    private lastInLine: Promise<unknown> = Promise.resolve();
    private fail: (error: unknown) => void = () => {};

    constructor(
        private readonly client: FeedClient,
        private readonly template: string,
        private readonly everyMs: number,
        private readonly signal: AbortSignal
    ) {}

    /** Ends when it is stopped. Rejects when the server refuses everything. */
    run(): Promise<unknown> {
        const addresses = addressesAt(this.template, Date.now());
        terminal.say(`Watching ${addresses.map(labelOf).join(', ')}. Press Ctrl-C to stop.`);
        const failure = new Promise((_, reject) => (this.fail = reject));
        return Promise.race([failure, Promise.all(addresses.map((first, day) => this.watchDay(first, day)))]);
    }

    private watchDay(first: URL, day: number): Promise<void> {
        let url = first;
        let taken: Taken = {};
        const look = async (): Promise<void> => {
            url = addressesAt(this.template, Date.now())[day] ?? first;
            const site = this.sites.get(url.origin) ?? new Site(url);
            this.sites.set(url.origin, site);
            try {
                taken = await this.take(site, url, taken);
            } finally {
                // This runs even when the schedule cannot be fetched, since its games still start.
                for (const link of taken.links ?? []) this.followIfDue(site, link, taken);
            }
        };
        return repeat(
            look,
            this.retrying(() => url, this.signal)
        );
    }

    private followIfDue(site: Site, link: GameLink, { url: schedule, epoch }: Taken): void {
        const key = [epoch, link.gameId, link.startsAt].join();
        const isDue = link.stage !== 'upcoming' || link.startsAt - Date.now() <= FOLLOW_FROM_MS;
        if (!schedule || !isDue || this.followedIds.has(link.gameId) || this.ended.has(key)) return;
        const url = site.resolve(link.href, schedule);
        if (!url) {
            terminal.warn(`${labelOf(schedule)}: the link of ${link.gameId} leads to another site, so it is not followed`);
            this.ended.add(key);
            return;
        }
        this.followedIds.add(link.gameId);
        this.follow(site, url, link).then((hasEnded) => {
            this.followedIds.delete(link.gameId);
            if (hasEnded) this.ended.add(key);
        }, this.fail);
    }

    /** False if the game outlasted it. */
    private async follow(site: Site, url: URL, { stage }: GameLink): Promise<boolean> {
        let taken: Taken = {};
        const take = (): Promise<Taken> => this.take(site, url, taken);
        const look = async (): Promise<boolean | undefined> =>
            (taken = await (stage === 'over' ? this.inLine(take) : take())).isSettled;
        const deadline = AbortSignal.timeout(FOLLOW_FOR_MS);
        const signal = AbortSignal.any([this.signal, deadline]);
        const retrying = this.retrying(() => url, signal);
        await repeat(look, retrying);
        await sleep(CORRECTIONS_AFTER_WAITS * this.everyMs, undefined, { signal }).catch(() => {});
        // If the final was overturned, the game is followed again.
        if (!signal.aborted) await repeat(look, retrying);
        return taken.isSettled === true || !deadline.aborted;
    }

    /** A season's finished games are asked for one at a time, so that they neither flood the site nor hold up a live game. */
    private inLine<Result>(work: () => Promise<Result>): Promise<Result> {
        const result = this.lastInLine.then(work);
        this.lastInLine = result.catch(() => {});
        return result;
    }

    /** Sends the file at an address, unless it is the one taken last. */
    private async take(site: Site, url: URL, last: Taken): Promise<Taken> {
        const epoch = await checkServer(this.client);
        const known = last.url?.href === url.href && last.epoch === epoch ? last.edition : undefined;
        const read = await this.read(site, url, known);
        if (!read) return last;
        const { contents, edition } = read;
        await sendFile(this.client, labelOf(url), contents, terminal);
        return { url, edition, epoch, links: contents.links, isSettled: contents.isSettled };
    }

    private async read(site: Site, url: URL, known?: Edition): Promise<{ contents: FileContents; edition: Edition } | null> {
        try {
            const reply = await site.get(url, known, this.signal);
            const opened = reply && recognise(reply.file, true);
            return opened && { contents: opened.source.read(opened.file), edition: reply.edition };
        } catch (error) {
            // At an address, even a missing or damaged file may be whole at the next try.
            throw new PassingFault(`${describeFailure(labelOf(url), error)}.`);
        }
    }

    private retrying(url: () => URL, signal: AbortSignal): Retrying {
        return {
            waitMs: this.everyMs,
            signal,
            onFault: ({ message }) => terminal.warn(`${message} Trying again…`),
            onRecovery: () => terminal.say(`${labelOf(url())}: all is well again`),
        };
    }
}
