import { defense, Scorer, type GameState } from '../engine';
import { battingSide, otherSide } from '../games';
import type { HeadedRecord } from '../records';
import type { Decisions } from '../schemas/basics.schema';
import type { GameEvent } from '../schemas/event.schema';
import { SIDES, type BySide, type Side } from '../vocabulary';
import { occupiedBases } from './usualMoves';

interface Outing {
    pitcherId: string;
    leadOnEntry: number;
    runnersOnEntry: number;
    outs: number;
    /** Runs that scored while he was on the mound, whoever is charged. */
    runs: number;
    lostLead: boolean;
}

const SAVE_LEAD = 3;

const leadOf = ({ teams }: GameState, side: Side): number => teams[side].runs - teams[otherSide(side)].runs;

/** Rule 9.17(b): a starter who leaves too soon yields the win, here to the reliever who did most. */
function winningOuting([starter, ...relievers]: Outing[], ofRecord: Outing | undefined): Outing | undefined {
    if (!starter || ofRecord !== starter) return ofRecord;
    const teamOuts = relievers.reduce((sum, { outs }) => sum + outs, starter.outs);
    if (starter.outs >= (teamOuts >= 18 ? 15 : 12)) return starter;
    return relievers.sort((a, b) => b.outs - b.runs - (a.outs - a.runs))[0] ?? starter;
}

/** Rule 9.19(d). */
const isSaveWorthy = ({ leadOnEntry, runnersOnEntry, outs }: Outing): boolean =>
    leadOnEntry > 0 && outs > 0 && (leadOnEntry <= runnersOnEntry + 2 || (leadOnEntry <= SAVE_LEAD && outs >= 3) || outs >= 9);

/** In Japan a reliever also earns a hold by keeping a tie; in MLB one out with a lead of three is enough. */
function isHold(outing: Outing, isJapan: boolean): boolean {
    if (outing.outs === 0 || outing.lostLead || outing.leadOnEntry < 0) return false;
    if (outing.leadOnEntry === 0) return isJapan && outing.runs === 0;
    return isSaveWorthy(outing) || (!isJapan && outing.leadOnEntry <= SAVE_LEAD);
}

/** Applies a game's events to its scorer, and notes what each pitcher found and left. */
export class Outings {
    private readonly bySide: BySide<Outing[]> = { away: [], home: [] };
    /** The two pitchers of the latest go-ahead run. */
    private goAhead?: { win: Outing | undefined; lossId: string };

    constructor(private readonly scorer: Scorer) {}

    apply(event: GameEvent): void {
        const { state } = this.scorer;
        const batting = battingSide(state.half);
        const { pitcherId, pitching } = defense(state);
        const before = { lead: leadOf(state, batting), outs: pitching.get(pitcherId)?.outs ?? 0, runs: state.runs.length };
        this.scorer.apply(event);

        const outing = this.bySide[otherSide(batting)].at(-1);
        const lead = leadOf(state, batting);
        if (outing) {
            outing.outs += (pitching.get(pitcherId)?.outs ?? 0) - before.outs;
            outing.runs += Math.max(lead - before.lead, 0);
            outing.lostLead ||= before.lead < 0 && lead >= 0;
        }
        if (before.lead <= 0 && lead > 0) {
            const goAheadRun = state.runs[before.runs - before.lead];
            this.goAhead = { win: this.bySide[batting].at(-1), lossId: goAheadRun?.pitcherId ?? pitcherId };
        }
        if ('side' in event) this.notePitcher(event.side);
    }

    /** The win, loss, save and holds of the finished game. School games have neither saves nor holds. */
    proposeDecisions(): Decisions {
        const { bySide, goAhead } = this;
        const { state } = this.scorer;
        const { genre } = state.header;
        const winner = SIDES.find((side) => leadOf(state, side) > 0);
        // After missed play, the log may not hold the run that decided the game.
        const decider = winner && goAhead?.win && bySide[winner].includes(goAhead.win) ? goAhead : undefined;
        const win = winner && winningOuting(bySide[winner], decider?.win);
        const decided = { win: win?.pitcherId ?? null, loss: decider?.lossId ?? null };
        if (genre === 'highschool') return { ...decided, save: null, holds: null };

        const finisher = win && bySide[winner].at(-1);
        const isSave = finisher && finisher !== win && !finisher.lostLead && isSaveWorthy(finisher);
        const holds = SIDES.flatMap((side) => bySide[side].slice(1, -1))
            .filter((outing) => outing !== win && outing.pitcherId !== decided.loss && isHold(outing, genre === 'pro'))
            .map(({ pitcherId }) => pitcherId);
        return { ...decided, save: isSave ? finisher.pitcherId : null, holds };
    }

    private notePitcher(side: Side): void {
        const { state } = this.scorer;
        const { pitcherId } = state.teams[side];
        if (state.plays === 0) this.bySide[side] = [];
        if (this.bySide[side].at(-1)?.pitcherId === pitcherId) return;
        const runnersOnEntry = side === battingSide(state.half) ? 0 : occupiedBases(state).length;
        this.bySide[side].push({ pitcherId, leadOnEntry: leadOf(state, side), runnersOnEntry, outs: 0, runs: 0, lostLead: false });
    }
}

export function proposeDecisions({ header, players = [], events = [] }: HeadedRecord): Decisions {
    const outings = new Outings(new Scorer(header, players));
    for (const event of events) outings.apply(event);
    return outings.proposeDecisions();
}
