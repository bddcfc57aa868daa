import dayjs from 'dayjs';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton, Label, Notice, NotLoaded, Screen, Tappable, TopBar } from '@/components/common';
import { CLUBS, findClub, type Team } from '@/domain';
import { useSavedCopy, useToday } from '@/hooks';
import { language, names, t } from '@/locales';
import { KEPT_FRESH, useAppSelector, useTeamCalendarQuery } from '@/state';
import { centredUpTo, space, TAP_ROW } from '@/styles';
import ClubPicker from './ClubPicker';
import MonthGrid from './MonthGrid';
import MonthPicker from './MonthPicker';
import { addMonths, isMonth } from './months';

export default function CalendarScreen(): ReactElement {
    const { bottom } = useSafeAreaInsets();
    const params = useLocalSearchParams<{ month?: string }>();
    const today = useToday();
    const [month, setMonth] = useState(isMonth(params.month) ? params.month : today.slice(0, 7));
    const [isPicking, setIsPicking] = useState(false);
    const [chosenId, setChosenId] = useState(useAppSelector(({ preferences }) => preferences.favoriteTeamId));
    const club = findClub(chosenId) ?? (CLUBS[0] as Team);
    const { currentData, error, refetch } = useTeamCalendarQuery({ teamId: club.id, month }, KEPT_FRESH);
    const calendar = useSavedCopy(`/teams/${club.id}/calendar?month=${month}`, currentData);

    const handleChoose = (chosen: string): void => {
        setMonth(chosen);
        setIsPicking(false);
    };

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
                    <Tappable accessibilityHint={t('calendar.chooseMonth')} onPress={() => setIsPicking(true)} style={styles.month}>
                        <Label size={15} weight="semibold" align="center" aria-live="polite" style={styles.title}>
                            {names.team(club)} · {dayjs(`${month}-01`).locale(language).format(t('calendar.monthFormat'))}
                        </Label>
                        <Icon name="chevronDown" size={16} />
                    </Tappable>
                    <IconButton icon="chevronRight" label={t('calendar.nextMonth')} onPress={() => setMonth(addMonths(month, 1))} />
                </View>
                {error && calendar && <Notice>{t('common.unreachable')}</Notice>}
                {calendar ? (
                    <MonthGrid month={month} teamId={club.id} calendar={calendar} />
                ) : (
                    <NotLoaded error={error} onRetry={refetch} />
                )}
            </ScrollView>
            {isPicking && <MonthPicker month={month} onChoose={handleChoose} onClose={() => setIsPicking(false)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    page: { ...centredUpTo(720), flexGrow: 1, gap: space.xs, padding: space.xs },
    monthBar: { flexDirection: 'row', alignItems: 'center' },
    month: { ...TAP_ROW, flex: 1, justifyContent: 'center', gap: space.xs },
    title: { flexShrink: 1 },
});
