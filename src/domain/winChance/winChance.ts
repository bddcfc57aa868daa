import { battingSide } from '../games';
import { oncePer } from '../oncePer';
import { winningLead } from '../ruleSets';
import type { Header, RuleSet } from '../schemas/feed.schema';
import type { WinChance } from '../schemas/play.schema';
import type { Base, BySide, Half } from '../vocabulary';
import { runChancesIn, type Competition } from './scoringLevel';

export interface GameSituation {
    inning: number;
    half: Half;
    /** Up to 3. */
    outs: number;
    /** The occupied ones. Left out for a half that has not begun, which starts with the rules' tie-break runners. */
    bases?: Base[];
    score: BySide<number>;
}

type Model = (situation: GameSituation) => WinChance;

/** Where the rules set no limit, the sum over extra innings has to stop somewhere. */
const LONGEST_GAME = 120;

/** The chance once the game is over. */
export const certainFor = (homeLead: number): WinChance => ({ away: Number(homeLead < 0), home: Number(homeLead > 0) });

function buildModel(competition: Competition, rules: RuleSet): Model {
    const runChances = runChancesIn(competition);
    const lastInning = (competition.phase === 'exhibition' ? rules.innings : rules.maxInnings) ?? LONGEST_GAME;
    const known = new Map<string, WinChance>();

    function duringHalf(inning: number, half: Half, outs: number, bases: Base[], homeLead: number): WinChance {
        const chance = { away: 0, home: 0 };
        for (const [runs, likelihood] of runChances[battingSide(half)](outs, bases).entries()) {
            const { away, home } = afterHalf(inning, half, homeLead + (half === 'top' ? -runs : runs));
            chance.away += likelihood * away;
            chance.home += likelihood * home;
        }
        return chance;
    }

    function afterHalf(inning: number, half: Half, homeLead: number): WinChance {
        const needed = winningLead(rules, inning);
        const isOver = half === 'top' ? homeLead >= needed : Math.abs(homeLead) >= needed || inning >= lastInning;
        if (isOver) return certainFor(homeLead);
        return half === 'top' ? beforeHalf(inning, 'bottom', homeLead) : beforeHalf(inning + 1, 'top', homeLead);
    }

    function beforeHalf(inning: number, half: Half, homeLead: number): WinChance {
        const key = `${inning} ${half} ${homeLead}`;
        const placed = rules.tieBreak && inning >= rules.tieBreak.fromInning ? [...new Set(rules.tieBreak.bases)] : [];
        const chance = known.get(key) ?? duringHalf(inning, half, 0, placed, homeLead);
        known.set(key, chance);
        return chance;
    }

    return ({ inning, half, outs, bases, score }) =>
        bases ? duringHalf(inning, half, outs, bases, score.home - score.away) : beforeHalf(inning, half, score.home - score.away);
}

/** Games with the same rules share a model, and so the halves that it has worked out. */
const models = new Map<string, Model>();

const modelFor = oncePer(({ genre, phase, rules }: Header): Model => {
    const key = JSON.stringify([genre, phase, rules]);
    const model = models.get(key) ?? buildModel({ genre, phase }, rules);
    models.set(key, model);
    return model;
});

const toThousandths = (fraction: number): number => Math.round(fraction * 1000) / 1000;

/** Each side's chance to win; the rest is a tie. It is an estimate for two average teams, whoever is playing. */
export function winChanceIn(header: Header, situation: GameSituation): WinChance {
    const { away, home } = modelFor(header)(situation);
    return { away: toThousandths(away), home: toThousandths(home) };
}
