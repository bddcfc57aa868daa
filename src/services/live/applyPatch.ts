import { createNextState } from '@reduxjs/toolkit';
import { applyPatch as applyInPlace } from 'rfc6902';
import type { PatchOperation } from '@/domain';

/**
 * A patched copy that shares every untouched branch with the original, so that memoised rows don't redraw.
 * Null if the patch does not fit.
 */
export function applyPatch<Document>(document: Document, patch: PatchOperation[]): Document | null {
    let fits = false;
    const patched = createNextState(document, (draft) => {
        fits = applyInPlace(draft, patch).every((failure) => !failure);
    });
    return fits ? patched : null;
}
