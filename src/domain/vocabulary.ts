export const GENRES = ['pro', 'mlb', 'highschool', 'national'] as const;
export const LEAGUES = [
    'pro_central',
    'pro_pacific',
    'farm_east',
    'farm_central',
    'farm_west',
    'mlb',
    'highschool',
    'national',
] as const;
export const PHASES = ['regular', 'interleague', 'postseason', 'allstar', 'exhibition'] as const;
export const STATUSES = ['scheduled', 'lineup_set', 'live', 'suspended', 'final', 'postponed', 'cancelled'] as const;
export const SIDES = ['away', 'home'] as const;
export const HALVES = ['top', 'bottom'] as const;
export const HANDS = ['R', 'L'] as const;
export const BASES = [1, 2, 3] as const;
export const BASE_NAMES = ['first', 'second', 'third'] as const;
export const UMPIRE_POSTS = ['home', 'first', 'second', 'third', 'left', 'right'] as const;
export const DELAYS = [0, 15, 30, 60, 120] as const;

/** In the scorer's order: a fielder's number is his index plus one. */
export const FIELD_POSITIONS = ['P', 'C', '1B', '2B', '3B', 'SS', 'LF', 'CF', 'RF'] as const;
export const OUTFIELD: readonly FieldPosition[] = ['LF', 'CF', 'RF'];
export const POSITIONS = [...FIELD_POSITIONS, 'DH', 'PH', 'PR', 'IF', 'OF'] as const;

export const PITCH_TYPES = [
    'fastball',
    'slider',
    'cutter',
    'forkball',
    'changeup',
    'two_seam',
    'curve',
    'splitter',
    'shuuto',
    'sinker',
    'sweeper',
    'knuckle_curve',
    'one_seam',
    'vertical_slider',
    'power_curve',
    'palmball',
    'slurve',
    'slow_curve',
    'screwball',
    'slow_ball',
    'knuckleball',
] as const;
export const PITCH_RESULTS = ['ball', 'called_strike', 'swinging_strike', 'foul', 'in_play', 'hbp'] as const;

export const PLAY_RESULTS = [
    'single',
    'double',
    'triple',
    'home_run',
    'walk',
    'intentional_walk',
    'hit_by_pitch',
    'interference',
    'strikeout',
    'ground_out',
    'fly_out',
    'line_out',
    'foul_out',
    'other_out',
    'double_play',
    'triple_play',
    'force_out',
    'fielders_choice',
    'error',
    'sacrifice_bunt',
    'sacrifice_fly',
] as const;
export const HIT_KINDS = ['single', 'double', 'triple', 'home_run'] as const;
export const RUNNING_PLAYS = [
    'steal',
    'caught_stealing',
    'pickoff',
    'pickoff_throw',
    'wild_pitch',
    'passed_ball',
    'balk',
    'indifference',
    'error',
    'other',
] as const;
/** What a run does to the lead. */
export const SWINGS = ['opening', 'tying', 'go_ahead', 'comeback', 'walk_off', 'comeback_walk_off'] as const;
export const SUBSTITUTION_ROLES = ['pitcher', 'pinch_hitter', 'pinch_runner', 'temporary_runner', 'fielder'] as const;
export const NOTE_TOPICS = ['stoppage', 'ceremony', 'milestone', 'review', 'mound_visit', 'injury', 'ejection', 'other'] as const;

// prettier-ignore
export const BATTING_COUNTS = [
    'g', 'pa', 'ab', 'h', 'doubles', 'triples', 'hr', 'r', 'rbi', 'bb', 'so', 'hbp', 'sf', 'sh', 'sb', 'cs', 'e',
] as const;
// prettier-ignore
export const PITCHING_COUNTS = [
    'g', 'outs', 'bf', 'pitches', 'strikes', 'h', 'hr', 'bb', 'so', 'hbp', 'bk', 'r', 'er', 'w', 'l', 'sv', 'hld',
] as const;

/** `docs/figures.md` says what each counts. */
export const STAT_SCOPES = [
    'game',
    'season',
    'last5',
    'vsPitcher3y',
    'split',
    'pinch',
    'special',
    'zone',
    'streak',
    'regular',
] as const;

/** The strike zone's edges on both axes of the chart, which runs from 0 to 1 as seen from the mound. */
export const ZONE_EDGES = { near: 0.3, far: 0.7 } as const;

export type Genre = (typeof GENRES)[number];
export type League = (typeof LEAGUES)[number];
export type Phase = (typeof PHASES)[number];
export type GameStatus = (typeof STATUSES)[number];
export type Side = (typeof SIDES)[number];
export type Half = (typeof HALVES)[number];
export type Hand = (typeof HANDS)[number];
export type Delay = (typeof DELAYS)[number];
export type FieldPosition = (typeof FIELD_POSITIONS)[number];
export type Position = (typeof POSITIONS)[number];
export type PitchType = (typeof PITCH_TYPES)[number];
export type PitchResult = (typeof PITCH_RESULTS)[number];
export type PlayResult = (typeof PLAY_RESULTS)[number];
export type RunningPlay = (typeof RUNNING_PLAYS)[number];
export type Swing = (typeof SWINGS)[number];
export type StatScope = (typeof STAT_SCOPES)[number];
export type StatRole = 'batting' | 'pitching';
export type CountName = (typeof BATTING_COUNTS)[number] | (typeof PITCHING_COUNTS)[number];

/** A count that is missing is unknown, which is not the same as zero. */
export type Counts = Partial<Record<CountName, number>>;
export type Base = 1 | 2 | 3;
export type BySide<T> = Record<Side, T>;
