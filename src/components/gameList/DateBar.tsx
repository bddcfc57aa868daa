import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton, Label, Tappable } from '@/components/common';
import { openStandings } from '@/components/standings';
import { addDays } from '@/domain';
import { dates, t } from '@/locales';
import { MIN_TARGET, space, useAppTheme } from '@/styles';
import type { ListRoute } from './useListRoute';

// On a narrower screen, a date with "Today" or with its year would wrap at full size.
const ROOM_FOR_DATE = 375;
const LARGEST_TEXT = 1.2;

interface DateBarProps {
    route: ListRoute;
}

export default function DateBar({ route: { date, isToday, genre, showDate } }: DateBarProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const { width, fontScale } = useWindowDimensions();
    const isRoomy = width / Math.min(fontScale, LARGEST_TEXT) >= ROOM_FOR_DATE;
    // With room to spare the sides are equal, which centres the date.
    const side = [styles.side, isRoomy && styles.equalSide];
    const day = (
        <Label size={isRoomy ? 15 : 13} weight="semibold" align="center" aria-live="polite" maxFontSizeMultiplier={LARGEST_TEXT}>
            {isToday && isRoomy ? t('gameList.todayIs', { day: dates.day(date) }) : dates.day(date)}
        </Label>
    );
    return (
        <View style={[styles.bar, { backgroundColor: colors.surface }]}>
            <View style={side}>
                {genre === 'pro' && (
                    <Tappable testID="open-standings" onPress={() => openStandings(date)} style={styles.standings}>
                        <Label size={13} weight="semibold" color={palette.accent} maxFontSizeMultiplier={LARGEST_TEXT}>
                            {t('standings.title')}
                        </Label>
                    </Tappable>
                )}
            </View>
            <IconButton icon="chevronLeft" label={t('gameList.previousDay')} onPress={() => showDate(addDays(date, -1))} />
            {isToday ? (
                <View style={styles.day}>{day}</View>
            ) : (
                <Tappable onPress={() => showDate()} style={styles.day}>
                    {day}
                    <Label size={11} weight="semibold" color={palette.accent} align="center" maxFontSizeMultiplier={LARGEST_TEXT}>
                        {t('gameList.backToToday')}
                    </Label>
                </Tappable>
            )}
            <IconButton icon="chevronRight" label={t('gameList.nextDay')} onPress={() => showDate(addDays(date, 1))} />
            <View style={[side, styles.right]}>
                {genre === 'pro' && (
                    <IconButton
                        icon="calendar"
                        label={t('gameList.calendar')}
                        color={colors.primary}
                        onPress={() =>
                            router.navigate({ pathname: '/calendar', params: { month: isToday ? undefined : date.slice(0, 7) } })
                        }
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center' },
    side: { flexGrow: 1, flexDirection: 'row' },
    equalSide: { width: 72 },
    right: { justifyContent: 'flex-end', paddingRight: space.xs },
    standings: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, justifyContent: 'center', paddingLeft: space.lg },
    day: { width: 152, flexShrink: 1, minHeight: MIN_TARGET, justifyContent: 'center' },
});
