import type { PatchOperation } from '@/domain';

type Branch = Record<string, unknown>;

const keysOf = (pointer: string): string[] =>
    pointer
        .split('/')
        .slice(1)
        .map((key) => key.replaceAll('~1', '/').replaceAll('~0', '~'));

function hasPlace(node: unknown, key: string, isAdding: boolean): boolean {
    if (typeof node !== 'object' || node === null) return false;
    if (!isAdding) return Object.hasOwn(node, key);
    return !Array.isArray(node) || key === '-' || Number(key) <= node.length;
}

function applyAt(node: unknown, [key, ...deeper]: string[], operation: PatchOperation): unknown {
    if (key === undefined) return operation.op === 'remove' ? undefined : operation.value;
    const op = deeper.length > 0 ? 'replace' : operation.op;
    if (!hasPlace(node, key, op === 'add')) throw new Error(`The document has no ${operation.path}`);

    const child = applyAt((node as Branch)[key], deeper, operation);
    if (Array.isArray(node)) {
        const copy = [...(node as unknown[])];
        copy.splice(key === '-' ? copy.length : Number(key), op === 'add' ? 0 : 1, ...(op === 'remove' ? [] : [child]));
        return copy;
    }
    const copy = { ...(node as Branch), [key]: child };
    if (op === 'remove') delete copy[key];
    return copy;
}

/**
 * A patched copy that shares every untouched branch with the original, so that memoised rows don't redraw.
 * Null if the patch does not fit.
 */
export function applyPatch<Document>(document: Document, patch: PatchOperation[]): Document | null {
    try {
        return patch.reduce<unknown>((node, operation) => applyAt(node, keysOf(operation.path), operation), document) as Document;
    } catch {
        return null;
    }
}
