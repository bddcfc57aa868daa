import { SIDES, type BySide, type Header, type Player, type Side } from '@/domain';
import { npbId, playerOf } from '../people';
import type { Person } from './clues';
import { plainText, type PlayColumn, type PlayRow } from './rows';

interface Member extends Person {
    side: Side;
    player: Player;
}

/** Stand-ins for a whole lineup and its pitcher, for when no row names them. */
const NAMELESS: Person[] = Array.from({ length: 10 }, () => ({}));

/** Finds a game's players by what the commentary or the columns call them. */
export class GameRoster {
    private readonly members: Member[] = [];

    constructor(gameId: string, header: Header, people: BySide<Person[]>) {
        for (const side of SIDES) {
            for (const person of [...people[side], ...NAMELESS]) {
                const { number, fullName, shortName, throws = null } = person;
                // A player whose number no row gives has an id in this game only.
                const hasOwnNumber = number && !this.members.some((member) => member.number === number);
                const id = hasOwnNumber ? npbId(number) : `${gameId}-p${this.members.length + 1}`;
                const player = { ...playerOf(id, header[side].id, fullName ?? shortName ?? '不明', shortName), throws };
                this.members.push({ ...person, side, player });
            }
        }
    }

    get players(): Player[] {
        return this.members.map(({ player }) => player);
    }

    /** Usually one, since the commentary adds a letter to a shared surname. */
    named(side: Side, shortName: string | undefined): string[] {
        return shortName ? this.idsOf(side, (member) => member.shortName === shortName) : [];
    }

    numbered(side: Side, number: number | undefined): string | undefined {
        return number ? this.idsOf(side, (member) => member.number === number)[0] : undefined;
    }

    /** By the full name in a fielder's or a runner's column. */
    listed(side: Side, row: PlayRow, column: PlayColumn): string | undefined {
        const fullName = plainText(row, column);
        return this.idsOf(side, (member) => member.fullName?.replace(' ', '') === fullName)[0];
    }

    nameless(side: Side): string[] {
        return this.idsOf(side, ({ number, shortName, fullName }) => !number && !shortName && !fullName);
    }

    shortNameOf(id: string): string {
        return this.members.find(({ player }) => player.id === id)?.player.shortName ?? '';
    }

    private idsOf(side: Side, fits: (member: Member) => boolean): string[] {
        return this.members.filter((member) => member.side === side && fits(member)).map(({ player }) => player.id);
    }
}
