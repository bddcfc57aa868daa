import type { ReactElement } from 'react';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import Brief from './Brief';
import type { RoleProps } from './roleProps';

/** Goes beside a postseason's figures. Nothing in any other game, or with too little of that season on record. */
export default function RegularSeasonBrief({ scored, playerId, role }: RoleProps): ReactElement | null {
    const line = useStatLines(scored, 'regular').lineOf(playerId, role);
    return line ? <Brief role={role} line={line} span={t('players.brief.regular')} /> : null;
}
