import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/common';
import { PitchSequence } from '@/components/pitches';
import { ToneLegend } from '@/components/players';
import { mixInCount, outingOf } from '@/domain';
import { space, useAppTheme } from '@/styles';
import CountMix from './CountMix';
import Opponent from './Opponent';
import type { ShownAtBatProps } from './shownAtBat';

interface PitchPanelProps extends ShownAtBatProps {
    /** Where the matchup is out of sight below it. */
    namesOpponents?: boolean;
}

/** Every pitch of the plate appearance on show. */
export default function PitchPanel({ namesOpponents, ...props }: PitchPanelProps): ReactElement {
    const { colors } = useAppTheme();
    const { scored, shownAtBat } = props;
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
            {namesOpponents && (
                <View style={styles.opponents}>
                    <Opponent {...props} statRole="pitching" />
                    <Opponent {...props} statRole="batting" />
                </View>
            )}
            <PitchSequence scored={scored} plateAppearance={plateAppearance} aside={aside} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { padding: space.md, gap: space.sm },
    aside: { borderTopWidth: 1, paddingTop: space.xs, marginLeft: space.xs },
    opponents: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
