import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Notice } from '@/components/common';
import { batterOf, offense, RESULT_RULES, type EventBody, type FieldPosition, type RunnerMove } from '@/domain';
import { occupiedBases, readLog, withMove, type PlayBody } from '@/domain/scoring';
import { t } from '@/locales';
import { say } from '@/locales/scorerText';
import { MIN_TARGET } from '@/styles';
import { entryText } from '../entryText';
import { FielderKeys, Heading, Key, KEY_GAP, KeyRow } from '../parts';
import { nameIn, refusalText } from '../wording';
import JudgmentKeys from './JudgmentKeys';
import PadBody from './PadBody';
import { useBook } from './useBook';
import { useIsTall } from './useIsTall';
import type { Pad } from './usePad';

const ENDS = [1, 2, 3, 4, 'out'] as const;

interface RunnerCheckProps {
    pad: Pad;
    lead: EventBody[];
    play: PlayBody;
}

/** A row for each man, set to his usual move, over the play as fans would read it. */
export default function RunnerCheck({ pad: { go }, lead, play }: RunnerCheckProps): ReactElement {
    const { state, record, preview, enter } = useBook();
    const isTall = useIsTall();
    const [isNamingError, setIsNamingError] = useState(play.errors?.at(-1) === null);
    const change = (next: PlayBody): void => go({ name: 'check', lead, play: next });

    const trial = readLog(preview([...lead, play]));
    const entry = trial.entries.findLast(({ events }) => events.some((event) => !record.events?.includes(event)));
    const handleError = (position: FieldPosition): void => {
        setIsNamingError(false);
        change({ ...play, errors: [...(play.errors ?? []).filter(Boolean), position].slice(0, 9) });
    };

    const renderRunner = (from: RunnerMove['from']): ReactElement => {
        const name = nameIn(state, from === 0 ? batterOf(offense(state)) : state.bases[from]?.playerId);
        const unsaid = from === 0 && play.kind === 'result' ? RESULT_RULES[play.result].batterTo : from;
        const end = play.moves?.find((move) => move.from === from)?.to ?? unsaid;
        return (
            <View key={from} testID={`runner-${from}`} role="group" aria-label={name} style={styles.runner}>
                <Label size={13} weight="bold" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.name}>
                    {name}
                </Label>
                <KeyRow style={[styles.ends, isTall && styles.tall]}>
                    {ENDS.map((to) =>
                        to !== 'out' && to < from ? (
                            <View key={to} />
                        ) : (
                            <Key
                                key={to}
                                size={12}
                                label={say(`check.end.${to === from ? 'stay' : to}`)}
                                isOn={to === end}
                                onPress={() => change(withMove(state, play, { from, to }))}
                            />
                        )
                    )}
                </KeyRow>
            </View>
        );
    };

    if (isNamingError) {
        return (
            <>
                <PadBody>
                    <Heading>{say('check.whoseError')}</Heading>
                    <FielderKeys onPress={handleError} />
                </PadBody>
                <KeyRow>
                    <Key tone="quiet" label={t('common.back')} onPress={() => setIsNamingError(false)} />
                </KeyRow>
            </>
        );
    }
    return (
        <>
            <PadBody>
                {occupiedBases(state).map(renderRunner)}
                {play.kind === 'result' && renderRunner(0)}
                {entry ? (
                    <Notice tone="neutral">{entryText(trial.state, entry)}</Notice>
                ) : (
                    trial.refused && <Notice tone="danger">{refusalText(trial.state, trial.refused.error)}</Notice>
                )}
                <JudgmentKeys
                    play={play}
                    entry={entry}
                    after={trial.state}
                    onChange={change}
                    onAddError={() => setIsNamingError(true)}
                />
            </PadBody>
            <KeyRow>
                <Key tone="quiet" label={t('common.back')} onPress={() => go({ name: 'pitch' })} />
                <Key tone="main" label={say('save')} disabled={!entry} onPress={() => enter([...lead, play])} />
            </KeyRow>
        </>
    );
}

const styles = StyleSheet.create({
    runner: { flexDirection: 'row', alignItems: 'center', gap: KEY_GAP },
    name: { flex: 1, paddingLeft: KEY_GAP },
    tall: { height: 64 },
    ends: { width: '77%', minWidth: ENDS.length * (MIN_TARGET + KEY_GAP) - KEY_GAP },
});
