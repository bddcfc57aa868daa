import { UnreadableFile, type FileContents, type SourceFile } from '../source';
import { BOX_COLUMNS, readBoxLines } from './boxLines';
import { readPlayByPlay } from './plays/playByPlay';
import { PLAY_COLUMNS } from './plays/rows';
import { isDirectory, readDirectory, readRoster, ROSTER_COLUMNS } from './rosters';
import { readSchedule, SCHEDULE_COLUMNS } from './schedule';
import { headingLineOf } from './table';

type Reader = (file: SourceFile) => FileContents;

const TABLES: { columns: readonly string[]; read: Reader }[] = [
    { columns: SCHEDULE_COLUMNS, read: readSchedule },
    { columns: BOX_COLUMNS, read: readBoxLines },
    { columns: PLAY_COLUMNS, read: readPlayByPlay },
    { columns: ROSTER_COLUMNS, read: readRoster },
];

/** A table is known by most of its columns, not by its name, so one that lacks a column is told so. */
export function readerFor({ text }: SourceFile): Reader | undefined {
    if (isDirectory(text)) return readDirectory;
    return TABLES.find(({ columns }) => headingLineOf(text, columns) !== undefined)?.read;
}

export function readFile(file: SourceFile): FileContents {
    const read = readerFor(file);
    if (!read) throw new UnreadableFile('it is not a schedule, box lines, a roster or pitch-by-pitch rows');
    return read(file);
}
