import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label, Notice, Panel } from '@/components/common';
import { bridge, editsBetween, shiftsBetween, writeEntry, type Entry, type Shift } from '@/domain/scoring';
import { say } from '@/locales/scorerText';
import { space } from '@/styles';
import { bareEntryText, entryText } from '../entryText';
import { Heading, Key, KeyRow } from '../parts';
import { placeText, refusalText, standingText } from '../wording';
import EndGamePrompt from './EndGamePrompt';
import PadBody from './PadBody';
import { useBook } from './useBook';

const MOST_SHOWN = 20;

/** What a change does to later plays, or that it ends the game, before any of it is sent. */
export default function ReviewPad(): ReactElement {
    const { record, saved, reading, amend, aim, settle } = useBook();
    const { refused, state } = reading;
    const shifts = shiftsBetween(saved, reading);
    const rewritten = editsBetween(saved, reading);
    const bridged = (refused || shifts.length > 0) && bridge(record, saved);
    const endsGame = !refused && state.status === 'final' && saved.state.status !== 'final';
    const reopensGame = !refused && state.status !== 'final' && saved.state.status === 'final';
    const score = { was: standingText(saved.state), now: standingText(state) };
    const latest = reading.entries.at(-1);

    const refusedText = (entry: Entry): string => {
        const was = saved.entries.find(({ id }) => id === entry.id);
        return was ? `${placeText(was.before)}\n${entryText(saved.state, was)}` : bareEntryText(state, entry);
    };
    const renderShift = ({ was, now }: Shift): ReactElement => (
        <Panel key={was.id} style={styles.shift}>
            <Label size={13} muted style={styles.old}>{`${placeText(was.before)}\n${entryText(saved.state, was)}`}</Label>
            <Label size={13} weight="semibold">{`${placeText(now.before)}\n${entryText(state, now)}`}</Label>
        </Panel>
    );

    if (endsGame && shifts.length === 0) {
        return (
            <PadBody isText>
                {latest && <Heading>{entryText(state, latest)}</Heading>}
                <EndGamePrompt score={score.now} onAnswer={settle} />
            </PadBody>
        );
    }
    return (
        <>
            <PadBody isText>
                <Label size={13} muted>
                    {say('review.unsent')}
                </Label>
                {rewritten.map(renderShift)}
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
                {(shifts.length > 0 || !refused) && (
                    <Label role="heading" weight="bold">
                        {shifts.length > 0 ? say('review.shifts', { count: shifts.length }) : say('review.noShifts')}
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
    shift: { padding: space.md, gap: space.sm },
    old: { textDecorationLine: 'line-through' },
});
