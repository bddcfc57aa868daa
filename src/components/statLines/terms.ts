import { useTranslation } from 'react-i18next';
import type { StatRole } from '@/domain';
import type figures from '@/locales/en/figures';
import type { Term } from '@/locales/term';

export type TermName = keyof typeof figures.batting;

/** How each figure is headed, named and explained. A pitcher's H is not a batter's. */
export function useTerms(role: StatRole): Record<TermName, Term> {
    const { i18n } = useTranslation();
    // Straight from the bundle: a table asks for a hundred of these at a time.
    return i18n.getResource(i18n.resolvedLanguage ?? 'en', 'translation', `figures.${role}`);
}
