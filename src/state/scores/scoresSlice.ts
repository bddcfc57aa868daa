import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Delay, Revisioned } from '@/domain';
import type { Watched } from '@/services';

export interface WatchedDocument<Document = Revisioned> extends Watched<Document> {
    path: string;
    delay: Delay;
}

/** The documents that some screen is watching, by path. */
export const scoresSlice = createSlice({
    name: 'scores',
    initialState: {} as Record<string, WatchedDocument>,
    reducers: {
        documentChanged(state, { payload }: PayloadAction<WatchedDocument>) {
            state[payload.path] = payload;
        },
        documentReleased(state, { payload: path }: PayloadAction<string>) {
            delete state[path];
        },
    },
});

export const { documentChanged, documentReleased } = scoresSlice.actions;
