import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/locales';
import { useAppTheme } from '@/styles';
import Label from './Label';

const ROWS = [
    { letter: 'B', field: 'balls', lamp: 'ball', places: [1, 2, 3] },
    { letter: 'S', field: 'strikes', lamp: 'strike', places: [1, 2] },
    { letter: 'O', field: 'outs', lamp: 'out', places: [1, 2] },
] as const;

interface CountLampsProps {
    balls: number;
    strikes: number;
    outs: number;
    onScoreboard?: boolean;
}

export default function CountLamps({ onScoreboard, ...count }: CountLampsProps): ReactElement {
    const { lamps, scoreboard } = useAppTheme().palette;
    const unlit = onScoreboard ? scoreboard.unlit : lamps.unlit;
    return (
        <View accessible role="img" aria-label={t('common.count', count)}>
            {ROWS.map(({ letter, field, lamp, places }) => (
                <View key={letter} style={styles.row}>
                    <Label
                        size={11}
                        weight="bold"
                        muted
                        color={onScoreboard ? scoreboard.text : undefined}
                        allowFontScaling={false}
                        style={styles.letter}
                    >
                        {letter}
                    </Label>
                    {places.map((place) => (
                        <View key={place} style={[styles.lamp, { backgroundColor: place <= count[field] ? lamps[lamp] : unlit }]} />
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
    letter: { width: 11, lineHeight: 15 },
    lamp: { width: 10, height: 10, borderRadius: 5 },
});
