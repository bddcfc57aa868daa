import { memo, type ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { useAppTheme } from '@/styles';
import { BASE_PATH, BASE_SPOTS, FOUL_LINE, HOME, REACH, spotAt, type Spot } from './fieldGeometry';

const at = ({ x, y }: Spot): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** A slice of the field, from home out to `reach`. */
function wedge(reach: number, from = -FOUL_LINE, to = FOUL_LINE): string {
    const radii = `${reach * BASE_PATH.across} ${reach * BASE_PATH.deep}`;
    return `M${at(HOME)}L${at(spotAt(from, reach))}A${radii} 0 0 1 ${at(spotAt(to, reach))}Z`;
}

const MOWN_STRIPES = [-35, -15, 5, 25].map((from) => wedge(REACH.track, from, from + 10)).join('');
const { first, second, third } = BASE_SPOTS;
const DIAMOND = `M${at(HOME)}L${at(first)}L${at(second)}L${at(third)}Z`;
const INFIELD_GRASS = `M${HOME.x} ${HOME.y - 7}L${first.x - 9} ${first.y}L${second.x} ${second.y + 7}L${third.x + 9} ${third.y}Z`;
const FOUL_LINES = `M${at(spotAt(-FOUL_LINE, REACH.fence))}L${at(HOME)}L${at(spotAt(FOUL_LINE, REACH.fence))}`;
const PLATE = `M${HOME.x - 5} ${HOME.y - 5}h10v4l-5 4-5-4Z`;

function Ballpark(): ReactElement {
    const { field } = useAppTheme().palette;
    return (
        <>
            <Path d={wedge(REACH.fence)} fill={field.dirt} stroke={field.dirt} strokeWidth={8} strokeLinejoin="round" />
            <Path d={wedge(REACH.track)} fill={field.grass} />
            <Path d={MOWN_STRIPES} fill={field.infield} fillOpacity={0.55} />
            <Path d={wedge(REACH.dirt)} fill={field.dirt} />
            <Path d={INFIELD_GRASS} fill={field.infield} stroke={field.infield} strokeWidth={3} strokeLinejoin="round" />
            <Ellipse cx={HOME.x} cy={HOME.y - 1} rx={19} ry={13} fill={field.dirt} />
            <Path d={DIAMOND + FOUL_LINES} fill="none" stroke={field.line} strokeWidth={1.3} />
            <Path d={PLATE} fill={field.line} />
        </>
    );
}

export default memo(Ballpark);
