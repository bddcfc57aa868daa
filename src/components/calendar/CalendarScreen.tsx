import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Label, Notice, NotLoaded, Screen, TopBar } from '@/components/common';
import { CLUBS, findClub, type Team } from '@/domain';
import { useToday } from '@/hooks';
import { language, names, t } from '@/locales';
import { KEPT_FRESH, useAppSelector, useTeamCalendarQuery } from '@/state';
import { space } from '@/styles';
import ClubPicker from './ClubPicker';
import MonthGrid from './MonthGrid';
import { addMonths } from './months';

export default function CalendarScreen(): ReactElement {
    const { bottom } = useSafeAreaInsets();
    const [month, setMonth] = useState(useToday().slice(0, 7));
    const [chosenId, setChosenId] = useState(useAppSelector(({ preferences }) => preferences.favoriteTeamId));
    const club = findClub(chosenId) ?? (CLUBS[0] as Team);
    const { currentData, error, refetch } = useTeamCalendarQuery({ teamId: club.id, month }, KEPT_FRESH);

    return (
        <Screen>
            <TopBar title={t('gameList.calendar')} />
            <ScrollView contentContainerStyle={[styles.page, { paddingBottom: bottom + space.xl }]}>
                <ClubPicker teamId={club.id} onChange={setChosenId} />
                <View style={styles.monthBar}>
                    <IconButton
                        icon="chevronLeft"
                        label={t('calendar.previousMonth')}
                        onPress={() => setMonth(addMonths(month, -1))}
                    />
                    <Label size={15} weight="semibold" align="center" aria-live="polite" style={styles.month}>
                        {names.team(club)} · {dayjs(`${month}-01`).locale(language).format(t('calendar.monthFormat'))}
                    </Label>
                    <IconButton icon="chevronRight" label={t('calendar.nextMonth')} onPress={() => setMonth(addMonths(month, 1))} />
                </View>
                {error && currentData && <Notice>{t('common.unreachable')}</Notice>}
                {currentData ? (
                    <MonthGrid month={month} teamId={club.id} calendar={currentData} />
                ) : (
                    <NotLoaded error={error} onRetry={refetch} />
                )}
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1, width: '100%', maxWidth: 720, alignSelf: 'center', gap: space.xs, padding: space.xs },
    monthBar: { flexDirection: 'row', alignItems: 'center' },
    month: { flex: 1 },
});
