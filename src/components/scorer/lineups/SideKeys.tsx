import type { ReactElement } from 'react';
import { SIDES, type Header, type Side } from '@/domain';
import { names } from '@/locales';
import { say } from '@/locales/scorerText';
import { Key, KeyRow } from '../parts';

interface SideKeysProps {
    header: Header;
    value: Side;
    onChange: (side: Side) => void;
}

export default function SideKeys({ header, value, onChange }: SideKeysProps): ReactElement {
    return (
        <KeyRow>
            {SIDES.map((side) => (
                <Key
                    key={side}
                    role="radio"
                    caption={say(`side.${side}`)}
                    label={names.team(header[side])}
                    isOn={side === value}
                    onPress={() => onChange(side)}
                />
            ))}
        </KeyRow>
    );
}
