import { outingOf, pitchMixOf, workloadByInning } from '../outing';
import { scorebook } from '../testing';

describe('an outing', () => {
    it('keeps his own pitches when he leaves in mid-count', () => {
        const book = scorebook().pitches('BB').substitute('home', 'pitcher', 'p2').play('walk');
        const thrownBy = (who: string) =>
            outingOf(book.scored(), book.player('home', who)).map(({ pitch, hand }) => [pitch.seq, hand]);

        expect(thrownBy('p1')).toEqual([
            [1, 'R'],
            [2, 'R'],
        ]);
        expect(thrownBy('p2')).toEqual([
            [3, 'L'],
            [4, 'L'],
        ]);
    });

    it('lists types by how often they were thrown, with unknown ones last and untimed ones out of the speeds', () => {
        const book = scorebook()
            .pitches('BBB', { pitchType: null, speedKmh: null })
            .pitches('S')
            .pitches('C', { speedKmh: null })
            .play('single');

        expect(pitchMixOf(outingOf(book.scored(), book.player('home', 'p1')))).toEqual([
            { pitchType: 'fastball', count: 2, timed: 1, speedSum: 146, topSpeed: 146, whiffs: 0 },
            { pitchType: 'forkball', count: 1, timed: 1, speedSum: 137, topSpeed: 137, whiffs: 1 },
            { pitchType: null, count: 3, timed: 0, speedSum: 0, topSpeed: null, whiffs: 0 },
        ]);
    });

    it("has innings that add up to the pitches and strikes of the pitcher's line", () => {
        const book = scorebook().pitches('BF').play('hit_by_pitch').halves(2).pitches('BC').play('strikeout');

        expect(workloadByInning(outingOf(book.scored(), book.player('home', 'p1')))).toEqual([
            { inning: 1, pitches: 6, strikes: 4 },
            { inning: 2, pitches: 4, strikes: 3 },
        ]);
        expect(book.line('pitching', 'home', 'p1')).toMatchObject({ pitches: 10, strikes: 7 });
    });
});
