import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/common';
import { AtBatPitches } from '@/components/pitches';
import { ToneLegend } from '@/components/players';
import { mixInCount, outingOf } from '@/domain';
import { space, useAppTheme } from '@/styles';
import CountMix from './CountMix';
import type { ShownAtBatProps } from './shownAtBat';

/** Every pitch of the plate appearance on show, under the children. */
export default function PitchPanel({ scored, shownAtBat, children }: PropsWithChildren<ShownAtBatProps>): ReactElement {
    const { colors } = useAppTheme();
    const { plateAppearance, stage } = shownAtBat;
    const soFar = outingOf(scored, plateAppearance.pitcherId).filter((thrown) => thrown.plateAppearance.seq <= plateAppearance.seq);
    const mix = mixInCount(soFar, stage === 'atBat' ? scored.game : undefined);
    const aside = (
        <View style={[styles.aside, { borderTopColor: colors.outlineVariant }]}>
            {mix ? <CountMix {...mix} /> : <ToneLegend />}
        </View>
    );
    return (
        <Panel style={styles.panel}>
            {children}
            <AtBatPitches scored={scored} plateAppearance={plateAppearance} aside={aside} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { padding: space.md, gap: space.sm },
    aside: { borderTopWidth: 1, paddingTop: space.xs, marginLeft: space.xs },
});
