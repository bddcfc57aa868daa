import type { Team } from '@/domain';
import { names } from '@/locales';
import { textWidth } from '@/styles';

/** How a page's cards set out their teams. Widths are in points of unscaled text. */
export interface CardLayout {
    /** Inside the card's padding. */
    width: number;
    /** The teams face each other across the score, and are not one above the other. */
    isFacing: boolean;
}

export const CARD_PADDING = 10;
/** `score` is the room for one figure of runs, with its gap. */
export const FACING = { middle: 72, score: 25, runs: 24, badge: 26, gap: 5 } as const;

const LARGEST_NAME = 15;
const SMALLEST_NAME = 11;
const SMALLEST_FACING_NAME = 12;
const WIDEST_RECORD = 70;
// Widths are rounded to whole pixels, so a name that only just fits may not.
const SLACK = 2;

/** The size at which a name stays on one line. */
export const nameSize = (name: string, room: number): number =>
    Math.max(SMALLEST_NAME, Math.min(LARGEST_NAME, Math.floor((room - SLACK) / textWidth(name, 1))));

/** What is left for a facing team's name, between its badge and its runs. */
export function facingRoom(width: number, runs = 0): number {
    const score = Math.max(FACING.score, textWidth(String(runs), FACING.runs) + FACING.gap);
    return (width - FACING.middle) / 2 - score - FACING.badge - FACING.gap;
}

/** All of a page's cards look alike, so one long name stacks them all. */
export function canFace(teams: Team[], width: number): boolean {
    const room = facingRoom(width);
    return room >= WIDEST_RECORD && teams.every((team) => nameSize(names.team(team), room) >= SMALLEST_FACING_NAME);
}
