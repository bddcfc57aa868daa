import { FIELD_POSITIONS } from '@/domain';
import type { Base, BattedBall, FieldPosition, RunnerMove } from '@/domain';
import type { PlayEvent, RunnerRow } from './liveFeed';
import { codeTable, idOf, idOrNull, oneOf } from './values';

/** All that one runner did on one play, which the file may spread over several rows. */
export interface Trip {
    playerId: string;
    move: RunnerMove;
}

const baseOf = codeTable<Base>({ '1B': 1, '2B': 2, '3B': 3 });
const destinationOf = codeTable<Base | 4>({ '1B': 1, '2B': 2, '3B': 3, '4B': 4, score: 4 });

// Catcher's interference and obstruction are errors too.
const ERROR_CREDIT = /error|^c_catcher_interf$|^f_interference$/;

const misplayOfCredit = codeTable<BattedBall['misplay']>({
    f_throwing_error: 'throw',
    f_error_dropped_ball: 'drop',
});

const FIELDER_NAMES = [
    'pitcher',
    'catcher',
    'first base',
    'second base',
    'third base',
    'shortstop',
    'left field',
    'center field',
    'right field',
];

/** A runner who merely takes an extra base on the play carries its event type too, with a reason of `r_adv_…`. */
function isCredited({ details: { eventType, movementReason } }: RunnerRow, feat: string): boolean {
    return movementReason?.startsWith('r_adv') ? false : [movementReason, eventType].some((code) => code?.includes(feat));
}

function tripOf(playerId: string, rows: RunnerRow[]): Trip | undefined {
    const from = Math.min(...rows.map(({ movement }) => baseOf(movement.start) ?? 0)) as RunnerMove['from'];
    const furthest = Math.max(...rows.map(({ movement }) => destinationOf(movement.end) ?? 0)) as 0 | Base | 4;
    const to = rows.some(({ movement }) => movement.isOut) ? 'out' : furthest;
    const caught = rows.some((row) => isCredited(row, 'caught_stealing'));
    if (to === 0 || (to === from && !caught)) return undefined;
    const steals = rows.filter(
        (row) => !row.movement.isOut && row.movement.start !== row.movement.end && isCredited(row, 'stolen_base')
    ).length;
    const run = to === 4 ? rows.find(({ movement }) => destinationOf(movement.end) === 4)?.details : undefined;
    const scoring = run && { earned: run.earned ?? undefined, chargedTo: idOrNull(run.responsiblePitcher) ?? undefined };
    return { playerId, move: { from, to, steals: Math.min(steals, 3), caught, ...scoring } };
}

export function tripsOf(rows: RunnerRow[]): Trip[] {
    const playerIds = new Set(rows.map(({ details }) => idOf(details.runner)));
    const rowsOf = (playerId: string): RunnerRow[] => rows.filter(({ details }) => idOf(details.runner) === playerId);
    return [...playerIds].flatMap((playerId) => tripOf(playerId, rowsOf(playerId)) ?? []);
}

/** One error that moves several runners is credited on each of their rows. */
export function errorsOf(rows: RunnerRow[]): (FieldPosition | null)[] {
    const credits = rows.flatMap((row) => row.credits ?? []).filter(({ credit }) => ERROR_CREDIT.test(credit ?? ''));
    const distinct = new Map(credits.map(({ credit, position }) => [`${credit} ${position?.abbreviation}`, position]));
    return [...distinct.values()].map((position) => oneOf(FIELD_POSITIONS, position?.abbreviation) ?? null);
}

/** Who handled the ball on a play's outs, in order. Each out has its own credits, so a double play's pivot is listed twice. */
export function fieldersOf(rows: RunnerRow[]): FieldPosition[] {
    return rows
        .filter(({ movement }) => movement.isOut)
        .sort((a, b) => (a.movement.outNumber ?? 0) - (b.movement.outNumber ?? 0))
        .flatMap(({ credits }) => credits ?? [])
        .filter(({ credit }) => credit === 'f_assist' || credit === 'f_putout')
        .flatMap(({ position }) => oneOf(FIELD_POSITIONS, position?.abbreviation) ?? [])
        .filter((position, index, all) => position !== all[index - 1]);
}

/** The kind of error on which the batter reached. A plain fielding error could be any of several. */
export function misplayOf(rows: RunnerRow[]): BattedBall['misplay'] {
    const credits = rows.find(({ movement }) => !movement.start && movement.end)?.credits ?? [];
    return misplayOfCredit(credits.find(({ credit }) => ERROR_CREDIT.test(credit ?? ''))?.credit);
}

/** A dropped foul fly moves nobody, so it has no row: its fielder is named only by the event. */
export function fielderBlamedBy({ position, details }: PlayEvent): FieldPosition | null {
    const named = FIELDER_NAMES.findIndex((name) => details.description?.includes(`error by ${name}`));
    return FIELD_POSITIONS[named] ?? oneOf(FIELD_POSITIONS, position?.abbreviation) ?? null;
}
