import { fillPlayer } from '../records';
import type { Player } from '../schemas/basics.schema';
import type { GameRecord } from '../schemas/feed.schema';

/** 田中 将大 becomes 田中将, and Shota Tanaka becomes S. Tanaka. */
function withLetterMore(name: string, shortName: string): string {
    const [letter] = name.replace(shortName, '').trim();
    if (!letter || !name.includes(shortName)) return name;
    const isJapaneseOrder = name.startsWith(shortName) && /\p{Lo}/u.test(letter);
    return isJapaneseOrder ? shortName + letter : `${letter}. ${shortName}`;
}

function tellApart(players: Player[], short: 'shortName' | 'shortNameJa', full: 'name' | 'nameJa'): Player[] {
    const lengthen = (list: Player[], longer: (name: string, shortName: string) => string): Player[] => {
        const uses = new Map<string | undefined, number>();
        for (const player of list) uses.set(player[short], (uses.get(player[short]) ?? 0) + 1);
        return list.map((player) => {
            const [name, shortName] = [player[full], player[short]];
            return name && shortName && uses.get(shortName) !== 1 ? { ...player, [short]: longer(name, shortName) } : player;
        });
    };
    return lengthen(lengthen(players, withLetterMore), (name) => name);
}

/** Everyone in the log and the box, each with a short name that no other has. */
export function playersOf(record: GameRecord): Player[] {
    const byId = new Map<string, Player>();
    for (const player of [...(record.players ?? []), ...(record.box?.players ?? [])]) {
        const known = byId.get(player.id);
        byId.set(player.id, known ? fillPlayer(known, player) : player);
    }
    return tellApart(tellApart([...byId.values()], 'shortName', 'name'), 'shortNameJa', 'nameJa');
}
