import { Scorer } from '@/domain';
import type { EventBody, EventOf, GameEvent, GameState, Header, Player } from '@/domain';

export type Checkpoint = Omit<EventBody<EventOf<'checkpoint'>>, 'kind'>;

const ORDERS_PER_SECTION = 10_000;

const ID_LETTERS: Record<GameEvent['kind'], string> = {
    lineup: 'l',
    pitch: 'p',
    call: 'c',
    result: 'r',
    running: 'm',
    substitution: 's',
    placed_runner: 'b',
    status: 't',
    decisions: 'd',
    note: 'n',
    checkpoint: 'k',
};

/** A log that holds only what the engine accepts, and knows how the game stands. */
export class GameLog {
    readonly events: GameEvent[] = [];
    readonly remarks = new Set<string>();
    private readonly scorer: Scorer;
    private section = '';
    private order = 0;
    private kindCounts = new Map<GameEvent['kind'], number>();
    /** When the events now being added happened. */
    time: string | undefined;

    constructor(header: Header, players: Player[]) {
        this.scorer = new Scorer(header, players);
    }

    get state(): Readonly<GameState> {
        return this.scorer.state;
    }

    /** Ids count from the start of a section, kind by kind: "12p3" stays the third pitch of play 12 whatever else is revised. */
    beginSection(name: string, place: number): void {
        this.section = name;
        this.order = place * ORDERS_PER_SECTION;
        this.kindCounts.clear();
    }

    /** Gives the engine's objection, or null once the event is in. */
    offer(body: EventBody): string | null {
        const ordinal = (this.kindCounts.get(body.kind) ?? 0) + 1;
        const event = { id: this.section + ID_LETTERS[body.kind] + ordinal, order: this.order, at: this.time, ...body };
        const objection = this.scorer.offer(event);
        if (objection) return objection.message;
        this.kindCounts.set(body.kind, ordinal);
        this.order += 1;
        this.events.push(event);
        return null;
    }

    add(body: EventBody): void {
        const objection = this.offer(body);
        if (objection) this.remark(`a ${body.kind} event was left out: ${objection}`);
    }

    repair(reason: string, checkpoint: Checkpoint): void {
        this.remark(`repaired: ${reason}`);
        this.add({ kind: 'checkpoint', ...checkpoint });
    }

    remark(text: string): void {
        this.remarks.add(`${this.state.half} ${this.state.inning}: ${text}`);
    }

    /** Said once for the game, however often it comes. */
    reportUnknown(what: string): void {
        this.remarks.add(`unknown ${what}`);
    }
}
