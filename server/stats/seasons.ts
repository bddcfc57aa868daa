import { groupBy, sumFigures, type Figures, type SeasonRow, type StatRole } from '@/domain';
import { dateOfGameOrder, officialEraOf, recordOf, type Gap, type PitchedGame } from '@/domain/history';
import { pitchedGamesIn, sumLines, type LineSum } from './sums';
import type { View } from './view';

type SeasonLine = Figures & Pick<SeasonRow, 'starts' | 'partial' | 'statedOn'>;

/** A player's whole competition in one role. */
export interface Season {
    playerId: string;
    competition: string;
    /** His latest. */
    teamId: string;
    total: SeasonLine;
    /** In the order that he joined them. */
    byTeam: (SeasonLine & { teamId: string })[];
}

const keyOf = ({ playerId, competition }: { playerId: string; competition: string }): string => `${playerId} ${competition}`;

function summedLine(sums: LineSum[], pitched: PitchedGame[], gaps: Gap[]): SeasonLine {
    const figures = sumFigures(sums);
    const total = (name: 'games' | 'starts'): number => sums.reduce((sum, each) => sum + each[name], 0);
    const hasGaps = gaps.some((gap) => sums.some((sum) => sum.teamId === gap.teamId && sum.competition === gap.competition));
    return {
        ...figures,
        ...(pitched.length > 0 && { values: { ...figures.values, ...recordOf(pitched) }, era: officialEraOf(pitched) }),
        starts: total('starts'),
        partial: hasGaps ? { games: total('games') } : undefined,
    };
}

/** The seasons that the feed gave with these sums' latest games, by `keyOf` and game. */
async function statedSeasons(lines: View['lines'], role: StatRole, sums: LineSum[]): Promise<Map<string, string | null>> {
    const rows = await lines
        .where('role', '=', role)
        .where('game_order', 'in', [...new Set(sums.map(({ lastGameOrder }) => lastGameOrder))])
        .where('season_line', 'is not', null)
        .select(['player_id as playerId', 'competition', 'game_order', 'season_line'])
        .execute();
    return new Map(rows.map((row) => [`${keyOf(row)} ${row.game_order}`, row.season_line]));
}

/** The seasons of everyone in these lines. Where the feed gave a man's season with his latest game, that overrules the sum. */
export async function seasonsIn(lines: View['lines'], role: StatRole, gaps: Gap[]): Promise<Season[]> {
    const sums = (await sumLines(lines, role)).sort((a, b) => a.lastGameOrder - b.lastGameOrder);
    if (sums.length === 0) return [];
    const pitchedGames = groupBy(role === 'pitching' ? await pitchedGamesIn(lines) : [], keyOf);
    const stated = await statedSeasons(lines, role, sums);

    return [...groupBy(sums, keyOf)].map(([key, his]) => {
        const { playerId, competition, teamId, lastGameOrder } = his.at(-1) as LineSum;
        const pitched = pitchedGames.get(key) ?? [];
        const summed = summedLine(his, pitched, gaps);
        const text = stated.get(`${key} ${lastGameOrder}`);
        const figures = text ? (JSON.parse(text) as Figures) : null;
        const isAllStored = !figures || (figures.values.g === summed.values.g && !summed.partial);
        const total = isAllStored
            ? { ...summed, ...figures }
            : { ...figures, starts: null, statedOn: dateOfGameOrder(lastGameOrder) };
        const byTeam = [...groupBy(his, (sum) => sum.teamId)].map(([id, ofTeam]) => ({
            teamId: id,
            ...summedLine(
                ofTeam,
                pitched.filter((game) => game.teamId === id),
                gaps
            ),
        }));
        return { playerId, competition, teamId, total, byTeam };
    });
}
