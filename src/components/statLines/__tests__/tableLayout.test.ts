import fc from 'fast-check';
import { layOutTable, nextStop } from '../tableLayout';

const table = (columns: number) => ({
    headings: Array.from({ length: columns }, (_, column) => (column % 4 === 3 ? '防御率' : 'AB')),
    rows: [Array.from({ length: columns }, (_, column) => (column % 4 === 3 ? '67.50' : '3'))],
    minHeadingWidth: 120,
});
const sum = (widths: number[]) => widths.reduce((total, width) => total + width, 0);

describe('a table', () => {
    it('shares out the spare width, and does not scroll, when it fits', () => {
        expect(layOutTable(table(3), 358, 1)).toEqual({ headingWidth: 226, columnWidths: [44, 44, 44], stops: [0] });
    });

    it('moves its columns closer to bring an essential one into view, unless that is not enough', () => {
        const inView = (essentialColumns: number) => {
            const { headingWidth, columnWidths } = layOutTable({ ...table(9), essentialColumns }, 284, 1);
            return columnWidths.filter((_, column) => sum(columnWidths.slice(0, column + 1)) <= 284 - headingWidth).length;
        };
        expect([0, 5, 9].map(inView)).toEqual([4, 5, 4]);
    });

    it('shows every column whole after some taps on More, and then returns to the start, at any width and text size', () => {
        const cases = [
            fc.integer({ min: 1, max: 14 }),
            fc.integer({ min: 284, max: 800 }),
            fc.constantFrom(0.85, 1, 1.3, 2),
        ] as const;
        const property = fc.property(...cases, (columns, width, fontScale) => {
            const layout = layOutTable(table(columns), width, fontScale);
            const { headingWidth, columnWidths } = layout;
            const seen = new Set<number>();
            let offset = 0;
            do {
                columnWidths.forEach((columnWidth, column) => {
                    const left = sum(columnWidths.slice(0, column)) - offset;
                    if (left >= 0 && left + columnWidth <= width - headingWidth) seen.add(column);
                });
                offset = nextStop(layout, width, offset);
            } while (offset > 0);

            expect(seen.size).toBe(columns);
            expect(headingWidth).toBeGreaterThanOrEqual(120 * Math.min(fontScale, 1));
        });
        fc.assert(property, { seed: 19, numRuns: 500 });
    });
});
