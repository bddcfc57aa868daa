import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, type ReactElement } from 'react';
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

// A browser refuses to start a video on a page that has not been touched, such as one opened from a link.
const mayStart = (): boolean => Platform.OS !== 'web' || navigator.userActivation?.hasBeenActive !== false;

export default function Playback({ url, isCovered, onRetry }: PlaybackProps): ReactElement {
    const { colors } = useAppTheme();
    const { bottom } = useSafeAreaInsets();
    const player = useVideoPlayer(url);
    const { status } = useEvent(player, 'statusChange', { status: player.status });
    const isReady = status === 'readyToPlay';
    const hasStarted = useRef(false);

    // A browser throws if asked to play what it cannot load. Only once, or a seek would undo a pause.
    useEffect(() => {
        if (isCovered) return player.pause();
        if (!isReady || hasStarted.current) return;
        hasStarted.current = true;
        if (mayStart()) player.play();
    }, [isReady, isCovered, player]);

    if (status === 'error') {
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
