import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { t } from '@/locales';
import ActionButton from './ActionButton';

function ReplayButton({ gameId }: { gameId: string }): ReactElement {
    return <ActionButton icon="play" label={t('live.viewReplay')} onPress={() => router.navigate(`/game/${gameId}/replay`)} />;
}

export default memo(ReplayButton);
