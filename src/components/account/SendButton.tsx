import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from 'react-native-paper';
import { Notice } from '@/components/common';
import { useIsOnline } from '@/hooks';
import { t } from '@/locales';
import type { ApiProblem } from '@/state';
import { MIN_TARGET, space } from '@/styles';
import { useSending } from './useSending';

interface SendButtonProps {
    label: string;
    /** Shown when `onSend` resolves to a problem. */
    failure: string;
    disabled?: boolean;
    onSend: () => Promise<ApiProblem | undefined>;
}

export default function SendButton({ label, failure, disabled, onSend }: SendButtonProps): ReactElement {
    const isOnline = useIsOnline();
    const { isSending, hasFailed, send } = useSending(onSend);
    return (
        <View style={styles.stack}>
            {(!isOnline || hasFailed) && <Notice icon="alert">{isOnline ? failure : t('common.offline')}</Notice>}
            <Button mode="contained" disabled={disabled} loading={isSending} onPress={send} contentStyle={styles.button}>
                {label}
            </Button>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: space.md },
    button: { minHeight: MIN_TARGET },
});
