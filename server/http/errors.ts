/** What a refusal is about, for a program to act on. */
interface Subject {
    gameId?: string;
    eventId?: string;
    /** Why the engine refused it, and whom that concerns. */
    reason?: string;
    playerIds?: string[];
}

/** A refusal. Thrown from a route, it is sent as `{ error: { code, message } }`. */
export class ApiError extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
        message: string,
        private readonly subject?: Subject
    ) {
        super(message);
    }

    toJSON(): { error: { code: string; message: string } & Subject } {
        return { error: { code: this.code, message: this.message, ...this.subject } };
    }
}

export const notFound = (what: string): ApiError => new ApiError(404, 'not_found', `There is no ${what}.`);
export const bodyTooLarge = (limit: number): ApiError =>
    new ApiError(413, 'too_large', `The body is over the limit of ${limit} bytes.`);
export const invalid = (field: string, problem: string): ApiError => new ApiError(400, 'invalid_request', `${field}: ${problem}`);
