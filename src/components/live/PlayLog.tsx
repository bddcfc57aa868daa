import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, FilterPills, Label } from '@/components/common';
import type { LogEntry, MissedPlays, Play } from '@/domain';
import { t } from '@/locales';
import { NO_ANCHOR, radius, space, useAppTheme } from '@/styles';
import HalfInning from './HalfInning';
import { logSections, type LogFilter } from './logSections';
import type { Landmarks } from './useLogScroll';
import type { Narrator } from './useNarrator';

const FILTERS = ['all', 'scoring', 'missed'] as const;

interface PlayLogProps {
    log: LogEntry[];
    plays: Play[];
    narrator: Narrator;
    missed?: MissedPlays;
    filter: LogFilter;
    onFilter: (filter: LogFilter) => void;
    pickedId?: string;
    onPick: (play: Play) => void;
    landmarks: Landmarks;
}

function PlayLog({ log, plays, missed, filter, onFilter, ...rows }: PlayLogProps): ReactElement {
    const { colors } = useAppTheme();
    const sections = logSections(log, filter, missed?.plays);
    const playsById = new Map(plays.map((play) => [play.entry.id, play]));
    const filters = FILTERS.filter((each) => each !== 'missed' || missed);
    const card = { backgroundColor: colors.surface };

    return (
        <>
            <View ref={rows.landmarks('log')} style={[styles.title, NO_ANCHOR, card]}>
                <Eyebrow role="heading" aria-level={2}>
                    {t('live.log.title')}
                </Eyebrow>
                <FilterPills
                    label={t('live.log.title')}
                    options={filters.map((value) => ({ value, label: t(`live.log.filter.${value}`) }))}
                    value={filter}
                    onChange={onFilter}
                />
            </View>
            {sections.map(({ key, ...section }) => (
                <HalfInning key={key} {...section} {...rows} playsById={playsById} lastSeenId={missed?.lastSeen?.entry.id} />
            ))}
            <View style={[styles.foot, card]}>
                {sections.length === 0 && (
                    <Label size={13} muted align="center">
                        {t(`live.log.empty.${filter}`)}
                    </Label>
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    title: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: space.tight,
        paddingVertical: 2,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
    },
    foot: { padding: space.sm, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});

export default memo(PlayLog);
