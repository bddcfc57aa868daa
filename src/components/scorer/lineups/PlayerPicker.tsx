import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow } from '@/components/common';
import type { Player, Team } from '@/domain';
import { knownAs, newPlayer, tidyNumber, tidyText } from '@/domain/scoring';
import { say } from '@/locales/scorerText';
import { Chip, Input, KEY_GAP, Wrap } from '../parts';
import { numberedName } from '../wording';
import { NUMBER_INPUT } from './NameInputs';

interface PlayerPickerProps {
    team: Team;
    bench: Player[];
    playing: Player[];
    /** Names one who is added with neither name nor number. Left out, he is a pitcher. */
    slot?: number;
    onPick: (player: Player) => void;
}

export default function PlayerPicker({ team, slot, onPick, ...groups }: PlayerPickerProps): ReactElement {
    const [number, setNumber] = useState('');
    const [name, setName] = useState('');
    const handleAdd = (): void => {
        const typed = newPlayer(team, tidyText(name), tidyNumber(number), slot);
        onPick(knownAs(groups.bench, typed) ?? typed);
    };
    return (
        <>
            <Eyebrow>{say('player.newOne')}</Eyebrow>
            <View style={styles.row}>
                <Input
                    {...NUMBER_INPUT}
                    accessibilityLabel={say('player.number')}
                    placeholder={say('player.number')}
                    value={number}
                    onChangeText={setNumber}
                />
                <Input
                    accessibilityLabel={say('player.name')}
                    placeholder={say('player.name')}
                    value={name}
                    onChangeText={setName}
                    onSubmitEditing={handleAdd}
                    style={styles.name}
                />
                <Chip tone="quiet" label={say('player.add')} onPress={handleAdd} />
            </View>
            {(['bench', 'playing'] as const).map(
                (group) =>
                    groups[group].length > 0 && (
                        <Wrap key={group} title={say(`player.${group}`)}>
                            {groups[group].map((player) => (
                                <Chip key={player.id} label={numberedName(player)} onPress={() => onPick(player)} />
                            ))}
                        </Wrap>
                    )
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: KEY_GAP },
    name: { flex: 1 },
});
