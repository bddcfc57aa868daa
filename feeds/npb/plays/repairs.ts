import { BASES, batterOf, defense, offense, slotHeldBy, type Base, type BySide, type Runners } from '@/domain';
import { isSameHalf, type Book } from './book';
import type { Line, Told } from './commentary';
import { batterNumber } from './rows';

// Each brings the game in line with what a row says, and does nothing where the two agree.

export const occupiedBases = ({ state }: Book): Base[] => BASES.filter((base) => state.bases[base]);

export function alignHalf(book: Book, line: Line): void {
    const isInPlace = isSameHalf(book.state, line.at);
    if (!line.at || (isInPlace && book.state.status !== 'final')) return;
    const score = line.kind === 'half' ? line.score : undefined;
    const outs = line.kind === 'batter' ? line.outs : line.row.number('outs_when_up');
    book.mend(line, 'the plays before it do not lead to this half-inning', {
        kind: 'checkpoint',
        ...line.at,
        outs: Math.min(outs ?? 0, 2),
        awayScore: score?.away,
        homeScore: score?.home,
    });
}

export function alignScore(book: Book, line: Line, score: BySide<number> | undefined): void {
    const { away, home } = book.state.teams;
    if (!score || (score.away === away.runs && score.home === home.runs)) return;
    book.mend(line, `the plays give ${away.runs}-${home.runs}, so the score is set to ${score.away}-${score.home}`, {
        kind: 'checkpoint',
        awayScore: score.away,
        homeScore: score.home,
    });
}

/** A third out that no play explains is left to the next half-inning. */
export function alignSituation(book: Book, line: Line, { outs = book.state.outs, bases = occupiedBases(book) }: Told): void {
    if (outs > 2 || !isSameHalf(book.state, line.at) || book.state.status === 'final') return;
    if (outs === book.state.outs && bases.join() === occupiedBases(book).join()) return;
    book.mend(line, 'the plays do not give these outs and runners', {
        kind: 'checkpoint',
        outs,
        runners: runnersOn(book, line, bases),
    });
}

/** Picks the runners: those on base if their number fits, else those on the next pitch's row, and then the latest batters. */
function runnersOn(book: Book, line: Line, bases: Base[]): Runners {
    const team = offense(book.state);
    const known = occupiedBases(book).flatMap((base) => book.state.bases[base]?.playerId ?? []);
    const row = known.length === bases.length ? undefined : book.pitchAfter(line)?.row;
    const listed = bases.map((base) => row && book.roster.listed(book.batting, row, `on_${base}b_name`));
    const latest = [8, 7, 6].map((ahead) => batterOf(team, ahead));
    const likely =
        known.length >= bases.length
            ? known
            : [...latest.filter((id) => !known.includes(id)).slice(0, bases.length - known.length), ...known];
    const spare = likely.filter((id) => !listed.includes(id));
    const ids = listed.map((id, index) => (id && listed.indexOf(id) === index ? id : spare.shift()));
    const on = (base: Base) => ids[bases.indexOf(base)] ?? null;
    return { first: on(1), second: on(2), third: on(3) };
}

export function alignCount(
    book: Book,
    line: Line,
    { balls = book.state.balls, strikes = book.state.strikes }: { balls?: number; strikes?: number }
): void {
    if (balls === book.state.balls && strikes === book.state.strikes) return;
    book.mend(line, `the count before it is set to ${balls}-${strikes}`, { kind: 'checkpoint', balls, strikes });
}

export function alignBatter(book: Book, line: Line, playerId: string | undefined, toldSlot?: number): void {
    const team = offense(book.state);
    if (!playerId || playerId === batterOf(team)) return;
    const ownSlot = slotHeldBy(team, playerId);
    const slot = ownSlot ?? toldSlot ?? team.slot;
    if (slot !== team.slot) book.mend(line, `number ${team.slot} in the order was due up`, { kind: 'checkpoint', slot });
    if (ownSlot) return;
    const role = playerId === team.pitcherId ? 'pitcher' : 'pinch_hitter';
    book.mend(line, 'no line tells of this batter coming in', { kind: 'substitution', side: book.batting, role, playerId, slot });
}

/** The numbers on a pitch's row say who faced whom, though a substitute's can come a pitch before he does. */
export function alignOpponents(book: Book, line: Line): void {
    const isDueLater = (playerId: string): boolean =>
        book.ahead.some(
            (later) =>
                later.kind === 'changes' &&
                isSameHalf(later.at, line.at) &&
                later.changes.some(({ role, name }) => role !== 'fielder' && name === book.roster.shortNameOf(playerId))
        );
    const batterId = book.roster.numbered(book.batting, batterNumber(line.row));
    if (batterId && batterId !== batterOf(offense(book.state)) && !isDueLater(batterId)) alignBatter(book, line, batterId);

    const playerId = book.roster.numbered(book.fielding, line.row.number('pitcher'));
    if (!playerId || playerId === defense(book.state).pitcherId || isDueLater(playerId)) return;
    book.mend(line, 'no line tells of this pitcher coming in', {
        kind: 'substitution',
        side: book.fielding,
        role: 'pitcher',
        playerId,
    });
}
