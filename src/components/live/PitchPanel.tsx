import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Panel } from '@/components/common';
import { PitchSequence } from '@/components/pitches';
import { usePlayText } from '@/hooks';
import { basesText, t } from '@/locales';
import { radius, space, useAppTheme } from '@/styles';
import ScoreTag from './ScoreTag';
import { closingPlay, type ShownAtBatProps } from './shownAtBat';
import { turningPointOf, walkOffIdOf } from './turningPoint';

const OUTS = ['none', 'one', 'two'] as const;

/** Every pitch of the plate appearance on show, under a line that gives the situation and then how it ended. */
export default function PitchPanel({ scored, shownAtBat: { plateAppearance, stage } }: ShownAtBatProps): ReactElement {
    const { palette } = useAppTheme();
    const { describeEntry } = usePlayText(scored.players);
    const { outs, runners } = stage === 'atBat' ? scored.game : plateAppearance.before;
    const bases = basesText(runners);
    const ending = closingPlay(scored, plateAppearance);
    const { fill, text } = palette[ending && (plateAppearance.reached || ending.score) ? 'hit' : 'neutral'];
    const call = ending && t(`live.turningPoint.${turningPointOf(ending, walkOffIdOf(scored))}`, { play: describeEntry(ending) });
    const situation = t('live.situation', {
        half: t(`common.inning.${plateAppearance.half}`, { inning: plateAppearance.inning }),
        outs: t(`live.outs.${OUTS[outs] ?? 'two'}`),
        bases,
    });

    return (
        <Panel style={styles.panel}>
            <View
                testID="headline"
                aria-live="polite"
                style={[styles.headline, ending && [styles.ended, { backgroundColor: fill }]]}
            >
                <Label size={13} weight={ending ? 'bold' : 'medium'} color={text} style={styles.words}>
                    {call ?? situation}
                </Label>
                {ending?.score && <ScoreTag score={ending.score} teams={scored.teams} />}
            </View>
            <PitchSequence scored={scored} plateAppearance={plateAppearance} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { padding: space.md, gap: space.sm },
    headline: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: 2 },
    ended: { borderRadius: radius.row, paddingHorizontal: space.md, paddingVertical: space.xs },
    words: { flex: 1 },
});
