import type { Scoresheet } from '@/db/scoring';
import { changeBetween, withJudgments, type BatchReceipt, type GameUpdate, type HeadedRecord } from '@/domain';
import { entriesOf } from '@/domain/scoring';
import type { ApiProblem, Reply } from '@/services';

export interface OutboxState extends Scoresheet {
    /** False once the phone has failed to store the latest change. */
    isStored: boolean;
    /** False once a try has got no answer. */
    hasSignal: boolean;
}

export interface OutboxPorts {
    store: (sheet: Scoresheet) => Promise<boolean>;
    send: (update: GameUpdate, takeOver: boolean) => Promise<Reply<BatchReceipt['games'][number]>>;
    onChange: () => void;
}

const RETRY_MS = [1000, 2000, 4000, 8000, 15_000];
const NO_ANSWER: ApiProblem = { kind: 'unreachable' };

const isPassing = (problem: ApiProblem): boolean => problem.kind !== 'refused' || problem.status >= 500 || problem.status === 429;

export const isAllSent = ({ version, sentVersion }: Scoresheet): boolean => version === sentVersion;
export const isShutOut = ({ refusal }: Scoresheet): boolean => refusal === 'other_writer';

/** The entries that fans have yet to get, and how many changes that makes with those that were taken back. */
export function unsentOf(sheet: Scoresheet): { entryIds: Set<string>; count: number } {
    if (isAllSent(sheet)) return { entryIds: new Set(), count: 0 };
    const { put = [], withdraw = [] } = changeBetween(sheet.sent ?? { id: '' }, sheet.record) ?? {};
    const changed = new Set([...put.map(({ id }) => id), ...withdraw]);
    const entries = [...entriesOf(sheet.record.events), ...entriesOf(sheet.sent?.events)];
    const entryIds = new Set(entries.filter(({ events }) => events.some(({ id }) => changed.has(id))).map(({ id }) => id));
    return { entryIds, count: entryIds.size || (sheet.record.report ? sheet.version - sheet.sentVersion : 1) };
}

/** Stores each change to one game, then sends it, one request at a time, until the server confirms it. It drops nothing. */
export class Outbox {
    state: OutboxState;
    /** What the server is known to hold. After a restart or a lost reply nothing is known, and the whole game is sent. */
    private confirmed: HeadedRecord | null = null;
    private storing: Promise<void> = Promise.resolve();
    private sending: Promise<void> = Promise.resolve();
    private isSending = false;
    private isClosed = false;
    private failures = 0;
    private retry: ReturnType<typeof setTimeout> | undefined;

    constructor(
        sheet: Scoresheet,
        private readonly ports: OutboxPorts
    ) {
        this.state = { ...sheet, isStored: true, hasSignal: true };
    }

    /** Stores and sends a game that is new to this phone. */
    start(): void {
        this.keep({});
        void this.flush();
    }

    write(record: HeadedRecord, now: number): void {
        const sent = isAllSent(this.state) ? this.state.record : this.state.sent;
        this.keep({ record, sent, version: this.state.version + 1, changedAt: now });
        void this.flush();
    }

    /** Sends what is unsent, without waiting for the next try. */
    flush(): Promise<void> {
        if (!this.isSending) this.sending = this.sendUntilDone();
        return this.sending;
    }

    /** Replaces the other writer's log with this one. It is tried only once, lest it strike when he has scored much more. */
    async takeBack(): Promise<ApiProblem | undefined> {
        return isShutOut(this.state) && !this.isSending ? this.sendLatest(true) : undefined;
    }

    /** Stores and sends nothing more. */
    close(): void {
        this.isClosed = true;
        clearTimeout(this.retry);
    }

    private async sendUntilDone(): Promise<void> {
        clearTimeout(this.retry);
        while (!this.isClosed && !isAllSent(this.state) && !isShutOut(this.state)) {
            const { version } = this.state;
            const isPartial = this.confirmed !== null;
            const problem = await this.sendLatest(false);
            if (!problem) continue;
            if (isPassing(problem)) {
                this.retry = setTimeout(() => void this.flush(), RETRY_MS[Math.min(this.failures++, RETRY_MS.length - 1)]);
                return;
            }
            // A server that has lost its place, as after a restore, refuses a part and may still take the whole.
            if (isPartial) continue;
            this.keep({ refusal: (problem.kind === 'refused' && problem.code) || 'refused' });
            if (version === this.state.version) return;
        }
    }

    private async sendLatest(takeOver: boolean): Promise<ApiProblem | undefined> {
        const { record, version } = this.state;
        const whole = { ...record, events: withJudgments(record) };
        const update = this.confirmed ? changeBetween(this.confirmed, whole) : whole;
        this.confirmed = null;
        this.isSending = true;
        await this.storing;
        const reply = await this.ports.send({ id: record.id, ...update, version }, takeOver);
        this.isSending = false;

        // A gateway's own 200 is no receipt.
        const error = reply.error ?? (reply.data?.id === record.id ? undefined : NO_ANSWER);
        this.show({ hasSignal: !error || !isPassing(error) });
        if (error) return error;
        // The server holds a later version than any that this phone wrote.
        if (reply.data?.outcome === 'stale') return { kind: 'refused', status: 409, code: 'other_writer' };
        this.confirmed = whole;
        this.failures = 0;
        this.keep({ sentVersion: version, sent: version === this.state.version ? null : record, refusal: null });
        return undefined;
    }

    private show(change: Partial<OutboxState>): void {
        this.state = { ...this.state, ...change };
        this.ports.onChange();
    }

    private keep(change: Partial<OutboxState>): void {
        this.show(change);
        const { isStored: _, hasSignal: __, ...sheet } = this.state;
        this.storing = this.storing.then(async () => {
            const isStored = this.isClosed || (await this.ports.store(sheet));
            if (isStored !== this.state.isStored) this.show({ isStored });
        });
    }
}
