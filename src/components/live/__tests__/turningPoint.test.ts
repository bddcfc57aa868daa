import { scorebook, type Scorebook } from '@/domain/testing';
import { turningPointOf, walkOffIdOf } from '../turningPoint';

function calls(book: Scorebook) {
    const scored = book.scored();
    return scored.log.filter((entry) => 'score' in entry).map((entry) => turningPointOf(entry, walkOffIdOf(scored)));
}

it('calls the first run, a tie and a go-ahead run, but no run that leaves the lead where it was', () => {
    expect(calls(scorebook().homeRuns(2).halves(1).homeRuns(3))).toEqual(['firstRun', 'none', 'none', 'tie', 'goAhead']);
});

it('calls a play that turns a deficit into a lead a comeback', () => {
    expect(calls(scorebook().homeRuns(1).halves(1).play('single').homeRuns(1))).toEqual(['firstRun', 'comeback']);
});

it('calls only the winning play of the last half a walk-off', () => {
    expect(calls(scorebook().homeRuns(1).halves(17).homeRuns(2))).toEqual(['firstRun', 'tie', 'walkOff']);
});
