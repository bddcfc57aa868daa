import { isHit, RESULT_RULES } from '../results';
import { isForced, outsIn, type Advance } from './advances';
import { basesAssured, errorlessEnd, reprievedBy, type Play } from './errorlessPlay';
import { defense, type GameState, type Run, type Shadow } from './state';

// Rule 9.16 rebuilds the half-inning without its errors and passed balls. Each runner has a shadow, who stands where he
// would have stood. A run is earned when its shadow comes home before the rebuilt third out.

/** Japan's scorers judge a run as it scores. Elsewhere it becomes earned if a later play would have scored it anyway. */
const judgesAtOnce = ({ header }: GameState): boolean => header.genre === 'pro' || header.genre === 'highschool';

/** Rule 9.16(i): an out that was missed counts only for those who had pitched by then, and not for a later reliever. */
const missedOut = (state: GameState): Pick<Shadow, 'base' | 'isOutFor'> => ({
    base: null,
    isOutFor: [...defense(state).pitching.keys()],
});

function shadowOf(state: GameState, { from, runner }: Advance): Shadow {
    const known = state.shadows.find(({ realBase }) => realBase === from);
    return known ?? { realBase: from, base: runner.isPlaced ? null : from, isOutFor: [] };
}

/** An error that moves nobody is a dropped foul fly, so the batter should be out already. */
function prolongsAppearance(play: Play, advances: Advance[]): boolean {
    return play.kind === 'running' && play.play === 'error' && advances.every(({ from, to, caught }) => from === to && !caught);
}

/** How far a shadow goes before anyone forces him: as the real runner on his base did, or else as the play assures. */
function freeEnd(play: Play, base: number, advances: Advance[], shadowBases: number[]): number {
    const leader = advances.find(({ from, to }) => from === base && to !== 'out');
    if (!leader) return base + basesAssured(play);
    // A walk may force the real runner on, and not a shadow with an empty base behind him.
    const isAward = play.kind === 'result' && RESULT_RULES[play.result].isAward;
    const hasRoomBehind = shadowBases.filter((other) => other < base).length < base;
    const lostBases = isAward && hasRoomBehind && isForced(leader, advances) ? 1 : 0;
    return Math.max(errorlessEnd(play, leader, advances) - lostBases, base);
}

/** Moves the shadows, from the batter forward. Each forces the one ahead, and none goes further than his real runner. */
function moveShadows(play: Play, shadows: Shadow[], advances: Advance[], shadowBases: number[]): void {
    let behind = 0;
    for (const shadow of [...shadows].reverse()) {
        if (shadow.base === null) continue;
        shadow.base = Math.min(Math.max(freeEnd(play, shadow.base, advances, shadowBases), behind + 1), shadow.realBase);
        behind = shadow.base;
    }
}

/** Takes off the bases whoever would not be on them. */
function markUndeserved(state: GameState, play: Play, advances: Advance[], shadows: Map<Advance, Shadow>): void {
    const reprieved = reprievedBy(play, advances);
    const batter = advances.find(({ from }) => from === 0);
    const mark = (advance: Advance | undefined, change: Partial<Shadow>): void => {
        const shadow = advance && shadows.get(advance);
        if (shadow && shadow.base !== null) Object.assign(shadow, change);
    };
    mark(reprieved, missedOut(state));
    if (play.kind !== 'result') return;
    // Rule 9.16(a): his run is unearned, but nobody assumes that he would have made an out.
    if (play.result === 'interference') mark(batter, { base: null });
    // A batter who forces out an unearned runner becomes the unearned runner.
    const replaced = [...shadows].find(([{ to }, { base }]) => to === 'out' && base === null)?.[1];
    if (replaced && RESULT_RULES[play.result].needsRunner) mark(batter, { base: null, isOutFor: replaced.isOutFor });
}

/** Whether the rebuilt half was over for this pitcher before a runner could cross the plate on this play. */
function isRetiredFor(pitcherId: string, shadows: Shadow[], outs: number): boolean {
    const missed = shadows.filter(({ isOutFor }) => isOutFor.includes(pitcherId)).length;
    return missed > 0 && outs + missed >= 3;
}

/** Follows a play in the rebuilt half, before its outs are counted. `runs` are those that it scored. */
export function rebuildPlay(state: GameState, play: Play, advances: Advance[], runs: Map<Advance, Run>): void {
    if (prolongsAppearance(play, advances)) {
        if (!state.shadows.some(({ realBase }) => realBase === 0)) state.shadows.push({ realBase: 0, ...missedOut(state) });
        return;
    }
    const own = new Map(advances.map((advance) => [advance, shadowOf(state, advance)]));
    const shouldBeOutAlready = play.kind === 'result' && state.shadows.some(({ realBase }) => realBase === 0);
    markUndeserved(state, play, advances, own);

    const waiting = state.shadows.filter(({ realBase }) => realBase === 4 || (realBase === 0 && play.kind === 'running'));
    const safe = [...own].flatMap(([advance, shadow]) =>
        advance.to === 'out' ? [] : [{ ...shadow, realBase: advance.to, run: runs.get(advance) }]
    );
    state.shadows = [...waiting, ...safe];
    const shadowBases = [...waiting, ...own.values()].flatMap(({ base }) => base ?? []);
    if (!shouldBeOutAlready) moveShadows(play, state.shadows, advances, shadowBases);

    // A runner thrown out on a hit is tagged after the run has crossed. Any other out comes first.
    const outs = state.outs + (play.kind === 'result' && isHit(play.result) ? 0 : outsIn(advances));
    for (const { base, run } of state.shadows) {
        const isOpen = run && !run.isStated && (run.eventId === play.id || !judgesAtOnce(state));
        if (isOpen && base === 4) run.isEarned = !isRetiredFor(run.pitcherId, state.shadows, outs);
    }
    state.shadows = state.shadows.filter(({ base }) => base !== 4);
}
