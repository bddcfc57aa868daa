import type { League } from './vocabulary';

const FIRST_SEASON_OF_THREE_DISTRICTS = 2026;

// By the club's short name in Japanese. The rest are in the East.
const WESTERN = ['阪神', '広島', 'オリックス', 'ソフトバンク'];
const WESTERN_UNTIL_2025 = ['中日', 'ハヤテ'];
const CENTRAL = ['巨人', 'DeNA', '西武', ...WESTERN_UNTIL_2025];

/** Where a club's farm team, or a club that plays only on the farm, belongs in a season, or today. */
export function farmDistrictOf(nameJa: string, season = Infinity): League {
    const isAmong = (clubs: string[]): boolean => clubs.some((club) => nameJa.includes(club));
    if (isAmong(WESTERN)) return 'farm_west';
    if (season < FIRST_SEASON_OF_THREE_DISTRICTS) return isAmong(WESTERN_UNTIL_2025) ? 'farm_west' : 'farm_east';
    return isAmong(CENTRAL) ? 'farm_central' : 'farm_east';
}
