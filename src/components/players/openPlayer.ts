import { createContext, useContext } from 'react';
import type { StatRole } from '@/domain';

export type OpenPlayer = (playerId: string, role?: StatRole) => void;

export const OpenPlayerContext = createContext<OpenPlayer | null>(null);

/** Opens a player's sheet. Null outside a `PlayerSheetHost`, where a name is plain text. */
export const useOpenPlayer = (): OpenPlayer | null => useContext(OpenPlayerContext);
