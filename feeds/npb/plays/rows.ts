import { BASES, UMPIRE_POSTS } from '@/domain';
import type { Row } from '../table';

export const FIELDER_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;

// prettier-ignore
export const PLAY_COLUMNS = [
    'game_id', 'game_date', 'game_round', 'game_type_id', 'game_attendance', 'stadium_name', 'UpdatedAt',
    'home_team_id', 'home_team_name', 'away_team_id', 'away_team_name',
    'play_id', 'game_state_name', 'description_jap', 'presult', 'bresult', 'addedRuns', 'outs_when_up',
    'release_speed_kmh', 'pitch_id', 'plate_x', 'plate_y', 'hc_x', 'hc_y', 'hit_location',
    'pitcher', 'pitcher_hand', 'batter', 'batter_hand', 'PlayInfo_PlayerID', 'PlayInfo_PlayerName', 'fielder', 'fielder_name',
    ...UMPIRE_POSTS.map((post) => `umpire_${post}` as const),
    ...BASES.flatMap((base) => [`on_${base}b`, `on_${base}b_name`] as const),
    ...FIELDER_NUMBERS.flatMap((number) => [`fielder_${number}`, `fielder_${number}_name`] as const),
] as const;

export type PlayColumn = (typeof PLAY_COLUMNS)[number];
export type PlayRow = Row<PlayColumn>;

/** The commentary mixes full-width and plain letters, digits and marks, also within names. */
export const plainText = (row: PlayRow, column: PlayColumn): string => row.text(column).normalize('NFKC');

export const batterNumber = (row: PlayRow): number | undefined =>
    row.number('batter') || row.number('PlayInfo_PlayerID') || undefined;
