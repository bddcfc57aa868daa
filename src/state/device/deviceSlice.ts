import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceState } from '@/services';

interface Device extends DeviceState {
    /** Whether the settings and the account have been read from storage. */
    isRestored: boolean;
    isStorageFailing: boolean;
}

const initialState: Device = { isOnline: true, isInForeground: true, isRestored: false, isStorageFailing: false };

export const deviceSlice = createSlice({
    name: 'device',
    initialState,
    reducers: {
        deviceChanged(state, { payload }: PayloadAction<Partial<Device>>) {
            Object.assign(state, payload);
        },
    },
});

export const { deviceChanged } = deviceSlice.actions;
