import fc from 'fast-check';
import { scorebook } from '@/domain/testing';
import { CANVAS, chartPoint, isInZone, MARKER_GAP, placeMarkers, regionOf, ZONE } from '../chartGeometry';
import { shapeOf, toneOf } from '../pitchLook';
import { isPitch, markPitches, pitchSteps } from '../pitchSteps';

const share = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
const atBat = fc.array(fc.record({ zoneX: share, zoneY: share }), { minLength: 1, maxLength: 14 });

it('draws the strike zone from 0.3 to 0.7, and names the places around it', () => {
    expect(chartPoint({ zoneX: 0.3, zoneY: 0.7 })).toEqual({ x: ZONE.left, y: ZONE.top + ZONE.height });
    const places = [
        [0.5, 0.5],
        [0.5, 0.1],
        [0.5, 0.9],
        [0.1, 0.5],
        [null, null],
    ] as const;
    expect(places.map(([zoneX, zoneY]) => regionOf({ zoneX, zoneY }))).toEqual(['inZone', 'high', 'low', 'wide', 'unknown']);
});

it('keeps every marker on the chart and on its own side of the zone, and the newest exact', () => {
    const property = fc.property(atBat, (spots) => {
        const pitches = spots.map((spot, index) => ({ ...spot, id: `${index}` }));
        const places = placeMarkers(pitches);
        expect(places.get(pitches.at(-1)!.id)).toEqual(chartPoint(pitches.at(-1)!));
        for (const pitch of pitches) {
            const place = places.get(pitch.id)!;
            expect(isInZone(place)).toBe(isInZone(chartPoint(pitch)!));
            expect(Math.min(place.x, place.y, CANVAS.width - place.x, CANVAS.height - place.y)).toBeGreaterThan(12);
        }
    });
    fc.assert(property);
});

it('spreads 14 pitches at one spot so that each number shows', () => {
    const places = [...placeMarkers([...'abcdefghijklmn'].map((id) => ({ id, zoneX: 0.5, zoneY: 0.5 }))).values()];
    const gaps = places.flatMap((a, index) => places.slice(index + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y)));
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(MARKER_GAP);
});

it('points a marker the way that the pitch breaks, as seen from the mound', () => {
    expect([shapeOf('slider', 'R'), shapeOf('slider', 'L'), shapeOf('sinker', 'R')]).toEqual(['left', 'right', 'right']);
    expect([shapeOf('slider', null), shapeOf(null, 'R')]).toEqual(['square', 'square']);
});

it('colours a ball in play by what became of it', () => {
    const outcomes = [{ result: null }, { result: 'single', reached: true }, { result: 'force_out', reached: true }] as const;
    expect(outcomes.map((outcome) => toneOf({ result: 'in_play' }, outcome))).toEqual(['pending', 'reached', 'out']);
});

it('lists a steal between the pitches that it fell between, newest first', () => {
    const scored = scorebook().play('single').pitches('B').run('steal', '1-2').pitches('C').scored();
    const appearance = scored.plateAppearances.at(-1)!;
    const steps = pitchSteps(markPitches(scored, appearance), scored.log, appearance.id);
    expect(steps.map((step) => (isPitch(step) ? step.result : step.kind))).toEqual(['called_strike', 'running', 'ball']);
});
