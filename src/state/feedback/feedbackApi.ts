import type { Feedback } from '@/domain';
import { api } from '../api';

export const { useSendFeedbackMutation } = api.injectEndpoints({
    endpoints: (build) => ({
        sendFeedback: build.mutation<null, Feedback & { id: string }>({
            async queryFn(feedback, _api, _options, send) {
                const { data, error } = await send({ url: '/feedback', method: 'POST', data: feedback, expects: 'id' });
                if (error) return { error };
                // A gateway's reply may have an id of its own, and the draft is deleted on this word.
                return (data as { id: unknown }).id === feedback.id ? { data: null } : { error: { kind: 'unreachable' } };
            },
        }),
    }),
});
