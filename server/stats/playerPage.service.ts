import {
    addDays,
    addFigures,
    byUsage,
    isUnderWay,
    isUpcoming,
    otherSide,
    outcomeFor,
    PHASES,
    playerIn,
    scoreOf,
    valueOf,
    type Figures,
    type Game,
    type PlayerGame,
    type PlayerPage,
    type SeasonRow,
    type StatLine,
    type StatRole,
} from '@/domain';
import {
    BREAKDOWNS,
    byZone,
    closingGaps,
    competitionOf,
    gameOrderOf,
    gamesCovered,
    gapsIn,
    lacksPlays,
    settingOf,
    STAT_ROLES,
    withDecisions,
    type Gap,
} from '@/domain/history';
import { notFound } from '../http';
import { finalsIn, outingsOf, playedBy, teamsOf } from './finals';
import { findPlayer } from './players.service';
import { seasonsIn } from './seasons';
import { sumAppearances, sumLines } from './sums';
import { listingsById, type History, type View } from './view';

type Outings = Awaited<ReturnType<typeof outingsOf>>;

/** A top team's regular season first, and exhibitions last. */
const prominenceOf = ({ phase, isFarm, genre }: SeasonRow): number =>
    PHASES.indexOf(phase) + (isFarm || genre === 'national' ? PHASES.indexOf('allstar') : 0);

async function seasonRowsOf(lines: View['lines'], gaps: Gap[]): Promise<SeasonRow[]> {
    const rows: SeasonRow[] = [];
    for (const role of STAT_ROLES) {
        for (const { competition, teamId, total, byTeam } of await seasonsIn(lines, role, gaps)) {
            const his = byTeam.length > 1 ? [...byTeam, { ...total, teamId: null }] : [{ ...total, teamId }];
            rows.push(...his.map((line) => ({ competition, ...settingOf(competition), role, ...line })));
        }
    }
    return rows.sort((a, b) => b.season - a.season || prominenceOf(a) - prominenceOf(b));
}

/** His latest regular season, unless he has none. */
const usualCompetition = (seasons: SeasonRow[]): string | undefined =>
    (seasons.find(({ phase }) => phase === 'regular') ?? seasons[0])?.competition;

/** One role's games, in order of play. */
function gamesOf(outings: Outings, role: StatRole): PlayerGame[] {
    const ofRole = outings.filter((outing) => outing.role === role);
    let summed: Figures | undefined;
    return ofRole.map((outing, index) => {
        const { row, game, provisional } = outing;
        summed = summed ? addFigures(summed, outing) : outing;
        // The source's ERA starts again with each team and each series.
        const isFirstRun = ofRole
            .slice(0, index)
            .every(
                ({ row: other }) =>
                    other.team_id === row.team_id && (row.phase !== 'postseason' || other.opponent_id === row.opponent_id)
            );
        const era = isFirstRun && row.running_era !== null ? row.running_era / 100 : undefined;
        const season = row.season_line ? (JSON.parse(row.season_line) as Figures) : { ...summed, era };
        const side = row.team_id === game.homeTeamId ? 'home' : 'away';
        return {
            gameId: game.id,
            date: game.date,
            role,
            teamId: row.team_id,
            opponentId: row.opponent_id,
            isHome: side === 'home',
            outcome: outcomeFor(game, side),
            runsFor: scoreOf(game, side),
            runsAgainst: scoreOf(game, otherSide(side)),
            values: withDecisions(outing),
            provisional,
            seasonRate: valueOf(role === 'batting' ? 'avg' : 'era', season),
        };
    });
}

/** The splits that need plays. Those by opponent, month and ground are sums of his games. */
async function splitsOf(history: History, playerId: string, role: StatRole, isShort: boolean): Promise<StatLine[]> {
    const ofPlays = BREAKDOWNS.split.filter((breakdown) => breakdown.role === role && breakdown.circumstance);
    const breakdowns = [...ofPlays, byZone(role)];
    const circumstances = breakdowns.flatMap(({ circumstance }) => circumstance ?? []);
    const [appearances = []] = (await sumAppearances(history.appearances, role, [playerId], circumstances)).values();
    const played = { appearances, lines: await sumLines(history.lines.where('player_id', '=', playerId), role) };
    return breakdowns.flatMap((breakdown) => {
        const scope = breakdown.circumstance === 'cell' ? 'zone' : 'split';
        const partial = isShort || lacksPlays(breakdown, played) ? { games: gamesCovered(breakdown, played.lines) } : undefined;
        return [...breakdown.sumByGroup(played)].map(([group, { values }]) => ({
            playerId,
            scope,
            key: breakdown.prefix + group,
            values,
            partial,
        }));
    });
}

