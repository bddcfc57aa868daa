import type { GameUpdate, RosterEntry } from '@/domain';

/** What an importer makes of one file. */
export interface FileContents {
    /** Sent in order. One game may have several updates, since each carries one version. */
    games: GameUpdate[];
    roster: RosterEntry[];
    /** What was unknown or had to be repaired, for the operator. */
    remarks: string[];
    /** A schedule's links to its games' own files. */
    links?: GameLink[];
    /** For one game's file: it is over or called off, so only corrections can follow. */
    isSettled?: boolean;
}

export interface GameLink {
    gameId: string;
    /** Relative to the schedule's address. */
    href: string;
    /** In epoch milliseconds. With no fixed start, the earliest that is likely. */
    startsAt: number;
    stage: 'upcoming' | 'under_way' | 'over';
}

export interface SourceFile {
    path: string;
    /** Unzipped and decoded, with no byte-order mark. */
    text: string;
    /** When it was last written, in epoch milliseconds. It orders files that do not say how new they are. */
    writtenAt?: number;
}

/** One total of the engine's that differs from the official one. */
export interface Difference {
    gameId: string;
    subject: string;
    engine: string | number | null | undefined;
    official: string | number | null | undefined;
}

export interface Findings {
    games: number;
    /** How many totals were compared. */
    checks: number;
    differences: Difference[];
    /** What was repaired or could not be compared, and why. */
    remarks: string[];
}

/** Gathers files, since a game's plays and its official totals may come in different ones. */
export interface Verifier {
    add(file: SourceFile): void;
    finish(): Findings;
}

export interface Source {
    name: string;
    /** Whether the file is of this source's kind, even if it is damaged. */
    claims(file: SourceFile): boolean;
    /** Throws an `UnreadableFile` that names the cause. */
    read(file: SourceFile): FileContents;
    createVerifier(): Verifier;
}

export class UnreadableFile extends Error {}

/** Text as the feed API takes it: composed, with plain single spaces and no control characters. */
export const oneLine = (text: string): string =>
    text
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();

export function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch (error) {
        throw new UnreadableFile(`it is not valid JSON: ${(error as Error).message}`);
    }
}
