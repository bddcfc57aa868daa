import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import type { Player, Position } from '@/domain';
import { t } from '@/locales';
import { say } from '@/locales/scorerText';
import { Key, KEY_GAP } from '../parts';
import { numberedName } from '../wording';
import NameInputs from './NameInputs';

interface LineupLineProps {
    /** 10 for a pitcher who does not bat. */
    slot: number;
    player: Player;
    position: Position;
    /** A remembered player is picked and never typed over, or another man would get his figures. */
    isRemembered: boolean;
    onRename: (player: Player) => void;
    onOpen: (picker: 'player' | 'position') => void;
}

export default function LineupLine({ slot, player, position, isRemembered, onRename, onOpen }: LineupLineProps): ReactElement {
    const line = slot > 9 ? say('matchup.pitcher') : say('player.line', { slot });
    return (
        <View style={styles.line}>
            <Label weight="bold" muted align="center" style={styles.slot}>
                {slot > 9 ? '' : slot}
            </Label>
            <Key
                tone="quiet"
                aria-label={say('player.position', { line, position: t(`players.positionName.${position}`) })}
                label={t(`players.position.${position}`)}
                disabled={slot > 9}
                onPress={() => onOpen('position')}
                style={styles.fixed}
            />
            {!isRemembered && <NameInputs line={line} player={player} onRename={onRename} />}
            <Key
                aria-label={say('player.pick', { line, player: numberedName(player) })}
                label={isRemembered ? numberedName(player) : '…'}
                onPress={() => onOpen('player')}
                style={isRemembered ? styles.wide : styles.fixed}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: KEY_GAP },
    slot: { width: 14 },
    fixed: { flexGrow: 0 },
    wide: { flex: 1 },
});
