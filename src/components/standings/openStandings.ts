import { router } from 'expo-router';
import { japanDate } from '@/domain';

/** Today's have no date in their address, and so move on at midnight. */
export const openStandings = (date: string): void =>
    router.navigate({ pathname: '/standings', params: { date: date === japanDate(Date.now()) ? undefined : date } });
