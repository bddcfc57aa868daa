import fc from 'fast-check';
import { hasHeader, mergeUpdate, scoreGame } from '@/domain';
import { gameUpdateSchema } from '@/domain/schemas';
import { mlbSource } from '..';
import { UnreadableFile } from '../../source';
import { madeUpFeed } from '../testing/madeUpFeed';
import { readCleanly, readFeed } from './readFeed';

const level = (innings: number) => madeUpFeed().strikeouts(innings * 6);

describe('status', () => {
    it.each([
        ['P', 'Warmup', 'lineup_set', undefined],
        ['P', 'Delayed Start: Rain', 'lineup_set', '降雨のため試合開始遅延'],
        ['I', 'In Progress', 'live', undefined],
        ['M', 'Manager challenge', 'live', undefined],
        ['I', 'Delayed: Lightning', 'suspended', '雷のため中断'],
        ['D', 'Postponed', 'postponed', '中止'],
        ['C', 'Cancelled: Snow', 'cancelled', '降雪のため中止'],
    ])('%s, %s, is %s', (code, state, status, ja) => {
        const { game } = readCleanly(madeUpFeed().status(code, state));
        expect([game.status, game.stoppage?.ja]).toEqual([status, ja]);
    });

    it.each([
        ['P', 'Delayed Start: Rain', 'lineup_set', 'Start delayed by rain'],
        ['P', 'Delayed: Rain', 'lineup_set', 'Start delayed by rain'],
        ['I', 'Delayed Start: Bees', 'lineup_set', 'Start delayed (Bees)'],
        ['I', 'Delayed: Rain', 'suspended', 'Delayed by rain'],
    ])('words %s, %s, as a whole phrase', (code, state, status, en) => {
        const { game } = readCleanly(madeUpFeed().status(code, state));
        expect([game.status, game.stoppage?.en]).toEqual([status, en]);
    });

    it('lists a suspended game on the day that it resumes, and keeps its own date', () => {
        const book = madeUpFeed().single().pitch('B').status('U', 'Suspended: Rain');
        const { datetime } = book.feed.gameData;
        Object.assign(datetime, {
            resumedFromDateTime: datetime.dateTime,
            dateTime: '2025-08-01T20:00:00Z',
            resumeDateTime: '2025-08-01T20:00:00Z',
        });
        const expected = { date: '2025-06-02', resumeDates: ['2025-08-02'], runners: { first: 'mlb-101' } };
        expect(readCleanly(book).game).toMatchObject({ ...expected, status: 'suspended', balls: 1 });

        book.pitch('B', { startTime: '2025-08-01T20:01:00Z' }).status('I', 'In Progress');
        expect(readCleanly(book).game).toMatchObject({ ...expected, status: 'live', balls: 2 });
    });

    it.each(['S', 'A'])('ends a level game of type %s as a tie, not called', (type) => {
        const book = level(9).status('F', 'Final: Tied');
        book.feed.gameData.game.type = type;
        expect(readCleanly(book).game).toMatchObject({ status: 'final', inning: 9, isCalled: false, decisions: { win: null } });
    });

    it("scores a placed runner's run as unearned", () => {
        const read = readCleanly(level(9).place(109).pitch('E').end('double', '2-U B-2', { rbi: 1 }));
        expect(read.pitcher(210)).toMatchObject({ r: 1, er: 0 });
    });

    it('plays on when the file has plays past its scheduled innings', () => {
        const book = madeUpFeed().wholeGame();
        book.feed.liveData.linescore.scheduledInnings = 7;
        expect(readFeed(book).game).toMatchObject({ status: 'final', inning: 9, isCalled: false });
    });
});

