import { CLUBS, farmDistrictOf, findClub, type League, type Team } from '@/domain';
import { npbId } from './people';

type SelectRow = [number: number, league: League, name: string, nameJa: string, letter: string, color: string];

const ALL_STARS: SelectRow[] = [
    [15, 'pro_pacific', 'All Pacific', '全パ', 'PL', '#3AA5DC'],
    [16, 'pro_central', 'All Central', '全セ', 'CL', '#15934B'],
    [18, 'farm_west', 'All Western', '全ウ', 'WL', '#B3402E'],
    [19, 'farm_east', 'All Eastern', '全イ', 'EL', '#2E5AB3'],
];
const NEUTRAL_COLOR = '#64748B';

/** A team as a file's row gives it. */
export interface ListedTeam {
    number: number;
    name: string;
}

/** Goes by the number first, since some rows call a known team "undecided". */
export function teamOf({ number, name: sourceName }: ListedTeam, season: number): Team {
    const id = npbId(number);
    const club = findClub(id);
    if (club) return club;

    const allStars = ALL_STARS.find(([candidate]) => candidate === number);
    if (allStars) {
        const [, league, name, nameJa, letter, colorHex] = allStars;
        return { id, league, name, shortName: name, nameJa, shortNameJa: nameJa, letter, colorHex };
    }

    // A farm team has its club's name and a number of its own.
    const name = sourceName.normalize('NFKC').trim().slice(0, 100) || id;
    const parent = CLUBS.find(({ shortNameJa }) => shortNameJa === name);
    const league = farmDistrictOf(name, season);
    if (parent) return { ...parent, id, league, clubId: parent.id };
    return { id, league, name, shortName: name, letter: [...name].slice(0, 1).join(''), colorHex: NEUTRAL_COLOR };
}
