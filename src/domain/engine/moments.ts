import { battingSide, otherSide } from '../games';
import { isComplete, RESULT_RULES } from '../results';
import type { Game } from '../schemas/document.schema';
import type { Moment } from '../schemas/moment.schema';
import type { PlateAppearance } from '../schemas/play.schema';
import { HIT_KINDS, SIDES, type Side } from '../vocabulary';
import { runsToWalkOff } from './innings';
import { pitchersOf } from './lines';
import { runnersOn, slotHeldBy, type GameState } from './state';
import type { Verdict } from './verdict';

const NO_HITTER_FROM_INNING = 6;
const MOST_NOTABLE_FIRST: Moment['kind'][] = ['walk_off_chance', 'perfect_game', 'no_hitter', 'cycle', 'shutout'];

/** This includes a batter who was thrown out trying for an extra base. */
const gotOnBase = ({ result, reached }: PlateAppearance): boolean =>
    Boolean(reached) || (isComplete(result) && RESULT_RULES[result].batterTo !== 'out');

const appearancesOf = (state: GameState, side: Side): PlateAppearance[] =>
    state.plateAppearances.filter(({ half }) => battingSide(half) === side);

/** The best feat that a side's pitchers still have going. A game cut short gives no no-hitter, but does give a shutout. */
function pitchingMoment(state: GameState, verdict: Verdict, lineScore: Game['lineScore'], side: Side): Moment[] {
    const { innings } = state.header.rules;
    const isFinal = verdict.status === 'final';
    const { hits, runs } = lineScore[otherSide(side)];
    const [starterId = null, ...relievers] = pitchersOf(state.teams[side], isFinal).keys();
    const playerId = relievers.length === 0 ? starterId : null;

    const outs = [...state.teams[side].pitching.values()].reduce((total, line) => total + (line.outs ?? 0), 0);
    if (hits === 0 && (isFinal ? outs >= 3 * innings : state.inning >= NO_HITTER_FROM_INNING)) {
        const isPerfect = runs === 0 && !appearancesOf(state, otherSide(side)).some(gotOnBase);
        return [{ kind: isPerfect ? 'perfect_game' : 'no_hitter', side, playerId }];
    }
    const isStillIn = state.teams[side].stints.some(({ positions, leftAt }) => positions.at(-1) === 'P' && leftAt === null);
    const isNearEnough = isFinal ? Boolean(lineScore[side].runs) : isStillIn && state.inning >= innings - 1;
    return playerId && runs === 0 && isNearEnough ? [{ kind: 'shutout', side, playerId }] : [];
}

function cycleMoments(state: GameState, isFinal: boolean, side: Side): Moment[] {
    const team = state.teams[side];
    const appearances = appearancesOf(state, side);
    const isLastHalf = state.half === 'bottom' && state.inning >= state.header.rules.innings;
    const batsAgain = !isFinal && (side === 'home' || !isLastHalf || team.runs === state.teams.home.runs);

    return [...team.batting].flatMap(([playerId, { h = 0 }]): Moment[] => {
        if (h < HIT_KINDS.length - 1) return [];
        const has = (hit: string): boolean => appearances.some(({ batterId, result }) => batterId === playerId && result === hit);
        const [needs, ...more] = HIT_KINDS.filter((hit) => !has(hit));
        if (!needs) return [{ kind: 'cycle', side, playerId }];
        return more.length === 0 && batsAgain && slotHeldBy(team, playerId) ? [{ kind: 'cycle', side, playerId, needs }] : [];
    });
}

/** Someone is on, and the winning run is on base or at the plate. */
function walkOffChance(state: GameState): Moment[] {
    const runners = runnersOn(state.bases).length;
    const isInReach = state.inning >= state.header.rules.innings && runners > 0 && runsToWalkOff(state) <= runners + 1;
    return isInReach ? [{ kind: 'walk_off_chance', side: 'home', playerId: null }] : [];
}

/** What a broadcaster would be saying is at stake. A feat is claimed only where every play is known. */
export function momentsOf(state: GameState, verdict: Verdict, lineScore: Game['lineScore']): Moment[] {
    const isFinal = verdict.status === 'final';
    if (state.plays === 0 || !verdict.score) return [];
    const hasEveryPlay = !state.hasMissedPlays && !verdict.isLogShort;
    const feats = SIDES.flatMap((side) =>
        hasEveryPlay ? [...pitchingMoment(state, verdict, lineScore, side), ...cycleMoments(state, isFinal, side)] : []
    );
    return [...feats, ...(isFinal ? [] : walkOffChance(state))].sort(
        (a, b) => MOST_NOTABLE_FIRST.indexOf(a.kind) - MOST_NOTABLE_FIRST.indexOf(b.kind)
    );
}
