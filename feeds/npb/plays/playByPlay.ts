import {
    groupBy,
    isCalledOff,
    numberEvents,
    SIDES,
    UMPIRE_POSTS,
    type BySide,
    type Details,
    type GameUpdate,
    type Header,
} from '@/domain';
import { FEED_LIMITS } from '@/domain/schemas';
import type { FileContents, SourceFile } from '../../source';
import { HEADER_VERSIONS, headerOf, versionAt } from '../header';
import { npbId } from '../people';
import { readRows } from '../table';
import { Book } from './book';
import { peopleIn, type Person } from './clues';
import { readLine, type Line } from './commentary';
import { GameRoster } from './gameRoster';
import { PLAY_COLUMNS, plainText, type PlayRow } from './rows';
import { writeGame } from './writeGame';

// The longest games have about 700.
const MOST_LINES = 2000;

interface GameRows {
    id: string;
    first: PlayRow;
    header: Header;
    lines: Line[];
    people: BySide<Person[]>;
}

export function readPlayByPlay({ text }: SourceFile): FileContents {
    const byGame = groupBy(readRows(text, PLAY_COLUMNS), (row) => row.requiredNumber('game_id'));
    const games = [...byGame].flatMap(([number, rows]) => gameRowsOf(npbId(number), rows) ?? []);
    borrowNumbers(games);
    const written = games.map(write);
    return { games: written.flatMap(({ updates }) => updates), roster: [], remarks: written.flatMap(({ remarks }) => remarks) };
}

function gameRowsOf(id: string, all: PlayRow[]): GameRows | undefined {
    // The source's joins can repeat a row, and a spreadsheet can sort them.
    const rows = [...new Map(all.map((row) => [row.requiredNumber('play_id'), row]))]
        .sort(([a], [b]) => a - b)
        .map(([, row]) => row);
    const [first] = rows;
    if (!first) return undefined;
    if (rows.length > MOST_LINES) first.refuse('game_id', `a game of at most ${MOST_LINES} lines`);

    const teamOn = (side: 'away' | 'home') => ({
        number: first.requiredNumber(`${side}_team_id`),
        name: first.text(`${side}_team_name`),
    });
    const header = headerOf({
        kind: first.requiredNumber('game_type_id'),
        round: first.number('game_round'),
        start: first.instant('game_date') ?? first.refuse('game_date', 'the start'),
        away: teamOn('away'),
        home: teamOn('home'),
        park: first.text('stadium_name'),
    });
    if (header.away.id === header.home.id) first.refuse('home_team_id', 'another team than the visitor');
    const lines = rows.map(readLine);
    return { id, first, header, lines, people: peopleIn(lines) };
}

/** A substitute who neither bats nor fields a ball may have no number in his game's rows, but one in another game's. */
function borrowNumbers(games: GameRows[]): void {
    const everyone = games.flatMap(({ header, people }) =>
        SIDES.flatMap((side) =>
            people[side].map((person) => ({
                person,
                mates: people[side],
                key: `${header.season} ${header[side].id} ${person.shortName}`,
            }))
        )
    );
    for (const namesakes of groupBy(everyone, ({ key }) => key).values()) {
        const numbered = namesakes.map(({ person }) => person).filter(({ number, shortName }) => number && shortName);
        const [known] = numbered;
        if (!known || numbered.some(({ number }) => number !== known.number)) continue;
        for (const { person, mates } of namesakes) {
            person.fullName ??= numbered.find(({ fullName }) => fullName)?.fullName;
            if (!mates.some(({ number }) => number === known.number)) person.number ??= known.number;
        }
    }
}

/**
 * A file that was cut short has the same `UpdatedAt` as the whole one. So rows that reach the game's end outrank any that do not,
 * then later ones, then more of them.
 */
function versionOf({ state, lines }: Book, first: PlayRow): number {
    const isOver = state.status === 'final' || isCalledOff(state);
    return (isOver ? versionAt(first.instant('UpdatedAt')) * (MOST_LINES + 1) : 0) + lines.length;
}

function write({ id, first, header, lines, people }: GameRows): { updates: GameUpdate[]; remarks: string[] } {
    const book = new Book(header, new GameRoster(id, header, people), lines);
    writeGame(book);
    const named = new Set(JSON.stringify(book.events).split('"'));
    const players = book.roster.players.filter((player) => named.has(player.id));
    if (players.length > FEED_LIMITS.playersPerGame || book.events.length > FEED_LIMITS.eventsPerGame) {
        first.refuse('game_id', `a game of at most ${FEED_LIMITS.playersPerGame} players and ${FEED_LIMITS.eventsPerGame} events`);
    }

    return {
        // The schedule's header is the better one, whichever comes first.
        updates: [
            { id, version: header.startTime ? HEADER_VERSIONS.fromPlays : HEADER_VERSIONS.noStart, header },
            { id, version: versionOf(book, first), details: detailsIn(first), players, events: numberEvents(book.events) },
        ],
        remarks: book.remarks.map((remark) => `${id}: ${remark}`),
    };
}

function detailsIn(row: PlayRow): Details {
    const umpires = UMPIRE_POSTS.map((post) => ({ post, name: { ja: plainText(row, `umpire_${post}`).slice(0, 100) } }));
    // The source writes 0 both for closed doors and for a crowd not counted.
    return {
        umpires: umpires.filter(({ name }) => name.ja && name.ja !== 'None'),
        attendance: row.number('game_attendance', 999_999) || undefined,
    };
}
