import { createAsyncThunk, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, readSettings, type Settings } from '@/db';
import { findClub, type Delay, type NotifKey, type Team } from '@/domain';

export const restorePreferences = createAsyncThunk('preferences/restore', readSettings);

export const pinnedClubOf = ({ pinFavorite, favoriteTeamId }: Settings): Team | undefined =>
    pinFavorite ? findClub(favoriteTeamId) : undefined;

export const preferencesSlice = createSlice({
    name: 'preferences',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        favoriteChosen(state, { payload }: PayloadAction<string | null>) {
            state.favoriteTeamId = payload;
        },
        pinChosen(state, { payload }: PayloadAction<boolean>) {
            state.pinFavorite = payload;
        },
        pinHintDismissed(state) {
            state.isPinHintDismissed = true;
        },
        delayChosen(state, { payload }: PayloadAction<Delay>) {
            state.delay = payload;
        },
        notifChosen(state, { payload }: PayloadAction<{ key: NotifKey; isOn: boolean }>) {
            state.notif[payload.key] = payload.isOn;
        },
        pushTokenChanged(state, { payload }: PayloadAction<string | null>) {
            state.pushToken = payload;
        },
    },
    extraReducers: (builder) => builder.addCase(restorePreferences.fulfilled, (_, { payload }) => payload),
});

export const { favoriteChosen, pinChosen, pinHintDismissed, delayChosen, notifChosen, pushTokenChanged } = preferencesSlice.actions;
