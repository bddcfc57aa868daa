import fc from 'fast-check';
import { GENRES, HALVES, RULE_SETS } from '@/domain';
import { scorebook } from '@/domain/testing';
import { winChanceIn } from '../winChance';

const RUNS = { seed: 2027, numRuns: 300 };
const ROUNDING = 0.0011;

const headerOf = (options) => scorebook({ lineups: false, ...options }).header;
const headers = fc
    .record({
        genre: fc.constantFrom(...GENRES),
        rules: fc.constantFrom(...Object.values(RULE_SETS), { ...RULE_SETS.mlb, innings: 7 }),
    })
    .map(headerOf);
const runs = fc.integer({ min: 0, max: 20 });
const situations = fc.record({
    inning: fc.integer({ min: 1, max: 12 }),
    half: fc.constantFrom(...HALVES),
    outs: fc.integer({ min: 0, max: 3 }),
    bases: fc.subarray([1, 2, 3]),
    score: fc.record({ away: runs, home: runs }),
});
const level = (inning, half) => ({ inning, half, outs: 0, score: { away: 2, home: 2 } });
const tieChance = ({ away, home }) => 1 - away - home;

it('shares the whole chance among the two sides and a tie, which only a limit on innings allows', () => {
    fc.assert(
        fc.property(headers, situations, (header, situation) => {
            const chance = winChanceIn(header, situation);
            expect(Math.min(chance.away, chance.home, tieChance(chance) + 1e-9)).toBeGreaterThanOrEqual(0);
            if (header.rules.maxInnings === null) expect(tieChance(chance)).toBeLessThan(ROUNDING);
        }),
        RUNS
    );
});

it("never lowers a side's chance for an extra run", () => {
    fc.assert(
        fc.property(headers, situations, fc.constantFrom('away', 'home'), (header, situation, side) => {
            const ahead = { ...situation, score: { ...situation.score, [side]: situation.score[side] + 1 } };
            expect(winChanceIn(header, ahead)[side]).toBeGreaterThanOrEqual(winChanceIn(header, situation)[side]);
        }),
        RUNS
    );
});

it('is certain of a final, on the game and on its last play', () => {
    const innings = fc.array(fc.integer({ min: 0, max: 4 }), { minLength: 18, maxLength: 18 });
    fc.assert(
        fc.property(
            fc.constantFrom(RULE_SETS.npb, RULE_SETS.npbAllStar, RULE_SETS.highSchoolRegional),
            innings,
            (rules, halves) => {
                const book = scorebook({ rules });
                for (const scored of [...halves, 1]) {
                    for (let run = 0; run < scored && book.state.status !== 'final'; run++) book.homeRuns(1);
                    if (book.state.status !== 'final') book.halves(1);
                }
                const { game, plateAppearances } = book.finish().scored();
                const certain = { away: Number(game.awayScore > game.homeScore), home: Number(game.homeScore > game.awayScore) };
                expect([game.winChance, plateAppearances.at(-1).after.winChance]).toEqual([certain, certain]);
            }
        ),
        { ...RUNS, numRuns: 30 }
    );
});

it('gives the home team an edge, but not the team that only bats last in a tournament', () => {
    expect(winChanceIn(headerOf({ genre: 'mlb', rules: RULE_SETS.mlb }), level(1, 'top')).home).toBeCloseTo(0.535, 2);
    expect(winChanceIn(headerOf({ genre: 'highschool', rules: RULE_SETS.highSchool }), level(1, 'top')).home).toBe(0.5);
});

it("leaves the visitor only a tie in the bottom of NPB's 12th", () => {
    const chance = winChanceIn(headerOf({}), level(12, 'bottom'));
    expect(chance.away).toBe(0);
    expect(tieChance(chance)).toBeGreaterThan(0.7);
});

it('counts on the tie-break runner before he is placed', () => {
    const book = scorebook({ genre: 'mlb', rules: RULE_SETS.mlb }).halves(19);
    const before = book.scored().game.winChance;
    book.add({ kind: 'placed_runner', playerId: book.player('home', 'b9'), base: 2 });
    expect(before.home).toBeGreaterThan(0.78);
    expect(book.scored().game.winChance).toEqual(before);
});

it('makes a lead worth more in a seven-inning game, and at a lower scoring level', () => {
    const leading = (options) => winChanceIn(headerOf(options), { ...level(6, 'top'), score: { away: 0, home: 2 } }).home;
    const usual = leading({ genre: 'mlb', rules: RULE_SETS.mlb });
    expect(leading({ genre: 'mlb', rules: { ...RULE_SETS.mlb, innings: 7 } })).toBeGreaterThan(usual);
    expect(leading({ genre: 'pro', rules: RULE_SETS.mlb })).toBeGreaterThan(usual);
});

it('follows a steal, is unknown before the game, and is certain of a game called early', () => {
    expect(scorebook().scored().game.winChance).toBeNull();
    const book = scorebook().play('single');
    const before = book.scored().game.winChance;
    expect(book.run('steal', '1-2').scored().game.winChance.away).toBeGreaterThan(before.away);
    expect(book.homeRuns(1).halves(10).status('final').scored().game.winChance).toEqual({ away: 1, home: 0 });
});
