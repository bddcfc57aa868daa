import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Heading from './Heading';
import KeyRow, { KEY_GAP } from './KeyRow';

const TALLEST_ROW = 76;

interface KeyGridProps {
    title?: string;
    columns: number;
    children: ReactElement[];
}

/** Rows of keys that share whatever height there is to spare, and keep to the bottom, near the thumb. */
export default function KeyGrid({ title, columns, children }: KeyGridProps): ReactElement {
    const rows = Array.from({ length: Math.ceil(children.length / columns) }, (_, row) =>
        children.slice(row * columns, (row + 1) * columns)
    );
    return (
        <View style={[styles.grid, { flexGrow: rows.length }]}>
            {title && <Heading>{title}</Heading>}
            {rows.map((keys, row) => (
                <KeyRow key={row} style={styles.row}>
                    {keys}
                </KeyRow>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { justifyContent: 'flex-end', gap: KEY_GAP },
    row: { flexGrow: 1, maxHeight: TALLEST_ROW },
});