describe('the header', () => {
    it('dates a game with a placeholder time by its first pitch, or else the day after its own', () => {
        const book = madeUpFeed().status('S', 'Scheduled');
        Object.assign(book.feed.gameData.datetime, { dateTime: '2025-05-20T03:33:00Z', originalDate: '2025-05-20' });
        book.feed.gameData.status.startTimeTBD = true;
        expect(readCleanly(book).game).toMatchObject({ startTime: null, date: '2025-05-21' });
        book.pitch('B').feed.gameData.status.codedGameState = 'I';
        expect(readCleanly(book).game.date).toBe('2025-06-02');
    });

    it('files a game between countries under the national team', () => {
        const book = madeUpFeed();
        book.feed.gameData.game.type = 'F';
        book.feed.gameData.teams.home = { id: 843, name: 'Japan', sport: { id: 51 } };
        const { game, teams, update } = readCleanly(book);
        expect([game.genre, teams[1]?.nameJa, update.header?.rules.mercy.length]).toEqual(['national', '日本', 2]);
        expect(teams[1]?.isJapan).toBe(true);
    });

    it.each([
        ['D', 2],
        ['L', 0],
    ])("keeps the Classic's mercy rule through its quarterfinals: round %s", (type, rules) => {
        const book = madeUpFeed();
        book.feed.gameData.game.type = type;
        book.feed.gameData.teams.home = { id: 843, name: 'Japan' };
        expect(readCleanly(book).update.header?.rules.mercy).toHaveLength(rules);
    });

    it('files a minor-league game under the farm, unless a major-league club plays in it', () => {
        const book = madeUpFeed();
        book.feed.gameData.teams.away = { id: 400, name: 'Harbor Gulls', sport: { id: 11 } };
        expect(readCleanly(book).game.isFarm).toBe(false);
        book.feed.gameData.teams.home = { id: 401, name: 'Valley Owls', sport: { id: 11 } };
        expect(readCleanly(book).game).toMatchObject({ genre: 'mlb', isFarm: true });
    });

    it("gives the park in Japanese, the weather in metric units, and the clubs' records without this game", () => {
        const book = madeUpFeed().wholeGame();
        const { gameData, liveData } = book.feed;
        Object.assign(gameData, {
            venue: { name: 'Fenway Park' },
            weather: { condition: 'Sunny', temp: '77', wind: '9 mph, R To L' },
        });
        gameData.teams.away.record = { wins: 10, losses: 4 };
        gameData.teams.home.record = { wins: 7, losses: 7 };
        liveData.linescore.teams = { away: { runs: 1 }, home: { runs: 0 } };
        expect(readCleanly(book).update).toMatchObject({
            header: { park: { ja: 'フェンウェイ・パーク' } },
            details: {
                weather: { sky: 'clear', celsius: 25, windMps: 4, windDegrees: -90 },
                recordsBefore: { away: { wins: 9, losses: 4 }, home: { wins: 7, losses: 6 } },
            },
        });
    });
});

describe('a man who is traded while a game is suspended', () => {
    it('has a line for each side, and a season line without either', () => {
        const book = madeUpFeed().single().substitute('offensive_substitution', 113, 'PR', 1).strikeouts(3);
        book.substitute('offensive_substitution', 101, 'PH', 1, 'home')
            .strikeouts(3)
            .substitute('defensive_switch', 101, 'CF', 1, 'home')
            .pitch('B');
        const { away, home } = book.feed.liveData.boxscore.teams;
        away.players.ID101!.seasonStats = { batting: { gamesPlayed: 50, atBats: 100 } };
        home.players.ID101 = { ...away.players.ID101!, battingOrder: '101' };
        const { batting, update } = readCleanly(book);
        expect(batting.filter(({ playerId }) => playerId === 'mlb-101')).toMatchObject([
            { side: 'away', values: { ab: 1, h: 1 } },
            { side: 'home', values: { ab: 1, so: 1 } },
        ]);
        expect(update.before).toMatchObject([{ playerId: 'mlb-101', batting: { ab: 98 } }]);
    });
});

describe('tracking', () => {
    it('is in metric units, and absent where the file has none', () => {
        const pitchData = { breaks: { spinRate: 2400, breakHorizontal: -5, breakVerticalInduced: 18 } };
        const hitData = { launchSpeed: 100, launchAngle: 30, totalDistance: 400 };
        const read = readCleanly(madeUpFeed().pitch('B').pitch('E', { pitchData, hitData }).end('home_run', 'B-H', { rbi: 1 }));
        expect(read.pitches.map(({ tracking }) => tracking)).toEqual([
            undefined,
            { spinRpm: 2400, breakRightCm: -13, breakUpCm: 46 },
        ]);
        expect(read.plateAppearances[0]?.ball).toEqual({ speedKmh: 161, launchDegrees: 30, carryMeters: 122 });
    });

    it("lists a double play's fielders once each, in order", () => {
        const book = madeUpFeed()
            .single()
            .pitch('X', { hitData: { location: '6' } })
            .end('grounded_into_double_play', 'B-x 1-x');
        const credits = (from: string, to: string) => [
            { credit: 'f_assist', position: { abbreviation: from } },
            { credit: 'f_putout', position: { abbreviation: to } },
        ];
        const [batter, runner] = book.feed.liveData.plays.allPlays[1]!.runners;
        Object.assign(batter!, { credits: credits('2B', '1B'), movement: { ...batter!.movement, outNumber: 2 } });
        Object.assign(runner!, { credits: credits('SS', '2B'), movement: { ...runner!.movement, outNumber: 1 } });
        expect(readCleanly(book).plateAppearances[1]?.ball?.fielders).toEqual(['SS', '2B', '1B']);
    });
});

