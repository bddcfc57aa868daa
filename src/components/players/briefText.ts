import { figureIn, type FigureName, type Figures, type StatRole } from '@/domain';
import { t } from '@/locales';

/** A season in two figures. */
export function briefText(role: StatRole, line: Figures | undefined): string {
    const of = (name: FigureName): string => figureIn(name, line);
    return t(`players.brief.${role}`, { avg: of('avg'), hr: of('hr'), era: of('era'), record: of('record') });
}
