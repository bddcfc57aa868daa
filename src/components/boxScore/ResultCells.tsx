import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Tappable } from '@/components/common';
import { OutcomeCell, useOpenPlayer } from '@/components/players';
import type { PlateAppearance } from '@/domain';
import { space } from '@/styles';

interface ResultCellsProps {
    playerId: string;
    appearances: PlateAppearance[];
}

/** A batter's results in order. A tap opens his sheet, where each is spelled out. */
function ResultCells({ playerId, appearances }: ResultCellsProps): ReactElement {
    const openPlayer = useOpenPlayer();
    return (
        <Tappable onPress={() => openPlayer?.(playerId, 'batting')} style={styles.cells}>
            {appearances.map((appearance) => (
                <OutcomeCell key={appearance.id} plateAppearance={appearance} showsInning />
            ))}
        </Tappable>
    );
}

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

export default memo(ResultCells, (a, b) => a.playerId === b.playerId && shallowEqual(a.appearances, b.appearances));
