import type { ReactElement } from 'react';
import { AppFrame } from '@/components/frame';
import { startCrashReports } from '@/services';
import { launch } from '@/state';

startCrashReports();
const store = launch();

export default function RootLayout(): ReactElement {
    return <AppFrame store={store} />;
}
