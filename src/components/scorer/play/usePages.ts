import { createContext, useContext } from 'react';
import type { Base, EventOf, Side } from '@/domain';

export type PinchRole = Exclude<EventOf<'substitution'>['role'], 'fielder'>;

/** What the sheet over the pad shows. */
export type Page =
    | { name: 'log' | 'menu' | 'sending' | 'count' | 'situation' | 'lineups' | 'names' | 'details' | 'note' }
    | { name: 'changes'; side?: Side; slot?: number }
    | { name: 'substitute'; role: PinchRole; base?: Base };

export const PageContext = createContext<(page: Page | null) => void>(() => undefined);

/** Gives a function that opens a page, or with null closes it. */
export const usePages = (): ((page: Page | null) => void) => useContext(PageContext);
