import type { Feedback } from '@/domain';
import { api } from '../api';

export const { useSendFeedbackMutation } = api.injectEndpoints({
    endpoints: (build) => ({
        sendFeedback: build.mutation<{ id: string }, Feedback>({ query: (data) => ({ url: '/feedback', method: 'POST', data }) }),
    }),
});
