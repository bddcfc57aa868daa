import type { ReactElement } from 'react';
import type { Game, GameStatus } from '@/domain';
import { t } from '@/locales';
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
    return <Tag tone={TONES[game.status]}>{t(`common.status.${game.isCalled ? 'called' : game.status}`)}</Tag>;
}
