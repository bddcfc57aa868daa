import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, FilterPills, Label } from '@/components/common';
import type { LogEntry, ScoredGame } from '@/domain';
import { usePlayText } from '@/hooks';
import { t } from '@/locales';
import { NO_ANCHOR, radius, space, useAppTheme } from '@/styles';
import HalfInning from './HalfInning';
import { logSections, type LogFilter } from './logSections';
import type { Landmarks } from './useLogScroll';

const FILTERS = ['all', 'scoring'] as const;

interface PlayLogProps extends Pick<ScoredGame, 'log' | 'players' | 'teams'> {
    /** Something is about to scroll to one of its lines. */
    isWantedNow: boolean;
    walkOffId?: string;
    filter: LogFilter;
    onFilter: (filter: LogFilter) => void;
    pickedId?: string;
    onPick: (entry: LogEntry) => void;
    landmarks: Landmarks;
}

function PlayLog(props: PlayLogProps): ReactElement {
    const { log, walkOffId, isWantedNow, players, teams, filter, onFilter, pickedId, onPick, landmarks } = props;
    const { colors } = useAppTheme();
    const { describeEntry } = usePlayText(players);
    // The pitch is drawn first, and the long log after it.
    const drawn = useDeferredValue<LogEntry[] | null>(log, null);
    const sections = logSections(drawn ?? (isWantedNow ? log : []), filter);
    const card = { backgroundColor: colors.surface };

    return (
        <>
            <View style={[styles.title, NO_ANCHOR, card]}>
                <Eyebrow role="heading" aria-level={2}>
                    {t('live.log.title')}
                </Eyebrow>
                <FilterPills
                    label={t('live.log.title')}
                    options={FILTERS.map((value) => ({ value, label: t(`live.log.filter.${value}`) }))}
                    value={filter}
                    onChange={onFilter}
                />
            </View>
            {sections.map(({ key, ...section }) => (
                <HalfInning
                    key={key}
                    {...section}
                    teams={teams}
                    walkOffId={walkOffId}
                    describe={describeEntry}
                    pickedId={section.entries.find(({ id }) => id === pickedId)?.id}
                    onPick={onPick}
                    landmarks={landmarks}
                />
            ))}
            <View style={[styles.foot, card]}>
                {drawn && sections.length === 0 && (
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
