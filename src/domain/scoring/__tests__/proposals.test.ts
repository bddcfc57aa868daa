import { RULE_SETS, type FieldPosition, type PlayResult, type RunnerMove } from '@/domain';
import { scorebook, type Scorebook } from '@/domain/testing';
import {
    entriesOf,
    needsRunnerCheck,
    openPositions,
    proposeDecisions,
    proposeResult,
    proposeRunning,
    proposeTieBreak,
    reachingOnStrikeThree,
    readLog,
    resultOfPitch,
    withMove,
    type PlayBody,
} from '..';

function situation(bases: string, outs = 0): Scorebook {
    const book = scorebook();
    const [first, second, third] = [1, 2, 3].map((base) =>
        bases.includes(String(base)) ? book.player('away', `b${base + 5}`) : null
    );
    return book.add({ kind: 'checkpoint', outs, runners: { first, second, third } });
}
const movesOf = ({ moves = [] }: PlayBody) => moves.map(({ from, to }) => `${from || 'B'}-${to}`).join(' ');

describe('the usual moves', () => {
    it.each<[PlayResult, string, number, string]>([
        ['single', '13', 0, '3-4 1-2 B-1'],
        ['double', '12', 0, '2-4 1-3 B-2'],
        ['walk', '13', 0, '1-2 B-1'],
        ['hit_by_pitch', '123', 2, '3-4 2-3 1-2 B-1'],
        ['ground_out', '13', 0, '1-2 B-out'],
        ['ground_out', '123', 2, 'B-out'],
        ['fly_out', '23', 0, 'B-out'],
        ['force_out', '12', 1, '2-3 1-out B-1'],
        ['double_play', '123', 0, '3-4 2-3 1-out B-out'],
        ['double_play', '123', 1, '1-out B-out'],
        ['sacrifice_bunt', '3', 1, '3-4 B-out'],
        ['sacrifice_fly', '13', 1, '3-4 B-out'],
    ])('on a %s with runners on %s and %d out are %s', (result, bases, outs, moves) => {
        expect(movesOf(proposeResult(situation(bases, outs).state, result))).toBe(moves);
    });

    it('push the man ahead on a steal, and everyone on a wild pitch', () => {
        expect(movesOf(proposeRunning(situation('12').state, 'steal', 1))).toBe('2-3 1-2');
        expect(movesOf(proposeRunning(situation('13').state, 'steal', 1))).toBe('1-2');
        expect(movesOf(proposeRunning(situation('13').state, 'wild_pitch', 1))).toBe('3-4 1-2');
    });

    it('charge an error to the last fielder tapped', () => {
        expect(proposeResult(scorebook().state, 'error', ['SS', '1B'])).toMatchObject({ errors: ['1B'], ball: { position: 'SS' } });
    });

    it('make a fly a sacrifice for as long as a run scores on it', () => {
        const { state } = situation('3');
        const scored = withMove(state, proposeResult(state, 'fly_out'), { from: 3, to: 4 });
        expect(scored).toMatchObject({ result: 'sacrifice_fly' });
        expect(withMove(state, scored, { from: 3, to: 3 })).toMatchObject({ result: 'fly_out' });
    });

    it.each([
        ['double_play', '123', 'P C 1B', '2-3 1-2 3-out B-out'],
        ['double_play', '12', 'P 3B 1B', '1-2 2-out B-out'],
        ['double_play', '12', '3B 2B 1B', '2-3 1-out B-out'],
        ['force_out', '123', 'SS C', '2-3 1-2 3-out B-1'],
    ])('on a %s with runners on %s follow the throws %s', (result: PlayResult, bases, fielders, moves) => {
        expect(movesOf(proposeResult(situation(bases).state, result, fielders.split(' ') as FieldPosition[]))).toBe(moves);
    });

    it.each<[PlayResult, string, number, string, PlayResult, object]>([
        ['ground_out', '123', 0, '1-out', 'double_play', { runs: 1, rbi: 0 }],
        ['ground_out', '123', 1, '1-out', 'double_play', { runs: 0, rbi: 0 }],
        ['ground_out', '123', 0, '1-out 0-1', 'force_out', { runs: 1, rbi: 1 }],
        ['ground_out', '12', 0, '1-out 2-out', 'triple_play', { runs: 0, rbi: 0 }],
        ['ground_out', '3', 0, '0-1 3-out', 'fielders_choice', { runs: 0, rbi: 0 }],
        ['double_play', '123', 0, '1-2', 'ground_out', { runs: 1, rbi: 1 }],
        ['line_out', '2', 0, '2-out', 'double_play', { runs: 0, rbi: 0 }],
        ['line_out', '2', 0, '2-out 2-2', 'line_out', { runs: 0, rbi: 0 }],
        ['fly_out', '23', 0, '2-out 3-4', 'sacrifice_fly', { runs: 1, rbi: 1 }],
        ['sacrifice_fly', '3', 0, '3-out', 'double_play', { runs: 0, rbi: 0 }],
    ])('rename a %s with runners on %s and %d out, changed by %s, as a %s', (tapped, bases, outs, changes, result, figures) => {
        const book = situation(bases, outs);
        const play = changes.split(' ').reduce<PlayBody>(
            (sofar, change) => {
                const [from, to] = change.split('-').map((end) => (end === 'out' ? end : Number(end)));
                return withMove(book.state, sofar, { from, to } as RunnerMove);
            },
            proposeResult(book.state, tapped)
        );
        const { state, entries } = readLog(book.add({ kind: 'pitch', result: 'in_play' }).add(play).record());
        expect({ rbi: 0, ...entries.at(-1).told.at(-1), runs: state.runs.length }).toMatchObject({ result, ...figures });
    });

    it('are shown for checking only where they are in doubt', () => {
        const isShown = ({ state }: Scorebook, result: PlayResult) => needsRunnerCheck(state, proposeResult(state, result));
        expect(isShown(situation('2'), 'single')).toBe(true);
        expect(isShown(situation(''), 'single')).toBe(false);
        expect(isShown(situation('2'), 'home_run')).toBe(false);
        expect(isShown(situation('2', 2), 'fly_out')).toBe(false);
    });
});

