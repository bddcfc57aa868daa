import { ImpossiblePlay, scoreGame } from '@/domain';
import { scorebook } from '@/domain/testing';

describe('the count', () => {
    it('moves with each pitch, and a foul is never strike three', () => {
        const { game, pitches } = scorebook().pitches('BCSFFB').scored();
        expect(game).toMatchObject({ status: 'live', balls: 2, strikes: 2, matchup: { pitchCount: 6 } });
        expect(pitches.map(({ balls, strikes }) => `${balls}-${strikes}`)).toEqual(['1-0', '1-1', '1-2', '1-2', '1-2', '2-2']);
    });

    it('makes a foul bunt strike three', () => {
        const book = scorebook().pitches('CC').pitches('F', { bunt: true }).play('strikeout');
        expect(book.scored().plateAppearances[0]).toMatchObject({ result: 'strikeout', strikeThree: 'bunt' });
        expect(book.line('pitching', 'home', 'p1')).toMatchObject({ pitches: 3, strikes: 3, so: 1, outs: 1 });
    });

    it('keeps the game within its ranges between ball four and the result', () => {
        const { game, pitches } = scorebook().pitches('BBBB').scored();
        expect([game.balls, pitches.at(-1).balls]).toEqual([3, 4]);
    });

    it('strikes a batter out on a clock violation at 0-2, with no pitch', () => {
        const book = scorebook().pitches('CS').add({ kind: 'call', call: 'strike', reason: 'clock' }).play('strikeout');
        expect(book.scored().pitches).toHaveLength(2);
        expect(book.scored().plateAppearances[0].strikeThree).toBe('no_pitch');
        expect(book.line('pitching', 'home', 'p1')).toMatchObject({ pitches: 2, so: 1 });
    });

    it('puts a switch hitter opposite the pitcher', () => {
        const book = scorebook().outs(1).pitches('B');
        expect(book.scored().game.matchup.batSide).toBe('L');
        expect(book.substitute('home', 'pitcher', 'p2').scored().game.matchup.batSide).toBe('R');
    });
});

describe('a plate appearance', () => {
    it.each([
        ['single', { ab: 1, h: 1 }, 'first'],
        ['double', { ab: 1, h: 1, doubles: 1 }, 'second'],
        ['triple', { ab: 1, h: 1, triples: 1 }, 'third'],
        ['walk', { ab: 0, bb: 1 }, 'first'],
        ['intentional_walk', { ab: 0, bb: 1 }, 'first'],
        ['hit_by_pitch', { ab: 0, hbp: 1 }, 'first'],
        ['interference', { ab: 0, h: 0, bb: 0 }, 'first'],
        ['error', { ab: 1, h: 0 }, 'first'],
    ])('puts the batter on with a %s', (result, counts, base) => {
        const book = scorebook().play(result);
        expect(book.line('batting', 'away', 'b1')).toMatchObject({ pa: 1, ...counts });
        expect(book.scored().game).toMatchObject({ outs: 0, balls: 0, runners: { [base]: book.player('away', 'b1') } });
    });

    it('moves only forced runners on a walk', () => {
        const book = scorebook().play('triple').play('walk').play('walk');
        expect(book.scored().game).toMatchObject({ awayScore: 0, runners: { third: book.player('away', 'b1') } });
        expect(book.play('hit_by_pitch').line('batting', 'away', 'b4')).toMatchObject({ rbi: 1, ab: 0 });
    });

    it('counts a dropped third strike as a strikeout with no out', () => {
        const book = scorebook().play('strikeout', 'B-1');
        expect(book.line('pitching', 'home', 'p1')).toMatchObject({ so: 1, outs: 0 });
        expect(book.scored().plateAppearances[0]).toMatchObject({ reached: true, strikeThree: 'swinging' });
    });

    it('charges no at-bat for a sacrifice', () => {
        const book = scorebook().play('double').play('sacrifice_bunt', '2-3').play('sacrifice_fly', '3-H');
        expect(book.line('batting', 'away', 'b2')).toMatchObject({ ab: 0, sh: 1 });
        expect(book.line('batting', 'away', 'b3')).toMatchObject({ ab: 0, sf: 1, rbi: 1 });
    });

    it('turns double and triple plays', () => {
        expect(scorebook().play('single').play('double_play', '1-x').scored().game.outs).toBe(2);
        const { game, plateAppearances } = scorebook().play('walk').play('walk').play('triple_play', '2-x 1-x').scored();
        expect(game).toMatchObject({ inning: 1, half: 'bottom', outs: 0, isBetweenHalves: true });
        expect(plateAppearances.at(-1).after.outs).toBe(3);
    });

    it('charges an error to the team and to the fielder', () => {
        const book = scorebook().play('error', 'B-2', { errors: ['SS', null] });
        expect(book.scored().game.lineScore.home.errors).toBe(2);
        expect(book.line('batting', 'home', 'b7').e).toBe(1);
    });

    it('leaves RBI and earned runs unknown when the feed does not say', () => {
        const book = scorebook().play('triple').pitches('X');
        book.add({ kind: 'result', result: 'single', moves: [{ from: 3, to: 4 }] }).homeRuns(1);
        expect(book.line('batting', 'away', 'b2')).not.toHaveProperty('rbi');
        expect(book.line('pitching', 'home', 'p1')).not.toHaveProperty('er');
        expect(book.line('pitching', 'home', 'p1').r).toBe(3);
    });
});

