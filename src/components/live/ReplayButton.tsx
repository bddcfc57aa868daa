import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from './ActionButton';

function ReplayButton({ gameId }: { gameId: string }): ReactElement {
    const { t } = useTranslation();
    return <ActionButton icon="play" label={t('live.viewReplay')} onPress={() => router.navigate(`/game/${gameId}/replay`)} />;
}

export default memo(ReplayButton);
