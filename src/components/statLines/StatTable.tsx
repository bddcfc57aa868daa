import { useRef, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { Icon, Label, Tappable } from '@/components/common';
import type { StatRole } from '@/domain';
import { useIsTablet, useOwnSwipes, useReducedMotion } from '@/hooks';
import { t } from '@/locales';
import { MIN_TARGET, space, useAppTheme } from '@/styles';
import Explanation from './Explanation';
import { layOutTable, nextStop } from './tableLayout';
import TableRow, { type StatRow } from './TableRow';
import { termsOf, type TermName } from './terms';
import { usePinnedColumn, WEB_SNAP_POINT, webSnapping } from './usePinnedColumn';

interface StatTableProps {
    /** Names the table to a screen reader. */
    label: string;
    role: StatRole;
    columns: readonly TermName[];
    /** The column that a fan reads first, in bold. */
    keyColumn?: TermName;
    /** The last of the columns that should need no swipe. */
    lastEssential?: TermName;
    rows: StatRow[];
    minHeadingWidth?: number;
}

/** What a page and a panel take from a phone's width, so that the first frame is already right. */
const PAGE_MARGINS = 2 * (space.tight + space.lg - space.xs);

/** Figures by row. The headings of the rows stay in view while the columns scroll, and a column's heading explains it. */
export default function StatTable(props: StatTableProps): ReactElement {
    const { label, role, columns, keyColumn, lastEssential, rows, minHeadingWidth = 112 } = props;
    const { colors, palette } = useAppTheme();
    const window = useWindowDimensions();
    const isStill = useReducedMotion();
    const firstGuess = window.width / (useIsTablet() ? 2 : 1) - PAGE_MARGINS;
    const [width, setWidth] = useState(firstGuess);
    const [explained, setExplained] = useState<TermName>();
    const scroller = useRef<ScrollView>(null);
    useOwnSwipes(scroller);
    const { pinned, scrollHandlers, currentOffset } = usePinnedColumn();
    const allTerms = termsOf(role);
    const terms = columns.map((name) => allTerms[name]);
    const content = {
        headings: terms.map(({ short }) => short),
        rows: rows.map(({ cells }) => cells),
        minHeadingWidth,
        essentialColumns: lastEssential && columns.indexOf(lastEssential) + 1,
    };
    const layout = layOutTable(content, width, Math.min(window.fontScale, 2));
    const scrollRange = layout.stops.at(-1) ?? 0;

    const handleMore = (): void => scroller.current?.scrollTo({ x: nextStop(layout, width, currentOffset()), animated: !isStill });

    return (
        <Animated.ScrollView
            ref={scroller}
            horizontal
            bounces={false}
            overScrollMode="never"
            // A table that fits leaves the gesture to the tabs.
            scrollEnabled={scrollRange > 0}
            snapToOffsets={layout.stops}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={1}
            {...scrollHandlers}
            onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
            style={[styles.scroller, webSnapping(layout.headingWidth)]}
        >
            <View role="table" aria-label={label} style={{ width: width + scrollRange }}>
                <View role="row" style={styles.head}>
                    <Animated.View
                        role={scrollRange > 0 ? 'columnheader' : 'cell'}
                        style={[styles.corner, { width: layout.headingWidth, backgroundColor: colors.surface }, pinned]}
                    >
                        {scrollRange > 0 && (
                            <Tappable aria-label={t('figures.moreColumns')} onPress={handleMore} style={styles.more}>
                                <Label size={12} weight="semibold" color={palette.accent}>
                                    {t('figures.more')}
                                </Label>
                                <Icon name="chevronRight" size={14} color={palette.accent} />
                            </Tappable>
                        )}
                    </Animated.View>
                    {columns.map((name, column) => (
                        <View key={name} role="columnheader" style={[{ width: layout.columnWidths[column] }, WEB_SNAP_POINT]}>
                            <Tappable
                                aria-expanded={name === explained}
                                accessibilityHint={t('figures.explainHint')}
                                hitSlop={space.sm}
                                onPress={() => setExplained(name === explained ? undefined : name)}
                                style={styles.columnHeading}
                            >
                                <Label size={11} weight="bold" muted color={name === explained ? palette.accent : undefined}>
                                    {allTerms[name].short}
                                </Label>
                            </Tappable>
                        </View>
                    ))}
                </View>
                {explained && (
                    <View role="row">
                        <Animated.View role="cell" style={[{ width }, pinned]}>
                            <Explanation term={allTerms[explained]} />
                        </Animated.View>
                    </View>
                )}
                {rows.map((row) => (
                    <TableRow
                        key={row.key}
                        {...{ row, terms, layout, width, pinned }}
                        keyColumn={keyColumn ? columns.indexOf(keyColumn) : -1}
                    />
                ))}
            </View>
        </Animated.ScrollView>
    );
}

const HEAD_PADDING = { minHeight: MIN_TARGET, paddingBottom: space.sm };

const styles = StyleSheet.create({
    // Reaches into the panel's padding, so that a marked row has a margin around its text, and up, so that tall targets look compact.
    scroller: { flexGrow: 0, marginHorizontal: -space.xs, marginTop: -space.xl },
    head: { flexDirection: 'row' },
    corner: { zIndex: 1, alignItems: 'flex-start', justifyContent: 'flex-end', marginTop: space.xl },
    more: { ...HEAD_PADDING, flexDirection: 'row', alignItems: 'flex-end', marginTop: -space.xl, paddingHorizontal: space.xs },
    columnHeading: { ...HEAD_PADDING, flexGrow: 1, alignItems: 'flex-end', justifyContent: 'flex-end', paddingRight: space.xs },
});
