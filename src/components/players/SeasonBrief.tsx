import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/components/statLines';
import { figureOf } from '@/domain';
import { useStatLines } from '@/hooks';
import type { RoleProps } from './roleProps';

const FIGURES = ['avg', 'hr', 'era', 'record'] as const;

/** A season in two figures, to go beside a name. */
export default function SeasonBrief({ scored, playerId, role }: RoleProps): ReactElement {
    const { t } = useTranslation();
    const line = useStatLines(scored, 'season').lineOf(playerId, role);
    const brief = t(`players.brief.${role}`, Object.fromEntries(FIGURES.map((name) => [name, figureOf(name, line?.values)])));
    return <Footnote>{line?.partial ? t('players.brief.partial', { brief, games: line.partial.games }) : brief}</Footnote>;
}
