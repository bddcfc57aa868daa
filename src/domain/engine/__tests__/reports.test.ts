import { changeBetween, mergeUpdate, RULE_SETS, scoreGame } from '@/domain';
import { gameUpdateSchema } from '@/domain/schemas';
import { scorebook } from '@/domain/testing';

const rows = (away, home) => ({ away: { innings: away }, home: { innings: home } });
const reported = (report, options) => scoreGame({ ...scorebook({ lineups: false, ...options }).record(), report }).game;
const zeros = (count) => Array(count).fill(0);

describe('a game of which only the runs are reported', () => {
    it('has its score, inning and line score', () => {
        expect(reported({ status: 'live', lineScore: rows([0, 2, 1], [1, 0]) })).toMatchObject({
            status: 'live',
            coverage: 'score',
            awayScore: 3,
            homeScore: 1,
            inning: 3,
            half: 'top',
            lineScore: { away: { innings: [0, 2, 1], hits: null, errors: null }, home: { innings: [1, 0, null], runs: 1 } },
        });
    });

    it('has them too after lineups and a start in the log', () => {
        const report = { status: 'live', lineScore: rows([0, 2], [0]) };
        const { game, batting } = scoreGame({ ...scorebook().status('live').record(), report });
        expect([game, batting]).toMatchObject([{ coverage: 'score', awayScore: 2, inning: 2, matchup: null }, []]);
    });

    it('shows the inning that it names, and no line score without one', () => {
        const game = reported({ status: 'live', inning: 5, half: 'bottom', score: { away: 2, home: 0 } });
        expect(game).toMatchObject({ inning: 5, half: 'bottom', lineScore: { away: { innings: [], runs: 2 } } });
    });

    it.each([
        ['home_half_not_needed', rows(zeros(9), [1, ...zeros(7)])],
        ['walk_off', rows(zeros(9), [...zeros(8), 1])],
        [null, rows([2, ...zeros(8)], [...zeros(8), 1])],
    ])('ends as %s by its line score', (ending, lineScore) => {
        expect(reported({ status: 'final', lineScore })).toMatchObject({ ending, inning: 9, isCalled: false });
    });

    it('is called when a mercy rule ends it', () => {
        const game = reported(
            { status: 'final', lineScore: rows(zeros(5), [3, 3, 3, 0, 1]) },
            { rules: RULE_SETS.highSchoolRegional }
        );
        expect(game).toMatchObject({ ending: 'walk_off', isCalled: true, homeScore: 10 });
    });

    it('is refused with a score that its line score does not add up to', () => {
        const report = { status: 'live', score: { away: 1, home: 0 }, lineScore: rows([2], []) };
        expect(gameUpdateSchema.safeParse({ id: 'g', report }).error.issues).toMatchObject([{ path: ['report', 'score'] }]);
    });
});

describe('a suspension reported for a game with plays', () => {
    const report = { status: 'suspended', note: { en: 'Suspended by rain' } };

    it('holds, with the count and runners, until play goes on', () => {
        const book = scorebook().homeRuns(1).play('single').pitches('BC');
        const stopped = mergeUpdate({ ...book.record(), events: book.take() }, { id: book.id, report });
        expect(scoreGame(stopped).game).toMatchObject({ status: 'suspended', stoppage: report.note, awayScore: 1, balls: 1 });

        const corrected = mergeUpdate(stopped, { id: book.id, put: [{ ...book.events.at(-1), speedKmh: 150 }] });
        expect(scoreGame(corrected).game.status).toBe('suspended');
        const resumed = mergeUpdate(corrected, { id: book.id, put: book.pitches('B').take() });
        expect(scoreGame(resumed).game).toMatchObject({ status: 'live', stoppage: null });
    });

    it('ends with the first pitch, when it came before any', () => {
        const book = scorebook();
        const stopped = { ...book.record(), report };
        expect(scoreGame(mergeUpdate(stopped, book.pitches('B').record())).game.status).toBe('live');
    });

    it('holds over late plays that come with it, also once they are stored', () => {
        const book = scorebook().pitches('B');
        const before = { ...book.record(), report };
        const after = mergeUpdate(before, { ...book.pitches('B').record(), report });
        expect(scoreGame(mergeUpdate(before, changeBetween(before, after))).game.status).toBe('suspended');
    });
});

describe('a postponement that is reported', () => {
    const report = { status: 'postponed' };
    const played = scorebook().homeRuns(1).record();

    it('calls off a game with plays', () => {
        const { game, batting } = scoreGame(mergeUpdate(played, { id: played.id, report }));
        expect([game.status, game.awayScore, batting]).toEqual(['postponed', null, []]);
    });

    it('gives way to the plays that come after it', () => {
        const { game } = scoreGame(mergeUpdate({ id: played.id, header: played.header, report }, played));
        expect([game.status, game.awayScore]).toEqual(['live', 1]);
    });
});
