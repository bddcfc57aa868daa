import { BASE_NAMES, type Runners } from '@/domain';
import { t } from './i18n';

const PHRASES = ['empty', 'one', 'two', 'loaded'] as const;

/** "Runners on first and third" */
export function basesText(runners: Runners): string {
    const occupied = BASE_NAMES.filter((base) => runners[base]).map((base) => t(`common.bases.${base}`));
    return t(`common.bases.${PHRASES[occupied.length] ?? 'loaded'}`, { replace: { ...occupied } });
}
