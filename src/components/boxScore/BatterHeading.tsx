import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/common';
import { PlayerName } from '@/components/players';
import type { Player, Position } from '@/domain';

interface BatterHeadingProps {
    player: Player | undefined;
    order: number | null;
    isSubstitute: boolean;
    positions: Position[];
}

function BatterHeading({ player, order, isSubstitute, positions }: BatterHeadingProps): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            {order !== null && (
                <Label size={12} weight="bold" muted style={isSubstitute ? styles.substitute : styles.order}>
                    {isSubstitute ? '' : order}
                </Label>
            )}
            <PlayerName player={player} standalone numberOfLines={2} />
            <Label size={11} muted numberOfLines={1} style={styles.positions}>
                {positions.map((position) => t(`players.position.${position}`)).join(t('boxScore.positionSeparator'))}
            </Label>
        </>
    );
}

export default memo(BatterHeading);

const styles = StyleSheet.create({
    order: { minWidth: 10 },
    substitute: { minWidth: 20 },
    // Gives way before the name does.
    positions: { flex: 1, marginLeft: 2 },
});
