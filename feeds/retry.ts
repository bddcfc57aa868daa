import { setTimeout as sleep } from 'node:timers/promises';

const LONGEST_WAIT_MS = 30_000;

/** A fault that may be gone at the next try: no answer, a cut reply, a 503. */
export class PassingFault extends Error {}

export interface Retrying {
    /** The first wait. It doubles with each fault, up to 30 s. */
    waitMs: number;
    signal: AbortSignal;
    /** Left out, there is no limit. */
    tries?: number;
    /** Called for the first fault, and for each that differs from the one before. */
    onFault?: (fault: PassingFault) => void;
    onRecovery?: () => void;
}

/** Tries again after each `PassingFault`. Any other error is thrown, and so is an `AbortError` once it is stopped. */
export async function retry<Result>(work: () => Promise<Result>, options: Retrying): Promise<Result> {
    const { waitMs, signal, tries = Infinity, onFault, onRecovery } = options;
    let lastFault: PassingFault | undefined;
    for (let failed = 0; ; failed++) {
        try {
            const result = await work();
            if (lastFault) onRecovery?.();
            return result;
        } catch (error) {
            signal.throwIfAborted();
            if (!(error instanceof PassingFault) || failed + 1 >= tries) throw error;
            if (error.message !== lastFault?.message) onFault?.(error);
            lastFault = error;
        }
        await sleep(Math.min(waitMs * 2 ** failed, Math.max(waitMs, LONGEST_WAIT_MS)), undefined, { signal });
    }
}

/** Does the work, with its retries, every `waitMs`: until it gives true, or is stopped. */
export async function repeat(work: () => Promise<boolean | void>, options: Retrying): Promise<void> {
    const { waitMs, signal } = options;
    try {
        while (!(await retry(work, options))) await sleep(waitMs, undefined, { signal });
    } catch (error) {
        if (!signal.aborted) throw error;
    }
}
