import { scorebook } from '@/domain/testing';
import { gameAt, halfStarts, nextBatter, previousBatter, replaySteps } from '../replaySteps';

const record = scorebook().pitches('C').play('single').pitches('B').run('steal', '1-2').homeRuns(1).halves(1).pitches('F').record();
const steps = replaySteps(record);
const gameAtStep = (index: number) => gameAt(record, steps[index]!, index === steps.length - 1).game;

it('stops at each pitch and steal, and shows a result with its pitch', () => {
    expect(steps.map(({ pitches }) => pitches)).toEqual([0, 1, 2, 3, 3, 4, 5, 6, 7, 8]);
    expect(steps.findIndex(({ hasRun }) => hasRun)).toBe(5);
});

it('restores the count, the bases and the score of each moment', () => {
    expect(gameAtStep(0)).toMatchObject({ status: 'live', balls: 0, strikes: 0, awayScore: 0 });
    expect(gameAtStep(1)).toMatchObject({ strikes: 1, runners: { first: null } });
    expect(gameAtStep(4)).toMatchObject({ balls: 1, awayScore: 0, runners: { first: null, second: expect.any(String) } });
    expect(gameAtStep(5)).toMatchObject({ balls: 0, awayScore: 2, runners: { second: null } });
});

it('moves by batter, and stops at either end', () => {
    expect([0, 1, 4, 9].map((from) => nextBatter(steps, from))).toEqual([1, 3, 6, 9]);
    expect([0, 2, 4, 6].map((from) => previousBatter(steps, from))).toEqual([0, 0, 1, 3]);
});

it('finds the first pitch of each half-inning', () => {
    expect(halfStarts(steps).map(([index, { half }]) => [index, half])).toEqual([
        [1, 'top'],
        [9, 'bottom'],
    ]);
});
