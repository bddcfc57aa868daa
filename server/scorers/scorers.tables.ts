export interface ScorersTable {
    /** The code itself is stored nowhere. */
    code_hash: string;
    name: string;
    created_at: number;
    revoked_at: number | null;
}

declare module '../db/tables' {
    interface Tables {
        scorers: ScorersTable;
        /** The games that each code began or was given. */
        scorer_games: { code_hash: string; game_id: string };
    }
}
