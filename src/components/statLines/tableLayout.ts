import { sumOf } from '@/domain';

/** The space between columns, the roomiest first. */
const GUTTERS = [12, 10, 8, 6] as const;
const NARROWEST_TEXT = 20;
/** How much wider each column of a table that fits may get. */
const MOST_PADDING = 12;
const DIGIT = 8;
const NARROW_HEADING_LETTER = 7.5;
const WIDE_HEADING_LETTER = 11;
/** However large the text, the names leave this much of the width to the figures. */
const FIGURES_SHARE = 0.45;

export interface TableLayout {
    headingWidth: number;
    columnWidths: number[];
    /** The scroll offsets at which a column begins right beside the names. A table that fits has only 0. */
    stops: number[];
}

interface TableContent {
    headings: string[];
    rows: string[][];
    minHeadingWidth: number;
    /** How many columns should be in view at first. They move closer together for it, if that is enough. */
    essentialColumns?: number;
}

const headingWidthOf = (text: string): number =>
    sumOf([...text].map((letter) => (letter > '\u2e7f' ? WIDE_HEADING_LETTER : NARROW_HEADING_LETTER)));

/** Sizes the columns to their text, and gives the names what is left by the columns that fit whole, so no figure is cut in two. */
export function layOutTable(content: TableContent, width: number, fontScale: number): TableLayout {
    const { headings, rows, minHeadingWidth, essentialColumns = 0 } = content;
    const texts = headings.map((heading, column) =>
        Math.max(NARROWEST_TEXT, headingWidthOf(heading), ...rows.map((cells) => (cells[column]?.length ?? 0) * DIGIT))
    );
    const widthsWith = (gutter: number): number[] => texts.map((text) => Math.ceil((text + gutter) * fontScale));
    const room = Math.max(width - minHeadingWidth * fontScale, width * FIGURES_SHARE);
    const needed =
        GUTTERS.map(widthsWith).find((widths) => sumOf(widths.slice(0, essentialColumns)) <= room) ?? widthsWith(GUTTERS[0]);
    const padding = Math.max(0, Math.min(MOST_PADDING, Math.floor((room - sumOf(needed)) / needed.length / 2)));
    const columnWidths = needed.map((columnWidth) => columnWidth + padding);
    const edges = columnWidths.map((_, column) => sumOf(columnWidths.slice(0, column + 1)));
    const fitsWidest = edges.find((edge) => edge >= Math.max(...columnWidths)) ?? 0;
    const shown = Math.max(fitsWidest, edges.findLast((edge) => edge <= room) ?? 0);
    const hidden = sumOf(columnWidths) - shown;
    const stops = [0, ...edges.slice(0, edges.findIndex((edge) => edge >= hidden) + 1)];
    return { headingWidth: width - shown, columnWidths, stops: hidden > 0 ? stops : [0] };
}

/** Where "More" goes from an offset: on by the columns in view, and from the end back to the start. */
export function nextStop({ stops, headingWidth }: TableLayout, width: number, offset: number): number {
    const ahead = stops.filter((stop) => stop > offset + 1);
    return ahead.findLast((stop) => stop <= offset + width - headingWidth + 1) ?? ahead[0] ?? 0;
}
