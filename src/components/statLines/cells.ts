import { figureIn, NO_FIGURE, type FigureName, type Figures } from '@/domain';

/** Starts are counted from lineups, and so are no part of a line's counts. */
export type ShownFigure = FigureName | 'starts';
export type ShownLine = Figures & { starts?: number | null };

export const cellOf = (name: ShownFigure, line: ShownLine | undefined): string =>
    name === 'starts' ? String(line?.starts ?? NO_FIGURE) : figureIn(name, line);

export const cellsOf = (columns: readonly ShownFigure[], line: ShownLine | undefined): string[] =>
    columns.map((name) => cellOf(name, line));
