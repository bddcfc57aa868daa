import { POSITIONS } from '@/domain';
import type { Position } from '@/domain';
import { oneLine } from '../source';

export const idOf = ({ id }: { id: number }): string => `mlb-${id}`;
export const idOrNull = (person: { id: number } | null | undefined): string | null => (person ? idOf(person) : null);

/** A table whose keys come from a file, so that `constructor` finds nothing. */
export function codeTable<Value>(entries: Record<string, Value>): (code: string | null | undefined) => Value | undefined {
    const table = new Map(Object.entries(entries));
    return (code) => table.get(code ?? '');
}

export const oneOf = <Value>(values: readonly Value[], given: unknown): Value | undefined =>
    values.find((value) => value === given);

export const positionOf = (position: { abbreviation?: string | null } | null | undefined): Position | undefined =>
    oneOf(POSITIONS, position?.abbreviation);

/** "701" is the first substitute in the seventh slot. */
export function slotOf(battingOrder: string | null | undefined): number | undefined {
    return /^[1-9]\d\d$/.test(battingOrder ?? '') ? Math.floor(Number(battingOrder) / 100) : undefined;
}

export function instantOf(time: string | null | undefined): string | undefined {
    const ms = Date.parse(time ?? '');
    return ms > 0 ? new Date(ms).toISOString() : undefined;
}

/** On one line and within the feed API's length; undefined when nothing is left. */
export function tidy(text: string | null | undefined, maxLength = 100): string | undefined {
    return oneLine(text ?? '').slice(0, maxLength) || undefined;
}

export const inRange = (value: number | null | undefined, least: number, most: number): number | undefined =>
    value != null && value >= least && value <= most ? value : undefined;
