import { useCallback, useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { playerIn, type ScoredGame, type StatRole } from '@/domain';
import { OpenPlayerContext, type OpenPlayer } from './openPlayer';
import PlayerSheet from './PlayerSheet';

interface PlayerSheetHostProps {
    scored: ScoredGame;
    children: ReactNode;
}

/** Wraps a game's screen, so that any name in it opens that player's sheet. */
export default function PlayerSheetHost({ scored, children }: PlayerSheetHostProps): ReactElement {
    const [opened, setOpened] = useState<{ playerId: string; role?: StatRole }>();
    const openPlayer = useCallback<OpenPlayer>((playerId, role) => setOpened({ playerId, role }), []);
    const close = useCallback(() => setOpened(undefined), []);
    const deferred = useDeferredValue(scored);
    const player = playerIn(deferred, opened?.playerId);
    return (
        <OpenPlayerContext value={openPlayer}>
            {children}
            {player && <PlayerSheet key={player.id} scored={deferred} player={player} firstRole={opened?.role} onClose={close} />}
        </OpenPlayerContext>
    );
}