describe('a third strike', () => {
    it('can be a foul only on a bunt', () => {
        const { state } = scorebook().pitches('CC');
        expect([resultOfPitch(state, 'foul'), resultOfPitch(state, 'foul', true)]).toEqual([null, 'strikeout']);
    });

    it('offers first base only where the batter may run', () => {
        const reaching = (book: Scorebook) => reachingOnStrikeThree(book.play('strikeout').record(), entriesOf(book.events).at(-1));
        expect(reaching(situation('1', 1))).toBeNull();
        expect(readLog(reaching(situation('1', 2))).state).toMatchObject({
            outs: 2,
            bases: { 1: { isPlaced: false }, 2: { isPlaced: false } },
        });
    });
});

describe('at a change of sides', () => {
    it("a tie-break's runners are the two batters before, and are proposed once", () => {
        const book = scorebook({ rules: RULE_SETS.highSchool }).halves(17);
        expect(proposeTieBreak(book.state)).toEqual([]);
        const placed = proposeTieBreak(book.halves(1).state);
        expect(placed).toMatchObject([
            { base: 1, playerId: book.player('away', 'b9') },
            { base: 2, playerId: book.player('away', 'b8') },
        ]);
        expect(proposeTieBreak(book.add(placed[0]).state)).toEqual([]);
    });

    it('the designated hitter is asked for his position when a fielder goes to the mound', () => {
        const book = scorebook().outs(1).substitute('home', 'pitcher', 'b1');
        expect(openPositions(book.state)).toMatchObject([{ slot: 9, usual: 'CF' }]);
    });

    it('a pinch hitter is asked for his position, unless he hit for the designated hitter', () => {
        const book = scorebook().substitute('away', 'pinch_hitter', 's1').halves(1);
        expect(openPositions(book.state)).toEqual([{ playerId: book.player('away', 's1'), slot: 1, usual: 'CF' }]);
        expect(openPositions(scorebook().halves(4).outs(2).substitute('away', 'pinch_hitter', 's1').outs(1).state)).toEqual([]);
    });
});

describe('the pitchers of record', () => {
    const decide = (book: Scorebook) => proposeDecisions(book.finish().record());

    it('are the starter, a hold and a save in a close win', () => {
        const book = scorebook()
            .homeRuns(1)
            .halves(15)
            .substitute('away', 'pitcher', 'p2')
            .halves(2)
            .substitute('away', 'pitcher', 'p3');
        const [win, hold, save] = ['p1', 'p2', 'p3'].map((role) => book.player('away', role));
        expect(decide(book)).toEqual({ win, loss: book.player('home', 'p1'), save, holds: [hold] });
    });

    it('pass the win from a starter who leaves before five innings', () => {
        const book = scorebook().homeRuns(1).halves(9).substitute('away', 'pitcher', 'p2');
        expect(decide(book)).toMatchObject({ win: book.player('away', 'p2'), save: null });
    });

    it('give the loss to the man who put the go-ahead runner on', () => {
        const book = scorebook().play('walk').substitute('home', 'pitcher', 'p2').homeRuns(1);
        expect(decide(book).loss).toBe(book.player('home', 'p1'));
    });
});
