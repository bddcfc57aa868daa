import { madeUpFeed } from '../testing/madeUpFeed';
import { readCleanly, readFeed } from './readFeed';

const loaded = () => madeUpFeed().single().single('1-2').single('2-3 1-2');

describe('pitches', () => {
    it('are seen from the mound, in km/h', () => {
        const { pitches } = readCleanly(madeUpFeed().pitch('C'));
        expect(pitches).toMatchObject([{ speedKmh: 153, pitchType: 'fastball', zoneX: 0.7, zoneY: 0.3, result: 'called_strike' }]);
    });

    it('are listed with nothing invented when untracked', () => {
        const { pitches } = readCleanly(madeUpFeed().pitch('B', { pitchData: null, details: { call: { code: 'B' } } }));
        expect(pitches).toMatchObject([{ speedKmh: null, pitchType: null, zoneX: null, balls: 1 }]);
    });

    it.each([
        ['C F T', 3],
        ['C F F R L', 5],
        ['M O Q', 3],
        ['K W AC', 2],
        ['A AB S', 1],
    ])('%s is a strikeout on %i pitches', (codes, pitches) => {
        expect(readCleanly(madeUpFeed().pitch(codes).end('strikeout', 'B-x')).pitcher(210)).toMatchObject({ so: 1, pitches });
    });

    it.each([
        ['B *B P I', 'walk', 4],
        ['VP VC VS B', 'walk', 1],
        ['V V V V', 'intent_walk', 0],
        ['B VB VB VB', 'intent_walk', 1],
    ])('%s is a %s on %i pitches', (codes, result, pitches) => {
        expect(readCleanly(madeUpFeed().pitch(codes).end(result, 'B-1')).pitcher(210)).toMatchObject({
            bb: 1,
            pitches,
            strikes: 0,
        });
    });
});

describe('results', () => {
    it.each([
        ['sac_fly_double_play', '3-H 2-x B-x', { ab: 0, sf: 1 }, 2],
        ['sac_bunt_double_play', '3-H 2-x 1-2 B-x', { ab: 0, sh: 1 }, 2],
        ['grounded_into_triple_play', '2-x 1-x B-x', { ab: 1, h: 0 }, 3],
        ['fielders_choice_out', '3-x 2-3 1-2 B-1', { ab: 1, h: 0 }, 1],
        ['batter_interference', 'B-x', { ab: 1 }, 1],
        ['fielder_interference', '3-U 2-3 1-2 B-1', { pa: 1, ab: 0 }, 0],
        ['fan_interference', '3-H 2-H 1-3 B-2', { ab: 1, doubles: 1 }, 0],
    ])('%s', (result, moves, line, outs) => {
        const read = readCleanly(loaded().pitch('X').end(result, moves));
        expect(read.batter(104)).toMatchObject(line);
        expect(read.pitcher(210)?.outs).toBe(outs);
    });

    it("charges catcher's interference to him as an error, with no at-bat", () => {
        const read = readCleanly(madeUpFeed().pitch('B F').end('catcher_interf', 'B-1'));
        expect(read.batter(101)).toMatchObject({ pa: 1, ab: 0 });
        expect(read.batter(208)?.e).toBe(1);
    });

    it('joins the rows of a batter who reaches on strike three and takes second', () => {
        const read = readCleanly(madeUpFeed().pitch('S S W').rows('wild_pitch', 'B-1 1-2!C').end('strikeout', 'B-?'));
        expect(read.game).toMatchObject({ outs: 0, runners: { second: 'mlb-101' }, lineScore: { home: { errors: 1 } } });
        expect(read.pitcher(210)).toMatchObject({ so: 1, outs: 0 });
    });

    it('keeps a steal apart from the declared walk that follows it', () => {
        const read = readCleanly(
            madeUpFeed().single().pitch('B').action('stolen_base_2b', '1-2:stolen_base_2b').end('intent_walk', 'B-1')
        );
        expect(read.log.slice(-2)).toMatchObject([{ play: 'steal' }, { result: 'intentional_walk' }]);
        expect(read.batter(101)?.sb).toBe(1);
    });

    it('counts one error once, however many runners it moves', () => {
        expect(readCleanly(madeUpFeed().single().pitch('D').end('field_error', '1-3!SS B-1!SS')).game.lineScore.home.errors).toBe(
            1
        );
    });

    it('takes no result from a play that is still going on', () => {
        const book = madeUpFeed().pitch('B X');
        book.feed.liveData.plays.allPlays[0]!.result.eventType = 'field_out';
        expect(readCleanly(book).plateAppearances).toMatchObject([{ result: null }]);
    });
});

describe('running plays', () => {
    it('credits a steal of home, and no steal for an extra base', () => {
        const read = readCleanly(loaded().pitch('B').action('stolen_base_home', '3-H:stolen_base_home 2-3:adv_play'));
        expect([read.batter(101), read.batter(102)]).toMatchObject([{ sb: 1, r: 1 }, { sb: 0 }]);
    });

    it('charges a caught stealing to a runner who is safe on an error', () => {
        const read = readCleanly(madeUpFeed().single().pitch('B').action('caught_stealing_2b', '1-2:caught_stealing_2b!SS'));
        expect(read.batter(101)).toMatchObject({ cs: 1, sb: 0 });
        expect(read.game).toMatchObject({ outs: 0, runners: { second: 'mlb-101' }, lineScore: { home: { errors: 1 } } });
    });

    it('charges an error for a dropped foul fly, which moves nobody', () => {
        const read = readCleanly(
            madeUpFeed().pitch('F').action('error', '', 'Dropped foul pop error by first baseman Player 204.')
        );
        expect(read.batter(204)?.e).toBe(1);
        expect(read.game.strikes).toBe(1);
    });

    it('brings the batter back after a third out on the bases', () => {
        const book = madeUpFeed().strikeouts(2).single().pitch('B').end('caught_stealing_2b', '1-x:caught_stealing_2b');
        const read = readCleanly(book.strikeouts(3).pitch('C'));
        expect(read.plateAppearances.filter(({ batterId }) => batterId === 'mlb-104')).toMatchObject([
            { result: 'cut_short' },
            { result: null },
        ]);
    });

    it('leaves out a fourth out on appeal, and keeps the hit', () => {
        const read = readFeed(madeUpFeed().strikeouts(2).single().single('1-2').pitch('X').end('single', '2-x 1-x B-1'));
        expect(read.pitcher(210)).toMatchObject({ outs: 3, h: 3 });
        expect(read.game.half).toBe('bottom');
    });
});

