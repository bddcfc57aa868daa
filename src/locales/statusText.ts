import type { Game } from '@/domain';
import { t } from './i18n';

/** A game's status in a word. In Japan a cancelled game was begun and is void (ノーゲーム); in MLB it is one never played (中止). */
export const statusText = ({ status, isCalled, genre }: Pick<Game, 'status' | 'isCalled'> & Partial<Pick<Game, 'genre'>>): string =>
    t(`common.status.${isCalled ? 'called' : status === 'cancelled' && genre === 'mlb' ? 'neverPlayed' : status}`);
