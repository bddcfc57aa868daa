import { readInstallId } from '@/db';
import { api } from '../api';
import { keepToken } from './accountSlice';

const JWT = /^[\w-]+\.[\w-]+\.[\w-]+$/;

export const accountApi = api.injectEndpoints({
    endpoints: (build) => ({
        signIn: build.mutation<null, void>({
            async queryFn(_, { dispatch }, _options, send) {
                const { data, error } = await send({
                    method: 'POST',
                    url: '/auth/anonymous',
                    expects: ({ token }) => JWT.test(String(token)),
                    data: { installId: await readInstallId() },
                });
                if (error) return { error };
                await dispatch(keepToken((data as { token: string }).token));
                return { data: null };
            },
        }),
    }),
});

export const { useSignInMutation } = accountApi;
