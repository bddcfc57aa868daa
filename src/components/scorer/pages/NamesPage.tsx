import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import type { Player, Side } from '@/domain';
import { savedTeamOf, withPlayers } from '@/domain/scoring';
import { names } from '@/locales';
import { say } from '@/locales/scorerText';
import NameInputs from '../lineups/NameInputs';
import SideKeys from '../lineups/SideKeys';
import { Key, KEY_GAP, KeyRow, useUnsaved } from '../parts';
import { useBook } from '../play/useBook';
import { useFinish } from './useFinish';

/** A tap on a hand's key goes on to the next of these. */
const HANDS: Record<'bats' | 'throws', Player['bats'][]> = { bats: ['R', 'L', 'S'], throws: ['R', 'L'] };

export default function NamesPage(): ReactElement {
    const { record } = useBook();
    const { amend } = useFinish();
    const [side, setSide] = useState<Side>('away');
    const [changed, setChanged] = useState<Record<string, Player>>({});
    const change = (player: Player): void => setChanged({ ...changed, [player.id]: player });
    useUnsaved(Object.keys(changed).length > 0);

    const renderPlayer = (saved: Player): ReactElement => {
        const player = changed[saved.id] ?? saved;
        const line = names.fullPlayer(saved);
        return (
            <View key={player.id} style={styles.line}>
                <NameInputs line={line} player={player} placeholder={line} onRename={change} />
                {(['bats', 'throws'] as const).map((use) => (
                    <Key
                        key={use}
                        caption={say(`player.${use}`)}
                        label={say(`player.hand.${player[use] ?? 'unknown'}`)}
                        onPress={() => change({ ...player, [use]: HANDS[use][HANDS[use].indexOf(player[use]) + 1] ?? null })}
                        style={styles.hand}
                    />
                ))}
            </View>
        );
    };
    return (
        <>
            <SideKeys header={record.header} value={side} onChange={setSide} />
            {savedTeamOf(record, side).players.map(renderPlayer)}
            <Label size={13} muted>
                {say('player.sharedNames')}
            </Label>
            <KeyRow>
                <Key tone="main" label={say('save')} onPress={() => amend(withPlayers(record, Object.values(changed)))} />
            </KeyRow>
        </>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', gap: KEY_GAP },
    hand: { flexGrow: 0 },
});
