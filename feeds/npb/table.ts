import { CsvError, parse } from 'csv-parse/sync';
import { oneLine, UnreadableFile } from '../source';

// Japan's time where none is given. Spreadsheets save dates with slashes and drop leading zeros.
const INSTANT = /^(\d{4})[-/](\d\d?)[-/](\d\d?)(?:[ T](\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)?)? ?(Z|[+-]\d\d:?\d\d)?$/;
const WHOLE_NUMBER = /^(\d{1,15})(?:\.0+)?$/;

/** One line of a CSV file. A value that is not what its column holds is refused, by line and column. */
export class Row<Column extends string> {
    constructor(
        private readonly cells: string[],
        private readonly places: ReadonlyMap<string, number>,
        readonly line: number
    ) {}

    /** On one line, with plain single spaces. Empty where the cell is. */
    text(column: Column): string {
        return oneLine(this.cells[this.places.get(column) ?? -1] ?? '');
    }

    /** A number as text, with plain digits and a point: a spreadsheet may have saved a decimal comma. */
    decimal(column: Column): string {
        return this.text(column)
            .normalize('NFKC')
            .replace(/,(\d\d?)$/, '.$1');
    }

    number(column: Column, most = Number.MAX_SAFE_INTEGER): number | undefined {
        const text = this.decimal(column);
        if (!text) return undefined;
        const value = Number(WHOLE_NUMBER.exec(text)?.[1]);
        if (Number.isNaN(value)) this.refuse(column, 'a whole number');
        return value <= most ? value : this.refuse(column, `at most ${most}`);
    }

    requiredNumber(column: Column): number {
        return this.number(column) ?? this.refuse(column, 'a whole number');
    }

    /** Digits kept as written, since 0 and 00 are different shirts. */
    digits(column: Column): string | undefined {
        return this.number(column, 999) === undefined ? undefined : this.decimal(column).replace(/\..*/, '').slice(-4);
    }

    /** In epoch milliseconds. */
    instant(column: Column): number | undefined {
        const text = this.text(column);
        if (!text) return undefined;
        const [, year, ...rest] = INSTANT.exec(text) ?? [];
        const [month, day, hour, minute, second] = rest.slice(0, 5).map((part) => (part ?? '0').padStart(2, '0'));
        const instant = Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}${rest[5] ?? '+09:00'}`);
        // Date.parse takes 30 February as a day in March.
        const isRealDay = new Date(`${year}-${month}-${day}`).getUTCDate() === Number(day);
        return isRealDay && instant >= 0 && Number(year) < 2200
            ? instant
            : this.refuse(column, 'a time such as 2024-11-03 18:00:00+09:00');
    }

    refuse(column: Column, expected: string): never {
        const text = this.text(column).slice(0, 40);
        throw new UnreadableFile(`line ${this.line}: ${column} is ${text ? `"${text}"` : 'empty'}, but must be ${expected}`);
    }
}

const LINE_BREAK = /\r\n|\n|\r/;
const MOST_LINES_ABOVE = 20;

/** The line that names most of the columns, counted from 0. A title, notes or Excel's `sep=` may stand above it. */
export function headingLineOf(text: string, columns: readonly string[]): number | undefined {
    const index = topLines(text).findIndex((line) => {
        const words = new Set(line.toLowerCase().split(/\W+/));
        return columns.filter((column) => words.has(column.toLowerCase())).length > columns.length * 0.6;
    });
    return index === -1 ? undefined : index;
}

const topLines = (text: string): string[] => text.slice(0, 20_000).split(LINE_BREAK, MOST_LINES_ABOVE);

/** An optional column that the file lacks reads as empty. */
export function readRows<Column extends string>(
    text: string,
    columns: readonly Column[],
    optional: readonly Column[] = []
): Row<Column>[] {
    if (text.includes('??') && !/\p{sc=Han}/u.test(text)) {
        throw new UnreadableFile('its Japanese was turned into question marks when it was saved; save the original as "CSV UTF-8"');
    }
    const [heading, ...records] = parseRecords(text, headingLineOf(text, columns) ?? 0);
    const names = heading?.cells.map((name) => name.trim().toLowerCase()) ?? [];
    const places = new Map([...columns, ...optional].map((column) => [column, names.indexOf(column.toLowerCase())]));
    const missing = columns.filter((column) => places.get(column) === -1);
    if (missing.length > 0) {
        throw new UnreadableFile(
            `line ${heading?.line ?? 1} lacks the column${missing.length > 1 ? 's' : ''} ${missing.join(', ')}`
        );
    }
    return records.map(({ cells, line }) => {
        if (cells.length < names.length || cells.slice(names.length).some(Boolean)) {
            throw new UnreadableFile(`line ${line} has ${cells.length} values, but there are ${names.length} columns`);
        }
        return new Row(cells, places, line);
    });
}

function parseRecords(text: string, headingLine: number): { cells: string[]; line: number }[] {
    const heading = topLines(text)[headingLine] ?? '';
    try {
        return parse(text.slice(text.indexOf(heading)), {
            delimiter: /[,;\t|]/.exec(heading)?.[0],
            relax_column_count: true,
            record_delimiter: ['\r\n', '\n', '\r'],
        })
            .map((cells, index) => ({ cells, line: headingLine + index + 1 }))
            .filter(({ cells }) => cells.some((cell) => cell.trim()));
    } catch (error) {
        if (error instanceof CsvError) throw new UnreadableFile(`it is not valid CSV: ${oneLine(error.message).slice(0, 200)}`);
        throw error;
    }
}
