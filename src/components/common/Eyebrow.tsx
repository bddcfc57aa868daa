import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Label, { type LabelProps } from './Label';

export default function Eyebrow({ style, ...label }: LabelProps): ReactElement {
    return <Label size={11} weight="bold" muted style={[styles.eyebrow, style]} {...label} />;
}

const styles = StyleSheet.create({
    eyebrow: { letterSpacing: 0.6, textTransform: 'uppercase' },
});
