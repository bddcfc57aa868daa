import type { ScoredGame, StatRole } from '@/domain';

export interface PlayerProps {
    scored: ScoredGame;
    playerId: string;
}

export interface RoleProps extends PlayerProps {
    role: StatRole;
}
