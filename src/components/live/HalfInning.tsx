import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Label, TeamBadge } from '@/components/common';
import { battingSide, SIDES } from '@/domain';
import { names, t } from '@/locales';
import { MIN_TARGET, NO_ANCHOR, PLAIN_STACK, restingOffScreen, space, useAppTheme } from '@/styles';
import { halfKey, type LogSection } from './logSections';
import PlayRow, { type PlayRowProps } from './PlayRow';

interface HalfInningProps extends Omit<LogSection, 'key'>, Omit<PlayRowProps, 'entry' | 'isPicked'> {
    pickedId?: string;
}

/** On a phone its wrapper has no style and so no native view: each line is the scroll view's own child, which can be held still. */
function HalfInning({ inning, half, entries, pickedId, ...row }: HalfInningProps): ReactElement {
    const { colors } = useAppTheme();
    const team = inning > 0 ? row.teams[SIDES.indexOf(battingSide(half))] : undefined;
    return (
        <View style={[PLAIN_STACK, restingOffScreen((entries.length + 1) * MIN_TARGET)]}>
            <View
                ref={row.landmarks(halfKey(inning, half))}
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
            {entries.map((entry) => (
                <PlayRow key={entry.id} entry={entry} isPicked={entry.id === pickedId} {...row} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    half: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.tight },
    grow: { flex: 1 },
});

// The log is cut into new lists at each play, and all but one hold what they held.
export default memo(
    HalfInning,
    ({ entries: before, ...was }, { entries, ...now }) => shallowEqual(before, entries) && shallowEqual(was, now)
);
