import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '@/styles';
import { ICON_PATHS, type IconName } from './iconPaths';

interface IconProps {
    name: IconName;
    size?: number;
    color?: string;
    filled?: boolean;
}

function Icon({ name, size = 24, color, filled }: IconProps): ReactElement {
    const { colors } = useAppTheme();
    const ink = color ?? colors.onSurfaceVariant;
    return (
        <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
            <Path
                d={ICON_PATHS[name]}
                stroke={ink}
                fill={filled ? ink : 'none'}
                strokeWidth={1.9}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}

export default memo(Icon);
