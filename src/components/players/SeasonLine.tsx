import type { ReactElement } from 'react';
import { playerIn } from '@/domain';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import Footnote from '../common/Footnote';
import RegularSeasonBrief from './RegularSeasonBrief';
import type { RoleProps } from './roleProps';
import SeasonFigures from './SeasonFigures';

/** His season as of this moment of a game. */
export default function SeasonLine({ scored, playerId, role }: RoleProps): ReactElement {
    const { status, lineOf } = useStatLines(scored, 'season');
    const { game, teams } = scored;
    // A replay has today's date and the figures of another day, so it has no table to be ranked in.
    const team = game.isReplay ? undefined : teams.find(({ id }) => id === playerIn(scored, playerId)?.teamId);
    return (
        <SeasonFigures
            title={t(`figures.season.${game.phase}`)}
            {...{ playerId, role, status, team }}
            aside={<Footnote>{game.isFarm ? `${game.season} · ${t('common.farm')}` : String(game.season)}</Footnote>}
            setting={game}
            line={lineOf(playerId, role)}
            date={game.date}
        >
            <RegularSeasonBrief scored={scored} playerId={playerId} role={role} />
        </SeasonFigures>
    );
}
