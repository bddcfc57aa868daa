import type { MvpPoll } from '@/domain';
import type { ApiProblem } from '@/services';
import { accountApi } from '../account/accountApi';
import { api, KEPT_FRESH } from '../api';
import { gamePath } from '../scores/resources';
import type { RootState } from '../store';

/** Options for a poll whose votes are still coming in. */
export const COUNTED_LIVE = { ...KEPT_FRESH, pollingInterval: 15_000 };

const isTooLate = (problem: ApiProblem): boolean =>
    problem.kind === 'refused' && problem.status === 403 && problem.code !== 'game_not_final';

const isPoll = (reply: Record<string, unknown>): boolean => Array.isArray(reply.results) && 'myVote' in reply;

const pollApi = api.injectEndpoints({
    endpoints: (build) => ({
        mvpPoll: build.query<MvpPoll, string>({
            query: (gameId) => ({ url: `${gamePath(gameId)}/mvp`, expects: isPoll }),
            providesTags: ['Vote', 'User'],
        }),
    }),
});

export const votesApi = pollApi.injectEndpoints({
    endpoints: (build) => ({
        voteForMvp: build.mutation<'saved' | 'too_late', { gameId: string; playerId: string }>({
            async queryFn({ gameId, playerId }, { dispatch, getState }, _options, send) {
                const request = { method: 'POST', url: `${gamePath(gameId)}/mvp`, data: { playerId }, expects: isPoll };
                let reply = (getState() as RootState).account.token === null ? undefined : await send(request);
                // A token that is missing, or that the server no longer accepts, is replaced, once.
                if (!reply || (reply.error?.kind === 'refused' && reply.error.status === 401)) {
                    const { error } = await dispatch(accountApi.endpoints.signIn.initiate(undefined, { track: false }));
                    if (error) return { error: error as ApiProblem };
                    reply = await send(request);
                }
                if (reply.error) return isTooLate(reply.error) ? { data: 'too_late' } : { error: reply.error };
                // The reply is the new poll. It also supersedes a read that is still on its way with the old one.
                dispatch(pollApi.util.upsertQueryEntries([{ endpointName: 'mvpPoll', arg: gameId, value: reply.data as MvpPoll }]));
                return { data: 'saved' };
            },
            invalidatesTags: (outcome) => (outcome === 'saved' ? [] : ['Vote']),
        }),
    }),
});

export const { useMvpPollQuery, useVoteForMvpMutation } = votesApi;
