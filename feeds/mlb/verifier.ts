import { BASE_NAMES, scoreOf, SIDES } from '@/domain';
import type { CountName, Counts, ScoredGame, StatRole } from '@/domain';
import type { Difference, Findings, Verifier } from '../source';
import { importGame } from './game';
import { isLiveFeed, parseLiveFeed } from './liveFeed';
import type { LiveFeed } from './liveFeed';
import { boxPlayersOf } from './players';
import { countsOf } from './statLines';
import { isFinished } from './status';
import { idOf, idOrNull } from './values';

type Comparison = Omit<Difference, 'gameId'>;

// Games and decisions are not worked out from the plays, so comparing them would prove nothing.
const COMPARED: Record<StatRole, CountName[]> = {
    batting: ['pa', 'ab', 'h', 'doubles', 'triples', 'hr', 'r', 'rbi', 'bb', 'so', 'hbp', 'sf', 'sh', 'sb', 'cs', 'e'],
    pitching: ['outs', 'bf', 'pitches', 'strikes', 'h', 'hr', 'bb', 'so', 'hbp', 'bk', 'r', 'er'],
};

function compareLines(feed: LiveFeed, scored: ScoredGame, role: StatRole): Comparison[] {
    return SIDES.flatMap((side) =>
        boxPlayersOf(feed, side).flatMap(({ person, stats }) => {
            const engine: Counts | undefined = scored[role].find(
                (line) => line.side === side && line.playerId === idOf(person)
            )?.values;
            const official = countsOf(stats, role);
            const hasOfficial = Object.keys(official).length > 0;
            if (!engine && !hasOfficial) return [];
            // No line at all means that he did nothing; a count missing from a line is unknown.
            return COMPARED[role]
                .filter((name) => !hasOfficial || name in official)
                .map((name) => ({
                    subject: `${person.fullName ?? idOf(person)}, ${role} ${name}`,
                    engine: engine ? engine[name] : 0,
                    official: official[name] ?? 0,
                }));
        })
    );
}

function compareLineScore({ liveData: { linescore } }: LiveFeed, { game }: ScoredGame): Comparison[] {
    return SIDES.flatMap((side) => {
        const row = game.lineScore[side];
        const innings = Array.from({ length: Math.max(row.innings.length, linescore.innings?.length ?? 0) }, (_, index) => ({
            subject: `${side} runs in inning ${index + 1}`,
            engine: row.innings[index],
            official: linescore.innings?.[index]?.[side]?.runs,
        }));
        const totals = (['runs', 'hits', 'errors'] as const).map((name) => ({
            subject: `${side} ${name}`,
            engine: row[name],
            official: linescore.teams?.[side]?.[name],
        }));
        return [...innings, ...totals];
    });
}

function compareSituation({ liveData: { linescore, plays } }: LiveFeed, { game }: ScoredGame): Comparison[] {
    if (game.awayScore === null) return [];
    const scores = SIDES.map((side) => ({
        subject: `${side} score`,
        engine: scoreOf(game, side),
        official: linescore.teams?.[side]?.runs ?? 0,
    }));
    // Between batters and between innings, the line score still shows what has just ended.
    const isInAppearance =
        plays.allPlays.at(-1)?.about.isComplete === false && ['Top', 'Bottom'].includes(linescore.inningState ?? '');
    if (!isInAppearance || linescore.outs === 3 || !game.matchup) return scores;
    return [
        ...scores,
        { subject: 'outs', engine: game.outs, official: linescore.outs },
        { subject: 'balls', engine: game.balls, official: Math.min(linescore.balls ?? 0, 3) },
        { subject: 'strikes', engine: game.strikes, official: Math.min(linescore.strikes ?? 0, 2) },
        ...BASE_NAMES.map((base) => ({
            subject: `runner on ${base}`,
            engine: game.runners[base],
            official: idOrNull(linescore.offense?.[base]),
        })),
    ];
}

export function createVerifier(): Verifier {
    const findings: Findings = { games: 0, checks: 0, differences: [], remarks: [] };
    return {
        add({ path, text }) {
            if (!isLiveFeed(text)) return void findings.remarks.push(`${path} is a schedule, which has no plays to compare`);
            const feed = parseLiveFeed(text);
            const { scored, remarks } = importGame(feed);
            // Repairs are reported, since they copy figures from the file and so weaken the comparison.
            findings.remarks.push(...remarks.map((remark) => `${scored.game.id}: ${remark}`));
            const comparisons = isFinished(feed.gameData.status)
                ? [
                      ...compareLines(feed, scored, 'batting'),
                      ...compareLines(feed, scored, 'pitching'),
                      ...compareLineScore(feed, scored),
                  ]
                : compareSituation(feed, scored);
            findings.games += 1;
            findings.checks += comparisons.length;
            for (const comparison of comparisons) {
                if ((comparison.engine ?? null) !== (comparison.official ?? null))
                    findings.differences.push({ gameId: scored.game.id, ...comparison });
            }
        },
        finish: () => findings,
    };
}
