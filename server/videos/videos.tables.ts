export interface VideosTable {
    id: string;
    game_id: string;
    /** When it first came, and its place in that batch. A replacement keeps both. */
    arrived_at: number;
    position: number;
    /** A `Video` as JSON. */
    video: string;
}

declare module '../db/tables' {
    interface Tables {
        videos: VideosTable;
    }
}
