import { outingOf } from '@/domain';
import { scorebook, type Scorebook } from '@/domain/testing';
import { PLOT, speedPlotOf } from '../speedPlotGeometry';
import { heatOf } from '../zoneHeat';

const plotOf = (book: Scorebook) => speedPlotOf(outingOf(book.scored(), book.player('home', 'p1')));

describe('the speed plot', () => {
    it('spans round speeds, puts the fastest highest, and leaves a gap for an untimed pitch', () => {
        const plot = plotOf(scorebook().pitches('C').pitches('B', { speedKmh: null }).pitches('FS'));
        const [first, third, fourth] = plot!.points;

        expect(plot!.gridLines.map(({ kmh }) => kmh)).toEqual([110, 120, 130, 140, 150]);
        expect(first!.y).toBeLessThan(fourth!.y);
        expect(third!.x - first!.x).toBeCloseTo(2 * (fourth!.x - third!.x));
    });

    it('holds a single pitch at a round speed', () => {
        expect(plotOf(scorebook().pitches('C', { speedKmh: 150 }))?.points[0]?.y).toBe(PLOT.bottom);
    });

    it('is left out when no pitch was timed', () => {
        expect(plotOf(scorebook().pitches('CB', { speedKmh: null }))).toBeNull();
    });
});

describe('a hot or cold zone', () => {
    it.each([
        [4, 4, 'even'],
        [0, 5, 'cold'],
        [1, 5, 'even'],
        [3, 10, 'hot'],
        [299, 998, 'hot'],
    ])('with %d hits in %d at-bats is %s', (h, ab, heat) => {
        expect(heatOf({ h, ab })).toBe(heat);
    });
});
