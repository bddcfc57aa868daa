import {
    combineSlices,
    configureStore,
    createListenerMiddleware,
    type ThunkAction,
    type ThunkDispatch,
    type Store,
    type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { writeSettings } from '@/db';
import { backendTransport, type Transport } from '@/services';
import { accountSlice } from './account/accountSlice';
import { api } from './api';
import { deviceChanged, deviceSlice } from './device/deviceSlice';
import { preferencesSlice, restorePreferences } from './preferences/preferencesSlice';
import { scoresSlice } from './scores/scoresSlice';
import { WatchList } from './scores/watchList';

const reducer = combineSlices(api, accountSlice, deviceSlice, preferencesSlice, scoresSlice);

interface Services {
    watchList: WatchList;
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function createAppStore(transport: Transport = backendTransport): AppStore {
    const watchList = new WatchList(transport, (action) => store.dispatch(action));
    const listeners = createListenerMiddleware<RootState>();

    listeners.startListening({
        predicate: (action, now, before) => now.preferences !== before.preferences && !restorePreferences.fulfilled.match(action),
        async effect(_, { dispatch, getState }) {
            dispatch(deviceChanged({ isStorageFailing: !(await writeSettings(getState().preferences)) }));
        },
    });
    listeners.startListening({
        // A reply that was read at a shorter delay would spoil the game, so it is dropped at once.
        predicate: (_, now, before) => now.preferences.delay !== before.preferences.delay,
        effect: (_, { dispatch }) => void dispatch(api.util.resetApiState()),
    });
    listeners.startListening({
        actionCreator: accountSlice.actions.tokenChanged,
        effect: (_, { dispatch }) => void dispatch(api.util.invalidateTags(['User'])),
    });
    listeners.startListening({
        predicate: (_, { device: now }, { device: before }) =>
            now.isInForeground !== before.isInForeground || now.isOnline !== before.isOnline,
        effect(_, { dispatch, getState }) {
            const { isInForeground } = getState().device;
            dispatch(isInForeground ? api.internalActions.onFocus() : api.internalActions.onFocusLost());
            return isInForeground ? watchList.restart() : watchList.pause();
        },
    });

    const store: AppStore = configureStore({
        reducer,
        // Redux's two development checks would walk every document at each pitch.
        middleware: (defaults) =>
            defaults({ thunk: { extraArgument: { watchList } }, immutableCheck: false, serializableCheck: false })
                .prepend(listeners.middleware)
                .concat(api.middleware),
    });
    return store;
}
