import { battingSide, otherSide } from '../games';
import type { Decisions, Player, Runners, Wording } from '../schemas/basics.schema';
import type { Header } from '../schemas/feed.schema';
import type { LogEntry, Pitch, PlateAppearance } from '../schemas/play.schema';
import type { Base, BySide, Counts, FieldPosition, GameStatus, Half, Position } from '../vocabulary';

export interface Runner {
    playerId: string;
    /** Who is credited with his run and steals. For a temporary runner, that is the player he stands in for. */
    creditTo: string;
    /** The pitcher who answers for him. */
    chargedTo: string;
    isPlaced: boolean;
}

/** A run that was scored on a play. */
export interface Run {
    eventId: string;
    /** The base that he scored from; 0 is the batter. */
    from: 0 | Base;
    playerId: string;
    pitcherId: string;
    /** Unless it is stated, a later play of the half may still make it true. */
    isEarned: boolean;
    /** The feed or the rules have settled `isEarned`. */
    isStated: boolean;
}

/** A runner as he would stand had there been no error or passed ball in this half. */
export interface Shadow {
    /** The real runner's base: 0 at bat, 4 once he has scored. */
    realBase: number;
    /** Null if he would not be on base at all. */
    base: number | null;
    /** The pitchers for whom he counts as an out. */
    isOutFor: string[];
    run?: Run;
}

export type Bases = Record<Base, Runner | null>;

/** One player's time in one role. A two-way starter has two, and either can end alone. */
export interface Stint {
    playerId: string;
    slot: number | null;
    positions: Position[];
    isStarter: boolean;
    /** The value of `GameState.plays` when he left, or null while he is in. */
    leftAt: number | null;
}

export interface TeamState {
    /** The nine who bat now. Empty until the lineup comes. */
    order: Stint[];
    stints: Stint[];
    bench: string[];
    /** All who may play for the team. */
    roster: ReadonlySet<string>;
    pitcherId: string;
    /** Where the pitcher last batted; null while a designated hitter bats for him. */
    pitcherSlot: number | null;
    fielders: Partial<Record<FieldPosition, string>>;
    /** The place in the order that is at bat, or due up next. */
    slot: number;
    innings: (number | null)[];
    runs: number;
    hits: number;
    errors: number;
    leftOnBase: number;
    batting: Map<string, Counts>;
    pitching: Map<string, Counts>;
}

/** The plate appearance that is going on. */
export interface OpenAppearance {
    record: PlateAppearance;
    pitchCount: number;
    /** Its latest pitch was hit or hit him, so only a result can follow. */
    isDecided: boolean;
    strikeThree?: PlateAppearance['strikeThree'];
    walkOwnerId?: string;
    strikeoutOwnerId?: string;
}

export interface GameState {
    gameId: string;
    header: Header;
    players: ReadonlyMap<string, Player>;
    status: GameStatus;
    hasStarted: boolean;
    /** How many pitches, calls and plays there have been. */
    plays: number;
    /** A checkpoint has passed over a play, so the log does not tell all that happened. */
    hasMissedPlays: boolean;
    inning: number;
    half: Half;
    outs: number;
    balls: number;
    strikes: number;
    bases: Bases;
    /** Lead runner first. */
    shadows: Shadow[];
    runs: Run[];
    teams: BySide<TeamState>;
    appearance: OpenAppearance | null;
    /** The latest half in which there was play. */
    lastHalf: { inning: number; half: Half; isOver: boolean } | null;
    endedByRules: boolean;
    firstPitchAt: string | null;
    endedAt: string | null;
    resumedAt: string[];
    stoppage: Wording | null;
    decisions: Decisions | null;
    plateAppearances: PlateAppearance[];
    pitches: Pitch[];
    log: LogEntry[];
}

export function newStint(playerId: string, slot: number | null = null, positions: Position[] = [], isStarter = false): Stint {
    return { playerId, slot, positions, isStarter, leftAt: null };
}

export const emptyBases = (): Bases => ({ 1: null, 2: null, 3: null });

const newTeam = (teamId: string, players: Player[]): TeamState => ({
    order: [],
    stints: [],
    bench: [],
    roster: new Set(players.filter((player) => player.teamId === teamId).map(({ id }) => id)),
    pitcherId: '',
    pitcherSlot: null,
    fielders: {},
    slot: 1,
    innings: [],
    runs: 0,
    hits: 0,
    errors: 0,
    leftOnBase: 0,
    batting: new Map(),
    pitching: new Map(),
});

export const newGameState = (gameId: string, header: Header, players: Player[]): GameState => ({
    gameId,
    header,
    players: new Map(players.map((player) => [player.id, player])),
    status: 'scheduled',
    hasStarted: false,
    plays: 0,
    hasMissedPlays: false,
    inning: 1,
    half: 'top',
    outs: 0,
    balls: 0,
    strikes: 0,
    bases: emptyBases(),
    shadows: [],
    runs: [],
    teams: { away: newTeam(header.away.id, players), home: newTeam(header.home.id, players) },
    appearance: null,
    lastHalf: null,
    endedByRules: false,
    firstPitchAt: null,
    endedAt: null,
    resumedAt: [],
    stoppage: null,
    decisions: null,
    plateAppearances: [],
    pitches: [],
    log: [],
});

export const offense = (state: GameState): TeamState => state.teams[battingSide(state.half)];
export const defense = (state: GameState): TeamState => state.teams[otherSide(battingSide(state.half))];
export const hasLineups = ({ teams }: GameState): boolean => teams.away.order.length > 0 && teams.home.order.length > 0;
export const scoreNow = ({ teams }: GameState): BySide<number> => ({ away: teams.away.runs, home: teams.home.runs });
export const runnersOn = (bases: Bases): Runner[] => Object.values(bases).filter((runner) => runner !== null);

/** Who bats `ahead` places after the one at bat. */
export const batterOf = (team: TeamState, ahead = 0): string => team.order[(team.slot - 1 + ahead) % 9]?.playerId ?? '';

/** His place in the order, if he bats now. */
export const slotHeldBy = (team: TeamState, playerId: string | null | undefined): number | undefined =>
    team.order.find((stint) => stint.playerId === playerId)?.slot ?? undefined;

export const namedRunners = (bases: Bases): Runners => ({
    first: bases[1]?.playerId ?? null,
    second: bases[2]?.playerId ?? null,
    third: bases[3]?.playerId ?? null,
});

/** Where in the game a log entry falls. */
export function placeOf(state: GameState, id: string): Pick<LogEntry, 'id' | 'inning' | 'half' | 'paId' | 'afterPitch'> {
    const { inning, half } = (state.status === 'final' && state.lastHalf) || state;
    const inAppearance = state.appearance && { paId: state.appearance.record.id, afterPitch: state.appearance.pitchCount };
    return { id, inning: state.hasStarted ? inning : 0, half, ...inAppearance };
}
