import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, FilterPills, Label, TeamBadge } from '@/components/common';
import { battingSide, SIDES, type LogEntry, type ScoredGame } from '@/domain';
import { useNames, usePlayText } from '@/hooks';
import { radius, space, useAppTheme } from '@/styles';
import { logSections, type LogFilter, type LogSection } from './logSections';
import PlayRow from './PlayRow';
import { NO_ANCHOR, type Landmarks } from './useLogScroll';

const FILTERS = ['all', 'scoring'] as const;

interface PlayLogProps extends Pick<ScoredGame, 'log' | 'players' | 'teams'> {
    filter: LogFilter;
    onFilter: (filter: LogFilter) => void;
    pickedId?: string;
    onPick: (entry: LogEntry) => void;
    landmarks: Landmarks;
}

/** One card to the eye, but each line is the scroll view's own child, so that a phone can hold any of them still. */
function PlayLog({ log, players, teams, filter, onFilter, pickedId, onPick, landmarks }: PlayLogProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const names = useNames();
    const { describeEntry } = usePlayText(players);
    const sections = logSections(log, filter);
    const card = { backgroundColor: colors.surface };

    const renderHeading = ({ key, inning, half }: LogSection): ReactElement => {
        const team = inning > 0 ? teams[SIDES.indexOf(battingSide(half))] : undefined;
        return (
            <View
                key={`half ${key}`}
                ref={landmarks(key)}
                style={[styles.half, NO_ANCHOR, { backgroundColor: colors.surfaceVariant }]}
            >
                <Label role="heading" aria-level={3} size={13} weight="bold">
                    {team ? t(`common.inning.${half}`, { inning }) : t('live.log.beforeGame')}
                </Label>
                {team && (
                    <Label size={12} muted style={styles.grow}>
                        {t('live.log.batting', { team: names.team(team) })}
                    </Label>
                )}
                {team && <TeamBadge team={team} size={team.letter.length > 1 ? 26 : 20} />}
            </View>
        );
    };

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
            {sections.flatMap((section) => [
                renderHeading(section),
                ...section.entries.map((entry) => (
                    <PlayRow
                        key={entry.id}
                        entry={entry}
                        teams={teams}
                        describe={describeEntry}
                        isPicked={entry.id === pickedId}
                        onPick={onPick}
                        landmarks={landmarks}
                    />
                )),
            ])}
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
    half: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.tight },
    grow: { flex: 1 },
    foot: { padding: space.sm, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});

export default memo(PlayLog);
