import type { Counts } from '@/domain';
import { t } from './i18n';

/** "1-for-3", and never "0-for-0". */
export function battersDayText({ pa, ab, h }: Counts = {}): string {
    if (ab) return t('live.hitsInAtBats', { h, ab });
    return t(pa ? 'live.noAtBat' : 'live.firstTimeUp');
}
