import { japanDate, japanMidnight, type GameUpdate, type Report } from '@/domain';
import type { FileContents, SourceFile } from '../source';
import { HEADER_VERSIONS, headerOf, isKnownKind, versionAt } from './header';
import { npbId } from './people';
import { readRows, type Row } from './table';

// prettier-ignore
export const SCHEDULE_COLUMNS = [
    'game_id', 'game_kind_id', 'game_date', 'round', 'game_state', 'stadium_name_short', 'last_updated',
    'home_team_id', 'home_team_short_name', 'home_score', 'away_team_id', 'away_team_short_name', 'away_score',
] as const;
type ScheduleRow = Row<(typeof SCHEDULE_COLUMNS)[number] | 'time_jpn'>;

/** By `game_state`. */
const REPORTS: Record<number, Report | undefined> = {
    0: { status: 'scheduled' },
    // Under way when the file was made. Its score is not kept up, so it waits for a later file.
    1: { status: 'scheduled' },
    2: { status: 'final', called: false },
    3: { status: 'cancelled', note: { en: 'No game', ja: 'ノーゲーム' } },
    4: { status: 'postponed' },
    5: { status: 'final', called: true },
};
const MOST_RUNS = 999;

export function readSchedule({ text }: SourceFile): FileContents {
    const remarks: string[] = [];
    const games = readRows(text, SCHEDULE_COLUMNS, ['time_jpn']).flatMap((row) => updatesOf(row, remarks));
    const untimed = games.filter(({ header }) => header?.startTime === null).length;
    if (untimed > 0) remarks.push(`it gives no start time for ${untimed} of its games; any that is stored stays`);
    return { games, roster: [], remarks };
}

/** A spreadsheet may cut `game_date` to its day. The clock time is also in `time_jpn`, as 1800. */
function startIn(row: ScheduleRow): number {
    const start = row.instant('game_date') ?? row.refuse('game_date', 'the start');
    const [, hours, minutes] = /^([01]?\d|2[0-3]):?([0-5]\d)(?:\.0+)?$/.exec(row.text('time_jpn')) ?? [];
    const isCut = start === japanMidnight(japanDate(start));
    return isCut && hours ? start + (Number(hours) * 60 + Number(minutes)) * 60_000 : start;
}

function updatesOf(row: ScheduleRow, remarks: string[]): GameUpdate[] {
    const id = npbId(row.requiredNumber('game_id'));
    const [away, home] = [row.number('away_team_id'), row.number('home_team_id')];
    if (!away || !home || away === home) {
        remarks.push(`${id}: left out until its teams are decided`);
        return [];
    }

    const kind = row.requiredNumber('game_kind_id');
    if (!isKnownKind(kind)) remarks.push(`${id}: game_kind_id ${kind} is unknown, so it counts as an exhibition`);
    const header = headerOf({
        kind,
        round: row.number('round'),
        start: startIn(row),
        away: { number: away, name: row.text('away_team_short_name') },
        home: { number: home, name: row.text('home_team_short_name') },
        park: row.text('stadium_name_short'),
    });

    const state = row.number('game_state') ?? 0;
    if (!REPORTS[state]) remarks.push(`${id}: game_state ${state} is unknown, so it is listed with no result`);
    const report = REPORTS[state] ?? { status: 'scheduled' };
    const score = report.status === 'final' ? scoreIn(row) : undefined;
    const result = { id, version: versionAt(row.instant('last_updated')), report: { ...report, score } };
    return header.startTime ? [{ ...result, header }] : [{ id, version: HEADER_VERSIONS.noStart, header }, result];
}

function scoreIn(row: ScheduleRow): Report['score'] {
    const [away, home] = [row.number('away_score', MOST_RUNS), row.number('home_score', MOST_RUNS)];
    return away === undefined || home === undefined ? undefined : { away, home };
}
