import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, Panel } from '@/components/common';
import { space, SPREAD_ROW } from '@/styles';

interface SectionProps {
    title: string;
    /** Opposite the title: a name, or pills. */
    aside?: ReactNode;
    children: ReactNode;
    testID?: string;
}

export default function Section({ title, aside, children, testID }: SectionProps): ReactElement {
    return (
        <Panel testID={testID} style={styles.panel}>
            <View style={styles.head}>
                <Eyebrow role="heading" aria-level={2}>
                    {title}
                </Eyebrow>
                {aside}
            </View>
            {children}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { gap: space.md },
    // Above a table's headings, whose targets reach up this far.
    head: { ...SPREAD_ROW, zIndex: 1 },
});
