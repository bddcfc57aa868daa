import type { GameLink } from '../source';

// A game's own file and a schedule both tell of it. These versions let them come in any order.

const STAGES: Record<GameLink['stage'], number> = { upcoming: 0, under_way: 1e10, over: 2e10 };
const ABOVE_ANY_STAGE = 1e11;
const ABOVE_ANY_TIME = 1e13;

const secondOf = (ms: number): number => Math.max(0, Math.floor(ms / 1000));

/** A schedule does not say how new it is. A later stage of a game outranks an earlier one, and then a later file does. */
export const scheduleVersion = (stage: GameLink['stage'], writtenAt: number): number => STAGES[stage] + secondOf(writtenAt);

/** The game's own file outranks a schedule, even where it does not say when it was made. */
export const liveFeedVersion = (madeAt: number): number => Math.max(madeAt, ABOVE_ANY_STAGE);

/** But a schedule's final score ends a game whose own file stopped short. */
export const finalScoreVersion = (writtenAt: number): number => ABOVE_ANY_TIME + secondOf(writtenAt);
