import type { ReactElement } from 'react';
import { Tag } from '@/components/common';
import { isNotableStreak, type Counts, type StatRole } from '@/domain';
import { inningsText, t } from '@/locales';

interface StreakTagProps {
    role: StatRole;
    streak: Counts;
    /** It reaches back to games that are not on record, and so may be longer. */
    isAtLeast?: boolean;
}

/** A hitting streak or a run of scoreless outings, if it is long enough to mention. */
export default function StreakTag({ role, streak, isAtLeast }: StreakTagProps): ReactElement | null {
    if (!isNotableStreak(role, streak)) return null;
    const games = t(isAtLeast ? 'players.streak.atLeast' : 'players.streak.exactly', { games: streak.g });
    return <Tag tone="warning">{t(`players.streak.${role}`, { games, innings: inningsText(streak.outs ?? 0) })}</Tag>;
}
