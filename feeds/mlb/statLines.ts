import { SIDES, STAT_ROLES, sumCounts } from '@/domain';
import type { CountName, Counts, GameRecord, ScoredGame, Side, StatRole } from '@/domain';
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

const hasPlayed = ({ seasonStats }: BoxPlayer): boolean => STAT_ROLES.some((role) => countsOf(seasonStats, role).g);

/** Until shortly before the game, a file may have real season lines for the probable starters only, and zeros for the rest. */
function withRealLines(feed: LiveFeed, side: Side): BoxPlayer[] {
    const players = boxPlayersOf(feed, side);
    const played = players.filter(hasPlayed);
    return played.some(({ person }) => person.id !== feed.gameData.probablePitchers?.[side]?.id) ? players : played;
}

/** The file's season lines include this game, so the engine's lines for it are taken off. */
export function linesBefore(feed: LiveFeed, scored: ScoredGame): NonNullable<GameRecord['before']> {
    const roster = new Map(SIDES.flatMap((side) => withRealLines(feed, side)).map((entry) => [idOf(entry.person), entry]));
    return scored.players.flatMap(({ id: playerId }) => {
        const { stats, seasonStats } = roster.get(playerId) ?? {};
        const [batting, pitching] = STAT_ROLES.map((role) => {
            const lines = scored[role].filter((line) => line.playerId === playerId).map(({ values }) => values);
            // The file counts a starter's game from when the lineups are posted, and the engine from when he plays.
            return less(countsOf(seasonStats, role), lines.length > 0 ? sumCounts(lines) : { g: countsOf(stats, role).g });
        });
        return batting || pitching ? [{ playerId, batting, pitching }] : [];
    });
}
