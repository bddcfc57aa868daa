import type { Delay } from '@/domain';
import { useAppSelector } from '@/state';

export const useDelay = (): Delay => useAppSelector((state) => state.preferences.delay);