describe('substitutions', () => {
    it('gives a walk from 2-0 to the pitcher who left, and a strikeout from two strikes to the batter who left', () => {
        const book = madeUpFeed().pitch('B B').substitute('pitching_substitution', 211, 'P').pitch('B B').end('walk', 'B-1');
        const read = readCleanly(
            book.pitch('C C').substitute('offensive_substitution', 113, 'PH', 2).pitch('S').end('strikeout', 'B-x')
        );
        expect([read.pitcher(210), read.pitcher(211)]).toMatchObject([
            { bb: 1, pitches: 2 },
            { bb: 0, pitches: 5 },
        ]);
        expect([read.batter(102)?.so, read.batter(113)?.so]).toEqual([1, 0]);
    });

    it('gives a line for each team to a man who is traded in mid-count, while the game is suspended', () => {
        const book = madeUpFeed().pitch('F').substitute('defensive_substitution', 101, 'C', 8, 'home');
        book.feed.liveData.boxscore.teams.home.players.ID101 = { person: { id: 101 }, battingOrder: '801' };
        book.substitute('offensive_substitution', 113, 'PH', 1).pitch('S S').end('strikeout', 'B-x');
        const { batting } = readCleanly(book.strikeouts(15).single());
        expect(batting.filter(({ playerId }) => playerId === 'mlb-101')).toMatchObject([
            { side: 'away', values: { g: 1, pa: 0 } },
            { side: 'home', values: { g: 1, h: 1 } },
        ]);
    });

    it('gives a pinch runner his run', () => {
        const book = madeUpFeed().single().substitute('offensive_substitution', 113, 'PR', 1).pitch('E').end('triple', '1-H B-3');
        expect(readCleanly(book).batter(113)?.r).toBe(1);
    });

    it('lets the pitcher bat once the designated hitter takes the field, and a fielder pitch', () => {
        const book = madeUpFeed()
            .substitute('defensive_switch', 205, 'CF', 5)
            .substitute('defensive_switch', 210, 'P', 1)
            .strikeouts(3);
        const read = readCleanly(book.strikeouts(3).substitute('pitching_substitution', 209, 'P', 9).strikeouts(1));
        expect([read.batter(210)?.pa, read.pitcher(209)?.outs]).toEqual([1, 1]);
    });

    it('keeps a two-way starter batting after he is relieved', () => {
        const book = madeUpFeed();
        const team = book.feed.liveData.boxscore.teams.home;
        team.pitchers = [205];
        team.players.ID205!.allPositions = [{ abbreviation: 'P' }, { abbreviation: 'DH' }];
        book.substitute('pitching_substitution', 205, 'P').strikeouts(1).substitute('pitching_substitution', 211, 'P');
        const read = readCleanly(book.substitute('defensive_switch', 205, 'DH', 5).strikeouts(2 + 3 + 3 + 2));
        expect([read.pitcher(205)?.outs, read.batter(205)?.pa]).toEqual([1, 1]);
    });
});

describe('repairs', () => {
    it('reads an unknown call from its flags, and reports each unknown code once', () => {
        const odd = { details: { call: { code: 'ZZ' }, type: { code: 'constructor' }, isBall: true }, count: null };
        const read = readFeed(madeUpFeed().pitch('B B', odd).action('drone_delay', '', 'A drone.'));
        expect(read.game.balls).toBe(2);
        expect(read.remarks).toEqual(['unknown call "ZZ"', 'unknown pitch type "constructor"', 'unknown action "drone_delay"']);
    });

    it('keeps the outs and runs of an unknown result', () => {
        const read = readFeed(loaded().pitch('E').end('new_kind_of_out', '3-H B-x', { rbi: 1 }));
        expect(read.batter(104)).toMatchObject({ ab: 1, rbi: 1 });
        expect(read.game).toMatchObject({ awayScore: 1, outs: 1 });
        expect(read.remarks).toEqual(['unknown result "new_kind_of_out"']);
    });

    it('credits the man who bats out of turn', () => {
        const book = madeUpFeed().strikeouts(1);
        book.feed.liveData.plays.allPlays[0]!.matchup.batter.id = 103;
        const read = readFeed(book);
        expect(read.batter(103)?.so).toBe(1);
        expect(read.remarks).toEqual(['top 1: repaired: mlb-103 bats out of turn']);
    });

    it('catches up after a missing play', () => {
        const book = madeUpFeed().strikeouts(1).single().pitch('E').end('home_run', '1-H B-H', { rbi: 2 }).strikeouts(1);
        book.feed.liveData.plays.allPlays.splice(1, 1);
        const read = readFeed(book);
        expect(read.game).toMatchObject({ awayScore: 2, outs: 2 });
        expect(read.remarks).not.toEqual([]);
    });
});
