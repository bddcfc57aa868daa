import type { Player } from '../schemas/basics.schema';
import { hasName } from './lineupCards';

const unspaced = (name = ''): string => name.normalize('NFKC').replace(/\s/g, '').toLowerCase();

/** The man of the squad whom a typed name means, so that his figures stay together. Another number means another man. */
export function knownAs(squad: Player[], typed: Player): Player | undefined {
    if (!hasName(typed) && typed.number === null) return undefined;
    const matches = squad.filter(
        ({ name, nameJa, number }) =>
            [name, nameJa].map(unspaced).includes(unspaced(typed.name)) && (typed.number ?? number) === number
    );
    return matches.length === 1 ? matches[0] : undefined;
}
