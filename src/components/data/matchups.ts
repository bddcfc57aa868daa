import {
    batSideFacing,
    battingSide,
    participantsOf,
    otherSide,
    playerIn,
    runnerSituation,
    teamIdOf,
    type Participant,
    type ScoredGame,
    type Side,
    type StatRole,
} from '@/domain';

/** A fan's choice: the side at bat, and whichever of the two players he has named. */
export type Picks = { side: Side } & Partial<Record<StatRole, string>>;

export interface Matchup extends Picks {
    /** These two face each other at this moment. */
    isNow: boolean;
}

/** Those who can be picked, in the order of the lineups. */
export function candidatesFor(scored: ScoredGame, role: StatRole, side: Side): Participant[] {
    const isBatter = ({ playerId }: Participant): boolean =>
        !scored.pitching.some((line) => line.playerId === playerId) ||
        scored.lineup.some((entry) => entry.playerId === playerId && entry.order !== null) ||
        scored.batting.some((line) => line.playerId === playerId && line.values.pa);
    return participantsOf(scored).filter(
        (member) => member.side === side && member.roles.has(role) && (role === 'pitching' || isBatter(member))
    );
}

/** The picked pair. Whoever is not picked follows the game: the man at bat or on the mound, or else the lead-off man and the starter. */
export function matchupFor(scored: ScoredGame, picks: Picks | null): Matchup {
    const { matchup: now, half, probableStarters } = scored.game;
    const sideAtBat = now && half ? battingSide(half) : null;
    const hasBatters = (side: Side): boolean => candidatesFor(scored, 'batting', side).length > 0;
    const side = picks?.side ?? sideAtBat ?? (hasBatters('home') && !hasBatters('away') ? 'home' : 'away');
    const fielding = otherSide(side);
    const current = side === sideAtBat ? now : null;
    const pitchers = scored.pitching.filter((line) => line.side === fielding);

    const batting = picks?.batting ?? current?.batterId ?? candidatesFor(scored, 'batting', side)[0]?.playerId;
    const pitching =
        picks?.pitching ?? current?.pitcherId ?? pitchers.at(now ? -1 : 0)?.playerId ?? probableStarters[fielding] ?? undefined;
    return { side, batting, pitching, isNow: current !== null && batting === current.batterId && pitching === current.pitcherId };
}

/** A pick from the other team turns the matchup around, since teammates never meet. */
export function withPick(picks: Picks | null, role: StatRole, { playerId, side }: Pick<Participant, 'playerId' | 'side'>): Picks {
    const atBat = role === 'batting' ? side : otherSide(side);
    return { ...(picks?.side === atBat && picks), side: atBat, [role]: playerId };
}

export const opponentOf = ({ game }: ScoredGame, { side }: Matchup, role: StatRole): string =>
    teamIdOf(game, role === 'batting' ? otherSide(side) : side);

/** The keys of one player's splits that apply to this matchup. Runners apply only while it is really going on. */
export function splitsInForce(scored: ScoredGame, matchup: Matchup, role: StatRole): string[] {
    const { game } = scored;
    const pitchHand = playerIn(scored, matchup.pitching)?.throws ?? null;
    const batSide = matchup.isNow
        ? game.matchup?.batSide
        : batSideFacing(playerIn(scored, matchup.batting)?.bats ?? null, pitchHand);
    const hand = role === 'batting' ? pitchHand : batSide;
    return [
        `${role}:opponent:${opponentOf(scored, matchup, role)}`,
        ...(hand ? [`${role}:hand:${hand}`] : []),
        ...(matchup.isNow ? [`${role}:runners:${runnerSituation(game.runners)}`] : []),
    ];
}
