import { sumCounts } from '../counts';
import { battingSide, isCalledOff, isUnderWay } from '../games';
import { japanDate } from '../japanTime';
import type { Wording } from '../schemas/basics.schema';
import type { Game, LineScoreRow } from '../schemas/document.schema';
import type { Details } from '../schemas/feed.schema';
import type { PlayEntry } from '../schemas/play.schema';
import type { BySide, Position, Side } from '../vocabulary';
import { opponentsNow } from './appearances';
import type { OfficialLine } from './boxScore';
import { gameWinChance } from './chances';
import { pitchersOf } from './lines';
import { momentsOf } from './moments';
import { defense, emptyBases, hasLineups, namedRunners, offense, type GameState } from './state';
import type { Verdict } from './verdict';

const forBoth = <T>(of: (side: Side) => T): BySide<T> => ({ away: of('away'), home: of('home') });
const inEnglish = (wording: Wording): string => wording.en ?? wording.ja ?? '';

export const isInPlay = (state: GameState, verdict: Verdict): boolean =>
    isUnderWay(verdict) && state.hasStarted && hasLineups(state) && !verdict.isLogShort;

function matchupOf(state: GameState): Game['matchup'] {
    const { batterId, pitcherId, batSide } = state.appearance?.record ?? opponentsNow(state);
    const batter = offense(state).batting.get(batterId);
    return {
        batterId,
        pitcherId,
        slot: offense(state).slot,
        batSide,
        pitchCount: defense(state).pitching.get(pitcherId)?.pitches ?? 0,
        batterAppearances: batter?.pa ?? 0,
        batterAtBats: batter?.ab ?? 0,
        batterHits: batter?.h ?? 0,
    };
}

type Situation = Pick<Game, 'inning' | 'half' | 'isBetweenHalves' | 'outs' | 'balls' | 'strikes' | 'runners' | 'matchup'>;

function situationOf(state: GameState, verdict: Verdict): Situation {
    if (!isInPlay(state, verdict)) {
        const last = verdict.reported?.lastHalf ?? (verdict.status === 'final' ? state.lastHalf : null);
        const atRest = {
            isBetweenHalves: false,
            outs: 0,
            balls: 0,
            strikes: 0,
            runners: namedRunners(emptyBases()),
            matchup: null,
        };
        return { inning: last?.inning ?? null, half: last?.half ?? null, ...atRest };
    }
    return {
        inning: state.inning,
        half: state.half,
        isBetweenHalves: state.lastHalf?.isOver ?? true,
        outs: state.outs,
        balls: Math.min(state.balls, 3),
        strikes: Math.min(state.strikes, 2),
        runners: namedRunners(state.bases),
        matchup: matchupOf(state),
    };
}

function lineScoreRow(state: GameState, verdict: Verdict, official: OfficialLine[], side: Side, innings: number): LineScoreRow {
    const team = state.teams[side];
    const { reported } = verdict;
    const logged = innings > 0 && !verdict.isLogShort && !reported ? team : null;
    const given = reported?.lineScore?.[side];
    const ours = official.filter((line) => line.side === side);
    // A half that was called off before it ended has no zero: the side never had its three outs.
    const { lastHalf } = state;
    const isCutShort = verdict.status === 'final' && lastHalf && !lastHalf.isOver && battingSide(lastHalf.half) === side;
    const runsIn = (index: number): number | null => {
        if (given) return given.innings[index] ?? null;
        const runs = team.innings[index] ?? null;
        return runs === 0 && isCutShort && index === lastHalf.inning - 1 ? null : runs;
    };
    return {
        innings: Array.from({ length: innings }, (_, index) => runsIn(index)),
        runs: verdict.score?.[side] ?? null,
        hits: sumCounts(ours.flatMap((line) => line.batting ?? [])).h ?? given?.hits ?? logged?.hits ?? null,
        // A pitcher with no batting line may have made an error that the box does not show.
        errors: sumCounts(ours.map((line) => line.batting ?? {})).e ?? given?.errors ?? logged?.errors ?? null,
    };
}

