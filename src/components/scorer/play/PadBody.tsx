import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KEY_GAP } from '../parts';

/** The room between the names and the bottom row. It scrolls only where a window is shorter than any phone's, or a list is long. */
export default function PadBody({ children }: { children: ReactNode }): ReactElement {
    return (
        <ScrollView
            testID="pad"
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    body: { flexGrow: 1, gap: KEY_GAP },
});
