import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, OutcomeMark } from '@/components/common';
import type { TeamCalendar } from '@/domain';
import { useToday } from '@/hooks';
import { dates, t } from '@/locales';
import { space } from '@/styles';
import Footnote from '../common/Footnote';
import DayCell from './DayCell';
import { dayEntries } from './dayEntries';
import { weeksOf } from './months';

const OUTCOMES = ['win', 'loss', 'tie'] as const;

interface MonthGridProps {
    month: string;
    teamId: string;
    calendar: TeamCalendar;
}

export default function MonthGrid({ month, teamId, calendar }: MonthGridProps): ReactElement {
    const today = useToday();
    const weeks = weeksOf(month);
    const hasGames = calendar.games.length > 0;
    return (
        <View style={styles.grid}>
            <View aria-hidden style={styles.week}>
                {weeks[0]?.map((date) => (
                    <Label key={date} size={12} muted align="center" maxFontSizeMultiplier={1.2} style={styles.column}>
                        {dates.weekday(date)}
                    </Label>
                ))}
            </View>
            {weeks.map((week) => (
                <View key={week[0]} style={styles.week}>
                    {week.map((date) => (
                        <View key={date} style={styles.column}>
                            {date.startsWith(month) && (
                                <DayCell date={date} isToday={date === today} entries={dayEntries(calendar, teamId, date)} />
                            )}
                        </View>
                    ))}
                </View>
            ))}
            <View style={styles.legend}>
                <Footnote>{t(hasGames ? 'calendar.legend' : 'calendar.empty')}</Footnote>
                {hasGames &&
                    OUTCOMES.map((outcome) => (
                        <View key={outcome} style={styles.mark}>
                            <OutcomeMark outcome={outcome} />
                            <Footnote>{t(`common.outcome.${outcome}`)}</Footnote>
                        </View>
                    ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { gap: 2 },
    week: { flexDirection: 'row', gap: 2 },
    column: { flex: 1 },
    legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg, padding: space.md },
    mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
