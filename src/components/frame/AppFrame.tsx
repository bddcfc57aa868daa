import type { ReactElement } from 'react';
import type { AppStore } from '@/state';
import AppProviders from './AppProviders';
import GestureRoot from './GestureRoot';
import Screens from './Screens';

interface AppFrameProps {
    store: AppStore;
}

export default function AppFrame({ store }: AppFrameProps): ReactElement {
    return (
        <GestureRoot>
            <AppProviders store={store}>
                <Screens />
            </AppProviders>
        </GestureRoot>
    );
}
