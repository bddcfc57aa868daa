import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.livebaseballscore';
const SPLASH_NAVY = '#0B1F3A';

export default {
    name: 'Live Baseball Score',
    slug: 'live-baseball-score',
    scheme: 'livebaseballscore',
    version,
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: APP_ID, supportsTablet: true },
    android: { package: APP_ID },
    web: { output: 'single' },
    plugins: [
        'expo-router',
        ['expo-localization', { supportedLocales: ['en', 'ja'] }],
        ['expo-splash-screen', { backgroundColor: SPLASH_NAVY }],
    ],
} satisfies ExpoConfig;
