import { isUpcoming, otherSide, SIDES, type DayHistory, type GameOutcome, type Phase } from '@/domain';
import { participantsOf, competitionOf, groupBy, gameOrdersOfDay, standingsOf, tallyOf } from '@/domain/history';
import { historyOf } from '../stats/stats.service';
import type { HistoryGamesTable } from '../stats/stats.tables';
import type { View } from '../stats/view';

type Result = Pick<HistoryGamesTable, 'away_id' | 'home_id' | 'winner' | 'phase'>;

/** A final as each of its two teams saw it. */
export function outcomesOf(result: Result): { teamId: string; opponentId: string; phase: Phase; outcome: GameOutcome }[] {
    const { winner, phase } = result;
    if (winner === null) return [];
    return SIDES.map((side) => ({
        teamId: result[`${side}_id`],
        opponentId: result[`${otherSide(side)}_id`],
        phase,
        outcome: winner === 'tie' ? 'tie' : winner === side ? 'win' : 'loss',
    }));
}

const pennantRace = (season: number): string => competitionOf({ season, genre: 'pro', isFarm: false, phase: 'regular' });

/** The table at the end of a day, in the latest season that had a result by then. */
export async function tableOf(view: View, date: string): Promise<Omit<DayHistory, 'starters'>> {
    const played = view.finals.where('sequence', '<=', gameOrdersOfDay(date).last);
    const latest = await played
        .where((row) => row.between('competition', pennantRace(1000), pennantRace(9999)))
        .select('season')
        .orderBy('competition', 'desc')
        .limit(1)
        .executeTakeFirst();
    if (!latest) return { season: null, standings: [] };

    const results = await played
        .where('competition', '=', pennantRace(latest.season))
        .select(['away_id', 'home_id', 'winner', 'phase'])
        .execute();
    const byTeam = groupBy(results.flatMap(outcomesOf), ({ teamId }) => teamId);
    const standings = standingsOf((teamId) => tallyOf(byTeam.get(teamId)?.map(({ outcome }) => outcome) ?? []));
    return { season: latest.season, standings };
}

/** The season lines of the probable starters in the day's games that have not begun. */
export async function startersOf(view: View, date: string): Promise<DayHistory['starters']> {
    const rows = await view.db.selectFrom('game_days').select('game_id').where('date', '=', date).execute();
    const { value: listings } = await view.games.listings(rows.map(({ game_id }) => game_id).sort(), view.delay);
    const starters: DayHistory['starters'] = [];
    for (const { game } of listings) {
        const playerIds = Object.values(game.probableStarters);
        if (!isUpcoming(game) || !playerIds.some(Boolean)) continue;
        const { value: state } = await view.games.state(game.id, view.delay);
        const participants = participantsOf(state.scored).filter(({ playerId }) => playerIds.includes(playerId));
        const lines = await view.remember(['starters', game.id, state.revision], () =>
            historyOf(view, state, 'season', participants)
        );
        for (const { playerId, key, values, partial } of lines) {
            if (key === 'pitching')
                starters.push({ gameId: game.id, playerId, values: partial?.games === 0 ? {} : values, partial });
        }
    }
    return starters;
}
