import type { ExpoConfig } from 'expo/config';
import { firebaseFiles } from './firebase.config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID || 'app.livebaseballscore';
const NAVY = '#334e68';

const BUILD_PROPERTIES = {
    ios: {
        // An app that is built with Xcode 27 does not launch without scenes.
        enableSceneSupport: true,
        // Firebase's Swift pods install only as frameworks.
        ...(firebaseFiles.ios && { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }),
    },
    // A release build refuses plain http, which is what a backend on the home network speaks.
    android: { usesCleartextTraffic: process.env.EXPO_PUBLIC_API_URL?.startsWith('http:') ?? false },
};

export default {
    name: 'Live Baseball Score',
    slug: 'live-baseball-score',
    scheme: 'livebaseballscore',
    version,
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: APP_ID, supportsTablet: true, googleServicesFile: firebaseFiles.ios },
    android: {
        package: APP_ID,
        googleServicesFile: firebaseFiles.android,
        adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
        // Expo's template asks for these, and the app uses none.
        blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
            (name) => `android.permission.${name}`
        ),
    },
    web: { output: 'single', favicon: './assets/favicon.png', themeColor: NAVY },
    experiments: { typedRoutes: true },
    extra: { hasFirebase: { android: Boolean(firebaseFiles.android), ios: Boolean(firebaseFiles.ios) } },
    // A file is changed by the last of these first, so a plugin comes before the one that it corrects.
    plugins: [
        ['expo-router', { sitemap: false }],
        ['expo-localization', { supportedLocales: ['en', 'ja'] }],
        ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: NAVY }],
        ['expo-build-properties', BUILD_PROPERTIES],
        './plugins/withoutRemotePush',
        ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
        './plugins/withFirebase',
    ],
} satisfies ExpoConfig;
