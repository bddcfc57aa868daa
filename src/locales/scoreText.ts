import type { BySide, Team } from '@/domain';
import { t } from './i18n';
import { names } from './names';

/** "Buffaloes 2–3 Tigers", 神3-2オ. */
export function scoreText(teams: BySide<Team>, score: BySide<number>): string {
    const [first, second] = names.sides;
    const [left, right] = [names.mark(teams[first]), names.mark(teams[second])];
    const runs = t('plays.score', { first: score[first], second: score[second] });
    return left && right ? `${left}${runs}${right}` : `${names.team(teams[first])} ${runs} ${names.team(teams[second])}`;
}
