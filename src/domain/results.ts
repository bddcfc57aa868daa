import type { RunnerMove } from './schemas/event.schema';
import type { PlateAppearance } from './schemas/play.schema';
import type { CountName, Counts, PlayResult } from './vocabulary';

interface ResultRule {
    /** Where the batter ends unless the feed says otherwise. */
    batterTo: RunnerMove['to'];
    /** What it adds to his line, besides a plate appearance. */
    counts: CountName[];
    /** First base is given to him, and forces the runners ahead. */
    isAward?: true;
    /** The fielders played on a runner, so there must be one. */
    needsRunner?: true;
}

const OUT: ResultRule = { batterTo: 'out', counts: ['ab'] };

export const RESULT_RULES: Record<PlayResult, ResultRule> = {
    single: { batterTo: 1, counts: ['ab', 'h'] },
    double: { batterTo: 2, counts: ['ab', 'h', 'doubles'] },
    triple: { batterTo: 3, counts: ['ab', 'h', 'triples'] },
    home_run: { batterTo: 4, counts: ['ab', 'h', 'hr'] },
    walk: { batterTo: 1, counts: ['bb'], isAward: true },
    intentional_walk: { batterTo: 1, counts: ['bb'], isAward: true },
    hit_by_pitch: { batterTo: 1, counts: ['hbp'], isAward: true },
    interference: { batterTo: 1, counts: [], isAward: true },
    strikeout: { batterTo: 'out', counts: ['ab', 'so'] },
    ground_out: OUT,
    fly_out: OUT,
    line_out: OUT,
    foul_out: OUT,
    other_out: OUT,
    double_play: { ...OUT, needsRunner: true },
    triple_play: { ...OUT, needsRunner: true },
    force_out: { batterTo: 1, counts: ['ab'], needsRunner: true },
    fielders_choice: { batterTo: 1, counts: ['ab'], needsRunner: true },
    error: { batterTo: 1, counts: ['ab'] },
    sacrifice_bunt: { batterTo: 'out', counts: ['sh'], needsRunner: true },
    sacrifice_fly: { batterTo: 'out', counts: ['sf'], needsRunner: true },
};

/** Whether it counts as a plate appearance: neither still going on nor cut short. */
export const isComplete = (result: PlateAppearance['result']): result is PlayResult => result !== null && result !== 'cut_short';

export const isHit = (result: PlateAppearance['result']): boolean =>
    isComplete(result) && RESULT_RULES[result].counts.includes('h');

/** What one plate appearance adds to its batter's line. Runs and steals are not in it, since they come later. */
export function battingCountsOf({ result, rbi }: Pick<PlateAppearance, 'result' | 'rbi'>): Counts {
    const counts: Counts = { pa: 0, ab: 0, h: 0, doubles: 0, triples: 0, hr: 0, bb: 0, so: 0, hbp: 0, sf: 0, sh: 0 };
    if (rbi !== null) counts.rbi = rbi;
    if (!isComplete(result)) return counts;
    counts.pa = 1;
    for (const name of RESULT_RULES[result].counts) counts[name] = 1;
    return counts;
}
