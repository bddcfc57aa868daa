import { addDays, japanDate, RULE_SETS } from '@/domain';
import type { Details, Header, Phase, RuleSet, Wording } from '@/domain';
import { UnreadableFile } from '../source';
import type { LiveFeed } from './liveFeed';
import { isFinished } from './status';
import { isNationalTeam, teamOf } from './teams';
import { codeTable, idOrNull, inRange, instantOf, tidy } from './values';

type Umpire = NonNullable<Details['umpires']>[number];

const AMERICAN_LEAGUE = 103;
const CREDIT = { text: { en: 'Data © MLB Advanced Media, L.P.', ja: 'データ © MLB Advanced Media, L.P.' } };
const CLASSIC = { en: 'World Baseball Classic', ja: 'ワールド・ベースボール・クラシック' };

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

/** The rules of the year, except where the game itself shows that it was played under others. */
function rulesOf(feed: LiveFeed, phase: Phase, isNational: boolean): RuleSet {
    const { game, teams } = feed.gameData;
    const { plays, linescore, boxscore } = feed.liveData;
    const isShortDoubleheader = [2020, 2021].includes(game.season) && ['Y', 'S'].includes(game.doubleHeader ?? '');
    const innings = inRange(linescore.scheduledInnings, 1, 99) ?? (isShortDoubleheader ? 7 : 9);

    const usesDesignatedHitter = Object.values(boxscore.teams).some(({ players }) =>
        Object.values(players).some(
            (player) => (player.allPositions?.[0] ?? player.position)?.abbreviation === 'DH' && player.battingOrder
        )
    );
    const isUniversal = isNational || game.season === 2020 || game.season >= 2022;

    const placed = plays.allPlays.find((play) => play.playEvents.some(({ details }) => details.eventType === 'runner_placed'));
    const placesRunner = placed || isNational || (phase === 'regular' && game.season >= 2020);

    const last = plays.allPlays.at(-1);
    const endedLevel =
        isFinished(feed) &&
        last?.about.halfInning === 'bottom' &&
        last.count?.outs === 3 &&
        last.result.awayScore === last.result.homeScore;
    return {
        innings,
        maxInnings: endedLevel && phase === 'allstar' && last.about.inning >= innings ? last.about.inning : null,
        designatedHitter: isUniversal || usesDesignatedHitter || teams.home.league?.id === AMERICAN_LEAGUE,
        tieBreak: placesRunner ? { fromInning: placed?.about.inning ?? innings + 1, bases: [2] } : null,
        mercy: isNational && game.type === 'F' ? RULE_SETS.nationalEarlyRound.mercy : [],
    };
}

export function headerOf(feed: LiveFeed): Header {
    const { game, datetime, status, teams, venue } = feed.gameData;
    const type = gameTypeOf(game.type) ?? { phase: 'exhibition' };
    const isNational = isNationalTeam(teams.away) || isNationalTeam(teams.home);
    // A time still to be decided is a placeholder, which can stay in the file after the game is played.
    const startTime = instantOf(datetime.resumedFromDateTime ?? (status.startTimeTBD ? null : datetime.dateTime)) ?? null;
    const localDate = datetime.officialDate ?? datetime.originalDate;
    const date = startTime ? japanDate(startTime) : localDate && addDays(localDate, 1);
    if (!date) throw new UnreadableFile('gameData.datetime: the game has no date');
    const park = tidy(venue?.name);
    return {
        genre: isNational ? 'national' : 'mlb',
        isFarm: false,
        phase: type.phase,
        season: Math.floor(game.season),
        date,
        startTime,
        gameNumber: (game.doubleHeader ?? 'N') === 'N' ? undefined : inRange(game.gameNumber, 1, 9),
        away: teamOf(teams.away),
        home: teamOf(teams.home),
        rules: rulesOf(feed, type.phase, isNational),
        park: park ? { en: park } : undefined,
        ...(isNational ? { tournament: type.classicRound && CLASSIC, round: type.classicRound } : { tournament: type.name }),
        credit: CREDIT,
    };
}

export function detailsOf(feed: LiveFeed): Details {
    const { gameInfo, probablePitchers } = feed.gameData;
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
        durationMin: isFinished(feed) ? inRange(duration, 1, 9999) : undefined,
    };
}
