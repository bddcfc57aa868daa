import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, TeamBadge } from '@/components/common';
import { battingSide, SIDES, type LogEntry, type Play } from '@/domain';
import { names, t } from '@/locales';
import { NO_ANCHOR, PLAIN_STACK, restingOffScreen, space, useAppTheme } from '@/styles';
import { halfKey, type LogSection } from './logSections';
import NoteRow from './NoteRow';
import PlayRow from './PlayRow';
import type { Landmarks } from './useLogScroll';
import type { Narrator } from './useNarrator';

const USUAL_ROW_HEIGHT = 60;

interface HalfInningProps extends Omit<LogSection, 'key'> {
    playsById: Map<string, Play>;
    narrator: Narrator;
    pickedId?: string;
    /** The last play that the fan saw before he left. */
    lastSeenId?: string;
    onPick: (play: Play) => void;
    landmarks: Landmarks;
}

/** On a phone its wrapper has no style and so no native view: each line is the scroll view's own child, which can be held still. */
export default function HalfInning(props: HalfInningProps): ReactElement {
    const { inning, half, entries, playsById, narrator, pickedId, lastSeenId, onPick, landmarks } = props;
    const { colors, palette } = useAppTheme();
    const team = inning > 0 ? narrator.teams[SIDES.indexOf(battingSide(half))] : undefined;

    const renderEntry = (entry: LogEntry): ReactElement => {
        const play = playsById.get(entry.id);
        if (!play || entry.kind === 'gap') return <NoteRow entry={entry} narrator={narrator} />;
        return (
            <View ref={entry.id === pickedId ? landmarks('picked') : undefined} collapsable={false}>
                <PlayRow testID="log-play" play={play} narrator={narrator} isPicked={entry.id === pickedId} onPick={onPick} />
            </View>
        );
    };

    return (
        <View style={[PLAIN_STACK, restingOffScreen((entries.length + 0.5) * USUAL_ROW_HEIGHT)]}>
            <View
                ref={landmarks(halfKey(inning, half))}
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
                <Fragment key={entry.id}>
                    {entry.id === lastSeenId && (
                        <View testID="left-here" style={[styles.leftHere, { backgroundColor: palette.info.fill }]}>
                            <Label size={12} weight="bold" align="center" color={palette.info.text}>
                                {t('live.catchUp.leftHere')}
                            </Label>
                        </View>
                    )}
                    {renderEntry(entry)}
                </Fragment>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    half: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.tight },
    grow: { flex: 1 },
    leftHere: { padding: space.xs },
});
