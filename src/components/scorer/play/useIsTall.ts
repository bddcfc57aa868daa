import { useWindowDimensions } from 'react-native';

const TALL_PHONE = 700;

/** Whether there is room for keys larger than the least that a thumb needs. */
export const useIsTall = (): boolean => useWindowDimensions().height >= TALL_PHONE;
