import type { ReactElement } from 'react';
import { Footnote } from '@/components/statLines';
import { figureOf, type FigureName } from '@/domain';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import type { RoleProps } from './roleProps';

/** A season in two figures, to go beside a name. */
export default function SeasonBrief({ scored, playerId, role }: RoleProps): ReactElement {
    const line = useStatLines(scored, 'season').lineOf(playerId, role);
    const of = (name: FigureName): string => figureOf(name, line?.values);
    const brief = t(`players.brief.${role}`, { avg: of('avg'), hr: of('hr'), era: of('era'), record: of('record') });
    return <Footnote>{line?.partial ? t('players.brief.partial', { brief, games: line.partial.games }) : brief}</Footnote>;
}
