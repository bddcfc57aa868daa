import { RULE_SETS, scoreGame, withJudgments } from '@/domain';
import { scorebook, withoutJudgments } from '@/domain/testing';

const E6 = { errors: ['SS'], ball: { position: 'SS', path: 'ground' } };
const best = (name) => (line) => line.values[name] ?? line.provisional[name];
const bare = (book) => scoreGame(withoutJudgments(book.record()));
const earnedRuns = (book) =>
    bare(book)
        .pitching.filter(({ side }) => side === 'home')
        .map(best('er'));
const lastRbi = (book) => bare(book).log.at(-1).rbi;
const loaded = () => scorebook().play('walk').play('walk').play('walk');

describe('earned runs that the feed leaves unjudged', () => {
    it.each([
        ['count in a clean inning, wild pitches included', 2, (book) => book.play('triple').run('wild_pitch', '3-H').homeRuns(1)],
        ['leave out a man who reached on an error', 1, (book) => book.play('error', '', E6).homeRuns(1)],
        ['stop once the side should be out', 0, (book) => book.outs(2).play('error', '', E6).homeRuns(2)],
        [
            'leave out the batter who forces such a man',
            1,
            (book) => book.play('error', '', E6).play('force_out', '1-x').homeRuns(1),
        ],
        [
            'count his out once when he is caught stealing',
            1,
            (book) => book.outs(1).play('error', '', E6).run('caught_stealing', '1-x').homeRuns(1),
        ],
        [
            'assume no out from interference',
            1,
            (book) =>
                book
                    .outs(2)
                    .play('interference', '', { errors: ['C'] })
                    .homeRuns(1),
        ],
        ['leave out a batter whose foul fly was dropped', 0, (book) => book.run('error', '', { errors: ['C'] }).homeRuns(1)],
        ['leave out a run that needed a passed ball', 0, (book) => book.play('triple').run('passed_ball', '3-H').outs(3)],
        ['count a run on a wild ball four', 1, (book) => book.play('triple').play('walk', '3-H')],
        [
            'count a man who stole third on ball four, and scored on a fly',
            1,
            (book) => book.play('double').play('walk', '2-3').play('sacrifice_fly', '3-H'),
        ],
        ['count a man who scores from third on a fumbled ground ball', 1, (book) => book.play('triple').play('error', '3-H', E6)],
        ['leave him out with two away', 0, (book) => book.outs(2).play('triple').play('error', '3-H', E6)],
        [
            'leave out a run that a walk forces in only because of an error',
            0,
            (book) => book.play('walk').play('walk').play('error', '2-3 1-2', E6).play('walk'),
        ],
        [
            'give the pitcher the doubt over a base taken on an error',
            0,
            (book) =>
                book
                    .play('single', 'B-2', { errors: ['LF'] })
                    .play('single', '2-H')
                    .play('strikeout'),
        ],
        [
            'leave out a sacrifice fly that should have been the third out',
            0,
            (book) => book.play('triple').outs(1).play('error', '', E6).play('sacrifice_fly', '3-H'),
        ],
        [
            'leave out a runner whom a dropped throw saved',
            1,
            (book) => book.play('single').play('fielders_choice', '1-2', E6).play('double', '2-H 1-H'),
        ],
    ])('%s', (_title, expected, write) => {
        expect(earnedRuns(write(scorebook()))).toEqual([expected]);
    });

    it.each([
        ['mlb', 1],
        ['pro', 0],
    ])('in a game of genre %s, number %i when a hit would have scored the run that a passed ball let in', (genre, expected) => {
        expect(earnedRuns(scorebook({ genre }).play('triple').run('passed_ball', '3-H').play('single'))).toEqual([expected]);
    });

    it('give a reliever no benefit from an out that was missed before he came in', () => {
        const book = scorebook().play('walk').play('strikeout').play('strikeout').play('error', '1-2', E6);
        expect(earnedRuns(book.substitute('home', 'pitcher', 'p2').homeRuns(1))).toEqual([0, 1]);
    });

    it("leave out a tie-break's runner, but count no out for him", () => {
        const book = scorebook({ rules: RULE_SETS.mlb }).halves(18);
        book.add({ kind: 'placed_runner', playerId: book.player('away', 'b9'), base: 2 });
        expect(earnedRuns(book.outs(2).homeRuns(1))).toEqual([1]);
    });

    it('are provisional beside the unknown count, and absent beside a known one', () => {
        const book = scorebook().play('double').play('single', '2-H');
        const [unjudged, judged] = [bare(book), book.scored()].map(({ pitching, batting }) => [pitching[1], batting[1]]);
        expect(unjudged).toMatchObject([{ provisional: { er: 1 } }, { provisional: { rbi: 1 } }]);
        expect([unjudged[0].values.er, unjudged[1].values.rbi]).toEqual([undefined, undefined]);
        expect(judged.filter((line) => 'provisional' in line)).toEqual([]);
    });
});

describe('runs batted in that the feed leaves unjudged', () => {
    it.each([
        ['a hit', 2, () => loaded().play('single', '3-H 2-H 1-2')],
        ['a ground out', 1, () => loaded().play('ground_out', '3-H 2-3 1-2')],
        ['a grounded double play', 0, () => loaded().play('double_play', '3-H 2-3 1-x')],
        ['a fumbled ground ball', 1, () => loaded().play('error', '3-H 2-H 1-2', E6)],
        ['a fumbled ground ball with two out', 0, () => loaded().outs(2).play('error', '3-H 2-3 1-2', E6)],
        ['a dropped pop-up', 0, () => loaded().play('error', '3-H 2-3 1-2', { ...E6, ball: { path: 'fly' } })],
        ['a hit that an error lengthens', 2, () => loaded().play('single', '3-H 2-H 1-H B-3', { errors: ['RF'] })],
        ['a catch and a wild throw', 0, () => loaded().play('line_out', '3-H', E6)],
        ['a walk that forces a run in', 1, () => loaded().play('walk', '3-H 2-H')],
        ['ball four that gets away', 0, () => scorebook().play('triple').play('walk', '3-H')],
        ['a force that should have ended the half', 0, () => loaded().outs(2).play('fielders_choice', '3-H 2-3 1-2', E6)],
    ])('%s drives in %i', (_title, expected, write) => {
        expect(lastRbi(write())).toBe(expected);
    });
});

describe('a log with the judgments written in', () => {
    it("keeps the scorer's own, and spells out a home run's and a balk's moves", () => {
        const book = scorebook().play('triple').play('walk').add({ kind: 'running', play: 'balk' });
        book.pitches('X').add({ kind: 'result', result: 'home_run', moves: [{ from: 2, to: 4, earned: false }] });
        const [balk, , homeRun] = withJudgments(book.record()).slice(-3);
        expect(balk.moves).toEqual([
            { from: 3, to: 4, earned: true },
            { from: 1, to: 2 },
        ]);
        expect(homeRun).toMatchObject({ rbi: 2, moves: [{ earned: false }, { from: 0, to: 4, earned: true }] });
    });
});
