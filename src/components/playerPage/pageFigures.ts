import {
    competitionOf,
    groupBy,
    isUnderWay,
    playerIn,
    settingOf,
    sumFigures,
    type Figures,
    type PlayerGame,
    type PlayerPage,
    type ScoredGame,
    type SeasonRow,
    type StatLine,
    type StatRole,
} from '@/domain';

/** His main role first. A pitcher who never came to the plate is no batter. */
export function rolesIn({ player, seasons }: PlayerPage): StatRole[] {
    const faced = (role: StatRole): number =>
        seasons.reduce(
            (sum, { values, ...row }) =>
                sum + (row.role === role && row.teamId ? (values.pa ?? values.ab ?? values.bf ?? values.outs ?? 0) : 0),
            0
        );
    if (!seasons.some(({ role }) => role === 'pitching'))
        return [seasons.length === 0 && player.position === 'P' ? 'pitching' : 'batting'];
    if (faced('batting') === 0) return ['pitching'];
    return faced('batting') > faced('pitching') ? ['batting', 'pitching'] : ['pitching', 'batting'];
}

/** The rows of the chosen competition: one for each club, then their total if there are several. */
export const chosenRows = ({ seasons, competition }: PlayerPage, role: StatRole): SeasonRow[] =>
    seasons.filter((row) => row.competition === competition && row.role === role);

/** Each season's first competition, which is its regular season if he played in one. */
export const mainCompetitions = ({ seasons }: PlayerPage): SeasonRow[] =>
    seasons.filter((row, index) => seasons[index - 1]?.season !== row.season);

/** The sums of his games by group, in the order that the groups first come. */
export const sumsBy = (games: PlayerGame[], groupOf: (game: PlayerGame) => string): [string, Figures][] =>
    [...groupBy(games, groupOf)].map(([group, its]) => [group, sumFigures(its)]);

/** The chosen season from his line in today's game, if that game belongs to it and is not yet among the stored ones. */
export function withToday(page: PlayerPage, role: StatRole, scored: ScoredGame, line: StatLine | undefined): SeasonRow | undefined {
    const { game, lineup } = scored;
    const competition = competitionOf(game);
    const isStored = !isUnderWay(game) && page.games.some(({ gameId }) => gameId === game.id);
    if (!line || isStored || competition !== page.competition) return undefined;
    const { playerId, values, provisional, era, partial } = line;
    const starts = chosenRows(page, role).at(-1)?.starts ?? null;
    const hasStarted =
        isUnderWay(game) && lineup.some((each) => each.playerId === playerId && each.isStarter && each.positions[0] === 'P');
    return {
        ...settingOf(competition),
        ...{ competition, role, values, provisional, era, partial },
        teamId: playerIn(scored, playerId)?.teamId ?? null,
        starts: starts === null ? null : starts + Number(hasStarted),
    };
}
