import { isUnderWay, isUpcoming, type Game } from '@/domain';
import { dates, statusText, t } from '@/locales';

/** Where a game stands, in a word or two: its start, its inning, or how it ended. */
export function progressText(game: Game): string {
    if (isUpcoming(game)) return game.stoppage ? t('game.startDelayed') : dates.start(game);
    if (isUnderWay(game) && game.half) return t(`common.inningShort.${game.half}`, { inning: game.inning });
    return statusText(game);
}
