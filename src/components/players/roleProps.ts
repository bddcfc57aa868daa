import type { ScoredGame, StatRole } from '@/domain';

export interface RoleProps {
    scored: ScoredGame;
    playerId: string;
    role: StatRole;
}