describe('a play between pitches', () => {
    it('credits a double steal to both runners', () => {
        const book = scorebook().play('walk').play('walk').pitches('B').run('steal', '2-3 1-2');
        expect(['b1', 'b2'].map((who) => book.line('batting', 'away', who).sb)).toEqual([1, 1]);
        expect(book.scored().log.at(-1)).toMatchObject({ kind: 'running', paId: 'pa3', afterPitch: 1 });
    });

    it('moves everyone up on a balk', () => {
        const book = scorebook().play('triple').play('walk').run('balk');
        expect(book.scored().game).toMatchObject({ awayScore: 1, runners: { first: null, second: book.player('away', 'b2') } });
        expect(book.line('pitching', 'home', 'p1').bk).toBe(1);
    });

    it('gives no at-bat when a steal makes the third out, and the batter leads off next at 0-0', () => {
        const book = scorebook().outs(2).play('single').pitches('BC').run('caught_stealing', '1-x');
        expect(book.scored().plateAppearances.at(-1)).toMatchObject({ result: 'cut_short', after: { outs: 3 } });
        expect(book.line('batting', 'away', 'b4')).toMatchObject({ pa: 0, ab: 0 });
        expect(book.line('batting', 'away', 'b3').cs).toBe(1);
        const { game } = book.halves(1).scored();
        expect(game).toMatchObject({ inning: 2, balls: 0, strikes: 0, matchup: { batterId: book.player('away', 'b4') } });
    });
});

describe('an impossible play', () => {
    const result = (name, moves) => ({ kind: 'result', result: name, moves });

    it.each([
        ['nobody is on second', (book) => book.pitches('X'), result('single', [{ from: 2, to: 3 }])],
        ['passes or joins', (book) => book.play('single').pitches('X'), result('single')],
        ['`checkpoint` event with `balls: 4`', (book) => book.pitches('CSBBB'), result('walk')],
        ['`checkpoint` event with `strikes: 2`', (book) => book.pitches('SSS'), result('single')],
        ['4 outs', (book) => book.outs(2).play('single'), result('double_play', [{ from: 1, to: 'out' }])],
        ['its result must come first', (book) => book.pitches('BBBB'), { kind: 'pitch', result: 'ball' }],
        ['cannot come at 1-0', (book) => book.pitches('B'), result('walk')],
        [
            'first base taken',
            (book) => book.play('walk').pitches('SSS'),
            result('strikeout', [
                { from: 1, to: 2 },
                { from: 0, to: 1 },
            ]),
        ],
        ['no run counts', (book) => book.outs(2).play('triple'), result('ground_out', [{ from: 3, to: 4 }])],
        [
            'third out is a force',
            (book) => book.outs(2).play('triple').play('walk'),
            result('force_out', [
                { from: 3, to: 4 },
                { from: 1, to: 'out' },
            ]),
        ],
        ['before two are out', (book) => book.outs(2).play('single'), result('sacrifice_bunt', [{ from: 1, to: 2 }])],
        ['needs a run', (book) => book.play('double'), result('sacrifice_fly', [{ from: 2, to: 3 }])],
        ['a ball in play cannot', (book) => book.pitches('X'), result('hit_by_pitch')],
        ['place no runner', (book) => book, { kind: 'placed_runner', playerId: 'npb-5-b9', base: 2 }],
        ['not among', (book) => book, { kind: 'substitution', side: 'home', role: 'pitcher', playerId: 'nobody' }],
        ['the game is over', (book) => book.homeRuns(1).finish(), { kind: 'pitch', result: 'ball' }],
    ])('is refused and changes nothing: %s', (reason, setUp, event) => {
        const book = setUp(scorebook());
        const before = structuredClone(book.state);
        expect(() => book.add(event)).toThrow(reason);
        expect(structuredClone(book.state)).toEqual(before);
    });

    it('carries a code and the players whom it concerns', () => {
        const book = scorebook().play('single').pitches('X');
        const playerIds = [book.player('away', 'b2'), book.player('away', 'b1')];
        expect(() => book.add(result('single'))).toThrow(expect.objectContaining({ code: 'runner_passes', playerIds }));
    });

    it("is accepted after the checkpoint that an umpire's miscount needs", () => {
        const book = scorebook().pitches('CSBBB').add({ kind: 'checkpoint', balls: 4 }).add(result('walk'));
        expect(book.line('pitching', 'home', 'p1')).toMatchObject({ bb: 1, pitches: 5 });
    });

    it('names its event', () => {
        const events = [{ id: 'early', order: 1, kind: 'pitch', result: 'ball' }];
        const score = () => scoreGame({ ...scorebook().record(), events });
        expect(score).toThrow(ImpossiblePlay);
        expect(score).toThrow(expect.objectContaining({ eventId: 'early' }));
    });
});

