import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIELD_POSITIONS, type BySide, type Header, type Player, type Position, type Side } from '@/domain';
import { withBatter, withPosition, type LineupCard } from '@/domain/scoring';
import { t } from '@/locales';
import { say } from '@/locales/scorerText';
import { Choice, KEY_GAP } from '../parts';
import LineupLine from './LineupLine';
import PlayerPicker from './PlayerPicker';
import SideKeys from './SideKeys';
import { useSquads } from './useSquads';

interface LineupEditorProps {
    header: Header;
    cards: BySide<LineupCard>;
    onChange: (cards: BySide<LineupCard>) => void;
}

export default function LineupEditor({ header, cards, onChange }: LineupEditorProps): ReactElement {
    const [side, setSide] = useState<Side>('away');
    const [open, setOpen] = useState<{ index: number; picker: 'player' | 'position' } | null>(null);
    const squad = useSquads(header)[side].players;
    const card = cards[side];
    const playing = card.slice(0, 9).map(({ player }) => player);
    const change = (next: LineupCard): void => {
        setOpen(null);
        onChange({ ...cards, [side]: next });
    };
    const rename = (player: Player): void =>
        change(card.map((line) => (line.player.id === player.id ? { ...line, player } : line)));

    const renderPicker = (index: number, position: Position): ReactElement =>
        open?.picker === 'position' ? (
            <Choice<Position>
                title={say('player.positions')}
                options={header.rules.designatedHitter ? [...FIELD_POSITIONS, 'DH'] : FIELD_POSITIONS}
                labelOf={(each) => t(`players.position.${each}`)}
                value={position}
                onChange={(each) => change(withPosition(card, index, each, header[side]))}
            />
        ) : (
            <PlayerPicker
                team={header[side]}
                bench={squad.filter(({ id }) => !playing.some((player) => player.id === id))}
                playing={playing}
                slot={index + 1}
                onPick={(player) => change(withBatter(card, index, player))}
            />
        );

    return (
        <View style={styles.editor}>
            <SideKeys
                header={header}
                value={side}
                onChange={(each) => {
                    setOpen(null);
                    setSide(each);
                }}
            />
            {card.map(({ player, position }, index) => (
                <Fragment key={`${index}-${player.id}`}>
                    <LineupLine
                        slot={index + 1}
                        player={player}
                        position={position}
                        isRemembered={squad.some(({ id }) => id === player.id) || (index === 9 && playing.includes(player))}
                        onRename={rename}
                        onOpen={(picker) => setOpen(open?.index === index && open.picker === picker ? null : { index, picker })}
                    />
                    {open?.index === index && renderPicker(index, position)}
                </Fragment>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    editor: { gap: KEY_GAP },
});
