import { battingSide, otherSide, Scorer, type EventBody, type GameState, type Header, type Side } from '@/domain';
import type { Line, LineOf } from './commentary';
import type { GameRoster } from './gameRoster';

/** One game's log as it is written, line by line. The engine checks each event, so the log always folds. */
export class Book {
    readonly events: EventBody[] = [];
    readonly remarks: string[] = [];
    private readonly scorer: Scorer;
    private cursor = 0;

    constructor(
        header: Header,
        readonly roster: GameRoster,
        readonly lines: Line[]
    ) {
        this.scorer = new Scorer(header, roster.players);
    }

    get state(): Readonly<GameState> {
        return this.scorer.state;
    }

    get batting(): Side {
        return battingSide(this.state.half);
    }

    get fielding(): Side {
        return otherSide(this.batting);
    }

    /** The lines that have not been read yet. */
    get ahead(): Line[] {
        return this.lines.slice(this.cursor);
    }

    next(): Line | undefined {
        return this.lines[this.cursor++];
    }

    peek(): Line | undefined {
        return this.lines[this.cursor];
    }

    /** The next pitch, if it is in the same half. Its row has the ids of players whom earlier lines only name. */
    pitchAfter(line: Line): LineOf<'pitch'> | undefined {
        const pitch = this.ahead.find((later) => later.kind === 'pitch');
        return pitch && isSameHalf(pitch.at, line.at) ? pitch : undefined;
    }

    /** Gives the engine's objection, or null once the event is in. */
    offer(event: EventBody): string | null {
        const objection = this.scorer.offer({ ...event, id: 'next', order: this.events.length });
        if (!objection) this.events.push(event);
        return objection?.message ?? null;
    }

    write(line: Line, event: EventBody): boolean {
        const objection = this.offer(event);
        if (objection) this.remark(line, `left out, since ${objection}`);
        return !objection;
    }

    /** Writes what the rows skipped or contradict, and says so. */
    mend(line: Line, problem: string, event: EventBody): void {
        if (this.write(line, event)) this.remark(line, problem);
    }

    remark({ row, text }: Line, problem: string): void {
        this.remarks.push(`line ${row.line} (${text.slice(0, 40)}): ${problem}`);
    }
}

export const isSameHalf = (a: Line['at'], b: Line['at']): boolean => a?.inning === b?.inning && a?.half === b?.half;
