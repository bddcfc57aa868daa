import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Tappable } from '@/components/common';
import { isHit, type Play } from '@/domain';
import { t } from '@/locales';
import { SELF_CONTAINED, space, TAP_ROW, useAppTheme } from '@/styles';
import PlayStory from './PlayStory';
import type { Narrator } from './useNarrator';

interface PlayRowProps {
    play: Play;
    narrator: Narrator;
    onPick: (play: Play) => void;
    testID: string;
    isPicked?: boolean;
    showsInning?: boolean;
    /** In place of the dot that tells a hit. */
    marker?: ReactNode;
    ref?: Ref<View>;
}

/** A play in a list. It opens to its pitches. */
function PlayRow({ play, narrator, onPick, testID, isPicked, showsInning, marker, ref }: PlayRowProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const isSafeHit = play.entry.kind === 'result' && isHit(play.entry.result);
    return (
        <View ref={ref} style={{ backgroundColor: isPicked ? colors.primaryContainer : colors.surface }}>
            <Tappable
                testID={testID}
                accessibilityHint={t('live.log.hint')}
                onPress={() => onPick(play)}
                style={[styles.row, { borderTopColor: colors.outlineVariant }]}
            >
                {marker ?? <View style={[styles.dot, { backgroundColor: isSafeHit ? palette.accent : palette.lamps.unlit }]} />}
                <PlayStory play={play} narrator={narrator} showsInning={showsInning} />
            </Tappable>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        ...TAP_ROW,
        gap: space.md,
        paddingHorizontal: space.tight,
        paddingVertical: space.md,
        borderTopWidth: StyleSheet.hairlineWidth,
        ...SELF_CONTAINED,
    },
    dot: { width: 8, height: 8, margin: 3, borderRadius: 4 },
});

const isSamePlay = ({ fielderIds, ...was }: Play, { fielderIds: fielderIdsNow, ...now }: Play): boolean =>
    shallowEqual(was, now) && shallowEqual(fielderIds, fielderIdsNow);

// The plays are put together anew for each batter, from parts that have not changed.
export default memo(PlayRow, ({ play, ...was }, { play: playNow, ...now }) => isSamePlay(play, playNow) && shallowEqual(was, now));
