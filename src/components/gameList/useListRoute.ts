import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { GENRES, isDate, type Genre } from '@/domain';
import { useToday } from '@/hooks';

export interface ListRoute {
    date: string;
    isToday: boolean;
    genre: Genre;
    /** With no date, today. */
    showDate: (date?: string) => void;
    showGenre: (genre: Genre) => void;
}

/** The list's day and genre, which live in its address. A list left on today moves on with Japan's midnight. */
export function useListRoute(): ListRoute {
    const params = useLocalSearchParams<{ date?: string; genre?: string }>();
    const today = useToday();
    const date = isDate(params.date) ? params.date : today;
    const navigation = useNavigation<{ setParams: (changed: typeof params) => void }>();

    const lastToday = useRef(today);
    useEffect(() => {
        if (today !== lastToday.current && params.date === lastToday.current) navigation.setParams({ date: undefined });
        lastToday.current = today;
    }, [today, params.date, navigation]);

    return {
        date,
        isToday: date === today,
        genre: GENRES.find((genre) => genre === params.genre) ?? 'pro',
        showDate: useCallback((next) => navigation.setParams({ date: next === today ? undefined : next }), [navigation, today]),
        showGenre: (genre) => navigation.setParams({ genre }),
    };
}
