import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Game, GameStatus } from '@/domain';
import type { Tone } from '@/styles';
import Tag from './Tag';

const TONES: Record<GameStatus, Tone> = {
    scheduled: 'neutral',
    lineup_set: 'info',
    live: 'danger',
    suspended: 'warning',
    final: 'neutral',
    postponed: 'warning',
    cancelled: 'warning',
};

interface StatusTagProps {
    game: Pick<Game, 'status' | 'isCalled'>;
}

export default function StatusTag({ game }: StatusTagProps): ReactElement {
    const { t } = useTranslation();
    return <Tag tone={TONES[game.status]}>{t(`common.status.${game.isCalled ? 'called' : game.status}`)}</Tag>;
}
