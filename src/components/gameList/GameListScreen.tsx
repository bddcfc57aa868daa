import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotLoaded, Screen, SwipeTabs } from '@/components/common';
import { GENRES, type Genre } from '@/domain';
import { t } from '@/locales';
import { pinnedClubOf, useAppSelector } from '@/state';
import DateBar from './DateBar';
import GenrePage from './GenrePage';
import ListNotices from './ListNotices';
import TitleBar from './TitleBar';
import { useListedDay } from './useListedDay';
import { useListRoute } from './useListRoute';
import { useTapGuard } from './useTapGuard';

const TABS = GENRES.map((key) => ({ key, label: t(`common.genre.${key}`) }));

export default function GameListScreen(): ReactElement {
    const route = useListRoute();
    const isFocused = useIsFocused();
    const club = useAppSelector(({ preferences }) => pinnedClubOf(preferences));
    const { day, latest, refresh } = useListedDay(route, club?.id, !isFocused);
    const { isGuarding, guardTaps } = useTapGuard();
    const date = latest?.day.date ?? route.date;

    const renderGenre = (genre: Genre): ReactElement => {
        if (!latest) return <NotLoaded error={day.error} onRetry={day.refresh} />;
        return (
            <>
                <GenrePage
                    key={date}
                    genre={genre}
                    latest={latest}
                    club={genre === 'pro' ? club : undefined}
                    onRefresh={refresh}
                    onShowDate={route.showDate}
                    onCardsMoved={guardTaps}
                />
                {isGuarding && <View style={StyleSheet.absoluteFill} />}
            </>
        );
    };

    return (
        <Screen>
            {isFocused && <StatusBar style="light" />}
            <TitleBar isDemo={day.document?.games.some((game) => game.isDemo) ?? false} />
            <DateBar route={{ ...route, date, isToday: route.isToday && date === route.date }} />
            <SwipeTabs dropsHidden tabs={TABS} value={route.genre} onChange={route.showGenre} renderTab={renderGenre} />
            <ListNotices day={day} />
        </Screen>
    );
}
