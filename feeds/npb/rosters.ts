import { z } from 'zod';
import type { Hand, Position, RosterEntry } from '@/domain';
import { dateSchema } from '@/domain/schemas';
import { oneLine, parseJson, UnreadableFile, type FileContents, type SourceFile } from '../source';
import { npbId } from './people';
import { readRows, type Row } from './table';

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
// A career lists schools, companies and clubs. 高知, 高島 and 大阪 are places.
const SCHOOL = /校$|[^・][高大](?![知島阪])/;

const code = z.coerce.number().int().nullable();
const optionalText = z
    .string()
    .transform((value) => oneLine(value).slice(0, 100) || undefined)
    .optional()
    .catch(undefined);
const directorySchema = z.array(
    z.object({
        PersonInfoID: z.coerce.number().int().positive(),
        BattingType: code,
        PitchingArm: code,
        StaffKind: code,
        PositionType: code,
        PlayerNameK: optionalText,
        Birthday: optionalText,
        Hometown: optionalText,
        Career: optionalText,
        BackNumber: z.coerce.string().max(4).nullable(),
        UpdatedAt: z.iso.datetime({ offset: true }),
    })
);

/** The day of a player's latest move, as 20260326, or 0 if he has made none. A spreadsheet may have saved it as 2026/3/26. */
function moveDayIn(row: Row<(typeof ROSTER_COLUMNS)[number]>): number {
    const text = row.decimal('announce_date');
    if (!text) return 0;
    const [, year, month, day] =
        /^(20\d\d)[-/]?(\d\d?)[-/]?(\d\d?)(\.0+)?$/.exec(text) ?? row.refuse('announce_date', 'a day such as 20260326');
    return Number(year) * 10_000 + Number(month) * 100 + Number(day);
}

/** A game's own files name its players, so a roster adds their shirts, usual positions and readings. */
export function readRoster({ text }: SourceFile): FileContents {
    const rows = readRows(text, ROSTER_COLUMNS, ['player_name_kanji'])
        .filter((row) => PLAYING_STAFF.includes(row.number('staff_kind_id') ?? 0))
        // A player who moved has several rows, of which the latest counts.
        .sort((a, b) => moveDayIn(a) - moveDayIn(b));
    // The source files today's roster under past seasons too. Its latest move shows which year the shirts are from.
    const latestMove = Math.floor((rows.map(moveDayIn).at(-1) ?? 0) / 10_000);
    const remarks = new Set<string>();
    const entries = rows.flatMap((row): RosterEntry[] => {
        const season = row.number('season', 2200) ?? 0;
        if (season < 1936) row.refuse('season', 'a year');
        const entry = seasonEntry(
            row.requiredNumber('person_id'),
            season,
            row.digits('player_jersey_number'),
            row.number('position_type_id')
        );
        // Despite its name, this column is in kana.
        const nameKana = row.text('player_name_kanji').slice(0, 100) || undefined;
        if (latestMove <= season) return [{ ...entry, nameKana }];
        remarks.add(`it lists moves of ${latestMove}, so its shirt numbers are not used for ${season}`);
        return [
            { ...entry, nameKana, number: undefined },
            { ...entry, season: latestMove },
        ];
    });
    return { ...rosterOf(entries), remarks: [...remarks] };
}

export const isDirectory = (text: string): boolean => /^\s*\[/.test(text) && text.slice(0, 20_000).includes('"PersonInfoID"');

/** Hands and background hold for every season; a shirt only for the year in which the directory was made. */
export function readDirectory({ text }: SourceFile): FileContents {
    const entries = parseDirectory(text).flatMap((person): RosterEntry[] => {
        const schools = person.Career?.replace(/（.*?）/g, '')
            .split('－')
            .filter((stop) => SCHOOL.test(stop))
            .join('－');
        const lasting: RosterEntry = {
            id: npbId(person.PersonInfoID),
            bats: person.BattingType === SWITCH_HITTER ? 'S' : HANDS_BY_CODE[person.BattingType ?? 0],
            throws: HANDS_BY_CODE[person.PitchingArm ?? 0],
            nameKana: person.PlayerNameK,
            birthDate: dateSchema.safeParse(person.Birthday?.replace(/^(\d{4})(\d\d)/, '$1-$2-')).data,
            hometown: person.Hometown ? { ja: person.Hometown } : undefined,
            school: schools ? { ja: schools } : undefined,
        };
        if (!PLAYING_STAFF.includes(person.StaffKind ?? 0)) return [lasting];
        return [
            lasting,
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
