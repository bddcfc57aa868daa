import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TappableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** A button, unless given another role, that dims while it is pressed or disabled. */
export default function Tappable({ style, ...pressable }: TappableProps): ReactElement {
    return (
        <Pressable role="button" style={({ pressed }) => [style, (pressed || pressable.disabled) && styles.dim]} {...pressable} />
    );
}

const styles = StyleSheet.create({
    dim: { opacity: 0.55 },
});
