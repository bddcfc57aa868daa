import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Matchup from './Matchup';
import PitchPanel from './PitchPanel';
import type { ShownAtBatProps } from './shownAtBat';

/** On a shorter screen the matchup would push the strike zone out of sight. */
const ROOM_FOR_MATCHUP = 660;

/** The matchup and its pitches, followed by the children, which show the result. */
export default function AtBat({ children, ...props }: ShownAtBatProps & { children: ReactNode }): ReactElement {
    const isShort = useWindowDimensions().height < ROOM_FOR_MATCHUP;
    return (
        <>
            {!isShort && <Matchup {...props} />}
            <PitchPanel {...props} namesOpponents={isShort} />
            {children}
            {isShort && <Matchup {...props} />}
        </>
    );
}
