import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import type { Play } from '@/domain';
import { t } from '@/locales';
import { space } from '@/styles';
import Footnote from '../common/Footnote';
import ScoreTag from './ScoreTag';
import type { Narrator } from './useNarrator';

interface PlayStoryProps {
    play: Play;
    narrator: Narrator;
    /** Where no heading above it names the half-inning. */
    showsInning?: boolean;
}

/** One play in three lines: who was up and in what spot, what happened, and the measurements. */
export default function PlayStory({ play, narrator, showsInning }: PlayStoryProps): ReactElement {
    const { entry } = play;
    const { inning, half, score } = entry;
    const setting = [showsInning && t(`common.inningShort.${half}`, { inning }), narrator.setting(play)]
        .filter(Boolean)
        .join(t('live.betweenFigures'));
    const details = narrator.details(play);
    return (
        <View style={styles.story}>
            <View style={styles.first}>
                <Label size={12} muted style={styles.grow}>
                    {setting}
                </Label>
                {score && <ScoreTag score={score} teams={narrator.teams} />}
            </View>
            <Label weight={score ? 'semibold' : 'regular'}>{narrator.sentence(entry)}</Label>
            {details.length > 0 && (
                <View style={styles.details}>
                    {details.map((detail) => (
                        <Footnote key={detail}>{detail}</Footnote>
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    story: { flex: 1, gap: 1 },
    first: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    // As one text, Japanese would break in the middle of a name.
    details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.tight },
    grow: { flex: 1 },
});
