import isEqual from 'fast-deep-equal';
import { groupBy, uniqueById } from './lists';
import type { Player } from './schemas/basics.schema';
import type { EventBody, GameEvent } from './schemas/event.schema';
import type { Box, GameRecord, GameUpdate, Header, RosterEntry } from './schemas/feed.schema';

/** A record that can be scored and listed. */
export type HeadedRecord = GameRecord & { header: Header };

/** The parts of a record that an update replaces whole. The log can also change event by event. */
const WHOLE_PARTS = ['header', 'details', 'players', 'report', 'box', 'before'] as const;

export const hasHeader = (record: GameRecord): record is HeadedRecord => record.header !== undefined;

export const inOrderOfPlay = (events: GameEvent[]): GameEvent[] =>
    [...events].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));

/** Ids and places for a log that is only ever added to. */
export const numberEvents = (bodies: EventBody[]): GameEvent[] =>
    bodies.map((body, index) => ({ id: `e${index + 1}`, order: index + 1, ...body }));

const resumesPlay = (event: GameEvent): boolean =>
    event.kind === 'status' ? event.status === 'live' : ['pitch', 'call', 'result', 'running'].includes(event.kind);

/** A report of a suspension or a postponement holds only until play goes on. */
const isHalted = ({ report }: GameRecord): boolean => report?.status === 'suspended' || report?.status === 'postponed';

/** Whether the log has gone on since the report, and not merely been corrected. */
function hasPlayedOn({ report, events: before = [] }: GameRecord, after: GameEvent[] = []): boolean {
    const [last, latest] = [before.findLast(resumesPlay), after.findLast(resumesPlay)];
    if (!latest) return false;
    // A suspended game's log that comes for the first time holds the plays from before the suspension.
    if (!last) return before.length > 0 || report?.status === 'postponed';
    return latest.order > last.order && !before.some(({ id }) => id === latest.id);
}

/** Lines that are added replace those of the same players, and the rest stay. */
function mergeBoxes(stored: Box | undefined, added: Box): Box {
    const lines = new Map([...(stored?.lines ?? []), ...added.lines].map((line) => [`${line.playerId} ${line.side}`, line]));
    return {
        players: uniqueById([...(stored?.players ?? []), ...added.players]),
        lines: [...lines.values()].sort((a, b) => (a.pitchingOrder ?? 0) - (b.pitchingOrder ?? 0)),
    };
}

export function mergeUpdate(record: GameRecord, update: GameUpdate): GameRecord {
    const merged = { ...record };
    for (const part of WHOLE_PARTS) if (update[part]) Object.assign(merged, { [part]: update[part] });
    if (update.putBox) merged.box = mergeBoxes(merged.box, update.putBox);
    if (update.events ?? update.put ?? update.withdraw) {
        const sent = [...(update.events ?? record.events ?? []), ...(update.put ?? [])];
        const byId = new Map(sent.map((event) => [event.id, event]));
        for (const id of update.withdraw ?? []) byId.delete(id);
        merged.events = inOrderOfPlay([...byId.values()]);
    }
    // A report has no place in the log, so only here is it known that play came after it.
    if (!update.report && record.report && isHalted(record) && hasPlayedOn(record, merged.events)) {
        const { note: _note, ...report } = record.report;
        merged.report = { ...report, status: 'live' };
    }
    return merged;
}

/** Each game's updates merged in the order given, without the games that have no header. */
export const recordsOf = (updates: GameUpdate[]): HeadedRecord[] =>
    [...groupBy(updates, ({ id }) => id)].map(([id, its]) => its.reduce<GameRecord>(mergeUpdate, { id })).filter(hasHeader);

/** The least update that turns one record into the other, or null if they are the same. */
export function changeBetween(before: GameRecord, after: GameRecord): GameUpdate | null {
    const change: GameUpdate = { id: after.id };
    for (const part of WHOLE_PARTS) if (!isEqual(before[part], after[part])) Object.assign(change, { [part]: after[part] });

    const gone = new Map(before.events?.map((event) => [event.id, event]));
    const put = (after.events ?? []).filter((event) => !isEqual(gone.get(event.id), event));
    for (const { id } of after.events ?? []) gone.delete(id);
    if (put.length > 0) change.put = put;
    if (gone.size > 0) change.withdraw = [...gone.keys()];
    // The report is repeated, or `mergeUpdate` would take the new plays for a resumption.
    if (change.put && isHalted(after)) change.report = after.report;
    return Object.keys(change).length > 1 ? change : null;
}

/** `player`, with whatever it leaves unknown taken from `other`. */
export function fillPlayer(player: Player, other: Partial<Player>): Player {
    const known = Object.entries(player).filter(([field, value]) => value !== null || other[field as keyof Player] == null);
    return { ...other, ...Object.fromEntries(known) } as Player;
}

/** Fills in players from the roster: the game's own log and box come first, then its season's entry, then the one for all seasons. */
export function withRoster<Record extends GameRecord>(record: Record, roster: RosterEntry[]): Record {
    const withBox = (player: Player): Player => fillPlayer(player, record.box?.players.find(({ id }) => id === player.id) ?? {});
    const fill = (player: Player): Player =>
        [record.header?.season, undefined]
            .flatMap((season) => roster.filter((entry) => entry.id === player.id && entry.season === season))
            .reduce((filled: Player, { season: _season, ...entry }) => fillPlayer(filled, entry), player);
    return {
        ...record,
        ...(record.players && { players: record.players.map(withBox).map(fill) }),
        ...(record.box && { box: { ...record.box, players: record.box.players.map(fill) } }),
    };
}
