import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, OutcomeMark, Tappable, TeamBadge } from '@/components/common';
import { dates, t } from '@/locales';
import { space, useAppTheme } from '@/styles';
import type { DayEntry } from './dayEntries';

interface DayCellProps {
    date: string;
    isToday: boolean;
    entries: DayEntry[];
}

// Seven columns leave little room to grow.
const SMALL = { size: 11, align: 'center', maxFontSizeMultiplier: 1.2 } as const;

export default function DayCell({ date, isToday, entries }: DayCellProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const day = dates.day(date);
    const ground = {
        backgroundColor: entries.some(({ side }) => side === 'home') ? palette.info.fill : colors.surface,
        borderColor: isToday ? palette.accent : colors.outlineVariant,
    };
    return (
        <Tappable
            testID={`day-${date}`}
            aria-label={[isToday ? t('gameList.todayIs', { day }) : day, ...entries.map(({ spoken }) => spoken)].join(', ')}
            onPress={() => router.dismissTo({ pathname: '/', params: { date, genre: 'pro' } })}
            style={[styles.cell, ground]}
        >
            <Label {...SMALL} size={12} weight={isToday ? 'bold' : 'medium'} color={isToday ? palette.accent : undefined}>
                {dayjs(date).date()}
            </Label>
            {entries.map(({ id, side, opponent, outcome, gist }) => (
                <View key={id} style={styles.entry}>
                    <View style={styles.line}>
                        <Label {...SMALL}>{t(`calendar.sideMark.${side}`)}</Label>
                        {opponent && <TeamBadge team={opponent} size={24} />}
                    </View>
                    <View style={styles.line}>
                        {outcome && <OutcomeMark outcome={outcome} />}
                        <Label {...SMALL} weight="semibold" style={styles.gist}>
                            {gist}
                        </Label>
                    </View>
                </View>
            ))}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    cell: { flex: 1, minHeight: 84, gap: space.sm, paddingVertical: space.xs, borderWidth: 1, borderRadius: 6 },
    entry: { gap: space.xs },
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: 2 },
    gist: { maxWidth: '100%' },
});
