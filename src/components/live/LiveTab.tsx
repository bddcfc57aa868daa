import type { ReactElement } from 'react';
import { isCalledOff } from '@/domain';
import PitchByPitch, { type PitchByPitchProps } from './PitchByPitch';
import WithoutPitches from './WithoutPitches';

export default function LiveTab(props: PitchByPitchProps): ReactElement {
    const { game } = props.scored;
    return game.coverage === 'pitches' && !isCalledOff(game) ? (
        <PitchByPitch {...props} />
    ) : (
        <WithoutPitches scored={props.scored} />
    );
}
