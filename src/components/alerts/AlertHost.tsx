import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Label, Tappable } from '@/components/common';
import { t } from '@/locales';
import { radius, space, useAppTheme } from '@/styles';
import { openAlert, usePush, type PushMessage } from './usePush';
import { useReminders } from './useReminders';

const SHOWN_MS = 8000;
const MOST_SHOWN = 3;

/** Runs alerts for the whole app, and draws them where the system does not. */
export default function AlertHost(): ReactElement | null {
    const { colors } = useAppTheme();
    const [messages, setMessages] = useState<PushMessage[]>([]);
    const dismiss = useCallback((message: PushMessage) => setMessages((shown) => shown.filter((each) => each !== message)), []);
    const show = useCallback(
        (message: PushMessage) => {
            setMessages((shown) => [...shown, message].slice(-MOST_SHOWN));
            setTimeout(() => dismiss(message), SHOWN_MS);
        },
        [dismiss]
    );
    usePush(show);
    useReminders();

    if (messages.length === 0) return null;
    return (
        <View role="alert" style={styles.stack}>
            {messages.map((message) => (
                <View key={message.id} style={[styles.banner, { backgroundColor: colors.inverseSurface }]}>
                    <Tappable
                        testID="alert"
                        style={styles.message}
                        onPress={() => {
                            dismiss(message);
                            openAlert(message);
                        }}
                    >
                        <Icon name="bell" color={colors.inverseOnSurface} />
                        <View style={styles.text}>
                            <Label weight="bold" color={colors.inverseOnSurface}>
                                {message.title}
                            </Label>
                            <Label size={13} color={colors.inverseOnSurface}>
                                {message.body}
                            </Label>
                        </View>
                    </Tappable>
                    <IconButton
                        icon="close"
                        label={t('common.close')}
                        color={colors.inverseOnSurface}
                        onPress={() => dismiss(message)}
                    />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { position: 'absolute', bottom: space.xl, width: '92%', maxWidth: 520, alignSelf: 'center', gap: space.md },
    banner: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.row },
    message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.lg, paddingRight: 0 },
    text: { flex: 1, gap: 2 },
});
