import type { StatRole } from '@/domain';
import { i18n, language } from '@/locales';
import type figures from '@/locales/en/figures';
import type { Term } from '@/locales/term';

export type TermName = keyof typeof figures.batting;

/** How each figure is headed, named and explained. A pitcher's H is not a batter's. */
export function termsOf(role: StatRole): Record<TermName, Term> {
    // Read from the locale bundle rather than through `t`, since a table asks for a hundred at a time.
    return i18n.getResource(language, 'translation', `figures.${role}`);
}
