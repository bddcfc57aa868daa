import type { LaunchOptions } from '@playwright/test';
import { chromiumPath } from '../scripts/chromiumPath';

const FEATURES_OFF = [
    // Each new window would load two hidden pages for its address bar, which is a second of CPU time in every test.
    'WebUIOmniboxPopup,WebUIOmniboxAimPopup',
    // Playwright's own choices, which this list replaces.
    'AvoidUnnecessaryBeforeUnloadCheckSync,AvoidCorsURLLoaderRestartOnRedirect,DestroyProfileOnBrowserClose,PaintHolding',
    'HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,SuppressFullscreenFromUnfocusedView,ThirdPartyStoragePartitioning',
    'AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
].join();

export const CHROMIUM: LaunchOptions = {
    executablePath: chromiumPath,
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', `--disable-features=${FEATURES_OFF}`],
};
