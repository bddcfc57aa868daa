import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/common';
import { FIELD_POSITIONS, type FieldPosition } from '@/domain';
import { t } from '@/locales';
import { radius, useAppTheme } from '@/styles';
import Key from './Key';
import KeyRow, { KEY_GAP } from './KeyRow';

/** As they stand, seen from behind home. */
const ROWS: { positions: FieldPosition[]; inset: `${number}%` }[] = [
    { positions: ['LF', 'CF', 'RF'], inset: '6%' },
    { positions: ['3B', 'SS', '2B', '1B'], inset: '2%' },
    { positions: ['P', 'C'], inset: '24%' },
];

const numberOf = (position: FieldPosition): string => String(FIELD_POSITIONS.indexOf(position) + 1);

interface FielderKeysProps {
    chosen?: FieldPosition[];
    onPress: (position: FieldPosition) => void;
}

export default function FielderKeys({ chosen = [], onPress }: FielderKeysProps): ReactElement {
    const { palette } = useAppTheme();
    return (
        <View style={[styles.field, { backgroundColor: palette.field.grass }]}>
            {ROWS.map(({ positions, inset }) => (
                <KeyRow key={inset} style={[styles.row, { marginHorizontal: inset }]}>
                    {positions.map((position) => (
                        <Key
                            key={position}
                            aria-label={t(`players.positionName.${position}`)}
                            caption={numberOf(position)}
                            label={t(`players.position.${position}`)}
                            tone={chosen.includes(position) ? 'main' : 'plain'}
                            onPress={() => onPress(position)}
                        />
                    ))}
                </KeyRow>
            ))}
            {chosen.length > 1 && (
                <Tag numberOfLines={1} style={styles.relay}>
                    {chosen.map(numberOf).join('-')}
                </Tag>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { flexGrow: 3, justifyContent: 'space-evenly', gap: KEY_GAP, borderRadius: radius.row, paddingVertical: 2 },
    relay: { position: 'absolute', left: KEY_GAP, bottom: KEY_GAP, maxWidth: '22%' },
    row: { flexGrow: 1, maxHeight: 72 },
});
