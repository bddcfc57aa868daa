import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FilterPills } from '@/components/common';

/** Pills on one line, which scrolls where they don't fit. */
export default function PillStrip<Value extends string | number>(props: ComponentProps<typeof FilterPills<Value>>): ReactElement {
    return (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
            <FilterPills {...props} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    // Above a table's headings, whose targets reach up this far.
    strip: { flexGrow: 0, zIndex: 1 },
});
