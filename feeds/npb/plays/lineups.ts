import { battingSide, FIELD_POSITIONS, type EventBody, type EventOf, type Position, type Side } from '@/domain';
import type { Book } from './book';
import type { Line } from './commentary';
import { resultsOf } from './outcomes';
import { batterNumber, FIELDER_NUMBERS } from './rows';

/** A name at a place in the order, and the row's number for the batter. */
interface Appearance {
    slot: number;
    name: string;
    number?: number;
}

/** A side's plate appearances. A change seldom says where a player bats, but his next plate appearance does. */
export function appearancesOf(lines: Line[], side: Side, firstSlot = 1): Appearance[] {
    const appearances: Appearance[] = [];
    let slot = firstSlot;
    for (const line of lines) {
        if (!line.at || battingSide(line.at.half) !== side) continue;
        if (line.kind === 'half' || line.kind === 'batter') slot = line.slot ?? slot;
        if (line.kind === 'batter') appearances.push({ slot, name: line.name, number: batterNumber(line.row) });
        for (const change of line.kind === 'changes' ? line.changes : []) {
            if (change.role === 'pinch_hitter') appearances.push({ slot, name: change.leaving });
        }
        if ((line.kind === 'pitch' && resultsOf(line).length > 0) || (line.kind === 'action' && line.award)) slot = (slot % 9) + 1;
    }
    return appearances;
}

export function startingLineup({ lines, roster, remarks }: Book, side: Side): EventBody<EventOf<'lineup'>> {
    const announced = lines
        .filter((line) => line.kind === 'lineup')
        .findLast((line) => line.side === side && line.batters.length === 9);
    if (!announced) remarks.push(`the ${side} team's lineup is not given, so it is taken from its first turns at bat`);
    const appearances = appearancesOf(lines, side);
    const inField = lines.find((line) => line.kind === 'pitch' && line.at && battingSide(line.at.half) !== side)?.row;
    const listedAt = (id: string): Position | undefined =>
        FIELD_POSITIONS[
            FIELDER_NUMBERS.findIndex((number) => inField && roster.listed(side, inField, `fielder_${number}_name`) === id)
        ];

    const batters: { playerId: string; position: Position }[] = [];
    for (let slot = 1; slot <= 9; slot++) {
        const appearance = appearances.find((each) => each.slot === slot);
        const { name, position } = announced?.batters[slot - 1] ?? { name: appearance?.name };
        const numbered = roster.numbered(side, appearance?.number);
        const namesakes = roster.named(side, name).sort((a, b) => Number(b === numbered) - Number(a === numbered));
        const playerId =
            [...namesakes, ...roster.nameless(side)].find((id) => !batters.some((batter) => batter.playerId === id)) ?? '';
        batters.push({ playerId, position: position ?? listedAt(playerId) ?? 'DH' });
    }

    const first = roster.numbered(side, inField?.number('pitcher'));
    const named = roster.named(side, lines.find((line) => line.kind === 'starters')?.names[side]);
    const pitcherId =
        batters.find(({ position }) => position === 'P')?.playerId ??
        named.find((id) => id === first) ??
        named[0] ??
        first ??
        roster.nameless(side).at(-1) ??
        '';
    return { kind: 'lineup', side, batters, pitcherId };
}
