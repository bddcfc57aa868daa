import { usePathname } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/styles';
import Banner from './Banner';
import { usePush, type PushMessage } from './usePush';
import { useReminders } from './useReminders';

const MOST_SHOWN = 3;

/** Runs alerts for the whole app, and draws them where the system does not. In a burst, the later ones wait. */
export default function AlertHost(): ReactElement | null {
    const openGameId = /^\/game\/([^/]+)/.exec(usePathname())?.[1];
    const [messages, setMessages] = useState<PushMessage[]>([]);
    const dismiss = useCallback((message: PushMessage) => setMessages((queue) => queue.filter((each) => each !== message)), []);
    const enqueue = useCallback((message: PushMessage) => setMessages((queue) => [...queue, message]), []);
    usePush(enqueue, openGameId);
    useReminders();

    // Opening a game takes away the banners about it.
    const wanted = messages.filter(({ gameId }) => gameId !== openGameId);
    if (wanted.length < messages.length) setMessages(wanted);

    if (wanted.length === 0) return null;
    return (
        <View role="alert" style={styles.stack}>
            {wanted.slice(0, MOST_SHOWN).map((message) => (
                <Banner key={message.id} message={message} onDone={dismiss} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { position: 'absolute', bottom: space.xl, width: '92%', maxWidth: 520, alignSelf: 'center', gap: space.md },
});
