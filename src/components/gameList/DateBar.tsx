import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton, Label, Tappable } from '@/components/common';
import { addDays } from '@/domain';
import { dates, t } from '@/locales';
import { MIN_TARGET, space, useAppTheme } from '@/styles';
import { type ListRoute } from './useListRoute';

// On a narrower screen, "Today" beside the date would wrap it.
const ROOM_FOR_TODAY = 350;

interface DateBarProps {
    route: ListRoute;
}

export default function DateBar({ route: { date, isToday, genre, showDate } }: DateBarProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const day = dates.day(date);
    const { width, fontScale } = useWindowDimensions();
    const saysToday = isToday && width / fontScale >= ROOM_FOR_TODAY;
    return (
        <View style={[styles.bar, { backgroundColor: colors.surface }]}>
            <View style={styles.side}>
                {!isToday && (
                    <Tappable onPress={() => showDate()} style={styles.today}>
                        <Label weight="semibold" color={palette.accent} maxFontSizeMultiplier={1.2}>
                            {t('gameList.today')}
                        </Label>
                    </Tappable>
                )}
            </View>
            <IconButton icon="chevronLeft" label={t('gameList.previousDay')} onPress={() => showDate(addDays(date, -1))} />
            <Label size={15} weight="semibold" align="center" aria-live="polite" maxFontSizeMultiplier={1.4} style={styles.day}>
                {saysToday ? t('gameList.todayIs', { day }) : day}
            </Label>
            <IconButton icon="chevronRight" label={t('gameList.nextDay')} onPress={() => showDate(addDays(date, 1))} />
            <View style={[styles.side, styles.right]}>
                {genre === 'pro' && (
                    <IconButton
                        icon="calendar"
                        label={t('gameList.calendar')}
                        color={colors.primary}
                        onPress={() => router.navigate('/calendar')}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
    side: { flexGrow: 1, width: 52, flexDirection: 'row' },
    right: { justifyContent: 'flex-end' },
    today: { minHeight: MIN_TARGET, justifyContent: 'center', paddingLeft: space.lg },
    day: { width: 164, flexShrink: 1 },
});
