import { addDays, japanDate, otherSide, RULE_SETS, SIDES } from '@/domain';
import type { BySide, Details, Header, Phase, RuleSet, Wording } from '@/domain';
import { UnreadableFile } from '../source';
import type { LiveFeed } from './liveFeed';
import { parkNamed } from './parks';
import { isFinished } from './status';
import { isMajorLeagueTeam, isNationalTeam, teamOf } from './teams';
import { codeTable, idOrNull, inRange, instantOf, tidy } from './values';
import { weatherOf } from './weather';

type Umpire = NonNullable<Details['umpires']>[number];

const AMERICAN_LEAGUE = 103;
const CREDIT = { text: { en: 'Data © MLB Advanced Media, L.P.', ja: 'データ © MLB Advanced Media, L.P.' } };
const CLASSIC = { en: 'World Baseball Classic', ja: 'ワールド・ベースボール・クラシック' };
const MINOR_LEAGUES = { en: 'Minor leagues', ja: 'マイナーリーグ' };
/** The Classic's first round and quarterfinals. */
const MERCY_ROUNDS = ['F', 'D'];

const gameTypeOf = codeTable<{ phase: Phase; name?: Wording; classicRound?: Wording }>({
    R: { phase: 'regular' },
    S: { phase: 'exhibition', name: { en: 'Spring Training', ja: 'オープン戦' } },
    E: { phase: 'exhibition' },
    I: { phase: 'exhibition' },
    A: { phase: 'allstar', name: { en: 'All-Star Game', ja: 'オールスターゲーム' } },
    P: { phase: 'postseason' },
    C: { phase: 'postseason' },
    F: {
        phase: 'postseason',
        name: { en: 'Wild Card Series', ja: 'ワイルドカードシリーズ' },
        classicRound: { en: 'First round', ja: '1次ラウンド' },
    },
    D: {
        phase: 'postseason',
        name: { en: 'Division Series', ja: '地区シリーズ' },
        classicRound: { en: 'Quarterfinal', ja: '準々決勝' },
    },
    L: {
        phase: 'postseason',
        name: { en: 'League Championship Series', ja: 'リーグ優勝決定シリーズ' },
        classicRound: { en: 'Semifinal', ja: '準決勝' },
    },
    W: { phase: 'postseason', name: { en: 'World Series', ja: 'ワールドシリーズ' }, classicRound: { en: 'Final', ja: '決勝' } },
});

const umpirePostOf = codeTable<Umpire['post']>({
    'Home Plate': 'home',
    'First Base': 'first',
    'Second Base': 'second',
    'Third Base': 'third',
    'Left Field': 'left',
    'Right Field': 'right',
});

/** What a live feed and a schedule both say of a game. */
export type Fixture = Pick<LiveFeed['gameData'], 'game' | 'datetime' | 'status' | 'teams' | 'venue'> & {
    scheduledInnings?: number | null;
};

function rulesOfYear({ game, teams, scheduledInnings }: Fixture, phase: Phase, isNational: boolean): RuleSet {
    const isShortDoubleheader = [2020, 2021].includes(game.season) && ['Y', 'S'].includes(game.doubleHeader ?? '');
    const innings = inRange(scheduledInnings, 1, 98) ?? (isShortDoubleheader ? 7 : 9);
    const placesRunner = isNational || (phase === 'regular' && game.season >= 2020);
    return {
        innings,
        maxInnings: null,
        designatedHitter: isNational || game.season === 2020 || game.season >= 2022 || teams.home.league?.id === AMERICAN_LEAGUE,
        tieBreak: placesRunner ? { fromInning: innings + 1, bases: [2] } : null,
        mercy: isNational && MERCY_ROUNDS.includes(game.type ?? '') ? RULE_SETS.nationalEarlyRound.mercy : [],
    };
}

/** The rules of the year, except where the game itself shows that it was played under others. */
function rulesAsPlayed({ gameData, liveData: { plays, boxscore } }: LiveFeed, { rules, phase }: Header): RuleSet {
    const usesDesignatedHitter = Object.values(boxscore.teams).some(({ players }) =>
        Object.values(players).some(
            (player) => (player.allPositions?.[0] ?? player.position)?.abbreviation === 'DH' && player.battingOrder
        )
    );
    const placed = plays.allPlays.find((play) => play.playEvents.some(({ details }) => details.eventType === 'runner_placed'));
    const last = plays.allPlays.at(-1);
    const endedLevel =
        isFinished(gameData.status) &&
        last?.about.halfInning === 'bottom' &&
        last.count?.outs === 3 &&
        last.result.awayScore === last.result.homeScore;
    return {
        ...rules,
        maxInnings: endedLevel && phase === 'allstar' && last.about.inning >= rules.innings ? last.about.inning : null,
        designatedHitter: rules.designatedHitter || usesDesignatedHitter,
        tieBreak: placed ? { fromInning: placed.about.inning, bases: [2] } : rules.tieBreak,
    };
}

