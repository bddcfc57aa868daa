import type { ReactElement } from 'react';
import type { Game, GameStatus } from '@/domain';
import { statusText } from '@/locales';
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
    game: Pick<Game, 'status' | 'isCalled'> & Partial<Pick<Game, 'genre'>>;
}

export default function StatusTag({ game }: StatusTagProps): ReactElement {
    return <Tag tone={TONES[game.status]}>{statusText(game)}</Tag>;
}
