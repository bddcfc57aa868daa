import AsyncStorage from '@react-native-async-storage/async-storage';

/** Undefined for a key that is missing or unreadable. */
export async function readJson(key: string): Promise<unknown> {
    try {
        return JSON.parse((await AsyncStorage.getItem(key)) ?? '');
    } catch {
        return undefined;
    }
}

/** Resolves to whether the value was stored. */
export function writeJson(key: string, value: unknown): Promise<boolean> {
    return AsyncStorage.setItem(key, JSON.stringify(value)).then(
        () => true,
        () => false
    );
}
