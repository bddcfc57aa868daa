import { figureOf, type Counts, type FigureName } from '@/domain';

export const cellsOf = (columns: readonly FigureName[], counts: Counts | undefined): string[] =>
    columns.map((name) => figureOf(name, counts));
