import { DELAYS, findClub, type Delay, type NotifChoices } from '@/domain';
import { readJson, writeJson } from './storage';

const KEY = 'settings';
const VERSION = 1;

export interface Settings {
    favoriteTeamId: string | null;
    pinFavorite: boolean;
    /** The fan has dismissed the list's hint to choose a team. */
    isPinHintDismissed: boolean;
    delay: Delay;
    /** Only the items that the fan has touched. */
    notif: NotifChoices;
    pushToken: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
    favoriteTeamId: null,
    pinFavorite: true,
    isPinHintDismissed: false,
    delay: 0,
    notif: {},
    pushToken: null,
};

const IS_VALID: Record<keyof Settings, (value: unknown) => boolean> = {
    favoriteTeamId: (value) => typeof value === 'string' && findClub(value) !== undefined,
    pinFavorite: (value) => typeof value === 'boolean',
    isPinHintDismissed: (value) => typeof value === 'boolean',
    delay: (value) => DELAYS.some((delay) => delay === value),
    notif: (value) => value instanceof Object && Object.values(value).every((isOn) => typeof isOn === 'boolean'),
    pushToken: (value) => typeof value === 'string',
};

const readStored = async (): Promise<Record<string, unknown>> => {
    const stored = await readJson(KEY);
    return typeof stored === 'object' ? { ...stored } : {};
};

/** Each field is read by itself, so that a bad or missing one does not reset the others. */
export async function readSettings(): Promise<Settings> {
    const stored = await readStored();
    const valid = Object.entries(IS_VALID).flatMap(([field, isValid]) => (isValid(stored[field]) ? [[field, stored[field]]] : []));
    return { ...DEFAULT_SETTINGS, ...Object.fromEntries(valid) };
}

/** Keeps the fields that only another version of the app knows. Resolves to whether the settings were stored. */
export async function writeSettings(settings: Settings): Promise<boolean> {
    return writeJson(KEY, { ...(await readStored()), ...settings, version: VERSION });
}
