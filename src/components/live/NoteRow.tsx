import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Label, type IconName } from '@/components/common';
import type { LogEntry } from '@/domain';
import { SELF_CONTAINED, space, useAppTheme } from '@/styles';
import { scoreAfter } from './logSections';
import ScoreTag from './ScoreTag';
import type { Narrator } from './useNarrator';

const ICONS: Partial<Record<LogEntry['kind'], IconName>> = {
    substitution: 'swap',
    placed_runner: 'swap',
    status: 'clock',
    gap: 'alert',
};

/** A line of the log that is no play: a change, a stoppage or a note. */
function NoteRow({ entry, narrator }: { entry: LogEntry; narrator: Narrator }): ReactElement {
    const { colors } = useAppTheme();
    const score = scoreAfter(entry);
    return (
        <View testID="log-note" style={[styles.row, { backgroundColor: colors.surface, borderTopColor: colors.outlineVariant }]}>
            <Icon name={ICONS[entry.kind] ?? 'message'} size={14} />
            <Label size={12} muted style={styles.words}>
                {narrator.sentence(entry)}
            </Label>
            {score && <ScoreTag score={score} teams={narrator.teams} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.tight,
        paddingVertical: space.sm,
        borderTopWidth: StyleSheet.hairlineWidth,
        ...SELF_CONTAINED,
    },
    words: { flex: 1 },
});

export default memo(NoteRow);
