import '../db/tables';

declare module '../db/tables' {
    interface Tables {
        /** `alert` is an `Alert` as JSON. `topic` is null in rows from before the column. */
        alerts: { id: string; position: number; topic: string | null; created_at: number; alert: string };
        /** One row. Each writer raises it first, so alerts commit in the order of their positions and a cursor skips none. */
        alerts_head: { position: number };
    }
}
