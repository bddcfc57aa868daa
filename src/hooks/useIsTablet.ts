import { useWindowDimensions } from 'react-native';
import { TABLET_SHORT_SIDE } from '@/styles';

export function useIsTablet(): boolean {
    const { width, height } = useWindowDimensions();
    return Math.min(width, height) >= TABLET_SHORT_SIDE;
}
