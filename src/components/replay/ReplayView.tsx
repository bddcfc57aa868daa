import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotLoaded, Screen, TopBar } from '@/components/common';
import { DelayControl } from '@/components/game';
import { useDelay, useFreshFigures, useLiveDocument } from '@/hooks';
import { t } from '@/locales';
import { recordResource } from '@/state';
import ReplayPlayer from './ReplayPlayer';

export default function ReplayView(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const source = useLiveDocument(recordResource(id));
    useFreshFigures(id);
    const { document, error, refresh } = source;
    return (
        <Screen>
            <TopBar title={t('game.replay.title')} parent={`/game/${id}`} right={useDelay() > 0 && <DelayControl />} />
            {document && <ReplayPlayer key={id} record={document.record} source={source} />}
            {!document && <NotLoaded error={error} onRetry={refresh} />}
        </Screen>
    );
}
