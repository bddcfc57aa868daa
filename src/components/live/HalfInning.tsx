import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import type { LogEntry, Play } from '@/domain';
import { t } from '@/locales';
import { PLAIN_STACK, restingOffScreen, space, useAppTheme } from '@/styles';
import HalfHeading from './HalfHeading';
import type { LogSection } from './logSections';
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
    const { palette } = useAppTheme();

    const renderEntry = (entry: LogEntry): ReactElement => {
        const play = playsById.get(entry.id);
        if (!play || entry.kind === 'gap') return <NoteRow entry={entry} narrator={narrator} />;
        const isPicked = entry.id === pickedId;
        return (
            <PlayRow ref={isPicked ? landmarks('picked') : undefined} testID="log-play" {...{ play, narrator, isPicked, onPick }} />
        );
    };

    return (
        <View style={[PLAIN_STACK, restingOffScreen((entries.length + 0.5) * USUAL_ROW_HEIGHT)]}>
            <HalfHeading inning={inning} half={half} teams={narrator.teams} landmarks={landmarks} />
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
    leftHere: { padding: space.xs },
});
