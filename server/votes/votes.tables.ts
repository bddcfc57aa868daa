import '../db/tables';

declare module '../db/tables' {
    interface Tables {
        /** One row for each user and game. `replaced_id` is whom the user had chosen before. */
        mvp_votes: {
            game_id: string;
            user_id: string;
            player_id: string;
            replaced_id: string | null;
            address: string | null;
            created_at: number;
        };
        /** How many users first voted from an address, which is stored only as a keyed hash. */
        mvp_addresses: { game_id: string; address: string; votes: number };
        mvp_address_tallies: { game_id: string; address: string; player_id: string; votes: number };
        /** Kept in step with the votes, so that a crowd is not counted again for each of its members. */
        mvp_tallies: { game_id: string; player_id: string; votes: number };
        /** When a game was seen to end, where its feed gave no time. */
        seen_ends: { game_id: string; ended_at: number };
    }
}
