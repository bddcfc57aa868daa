import { FIELD_POSITIONS, RULE_SETS } from '@/domain';
import { scorebook } from '@/domain/testing';
import { ballSpot, FIELD, FIELDER_SPOTS, HOME, REACH, spotAt } from '../fieldGeometry';
import { fieldSceneOf, shownAtBatOf } from '../shownAtBat';

it('draws a ball beyond the fence only for a home run', () => {
    const fence = spotAt(0, REACH.fence).y;
    expect(ballSpot({ angle: 0, meters: 128 }, false)!.y).toBeGreaterThan(fence);
    expect(ballSpot({ angle: 0, meters: 118 }, true)!.y).toBeLessThan(fence);
});

it('draws left field on the left, and keeps a far foul on the map', () => {
    expect(ballSpot({ angle: -30, meters: 80 }, false)!.x).toBeLessThan(HOME.x);
    expect(ballSpot({ angle: 80, meters: 110 }, false)!.x).toBeLessThan(FIELD.width);
});

it('claims no place for a ball of which only the fielder is known', () => {
    expect(ballSpot({ position: 'SS' }, false)).toEqual({ ...FIELDER_SPOTS.SS, isExact: false });
    expect(ballSpot({}, false)).toBeNull();
});

it("shows an earlier play with that moment's pitcher and runners", () => {
    const book = scorebook().play('double').substitute('home', 'pitcher', 'p2').homeRuns(1).pitches('B');
    const scored = book.scored();
    const { fielders, runners } = fieldSceneOf(scored, shownAtBatOf(scored, scored.plateAppearances[0])!);
    expect(fielders).toMatchObject({ P: book.player('home', 'p1'), CF: book.player('home', 'b1') });
    expect(runners).toEqual({ first: null, second: book.player('away', 'b1'), third: null });
});

it('names a fielder of an earlier play who has since left the game', () => {
    const book = scorebook().halves(1).substitute('home', 'pinch_hitter', 's1').pitches('B');
    const scored = book.scored();
    const { fielders } = fieldSceneOf(scored, shownAtBatOf(scored, scored.plateAppearances[0])!);
    expect(fielders.CF).toBe(book.player('home', 'b1'));
});

it('names fielders where they stood for an earlier play, before and after they swapped positions', () => {
    const book = scorebook().play('single');
    const [center, other] = [book.player('home', 'b1'), book.player('home', 'b2')];
    const atFirst = book.scored().fielders;
    const otherPost = FIELD_POSITIONS.find((position) => atFirst[position] === other)!;
    book.substitute('home', 'fielder', 'b1', { position: otherPost }).substitute('home', 'fielder', 'b2', { position: 'CF' });
    const scored = book.homeRuns(2).pitches('B').scored();
    const during = (appearance: number) =>
        fieldSceneOf(scored, shownAtBatOf(scored, scored.plateAppearances[appearance])!).fielders;
    expect(during(0)).toEqual(atFirst);
    expect(during(1)).toEqual({ ...atFirst, CF: other, [otherPost]: center });
});

it('shows the side that is in the field before an extra inning, with the runner once he is placed', () => {
    const book = scorebook({ rules: RULE_SETS.mlb }).halves(18);
    const sceneNow = () => fieldSceneOf(book.scored(), shownAtBatOf(book.scored())!);
    expect(sceneNow().fielders.P).toBe(book.player('home', 'p1'));

    book.add({ kind: 'placed_runner', playerId: book.player('away', 'b9'), base: 2 });
    expect(sceneNow()).toMatchObject({
        fielders: { P: book.player('home', 'p1') },
        runners: { second: book.player('away', 'b9') },
    });
    expect(shownAtBatOf(book.scored())!.plateAppearance).toMatchObject({ inning: 10, batterId: book.player('away', 'b1') });
});
