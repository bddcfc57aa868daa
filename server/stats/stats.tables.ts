import type { CountName, Game, Hand, League, Phase, PitchType, RunnerSituation, StatRole } from '@/domain';
import type { AppearanceCount, FinishedGame, ZoneCell } from '@/domain/history';

/** The `valid_to` of a current row. */
export const FOR_EVER = Number.MAX_SAFE_INTEGER;

/** A column for each count, null where it is unknown. */
export type CountColumns<Name extends string = CountName> = Record<Name, number | null>;

/** A row is never changed: a correction closes it and adds another, so that a reader with a delay still finds the old one. */
export interface HistoryRow {
    game_id: string;
    valid_from: number;
    valid_to: number;
    competition: string;
    /** See `gameOrderOf`. */
    game_order: number;
}

/** The finals that count toward later figures. */
export interface HistoryGamesTable extends HistoryRow {
    season: number;
    phase: Phase;
    away_id: string;
    home_id: string;
    away_league: League;
    home_league: League;
    /** How many games each team had played before this one, where the feed shows it. */
    away_played: number | null;
    home_played: number | null;
    /** Its number in a series. */
    series_game: number | null;
    winner: FinishedGame['winner'];
    coverage: Game['coverage'];
    /** `FinishedGame['pitchers']` as JSON. */
    pitchers: string | null;
    /** Of all the game's rows, to leave them alone when a change moves no figure. */
    digest: string;
}

/** A player's line in one role, for one team, in one of those games. */
export interface HistoryLinesTable extends HistoryRow, CountColumns {
    player_id: string;
    role: StatRole;
    team_id: string;
    opponent_id: string;
    phase: Phase;
    is_starter: number;
    /** How many rows he has in `history_appearances`; null for a game with no plays. */
    plays: number | null;
    provisional_rbi: number | null;
    provisional_er: number | null;
    /** His totals after the game, where the box score prints them. The ERA is in hundredths. */
    running_w: number | null;
    running_l: number | null;
    running_sv: number | null;
    running_era: number | null;
    /** His season's `Figures` after the game as JSON, where the feed gave his line before it. */
    season_line: string | null;
}

/** A finished plate appearance, under the two players who are charged with it. */
export interface HistoryAppearancesTable extends HistoryRow, CountColumns<AppearanceCount> {
    batter_id: string;
    pitcher_id: string;
    bat_side: Hand | null;
    pitch_hand: Hand | null;
    runners: RunnerSituation;
    cell: ZoneCell | null;
    is_pinch: number;
}

/** A pitcher's pitches of one type in one game. */
export interface HistoryPitchTypesTable extends HistoryRow {
    pitcher_id: string;
    pitch_type: PitchType | null;
    thrown: number;
    whiffs: number;
    /** How many have a speed, the sum of those speeds, and the highest. */
    timed: number;
    speed_sum: number;
    top_speed: number | null;
}

/** Each player as his latest game names him. Within a season, a game for his club outranks any other. */
export interface HistoryPlayersTable {
    player_id: string;
    /** See `searchTextOf`. */
    search_text: string;
    number: string | null;
    season: number;
    is_club_game: number;
    game_order: number;
    /** When a game first named him. */
    arrived_at: number;
    /** A `Player` and his `Team` as JSON. */
    player: string;
    team: string;
}

/** What was last handed to each game from the running totals, as JSON. */
interface HistoryDecisionsTable {
    game_id: string;
    competition: string;
    decisions: string;
}

/** One row, which moves whenever a final does. */
interface HistoryHeadTable {
    version: number;
    changed_at: number;
}

/** The tables that hold a final's rows. */
export const FINALS_TABLES = ['history_games', 'history_lines', 'history_appearances', 'history_pitch_types'] as const;

declare module '../db/tables' {
    interface Tables {
        history_games: HistoryGamesTable;
        history_lines: HistoryLinesTable;
        history_appearances: HistoryAppearancesTable;
        history_pitch_types: HistoryPitchTypesTable;
        history_players: HistoryPlayersTable;
        history_decisions: HistoryDecisionsTable;
        history_head: HistoryHeadTable;
    }
}
