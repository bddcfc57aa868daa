import { useState, type ReactElement } from 'react';
import { isHit, RESULT_RULES, type FieldPosition } from '@/domain';
import { needsRunnerCheck, occupiedBases, proposeResult } from '@/domain/scoring';
import { say } from '@/locales/scorerText';
import { FielderKeys, Key, KeyGrid } from '../parts';
import { useBook } from './useBook';
import type { Pad } from './usePad';

// prettier-ignore
const RESULTS = [
    'single', 'double', 'triple', 'home_run',
    'error', 'fielders_choice', 'sacrifice_bunt', 'sacrifice_fly',
    'force_out', 'double_play', 'triple_play', 'other_out',
    'ground_out', 'fly_out', 'line_out', 'foul_out',
] as const;
const LONGEST_RELAY = 12;

/** The fielder, or several in order as in 6-4-3, and then the result. A second tap on the latest fielder takes him off. */
export default function InPlayPad({ pad: { go, pitchOf } }: { pad: Pad }): ReactElement {
    const { state, enter } = useBook();
    const [fielders, setFielders] = useState<FieldPosition[]>([]);
    const handleFielder = (position: FieldPosition): void =>
        setFielders(fielders.at(-1) === position ? fielders.slice(0, -1) : [...fielders, position].slice(0, LONGEST_RELAY));
    const handleResult = (result: (typeof RESULTS)[number]): void => {
        const play = proposeResult(state, result, fielders);
        if (needsRunnerCheck(state, play)) go({ name: 'check', lead: [pitchOf('in_play')], play });
        else enter([pitchOf('in_play'), play]);
    };
    return (
        <>
            <FielderKeys chosen={fielders} onPress={handleFielder} />
            <KeyGrid columns={4}>
                {RESULTS.map((result) => (
                    <Key
                        key={result}
                        size={13}
                        label={say(`result.${result}`)}
                        tone={isHit(result) ? 'hit' : result.endsWith('_out') || result.endsWith('_play') ? 'danger' : 'plain'}
                        disabled={RESULT_RULES[result].needsRunner && occupiedBases(state).length === 0}
                        onPress={() => handleResult(result)}
                    />
                ))}
            </KeyGrid>
        </>
    );
}
