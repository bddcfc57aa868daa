import type { RuleSet } from './schemas/feed.schema';

const OPEN_ENDED: RuleSet = { innings: 9, maxInnings: null, designatedHitter: true, tieBreak: null, mercy: [] };
const RUNNER_ON_SECOND: RuleSet['tieBreak'] = { fromInning: 10, bases: [2] };
const HIGH_SCHOOL: RuleSet = { ...OPEN_ENDED, tieBreak: { fromInning: 10, bases: [1, 2] } };

/** The lead that wins the game once the trailing team has batted in this inning. */
export function winningLead({ innings, mercy }: RuleSet, inning: number): number {
    const leads = [{ runs: 1, afterInning: innings }, ...mercy].filter(({ afterInning }) => inning >= afterInning);
    return Math.min(...leads.map(({ runs }) => runs));
}

/** Today's rules by competition. A game carries its own copy, which a feed changes for another year or event. */
export const RULE_SETS = {
    npb: { ...OPEN_ENDED, maxInnings: 12 },
    npbAllStar: { ...OPEN_ENDED, maxInnings: 9 },
    npbFarm: { ...OPEN_ENDED, tieBreak: RUNNER_ON_SECOND },
    mlb: { ...OPEN_ENDED, tieBreak: RUNNER_ON_SECOND },
    mlbPostseason: OPEN_ENDED,
    highSchool: HIGH_SCHOOL,
    highSchoolRegional: {
        ...HIGH_SCHOOL,
        mercy: [
            { runs: 10, afterInning: 5 },
            { runs: 7, afterInning: 7 },
        ],
    },
    national: { ...OPEN_ENDED, tieBreak: RUNNER_ON_SECOND },
    nationalEarlyRound: {
        ...OPEN_ENDED,
        tieBreak: RUNNER_ON_SECOND,
        mercy: [
            { runs: 15, afterInning: 5 },
            { runs: 10, afterInning: 7 },
        ],
    },
} satisfies Record<string, RuleSet>;
