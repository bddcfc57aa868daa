import type { PlayerGame } from '@/domain';
import { rateGeometry } from '../rateGeometry';

const gamesWith = (rates: (number | null)[], role = 'batting') =>
    rates.map((seasonRate, day) => ({ date: `2027-04-${day + 10}`, role, seasonRate }) as PlayerGame);

describe("the graph of a player's rate", () => {
    it("is scaled to the settled rates and the league's, and holds the first wild one at the edge", () => {
        const geometry = rateGeometry(gamesWith([1, 0.31, 0.3, 0.29, 0.3, 0.28, 0.29]), 0.25)!;
        expect(geometry.rules.map(({ value }) => value.toFixed(2))).toEqual(['0.24', '0.26', '0.28', '0.30', '0.32']);
        expect(geometry.points[0]).toMatchObject({ x: 0, y: 0, rate: 1 });
        expect(geometry.leagueY).toBeCloseTo(7 / 8);
    });

    it('draws an ERA of 0.00 along the bottom', () => {
        expect(rateGeometry(gamesWith([0, 0], 'pitching'), null)?.points.map(({ y }) => y)).toEqual([1, 1]);
    });

    it('is left out with only one known rate', () => {
        expect(rateGeometry(gamesWith([null, 0.25]), 0.25)).toBeNull();
    });
});
