import { batSideFacing } from '../games';
import type { PlateAppearance } from '../schemas/play.schema';
import type { Hand } from '../vocabulary';
import { winChanceAfterPlay } from './chances';
import { batterOf, defense, emptyBases, namedRunners, offense, type GameState, type OpenAppearance } from './state';

export function batSideAgainst(state: GameState, batterId: string, pitchHand: Hand | null): Hand | null {
    return batSideFacing(state.players.get(batterId)?.bats ?? null, pitchHand);
}

type Opponents = Pick<PlateAppearance, 'batterId' | 'pitcherId' | 'batSide' | 'pitchHand'>;

export function opponentsNow(state: GameState): Opponents {
    const batterId = batterOf(offense(state));
    const { pitcherId } = defense(state);
    const pitchHand = state.players.get(pitcherId)?.throws ?? null;
    return { batterId, pitcherId, batSide: batSideAgainst(state, batterId, pitchHand), pitchHand };
}

/** Names the plate appearance's batter and pitcher, at its start and after a substitution in mid-count. */
export function nameOpponents(state: GameState, record: PlateAppearance): void {
    const team = offense(state);
    const opponents = opponentsNow(state);
    if (opponents.batterId !== record.batterId || opponents.pitcherId !== record.pitcherId) Object.assign(record, opponents);
    // One who comes up again in the same inning is no longer pinch-hitting.
    const isFirstTimeUp = team.batting.get(record.batterId)?.pa === 0;
    if (isFirstTimeUp && team.order[team.slot - 1]?.positions.at(-1) === 'PH') record.isPinch = true;
    else delete record.isPinch;
}

export const situationNow = (state: GameState): PlateAppearance['before'] => ({
    outs: state.outs,
    runners: namedRunners(state.bases),
});

/** The plate appearance that is going on, begun if there is none. */
export function currentAppearance(state: GameState): OpenAppearance {
    if (state.appearance) return state.appearance;
    const seq = state.plateAppearances.length + 1;
    const record: PlateAppearance = {
        id: `pa${seq}`,
        gameId: state.gameId,
        seq,
        inning: state.inning,
        half: state.half,
        slot: offense(state).slot,
        ...opponentsNow(state),
        result: null,
        rbi: 0,
        before: situationNow(state),
        after: null,
    };
    nameOpponents(state, record);
    state.plateAppearances.push(record);
    state.appearance = { record, pitchCount: 0, isDecided: false };
    return state.appearance;
}

/** Ends the plate appearance. One with no result was cut short, and its batter starts afresh. */
export function closeAppearance(state: GameState): void {
    state.balls = 0;
    state.strikes = 0;
    if (!state.appearance) return;
    const { outs, bases, teams } = state;
    state.appearance.record.result ??= 'cut_short';
    state.appearance.record.after = {
        outs,
        runners: namedRunners(outs < 3 ? bases : emptyBases()),
        awayScore: teams.away.runs,
        homeScore: teams.home.runs,
        winChance: winChanceAfterPlay(state),
    };
    state.appearance = null;
}

export const awaitsResult = (state: GameState): boolean =>
    state.balls === 4 || state.strikes === 3 || !!state.appearance?.isDecided;
