import { useWindowDimensions } from 'react-native';

const LARGE_TEXT = 1.3;

/** Whether the fan's text is so large that rows should be stacked. */
export const useHasLargeText = (): boolean => useWindowDimensions().fontScale >= LARGE_TEXT;