describe('a checkpoint', () => {
    it('brings outs, runners and score in line and marks the gap', () => {
        const book = scorebook().play('triple');
        const runners = { first: book.player('away', 'b3'), second: null, third: null };
        const { game, log } = book.add({ kind: 'checkpoint', outs: 1, awayScore: 1, runners, slot: 4 }).scored();
        expect(game).toMatchObject({ outs: 1, runners, matchup: { slot: 4 }, lineScore: { away: { innings: [1], hits: 1 } } });
        expect(log.at(-1)).toMatchObject({ kind: 'gap', score: { away: 1, home: 0 } });
        expect(book.line('pitching', 'home', 'p1')).not.toHaveProperty('er');
    });

    it('leaves missed runs in the half that it closes', () => {
        const book = scorebook().outs(2).add({ kind: 'checkpoint', half: 'bottom', outs: 0, awayScore: 2 });
        expect(book.scored().game.lineScore.away.innings).toEqual([2]);
        expect(book.line('pitching', 'home', 'p1').outs).toBe(3);
    });

    it('begins no half with a score alone', () => {
        const { game } = scorebook().halves(1).add({ kind: 'checkpoint', awayScore: 1 }).scored();
        expect(game).toMatchObject({ half: 'bottom', isBetweenHalves: true });
        expect(game.lineScore).toMatchObject({ away: { innings: [1] }, home: { innings: [null] } });
    });

    it('leaves a game ended as it was when only its score is put right', () => {
        const endedAt = '2027-07-10T12:00:00.000Z';
        const rescored = (book, score) =>
            book
                .time('2027-07-10T12:20:00Z')
                .add({ kind: 'checkpoint', ...score })
                .scored().game;
        const homeWin = scorebook().time(endedAt).halves(1).homeRuns(1).finish();
        expect(rescored(homeWin, { homeScore: 2 })).toMatchObject({ status: 'final', ending: 'home_half_not_needed', endedAt });
        expect(homeWin.line('pitching', 'home', 'p1').outs).toBe(27);
        expect(rescored(scorebook().homeRuns(1).finish(), { awayScore: 2 })).toMatchObject({ status: 'final', inning: 9 });
        const called = scorebook().homeRuns(1).halves(12).status('final');
        expect(rescored(called, { awayScore: 2 })).toMatchObject({ status: 'final', isCalled: true, awayScore: 2 });
    });

    it('plays on when the score that is put right is level', () => {
        const { game } = scorebook().homeRuns(1).finish().add({ kind: 'checkpoint', homeScore: 1 }).scored();
        expect(game).toMatchObject({ status: 'live', inning: 10, endedAt: null });
    });

    it('reopens a half, and a game, that ended too soon', () => {
        const book = scorebook().homeRuns(1).finish().add({ kind: 'checkpoint', inning: 9, half: 'bottom', outs: 2 });
        expect(book.scored().game).toMatchObject({ status: 'live', inning: 9, half: 'bottom', outs: 2 });
        expect(book.outs(1).line('pitching', 'away', 'p1').outs).toBe(27);
    });
});
