import type { Delay, MvpPoll } from '@/domain';
import { callBackend, type ApiProblem, type Reply } from '@/services';
import { signIn } from '../account/accountSlice';
import { api } from '../api';
import { gamePath } from '../scores/resources';
import type { AppThunk } from '../store';

interface PollQuery {
    gameId: string;
    delay: Delay;
    /** Sent as a header, like every token. It is here so that each user's poll is cached apart. */
    token: string | null;
}

export const { useMvpPollQuery } = api.injectEndpoints({
    endpoints: (build) => ({
        mvpPoll: build.query<MvpPoll, PollQuery>({
            query: ({ gameId, delay }) => ({ url: `${gamePath(gameId)}/mvp`, params: { delay } }),
        }),
    }),
});

/** Resolves to what went wrong, if anything did. A token that the server no longer accepts is replaced, once. */
export const voteForMvp =
    (gameId: string, playerId: string): AppThunk<Promise<ApiProblem | undefined>> =>
    async (dispatch) => {
        const send = (): Promise<Reply<MvpPoll>> =>
            callBackend({ method: 'POST', url: `${gamePath(gameId)}/mvp`, data: { playerId } });
        const { error } = await send();
        if (error?.kind !== 'refused' || error.status !== 401) return error;
        return (await dispatch(signIn())) ?? (await send()).error;
    };
