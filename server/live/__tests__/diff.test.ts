import fc from 'fast-check';
import { applyPatch, type Operation } from 'rfc6902';
import { diffDocuments } from '../diff';

const { node } = fc.letrec((tie) => ({
    leaf: fc.constantFrom(null, true, 0, 1, 'a', 'a value long enough that patching around it is shorter'.repeat(3)),
    node: fc.oneof(
        { maxDepth: 4 },
        tie('leaf'),
        fc.array(tie('node'), { maxLength: 5 }),
        fc.array(fc.record({ id: fc.constantFrom('a', 'b', 'c', 'd'), value: tie('node') }), { maxLength: 5 }),
        fc.dictionary(fc.constantFrom('id', 'x', 'a/b', '~1'), tie('node'))
    ),
}));

describe('diffDocuments', () => {
    it('gives a patch that turns any document into any other', () => {
        fc.assert(
            fc.property(node, node, (from, to) => {
                const [before, after] = JSON.parse(JSON.stringify([{ root: from }, { root: to }]));
                const failures = applyPatch(before, diffDocuments(before, after) as Operation[]).filter(Boolean);
                expect([failures, before]).toEqual([[], after]);
            }),
            { seed: 6902, numRuns: 1000 }
        );
    });

    it('touches only the items that came, went or changed', () => {
        const pitches = Array.from({ length: 300 }, (_, n) => ({ id: `p${n}`, speed: 140 }));
        const after = [{ id: 'new', speed: 120 }, ...pitches.slice(0, 100), ...pitches.slice(101, 299), { id: 'p299', speed: 150 }];
        expect(diffDocuments({ pitches }, { pitches: after })).toEqual([
            { op: 'add', path: '/pitches/0', value: { id: 'new', speed: 120 } },
            { op: 'remove', path: '/pitches/101' },
            { op: 'replace', path: '/pitches/299/speed', value: 150 },
        ]);
    });

    it('replaces a value whole where that is shorter', () => {
        expect(diffDocuments({ count: { balls: 3, strikes: 2 } }, { count: { balls: 0, strikes: 0 } })).toEqual([
            { op: 'replace', path: '/count', value: { balls: 0, strikes: 0 } },
        ]);
    });
});
