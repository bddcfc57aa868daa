import type { PlayEntry } from '@/domain';
import { runWords } from './resultText';
import { isRun } from './runnerText';
import type { Voice } from './voice';

const BATTERS_OWN = ['single', 'double', 'triple', 'home_run', 'walk', 'hit_by_pitch', 'sacrifice_fly', 'sacrifice_bunt'] as const;
const CAUSES = [
    'error',
    'wild_pitch',
    'passed_ball',
    'balk',
    'steal',
    'ground_out',
    'force_out',
    'fielders_choice',
    'double_play',
] as const;

/** A scoring play in the few words of an alert: "two-run triple by Morishita", 森下が2点三塁打. */
export function headlineOf({ t, nameOf }: Pick<Voice, 't' | 'nameOf'>, play: PlayEntry): string {
    const what = play.kind === 'result' ? play.result : play.play;
    const feat = BATTERS_OWN.find((each) => each === what);
    if (play.kind === 'result' && feat && play.rbi) {
        return t(`plays.headline.${feat}`, { ...runWords(t, play), batter: nameOf(play.batterId) });
    }
    const cause = play.errors?.length ? 'error' : CAUSES.find((each) => each === what);
    const count = play.moves.filter(isRun).length;
    return t('plays.headline.runs', { count, cause: cause ? t(`plays.cause.${cause}`) : '' });
}
