import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Placeholder } from '@/components/common';
import { t } from '@/locales';
import { useAppTheme } from '@/styles';

interface PlaybackProps {
    url: string;
    isCovered: boolean;
    onRetry: () => void;
}

/** A host that takes the connection and then says nothing gives the player no error. */
const PATIENCE_MS = 15_000;

// A browser refuses to start a video on a page that has not been touched, such as one opened from a link.
const mayStart = (): boolean => Platform.OS !== 'web' || navigator.userActivation?.hasBeenActive !== false;

export default function Playback({ url, isCovered, onRetry }: PlaybackProps): ReactElement {
    const { colors } = useAppTheme();
    const { bottom } = useSafeAreaInsets();
    const player = useVideoPlayer(url);
    const { status } = useEvent(player, 'statusChange', { status: player.status });
    const isReady = status === 'readyToPlay';
    const hasStarted = useRef(false);
    const [hasGivenUp, setHasGivenUp] = useState(false);

    useEffect(() => {
        // A player is idle both before it has loaded anything and after the end.
        const isWaiting = status === 'loading' || (status === 'idle' && !hasStarted.current);
        const timer = isWaiting && !isCovered ? setTimeout(() => setHasGivenUp(true), PATIENCE_MS) : undefined;
        return () => clearTimeout(timer);
    }, [status, isCovered]);

    // A browser throws if asked to play what it cannot load. Only once, or a seek would undo a pause.
    useEffect(() => {
        if (isCovered || hasGivenUp) return player.pause();
        if (!isReady || hasStarted.current) return;
        hasStarted.current = true;
        if (mayStart()) player.play();
    }, [isReady, isCovered, hasGivenUp, player]);

    if (status === 'error' || hasGivenUp) {
        return <Placeholder kind="error" title={t('media.cannotPlay')} action={{ label: t('common.retry'), onPress: onRetry }} />;
    }
    return (
        <View style={[styles.stage, { backgroundColor: colors.scrim, paddingBottom: bottom }]}>
            <VideoView player={player} nativeControls playsInline contentFit="contain" style={styles.video} />
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { flex: 1 },
    video: { width: '100%', height: '100%' },
});
