import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { BySide, HeadedRecord, SavedTeam, ScorerDesk } from '@/domain';
import type { Competition, LineupCard } from '@/domain/scoring';
import { readJson, writeJson } from './storage';

const SETTINGS_KEY = 'scoring:settings';
const SHEET_PREFIX = 'scoring:game:';

/** One game as a scorer's phone keeps it. */
export interface Scoresheet {
    /** With only those RBI and earned runs that the scorer set himself. */
    record: HeadedRecord;
    /** Rises with each change. */
    version: number;
    changedAt: number;
    /** The version that the server last confirmed. */
    sentVersion: number;
    /** The record of that version, kept while a later one is unsent. Null if the server has never had the game. */
    sent: HeadedRecord | null;
    /** The code with which the server turned the game down. `other_writer` lasts until the scorer takes the game back. */
    refusal: string | null;
}

/** All else that a scorer's phone remembers, so that it can set up a game with no signal. */
export interface ScorerSettings {
    /** Tells this phone from another with the same code. */
    device: string;
    code: string | null;
    listing: ScorerDesk | null;
    savedTeams: SavedTeam[];
    competition: Competition;
    isMirrored: boolean;
    /** The lineups that he is filling in. */
    cards: (BySide<LineupCard> & { gameId: string }) | null;
}

export const readScorerSettings = async (): Promise<Partial<ScorerSettings>> => ({ ...((await readJson(SETTINGS_KEY)) as object) });
export const writeScorerSettings = (settings: ScorerSettings): Promise<boolean> => writeJson(SETTINGS_KEY, settings);

const readSheet = async (key: string): Promise<Scoresheet[]> => {
    const sheet = (await readJson(key)) as Scoresheet | undefined;
    return sheet?.record?.header ? [sheet] : [];
};

export async function readScoresheets(): Promise<Scoresheet[]> {
    const keys = await AsyncStorage.getAllKeys().catch(() => []);
    return (await Promise.all(keys.filter((key) => key.startsWith(SHEET_PREFIX)).map(readSheet))).flat();
}

export const writeScoresheet = (sheet: Scoresheet): Promise<boolean> => writeJson(SHEET_PREFIX + sheet.record.id, sheet);
export const removeScoresheet = (gameId: string): Promise<void> =>
    AsyncStorage.removeItem(SHEET_PREFIX + gameId).catch(() => undefined);

/** A browser's tabs share one storage, so each must follow the others or it would write an old game over a newer. */
export function followOtherTabs(onStored: (sheet: Scoresheet) => void): void {
    if (Platform.OS !== 'web') return;
    addEventListener('storage', ({ key }) => {
        if (key?.startsWith(SHEET_PREFIX)) void readSheet(key).then((sheets) => sheets.forEach(onStored));
    });
}
