import fc from 'fast-check';
import { figureOf, formatAverage, formatMean, formatPercent, NO_FIGURE, type FigureName } from '../figures';
import type { Counts } from '../vocabulary';

const SEEDED = { seed: 20270106, numRuns: 2000 };
const SLUGGER: Counts = { ab: 300, h: 90, doubles: 20, triples: 2, hr: 15, bb: 40, hbp: 5, sf: 5, sb: 7, cs: 1 };

describe('figureOf', () => {
    it.each<[Counts, string]>([
        [{ er: 5, outs: 2 }, '67.50'],
        [{ er: 0, outs: 3 }, '0.00'],
        [{ er: 0, outs: 0 }, NO_FIGURE],
        [{ er: 3, outs: 0 }, NO_FIGURE],
        [{ er: 67, outs: 1800 }, '1.01'],
    ])('gives %j an ERA of %s', (counts, era) => {
        expect(figureOf('era', counts)).toBe(era);
    });

    it.each<[FigureName, Counts, string]>([
        ['avg', SLUGGER, '.300'],
        ['obp', SLUGGER, '.386'],
        ['slg', SLUGGER, '.530'],
        ['ops', SLUGGER, '.916'],
        ['ops', { ...SLUGGER, h: 1, doubles: 0, triples: 0, hr: 0, ab: 3, bb: 0, hbp: 0, sf: 0 }, '.666'],
        ['stealRate', SLUGGER, '88%'],
        ['avg', { h: 0, ab: 4 }, '.000'],
        ['avg', { h: 2, ab: 2 }, '1.000'],
        ['slg', { h: 1, doubles: 0, triples: 0, hr: 1, ab: 1 }, '4.000'],
        ['ip', { outs: 20 }, '6.2'],
        ['ip', { outs: 0 }, '0.0'],
        ['whip', { bb: 2, h: 5, outs: 20 }, '1.05'],
        ['strikeRate', { strikes: 63, pitches: 98 }, '64%'],
        ['record', { w: 8, l: 0 }, '8–0'],
        ['hr', { hr: 0 }, '0'],
    ])('writes the %s of %j as %s', (name, counts, text) => {
        expect(figureOf(name, counts)).toBe(text);
    });

    it.each<[FigureName, Counts | undefined]>([
        ['avg', { h: 0, ab: 0 }],
        ['ops', { ...SLUGGER, h: 0, ab: 0 }],
        ['stealRate', { sb: 0, cs: 0 }],
        ['obp', { ...SLUGGER, sf: undefined }],
        ['ops', { ...SLUGGER, doubles: undefined }],
        ['stealRate', { sb: 3 }],
        ['era', { r: 2, outs: 18 }],
        ['record', { w: 3 }],
        ['ip', {}],
        ['rbi', undefined],
    ])('writes a dash for the %s of %j', (name, counts) => {
        expect(figureOf(name, counts)).toBe(NO_FIGURE);
    });
});

describe('rounding', () => {
    /** In units of the last place written, a figure lies within a half of the truth, and an exact half goes up. */
    function expectHalfUp(text: string, scaledNumerator: number, denominator: number) {
        const twiceTheError = 2 * (Number(text.replace(/\D/g, '')) * denominator - scaledNumerator);
        expect(twiceTheError).toBeGreaterThan(-denominator);
        expect(twiceTheError).toBeLessThanOrEqual(denominator);
    }

    it('is half up for any average, percentage and ERA', () => {
        const property = fc.property(fc.nat(700), fc.integer({ min: 1, max: 700 }), (part, whole) => {
            expectHalfUp(formatAverage(part, whole), 1000 * part, whole);
            expectHalfUp(formatPercent(part, whole), 100 * part, whole);
            expectHalfUp(figureOf('era', { er: part, outs: whole }), 2700 * part, whole);
        });
        fc.assert(property, SEEDED);
    });

    it('takes every exact half upward', () => {
        const property = fc.property(fc.nat(998), (thousandths) => {
            expect(formatAverage(2 * thousandths + 1, 2000)).toBe(formatAverage(thousandths + 1, 1000));
        });
        fc.assert(property, SEEDED);
    });

    it('gives a mean as a whole number, and a dash for none', () => {
        expect([formatMean(148 + 149, 2), formatMean(0, 0)]).toEqual(['149', NO_FIGURE]);
    });
});
