import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from 'react-native-paper';
import { t } from '@/locales';
import { MIN_TARGET, space, useAppTheme } from '@/styles';
import Icon from './Icon';
import type { IconName } from './iconPaths';
import Label from './Label';

interface PlaceholderProps {
    kind?: 'empty' | 'loading' | 'error';
    title?: string;
    detail?: string;
    icon?: IconName;
    action?: { label: string; onPress: () => void };
}

/** Stands where there is nothing to show, and says what to do next. */
export default function Placeholder({ kind = 'empty', title, detail, icon, action }: PlaceholderProps): ReactElement {
    const { colors } = useAppTheme();
    const isError = kind === 'error';
    return (
        <View style={styles.placeholder}>
            {kind === 'loading' ? (
                <ActivityIndicator size="large" color={colors.primary} accessibilityLabel={t('common.loading')} />
            ) : (
                <Icon name={icon ?? (isError ? 'alert' : 'ball')} size={56} color={isError ? colors.error : colors.outline} />
            )}
            {title && (
                <Label size={16} weight="semibold" align="center">
                    {title}
                </Label>
            )}
            {detail && (
                <Label muted align="center" style={styles.detail}>
                    {detail}
                </Label>
            )}
            {action && (
                <Button mode="contained" onPress={action.onPress} contentStyle={styles.button}>
                    {action.label}
                </Button>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    placeholder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xxl },
    detail: { maxWidth: 280 },
    button: { minHeight: MIN_TARGET },
});
