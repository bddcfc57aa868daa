import type { Figures } from '../counts';
import { isUnderWay, otherSide, teamIdOf } from '../games';
import { groupBy } from '../lists';
import { oncePer } from '../oncePer';
import type { ScoredGame } from '../schemas/document.schema';
import type { Phase, StatRole } from '../vocabulary';
import { chargedAppearancesOf, type AppearanceSum } from './appearances';

export const STAT_ROLES: readonly StatRole[] = ['batting', 'pitching'];

/** What a player did in one role for one team: in a game, or summed over several. */
export interface Contribution extends Figures {
    playerId: string;
    role: StatRole;
    teamId: string;
    /** Left out of a sum over all opponents. */
    opponentId?: string;
    phase: Phase;
    games: number;
    gamesWithPlays: number;
    /** How many of his plate appearances those plays hold. */
    plays: number;
}

export interface GameContribution extends Contribution {
    opponentId: string;
    appearances: AppearanceSum[];
}

export const roleKey = (playerId: string, role: StatRole): string => `${playerId} ${role}`;

/** Each player's figures in a game so far. Empty before the start, and for a game that is called off. */
export function contributionsOf(scored: ScoredGame): GameContribution[] {
    const { game } = scored;
    if (game.status !== 'final' && !isUnderWay(game)) return [];

    const all = chargedAppearancesOf(scored);
    const byPlayer = {
        batting: groupBy(all, ({ batterId, side }) => `${batterId} ${side}`),
        pitching: groupBy(all, ({ pitcherId, side }) => `${pitcherId} ${otherSide(side)}`),
    };
    return STAT_ROLES.flatMap((role) =>
        scored[role].map(({ playerId, side, values, provisional }) => {
            const appearances = byPlayer[role].get(`${playerId} ${side}`) ?? [];
            return {
                playerId,
                role,
                teamId: teamIdOf(game, side),
                opponentId: teamIdOf(game, otherSide(side)),
                phase: game.phase,
                games: 1,
                gamesWithPlays: game.coverage === 'pitches' ? 1 : 0,
                plays: appearances.length,
                values,
                provisional,
                appearances,
            };
        })
    );
}

/** The same by `roleKey`, worked out once for each moment of a game. A man who plays for both sides has two. */
export const contributionsByRole = oncePer((scored: ScoredGame) =>
    groupBy(contributionsOf(scored), ({ playerId, role }) => roleKey(playerId, role))
);
