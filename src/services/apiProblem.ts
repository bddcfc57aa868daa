import { isAxiosError } from 'axios';

/** Every way in which a call to the backend fails. */
export type ApiProblem = { kind: 'unreachable' } | { kind: 'timeout' } | { kind: 'refused'; status: number; code: string | null };

/** The backend itself says that there is no such thing. A proxy's 404 has no code. */
export const isGone = (problem: ApiProblem | null): boolean => problem?.kind === 'refused' && problem.code === 'not_found';

export function problemOf(error: unknown): ApiProblem {
    if (!isAxiosError<{ error?: { code?: string } } | undefined>(error)) return { kind: 'unreachable' };
    const { response, code } = error;
    if (response && response.status >= 400)
        return { kind: 'refused', status: response.status, code: response.data?.error?.code ?? null };
    return { kind: code === 'ETIMEDOUT' ? 'timeout' : 'unreachable' };
}
