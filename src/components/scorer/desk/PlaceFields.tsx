import type { ReactElement } from 'react';
import type { Header } from '@/domain';
import { tidyText } from '@/domain/scoring';
import { language, names } from '@/locales';
import { say } from '@/locales/scorerText';
import { TextField } from '../parts';

const FIELDS = ['park', 'tournament', 'round'] as const;

export type Place = Partial<Record<(typeof FIELDS)[number], string>>;

/** The header with whichever of the three he typed. One that he emptied is left out. */
export function withPlace(header: Header, place: Place): Header {
    const changed = { ...header };
    for (const field of FIELDS) {
        const text = tidyText(place[field] ?? '');
        if (text) changed[field] = { [language]: text };
        else if (place[field] !== undefined) delete changed[field];
    }
    return changed;
}

interface PlaceFieldsProps {
    header?: Header;
    typed: Place;
    onChange: (typed: Place) => void;
}

export default function PlaceFields({ header, typed, onChange }: PlaceFieldsProps): ReactElement {
    return (
        <>
            {FIELDS.map((field) => (
                <TextField
                    key={field}
                    title={say(`setUp.${field}`)}
                    value={typed[field] ?? names.wording(header?.[field])}
                    onChangeText={(text) => onChange({ ...typed, [field]: text })}
                />
            ))}
        </>
    );
}
