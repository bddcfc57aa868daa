import type { ReactElement } from 'react';
import { battingSide, otherSide, slotHeldBy, type Base } from '@/domain';
import PlayerPicker from '../lineups/PlayerPicker';
import { useBook } from '../play/useBook';
import type { PinchRole } from '../play/usePages';
import { useCandidates } from './useCandidates';
import { useFinish } from './useFinish';

export default function SubstitutePage({ role, base }: { role: PinchRole; base?: Base }): ReactElement {
    const { state } = useBook();
    const { enter } = useFinish();
    const side = role === 'pitcher' ? otherSide(battingSide(state.half)) : battingSide(state.half);
    const team = state.teams[side];
    const { bench, playing } = useCandidates(side, role === 'pitcher');
    const mayBePlaying = role === 'pitcher' || role === 'temporary_runner';
    const slot = base ? slotHeldBy(team, state.bases[base]?.creditTo) : team.slot;
    return (
        <PlayerPicker
            team={state.header[side]}
            bench={bench}
            playing={playing.filter(({ id }) =>
                mayBePlaying ? id !== team.pitcherId || role !== 'pitcher' : !slotHeldBy(team, id)
            )}
            slot={role === 'pitcher' ? undefined : slot}
            onPick={(player) => enter([{ kind: 'substitution', side, role, playerId: player.id, ...(base && { base }) }], [player])}
        />
    );
}
