import type { TFunction } from 'i18next';
import type { AlertScoring } from '@/domain';
import { countWords } from './resultText';

const BATTERS_OWN = ['single', 'double', 'triple', 'home_run', 'walk', 'hit_by_pitch', 'sacrifice_fly', 'sacrifice_bunt'] as const;
// prettier-ignore
const CAUSES = [
    'error', 'wild_pitch', 'passed_ball', 'balk', 'steal', 'ground_out', 'force_out', 'fielders_choice', 'double_play',
] as const;

/** A scoring play in the few words of an alert: "two-run triple by Morishita", 森下が2点三塁打. */
export function headlineOf(t: TFunction, { runs, rbi, cause }: AlertScoring, batter: string): string {
    const feat = BATTERS_OWN.find((each) => each === cause);
    if (feat && rbi > 0)
        return t(`plays.headline.${feat}`, { ...countWords(t, rbi), batter, oneRun: rbi === 1 ? t('plays.oneRunHit') : '' });
    const known = CAUSES.find((each) => each === cause);
    return t('plays.headline.runs', { count: runs, cause: known ? t(`plays.cause.${known}`) : '' });
}
