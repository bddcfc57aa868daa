import type { ReactElement } from 'react';
import type { Game, Moment } from '@/domain';
import { t } from '@/locales';
import Tag from './Tag';

interface MomentTagProps {
    game: Pick<Game, 'status' | 'moments'>;
    /** By default the most notable one. */
    moment?: Moment;
}

export default function MomentTag({ game, moment = game.moments[0] }: MomentTagProps): ReactElement | null {
    if (!moment) return null;
    const { kind, needs } = moment;
    const isAchieved = kind !== 'walk_off_chance' && (game.status === 'final' || (kind === 'cycle' && !needs));
    return (
        <Tag testID="moment" tone={kind === 'walk_off_chance' ? 'danger' : 'warning'}>
            {isAchieved ? t(`moments.achieved.${kind}`) : t(`moments.inReach.${kind}`)}
        </Tag>
    );
}
