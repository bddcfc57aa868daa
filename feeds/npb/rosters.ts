import { z } from 'zod';
import type { Hand, Position, RosterEntry } from '@/domain';
import { parseJson, UnreadableFile, type FileContents } from '../source';
import { npbId } from './people';
import { readRows } from './table';

export const ROSTER_COLUMNS = [
    'person_id',
    'season',
    'staff_kind_id',
    'player_jersey_number',
    'position_type_id',
    'announce_date',
] as const;

// The rest are managers and coaches, whose shirts are not the ones that they played in.
const PLAYING_STAFF = [4, 5];
const USUAL_POSITIONS: Record<number, Position | undefined> = { 1: 'P', 2: 'C', 3: 'IF', 4: 'OF' };
const HANDS_BY_CODE: Record<number, Hand | undefined> = { 1: 'L', 2: 'R' };
const SWITCH_HITTER = 3;

const code = z.coerce.number().int().nullable();
const directorySchema = z.array(
    z.object({
        PersonInfoID: z.coerce.number().int().positive(),
        BattingType: code,
        PitchingArm: code,
        StaffKind: code,
        PositionType: code,
        BackNumber: z.coerce.string().max(4).nullable(),
        UpdatedAt: z.iso.datetime({ offset: true }),
    })
);

/** A game's own files name its players, so a roster adds their shirts and usual positions. */
export function readRoster(text: string): FileContents {
    const entries = readRows(text, ROSTER_COLUMNS)
        .filter((row) => PLAYING_STAFF.includes(row.number('staff_kind_id') ?? 0))
        // A player who moved has several rows, of which the latest counts.
        .sort((a, b) => a.text('announce_date').localeCompare(b.text('announce_date'), 'en', { numeric: true }))
        .map((row) => {
            const season = row.number('season', 2200) ?? 0;
            if (season < 1936) row.refuse('season', 'a year');
            return seasonEntry(
                row.requiredNumber('person_id'),
                season,
                row.digits('player_jersey_number'),
                row.number('position_type_id')
            );
        });
    return rosterOf(entries);
}

export const isDirectory = (text: string): boolean => /^\s*\[/.test(text) && text.slice(0, 20_000).includes('"PersonInfoID"');

/** Hands hold for every season; a shirt only for the year in which the directory was made. */
export function readDirectory(text: string): FileContents {
    const entries = parseDirectory(text).flatMap((person): RosterEntry[] => {
        const hands: RosterEntry = {
            id: npbId(person.PersonInfoID),
            bats: person.BattingType === SWITCH_HITTER ? 'S' : HANDS_BY_CODE[person.BattingType ?? 0],
            throws: HANDS_BY_CODE[person.PitchingArm ?? 0],
        };
        if (!PLAYING_STAFF.includes(person.StaffKind ?? 0)) return [hands];
        return [
            hands,
            seasonEntry(
                person.PersonInfoID,
                Number(person.UpdatedAt.slice(0, 4)),
                person.BackNumber || undefined,
                person.PositionType
            ),
        ];
    });
    return rosterOf(entries);
}

function parseDirectory(text: string): z.infer<typeof directorySchema> {
    const { data, error } = directorySchema.safeParse(parseJson(text));
    if (data) return data;
    const { path = [], message } = error.issues[0] ?? {};
    throw new UnreadableFile(`entry ${Number(path[0]) + 1} of the player directory: ${path.slice(1).join('.')}: ${message}`);
}

function seasonEntry(
    person: number,
    season: number,
    shirt: string | undefined,
    positionType: number | null | undefined
): RosterEntry {
    return { id: npbId(person), season, number: shirt, position: USUAL_POSITIONS[positionType ?? 0] };
}

function rosterOf(entries: RosterEntry[]): FileContents {
    const latest = new Map(entries.map((entry) => [`${entry.id} ${entry.season}`, entry]));
    return { games: [], roster: [...latest.values()], remarks: [] };
}
