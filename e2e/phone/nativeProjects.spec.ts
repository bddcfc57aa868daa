import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { expect, test } from '@playwright/test';

const INPUTS = ['package.json', 'app.config.ts', 'firebase.config.js', 'react-native.config.js', 'plugins', 'assets'];
const FIREBASE_FILES = {
    android: ['google-services.json', '{}'],
    ios: ['GoogleService-Info.plist', '<plist version="1.0"><dict></dict></plist>'],
};
const IOS_APP = 'ios/LiveBaseballScore';

// A copy outside the project, so that a developer's own Firebase files and native folders are left alone.
let project: string;
test.beforeEach(() => {
    project = mkdtempSync(join(tmpdir(), 'prebuild-'));
    for (const input of INPUTS) cpSync(input, join(project, input), { recursive: true });
    symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
});
test.afterEach(() => rmSync(project, { recursive: true }));

const read = (file: string) => readFileSync(join(project, file), 'utf8');
const run = (command: string, ...rest: string[]) =>
    execFileSync(resolve('node_modules/.bin', command), rest, {
        cwd: project,
        encoding: 'utf8',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
const linksFirebase = (platform: string) =>
    '@react-native-firebase/app' in
    JSON.parse(run('expo-modules-autolinking', 'react-native-config', '--json', '--platform', platform)).dependencies;

for (const withFirebase of [[], ['android'], ['ios'], ['android', 'ios']]) {
    test(`the native projects are right with Firebase on ${withFirebase.join(' and ') || 'neither platform'}`, () => {
        for (const [name, content] of withFirebase.map((platform) => FIREBASE_FILES[platform]))
            writeFileSync(join(project, name), content);
        run('expo', 'prebuild', '--no-install');

        expect(read(`${IOS_APP}/Info.plist`)).toContain('<key>UIApplicationSceneManifest</key>');
        expect(read(`${IOS_APP}/LiveBaseballScore.entitlements`)).not.toContain('<key>');

        const manifest = read('android/app/src/main/AndroidManifest.xml');
        const permissions = manifest.match(/<uses-permission [^>]+>/g).filter((tag) => !tag.includes('tools:node="remove"'));
        expect(permissions.map((tag) => /permission\.(\w+)/.exec(tag)[1])).toEqual(['INTERNET', 'VIBRATE']);
        expect(manifest).toContain('expo.modules.notifications.default_notification_icon');

        const [onAndroid, onIos] = [withFirebase.includes('android'), withFirebase.includes('ios')];
        expect({
            androidLinks: linksFirebase('android'),
            gradleReports: read('android/app/build.gradle').includes('com.google.firebase.crashlytics'),
            iosLinks: linksFirebase('ios'),
            iosStartsIt: read(`${IOS_APP}/AppDelegate.swift`).includes('FirebaseApp.configure()'),
            podsAreStaticFrameworks: JSON.parse(read('ios/Podfile.properties.json'))['ios.useFrameworks'] === 'static',
        }).toEqual({
            androidLinks: onAndroid,
            gradleReports: onAndroid,
            iosLinks: onIos,
            iosStartsIt: onIos,
            podsAreStaticFrameworks: onIos,
        });
    });
}
