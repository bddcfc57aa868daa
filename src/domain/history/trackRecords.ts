import { sumCounts } from '../counts';
import { teamIdOf } from '../games';
import { groupBy } from '../lists';
import type { Team } from '../schemas/basics.schema';
import type { ScoredGame } from '../schemas/document.schema';
import type { GameRecord } from '../schemas/feed.schema';
import type { Counts, Phase, StatRole } from '../vocabulary';
import type { AppearanceSum } from './appearances';
import type { Played } from './breakdowns';
import { competitionOf } from './competitions';
import { contributionsByRole, roleKey, STAT_ROLES, type Contribution, type GameContribution } from './contributions';
import type { Participant } from './participants';
import type { PitchedGame } from './runningTotals';
import type { Gap } from './schedule';

/** A game, the players asked about, and what is stored of their earlier games. */
export interface Past {
    record: GameRecord;
    scored: ScoredGame;
    participants: Participant[];
    lines: (Contribution & { competition: string })[];
    /** By `roleKey`. Only a scope that divides plate appearances has them. */
    appearances: Map<string, AppearanceSum[]>;
    /** In order of play. Only a scope that shows a pitcher's record has them. */
    pitchedGames: PitchedGame[];
    /** In order of play. */
    gaps: Gap[];
    /** By id: the game's own, and those that its players have met. The clubs are left out, since every reader knows them. */
    teams: Map<string, Team>;
    /** Nothing is stored of a season that the scope covers. */
    lacksSeason: boolean;
}

/** One player's past in one role. */
export interface TrackRecord extends Played {
    member: Participant;
    role: StatRole;
    today: GameContribution[];
    /** His season line before the game, where the feed gives it. */
    stated: Counts | undefined;
    /** That line counts more games than are stored. */
    isShort: boolean;
    /** Games of his teams in which he may have played. */
    gaps: Gap[];
}

function exceeds(stated: Counts, lines: Contribution[]): boolean {
    const stored = sumCounts([{ g: 0, pa: 0, outs: 0 }, ...lines.map(({ values }) => values)]);
    return (['g', 'pa', 'outs'] as const).some((name) => (stated[name] ?? 0) > (stored[name] ?? Infinity));
}

/** The roles that each player has today or has had before, looking at one phase only if it is given. */
export function trackRecordsOf(past: Past, onlyPhase?: Phase): TrackRecord[] {
    const { game } = past.scored;
    const linesByPlayer = groupBy(past.lines, ({ playerId }) => playerId);
    const todayByRole = contributionsByRole(past.scored);
    const competition = competitionOf(game);
    const isInScope = ({ phase }: { phase: Phase }): boolean => !onlyPhase || phase === onlyPhase;

    return past.participants.flatMap((member) =>
        STAT_ROLES.flatMap((role) => {
            const lines = linesByPlayer.get(member.playerId)?.filter((line) => line.role === role) ?? [];
            const stated = past.record.before?.find(({ playerId }) => playerId === member.playerId)?.[role];
            if (!member.roles.has(role) && lines.length === 0 && !Object.values(stated ?? {}).some(Boolean)) return [];

            const thisSeason = lines.filter((line) => line.competition === competition);
            const teamIds = new Set([teamIdOf(game, member.side), ...lines.map(({ teamId }) => teamId)]);
            return {
                member,
                role,
                lines: lines.filter(isInScope),
                appearances: past.appearances.get(roleKey(member.playerId, role)) ?? [],
                today: todayByRole.get(roleKey(member.playerId, role)) ?? [],
                stated,
                isShort: stated !== undefined && exceeds(stated, thisSeason),
                gaps: past.gaps.filter((gap) => teamIds.has(gap.teamId) && isInScope(gap)),
            };
        })
    );
}
