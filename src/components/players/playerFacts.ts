import {
    participantsOf,
    isCalledOff,
    isUpcoming,
    type Counts,
    type Game,
    type PlateAppearance,
    type Position,
    type ScoredGame,
    type StatRole,
} from '@/domain';

export const gameLineOf = (scored: ScoredGame, playerId: string, role: StatRole): Counts | undefined =>
    scored[role].find((line) => line.playerId === playerId)?.values;

/** Those that go on his record, so a strikeout stays with the batter who left at two strikes. */
export const appearancesOf = ({ plateAppearances }: ScoredGame, playerId: string): PlateAppearance[] =>
    plateAppearances.filter(({ batterId, chargedBatterId }) => (chargedBatterId ?? batterId) === playerId);

/** Pitching first. A pitcher who only has a fielding line is no batter. */
export function rolesOf(scored: ScoredGame, playerId: string): StatRole[] {
    if (!participantsOf(scored).some((member) => member.playerId === playerId && member.roles.has('pitching'))) return ['batting'];
    const isInOrder = scored.lineup.some((entry) => entry.playerId === playerId && entry.order !== null);
    return isInOrder || gameLineOf(scored, playerId, 'batting')?.pa ? ['pitching', 'batting'] : ['pitching'];
}

/** Today's, or else his usual one. */
export function positionsOf({ lineup, players }: ScoredGame, playerId: string): Position[] {
    const played = lineup.flatMap((entry) => (entry.playerId === playerId ? entry.positions : []));
    const usual = players.find(({ id }) => id === playerId)?.position;
    return played.length === 0 && usual ? [usual] : [...new Set(played)];
}

/** Why a player has no line in this game. */
export function absenceFrom(game: Game): 'upcoming' | 'calledOff' | 'unknown' | 'never' | 'yet' {
    if (isUpcoming(game)) return 'upcoming';
    if (isCalledOff(game)) return 'calledOff';
    if (game.coverage === 'score') return 'unknown';
    return game.status === 'final' ? 'never' : 'yet';
}
