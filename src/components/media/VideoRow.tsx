import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { Icon } from '@/components/common';
import MenuRow from '@/components/menu/MenuRow';
import type { Video } from '@/domain';
import { useToast } from '@/hooks';
import { names, t } from '@/locales';
import { useAppTheme } from '@/styles';
import { opensInBrowser, runningTimeOf, titleOf } from './videoFacts';

interface VideoRowProps {
    video: Video;
}

export default function VideoRow({ video }: VideoRowProps): ReactElement {
    const { colors } = useAppTheme();
    const showToast = useToast();
    const isPage = opensInBrowser(video);

    function handlePress(): void {
        if (isPage) openBrowserAsync(video.url).catch(() => showToast({ message: t('media.cannotPlay') }));
        else router.navigate(`/game/${video.gameId}/video/${video.id}`);
    }

    return (
        <MenuRow
            title={names.wording(titleOf(video))}
            detail={isPage ? t('media.inBrowser') : runningTimeOf(video)}
            left={<Icon name={video.kind === 'stream' ? 'tv' : 'play'} size={24} color={colors.primary} />}
            right={<Icon name="chevronRight" size={20} color={colors.outline} />}
            onPress={handlePress}
        />
    );
}
