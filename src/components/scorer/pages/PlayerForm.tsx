import { useState, type ReactElement } from 'react';
import { HANDS, type Player } from '@/domain';
import { hasName, tidyText, withName } from '@/domain/scoring';
import { say } from '@/locales/scorerText';
import { NUMBER_INPUT } from '../lineups/PlayerPicker';
import { Choice, Key, KeyRow, TextField } from '../parts';

const handText = (hand: Player['bats']): string => say(`player.hand.${hand ?? 'unknown'}`);

export default function PlayerForm({ player, onSave }: { player: Player; onSave: (player: Player) => void }): ReactElement {
    const [first] = useState({ name: hasName(player) ? player.name : '', number: player.number ?? '' });
    const [form, setForm] = useState({ ...first, bats: player.bats, throws: player.throws });
    const edit = (change: Partial<typeof form>): void => setForm({ ...form, ...change });
    const handleSave = (): void => {
        const [name, number] = [tidyText(form.name), tidyText(form.number)];
        // A name left as it was keeps its forms in the other language.
        const keepsName = name ? name === first.name : !number;
        const named = keepsName ? { ...player, number: number || null } : withName(player, name, number);
        onSave({ ...named, bats: form.bats, throws: form.throws });
    };
    return (
        <>
            <TextField title={say('player.name')} value={form.name} onChangeText={(name) => edit({ name })} />
            <TextField
                {...NUMBER_INPUT}
                title={say('player.number')}
                value={form.number}
                onChangeText={(number) => edit({ number })}
            />
            <Choice<Player['bats']>
                title={say('player.bats')}
                options={[...HANDS, 'S', null]}
                labelOf={handText}
                value={form.bats}
                onChange={(bats) => edit({ bats })}
            />
            <Choice<Player['throws']>
                title={say('player.throws')}
                options={[...HANDS, null]}
                labelOf={handText}
                value={form.throws}
                onChange={(throws) => edit({ throws })}
            />
            <KeyRow>
                <Key tone="main" label={say('save')} onPress={handleSave} />
            </KeyRow>
        </>
    );
}
