import { router } from 'expo-router';
import { shallowEqual } from 'react-redux';
import { oncePer, playersNamedBy, teamIdOf } from '@/domain';
import type { DayDocument, DayHistory, Game, Player, Side, Team, TeamSummary } from '@/domain';

/** All that the list draws. */
export interface ListedDay {
    day: DayDocument;
    history?: DayHistory;
    /** Of the pinned club. */
    summary?: TeamSummary;
}

/** Only the data that one card draws, so that another game's pitch does not redraw it. */
export interface CardData {
    game: Game;
    /** The list's date, which may be later than the game's. */
    date: string;
    teams: Team[];
    players: Player[];
    history?: DayHistory;
}

// A regional day names 600 teams and 1,000 players, and each card needs a few.
const indexOf = oncePer(({ teams, players }: DayDocument) => ({
    teams: new Map(teams.map((team) => [team.id, team])),
    players: new Map(players.map((player) => [player.id, player])),
}));

export const teamsOf = (games: Game[], day: DayDocument): Team[] =>
    games.flatMap((game) => [game.awayTeamId, game.homeTeamId].flatMap((id) => indexOf(day).teams.get(id) ?? []));

export function cardDataOf(game: Game, day: DayDocument, history?: DayHistory): CardData {
    const { players } = indexOf(day);
    return {
        game,
        date: day.date,
        teams: teamsOf([game], day),
        players: playersNamedBy(game).flatMap((id) => players.get(id) ?? []),
        history: game.genre === 'pro' || game.genre === 'mlb' ? history : undefined,
    };
}

export const isSameCard = (a: CardData, b: CardData): boolean =>
    a.game === b.game &&
    a.date === b.date &&
    a.history === b.history &&
    shallowEqual(a.teams, b.teams) &&
    shallowEqual(a.players, b.players);

export const teamListed = ({ game, teams }: Pick<CardData, 'game' | 'teams'>, side: Side): Team | undefined =>
    teams.find(({ id }) => id === teamIdOf(game, side));

export const openGame = ({ id }: Game): void => router.navigate(`/game/${id}`);
