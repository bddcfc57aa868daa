import { hash } from 'node:crypto';
import {
    addFigures,
    BATTING_COUNTS,
    outcomeFor,
    outingOf,
    PITCHING_COUNTS,
    pitchMixOf,
    scoreStoredGame,
    type Box,
    type CountName,
    type Counts,
    type ScoredGame,
} from '@/domain';
import {
    APPEARANCE_COUNTS,
    chargedAppearancesOf,
    competitionOf,
    contributionsOf,
    gameOrderOf,
    gamesPlayedBefore,
    runningTotalsOf,
    seriesGameOf,
    type FinishedGame,
    type GameContribution,
    type RunningTotals,
} from '@/domain/history';
import type { GameChange } from '../context';
import type { Tables } from '../db';
import type { CountColumns, FINALS_TABLES, HistoryRow } from './stats.tables';

const LINE_COUNTS = [...new Set([...BATTING_COUNTS, ...PITCHING_COUNTS])];
const WINNERS = { win: 'home', loss: 'away', tie: 'tie' } as const;

type FinalsTable = (typeof FINALS_TABLES)[number];
type OwnColumns<Table extends FinalsTable> = Omit<Tables[Table], keyof HistoryRow>;

/** One final as the tables hold it: the columns that all its rows share, and each table's rows without them. */
export interface FinalRows {
    shared: Pick<HistoryRow, 'game_id' | 'competition' | 'game_order'>;
    digest: string;
    tables: { [Table in FinalsTable]: OwnColumns<Table>[] };
}

const columnsOf = <Name extends CountName>(names: readonly Name[], counts: Counts): CountColumns<Name> =>
    Object.fromEntries(names.map((name) => [name, counts[name] ?? null])) as CountColumns<Name>;

const pitchingLineOf = ({ record }: GameChange, playerId: string): Box['lines'][number] | undefined =>
    record.box?.lines.find((line) => line.playerId === playerId && line.pitching);

const totalsOf = (change: GameChange, playerId: string): RunningTotals | null =>
    runningTotalsOf(pitchingLineOf(change, playerId)?.runningTotals);

function pitchersOf(change: GameChange): FinishedGame['pitchers'] {
    const pitchers: NonNullable<FinishedGame['pitchers']> = { away: [], home: [] };
    for (const { playerId, side } of change.scored.pitching) {
        const totals = totalsOf(change, playerId);
        if (!totals) return null;
        pitchers[side].push({ playerId, ...totals });
    }
    return pitchers.away.length > 0 && pitchers.home.length > 0 ? pitchers : null;
}

/** Decisions that were derived before this change are about to be worked out again, so no line may keep them. */
function withoutDerivedDecisions({ record, scored, fed }: GameChange): ScoredGame {
    return record.report?.decisions && !fed.report?.decisions ? scoreStoredGame({ ...record, report: fed.report }) : scored;
}

function lineRow(change: GameChange, played: GameContribution): OwnColumns<'history_lines'> {
    const { playerId, role, values, provisional } = played;
    const totals = role === 'pitching' ? totalsOf(change, playerId) : null;
    const era = role === 'pitching' ? pitchingLineOf(change, playerId)?.runningEra : undefined;
    const before = change.record.before?.find((line) => line.playerId === playerId)?.[role];
    const isStarter = change.scored.lineup.some(
        (entry) => entry.playerId === playerId && entry.isStarter && (role === 'batting' || entry.positions[0] === 'P')
    );
    return {
        player_id: playerId,
        role,
        team_id: played.teamId,
        opponent_id: played.opponentId,
        phase: played.phase,
        is_starter: Number(isStarter),
        plays: played.gamesWithPlays ? played.plays : null,
        ...columnsOf(LINE_COUNTS, values),
        // Decisions that come from running totals depend on other games, so a line that has totals keeps none of its own.
        ...(totals && { w: null, l: null, sv: null }),
        provisional_rbi: provisional?.rbi ?? null,
        provisional_er: provisional?.er ?? null,
        running_w: totals?.w ?? null,
        running_l: totals?.l ?? null,
        running_sv: totals?.sv ?? null,
        running_era: era === undefined ? null : Math.round(era * 100),
        season_line: before ? JSON.stringify(addFigures({ values: before }, played)) : null,
    };
}

function appearanceRows(scored: ScoredGame): OwnColumns<'history_appearances'>[] {
    return chargedAppearancesOf(scored).map((appearance) => ({
        batter_id: appearance.batterId,
        pitcher_id: appearance.pitcherId,
        bat_side: appearance.batSide,
        pitch_hand: appearance.pitchHand,
        runners: appearance.runners,
        cell: appearance.cell,
        is_pinch: Number(appearance.isPinch),
        ...columnsOf(APPEARANCE_COUNTS, appearance.values),
    }));
}

function pitchTypeRows(scored: ScoredGame): OwnColumns<'history_pitch_types'>[] {
    return [...new Set(scored.pitches.map(({ pitcherId }) => pitcherId))].flatMap((pitcherId) =>
        pitchMixOf(outingOf(scored, pitcherId)).map((usage) => ({
            pitcher_id: pitcherId,
            pitch_type: usage.pitchType,
            thrown: usage.count,
            whiffs: usage.whiffs,
            timed: usage.timed,
            speed_sum: usage.speedSum,
            top_speed: usage.topSpeed,
        }))
    );
}

export function finalRowsOf(change: GameChange): FinalRows {
    const { record, scored } = change;
    const { game } = scored;
    const shared = { game_id: game.id, competition: competitionOf(game), game_order: gameOrderOf(game) };
    const pitchers = pitchersOf(change);
    const outcome = outcomeFor(game, 'home');
    const final = {
        season: game.season,
        phase: game.phase,
        away_id: game.awayTeamId,
        home_id: game.homeTeamId,
        away_league: record.header.away.league,
        home_league: record.header.home.league,
        away_played: gamesPlayedBefore(record, 'away'),
        home_played: gamesPlayedBefore(record, 'home'),
        series_game: seriesGameOf(game),
        winner: outcome && WINNERS[outcome],
        coverage: game.coverage,
        pitchers: pitchers && JSON.stringify(pitchers),
    };
    const details = {
        // A line with running totals keeps no decisions anyway.
        history_lines: contributionsOf(pitchers ? scored : withoutDerivedDecisions(change)).map((each) => lineRow(change, each)),
        history_appearances: appearanceRows(scored),
        history_pitch_types: pitchTypeRows(scored),
    };
    const digest = hash('sha1', JSON.stringify([shared, final, details]), 'base64url');
    return { shared, digest, tables: { history_games: [{ ...final, digest }], ...details } };
}
