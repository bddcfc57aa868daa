import { z } from 'zod';
import { groupBy, isCalledOff, japanMidnight, SIDES, uniqueById } from '@/domain';
import type { BySide, GameUpdate, Header, Player, Report, Side } from '@/domain';
import { gameUpdateSchema } from '@/domain/schemas';
import { parseJson } from '../source';
import type { FileContents, GameLink, SourceFile } from '../source';
import { headerOf, recordsBefore } from './header';
import type { Fixture } from './header';
import { checked, sharedFields } from './liveFeed';
import { playerOf } from './players';
import { countsOf } from './statLines';
import { currentStatus } from './status';
import { idOf, idOrNull, inRange, instantOf } from './values';
import { finalScoreVersion, scheduleVersion } from './versions';

const { text, number, id, person, team, status, stats, totals, winsAndLosses, bothSides } = sharedFields;
const labelled = z.object({ displayName: text }).nullish();
const pitcher = person.extend({ stats: z.array(z.object({ type: labelled, group: labelled, stats })).nullish() }).nullish();

const listedGame = z.object({
    gamePk: id,
    link: text,
    gameType: text,
    season: z.coerce.number(),
    gameDate: text,
    officialDate: z.iso.date().nullish(),
    resumedFrom: text,
    doubleHeader: text,
    gameNumber: number,
    scheduledInnings: number,
    status,
    teams: bothSides(z.object({ team, leagueRecord: winsAndLosses, score: number, probablePitcher: pitcher })),
    linescore: z
        .object({
            currentInning: number,
            inningState: text,
            innings: z.array(bothSides(totals)).max(99).nullish(),
            teams: bothSides(totals).nullish(),
        })
        .nullish(),
    decisions: z.object({ winner: pitcher, loser: pitcher, save: pitcher }).nullish(),
    venue: z.object({ name: text }).nullish(),
});
type ListedGame = z.infer<typeof listedGame>;

const scheduleSchema = z.object({ dates: z.array(z.object({ date: z.iso.date().nullish(), games: z.array(listedGame) })) });

// A place in a bracket that is still open has a name such as "AL Higher Seed" or "NYY/BOS".
const OPEN_PLACE = /\b(Seed|Champion|Winner|Runner-up|Wild Card)\b|^[A-Z]{2,3}\/[A-Z]{2,3}$/i;

const isUndecided = ({ teams: { away, home } }: ListedGame): boolean =>
    away.team.id === home.team.id || [away, home].some(({ team }) => OPEN_PLACE.test(team.name));

