import type { MvpPoll } from '@/domain';
import { accountApi } from '../account/accountApi';
import { api } from '../api';
import { gamePath } from '../scores/resources';

const pollApi = api.injectEndpoints({
    endpoints: (build) => ({
        mvpPoll: build.query<MvpPoll, string>({
            query: (gameId) => ({ url: `${gamePath(gameId)}/mvp` }),
            providesTags: ['Vote', 'User'],
        }),
    }),
});

export const { useMvpPollQuery, useVoteForMvpMutation } = pollApi.injectEndpoints({
    endpoints: (build) => ({
        voteForMvp: build.mutation<null, { gameId: string; playerId: string }>({
            async queryFn({ gameId, playerId }, { dispatch }, _options, send) {
                const request = { method: 'POST', url: `${gamePath(gameId)}/mvp`, data: { playerId } };
                let reply = await send(request);
                // A token that the server no longer accepts is replaced, once.
                if (reply.error?.kind === 'refused' && reply.error.status === 401) {
                    const { error } = await dispatch(accountApi.endpoints.signIn.initiate(undefined, { track: false }));
                    if (!error) reply = await send(request);
                }
                if (reply.error) return { error: reply.error };
                // The reply is the new poll, so the results show without waiting for another request.
                dispatch(pollApi.util.updateQueryData('mvpPoll', gameId, () => reply.data as MvpPoll));
                return { data: null };
            },
            // Also after a refusal, which may mean that the vote has closed.
            invalidatesTags: ['Vote'],
        }),
    }),
});
