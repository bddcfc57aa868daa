import { useWindowDimensions } from 'react-native';

const LARGE_TEXT = 1.3;

/** Whether the fan's font size is such that what stands side by side needs the whole width. */
export const useHasLargeText = (): boolean => useWindowDimensions().fontScale >= LARGE_TEXT;