async function pitchMixIn({ pitchTypes }: History, playerId: string): Promise<PlayerPage['pitchMix']> {
    const rows = await pitchTypes
        .where('pitcher_id', '=', playerId)
        .groupBy('pitch_type')
        .select(({ fn }) => [
            'pitch_type as pitchType',
            fn.sum<number>('thrown').as('count'),
            fn.sum<number>('whiffs').as('whiffs'),
            fn.sum<number>('timed').as('timed'),
            fn.sum<number>('speed_sum').as('speedSum'),
            fn.max('top_speed').as('topSpeed'),
        ])
        .execute();
    return rows.sort(byUsage);
}

/** The game that he is in, else his latest final of today, else his next game of today. */
async function todayGameOf(view: View, playerId: string): Promise<Game | undefined> {
    const { today } = view;
    const rows = await view.db
        .selectFrom('game_days')
        .innerJoin('game_players', 'game_players.game_id', 'game_days.game_id')
        .where('player_id', '=', playerId)
        .where('date', 'in', [addDays(today, -1), today])
        .select('game_days.game_id')
        .execute();
    const listings = await listingsById(
        view,
        rows.map(({ game_id }) => game_id)
    );
    const games = [...listings.values()]
        .map(({ game }) => game)
        .filter((game) => !game.isReplay && (game.date === today || game.resumeDates.includes(today) || isUnderWay(game)))
        .sort((a, b) => gameOrderOf(a) - gameOrderOf(b));
    const game = games.findLast(isUnderWay) ?? games.findLast(({ status }) => status === 'final') ?? games.find(isUpcoming);
    if (!game) return undefined;
    // Behind a delay, the game may not name him yet.
    const { value } = await view.games.state(game.id, view.delay);
    return playerIn(value.scored, playerId) && game;
}

/** A competition in which he has no final gives way to his latest regular season. */
async function figuresOf(view: View, playerId: string, asked?: string): Promise<Omit<PlayerPage, 'player' | 'todayGameId'>> {
    const lines = view.lines.where('player_id', '=', playerId);
    const ownTeamIds = (await lines.select('team_id').distinct().execute()).map(({ team_id }) => team_id);
    const finals = await finalsIn(playedBy(view.finals, ownTeamIds).where('competition', 'in', lines.select('competition')));
    const gaps = gapsIn(finals);
    const later = ownTeamIds.flatMap((teamId) => closingGaps(teamId, finals, gaps, view.today));
    const seasons = await seasonRowsOf(lines, [...gaps, ...later]);
    const competition = seasons.some((row) => row.competition === asked) ? asked : usualCompetition(seasons);

    const history = view.narrowed({ competitions: [competition ?? ''] });
    const rows = await history.lines.where('player_id', '=', playerId).selectAll().orderBy('game_order').execute();
    const outings = await outingsOf(view, rows);
    const splits: StatLine[] = [];
    for (const role of STAT_ROLES) {
        const total = seasons.findLast((row) => row.competition === competition && row.role === role);
        if (total) splits.push(...(await splitsOf(history, playerId, role, Boolean(total.partial ?? total.statedOn))));
    }
    const teamIds = new Set([...seasons.map(({ teamId }) => teamId), ...rows.map(({ opponent_id }) => opponent_id)]);
    return {
        teams: (await teamsOf(view, finals)).filter(({ id }) => teamIds.has(id)),
        seasons,
        competition: competition ?? null,
        games: STAT_ROLES.flatMap((role) => gamesOf(outings, role)),
        splits,
        pitchMix: await pitchMixIn(history, playerId),
        credit: outings.at(-1)?.game.credit ?? null,
    };
}

export async function playerPageOf(view: View, playerId: string, competition?: string): Promise<PlayerPage> {
    const found = await findPlayer(view, playerId);
    if (!found) throw notFound(`player ${playerId}`);
    const figures = await view.remember(['player', playerId, competition], () => figuresOf(view, playerId, competition));
    const today = await todayGameOf(view, playerId);
    return {
        player: found.player,
        ...figures,
        competition: figures.competition ?? (today ? competitionOf(today) : null),
        teams: [found.team, ...figures.teams.filter(({ id }) => id !== found.team.id)],
        todayGameId: today?.id ?? null,
    };
}
