import {
    bestPlayers,
    biggestPlays,
    bookmarkOf,
    gainOf,
    missedDuring,
    mixInCount,
    outingOf,
    playsOf,
    scoreGame,
    tellsWholeGame,
} from '@/domain';
import { scorebook } from '@/domain/testing';

const cameFromBehind = () => scorebook().homeRuns(2).halves(17).outs(2).play('walk').play('walk').homeRuns(1);

describe('a recap', () => {
    it('leads with the play that moved the game most', () => {
        const [biggest] = biggestPlays(playsOf(cameFromBehind().scored()), 3);
        expect(biggest.entry).toMatchObject({ inning: 9, result: 'home_run' });
        expect(gainOf(biggest)).toEqual({ side: 'home', gain: expect.closeTo(0.93, 1) });
    });

    it('names the man who won it among the best players', () => {
        const scored = cameFromBehind().scored();
        const best = bestPlayers(scored, playsOf(scored), 3);
        expect(best[0]).toMatchObject({ playerId: scored.plateAppearances.at(-1).batterId, role: 'batting' });
    });

    it('knows when the plays stop short of the official final, or skip some', () => {
        const report = { status: 'final', score: { away: 2, home: 0 } };
        expect(tellsWholeGame(cameFromBehind().scored())).toBe(true);
        expect(tellsWholeGame(scoreGame({ ...scorebook().homeRuns(2).halves(6).record(), report }))).toBe(false);
        expect(tellsWholeGame(scorebook().add({ kind: 'checkpoint', awayScore: 1 }).finish().scored())).toBe(false);
    });

    it('names the fielders of an out as they stood at the time', () => {
        const book = scorebook().play('ground_out', '', { ball: { position: 'P', fielders: ['P', 'CF'] } });
        const [play] = playsOf(book.substitute('home', 'pitcher', 'p2').pitches('B').scored());
        expect(play.fielderIds).toEqual([book.player('home', 'p1'), book.player('home', 'b1')]);
    });
});

describe('catching up', () => {
    const leaveAndReturn = () => {
        const book = scorebook().homeRuns(1).halves(1);
        const leftAt = bookmarkOf(book.scored().log);
        const backAt = bookmarkOf(book.homeRuns(3).outs(1).scored().log);
        return { book: book.homeRuns(1), absence: { leftAt, backAt } };
    };

    it('counts the runs between leaving and coming back, and none that he has watched since', () => {
        const { book, absence } = leaveAndReturn();
        const missed = missedDuring(playsOf(book.scored()), absence);
        expect(missed).toMatchObject({ runs: { away: 0, home: 3 }, leader: { before: 'away', now: 'home' }, playsSince: 1 });
        expect(missed.plays).toHaveLength(4);
    });

    it('keeps his place when a correction adds a play before it', () => {
        const { book, absence } = leaveAndReturn();
        const error = { id: 'late', order: 2.5, kind: 'running', play: 'error' };
        const corrected = scoreGame({ ...book.record(), events: [...book.events, error] });
        expect(missedDuring(playsOf(corrected), absence).plays).toHaveLength(4);
    });

    it('finds nothing missed where a delay has yet to reach his place', () => {
        const { absence } = leaveAndReturn();
        const { log, ...delayed } = scorebook().homeRuns(1).scored();
        expect(missedDuring(playsOf({ log, ...delayed }), { ...absence, backAt: bookmarkOf(log) })).toBeNull();
    });
});

describe("a pitcher's mix in a count", () => {
    const mixOf = (book, count) => {
        const found = mixInCount(outingOf(book.scored(), book.player('home', 'p1')), count);
        return found && [found.kind, ...found.mix.map(({ pitchType, count: thrown }) => `${pitchType} ${thrown}`)];
    };

    it('counts a foul as a two-strike pitch only once he has two strikes', () => {
        const book = scorebook().pitches('CFFFS').play('strikeout');
        expect(mixOf(book, { balls: 3, strikes: 2 })).toEqual(['twoStrikes', 'curve 2', 'forkball 1']);
    });

    it('falls back on the whole outing, and says nothing of two pitches', () => {
        expect(mixOf(scorebook().pitches('BBC'), { balls: 2, strikes: 1 })).toEqual(['any', 'slider 2', 'fastball 1']);
        expect(mixOf(scorebook().pitches('BB'), { balls: 2, strikes: 0 })).toBeNull();
    });
});
