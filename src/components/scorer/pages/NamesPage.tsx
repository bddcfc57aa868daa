import { useState, type ReactElement } from 'react';
import { Label } from '@/components/common';
import { SIDES, type Player } from '@/domain';
import { savedTeamOf, withPlayers } from '@/domain/scoring';
import { names } from '@/locales';
import { say } from '@/locales/scorerText';
import { Chip, Wrap } from '../parts';
import { useBook } from '../play/useBook';
import { numberedName } from '../wording';
import PlayerForm from './PlayerForm';

export default function NamesPage(): ReactElement {
    const { record, amend } = useBook();
    const [open, setOpen] = useState<Player | null>(null);
    if (open) return <PlayerForm player={open} onSave={(player) => amend(withPlayers(record, [player])) && setOpen(null)} />;
    return (
        <>
            {SIDES.map((side) => (
                <Wrap key={side} title={names.team(record.header[side])}>
                    {savedTeamOf(record, side).players.map((player) => (
                        <Chip key={player.id} label={numberedName(player)} onPress={() => setOpen(player)} />
                    ))}
                </Wrap>
            ))}
            <Label size={13} muted>
                {say('player.sharedNames')}
            </Label>
        </>
    );
}
