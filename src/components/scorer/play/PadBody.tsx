import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/styles';
import { KEY_GAP } from '../parts';

interface PadBodyProps {
    /** Sentences need more room between them than keys do. */
    isText?: boolean;
    children: ReactNode;
}

/** The room between the names and the bottom row. It scrolls only where a window is shorter than any phone's, or a list is long. */
export default function PadBody({ isText, children }: PadBodyProps): ReactElement {
    return (
        <ScrollView
            testID="pad"
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, isText && styles.text]}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    body: { flexGrow: 1, gap: KEY_GAP },
    text: { gap: space.tight, padding: space.xs },
});
