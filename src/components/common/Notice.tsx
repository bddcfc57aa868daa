import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET, radius, space, useAppTheme, type Tone } from '@/styles';
import Icon from './Icon';
import type { IconName } from './iconPaths';
import Label from './Label';
import Tappable from './Tappable';

interface NoticeProps {
    children: ReactNode;
    tone?: Tone;
    icon?: IconName;
    action?: { label: string; onPress: () => void };
    style?: StyleProp<ViewStyle>;
}

export default function Notice({ children, tone = 'warning', icon, action, style }: NoticeProps): ReactElement {
    const { fill, text, border } = useAppTheme().palette[tone];
    return (
        <View role="status" aria-live="polite" style={[styles.notice, { backgroundColor: fill, borderColor: border }, style]}>
            {icon && <Icon name={icon} size={16} color={text} />}
            <Label size={13} weight="medium" color={text} style={styles.message}>
                {children}
            </Label>
            {action && (
                <Tappable onPress={action.onPress} style={styles.action}>
                    <Label size={13} weight="bold" color={text}>
                        {action.label}
                    </Label>
                </Tappable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        borderRadius: radius.row,
        borderWidth: 1,
        paddingHorizontal: space.lg,
    },
    message: { flex: 1, paddingVertical: space.md },
    action: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
});
