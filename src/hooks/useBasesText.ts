import { useTranslation } from 'react-i18next';
import { BASE_NAMES, type Runners } from '@/domain';

const PHRASES = ['empty', 'one', 'two', 'loaded'] as const;

/** "Runners on first and third" */
export function useBasesText(runners: Runners): string {
    const { t } = useTranslation();
    const occupied = BASE_NAMES.filter((base) => runners[base]).map((base) => t(`common.bases.${base}`));
    return t(`common.bases.${PHRASES[occupied.length] ?? 'loaded'}`, { replace: { ...occupied } });
}
