import { Presets, SingleBar } from 'cli-progress';

export interface Output {
    say(line: string): void;
    warn(line: string): void;
}

export interface Progress extends Output {
    advance(): void;
    stop(): void;
}

/** File names and feeds' text could otherwise move the cursor, recolour the screen or reorder a line. */
export const printable = (text: string): string => text.replace(/[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu, '\uFFFD');

export const terminal: Output = {
    say: (line) => console.log(printable(line)),
    warn: (line) => console.error(printable(line)),
};

export const counted = (count: number, noun: string): string => `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/** A bar under the lines on a terminal, and the lines alone anywhere else. */
export function startProgress(total: number, unit: string): Progress {
    if (!process.stderr.isTTY) return { ...terminal, advance: () => {}, stop: () => {} };
    const format = `{bar} {value}/{total} ${unit}, {eta_formatted} left`;
    const bar = new SingleBar({ format, clearOnComplete: true, linewrap: true, forceRedraw: true }, Presets.shades_classic);
    bar.start(total, 0);
    const aboveBar = (write: Output['say']) => (line: string) => {
        process.stderr.clearLine(0);
        process.stderr.cursorTo(0);
        write(line);
        bar.render();
    };
    return { say: aboveBar(terminal.say), warn: aboveBar(terminal.warn), advance: () => bar.increment(), stop: () => bar.stop() };
}
