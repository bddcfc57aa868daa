import type { ReactElement } from 'react';
import { proposeResult } from '@/domain/scoring';
import { say } from '@/locales/scorerText';
import { Key, KeyGrid } from '../parts';
import { useBook } from './useBook';
import type { Pad } from './usePad';
import { usePages } from './usePages';

export default function OtherPad({ pad: { enterPitch, enterCall, go } }: { pad: Pad }): ReactElement {
    const { state, enter } = useBook();
    const openPage = usePages();
    const actions = {
        situation: () => openPage({ name: 'count' }),
        droppedFoul: () => go({ name: 'check', lead: [], play: { kind: 'running', play: 'error', errors: [null] } }),
        clockBall: () => enterCall('ball', 'clock'),
        clockStrike: () => enterCall('strike', 'clock'),
        ball: () => enterCall('ball', 'other'),
        strike: () => enterCall('strike', 'other'),
        intentional_walk: () => enter([proposeResult(state, 'intentional_walk')]),
        interference: () => go({ name: 'check', lead: [], play: { ...proposeResult(state, 'interference'), errors: ['C'] } }),
        hbp: () => enterPitch('hbp'),
        foulBunt: () => enterPitch('foul', true),
    };
    return (
        <KeyGrid columns={2}>
            {(Object.keys(actions) as (keyof typeof actions)[]).map((name) => (
                <Key key={name} label={say(`other.${name}`)} onPress={actions[name]} />
            ))}
        </KeyGrid>
    );
}
