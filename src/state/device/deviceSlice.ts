import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceState } from '@/services';

export const deviceSlice = createSlice({
    name: 'device',
    initialState: { isOnline: true, isInForeground: true, isStorageFailing: false },
    reducers: {
        deviceChanged(state, { payload }: PayloadAction<Partial<DeviceState & { isStorageFailing: boolean }>>) {
            Object.assign(state, payload);
        },
    },
});

export const { deviceChanged } = deviceSlice.actions;
