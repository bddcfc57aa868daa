import { findClub } from '../clubs';
import { playerIn, teamOn } from '../games';
import type { Alert } from '../schemas/alert.schema';
import type { Player } from '../schemas/basics.schema';
import type { ScoredGame } from '../schemas/document.schema';
import { SIDES } from '../vocabulary';
import { alertCausesOf } from './alertCauses';
import type { AlertCause, GameNews } from './gameNews';
import { NOTIF_KEYS } from './items';

/** The notification items that a cause belongs to. The caller drops names that are no item, such as a farm game's runs. */
function audiencesOf(
    scored: ScoredGame,
    { kind, audience }: AlertCause,
    players: Player[]
): { name: string; teamId: string | null }[] {
    const { genre, isFarm } = scored.game;
    if (genre === 'mlb') return players[0]?.isJapanese ? [{ name: `mlb_${kind}`, teamId: null }] : [];
    return (audience ? [audience] : SIDES).flatMap((each): { name: string; teamId: string | null }[] => {
        const team = teamOn(scored, each);
        if (genre === 'national') return team.isJapan ? [{ name: `national_${kind}`, teamId: null }] : [];
        const club = findClub(team.clubId ?? team.id);
        return club ? [{ name: `fav_${kind}${isFarm ? '_farm' : ''}`, teamId: club.id }] : [];
    });
}

/** How the id of each of a game's alerts begins. */
export const alertIdPrefixOf = (gameId: string): string => `${gameId}@`;

export function gameAlertsOf(news: GameNews): Alert[] {
    const { scored } = news;
    const { id: gameId, isReplay, startTime, date } = scored.game;
    // A replay keeps its id from one showing to the next, and so does a game that is moved to another day.
    const showing = alertIdPrefixOf(gameId) + (isReplay ? startTime : date);
    const teams = { away: teamOn(scored, 'away'), home: teamOn(scored, 'home') };
    const previousGame = isReplay && news.previousGame?.startTime !== startTime ? null : news.previousGame;
    return [...alertCausesOf({ ...news, previousGame })].flatMap((cause) => {
        const { kind: _kind, audience: _audience, mark, playerIds = [], ...scene } = cause;
        const players = playerIds.flatMap((id) => playerIn(scored, id) ?? []);
        return audiencesOf(scored, cause, players).flatMap(({ name, teamId }) => {
            const key = NOTIF_KEYS.find((each) => each === name);
            return key
                ? [{ id: [showing, key, teamId, mark].join(':'), key, teamId, gameId, scene: { ...scene, teams, players } }]
                : [];
        });
    });
}
