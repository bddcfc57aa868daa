import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Tappable } from '@/components/common';
import { OutcomeCell, useOpenPlayer } from '@/components/players';
import type { PlateAppearance } from '@/domain';
import { space } from '@/styles';

interface TurnCellsProps {
    playerId: string;
    turns: PlateAppearance[];
}

/** A batter's results in turn. A tap opens his sheet, where each is spelled out. */
function TurnCells({ playerId, turns }: TurnCellsProps): ReactElement {
    const openPlayer = useOpenPlayer();
    return (
        <Tappable onPress={() => openPlayer?.(playerId, 'batting')} style={styles.cells}>
            {turns.map((turn) => (
                <OutcomeCell key={turn.id} plateAppearance={turn} showsInning />
            ))}
        </Tappable>
    );
}

export default memo(TurnCells, (a, b) => a.playerId === b.playerId && shallowEqual(a.turns, b.turns));

const styles = StyleSheet.create({
    cells: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: space.xs,
        columnGap: space.sm,
        paddingLeft: 14,
        paddingVertical: 13,
        marginVertical: -13,
    },
});
