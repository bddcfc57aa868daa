import { useCallback, useMemo, useState } from 'react';
import { addDays, type DayDocument } from '@/domain';
import { useLiveDocument, type LiveDocument } from '@/hooks';
import { dayResource, standingsResource, summaryResource } from '@/state';
import type { ListedDay } from './cardData';
import type { ListRoute } from './useListRoute';

/** Yesterday's list stays until today's has loaded, as at midnight or when the app opens offline. */
function useDayOrYesterday({ date, isToday }: ListRoute, isCovered: boolean): LiveDocument<DayDocument> {
    const day = useLiveDocument(dayResource(date), isCovered);
    const [lastShown, setLastShown] = useState<{ date: string; isToday: boolean }>();
    if (day.document && (lastShown?.date !== date || lastShown.isToday !== isToday)) setLastShown({ date, isToday });

    const earlierDate = lastShown?.isToday && lastShown.date < date ? lastShown.date : day.error && addDays(date, -1);
    const earlier = useLiveDocument(isToday && !day.document && earlierDate ? dayResource(earlierDate) : null, isCovered);
    return earlier.document ? earlier : day;
}

interface Listed {
    day: LiveDocument<DayDocument>;
    latest?: ListedDay;
    refresh: () => Promise<unknown>;
}

/** The day's games, with the standings and the pinned club's summary as of that day. */
export function useListedDay(route: ListRoute, teamId: string | undefined, isCovered: boolean): Listed {
    const day = useDayOrYesterday(route, isCovered);
    const date = day.document?.date ?? route.date;
    const history = useLiveDocument(standingsResource(date), isCovered);
    const summary = useLiveDocument(teamId ? summaryResource(teamId, date) : null, isCovered);
    const [refreshDay, refreshHistory, refreshSummary] = [day.refresh, history.refresh, summary.refresh];
    return {
        day,
        latest: useMemo(
            () => day.document && { day: day.document, history: history.document, summary: summary.document },
            [day.document, history.document, summary.document]
        ),
        refresh: useCallback(
            () => Promise.all([refreshDay(), refreshHistory(), refreshSummary()]),
            [refreshDay, refreshHistory, refreshSummary]
        ),
    };
}