export function headerOf(fixture: Fixture): Header {
    const { game, datetime, status, teams, venue } = fixture;
    const type = gameTypeOf(game.type) ?? { phase: 'exhibition' };
    const isNational = isNationalTeam(teams.away) || isNationalTeam(teams.home);
    // The minor leagues' files have the same format, and their figures must not join the majors'.
    const isFarm = !isNational && !isMajorLeagueTeam(teams.away) && !isMajorLeagueTeam(teams.home);
    // A time still to be decided is a placeholder, which can stay in the file after the game is played.
    const startTime = instantOf(datetime.resumedFromDateTime ?? (status.startTimeTBD ? null : datetime.dateTime)) ?? null;
    const localDate = datetime.officialDate ?? datetime.originalDate;
    const date = startTime ? japanDate(startTime) : localDate && addDays(localDate, 1);
    if (!date) throw new UnreadableFile('the game has no date');
    return {
        genre: isNational ? 'national' : 'mlb',
        isFarm,
        phase: type.phase,
        season: Math.floor(game.season),
        date,
        startTime,
        gameNumber: (game.doubleHeader ?? 'N') === 'N' ? undefined : inRange(game.gameNumber, 1, 9),
        away: teamOf(teams.away),
        home: teamOf(teams.home),
        rules: rulesOfYear(fixture, type.phase, isNational),
        park: parkNamed(venue?.name),
        ...(isNational
            ? { tournament: type.classicRound && CLASSIC, round: type.classicRound }
            : { tournament: isFarm ? MINOR_LEAGUES : type.name }),
        credit: CREDIT,
    };
}

export function headerOfFeed(feed: LiveFeed): Header {
    const header = headerOf({ ...feed.gameData, scheduledInnings: feed.liveData.linescore.scheduledInnings });
    return { ...header, rules: rulesAsPlayed(feed, header) };
}

/** The files' records include a finished game. In the postseason they are the series', so they are left out. */
export function recordsBefore({ game, status, teams }: Fixture, runs: Partial<BySide<number | null>>): Details['recordsBefore'] {
    const [away, home] = SIDES.map((side) => {
        const lead = isFinished(status) ? Math.sign((runs[side] ?? NaN) - (runs[otherSide(side)] ?? NaN)) : 0;
        const wins = inRange((teams[side].record?.wins ?? NaN) - Math.max(0, lead), 0, 999);
        const losses = inRange((teams[side].record?.losses ?? NaN) - Math.max(0, -lead), 0, 999);
        return wins === undefined || losses === undefined ? undefined : { wins, losses };
    });
    return away && home && ['R', 'S'].includes(game.type ?? '') ? { away, home } : undefined;
}

export function detailsOf(feed: LiveFeed): Details {
    const { gameInfo, probablePitchers } = feed.gameData;
    const { teams: totals } = feed.liveData.linescore;
    const { info, officials } = feed.liveData.boxscore;
    // Older files have these only as the box score's footnotes: "51,932." and "1:43 (1:58 delay)."
    const footnote = (name: string): string => info?.find(({ label }) => label === name)?.value ?? '';
    const [, hours, minutes] = /^(\d+):(\d\d)/.exec(footnote('T')) ?? [];
    const attendance = gameInfo?.attendance || parseInt(footnote('Att').replaceAll(',', ''), 10);
    const duration = gameInfo?.gameDurationMinutes || Number(hours) * 60 + Number(minutes);
    return {
        probableStarters: { away: idOrNull(probablePitchers?.away), home: idOrNull(probablePitchers?.home) },
        umpires: (officials ?? []).slice(0, 8).flatMap(({ official, officialType }): Umpire[] => {
            const post = umpirePostOf(officialType);
            const name = tidy(official.fullName);
            return post && name ? [{ post, name: { en: name } }] : [];
        }),
        // Behind closed doors the figure is a filler of 0 or 1.
        attendance: inRange(attendance, 2, 999_999),
        durationMin: isFinished(feed.gameData.status) ? inRange(duration, 1, 9999) : undefined,
        weather: weatherOf(feed),
        recordsBefore: recordsBefore(feed.gameData, { away: totals?.away?.runs, home: totals?.home?.runs }),
    };
}
