import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/styles';
import Matchup from './Matchup';
import Moments from './Moments';
import Opponent from './Opponent';
import PitchPanel from './PitchPanel';
import type { ShownAtBatProps } from './shownAtBat';

/** On a shorter screen the matchup would push the strike zone out of sight, so only the names stay above it. */
const ROOM_FOR_MATCHUP = 660;

/** The matchup and its pitches, followed by the children, which show the result. */
export default function AtBat({ children, ...props }: ShownAtBatProps & { children: ReactNode }): ReactElement {
    const isShort = useWindowDimensions().height < ROOM_FOR_MATCHUP;
    const moments = props.shownAtBat.stage !== 'earlier' && <Moments scored={props.scored} />;
    return (
        <>
            {!isShort && <Matchup {...props}>{moments}</Matchup>}
            <PitchPanel {...props}>
                {isShort && moments}
                {isShort && (
                    <View style={styles.opponents}>
                        <Opponent {...props} statRole="pitching" />
                        <Opponent {...props} statRole="batting" />
                    </View>
                )}
            </PitchPanel>
            {children}
            {isShort && <Matchup {...props} />}
        </>
    );
}

const styles = StyleSheet.create({
    opponents: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
