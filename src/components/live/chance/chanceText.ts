import type { Team, WinChance } from '@/domain';
import { names, t } from '@/locales';

/** The smallest chance of a tie that is mentioned. */
const LIKELY_TIE = 0.1;

/** The likeliest ending, "Tigers 74%", and then a tie or the likelier side where that is in doubt. Nothing is 100% until it is over. */
export function chanceTexts({ away, home }: WinChance, teams: Team[], isOver: boolean): string[] {
    const percent = (chance: number): number => Math.min(isOver ? 100 : 99, Math.round(100 * chance));
    const [lead, tie] = [Math.max(away, home), 1 - away - home];
    const ofSide = t('live.chance.side', { team: names.team(teams[away > home ? 0 : 1] as Team), percent: percent(lead) });
    const ofTie = t('live.chance.tie', { percent: percent(tie) });
    if (tie > lead) return lead > 0 ? [ofTie, ofSide] : [ofTie];
    return tie >= LIKELY_TIE ? [ofSide, ofTie] : [ofSide];
}
