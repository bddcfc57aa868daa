import {
    battingSide,
    participantsOf,
    sumFigures,
    type Figures,
    type Side,
    isCalledOff,
    isUpcoming,
    type Counts,
    type Game,
    type PlateAppearance,
    type Position,
    type ScoredGame,
    type StatRole,
} from '@/domain';

export type GameLine = Figures & { side: Side };

/** One at most, unless he played for both sides. */
export const gameLinesOf = (scored: ScoredGame, playerId: string, role: StatRole): GameLine[] =>
    scored[role].filter((line) => line.playerId === playerId);

/** His counts in the whole game. */
export function gameLineOf(scored: ScoredGame, playerId: string, role: StatRole): Counts | undefined {
    const lines = gameLinesOf(scored, playerId, role);
    return lines.length > 0 ? sumFigures(lines).values : undefined;
}

/** The plate appearances charged to him, so a strikeout stays with the batter who left at two strikes. */
export const appearancesOf = ({ plateAppearances }: ScoredGame, playerId: string, side?: Side): PlateAppearance[] =>
    plateAppearances.filter(
        ({ batterId, chargedBatterId, half }) => (chargedBatterId ?? batterId) === playerId && (!side || battingSide(half) === side)
    );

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
