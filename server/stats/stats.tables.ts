import type { Game, Phase, StatRole } from '@/domain';
import type { FinishedGame } from '@/domain/history';

/** The `valid_to` of a current row. */
export const FOR_EVER = Number.MAX_SAFE_INTEGER;

/** A row is never changed: a correction closes it and adds another, so that a reader with a delay still finds the old one. */
interface Versioned {
    game_id: string;
    valid_from: number;
    valid_to: number;
    competition: string;
    sequence: number;
}

/** The finals that count toward later figures. */
export interface HistoryGamesTable extends Versioned {
    season: number;
    phase: Phase;
    away_id: string;
    home_id: string;
    winner: FinishedGame['winner'];
    coverage: Game['coverage'];
    /** `FinishedGame['pitchers']` as JSON. */
    pitchers: string | null;
    /** Of this row and its lines, to leave them alone when a change moves no figure. */
    digest: string;
}

/** A player's contribution to one of those games. */
export interface HistoryLinesTable extends Versioned {
    player_id: string;
    role: StatRole;
    /** The phase, his team, and whether the game gives running totals. The rows that share one are summed. */
    setting: string;
    opponent_id: string;
    /** See `packLine` and `packTurn`. */
    line: string;
    turns: string;
    /** For a pitcher, the batter of each turn, with a comma after each. */
    batter_ids: string;
}

/** A player's lines in one setting against one opponent, joined ahead by `rejoinSpells`. Requests read these, not the lines. */
export interface HistorySpellsTable extends Omit<HistoryLinesTable, 'game_id' | 'sequence' | 'line'> {
    /** With commas between. */
    game_ids: string;
    last_sequence: number;
    lines: string;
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

declare module '../db/tables' {
    interface Tables {
        history_games: HistoryGamesTable;
        history_lines: HistoryLinesTable;
        history_spells: HistorySpellsTable;
        history_decisions: HistoryDecisionsTable;
        history_head: HistoryHeadTable;
    }
}
