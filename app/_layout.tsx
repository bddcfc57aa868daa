import type { ReactElement } from 'react';
import { AppProviders, GestureRoot, Screens } from '@/components/frame';
import { startCrashReports } from '@/services';
import { launch } from '@/state';

startCrashReports();
const store = launch();

export default function RootLayout(): ReactElement {
    return (
        <GestureRoot>
            <AppProviders store={store}>
                <Screens />
            </AppProviders>
        </GestureRoot>
    );
}
