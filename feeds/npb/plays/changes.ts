import { defense, offense, slotHeldBy, type Position, type Side } from '@/domain';
import type { Book } from './book';
import type { Change, LineOf } from './commentary';
import { appearancesOf } from './lineups';
import { occupiedBases } from './repairs';
import { batterNumber } from './rows';

/** One player's part in a change in the field. */
interface Posting {
    playerId: string;
    position: Position;
    slot?: number;
}

export function writeChanges(book: Book, line: LineOf<'changes'>): void {
    const row = book.pitchAfter(line)?.row;
    const postings: Posting[] = [];
    for (const change of line.changes) {
        if (change.role === 'pinch_hitter' || change.role === 'pinch_runner') {
            const playerId = playerIn(book, book.batting, change, row && batterNumber(row));
            if (playerId) writePinch(book, line, change, playerId);
        } else {
            const position = change.role === 'fielder' ? change.position : 'P';
            const playerId = playerIn(book, book.fielding, change, position === 'P' ? row?.number('pitcher') : undefined);
            if (playerId) postings.push({ playerId, position });
        }
    }
    for (const { playerId, position, slot } of postings.length > 0 ? withSlots(book, postings) : []) {
        const role = position === 'P' ? ({ role: 'pitcher' } as const) : ({ role: 'fielder', position } as const);
        book.write(line, { kind: 'substitution', side: book.fielding, playerId, slot, ...role });
    }
}

/** Picks between namesakes: the one whose id is on the next pitch, else one in the order for a move, or an unused one for an entry. */
function playerIn(book: Book, side: Side, change: Change, number: number | undefined): string | undefined {
    const team = book.state.teams[side];
    const namesakes = book.roster.named(side, change.name);
    const numbered = book.roster.numbered(side, number);
    const fits = (id: string) =>
        change.role === 'fielder' && change.isMove ? slotHeldBy(team, id) : !team.stints.some(({ playerId }) => playerId === id);
    return namesakes.find((id) => id === numbered) ?? namesakes.find(fits) ?? namesakes[0];
}

function writePinch(book: Book, line: LineOf<'changes'>, change: Extract<Change, { leaving: string }>, playerId: string): void {
    const side = book.batting;
    const leaving = book.roster.named(side, change.leaving);
    if (change.role === 'pinch_runner') {
        const bases = occupiedBases(book).filter((base) => leaving.includes(book.state.bases[base]?.playerId ?? ''));
        const base = bases.length === 1 ? bases[0] : change.base;
        book.write(line, { kind: 'substitution', side, role: change.role, playerId, base });
    } else {
        const slots = leaving.map((id) => slotHeldBy(offense(book.state), id));
        const slot = slots.includes(offense(book.state).slot) ? undefined : slots.find(Boolean);
        book.write(line, { kind: 'substitution', side, role: change.role, playerId, slot });
    }
}

/** New fielders take the batting slots of the players who no longer have a position. */
function withSlots(book: Book, told: Posting[]): Posting[] {
    const team = defense(book.state);
    const isPosted = (id: string) => told.some(({ playerId }) => playerId === id);
    const staying = Object.entries(team.fielders).filter(([position]) => !told.some((posting) => posting.position === position));
    const hasPosition = (id: string) => isPosted(id) || staying.some(([, playerId]) => playerId === id);

    const hitterSlot = team.pitcherSlot === null ? team.stints.find(({ positions }) => positions.includes('DH'))?.slot : undefined;
    const hitter = team.order.find(({ slot }) => slot === hitterSlot);
    const losesHitter = told.some(({ playerId, position }) => playerId === hitter?.playerId && position !== 'DH');
    const pitcherBats = team.pitcherSlot !== null || losesHitter;
    const needsPitcher = losesHitter && !told.some(({ position }) => position === 'P');
    const postings: Posting[] = needsPitcher ? [...told, { playerId: team.pitcherId, position: 'P' }] : told;

    const entering = postings.filter(({ playerId, position }) => !slotHeldBy(team, playerId) && (position !== 'P' || pitcherBats));
    const open = new Set(
        team.order.filter((stint) => stint !== hitter && !hasPosition(stint.playerId)).map(({ slot }) => slot ?? 0)
    );
    const appearances = appearancesOf(book.ahead, book.fielding, team.slot);
    const slotOfNextAppearance = ({ playerId }: Posting) =>
        appearances.find(({ name }) => name === book.roster.shortNameOf(playerId))?.slot;
    const holderOf = ({ position }: Posting) =>
        position === 'P'
            ? team.pitcherSlot
            : slotHeldBy(team, Object.entries(team.fielders).find(([held]) => held === position)?.[1]);

    for (const clue of [slotOfNextAppearance, holderOf, () => [...open][0]]) {
        for (const posting of entering.filter(({ slot }) => !slot)) {
            const slot = clue(posting);
            if (slot && (open.delete(slot) || (clue === slotOfNextAppearance && slot === hitterSlot))) posting.slot = slot;
        }
    }
    return postings;
}
