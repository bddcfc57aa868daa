import { playsOf } from '@/domain';
import { scorebook } from '@/domain/testing';
import { graphPoints, playNearest } from '../chance/graphGeometry';

function graphOf(book) {
    const scored = book.scored();
    const plays = playsOf(scored);
    return { plays, points: graphPoints(scored.game, scored.openingWinChance, plays) };
}

it('gives each play a place of its own, in order, also in a long inning and in extra innings', () => {
    const { plays, points } = graphOf(scorebook().homeRuns(9).halves(1).homeRuns(9).halves(20).play('walk'));
    const placed = points.filter(({ play }) => play);
    expect(placed.map(({ x }) => playNearest(points, x))).toEqual(plays);
    expect(placed.map(({ x }) => x)).toEqual(placed.map(({ x }) => x).sort((a, b) => a - b));
    expect(placed.at(-1).x).toBeLessThan(100);
});

it('opens a late home run from a tap that falls beside it', () => {
    const { points } = graphOf(scorebook().halves(16).outs(1).homeRuns(1).finish());
    const homer = points.findIndex(({ play }) => play?.entry.score);
    const nearerTheNextOut = 0.2 * points[homer].x + 0.8 * points[homer + 1].x;
    expect(playNearest(points, nearerTheNextOut)).toBe(points[homer].play);
});

it('ends the line of a game called for rain at its winner', () => {
    expect(graphOf(scorebook().homeRuns(1).halves(11).status('final')).points.at(-1).y).toBe(0);
});
