import { writeSync } from 'node:fs';
import { pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';

const STANDARD_ERROR = 2;

const standardError: DestinationStream = {
    write(line) {
        try {
            writeSync(STANDARD_ERROR, line);
        } catch {
            // The log may be on the disk that is full. pino's own destination would end the process.
        }
    },
};

/** JSON lines. Of an error only these fields are kept: a database driver's others can hold a row's values or a password. */
export function createLogger(level: string, stream: DestinationStream = standardError): Logger {
    const err = ({ name, code, stack }: NodeJS.ErrnoException): object => ({ name, code, stack });
    const formatters = { level: (label: string) => ({ level: label }) };
    return pino({ level, base: undefined, timestamp: stdTimeFunctions.isoTime, formatters, serializers: { err } }, stream);
}