describe('season lines before the game', () => {
    it("are the file's less the engine's, never below zero, with absent counts left out", () => {
        const book = madeUpFeed().wholeGame();
        const { players } = book.feed.liveData.boxscore.teams.away;
        players.ID101!.seasonStats = { batting: { gamesPlayed: 30, atBats: 104, hits: 31, homeRuns: 0 } };
        players.ID110!.seasonStats = { pitching: { inningsPitched: '30.2', wins: 3, gamesPlayed: 5 } };
        expect(readCleanly(book).update.before).toEqual([
            { playerId: 'mlb-101', batting: { g: 29, ab: 100, h: 30, hr: 0 } },
            { playerId: 'mlb-110', pitching: { outs: 65, w: 2, g: 4 } },
        ]);
    });

    it('leave out the zeros of a file that has lines for the probable starters only', () => {
        const book = madeUpFeed().status('S', 'Scheduled');
        const { players } = book.feed.liveData.boxscore.teams.away;
        book.feed.gameData.probablePitchers = { away: { id: 110 }, home: null };
        players.ID113!.seasonStats = { batting: { gamesPlayed: 0, homeRuns: 0 } };
        players.ID110!.seasonStats = { pitching: { gamesPlayed: 5 } };
        expect(readCleanly(book).update.before).toEqual([{ playerId: 'mlb-110', pitching: { g: 5 } }]);
    });

    it('do not count this game for a starter who has yet to play in it', () => {
        const book = madeUpFeed().status('P', 'Pre-Game');
        const lines = { stats: { batting: { gamesPlayed: 1 } }, seasonStats: { batting: { gamesPlayed: 8 } } };
        Object.assign(book.feed.liveData.boxscore.teams.away.players.ID101!, lines);
        expect(readCleanly(book).update.before).toEqual([{ playerId: 'mlb-101', batting: { g: 7 } }]);
    });
});

describe('a later snapshot', () => {
    it('is newer, and keeps the ids of earlier pitches even where an event is put in before them', () => {
        const early = readCleanly(madeUpFeed().pitch('B C'));
        const late = readCleanly(madeUpFeed().action('mound_visit').pitch('B C F'));
        expect(late.pitches.slice(0, 2).map(({ id }) => id)).toEqual(early.pitches.map(({ id }) => id));
        expect(late.update.version).toBeGreaterThan(early.update.version!);
    });
});

describe('verifying', () => {
    it('lists each official total that differs', () => {
        const book = madeUpFeed().single().pitch('B');
        Object.assign(book.feed.liveData.linescore, {
            inningState: 'Top',
            outs: 0,
            balls: 2,
            strikes: 0,
            offense: { first: { id: 101 } },
        });
        const verifier = mlbSource.createVerifier();
        verifier.add({ path: 'game.json', text: book.text() });
        expect(verifier.finish().differences).toEqual([{ gameId: 'mlb-1', subject: 'balls', engine: 1, official: 2 }]);
    });
});

describe('a damaged file', () => {
    const book = madeUpFeed()
        .single()
        .pitch('B')
        .action('stolen_base_2b', '1-2:stolen_base_2b')
        .pitch('E')
        .end('double', '2-H B-2');
    const text = book
        .substitute('pitching_substitution', 211, 'P')
        .substitute('offensive_substitution', 113, 'PR', 2)
        .strikeouts(4)
        .text();

    it('is refused with the field at fault', () => {
        expect(() => mlbSource.read({ path: '', text: text.replace('"inning":1', '"inning":"one"') })).toThrow(
            /allPlays\.0\.about\.inning/
        );
    });

    it('gives a whole game that the server will take, or a clear refusal', () => {
        const leaves = [...text.matchAll(/(?<=:)("[^"]*"|-?[\d.]+|true|false|null)/g)];
        const junk = fc.constantFrom(
            'null',
            '0',
            '-1',
            '2.5',
            '3',
            '4',
            '1e9',
            '105',
            '205',
            'true',
            'false',
            '""',
            '"\\u001b[2J"'
        );
        const value = fc.oneof(junk, fc.constantFrom(...leaves.map(([leaf]) => leaf)));
        const edits = fc.uniqueArray(fc.tuple(fc.nat(leaves.length - 1), value), {
            minLength: 1,
            maxLength: 4,
            selector: ([at]) => at,
        });
        const holds = (chosen: [number, string][]): void => {
            const damaged = [...chosen]
                .sort(([a], [b]) => b - a)
                .reduce(
                    (json, [at, leaf]) =>
                        json.slice(0, leaves[at]!.index) + leaf + json.slice(leaves[at]!.index + leaves[at]![0].length),
                    text
                );
            try {
                const update = gameUpdateSchema.parse(
                    JSON.parse(JSON.stringify(mlbSource.read({ path: '', text: damaged }).games[0]))
                );
                const record = mergeUpdate({ id: update.id }, update);
                expect(hasHeader(record) && scoreGame(record).game.id).toBe(update.id);
            } catch (error) {
                if (!(error instanceof UnreadableFile)) throw error;
            }
        };
        fc.assert(fc.property(edits, holds), { seed: 2027, numRuns: 500 });
    });
});
