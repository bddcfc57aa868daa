import { BASES, battingSide, otherSide, type BySide, type Hand, type Side } from '@/domain';
import type { Line } from './commentary';
import { handIn } from './pitches';
import { batterNumber, FIELDER_NUMBERS, plainText, type PlayColumn, type PlayRow } from './rows';

/** What the rows show of one player. The commentary has his short name, and the columns his number and full name. */
export interface Person {
    number?: number;
    shortName?: string;
    fullName?: string;
    throws?: Hand;
}

/** Everyone who is seen to play for each side. */
export function peopleIn(lines: Line[]): BySide<Person[]> {
    const sheets = { away: new Sheet(), home: new Sheet() };
    const pitchers: Partial<BySide<string>> = {};
    let batter: string | undefined;

    for (const line of lines) {
        if (line.kind === 'starters') Object.assign(pitchers, line.names);
        if (line.kind === 'starters') Object.entries(line.names).forEach(([side, name]) => sheets[side as Side].hear(name));
        if (line.kind === 'lineup') line.batters.forEach(({ name }) => sheets[line.side].hear(name));
        if (!line.at) continue;

        const batting = battingSide(line.at.half);
        const fielding = otherSide(batting);
        if (line.kind === 'half') batter = undefined;
        if (line.kind === 'batter') batter = sheets[batting].hear(line.name);
        for (const change of line.kind === 'changes' ? line.changes : []) {
            sheets[change.role.startsWith('pinch') ? batting : fielding].hear(change.name);
            if (change.role === 'pinch_hitter') batter = change.name;
            if (change.role === 'pitcher' || (change.role === 'fielder' && change.position === 'P'))
                pitchers[fielding] = change.name;
        }

        const { row } = line;
        // A batter who is walked without a pitch has no pitch row.
        if (line.kind === 'pitch' || (line.kind === 'action' && line.award)) {
            sheets[batting].see(batterNumber(row), batter, plainText(row, 'PlayInfo_PlayerName'));
            sheets[fielding].see(row.number('pitcher'), pitchers[fielding], '', handIn(row, 'pitcher_hand'));
        }
        if (line.kind === 'pitch') {
            sheets[fielding].see(row.number('fielder'), plainText(row, 'fielder_name'));
            FIELDER_NUMBERS.forEach((number) => sheets[fielding].list(row, `fielder_${number}`, `fielder_${number}_name`));
            BASES.forEach((base) => sheets[batting].list(row, `on_${base}b`, `on_${base}b_name`));
        }
    }
    return { away: sheets.away.people(), home: sheets.home.people() };
}

/** Gathers the clues to one side's players. */
class Sheet {
    private readonly heard = new Set<string>();
    private readonly seen = new Map<number, Person & { votes: Map<string, number> }>();
    /** The fielders' and runners' columns: a full name, with a number where the source could look one up. */
    private readonly listed = new Map<string, number | undefined>();

    hear(shortName: string): string {
        this.heard.add(shortName);
        return shortName;
    }

    see(number: number | undefined, shortName: string | undefined, fullName = '', throws?: Hand): void {
        if (!number) return;
        const person = this.seen.get(number) ?? { number, votes: new Map<string, number>() };
        if (shortName) person.votes.set(shortName, (person.votes.get(shortName) ?? 0) + 1);
        this.seen.set(number, { ...person, fullName: fullName || person.fullName, throws: throws ?? person.throws });
    }

    list(row: PlayRow, numberColumn: PlayColumn, nameColumn: PlayColumn): void {
        const fullName = plainText(row, nameColumn);
        if (fullName && !this.listed.has(fullName)) this.listed.set(fullName, row.number(numberColumn));
    }

    people(): Person[] {
        const people: Person[] = [...this.seen.values()].map(({ votes, ...person }) => {
            const ownName = person.fullName ?? [...this.listed].find(([, number]) => number === person.number)?.[0];
            // Where the commentary missed a substitution, a player appears under the name of the one he replaced.
            const names = [...votes].sort(([, a], [, b]) => b - a).map(([name]) => name);
            const fitting = names.find((name) => ownName?.replace(' ', '').includes(name));
            const isTaken = (name: string) =>
                [...this.seen.values()].find((other) => other.votes.has(name))?.number !== person.number;
            return { ...person, fullName: ownName, shortName: fitting ?? names.find((name) => !ownName || !isTaken(name)) };
        });
        for (const shortName of this.heard) {
            if (!people.some((person) => person.shortName === shortName)) people.push({ shortName });
        }

        for (const [fullName, number] of this.listed) {
            if (people.some((person) => person.fullName?.replace(' ', '') === fullName)) continue;
            // 森 and 森下 may both play: a full name belongs to the longest short name that begins it.
            const [owner] = people
                .filter((person) => !person.fullName && person.shortName && fullName.startsWith(person.shortName))
                .sort((a, b) => (b.shortName?.length ?? 0) - (a.shortName?.length ?? 0));
            const isNumberFree = !people.some((person) => person.number === number);
            if (owner) Object.assign(owner, { fullName, number: owner.number ?? (isNumberFree ? number : undefined) });
            else if (isNumberFree) people.push({ fullName, number });
        }
        return people;
    }
}
