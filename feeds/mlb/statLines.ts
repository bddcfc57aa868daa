import { SIDES } from '@/domain';
import type { CountName, Counts, GameRecord, ScoredGame, StatRole } from '@/domain';
import type { BoxPlayer, LiveFeed } from './liveFeed';
import { boxPlayersOf } from './players';
import { idOf } from './values';

type StatGroups = BoxPlayer['stats'];

const SHARED_FIELDS = { g: 'gamesPlayed', h: 'hits', hr: 'homeRuns', r: 'runs', bb: 'baseOnBalls', so: 'strikeOuts' };
const FIELDS: Record<StatRole, Partial<Record<CountName, string>>> = {
    batting: {
        ...SHARED_FIELDS,
        pa: 'plateAppearances',
        ab: 'atBats',
        doubles: 'doubles',
        triples: 'triples',
        rbi: 'rbi',
        hbp: 'hitByPitch',
        sf: 'sacFlies',
        sh: 'sacBunts',
        sb: 'stolenBases',
        cs: 'caughtStealing',
    },
    pitching: {
        ...SHARED_FIELDS,
        outs: 'outs',
        bf: 'battersFaced',
        pitches: 'numberOfPitches',
        strikes: 'strikes',
        hbp: 'hitBatsmen',
        bk: 'balks',
        er: 'earnedRuns',
        w: 'wins',
        l: 'losses',
        sv: 'saves',
        hld: 'holds',
    },
};

/** An official line in our terms. A count that the file lacks is left out. */
export function countsOf(groups: StatGroups, role: StatRole): Counts {
    const stats = groups?.[role] ?? {};
    const counts: Counts = {};
    const take = (name: CountName, value: unknown): void => {
        if (typeof value === 'number' && Number.isInteger(value) && value >= 0) counts[name] = value;
    };
    // Older files give outs only as innings: "5.2" is five and two thirds.
    const [, innings, thirds] = /^(\d+)\.([012])$/.exec(typeof stats.inningsPitched === 'string' ? stats.inningsPitched : '') ?? [];
    take('outs', Number(innings) * 3 + Number(thirds));
    for (const [name, field] of Object.entries(FIELDS[role])) take(name as CountName, stats[field]);
    if (role === 'batting' && 'h' in counts) take('e', groups?.fielding?.errors);
    return counts;
}

function less(season: Counts, game: Counts): Counts | undefined {
    const entries = Object.entries(season).map(([name, total]) => [name, Math.max(0, total - (game[name as CountName] ?? 0))]);
    return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** The file's season lines include this game, so the engine's lines for it are taken off. */
export function linesBefore(feed: LiveFeed, scored: ScoredGame): NonNullable<GameRecord['before']> {
    const roster = new Map(SIDES.flatMap((side) => boxPlayersOf(feed, side)).map((entry) => [idOf(entry.person), entry]));
    return scored.players.flatMap(({ id: playerId }) => {
        const seasonStats = roster.get(playerId)?.seasonStats;
        const [batting, pitching] = (['batting', 'pitching'] as const).map((role) =>
            less(countsOf(seasonStats, role), scored[role].find((line) => line.playerId === playerId)?.values ?? {})
        );
        return batting || pitching ? [{ playerId, batting, pitching }] : [];
    });
}
