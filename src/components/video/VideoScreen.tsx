import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { NothingHere, NotLoaded, Screen, TopBar } from '@/components/common';
import { titleOf } from '@/components/media';
import { names, t } from '@/locales';
import { KEPT_FRESH, useVideosQuery } from '@/state';
import Playback from './Playback';
import { useLandscape } from './useLandscape';

/** The route names a video and never a URL, so a link plays only what the feed has sent. */
export default function VideoScreen(): ReactElement {
    const { id, videoId } = useLocalSearchParams<{ id: string; videoId: string }>();
    const { currentData: videos, error, refetch } = useVideosQuery(id, KEPT_FRESH);
    const [attempt, setAttempt] = useState(0);
    const video = videos?.find((each) => each.id === videoId);
    // A tapped alert opens its game over the player, which stays mounted.
    const isFocused = useIsFocused();
    useLandscape(isFocused);

    function handleRetry(): void {
        void refetch();
        setAttempt(attempt + 1);
    }

    function renderBody(): ReactElement {
        if (video) return <Playback key={`${attempt} ${video.url}`} url={video.url} isCovered={!isFocused} onRetry={handleRetry} />;
        if (videos) return <NothingHere />;
        return <NotLoaded error={error} onRetry={refetch} />;
    }

    return (
        <Screen>
            <TopBar title={video ? names.wording(titleOf(video)) : t('media.video')} parent={`/game/${id}?tab=media`} />
            {renderBody()}
        </Screen>
    );
}
