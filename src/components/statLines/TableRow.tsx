import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import type { Term } from '@/locales/term';
import { space, useAppTheme } from '@/styles';
import type { TableLayout } from './tableLayout';
import type { PinnedStyle } from './usePinnedColumn';

export interface StatRow {
    key: string;
    heading: ReactNode;
    /** One for each column. */
    cells: string[];
    /** Under the figures, as wide as the table. It does not scroll. */
    detail?: ReactNode;
    look?: 'marked' | 'total';
}

interface TableRowProps {
    row: StatRow;
    terms: Term[];
    layout: TableLayout;
    width: number;
    keyColumn: number;
    pinned: PinnedStyle;
}

export default function TableRow({ row, terms, layout, width, keyColumn, pinned }: TableRowProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const backgroundColor = row.look === 'marked' ? palette.warning.fill : colors.surface;
    const isTotal = row.look === 'total';
    return (
        <View role="row" style={[styles.row, { backgroundColor, borderColor: isTotal ? colors.outline : colors.outlineVariant }]}>
            <View style={styles.line}>
                <Animated.View role="rowheader" style={[styles.heading, { width: layout.headingWidth, backgroundColor }, pinned]}>
                    {typeof row.heading === 'string' ? (
                        <Label weight={row.look ? 'bold' : 'regular'} style={styles.text}>
                            {row.heading}
                        </Label>
                    ) : (
                        row.heading
                    )}
                </Animated.View>
                {row.cells.map((text, column) => (
                    <Label
                        key={column}
                        role="cell"
                        aria-label={`${terms[column]?.name} ${text}`}
                        align="right"
                        muted={text === '0' && !isTotal}
                        weight={isTotal || (column === keyColumn && text !== '0') ? 'bold' : 'regular'}
                        style={[styles.figure, { width: layout.columnWidths[column] }]}
                    >
                        {text}
                    </Label>
                ))}
            </View>
            {Boolean(row.detail) && (
                <Animated.View role="cell" style={[styles.detail, { width }, pinned]}>
                    {row.detail}
                </Animated.View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { borderTopWidth: StyleSheet.hairlineWidth, paddingVertical: space.md },
    line: { flexDirection: 'row', alignItems: 'center' },
    heading: { zIndex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.xs },
    text: { flexShrink: 1 },
    figure: { paddingRight: space.xs },
    detail: { paddingTop: space.xs, paddingHorizontal: space.xs },
});
