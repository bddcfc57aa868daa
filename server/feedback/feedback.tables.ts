import '../db/tables';

declare module '../db/tables' {
    interface Tables {
        feedback: {
            /** Of the sender's id and the whole message, so that a reused id never costs a different message. */
            digest: string;
            sent_at: number;
            /** `Feedback` as JSON. */
            message: string;
        };
    }
}
