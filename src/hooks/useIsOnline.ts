import { useAppSelector } from '@/state';

export const useIsOnline = (): boolean => useAppSelector((state) => state.device.isOnline);
