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
});

describe('season lines before the game', () => {
    it("are the file's less the engine's, never below zero, with absent counts left out", () => {
        const book = madeUpFeed().wholeGame();
        const { players } = book.feed.liveData.boxscore.teams.away;
        players.ID101!.seasonStats = { batting: { atBats: 104, hits: 31, homeRuns: 0 } };
        players.ID110!.seasonStats = { pitching: { inningsPitched: '30.2', wins: 3, gamesPlayed: 5 } };
        expect(readCleanly(book).update.before).toEqual([
            { playerId: 'mlb-101', batting: { ab: 100, h: 30, hr: 0 } },
            { playerId: 'mlb-110', pitching: { outs: 65, w: 2, g: 4 } },
        ]);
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
