import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label, Tappable } from '@/components/common';
import { MIN_TARGET, radius, useAppTheme, type AppTheme, type Tint } from '@/styles';
import { claimTap } from './doubleTap';

export type KeyTone = 'plain' | 'main' | 'quiet' | 'ball' | 'strike' | 'foul' | 'hit' | 'danger' | 'warning';

interface KeyProps extends Omit<ComponentProps<typeof Tappable>, 'children'> {
    label: string;
    /** Small, above the label. */
    caption?: string;
    tone?: KeyTone;
    size?: number;
    /** Makes it a switch, unless it has another role. */
    isOn?: boolean;
}

const LARGEST_TEXT = 1.2;

function tintOf({ colors, palette }: AppTheme, tone: KeyTone): Tint {
    if (tone === 'plain') return { fill: colors.surface, text: colors.onSurface, border: colors.outline };
    if (tone === 'main') return { fill: colors.primary, text: colors.onPrimary, border: colors.primary };
    if (tone === 'quiet')
        return { fill: colors.primaryContainer, text: colors.onPrimaryContainer, border: colors.primaryContainer };
    if (tone === 'ball' || tone === 'strike') return { ...palette.pitch[tone], border: palette.pitch[tone].fill };
    return tone === 'foul' ? palette.pitch.foul : palette[tone];
}

/** One key of the scorer's pad. */
export default function Key(props: KeyProps): ReactElement {
    const { label, caption, tone = 'plain', size = 14, isOn, onPress, style, ...tappable } = props;
    const { fill, text, border } = tintOf(useAppTheme(), isOn ? 'main' : tone);
    const words = { color: text, align: 'center', maxFontSizeMultiplier: LARGEST_TEXT } as const;
    return (
        <Tappable
            {...(isOn !== undefined && { role: 'switch', 'aria-checked': isOn })}
            style={[styles.key, { backgroundColor: fill, borderColor: border }, style]}
            onPress={(event) => claimTap(label, event) && onPress?.(event)}
            {...tappable}
        >
            {caption && (
                <Label size={11} numberOfLines={1} {...words}>
                    {caption}
                </Label>
            )}
            <Label size={size} weight="bold" numberOfLines={caption ? 1 : 2} {...words}>
                {label}
            </Label>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    key: {
        minHeight: MIN_TARGET,
        minWidth: MIN_TARGET,
        flexGrow: 1,
        justifyContent: 'center',
        borderRadius: radius.row,
        borderWidth: 1,
    },
});
