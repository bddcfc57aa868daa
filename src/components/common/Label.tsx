import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle, type ViewProps } from 'react-native';
import { useAppTheme } from '@/styles';

const WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export interface LabelProps extends TextProps {
    'aria-live'?: ViewProps['aria-live'];
    size?: number;
    weight?: keyof typeof WEIGHTS;
    muted?: boolean;
    /** A colour of the theme. */
    color?: string;
    align?: TextStyle['textAlign'];
}

/** The app's text. A label inside another does not inherit: give it its own size. */
export default function Label({ size = 14, weight = 'regular', muted, color, align, style, ...text }: LabelProps): ReactElement {
    const { colors } = useAppTheme();
    const look: TextStyle = {
        fontSize: size,
        fontWeight: WEIGHTS[weight],
        color: color ?? (muted ? colors.onSurfaceVariant : colors.onSurface),
        textAlign: align,
    };
    // On a phone, only a `View` turns `aria-live` into this.
    const liveRegion = text['aria-live'] === 'off' ? 'none' : text['aria-live'];
    return <Text maxFontSizeMultiplier={2} accessibilityLiveRegion={liveRegion} style={[styles.text, look, style]} {...text} />;
}

const styles = StyleSheet.create({
    text: { fontVariant: ['tabular-nums'] },
});
