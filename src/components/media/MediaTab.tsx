import type { ReactElement } from 'react';
import { NotLoaded, Placeholder } from '@/components/common';
import MenuSection from '@/components/menu/MenuSection';
import StatsPage from '@/components/statLines/StatsPage';
import { groupBy, type ScoredGame } from '@/domain';
import { t } from '@/locales';
import { KEPT_FRESH, useVideosQuery } from '@/state';
import VideoRow from './VideoRow';

const KINDS = ['stream', 'highlight', 'interview'] as const;

interface MediaTabProps {
    scored: ScoredGame;
}

export default function MediaTab({ scored: { game } }: MediaTabProps): ReactElement {
    const { currentData, error, refetch } = useVideosQuery(game.id, KEPT_FRESH);
    if (!currentData) return <NotLoaded error={error} onRetry={refetch} />;

    // The game's status is fresher than the video list, so it decides when a stream has ended.
    const videos = currentData.filter(({ kind }) => kind !== 'stream' || game.hasLiveStream);
    const byKind = groupBy(videos, ({ kind }) => kind);
    if (videos.length === 0) return <Placeholder icon="play" title={t('game.noVideos')} />;
    return (
        <StatsPage testID="media" credit={game.credit}>
            {KINDS.filter((kind) => byKind.has(kind)).map((kind) => (
                <MenuSection key={kind} title={t(`media.kinds.${kind}`)}>
                    {byKind.get(kind)?.map((video) => (
                        <VideoRow key={video.id} video={video} />
                    ))}
                </MenuSection>
            ))}
        </StatsPage>
    );
}
