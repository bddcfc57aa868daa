import type { BattedBall, PlayResult, RunnerMove, RunningPlay } from '@/domain';
import type { Play, PlayEvent } from './liveFeed';
import { codeTable } from './values';

const HITS = ['single', 'double', 'triple', 'home_run'] as const;

const resultOfCode = codeTable<PlayResult>({
    single: 'single',
    double: 'double',
    triple: 'triple',
    home_run: 'home_run',
    walk: 'walk',
    intent_walk: 'intentional_walk',
    hit_by_pitch: 'hit_by_pitch',
    catcher_interf: 'interference',
    strikeout: 'strikeout',
    strike_out: 'strikeout',
    strikeout_double_play: 'strikeout',
    strikeout_triple_play: 'strikeout',
    force_out: 'force_out',
    double_play: 'double_play',
    grounded_into_double_play: 'double_play',
    triple_play: 'triple_play',
    grounded_into_triple_play: 'triple_play',
    fielders_choice: 'fielders_choice',
    fielders_choice_out: 'fielders_choice',
    field_error: 'error',
    sac_bunt: 'sacrifice_bunt',
    sac_bunt_double_play: 'sacrifice_bunt',
    sac_fly: 'sacrifice_fly',
    sac_fly_double_play: 'sacrifice_fly',
});

/** Known codes that leave the kind of result to be read from the play. */
const OPEN_RESULTS = /^(field_out|(batter|runner|fan|fielder)_interference|os_ruling_pending_\w+)$/;

const RUNNING_CODES: [RegExp, RunningPlay][] = [
    [/^stolen_base/, 'steal'],
    [/caught_stealing|^cs_double_play$/, 'caught_stealing'],
    [/^(pickoff_error|error$|field_error$|defensive_shift_violation)/, 'error'],
    [/^pickoff_[123]b$/, 'pickoff'],
    [/^wild_pitch$/, 'wild_pitch'],
    [/^passed_ball$/, 'passed_ball'],
    [/^(forced_)?balk$/, 'balk'],
    [/^defensive_indiff$/, 'indifference'],
    [/^(other_(out|advance)|runner_double_play|os_ruling_pending_\w+|\w+_interference)$/, 'other'],
];

const outOfTrajectory = codeTable<PlayResult>({
    ground_ball: 'ground_out',
    bunt_grounder: 'ground_out',
    line_drive: 'line_out',
    bunt_line_drive: 'line_out',
    fly_ball: 'fly_out',
    popup: 'fly_out',
    bunt_popup: 'fly_out',
});

const outOfName = codeTable<PlayResult>({ Groundout: 'ground_out', Lineout: 'line_out', Flyout: 'fly_out', 'Pop Out': 'fly_out' });

export const runningPlayOf = (code: string | null | undefined): RunningPlay | undefined =>
    RUNNING_CODES.find(([pattern]) => pattern.test(code ?? ''))?.[1];

export const isKnownResult = (code: string): boolean =>
    Boolean(resultOfCode(code) ?? runningPlayOf(code)) || OPEN_RESULTS.test(code);

export function mannerOf({ result }: Play): BattedBall['manner'] {
    if (result.description?.includes('ground-rule')) return 'ground_rule';
    return result.description?.includes('inside-the-park') ? 'inside_the_park' : undefined;
}

/** How the plate appearance ended, as far as its code or its name says. */
export function namedResultOf({ result }: Play): PlayResult | undefined {
    return resultOfCode(result.eventType) ?? resultOfCode(result.event?.toLowerCase().replaceAll(' ', '_'));
}

/** How it ended where the code does not say: read from the last pitch and from where the batter got to. */
export function inferredResultOf(
    play: Play,
    lastPitch: PlayEvent | undefined,
    batterTo: RunnerMove['to'],
    hasError: boolean
): PlayResult {
    const { eventType, event, description } = play.result;
    if (lastPitch?.count?.strikes === 3) return 'strikeout';
    if (batterTo === 'out') {
        const out = outOfTrajectory(lastPitch?.hitData?.trajectory) ?? outOfName(event) ?? 'other_out';
        if (eventType === 'batter_interference') return 'other_out';
        return out !== 'ground_out' && description?.includes('foul territory') ? 'foul_out' : out;
    }
    if (lastPitch?.details.call?.code === 'H') return 'hit_by_pitch';
    if (lastPitch?.count?.balls === 4) return 'walk';
    if (eventType === 'fielder_interference') return 'interference';
    if (eventType === 'fan_interference') return HITS[batterTo - 1] ?? 'single';
    return hasError ? 'error' : 'fielders_choice';
}
