import { useState, type ReactElement } from 'react';
import { FilterPills, Sheet } from '@/components/common';
import type { Player, ScoredGame, StatRole } from '@/domain';
import { names, t } from '@/locales';
import BattingPage from './BattingPage';
import PitchingPage from './PitchingPage';
import { rolesOf } from './playerFacts';
import PlayerHeading from './PlayerHeading';

interface PlayerSheetProps {
    scored: ScoredGame;
    player: Player;
    /** What a two-way player's sheet opens on. */
    firstRole?: StatRole;
    onClose: () => void;
}

export default function PlayerSheet({ scored, player, firstRole, onClose }: PlayerSheetProps): ReactElement {
    const name = names.fullPlayer(player);
    const [picked, setPicked] = useState(firstRole);
    const roles = rolesOf(scored, player.id);
    const role = roles.find((each) => each === picked) ?? roles[0] ?? 'batting';
    const Page = role === 'pitching' ? PitchingPage : BattingPage;
    return (
        <Sheet testID="player-sheet" label={name} header={<PlayerHeading scored={scored} player={player} />} onClose={onClose}>
            {roles.length > 1 && (
                <FilterPills
                    label={t('players.role.label')}
                    options={roles.map((value) => ({ value, label: t(`players.role.${value}`) }))}
                    value={role}
                    onChange={setPicked}
                />
            )}
            <Page key={role} scored={scored} playerId={player.id} />
        </Sheet>
    );
}
