import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '@/locales';
import { say } from '@/locales/scorerText';
import { Key, KEY_GAP, KeyRow } from '../parts';
import { nameIn } from '../wording';
import TapChart from './TapChart';
import { useBook } from './useBook';
import { useIsTall } from './useIsTall';
import type { Pad } from './usePad';
import { usualPitchTypes } from './usualPitchTypes';

/** Type, place and speed are optional, and come first. The result's tap saves. */
export default function PitchPad({ pad }: { pad: Pad }): ReactElement {
    const { state } = useBook();
    const { details, describe, go, enterPitch } = pad;
    const isTall = useIsTall();
    const results = isTall && styles.tall;
    const { width, height } = useWindowDimensions();
    const isSideways = width > height && !isTall;
    const usual = usualPitchTypes(state);
    const rare = details.pitchType && !usual.includes(details.pitchType) ? details.pitchType : null;
    return (
        <View style={[styles.pad, isSideways && styles.sideways]}>
            <View style={[styles.chartRow, isSideways && styles.beside]}>
                <TapChart place={details} onPlace={describe} />
                <View style={styles.side}>
                    {([3, 2, 1] as const).map((base) => (
                        <Key
                            key={base}
                            testID={`base-${base}`}
                            caption={say(`base.${base}`)}
                            label={nameIn(state, state.bases[base]?.playerId)}
                            tone={state.bases[base] ? 'warning' : 'plain'}
                            disabled={!state.bases[base]}
                            onPress={() => go({ name: 'runner', base })}
                        />
                    ))}
                    <Key
                        caption={say('pitch.speed')}
                        label={String(details.speedKmh ?? '–')}
                        onPress={() => go({ name: 'speed' })}
                    />
                </View>
            </View>
            <View style={[styles.keys, isSideways && styles.beside]}>
                <KeyRow>
                    {usual.map((type) => (
                        <Key
                            key={type}
                            size={11}
                            aria-label={t(`pitches.type.${type}`)}
                            label={say(`pitchType.${type}`)}
                            isOn={details.pitchType === type}
                            onPress={() => describe({ pitchType: details.pitchType === type ? undefined : type })}
                        />
                    ))}
                    <Key
                        size={11}
                        tone={rare ? 'main' : 'plain'}
                        label={say(rare ? `pitchType.${rare}` : 'pitch.more')}
                        onPress={() => go({ name: 'types' })}
                    />
                </KeyRow>
                <KeyRow style={results}>
                    <Key size={16} tone="ball" label={say('pitch.ball')} onPress={() => enterPitch('ball')} />
                    <Key size={16} tone="strike" label={say('pitch.called_strike')} onPress={() => enterPitch('called_strike')} />
                    <Key
                        size={16}
                        tone="strike"
                        label={say('pitch.swinging_strike')}
                        onPress={() => enterPitch('swinging_strike')}
                    />
                </KeyRow>
                <KeyRow style={results}>
                    <Key size={16} tone="foul" label={say('pitch.foul')} onPress={() => enterPitch('foul')} />
                    <Key size={16} tone="main" label={say('pitch.in_play')} onPress={() => go({ name: 'inPlay' })} />
                    <Key size={16} tone="quiet" label={say('pitch.other')} onPress={() => go({ name: 'other' })} />
                </KeyRow>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    pad: { flexGrow: 1, gap: KEY_GAP },
    sideways: { flexDirection: 'row' },
    keys: { gap: KEY_GAP },
    beside: { flexGrow: 1, flexBasis: 0 },
    chartRow: { flexGrow: 1, flexDirection: 'row', gap: KEY_GAP },
    side: { width: '25%', gap: KEY_GAP },
    tall: { height: 88 },
});
