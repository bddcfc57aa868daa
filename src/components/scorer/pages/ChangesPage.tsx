import { useState, type ReactElement } from 'react';
import { Label, Tag } from '@/components/common';
import { MenuRow, MenuSection } from '@/components/menu';
import { battingSide, FIELD_POSITIONS, otherSide, type Position, type Side } from '@/domain';
import { openPositions, takingPosition } from '@/domain/scoring';
import { t } from '@/locales';
import { say } from '@/locales/scorerText';
import PlayerPicker from '../lineups/PlayerPicker';
import SideKeys from '../lineups/SideKeys';
import { Choice, Key, KeyRow } from '../parts';
import { useBook } from '../play/useBook';
import { nameIn } from '../wording';
import { useCandidates } from './useCandidates';
import { useFinish } from './useFinish';

const POSITIONS: Position[] = [...FIELD_POSITIONS, 'DH'];

/** A place in the order, then its position and its man. A fielder who is displaced is asked for next. */
export default function ChangesPage(given: { side?: Side; slot?: number }): ReactElement {
    const { state } = useBook();
    const { enter } = useFinish();
    const fielding = otherSide(battingSide(state.half));
    const [side, setSide] = useState(given.side ?? fielding);
    const [slot, setSlot] = useState(given.slot);
    const [chosen, setChosen] = useState<Position>();
    const { order, pitcherId, pitcherSlot } = state.teams[side];
    const stint = slot ? order[slot - 1] : undefined;
    const open = side === fielding ? openPositions(state).find((each) => each.slot === slot) : undefined;
    const position = chosen ?? open?.usual ?? POSITIONS.find((each) => each === stint?.positions.at(-1)) ?? 'DH';
    const { bench, playing } = useCandidates(side, position === 'P');

    if (!slot || !stint) {
        return (
            <>
                <SideKeys header={state.header} value={side} onChange={setSide} />
                <MenuSection>
                    {order.map(({ playerId, positions }, index) => (
                        <MenuRow
                            key={playerId}
                            left={
                                <Label weight="bold" muted>
                                    {index + 1}
                                </Label>
                            }
                            title={nameIn(state, playerId)}
                            right={<Tag>{t(`players.position.${positions.at(-1) ?? 'PH'}`)}</Tag>}
                            onPress={() => setSlot(index + 1)}
                        />
                    ))}
                </MenuSection>
            </>
        );
    }
    return (
        <>
            <Choice
                title={`${say('player.line', { slot })} · ${say('player.positions')}`}
                options={POSITIONS}
                labelOf={(each) => t(`players.position.${each}`)}
                value={position}
                onChange={setChosen}
            />
            <KeyRow>
                <Key
                    tone="quiet"
                    label={say('player.stays', { player: nameIn(state, stint.playerId) })}
                    onPress={() => enter([takingPosition(side, stint.playerId, position, slot)])}
                />
            </KeyRow>
            <PlayerPicker
                team={state.header[side]}
                bench={bench}
                playing={playing.filter(({ id }) =>
                    id === pitcherId ? pitcherSlot === null : !order.some(({ playerId }) => playerId === id)
                )}
                slot={slot}
                onPick={(player) => enter([takingPosition(side, player.id, position, slot)], [player])}
            />
        </>
    );
}
