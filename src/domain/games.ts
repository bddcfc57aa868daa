import type { Player, Runners, Team } from './schemas/basics.schema';
import type { Game, ScoredGame } from './schemas/document.schema';
import type { Half, Hand, Side } from './vocabulary';

export type GameOutcome = 'win' | 'loss' | 'tie';
export const RUNNER_SITUATIONS = ['none', 'first', 'scoring'] as const;
export type RunnerSituation = (typeof RUNNER_SITUATIONS)[number];

export const otherSide = (side: Side): Side => (side === 'away' ? 'home' : 'away');
export const battingSide = (half: Half): Side => (half === 'top' ? 'away' : 'home');
export const teamIdOf = (game: Game, side: Side): string => (side === 'away' ? game.awayTeamId : game.homeTeamId);
export const scoreOf = (game: Game, side: Side): number | null => (side === 'away' ? game.awayScore : game.homeScore);

export const teamOn = ({ teams }: ScoredGame, side: Side): Team => teams[side === 'away' ? 0 : 1] as Team;
export const playerIn = ({ players }: { players: Player[] }, playerId: string | null | undefined): Player | undefined =>
    players.find(({ id }) => id === playerId);

/** A switch hitter takes the side opposite the pitcher's hand. */
export function batSideFacing(bats: Player['bats'], pitchHand: Hand | null): Hand | null {
    return bats === 'S' ? pitchHand && (pitchHand === 'R' ? 'L' : 'R') : bats;
}

export const isUpcoming = ({ status }: Pick<Game, 'status'>): boolean => status === 'scheduled' || status === 'lineup_set';
export const isUnderWay = ({ status }: Pick<Game, 'status'>): boolean => status === 'live' || status === 'suspended';
export const isCalledOff = ({ status }: Pick<Game, 'status'>): boolean => status === 'postponed' || status === 'cancelled';

export function sideOfTeam(game: Game, teamId: string): Side | null {
    if (game.awayTeamId === teamId) return 'away';
    return game.homeTeamId === teamId ? 'home' : null;
}

/** How a final went for one side; null until then, or with no score known. */
export function outcomeFor(game: Game, side: Side): GameOutcome | null {
    const ours = scoreOf(game, side);
    const theirs = scoreOf(game, otherSide(side));
    if (game.status !== 'final' || ours === null || theirs === null) return null;
    if (ours === theirs) return 'tie';
    return ours > theirs ? 'win' : 'loss';
}

export function runnerSituation(runners: Runners): RunnerSituation {
    if (runners.second || runners.third) return 'scoring';
    return runners.first ? 'first' : 'none';
}

/** The players whom a game names, so that a list can carry those alone. */
export function playersNamedBy(game: Game): string[] {
    const { matchup, lastScoringPlay, decisions, startingNine } = game;
    const named = [
        ...Object.values(game.probableStarters),
        ...[matchup?.batterId, matchup?.pitcherId, decisions?.win, decisions?.loss, decisions?.save],
        ...[
            ...game.homeRuns,
            ...(game.japanesePlayers ?? []),
            ...game.moments,
            ...(lastScoringPlay?.moves ?? []),
            ...Object.values(startingNine ?? {}).flat(),
        ].map(({ playerId }) => playerId),
    ];
    return [...new Set(named.filter((id) => typeof id === 'string'))];
}
