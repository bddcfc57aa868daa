import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label, Notice, Panel } from '@/components/common';
import { bridge, shiftsBetween, writeEntry, type Entry, type Shift } from '@/domain/scoring';
import { say } from '@/locales/scorerText';
import { space } from '@/styles';
import { bareEntryText, entryText } from '../entryText';
import { Key, KeyRow } from '../parts';
import { placeText, refusalText, standingText } from '../wording';
import PadBody from './PadBody';
import { useBook } from './useBook';

const MOST_SHOWN = 20;

/** What a change does to later plays, or that it ends the game, before any of it is sent. */
export default function ReviewPad(): ReactElement {
    const { record, saved, reading, amend, aim, settle } = useBook();
    const { refused, state } = reading;
    const shifts = shiftsBetween(saved, reading);
    const bridged = bridge(record, saved, reading);
    const endsGame = !refused && state.status === 'final' && saved.state.status !== 'final';
    const reopensGame = !refused && state.status !== 'final' && saved.state.status === 'final';
    const score = { was: standingText(saved.state), now: standingText(state) };
    const latest = reading.entries.at(-1);

    const refusedText = (entry: Entry): string => {
        const was = saved.entries.find(({ id }) => id === entry.id);
        return was ? `${placeText(was.before)} · ${entryText(saved.state, was)}` : bareEntryText(state, entry);
    };
    const renderShift = ({ was, now }: Shift): ReactElement => (
        <Panel key={was.id} style={styles.shift}>
            <Label size={13} muted style={styles.old}>{`${placeText(was.before)} · ${entryText(saved.state, was)}`}</Label>
            <Label size={13} weight="semibold">{`${placeText(now.before)} · ${entryText(state, now)}`}</Label>
        </Panel>
    );

    return (
        <>
            <PadBody>
                <Label size={13} muted>
                    {say('review.unsent')}
                </Label>
                {endsGame && latest && <Label weight="semibold">{entryText(state, latest)}</Label>}
                {endsGame && <Notice>{say('review.endsGame', { score: score.now })}</Notice>}
                {reopensGame && <Notice>{say('review.reopensGame')}</Notice>}
                {!refused && !endsGame && score.was !== score.now && <Notice>{say('review.score', score)}</Notice>}
                {refused && (
                    <>
                        <Label role="heading" weight="bold">
                            {say('review.refused')}
                        </Label>
                        <Label size={13}>{refusedText(refused.entry)}</Label>
                        <Notice tone="danger">{refusalText(state, refused.error)}</Notice>
                        <KeyRow>
                            <Key label={say('review.mend')} onPress={() => aim({ entryId: refused.entry.id })} />
                            <Key
                                label={say('review.drop')}
                                onPress={() => amend(writeEntry(record, [], '', { entryId: refused.entry.id }))}
                            />
                        </KeyRow>
                    </>
                )}
                {bridged && (
                    <KeyRow>
                        <Key label={say('review.bridge')} onPress={() => amend(bridged)} />
                    </KeyRow>
                )}
                {shifts.length > 0 && (
                    <Label role="heading" weight="bold">
                        {say('review.shifts', { count: shifts.length })}
                    </Label>
                )}
                {shifts.slice(0, MOST_SHOWN).map(renderShift)}
            </PadBody>
            <KeyRow>
                <Key tone="quiet" label={say('review.discard')} onPress={() => settle(false)} />
                <Key
                    tone="main"
                    label={say(endsGame ? 'review.endGame' : 'review.save')}
                    disabled={!!refused}
                    onPress={() => settle(true)}
                />
            </KeyRow>
        </>
    );
}

const styles = StyleSheet.create({
    shift: { padding: space.md, gap: 2 },
    old: { textDecorationLine: 'line-through' },
});
