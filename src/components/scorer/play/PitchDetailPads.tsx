import { useState, type ReactElement } from 'react';
import { PITCH_TYPES } from '@/domain';
import { t } from '@/locales';
import { say } from '@/locales/scorerText';
import { Key, KeyGrid } from '../parts';
import type { Pad } from './usePad';

const DIGITS = [...'123456789'];

export function PitchTypePad({ pad: { details, describe } }: { pad: Pad }): ReactElement {
    return (
        <KeyGrid columns={3}>
            {PITCH_TYPES.map((type) => (
                <Key
                    key={type}
                    size={13}
                    label={t(`pitches.type.${type}`)}
                    isOn={details.pitchType === type}
                    onPress={() => describe({ pitchType: details.pitchType === type ? undefined : type })}
                />
            ))}
        </KeyGrid>
    );
}

/** A keypad of its own, since the phone's would cover the results. A speed ends itself: three digits from a 1, else two. */
export function SpeedPad({ pad: { describe } }: { pad: Pad }): ReactElement {
    const [typed, setTyped] = useState('');
    const handleDigit = (digit: string): void => {
        const speed = Number(typed + digit);
        if (speed >= 20) describe({ speedKmh: speed });
        else setTyped(speed > 0 ? String(speed) : '');
    };
    const renderDigit = (digit: string): ReactElement => (
        <Key key={digit} size={20} label={digit} onPress={() => handleDigit(digit)} />
    );
    return (
        <KeyGrid title={t('pitches.speed', { speed: typed || '–' })} columns={3}>
            {[
                ...DIGITS.map(renderDigit),
                <Key key="clear" tone="quiet" label={say('pitch.noSpeed')} onPress={() => describe({ speedKmh: undefined })} />,
                renderDigit('0'),
                <Key key="back" tone="quiet" label={say('pitch.erase')} onPress={() => setTyped(typed.slice(0, -1))} />,
            ]}
        </KeyGrid>
    );
}
