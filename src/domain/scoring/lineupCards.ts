import { uniqueById } from '../lists';
import type { HeadedRecord } from '../records';
import type { Player, Team } from '../schemas/basics.schema';
import type { EventOf } from '../schemas/event.schema';
import type { Header } from '../schemas/feed.schema';
import type { SavedTeam } from '../schemas/scorer.schema';
import { SIDES, type BySide, type Position, type Side } from '../vocabulary';
import { writeEntry } from './entries';
import { randomId } from './randomId';
import { isRunsOnly } from './runsOnly';

/** The nine batters, then the pitcher if he does not bat. */
export type LineupCard = { player: Player; position: Position }[];

const USUAL_ORDER: Position[] = ['CF', '2B', 'RF', '1B', 'LF', '3B', 'SS', 'C', 'P'];
const STAND_IN_NAME = /^(#.+|Batter \d|Pitcher)$/;

export const hasName = (player: Player): boolean => !STAND_IN_NAME.test(player.name);
/** One with neither a name nor a number cannot be told from another in his team's next game. */
const isKnown = (player: Player): boolean => hasName(player) || player.number !== null;

type Names = Pick<Player, 'name' | 'shortName' | 'nameJa' | 'shortNameJa'>;

function namesOf(name: string, number: string, slot: number | undefined): Names {
    const words = name.split(' ');
    // A Japanese name begins with the surname.
    if (name) return { name, shortName: (/^\p{Lo}/u.test(name) ? words[0] : words.at(-1)) ?? name };
    if (number) return { name: `#${number}`, shortName: `#${number}` };
    const [en, ja] = slot && slot <= 9 ? [`Batter ${slot}`, `${slot}番打者`] : ['Pitcher', '投手'];
    return { name: en, shortName: en, nameJa: ja, shortNameJa: ja };
}

/** With no name he goes by his number, and with neither by his place in the order. */
export function withName(player: Player, name: string, number: string, slot?: number): Player {
    const names = namesOf(name, number, slot);
    // The server remembers a Japanese name that is merely left out.
    const japanese = player.nameJa && { nameJa: names.name, shortNameJa: names.shortName };
    return { ...player, ...japanese, ...names, number: number || null };
}

export function newPlayer(team: Team, name: string, number: string, slot?: number): Player {
    const isJapanese = team.league === 'national' ? Boolean(team.isJapan) : team.league !== 'mlb';
    const known = { id: `player-${randomId(10)}`, teamId: team.id, bats: null, throws: null, isJapanese };
    return { ...known, ...namesOf(name, number, slot), number: number || null };
}

const lineupIn = (record: HeadedRecord, side: Side): EventOf<'lineup'> | undefined =>
    record.events?.findLast((event): event is EventOf<'lineup'> => event.kind === 'lineup' && event.side === side);

/** A team as one game shows it. */
export function savedTeamOf(record: HeadedRecord, side: Side): SavedTeam {
    const team = record.header[side];
    const lineup = lineupIn(record, side);
    const players = (record.players ?? []).filter(({ teamId }) => teamId === team.id);
    return { team, players, lineup: lineup ? { batters: lineup.batters, pitcherId: lineup.pitcherId } : null };
}

/** One for each team. Of several accounts of a team or a player, the first holds. */
export function mergeSavedTeams(accounts: SavedTeam[]): SavedTeam[] {
    const merged = new Map<string, SavedTeam>();
    for (const { team, players, lineup } of accounts) {
        const first = merged.get(team.id) ?? { team, players: [], lineup: null };
        const others = players.filter((player) => isKnown(player) && !first.players.some(({ id }) => id === player.id));
        merged.set(team.id, { team: first.team, players: [...first.players, ...others], lineup: first.lineup ?? lineup });
    }
    return [...merged.values()];
}

/** The team's saved lineup, with a stand-in wherever it names nobody known. */
export function cardOf({ team, players, lineup }: SavedTeam, { genre }: Header): LineupCard {
    const playerAt = (index: number, playerId?: string): Player =>
        players.find(({ id }) => id === playerId) ?? newPlayer(team, '', '', index + 1);
    const usual = USUAL_ORDER.map((position) => (position === 'P' && genre !== 'highschool' ? 'DH' : position));
    const batters = (lineup?.batters ?? usual.map((position) => ({ position, playerId: undefined }))).map(
        ({ playerId, position }, index) => ({ player: playerAt(index, playerId), position })
    );
    if (batters.some(({ position }) => position === 'P')) return batters;
    const twoWay = batters[lineup?.batters.findIndex(({ playerId }) => playerId === lineup.pitcherId) ?? -1];
    return [...batters, { player: twoWay?.player ?? playerAt(9, lineup?.pitcherId), position: 'P' }];
}

/** Gives a batter a position, and his old one to whoever had it. A designated hitter brings a tenth line, for the pitcher. */
export function withPosition(card: LineupCard, index: number, position: Position, team: Team): LineupCard {
    const old = card[index]?.position ?? position;
    const hasDesignatedHitter = card.length > 9;
    const givesWay = { DH: hasDesignatedHitter ? 'DH' : 'P', P: hasDesignatedHitter ? 'DH' : 'P' }[position as string] ?? position;
    const batters = card.slice(0, 9).map((line, at) => {
        if (at === index) return { ...line, position };
        return line.position === givesWay ? { ...line, position: old } : line;
    });
    if (batters.some((line) => line.position === 'P')) return batters;
    return [...batters, card[9] ?? { player: newPlayer(team, '', ''), position: 'P' }];
}

/** Puts a player on a line. One who already bats changes places with its man, and each keeps his position. */
export function withBatter(card: LineupCard, index: number, player: Player): LineupCard {
    const from = index < 9 ? card.slice(0, 9).findIndex((line) => line.player.id === player.id) : -1;
    return card.map((line, at) => {
        if (at === index) return card[from] ?? { ...line, player };
        return at === from ? (card[index] ?? line) : line;
    });
}

/** Adds players to the game, or replaces them by id. */
export function withPlayers(record: HeadedRecord, players: Player[]): HeadedRecord {
    return { ...record, players: uniqueById([...(record.players ?? []), ...players]) };
}

function withLineup(record: HeadedRecord, side: Side, card: LineupCard, now: string): HeadedRecord {
    const old = lineupIn(record, side);
    const batters = card.slice(0, 9).map(({ player, position }) => ({ playerId: player.id, position }));
    const pitcherId = card.find(({ position }) => position === 'P')?.player.id ?? '';
    const bench = old?.bench?.filter((id) => !card.some(({ player }) => player.id === id));
    const players = card.map(({ player }, index) =>
        isKnown(player) ? player : withName(player, '', '', player.id === pitcherId ? undefined : index + 1)
    );
    const body = { kind: 'lineup', side, batters, pitcherId, ...(bench && { bench }) } as const;
    return writeEntry(withPlayers(record, players), [body], now, old && { entryId: old.id });
}

/** Writes both starting lineups, in place of any that the game has. */
export const withLineups = (record: HeadedRecord, cards: BySide<LineupCard>, now: string): HeadedRecord =>
    SIDES.reduce((written, side) => withLineup(written, side, cards[side], now), record);

export const needsLineups = (record: HeadedRecord): boolean => !isRunsOnly(record) && SIDES.some((side) => !lineupIn(record, side));

/** For teams that were entered the wrong way round. Each keeps its lineup and its substitutes. */
export function withSidesSwapped(record: HeadedRecord): HeadedRecord {
    const { header, events = [] } = record;
    const swapped = events.map((event) =>
        'side' in event ? { ...event, side: SIDES[Number(event.side === 'away')] as Side } : event
    );
    return { ...record, header: { ...header, away: header.home, home: header.away }, events: swapped };
}
