import { scoreGame, ZONE_EDGES } from '@/domain';
import type { CountName, ScoredGame } from '@/domain';
import { gameRecordSchema } from '@/domain/schemas';
import { simulateGame, simulateRegionalDay } from '..';

const records = Array.from({ length: 300 }, (_, seed) => simulateGame(seed));
const games = records.map(scoreGame);
const pitches = games.flatMap((game) => game.pitches);
const appearances = games.flatMap((game) => game.plateAppearances);

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const mean = (values: number[]) => sum(values) / values.length;
const perGame = (count: (game: ScoredGame) => number | boolean) => mean(games.map((game) => Number(count(game))));
const total = (role: 'batting' | 'pitching', name: CountName) =>
    perGame((game) => sum(game[role].map(({ values }) => values[name] ?? NaN)));

describe('the average game', () => {
    it.each([
        ['runs', total('batting', 'r'), 7.2, 0.1],
        ['hits', total('batting', 'h'), 16, 0.07],
        ['home runs', total('batting', 'hr'), 1.65, 0.18],
        ['strikeouts', total('batting', 'so'), 15.5, 0.08],
        ['walks', total('batting', 'bb'), 5.6, 0.12],
        ['hit batters', total('batting', 'hbp'), 0.75, 0.25],
        ['steals', total('batting', 'sb'), 0.97, 0.25],
        ['errors', perGame(({ game: { lineScore } }) => lineScore.away.errors! + lineScore.home.errors!), 0.86, 0.25],
        ['pitchers', perGame((game) => game.pitching.length), 8.3, 0.1],
        ['pitches', total('pitching', 'pitches'), 290, 0.05],
        ['batters', total('batting', 'pa'), 74, 0.04],
        ['batting average', total('batting', 'h') / total('batting', 'ab'), 0.241, 0.05],
        ['ERA', (27 * total('pitching', 'er')) / total('pitching', 'outs'), 3.34, 0.1],
        ['share of extra innings', perGame(({ game }) => game.inning! > 9), 0.08, 0.9],
        ['share of walk-offs', perGame(({ game }) => game.ending === 'walk_off'), 0.08, 0.6],
        ['share of missing speeds', mean(pitches.map(({ speedKmh }) => Number(speedKmh === null))), 0.09, 0.15],
    ])("has NPB's %s", (_name, measured, real, tolerance) => {
        expect(Math.abs(measured / real - 1)).toBeLessThan(tolerance);
    });
});

describe('a simulated game', () => {
    it('is the same for the same seed, and fits the feed', () => {
        expect(simulateGame(7)).toEqual(records[7]);
        for (const record of records.slice(0, 20)) expect(gameRecordSchema.safeParse(record).error).toBeUndefined();
    });

    it('has balls outside the zone and called strikes inside it', () => {
        const isInside = (place: number | null) => place! > ZONE_EDGES.near && place! < ZONE_EDGES.far;
        const miscalled = pitches.filter(({ result, zoneX, zoneY }) =>
            isInside(zoneX) && isInside(zoneY) ? result === 'ball' || result === 'hbp' : result === 'called_strike'
        );
        expect(miscalled).toEqual([]);
    });

    it('has forkballs slower and lower than fastballs', () => {
        const typical = (type: string, field: 'speedKmh' | 'zoneY') =>
            mean(pitches.flatMap((pitch) => (pitch.pitchType === type ? (pitch[field] ?? []) : [])));
        expect(typical('fastball', 'speedKmh') - typical('forkball', 'speedKmh')).toBeGreaterThan(8);
        expect(typical('forkball', 'zoneY') - typical('fastball', 'zoneY')).toBeGreaterThan(0.1);
    });

    it('sends each batted ball to a fielder on its side of the field', () => {
        const sides: Record<string, number> = { '3B': -1, SS: -1, LF: -1, '2B': 1, '1B': 1, RF: 1 };
        expect(appearances.filter(({ ball }) => ball && (sides[ball.position!] ?? 0) * ball.angle! < 0)).toEqual([]);
    });

    it('gives the win and the save to the winners, the loss to the losers, and none of them in a tie', () => {
        for (const { game, pitching } of games) {
            const sideOf = (id: string | null) => pitching.find(({ playerId }) => playerId === id)?.side;
            const { win, loss, save, holds } = game.decisions!;
            const margin = game.homeScore! - game.awayScore!;
            const sides = margin === 0 ? [undefined, undefined] : margin > 0 ? ['home', 'away'] : ['away', 'home'];
            expect([sideOf(win), sideOf(loss)]).toEqual(sides);
            if (save) expect(sideOf(save)).toBe(sides[0]);
            const credited = [win, loss, save, ...holds!].filter(Boolean);
            expect(new Set(credited).size).toBe(credited.length);
        }
    });

    it('has, over many games, the rarer things in baseball', () => {
        const seen = new Set(games.flatMap(({ log }) => log.flatMap((entry) => Object.values(entry))));
        const plays = ['sacrifice_bunt', 'sacrifice_fly', 'double_play', 'intentional_walk', 'wild_pitch', 'pickoff_throw'];
        const others = ['pinch_hitter', 'pinch_runner', 'fielder', 'review', 'ceremony', 'milestone'];
        expect([...plays, ...others].filter((thing) => !seen.has(thing))).toEqual([]);
    });
});

describe('what a fan would notice', () => {
    it('has no two team-mates with one surname or one shirt', () => {
        for (const { players } of records.slice(0, 6)) {
            for (const field of ['shortName', 'number'] as const)
                expect(new Set(players!.map((player) => `${player.teamId} ${player[field]}`)).size).toBe(players!.length);
        }
    });

    it("gives a schoolboy catcher 2, and a school's ace 1", () => {
        const players = simulateRegionalDay('2026-07-18', 4).flatMap((record) => record.players!);
        const positionsOf = (shirt: string) =>
            new Set(players.filter(({ number }) => number === shirt).map(({ position }) => position));
        expect([positionsOf('1'), positionsOf('2')]).toEqual([new Set(['P']), new Set(['C'])]);
    });

    it('has nobody reach a milestone twice', () => {
        const reached = games.flatMap(({ log }) =>
            log.flatMap((entry) => (entry.kind === 'note' && entry.topic === 'milestone' ? [entry.playerId] : []))
        );
        expect(new Set(reached).size).toBe(reached.length);
    });
});

describe('a regional day', () => {
    it('has as many games as asked for, some ended by the mercy rule and some by a tie-break', () => {
        const day = simulateRegionalDay('2026-07-18', 60).map(scoreGame);
        expect(new Set(day.flatMap(({ teams }) => teams.map(({ id }) => id))).size).toBe(120);
        expect(day.some(({ game }) => game.isCalled)).toBe(true);
        expect(day.some(({ log }) => log.some(({ kind }) => kind === 'placed_runner'))).toBe(true);
    });
});
