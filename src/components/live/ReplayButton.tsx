import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from './ActionButton';

function ReplayButton({ gameId }: { gameId: string }): ReactElement {
    const { t } = useTranslation();
    return <ActionButton href={`/game/${gameId}/replay`} icon="play" label={t('live.viewReplay')} />;
}

export default memo(ReplayButton);
