import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import { PlayerName } from '@/components/players';
import type { Player, Position } from '@/domain';
import { positionsText, t } from '@/locales';
import { space } from '@/styles';

interface BatterHeadingProps {
    player: Player | undefined;
    order: number | null;
    isSubstitute: boolean;
    positions: Position[];
}

function BatterHeading({ player, order, isSubstitute, positions }: BatterHeadingProps): ReactElement {
    const played = positionsText(positions);
    return (
        <>
            {order !== null && (
                <Label size={12} weight="bold" muted style={isSubstitute ? styles.substitute : styles.order}>
                    {isSubstitute ? '' : order}
                </Label>
            )}
            <View style={styles.who}>
                {played !== '' && (
                    <Label size={11} weight="semibold" muted style={styles.positions}>
                        {t('boxScore.positions', { played })}
                    </Label>
                )}
                <PlayerName player={player} standalone />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    order: { minWidth: 10 },
    substitute: { minWidth: 20 },
    who: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
    positions: { minWidth: 16 },
});

export default memo(BatterHeading);
