import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Footnote } from '@/components/statLines';
import { followsRegularSeason } from '@/domain';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import { briefText } from './briefText';
import RegularSeasonBrief from './RegularSeasonBrief';
import type { RoleProps } from './roleProps';

/** A season in two figures, to go beside a name. One with no at-bat or out in it is left out. */
export default function SeasonBrief({ scored, playerId, role }: RoleProps): ReactElement {
    const line = useStatLines(scored, 'season').lineOf(playerId, role);
    const { game } = scored;
    const figures = briefText(role, line);
    const brief = followsRegularSeason(game)
        ? t('players.brief.named', { span: t(`figures.phase.${game.phase}`), brief: figures })
        : figures;
    return (
        <View>
            {line && Boolean(line.values.ab ?? line.values.outs) && (
                <Footnote>{line.partial ? t('players.brief.partial', { brief, games: line.partial.games }) : brief}</Footnote>
            )}
            <RegularSeasonBrief scored={scored} playerId={playerId} role={role} />
        </View>
    );
}
