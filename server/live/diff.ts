import isEqual from 'fast-deep-equal';
import type { PatchOperation } from '@/domain';

type JsonObject = Record<string, unknown>;

const isObject = (value: unknown): value is JsonObject => typeof value === 'object' && value !== null && !Array.isArray(value);
const childPath = (path: string, key: string): string => `${path}/${key.replaceAll('~', '~0').replaceAll('/', '~1')}`;
const identityOf = (item: unknown): unknown => (isObject(item) ? (item.id ?? item.playerId) : undefined);

/** Lines items up by their ids in one pass, so that an early insertion does not shift all that follows. */
function diffArrays(before: unknown[], after: unknown[], path: string): PatchOperation[] {
    const known = new Set(before.map(identityOf));
    const kept = new Set(after.map(identityOf));
    const operations: PatchOperation[] = [];
    let from = 0;
    let to = 0;
    while (from < before.length || to < after.length) {
        if (to === after.length || (from < before.length && !kept.has(identityOf(before[from])))) {
            operations.push({ op: 'remove', path: `${path}/${to}` });
            from++;
        } else if (from === before.length || !known.has(identityOf(after[to]))) {
            operations.push({ op: 'add', path: `${path}/${to}`, value: after[to] });
            to++;
        } else {
            if (!isEqual(before[from], after[to])) operations.push(...diffValues(before[from], after[to], `${path}/${to}`));
            from++;
            to++;
        }
    }
    return operations;
}

function diffObjects(before: JsonObject, after: JsonObject, path: string): PatchOperation[] {
    const removed = Object.keys(before).filter((key) => !Object.hasOwn(after, key));
    return [
        ...removed.map((key): PatchOperation => ({ op: 'remove', path: childPath(path, key) })),
        ...Object.entries(after).flatMap(([key, value]): PatchOperation[] => {
            if (!Object.hasOwn(before, key)) return [{ op: 'add', path: childPath(path, key), value }];
            return isEqual(before[key], value) ? [] : diffValues(before[key], value, childPath(path, key));
        }),
    ];
}

/** For values that differ: the changes inside, or one replacement where that is shorter. */
function diffValues(before: unknown, after: unknown, path: string): PatchOperation[] {
    const whole: PatchOperation[] = [{ op: 'replace', path, value: after }];
    let parts = whole;
    if (Array.isArray(before) && Array.isArray(after)) parts = diffArrays(before, after, path);
    if (isObject(before) && isObject(after)) parts = diffObjects(before, after, path);
    return parts.length === 1 || JSON.stringify(parts).length < JSON.stringify(whole).length ? parts : whole;
}

/**
 * An RFC 6902 patch between two parsed JSON documents, in time linear in their size. The libraries either compare arrays by
 * index, which makes huge patches, or by edit distance, which is too slow for every pitch.
 */
export function diffDocuments(before: object, after: object): PatchOperation[] {
    return diffObjects(before as JsonObject, after as JsonObject, '');
}
