import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BASE_NAMES, type Runners } from '@/domain';
import { basesText } from '@/locales';
import { useAppTheme } from '@/styles';

const TOP_CORNERS = { first: '36 15', second: '23 2', third: '10 15' };

interface BasesProps {
    runners: Runners;
    /** The width. */
    size?: number;
    onScoreboard?: boolean;
}

function Bases({ runners, size = 46, onScoreboard }: BasesProps): ReactElement {
    const spoken = basesText(runners);
    const { colors, palette } = useAppTheme();
    const outline = onScoreboard ? palette.scoreboard.dim : colors.outline;
    return (
        <View accessible role="img" aria-label={spoken}>
            <Svg width={size} height={(size * 35) / 46} viewBox="0 0 46 35">
                {BASE_NAMES.map((base) => (
                    <Path
                        key={base}
                        d={`M${TOP_CORNERS[base]}l9 9-9 9-9-9z`}
                        fill={runners[base] ? palette.occupiedBase : 'none'}
                        stroke={runners[base] ? palette.occupiedBase : outline}
                        strokeWidth={1.5}
                        strokeLinejoin="round"
                    />
                ))}
            </Svg>
        </View>
    );
}

export default memo(Bases);
