import appConfig from '../../app.config';

export const WINDOW = { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 };
export const SAFE_AREA = { frame: WINDOW, insets: { top: 47, bottom: 34, left: 0, right: 0 } };

// What a release build lacks. Libraries ask for these, and do without.
const ABSENT =
    /PlatformLocalStorage|AsyncSQLite|Performance|Blob|^UIManager$|Unimodule|Dev|LogBox|(Intersection|Mutation)Observer|ExpoObserve|Metrics|RNFB|Worklets|Reanimated|Fantom|ExpoGo|Updates|ModulesProxy/;

export interface Device {
    link: string;
    stored: Record<string, string>;
    backendUrl: string;
    /** Sends one of React Native's device events. */
    emit(name: string, event: unknown): void;
}

/** Has these members, and for any other a function that gives `result`. */
export const withDefaults = (members: object, result?: unknown) =>
    new Proxy(members, { get: (_, name) => (name in members || name === 'then' ? members[name] : () => result) });

const registry = (modules: object, blank: (name: string) => unknown) =>
    new Proxy(modules, { get: (_, name: string) => (modules[name] ??= ABSENT.test(String(name)) ? undefined : blank(name)) });

export function reactNativeModules({ link, stored, backendUrl, emit }: Device) {
    const storage = new Map(Object.entries(stored));
    const constants = (values = {}, members = {}) => withDefaults({ getConstants: () => values, ...values, ...members });
    const linking = constants({}, { getInitialURL: async () => link });
    let requests = 0;

    async function send(id: number, method: string, url: string, headers, data) {
        const reply = await fetch(url.replace(/^http:\/\/[^/]+/, backendUrl), { method, headers, body: data?.string });
        emit('didReceiveNetworkResponse', [id, reply.status, Object.fromEntries(reply.headers), url]);
        emit('didReceiveNetworkData', [id, await reply.text()]);
        emit('didCompleteNetworkResponse', [id, null]);
    }
    function sendRequest(...request) {
        // Android numbers its requests itself and lists the arguments. iOS sends an object, and is told the number.
        if (typeof request[0] === 'string') return send(request[2], request[0], request[1], request[3], request[4]);
        const [{ method, url, headers, data }, tellId] = request;
        tellId(++requests);
        return send(requests, method, url, headers, data);
    }

    const modules = {
        PlatformConstants: constants({ reactNativeVersion: { major: 0, minor: 86, patch: 0 }, Version: 35, osVersion: '26.0' }),
        DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
        SourceCode: constants({ scriptURL: 'file:///index.bundle' }),
        AppState: constants({ initialAppState: 'active' }),
        NativeMicrotasksCxx: { queueMicrotask },
        NativeReactNativeFeatureFlagsCxx: withDefaults({}, null),
        NativeDOMCxx: withDefaults({}, []),
        IntentAndroid: linking,
        LinkingManager: linking,
        Networking: constants({}, { sendRequest }),
        RNCSafeAreaContext: constants({ initialWindowMetrics: SAFE_AREA }),
        RNCNetInfo: constants({}, { getCurrentState: async () => ({ type: 'wifi', isConnected: true }) }),
        RNCAsyncStorage: constants(
            {},
            {
                multiGet: (keys, done) =>
                    done(
                        null,
                        keys.map((key) => [key, storage.get(key) ?? null])
                    ),
                multiSet: (pairs, done) => done(pairs.forEach(([key, value]) => storage.set(key, value))),
                multiRemove: (keys, done) => done(keys.forEach((key) => storage.delete(key))),
                getAllKeys: (done) => done(null, [...storage.keys()]),
            }
        ),
    };
    return registry(modules, (name) => (/^(Expo|EX)/.test(name) ? undefined : constants()));
}

class SharedObject {
    addListener() {
        return { remove() {} };
    }
    release() {}
}

class VideoPlayer extends SharedObject {
    status = 'readyToPlay';
    play() {}
    pause() {}
}

export function expoModules({ link }: Device) {
    const module = (members = {}) => withDefaults(Object.assign(new SharedObject(), members), Promise.resolve());
    const modules = {
        ExponentConstants: { manifest: JSON.stringify(appConfig), executionEnvironment: 'bare' },
        ExpoApplication: { nativeApplicationVersion: appConfig.version },
        ExpoDevice: { modelName: 'Stand-in' },
        ExpoFetchModule: module({ NativeRequest: SharedObject, NativeResponse: SharedObject }),
        ExpoLinking: module({ getLinkingURL: () => link }),
        ExpoLocalization: module({ getLocales: () => [{ languageCode: 'en' }] }),
        ExpoNotificationPermissionsModule: module({ getPermissionsAsync: async () => ({ status: 'granted', granted: true }) }),
        ExpoNotificationsEmitter: module({ getLastNotificationResponse: () => null }),
        ExpoVideo: module({ VideoPlayer, VideoThumbnail: SharedObject }),
    };
    return {
        ...Object.fromEntries(['EventEmitter', 'NativeModule', 'SharedObject', 'SharedRef'].map((name) => [name, SharedObject])),
        uuidv4: () => crypto.randomUUID(),
        getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
        modules: registry(modules, () => module()),
    };
}
