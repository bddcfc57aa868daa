import { countsShown, type Figures } from '../counts';
import type { ScoredGame } from '../schemas/document.schema';
import type { CountName, Counts, Side, StatRole } from '../vocabulary';
import { homeSwingOf, type Play } from './plays';

export interface Performance extends Figures {
    playerId: string;
    side: Side;
    role: StatRole;
}

/** Roughly in bases, so that seven strong innings rank with three hits and a home run. */
const POINTS: Record<StatRole, Counts> = {
    batting: { ab: -0.3, h: 1.3, doubles: 0.8, triples: 1.5, hr: 2, rbi: 1, r: 0.5, bb: 0.6, hbp: 0.6, sb: 0.5 },
    pitching: { outs: 0.5, so: 0.25, h: -0.35, bb: -0.35, r: -1.4, sv: 1 },
};
/** What turning a certain loss into a certain win would be worth: a hit counts for more when the game hangs on it. */
const POINTS_FOR_THE_GAME = 8;
const FEWEST_AT_BATS = 8;

function swingBy({ playerId, side, role }: Performance, plays: Play[]): number {
    const own = plays.filter(
        ({ entry, appearance }) =>
            entry.kind === 'result' && appearance?.[role === 'batting' ? 'batterId' : 'pitcherId'] === playerId
    );
    return own.reduce((sum, play) => sum + homeSwingOf(play), 0) * (side === 'home' ? 1 : -1);
}

const pointsOf = (role: StatRole, values: Counts): number =>
    Object.entries(POINTS[role]).reduce((sum, [name, points]) => sum + points * (values[name as CountName] ?? 0), 0);

/** The best games of either side, the best first. It takes only box lines, and weighs the plays where they are known. */
export function bestPlayers(scored: Pick<ScoredGame, 'batting' | 'pitching'>, plays: Play[], count: number): Performance[] {
    return (['batting', 'pitching'] as const)
        .flatMap((role) => scored[role].map((line): Performance => ({ ...line, role })))
        .map((line) => ({ line, points: pointsOf(line.role, countsShown(line)) + POINTS_FOR_THE_GAME * swingBy(line, plays) }))
        .filter(({ points }) => points > 0)
        .sort((a, b) => b.points - a.points)
        .slice(0, count)
        .map(({ line }) => line);
}

/** A batter is hot at .300 or with two home runs, over enough at-bats to mean it. */
const isHot = ({ ab = 0, h = 0, hr = 0 }: Counts): boolean => ab >= FEWEST_AT_BATS && (h / ab >= 0.3 || hr >= 2);

/** The hottest of some batters' lines over the same few games. */
export const hottestOf = <Line extends { values: Counts }>(lines: Line[], count: number): Line[] =>
    lines
        .filter(({ values }) => isHot(values))
        .sort((a, b) => pointsOf('batting', b.values) - pointsOf('batting', a.values))
        .slice(0, count);
