import { useEffect, useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FilterPills, Icon } from '@/components/common';

/** Pills on one line. Where they don't fit, an arrow says so, and the line scrolls to the chosen one. */
export default function PillStrip<Value extends string | number>(props: ComponentProps<typeof FilterPills<Value>>): ReactElement {
    const scroller = useRef<ScrollView>(null);
    const [width, setWidth] = useState(Infinity);
    const [pillsWidth, setPillsWidth] = useState(0);
    const overflows = pillsWidth > width + 1;
    const middleOfChosen =
        (pillsWidth * (props.options.findIndex(({ value }) => value === props.value) + 0.5)) / props.options.length;
    useEffect(() => {
        if (overflows) scroller.current?.scrollTo({ x: Math.max(0, middleOfChosen - width / 2), animated: false });
    }, [overflows, middleOfChosen, width]);

    return (
        <View style={styles.strip}>
            <ScrollView
                ref={scroller}
                horizontal
                showsHorizontalScrollIndicator={false}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                onContentSizeChange={(contentWidth) => setPillsWidth(contentWidth)}
                style={styles.scroller}
            >
                <FilterPills {...props} />
            </ScrollView>
            {overflows && (
                <View>
                    <Icon name="chevronRight" size={14} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    // Above a table's headings, whose targets reach up this far.
    strip: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', zIndex: 1 },
    scroller: { flexGrow: 0 },
});
