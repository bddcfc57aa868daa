import fc from 'fast-check';
import {
    inOrderOfPlay,
    PITCH_RESULTS,
    PLAY_RESULTS,
    RULE_SETS,
    RUNNING_PLAYS,
    withJudgments,
    type EventBody,
    type HeadedRecord,
    type PlayResult,
} from '@/domain';
import { eventSchema } from '@/domain/schemas';
import { scorebook } from '@/domain/testing';
import {
    bridge,
    editsBetween,
    entriesOf,
    occupiedBases,
    proposeResult,
    proposeRunning,
    proposeTieBreak,
    readLog,
    recordBefore,
    resultOfPitch,
    shiftsBetween,
    withInnings,
    withoutJudgments,
    withOwnJudgments,
    writeEntry,
} from '..';

const IN_PLAY = { kind: 'pitch', result: 'in_play' } as const;
const firstPlayOf = (record: HeadedRecord) => ({ entryId: entriesOf(record.events)[2].id });

function withFirstPlay(record: HeadedRecord, result: PlayResult): HeadedRecord {
    return writeEntry(record, [IN_PLAY, proposeResult(scorebook().state, result, ['SS'])], '', firstPlayOf(record));
}

describe('changing an earlier play', () => {
    it('keeps its ids and its time, so that no alert is made twice', () => {
        const record = scorebook().time('2027-07-10T09:01:00Z').play('single').outs(1).record();
        const stamps = ({ events }: HeadedRecord) => events.map(({ id, order, at }) => ({ id, order, at }));
        expect(stamps(withFirstPlay(record, 'double'))).toEqual(stamps(record));
    });

    it('shows a later run turning unearned, also in a game that came from the server', () => {
        const record = withOwnJudgments(scorebook().play('single').homeRuns(1).outs(1).record());
        const [was, now] = [readLog(record), readLog(withFirstPlay(record, 'error'))];
        expect(editsBetween(was, now)).toHaveLength(1);
        expect(shiftsBetween(was, now)).toMatchObject([{ now: { told: [{ result: 'home_run' }] } }]);
        expect(now.state.runs.map(({ isEarned }) => isEarned)).toEqual([false, true]);
    });

    it("leaves a judgment of the scorer's own alone", () => {
        const record = scorebook().play('home_run', 'B-U').record();
        expect(withOwnJudgments(record)).toEqual(record);
        expect(withoutJudgments(record)).not.toEqual(record);
    });

    it('shows each later result going to another batter, until a bridge keeps them as entered', () => {
        const record = scorebook().outs(2).homeRuns(2).record();
        const was = readLog(record);
        const shortened = writeEntry(record, [], '', firstPlayOf(record));
        expect(shiftsBetween(was, readLog(shortened))).toHaveLength(3);
        expect(shiftsBetween(was, readLog(bridge(shortened, was)))).toEqual([]);
    });

    it('names the first later play that no longer fits', () => {
        const record = scorebook().play('single').pitches('B').run('steal', '1-2').record();
        expect(readLog(withFirstPlay(record, 'ground_out')).refused).toMatchObject({
            entry: { events: [{ play: 'steal' }] },
            error: { code: 'base_empty' },
        });
    });
});

describe('in any game tapped in at random', () => {
    const NOT_IN_PLAY = ['walk', 'intentional_walk', 'hit_by_pitch', 'interference', 'strikeout'];
    // These say that he chose a result which the bases and outs rule out, and not that its moves are wrong.
    const RULED_OUT = ['needs_runner', 'too_many_outs', 'too_few_outs', 'sacrifice_with_two_out'];
    const taps = fc.array(
        fc.record({
            pitch: fc.constantFrom(...PITCH_RESULTS, 'in_play', 'in_play', null),
            result: fc.constantFrom(...PLAY_RESULTS.filter((result) => !NOT_IN_PLAY.includes(result))),
            running: fc.constantFrom(...RUNNING_PLAYS),
            runner: fc.nat(),
        }),
        { minLength: 30, maxLength: 70 }
    );
    const games = taps.map((all) => {
        let record = scorebook({ rules: withInnings(RULE_SETS.highSchool, 2) })
            .pitches('B')
            .record();
        const refusals: string[] = [];
        for (const { pitch, result, running, runner } of all) {
            const { state } = readLog(record);
            if (state.status === 'final') break;
            const bases = occupiedBases(state);
            const ending = pitch === 'in_play' ? result : pitch && resultOfPitch(state, pitch);
            const bodies: EventBody[] = proposeTieBreak(state);
            if (bodies.length === 0 && pitch)
                bodies.push({ kind: 'pitch', result: pitch }, ...(ending ? [proposeResult(state, ending)] : []));
            else if (bases.length > 0) bodies.push(proposeRunning(state, running, bases[runner % bases.length]));
            const next = writeEntry(record, bodies, '');
            const { refused } = readLog(next);
            if (refused) refusals.push(refused.error.code);
            else record = next;
        }
        return { record, refusals, entries: entriesOf(record.events).slice(2) };
    });
    const played = fc.constantFrom(...fc.sample(games, { seed: 15, numRuns: 40 }));
    const check = (holds) => fc.assert(fc.property(played, fc.nat(), holds), { seed: 15, numRuns: 150, endOnFailure: true });

    it('the engine and the feed accept every proposal', () =>
        check(({ record, refusals }) => {
            expect(refusals.filter((code) => !RULED_OUT.includes(code))).toEqual([]);
            expect(withJudgments(record).filter((event) => !eventSchema.safeParse(event).success)).toEqual([]);
        }));

    it('a phone that takes over gets the log as it was entered', () =>
        check(({ record }) => {
            expect(withOwnJudgments({ ...record, events: withJudgments(record) })).toEqual(record);
        }));

    it('undoing back to an entry gives the situation before it', () =>
        check(({ record, entries }, pick) => {
            const { id } = entries[pick % entries.length];
            const { before } = readLog(record).entries.find((entry) => entry.id === id);
            expect(readLog(recordBefore(record, id)).entries.at(-1).after).toEqual(before);
        }));

    it('an inserted note sorts into its place, changes no play, and can be deleted again', () =>
        check(({ record, entries }, pick) => {
            const target = { entryId: entries[pick % entries.length].id, isInsertion: true };
            const noted = writeEntry(record, [{ kind: 'note', topic: 'mound_visit' }], '', target);
            expect(inOrderOfPlay(noted.events)).toEqual(noted.events);
            expect(shiftsBetween(readLog(record), readLog(noted))).toEqual([]);
            expect(writeEntry(noted, [], '', { entryId: noted.events.find(({ kind }) => kind === 'note').id })).toEqual(record);
        }));

    it('a bridge over a deleted entry leaves every later play with its batter', () =>
        check(({ record, entries }, pick) => {
            const shortened = writeEntry(record, [], '', { entryId: entries[pick % entries.length].id });
            const was = readLog(record);
            const now = readLog(bridge(shortened, was) ?? shortened);
            // With a run less, the game may be over sooner.
            expect([undefined, 'game_over']).toContain(now.refused?.error.code);
            expect(shiftsBetween(was, now).filter((shift) => shift.was.before.batterId !== shift.now.before.batterId)).toEqual([]);
        }));
});
