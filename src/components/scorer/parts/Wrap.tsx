import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow } from '@/components/common';
import { KEY_GAP } from './KeyRow';

/** Keys as wide as their words, in as many lines as they need. */
export default function Wrap({ title, children }: { title?: string; children: ReactNode }): ReactElement {
    return (
        <View role="group" aria-label={title} style={styles.group}>
            {title && <Eyebrow>{title}</Eyebrow>}
            <View style={styles.keys}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: KEY_GAP },
    keys: { flexDirection: 'row', flexWrap: 'wrap', gap: KEY_GAP },
});
