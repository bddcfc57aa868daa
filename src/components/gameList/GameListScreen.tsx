import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useMemo, type ReactElement } from 'react';
import { NotLoaded, Screen, SwipeTabs } from '@/components/common';
import { findClub, GENRES, type Genre } from '@/domain';
import { useDay } from '@/hooks';
import { t } from '@/locales';
import { api, useAppDispatch, useAppSelector } from '@/state';
import DateBar from './DateBar';
import GenrePage from './GenrePage';
import ListNotices from './ListNotices';
import TitleBar from './TitleBar';
import { useDayHistory } from './useDayHistory';
import { useListRoute } from './useListRoute';

const TABS = GENRES.map((key) => ({ key, label: t(`common.genre.${key}`) }));

export default function GameListScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const route = useListRoute();
    const isFocused = useIsFocused();
    const day = useDay(route.date, !isFocused);
    const club = useAppSelector(({ preferences }) => (preferences.pinFavorite ? findClub(preferences.favoriteTeamId) : undefined));
    const { history, summary } = useDayHistory(route.date, day, club?.id ?? null, !isFocused);
    const latest = useMemo(() => day.document && { day: day.document, history, summary }, [day.document, history, summary]);

    const { refresh } = day;
    const handleRefresh = useCallback(() => {
        dispatch(api.util.invalidateTags(['Results']));
        return refresh();
    }, [dispatch, refresh]);

    const renderGenre = (genre: Genre): ReactElement => {
        if (!latest) return <NotLoaded error={day.error} onRetry={day.refresh} />;
        return (
            <GenrePage
                key={route.date}
                genre={genre}
                latest={latest}
                club={genre === 'pro' ? club : undefined}
                onRefresh={handleRefresh}
            />
        );
    };

    return (
        <Screen>
            {isFocused && <StatusBar style="light" />}
            <TitleBar isDemo={day.document?.games.some((game) => game.isDemo) ?? false} />
            <DateBar route={route} />
            <SwipeTabs dropsHidden tabs={TABS} value={route.genre} onChange={route.showGenre} renderTab={renderGenre} />
            <ListNotices day={day} />
        </Screen>
    );
}
