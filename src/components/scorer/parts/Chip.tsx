import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/styles';
import Key from './Key';

/** A key as wide as its words, for a `Wrap`. */
export default function Chip(key: ComponentProps<typeof Key>): ReactElement {
    return <Key size={13} style={styles.chip} {...key} />;
}

const styles = StyleSheet.create({
    chip: { flexGrow: 0, maxWidth: '100%', paddingHorizontal: space.lg },
});
