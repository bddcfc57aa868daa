import type { ReactElement } from 'react';
import Chip from './Chip';
import Wrap from './Wrap';

interface ChoiceProps<Value> {
    title: string;
    options: readonly Value[];
    labelOf: (value: Value) => string;
    value: Value | undefined;
    onChange: (value: Value) => void;
}

export default function Choice<Value>({ title, options, labelOf, value, onChange }: ChoiceProps<Value>): ReactElement {
    return (
        <Wrap title={title}>
            {options.map((option) => (
                <Chip
                    key={String(option)}
                    role="radio"
                    label={labelOf(option)}
                    isOn={option === value}
                    onPress={() => onChange(option)}
                />
            ))}
        </Wrap>
    );
}
