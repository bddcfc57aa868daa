import { useTranslation } from 'react-i18next';
import { isUnderWay, isUpcoming, type Game } from '@/domain';
import { useDates } from '@/hooks';

/** Where a game stands, in a word or two: its start, its inning, or how it ended. */
export function useStanding(): (game: Game) => string {
    const { t } = useTranslation();
    const dates = useDates();
    return (game) => {
        if (isUpcoming(game)) return dates.time(game.startTime);
        if (isUnderWay(game) && game.half) return t(`common.inningShort.${game.half}`, { inning: game.inning });
        return t(`common.status.${game.isCalled ? 'called' : game.status}`);
    };
}
