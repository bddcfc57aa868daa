import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Label, Tappable, type IconName } from '@/components/common';
import { isHit, type LogEntry, type Team } from '@/domain';
import type { PlayText } from '@/hooks';
import { t } from '@/locales';
import { MIN_TARGET, SELF_CONTAINED, space, useAppTheme } from '@/styles';
import { scoreAfter } from './logSections';
import ScoreTag from './ScoreTag';
import { turningPointOf } from './turningPoint';
import type { Landmarks } from './useLogScroll';

const ICONS: Partial<Record<LogEntry['kind'], IconName>> = {
    substitution: 'swap',
    placed_runner: 'swap',
    status: 'clock',
    gap: 'alert',
};

export interface PlayRowProps {
    entry: LogEntry;
    teams: Team[];
    describe: PlayText['describeEntry'];
    walkOffId?: string;
    isPicked: boolean;
    onPick: (entry: LogEntry) => void;
    landmarks: Landmarks;
}

function PlayRow({ entry, teams, describe, walkOffId, isPicked, onPick, landmarks }: PlayRowProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const score = scoreAfter(entry);
    const ground = { backgroundColor: isPicked ? colors.primaryContainer : colors.surface, borderTopColor: colors.outlineVariant };
    const scoreTag = score && <ScoreTag score={score} teams={teams} />;

    if (entry.kind !== 'result' && entry.kind !== 'running') {
        return (
            <View testID="log-note" style={[styles.row, ground]}>
                <Icon name={ICONS[entry.kind] ?? 'message'} size={14} />
                <Label size={12} muted style={styles.words}>
                    {describe(entry)}
                </Label>
                {scoreTag}
            </View>
        );
    }
    const isSafeHit = entry.kind === 'result' && isHit(entry.result);
    const hasOut = entry.moves.some(({ to }) => to === 'out');
    return (
        <View ref={landmarks(entry.id)} style={ground}>
            <Tappable
                testID="log-play"
                accessibilityHint={t('live.log.hint')}
                onPress={() => onPick(entry)}
                style={[styles.row, styles.play, { borderTopColor: colors.outlineVariant }]}
            >
                <View style={styles.bullet}>
                    <View style={[styles.dot, { backgroundColor: isSafeHit ? palette.accent : palette.lamps.unlit }]} />
                </View>
                <Label weight={score ? 'semibold' : 'regular'} style={styles.words}>
                    {t(`live.turningPoint.${turningPointOf(entry, walkOffId)}`, { play: describe(entry) })}
                </Label>
                <View style={styles.after}>
                    {scoreTag}
                    {hasOut && (
                        <Label size={12} muted>
                            {t('live.log.outs', { outs: entry.outs })}
                        </Label>
                    )}
                </View>
            </Tappable>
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
    play: { minHeight: MIN_TARGET },
    bullet: { width: 14, alignItems: 'center' },
    dot: { width: 8, height: 8, borderRadius: 4 },
    words: { flex: 1 },
    after: { alignItems: 'flex-end', gap: 2 },
});

export default memo(PlayRow);
