import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Label, { type LabelProps } from './Label';

export default function Eyebrow({ style, ...label }: LabelProps): ReactElement {
    // Japanese has no capitals, and would only lose the small letter in DeNA.
    const textTransform = useTranslation().i18n.language === 'ja' ? 'none' : 'uppercase';
    return <Label size={11} weight="bold" muted style={[styles.eyebrow, { textTransform }, style]} {...label} />;
}

const styles = StyleSheet.create({
    eyebrow: { letterSpacing: 0.6 },
});
