import type { ViewStyle } from 'react-native';
import { MIN_TARGET, space } from './theme';

/** A row that is tall enough for a thumb. */
export const TAP_ROW: ViewStyle = { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TARGET };

/** A row whose parts spread out, and each wrap whole when they don't fit. */
export const SPREAD_ROW: ViewStyle = {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
};

/** As wide as a phone, and centred on anything wider. */
export const centredUpTo = (maxWidth: number): ViewStyle => ({ width: '100%', maxWidth, alignSelf: 'center' });
