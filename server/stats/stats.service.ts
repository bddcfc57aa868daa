import { findClub, type ScoredGame, type StatLine, type StatScope, type Team } from '@/domain';
import {
    participantsOf,
    competitionOf,
    BREAKDOWNS,
    groupBy,
    headToHeadCompetitions,
    isSpecialPhase,
    lastFiveLines,
    linesBefore,
    RECENT_GAMES,
    roleKey,
    gameOrderOf,
    STAT_ROLES,
    type Participant,
    type Gap,
    type Outing,
    type Past,
    type Spell,
    type SummedScope,
} from '@/domain/history';
import type { ScoredRevision, Listing } from '../context';
import { countsOfLines, latestLines } from './packedLines';
import { spellsIn, type Detail, type StoredSpell } from './spells';
import type { View } from './view';

/** The view, narrowed to the finals before one game and to some players' spells, of which only the games before the sequence `cutoff` count. */
type Earlier = Pick<View, 'finals' | 'spells'> & { cutoff: number };

async function earlierThan(
    view: View,
    { record, scored }: ScoredRevision,
    competitions: string[],
    participants: Participant[]
): Promise<Earlier> {
    // A replay stands where its original does.
    const game = { ...scored.game, ...record.header.replayOf };
    const sequence = gameOrderOf(game);
    const stored = await view.finals.where('game_id', '=', game.id).select('sequence').executeTakeFirst();
    const playerIds = participants.map(({ playerId }) => playerId);
    return {
        finals: view.finals
            .where('competition', 'in', competitions)
            .where('sequence', '<', sequence)
            .where('game_id', '<>', game.id),
        spells: view.spells.where('competition', 'in', competitions).where('player_id', 'in', playerIds),
        // A game must not count toward itself, even where it is stored with an earlier start.
        cutoff: Math.min(sequence, stored?.sequence ?? sequence),
    };
}

async function listingsById(view: View, gameIds: string[]): Promise<Map<string, Listing>> {
    const { value } = await view.games.listings([...new Set(gameIds)], view.delay);
    return new Map(value.map((listing) => [listing.game.id, listing]));
}

function detailFor(scope: SummedScope, { game }: ScoredGame): Detail {
    const breakdowns = BREAKDOWNS[scope];
    return {
        // Running totals start again with each postseason series.
        byOpponent: game.phase === 'postseason' || breakdowns.some(({ namesOpponent }) => namesOpponent),
        turns: breakdowns.some(({ basis }) => basis === 'plays'),
        batterIds: breakdowns.some(({ isFiledUnderGroup }) => isFiledUnderGroup),
    };
}

async function gapsIn({ finals }: Earlier): Promise<Gap[]> {
    const rows = await finals.where('coverage', '=', 'score').select(['away_id', 'home_id', 'phase', 'sequence']).execute();
    return rows.flatMap(({ away_id, home_id, ...game }) => [away_id, home_id].map((teamId) => ({ teamId, ...game })));
}

/** The teams other than the clubs that the players have met, each from one of those games. */
async function opponentsOf(view: View, { finals }: Earlier, spells: Spell[]): Promise<Team[]> {
    const teamIds = [...new Set(spells.map(({ opponentId }) => opponentId))].filter((id) => !findClub(id));
    const gameIds: string[] = [];
    for (const column of teamIds.length > 0 ? (['away_id', 'home_id'] as const) : []) {
        const rows = await finals
            .where(column, 'in', teamIds)
            .select(({ fn }) => fn.max('game_id').as('gameId'))
            .groupBy(column)
            .execute();
        gameIds.push(...rows.map(({ gameId }) => gameId));
    }
    return [...(await listingsById(view, gameIds)).values()].flatMap(({ teams }) => teams);
}

async function lacksAny(view: View, seasons: string[][]): Promise<boolean> {
    for (const competitions of seasons) {
        if (!(await view.finals.where('competition', 'in', competitions).select('game_id').limit(1).executeTakeFirst()))
            return true;
    }
    return false;
}

/** Each player's latest games in each role, newest first. */
async function outingsOf(view: View, spells: StoredSpell[]): Promise<Outing[]> {
    const latest = [...groupBy(spells, ({ playerId, role }) => roleKey(playerId, role)).values()].flatMap((his) =>
        his
            .flatMap((spell) =>
                latestLines(spell.lines, spell.role, RECENT_GAMES).map(({ index, sequence, line }) => ({
                    spell,
                    gameId: spell.gameIds[index] ?? '',
                    sequence,
                    line,
                }))
            )
            .sort((a, b) => b.sequence - a.sequence || (a.gameId < b.gameId ? 1 : -1))
            .slice(0, RECENT_GAMES)
    );
    const listings = await listingsById(
        view,
        latest.map(({ gameId }) => gameId)
    );
    return latest.flatMap((played) => {
        const { playerId, role, teamId } = played.spell;
        const listing = listings.get(played.gameId);
        if (!listing) return [];
        const opponent = listing.teams.find(({ id }) => id !== teamId);
        return {
            playerId,
            role,
            sequence: played.sequence,
            counts: countsOfLines(played.line, role),
            game: listing.game,
            opponent,
        };
    });
}

/** A scope's lines as they stood before a game, for all its players or for some. */
export async function historyOf(
    view: View,
    state: ScoredRevision,
    scope: StatScope,
    participants = participantsOf(state.scored)
): Promise<StatLine[]> {
    if (scope === 'game' || participants.length === 0) return [];
    if (scope === 'special' && !isSpecialPhase(state.scored.game.phase)) return [];
    const { record, scored } = state;
    const seasons = scope === 'vsPitcher3y' ? headToHeadCompetitions(scored.game) : [[competitionOf(scored.game)]];
    const earlier = await earlierThan(view, state, seasons.flat(), participants);
    const roles = new Set(scope === 'last5' ? STAT_ROLES : BREAKDOWNS[scope].map(({ role }) => role));
    const spells = await spellsIn(
        earlier.spells,
        earlier.cutoff,
        [...roles],
        scope === 'last5' ? { gameIds: true } : detailFor(scope, scored)
    );
    const opponents = scope === 'split' ? await opponentsOf(view, earlier, spells) : [];
    const past: Past = {
        record,
        scored,
        participants,
        spells,
        gaps: await gapsIn(earlier),
        teams: new Map([...opponents, ...scored.teams].filter(({ id }) => !findClub(id)).map((team) => [team.id, team])),
        lacksSeason: await lacksAny(view, seasons.slice(1)),
    };
    return scope === 'last5' ? lastFiveLines(past, await outingsOf(view, spells)) : linesBefore(scope, past);
}
