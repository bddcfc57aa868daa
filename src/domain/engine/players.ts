import { groupBy } from '../lists';
import { fillPlayer } from '../records';
import type { Player } from '../schemas/basics.schema';
import type { GameRecord } from '../schemas/feed.schema';
import type { PlateAppearance } from '../schemas/play.schema';
import { HANDS, type Hand } from '../vocabulary';

/** 田中 将大 becomes 田中将, Shota Tanaka becomes S. Tanaka, and ウーゴ・ソト becomes H.ソト, by his name in English. */
function withLetterMore(name: string, shortName: string, player: Player): string {
    const [letter] = name.replace(shortName, '').trim();
    if (!letter || !name.includes(shortName)) return name;
    if (!/\p{Lo}/u.test(letter)) return `${letter}. ${shortName}`;
    if (name.startsWith(shortName)) return shortName + letter;
    const [initial] = /^\p{Lu}/u.exec(player.name) ?? [];
    return initial ? `${initial}.${shortName}` : name;
}

function tellApart(players: Player[], short: 'shortName' | 'shortNameJa', full: 'name' | 'nameJa'): Player[] {
    const lengthen = (list: Player[], longer: typeof withLetterMore): Player[] => {
        const namesakes = groupBy(list, (player) => player[short]);
        return list.map((player) => {
            const [name, shortName] = [player[full], player[short]];
            return name && shortName && namesakes.get(shortName)?.length !== 1
                ? { ...player, [short]: longer(name, shortName, player) }
                : player;
        });
    };
    return lengthen(lengthen(players, withLetterMore), (name) => name);
}

/** Everyone in the log and the box, with all that the record says of him. */
export function profilesOf(record: GameRecord): Player[] {
    const byId = new Map<string, Player>();
    for (const player of [...(record.players ?? []), ...(record.box?.players ?? [])]) {
        const known = byId.get(player.id);
        byId.set(player.id, known ? fillPlayer(known, player) : player);
    }
    return [...byId.values()];
}

/** The same for the game's document: each with a short name that no other has, and without what only his own page shows. */
export function playersOf(record: GameRecord): Player[] {
    const players = profilesOf(record).map(
        ({ nameKana: _kana, birthDate: _born, hometown: _town, school: _school, ...rest }) => rest
    );
    return tellApart(tellApart(players, 'shortName', 'name'), 'shortNameJa', 'nameJa');
}

/** A player whose hands no record gives has those that he has been seen to use. */
export function withSeenHands(players: Player[], appearances: PlateAppearance[]): Player[] {
    const seen = (hands: (Hand | null)[]): Hand[] => HANDS.filter((hand) => hands.includes(hand));
    return players.map((player) => {
        if (player.bats && player.throws) return player;
        const sides = seen(appearances.map(({ batterId, batSide }) => (batterId === player.id ? batSide : null)));
        const arms = seen(appearances.map(({ pitcherId, pitchHand }) => (pitcherId === player.id ? pitchHand : null)));
        const bats = sides.length > 1 ? 'S' : sides[0];
        return { ...player, bats: player.bats ?? bats ?? null, throws: player.throws ?? arms[0] ?? null };
    });
}
