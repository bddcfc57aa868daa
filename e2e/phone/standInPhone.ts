import { createContext, runInContext, type Script } from 'node:vm';
import appConfig from '../../app.config';
import { NOW } from './league';
import { expoModules, reactNativeModules } from './nativeModules';
import { NativeViews } from './nativeViews';

const ERROR_LEVEL = 3;
const FRAME_MS = 16;

// Hermes lacks the first three, which Node has. React Native brings its own console.
const PRELUDE = `
    delete Intl.PluralRules; delete Intl.Segmenter; delete Array.prototype.toSorted; delete globalThis.console;
    globalThis.global = globalThis.window = globalThis.self = globalThis;
    Date = class extends Date {
        constructor(...parts) { super(...(parts.length > 0 ? parts : [Date.now()])); }
        static now() { return ${NOW} + Math.round(nativePerformanceNow()); }
    };`;

/** Starts a release bundle from a link, on a stand-in for all that is native. Its requests go to `backendUrl`. */
export function launch(bundle: Script, path: string, backendUrl: string, stored: Record<string, string>) {
    const views = new NativeViews();
    const errors: string[] = [];
    const startedAt = performance.now();
    const timers = [];
    let isOn = true;
    const timer =
        (start) =>
        (act, delay, ...rest) =>
            isOn ? timers.push(start(act, delay, ...rest)) : 0;
    const clear = (id: number) => clearTimeout(timers[id - 1]);
    const device = {
        link: `${appConfig.scheme}:/${path}`,
        stored,
        backendUrl,
        emit: (name, event) => isOn && globals.__rctDeviceEventEmitter.emit(name, event),
    };

    const globals = createContext({
        ...{ TextEncoder, atob, btoa, clearTimeout: clear, clearInterval: clear, cancelAnimationFrame: clear },
        setTimeout: timer(setTimeout),
        setInterval: timer(setInterval),
        requestAnimationFrame: (draw) => globals.setTimeout(draw, FRAME_MS, globals.nativePerformanceNow()),
        nativePerformanceNow: () => performance.now() - startedAt,
        nativeLoggingHook: (message, level) => level >= ERROR_LEVEL && errors.push(message),
        nativeModuleProxy: reactNativeModules(device),
        nativeFabricUIManager: views.manager,
        expo: expoModules(device),
        HermesInternal: { hasPromise: () => true },
        RN$Bridgeless: true,
        RN$handleException: (error) => errors.push(error?.stack ?? String(error)),
        RN$registerCallableModule: () => undefined,
        RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
        RN$LegacyInterop_UIManager_getConstants: () => ({ genericBubblingEventTypes: {}, genericDirectEventTypes: {} }),
        __nativeComponentRegistry__hasComponent: () => true,
    });
    runInContext(PRELUDE, globals);
    bundle.runInContext(globals);
    if (errors.length > 0) throw new Error(errors[0]);
    globals.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
    globals.setInterval(() => views.layOut(), FRAME_MS);

    function switchOff() {
        isOn = false;
        timers.forEach(clearTimeout);
    }
    return { views, errors, switchOff };
}