function homeRunsOf(state: GameState, official: OfficialLine[]): Game['homeRuns'] {
    if (state.plays === 0) {
        return official.flatMap(({ playerId, side, batting }) =>
            Array.from({ length: Math.min(batting?.hr ?? 0, 9) }, () => ({
                playerId,
                side,
                inning: null,
                runs: null,
                pitcherId: null,
            }))
        );
    }
    return state.plateAppearances
        .filter(({ result }) => result === 'home_run')
        .map(({ batterId, pitcherId, half, inning, rbi }) => ({
            playerId: batterId,
            side: battingSide(half),
            inning,
            runs: rbi,
            pitcherId,
        }));
}

function lastScoringPlay({ log }: GameState): PlayEntry | null {
    const entry = log.findLast((each) => 'score' in each);
    return entry?.kind === 'result' || entry?.kind === 'running' ? entry : null;
}

function startingNine(state: GameState, side: Side): { playerId: string; position: Position }[] {
    return state.teams[side].order.flatMap(({ playerId, positions }) =>
        positions.slice(-1).map((position) => ({ playerId, position }))
    );
}

function coverageOf(state: GameState, verdict: Verdict, official: OfficialLine[]): Game['coverage'] {
    if (state.plays > 0 || isInPlay(state, verdict)) return 'pitches';
    return official.length > 0 ? 'box' : 'score';
}

/** The `Game` record: all that a card in the list shows. */
export function summarise(state: GameState, verdict: Verdict, official: OfficialLine[], details: Details = {}): Game {
    const { header, teams } = state;
    const { score, isLogShort: _isLogShort, reported: _reported, ...standing } = verdict;
    const start = header.startTime ?? state.firstPitchAt;
    const date = start ? japanDate(start) : header.date;
    const situation = situationOf(state, verdict);
    const inningsShown = state.plays === 0 && verdict.reported && !verdict.reported.lineScore ? 0 : (situation.inning ?? 0);
    const lineScore = forBoth((side) => lineScoreRow(state, verdict, official, side, inningsShown));
    const isVoid = isCalledOff(verdict);
    const awaitsFirstPitch = state.plays === 0 && !isVoid && verdict.status !== 'final';
    const listedStarter = (side: Side): string | null =>
        pitchersOf(teams[side], false).keys().next().value ?? details.probableStarters?.[side] ?? null;

    return {
        id: state.gameId,
        genre: header.genre,
        isFarm: header.isFarm,
        phase: header.phase,
        season: header.season,
        date,
        resumeDates: [...new Set(state.resumedAt.map(japanDate))].filter((day) => day > date),
        startTime: header.startTime && new Date(header.startTime).toISOString(),
        gameNumber: header.gameNumber ?? null,
        homeTeamId: header.home.id,
        awayTeamId: header.away.id,
        homeScore: score?.home ?? null,
        awayScore: score?.away ?? null,
        ...standing,
        coverage: coverageOf(state, verdict, official),
        scheduledInnings: header.rules.innings,
        ...situation,
        winChance: gameWinChance(state, verdict, isInPlay(state, verdict)),
        moments: momentsOf(state, verdict, lineScore),
        lineScore,
        stoppageNote: verdict.stoppage && inEnglish(verdict.stoppage),
        lastScoringPlay: isVoid ? null : lastScoringPlay(state),
        homeRuns: isVoid ? [] : homeRunsOf(state, official),
        probableStarters: forBoth(listedStarter),
        startingNine:
            awaitsFirstPitch && teams.away.order.length + teams.home.order.length > 0
                ? forBoth((side) => startingNine(state, side))
                : null,
        park: header.park ?? null,
        tournament: header.tournament ?? null,
        round: header.round ?? null,
        ...(details.recordsBefore && { recordsBefore: details.recordsBefore }),
        attendance: details.attendance ?? null,
        durationMin: details.durationMin ?? null,
        umpires: details.umpires?.map(({ name }) => inEnglish(name)) ?? [],
        hasLiveStream: details.hasLiveStream ?? false,
        credit: header.credit ?? null,
        isDemo: header.isDemo ?? false,
        isReplay: header.isReplay ?? false,
    };
}
