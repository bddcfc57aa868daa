import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from 'react-native-paper';
import { Notice } from '@/components/common';
import { useIsOnline } from '@/hooks';
import { t } from '@/locales';
import { MIN_TARGET, space } from '@/styles';

interface SendButtonProps {
    label: string;
    /** Shown when the mutation has failed. */
    failure: string;
    mutation: { isLoading: boolean; isError: boolean };
    disabled?: boolean;
    /** Not called offline, nor while the mutation is under way. */
    onSend: () => void;
}

export default function SendButton({ label, failure, mutation, disabled, onSend }: SendButtonProps): ReactElement {
    const isOnline = useIsOnline();
    const handlePress = (): void => {
        if (isOnline && !mutation.isLoading) onSend();
    };
    return (
        <View style={styles.stack}>
            {(!isOnline || mutation.isError) && <Notice icon="alert">{isOnline ? failure : t('common.offline')}</Notice>}
            <Button
                mode="contained"
                disabled={disabled}
                loading={mutation.isLoading}
                onPress={handlePress}
                contentStyle={styles.button}
            >
                {label}
            </Button>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: space.md },
    button: { minHeight: MIN_TARGET },
});
