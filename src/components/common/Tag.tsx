import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useAppTheme, type Tone } from '@/styles';
import Label, { type LabelProps } from './Label';

interface TagProps extends LabelProps {
    tone?: Tone;
}

export default function Tag({ tone = 'neutral', style, ...label }: TagProps): ReactElement {
    const { fill, text } = useAppTheme().palette[tone];
    return <Label size={11} weight="bold" color={text} style={[styles.tag, { backgroundColor: fill }, style]} {...label} />;
}

const styles = StyleSheet.create({
    tag: { borderRadius: radius.tag, paddingHorizontal: space.sm, paddingVertical: 2, overflow: 'hidden' },
});
