import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { followsRegularSeason } from '@/domain';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import Brief from './Brief';
import RegularSeasonBrief from './RegularSeasonBrief';
import type { RoleProps } from './roleProps';

/** A season in two figures, to go beside a name. One with no at-bat or out in it is left out. */
export default function SeasonBrief({ scored, playerId, role }: RoleProps): ReactElement {
    const line = useStatLines(scored, 'season').lineOf(playerId, role);
    const { game } = scored;
    return (
        <View style={styles.briefs}>
            {line && Boolean(line.values.ab ?? line.values.outs) && (
                <Brief
                    role={role}
                    line={line}
                    span={followsRegularSeason(game) ? t(`figures.phase.${game.phase}`) : undefined}
                    note={line.partial && t('players.brief.partial', line.partial)}
                />
            )}
            <RegularSeasonBrief scored={scored} playerId={playerId} role={role} />
        </View>
    );
}

const styles = StyleSheet.create({
    briefs: { flexShrink: 1 },
});
