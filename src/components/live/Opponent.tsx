import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Tag } from '@/components/common';
import { PlayerName } from '@/components/players';
import { playerIn, type StatRole } from '@/domain';
import { t } from '@/locales';
import { space } from '@/styles';
import { pitchCountAt, type ShownAtBatProps } from './shownAtBat';

/** The pitcher with his count, or the batter with his place in the order. */
export default function Opponent({ scored, shownAtBat, statRole }: ShownAtBatProps & { statRole: StatRole }): ReactElement {
    const { batterId, pitcherId, slot, isPinch } = shownAtBat.plateAppearance;
    const isPitcher = statRole === 'pitching';
    return (
        <View style={styles.name}>
            <Label size={12} weight="semibold" muted style={styles.role}>
                {isPitcher ? t('live.pitching') : t(isPinch ? 'live.pinchHitting' : 'live.batting', { slot })}
            </Label>
            <PlayerName
                player={playerIn(scored, isPitcher ? pitcherId : batterId)}
                role={statRole}
                size={16}
                numberOfLines={1}
                standalone
            />
            {isPitcher && <Tag tone="info">{t('players.pitchCount', { count: pitchCountAt(scored, shownAtBat) })}</Tag>}
        </View>
    );
}

const styles = StyleSheet.create({
    name: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
    role: { minWidth: 24 },
});
