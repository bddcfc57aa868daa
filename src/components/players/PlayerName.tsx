import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label, Tappable } from '@/components/common';
import type { Player, StatRole } from '@/domain';
import { names, t } from '@/locales';
import { MIN_TARGET, useAppTheme } from '@/styles';
import { useOpenPlayer } from './openPlayer';

interface PlayerNameProps {
    player: Player | undefined;
    /** A batter's name takes the colour of his side. A pitcher's stays plain, with his arm's letter. */
    role?: StatRole;
    size?: number;
    /** Not within a sentence: it gets a full-size target, which overlaps its neighbours and so takes no more room. */
    standalone?: boolean;
    numberOfLines?: number;
}

const OVERLAP = 12;

function PlayerName({ player, role = 'batting', size = 14, standalone, numberOfLines }: PlayerNameProps): ReactElement {
    const { battingSide } = useAppTheme().palette;
    const name = names.player(player);
    const openPlayer = useOpenPlayer();
    const side = role === 'batting' ? player?.bats : player?.throws;
    const sideColor = side ? battingSide[side] : undefined;
    const spokenSide =
        role === 'batting' ? side && t(`players.bats.${side}`) : player?.throws && t(`players.throws.${player.throws}`);
    const button = player &&
        openPlayer && {
            role: 'button' as const,
            'aria-label': spokenSide ? `${name}, ${spokenSide}` : name,
            onPress: () => openPlayer(player.id, role),
        };

    const text = (
        <Label
            size={size}
            weight="semibold"
            color={role === 'batting' ? sideColor : undefined}
            numberOfLines={numberOfLines}
            {...(!standalone && button)}
        >
            {name}
            {side && (
                <Label size={11} weight="bold" color={sideColor}>
                    {`\u00a0${t(`players.side.${side}`)}`}
                </Label>
            )}
        </Label>
    );
    if (!standalone || !button) return text;
    return (
        <Tappable style={styles.target} {...button}>
            {text}
        </Tappable>
    );
}

export default memo(PlayerName);

const styles = StyleSheet.create({
    target: {
        flexShrink: 1,
        zIndex: 1,
        justifyContent: 'center',
        minHeight: MIN_TARGET,
        minWidth: MIN_TARGET,
        marginVertical: -OVERLAP,
        paddingVertical: OVERLAP,
    },
});
