import type { HeadedRecord } from '@/domain';
import type { ApiProblem, Reply } from '@/services';
import { api } from '../api';
import { desk } from './desk';
import { scorerCalls } from './scorerCalls';

const replyOf = (error: ApiProblem | undefined): Reply<null> => (error ? { error } : { data: null });

/** The calls that a scorer waits for. His plays go by the outbox instead. */
const scorerApi = api.injectEndpoints({
    endpoints: (build) => ({
        enterCode: build.mutation<null, string>({ queryFn: (code) => desk.signIn(code).then(replyOf) }),
        takeOver: build.mutation<null, string>({ queryFn: (gameId) => desk.takeOver(gameId).then(replyOf) }),
        takeBack: build.mutation<null, string>({ queryFn: (gameId) => desk.takeBack(gameId).then(replyOf) }),
        // The desk keeps the answer, for when there is no signal.
        freshDesk: build.query<null, { code: string | null }>({
            queryFn: () => desk.refresh().then(replyOf),
            keepUnusedDataFor: 0,
        }),
        offeredGame: build.query<{ record: HeadedRecord }, string>({ queryFn: scorerCalls.record, keepUnusedDataFor: 0 }),
    }),
});

export const { useEnterCodeMutation, useTakeOverMutation, useTakeBackMutation, useFreshDeskQuery, useOfferedGameQuery } = scorerApi;
