import type { ExpoConfig } from 'expo/config';
import { androidFile, hasFirebase, iosFile } from './firebase.config';
import { version } from './package.json';

const APP_ID = 'app.livebaseballscore';
const NAVY = '#334e68';
const FIREBASE_PLUGINS: ExpoConfig['plugins'] = [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
];

export default {
    name: 'Live Baseball Score',
    slug: 'live-baseball-score',
    scheme: 'livebaseballscore',
    version,
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: APP_ID, supportsTablet: true, googleServicesFile: iosFile },
    android: {
        package: APP_ID,
        googleServicesFile: androidFile,
        adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    experiments: { typedRoutes: true },
    extra: { hasFirebase },
    plugins: [
        ['expo-router', { sitemap: false }],
        ['expo-localization', { supportedLocales: ['en', 'ja'] }],
        ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: NAVY }],
        ...(hasFirebase ? FIREBASE_PLUGINS : []),
    ],
} satisfies ExpoConfig;
