import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Player } from '@/domain';
import { hasName, tidyNumber, tidyText, withName } from '@/domain/scoring';
import { names } from '@/locales';
import { say } from '@/locales/scorerText';
import { Input } from '../parts';

export const NUMBER_INPUT = { inputMode: 'numeric', maxLength: 4, style: { width: 68 } } as const;

interface NameInputsProps {
    /** Tells these two fields from those of other players. */
    line: string;
    player: Player;
    placeholder?: string;
    onRename: (player: Player) => void;
}

export default function NameInputs({ line, player, placeholder = say('player.name'), onRename }: NameInputsProps): ReactElement {
    const [first] = useState(player);
    const firstName = hasName(first) ? names.fullPlayer(first) : '';
    const [typed, setTyped] = useState({ number: first.number ?? '', name: firstName });
    const handleType = (change: Partial<typeof typed>): void => {
        const next = { ...typed, ...change };
        const [name, number] = [tidyText(next.name), tidyNumber(next.number)];
        // A name left as it was keeps its form in the other language.
        const keepsName = name === firstName && (name || !number);
        const named = keepsName ? { ...first, number: number || null } : withName(first, name, number);
        setTyped(next);
        onRename({ ...named, bats: player.bats, throws: player.throws });
    };
    return (
        <>
            <Input
                {...NUMBER_INPUT}
                accessibilityLabel={say('player.numberOf', { line })}
                placeholder={say('player.number')}
                value={typed.number}
                onChangeText={(number) => handleType({ number })}
            />
            <Input
                accessibilityLabel={say('player.nameOf', { line })}
                placeholder={placeholder}
                autoCapitalize="words"
                value={typed.name}
                onChangeText={(name) => handleType({ name })}
                style={styles.name}
            />
        </>
    );
}

const styles = StyleSheet.create({
    name: { flex: 1 },
});
