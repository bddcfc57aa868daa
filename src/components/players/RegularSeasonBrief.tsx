import type { ReactElement } from 'react';
import { Footnote } from '@/components/statLines';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import { briefText } from './briefText';
import type { RoleProps } from './roleProps';

/** Goes beside a postseason's figures. Nothing in any other game, or with too little of that season on record. */
export default function RegularSeasonBrief({ scored, playerId, role }: RoleProps): ReactElement | null {
    const line = useStatLines(scored, 'regular').lineOf(playerId, role);
    if (!line) return null;
    return <Footnote>{t('players.brief.named', { span: t('figures.phase.regular'), brief: briefText(role, line) })}</Footnote>;
}
