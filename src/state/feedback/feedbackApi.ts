import type { Feedback } from '@/domain';
import { api } from '../api';

export const { useSendFeedbackMutation } = api.injectEndpoints({
    endpoints: (build) => ({
        sendFeedback: build.mutation<unknown, Feedback & { id: string }>({
            query: (feedback) => ({ url: '/feedback', method: 'POST', data: feedback, expects: ({ id }) => id === feedback.id }),
        }),
    }),
});
