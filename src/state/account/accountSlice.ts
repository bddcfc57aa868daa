import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { readToken, writeToken } from '@/db';
import { setBearerToken } from '@/services';
import { deviceChanged } from '../device/deviceSlice';
import type { AppThunk } from '../store';

export const accountSlice = createSlice({
    name: 'account',
    initialState: { token: null as string | null },
    reducers: {
        tokenChanged(state, { payload }: PayloadAction<string | null>) {
            state.token = payload;
        },
    },
});

const adoptToken =
    (token: string | null): AppThunk<void> =>
    (dispatch) => {
        setBearerToken(token);
        dispatch(accountSlice.actions.tokenChanged(token));
    };

export const keepToken =
    (token: string | null): AppThunk<Promise<void>> =>
    async (dispatch) => {
        if (!(await writeToken(token))) dispatch(deviceChanged({ isStorageFailing: true }));
        dispatch(adoptToken(token));
    };

export const restoreAccount = (): AppThunk<Promise<void>> => async (dispatch) => dispatch(adoptToken(await readToken()));

export const signOut = (): AppThunk<Promise<void>> => keepToken(null);
