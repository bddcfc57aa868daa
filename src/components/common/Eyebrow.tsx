import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { language } from '@/locales';
import Label, { type LabelProps } from './Label';

export default function Eyebrow({ style, ...label }: LabelProps): ReactElement {
    // Japanese has no capitals, and would only lose the small letter in DeNA.
    const textTransform = language === 'ja' ? 'none' : 'uppercase';
    return <Label size={11} weight="bold" muted style={[styles.eyebrow, { textTransform }, style]} {...label} />;
}

const styles = StyleSheet.create({
    eyebrow: { letterSpacing: 0.6 },
});