export const isSchedule = (json: string): boolean => /^\s*\{/.test(json) && /"dates"\s*:\s*\[/.test(json);

function fixtureOf({ gameType, gameDate, officialDate, resumedFrom, teams, ...game }: ListedGame): Fixture {
    const teamOn = (side: Side): Fixture['teams'][Side] => ({ ...teams[side].team, record: teams[side].leagueRecord });
    return {
        ...game,
        game: { ...game, type: gameType },
        datetime: { dateTime: gameDate, officialDate, resumedFromDateTime: resumedFrom },
        teams: { away: teamOn('away'), home: teamOn('home') },
    };
}

/** Left out unless it adds up to the score, since the file may have been made between the two. */
function lineScoreOf({ linescore }: ListedGame, score: BySide<number>): Pick<Report, 'inning' | 'half' | 'lineScore'> {
    const inning = inRange(linescore?.currentInning, 1, 99);
    if (!linescore?.innings || !inning) return {};
    const rowOf = (side: Side): NonNullable<Report['lineScore']>[Side] => ({
        innings: linescore.innings?.slice(0, inning).map((each) => each[side]?.runs ?? null) ?? [],
        hits: linescore.teams?.[side]?.hits ?? undefined,
        errors: linescore.teams?.[side]?.errors ?? undefined,
    });
    const addsUp = SIDES.every((side) => rowOf(side).innings.reduce((sum: number, runs) => sum + (runs ?? 0), 0) === score[side]);
    const half = linescore.inningState === 'Top' ? 'top' : 'bottom';
    return { inning, half, lineScore: addsUp ? { away: rowOf('away'), home: rowOf('home') } : undefined };
}

function reportOf(game: ListedGame): Report {
    const { status: listed, teams, decisions } = game;
    const { status, note } = currentStatus(listed) ?? { status: 'scheduled' };
    const [away, home] = SIDES.map((side) => inRange(teams[side].score, 0, 999));
    if (status === 'scheduled' || isCalledOff({ status }) || away === undefined || home === undefined) return { status, note };
    const report = { status, note, score: { away, home }, ...lineScoreOf(game, { away, home }) };
    if (status !== 'final' || !decisions) return report;
    const { winner, loser, save } = decisions;
    return { ...report, decisions: { win: idOrNull(winner), loss: idOrNull(loser), save: idOrNull(save), holds: null } };
}

function playersOf({ teams, decisions }: ListedGame, { score }: Report): Player[] {
    const [won, lost] = score && score.away > score.home ? [teams.away, teams.home] : [teams.home, teams.away];
    const named = [
        ...SIDES.map((side) => ({ ...teams[side], man: teams[side].probablePitcher })),
        { ...won, man: decisions?.winner },
        { ...won, man: decisions?.save },
        { ...lost, man: decisions?.loser },
    ];
    return uniqueById(named.flatMap(({ man, team }) => (man ? playerOf(man, team) : [])));
}

/** The lines are as of the day when the file was made, so they are the ones before a game only until it begins. */
function startersLines({ teams }: ListedGame): GameUpdate['before'] {
    return SIDES.flatMap((side) => {
        const starter = teams[side].probablePitcher;
        const season = starter?.stats?.find(
            ({ type, group }) => type?.displayName === 'statsSingleSeason' && group?.displayName === 'pitching'
        );
        const pitching = countsOf({ pitching: season?.stats }, 'pitching');
        return starter && 'outs' in pitching ? [{ playerId: idOf(starter), pitching }] : [];
    });
}

function stageOf({ status }: Report): GameLink['stage'] {
    if (status === 'final') return 'over';
    return status === 'live' || status === 'suspended' ? 'under_way' : 'upcoming';
}

function updatesOf(game: ListedGame, header: Header, report: Report, writtenAt: number): GameUpdate[] {
    const { away, home } = game.teams;
    const stage = stageOf(report);
    const version = scheduleVersion(stage, writtenAt);
    const fixture = {
        id: idOf({ id: game.gamePk }),
        version,
        header,
        players: playersOf(game, report),
        details: {
            probableStarters: { away: idOrNull(away.probablePitcher), home: idOrNull(home.probablePitcher) },
            recordsBefore: recordsBefore(fixtureOf(game), { away: away.score, home: home.score }),
        },
        before: stage === 'upcoming' && header.phase === 'regular' ? startersLines(game) : [],
    };
    const result = { id: fixture.id, version: report.status === 'final' ? finalScoreVersion(writtenAt) : version, report };
    return [fixture, result].map((update) => checked(gameUpdateSchema, update));
}

/** MLB's list of games for a day, a team or a season, with their starters, records and scores. */
export function readSchedule({ text, writtenAt = 0 }: SourceFile): FileContents {
    const listed = checked(scheduleSchema, parseJson(text)).dates.flatMap(({ date, games }) =>
        games.map((game) => ({ ...game, officialDate: game.officialDate ?? date }))
    );
    const contents = { games: [] as GameUpdate[], roster: [], remarks: [] as string[], links: [] as GameLink[] };
    for (const entries of groupBy(listed, ({ gamePk }) => gamePk).values()) {
        // A game that was put off or suspended is listed on each of its days, and the last says how it stands.
        const game = entries.reduce((latest, entry) => ((entry.gameDate ?? '') >= (latest.gameDate ?? '') ? entry : latest));
        const gameId = idOf({ id: game.gamePk });
        if (isUndecided(game)) {
            contents.remarks.push(`${gameId}: left out until its teams are decided`);
            continue;
        }
        if (!currentStatus(game.status)) contents.remarks.push(`${gameId}: unknown status "${game.status.codedGameState}"`);
        const [header, report] = [headerOf(fixtureOf(game)), reportOf(game)];
        contents.games.push(...updatesOf(game, header, report, writtenAt));
        if (!game.link || isCalledOff(report)) continue;
        const start = header.startTime && instantOf(game.gameDate);
        const startsAt = start ? Date.parse(start) : japanMidnight(header.date);
        contents.links.push({ gameId, href: game.link, startsAt, stage: stageOf(report) });
    }
    return contents;
}
