import { japanDate, japanMidnight, RULE_SETS, type Credit, type Header, type Phase, type RuleSet, type Wording } from '@/domain';
import { parkNamed } from './parks';
import { teamOf, type ListedTeam } from './teams';

interface Competition {
    phase: Phase;
    tournament?: Wording;
    isFarm?: boolean;
    /** Its games are numbered: Game 1, Game 2. */
    isSeries?: boolean;
}

const series = (en: string, ja: string): Competition => ({ phase: 'postseason', tournament: { en, ja }, isSeries: true });

/** By the source's kind of game. */
const COMPETITIONS: Record<number, Competition | undefined> = {
    1: { phase: 'regular' },
    2: { phase: 'regular' },
    26: { phase: 'interleague' },
    3: series('Japan Series', '日本シリーズ'),
    35: series('CL Climax Series, First Stage', 'セ・CSファーストステージ'),
    36: series('CL Climax Series, Final Stage', 'セ・CSファイナルステージ'),
    37: series('PL Climax Series, First Stage', 'パ・CSファーストステージ'),
    38: series('PL Climax Series, Final Stage', 'パ・CSファイナルステージ'),
    4: { phase: 'allstar', tournament: { en: 'All-Star Series', ja: 'オールスターゲーム' }, isSeries: true },
    5: { phase: 'exhibition', tournament: { en: 'Preseason', ja: 'オープン戦' } },
    11: { phase: 'postseason', tournament: { en: 'Farm Championship', ja: 'ファーム日本選手権' }, isFarm: true },
    13: { phase: 'allstar', tournament: { en: 'Fresh All-Star Game', ja: 'フレッシュオールスター' }, isFarm: true },
};

// The source asks that its users see this sentence and its address.
const CREDIT: Credit = {
    text: {
        en: 'This uses data sourced from the Nippon Baseball Data Repository',
        ja: 'Nippon Baseball Data Repository のデータを使用しています',
    },
    url: 'https://github.com/armstjc/Nippon-Baseball-Data-Repository',
};

/** What a schedule's row and a pitch-by-pitch row both say of a game. */
export interface Fixture {
    kind: number;
    round: number | undefined;
    /** In epoch milliseconds. */
    start: number;
    away: ListedTeam;
    home: ListedTeam;
    park: string;
}

export const isKnownKind = (kind: number): boolean => kind in COMPETITIONS;

export function headerOf(fixture: Fixture): Header {
    const { kind, round, start, park } = fixture;
    // A game of an unknown kind must not count toward a season.
    const competition = COMPETITIONS[kind] ?? { phase: 'exhibition' };
    const { phase, tournament, isSeries, isFarm } = competition;
    const date = japanDate(start);
    const season = Number(date.slice(0, 4));
    const [away, home] = [teamOf(fixture.away, season), teamOf(fixture.home, season)];
    return {
        genre: 'pro',
        isFarm: isFarm ?? [away, home].every(({ league }) => league.startsWith('farm')),
        phase,
        season,
        date,
        // Midnight stands in for a start that is not yet fixed.
        startTime: start === japanMidnight(date) ? null : new Date(start).toISOString(),
        away,
        home,
        rules: rulesOf(fixture, competition, season),
        park: parkNamed(park),
        tournament,
        round: isSeries && round ? { en: `Game ${round}`, ja: `第${round}戦` } : undefined,
        credit: CREDIT,
    };
}

/** The pandemic shortened two seasons' games, but not the Japan Series, which has no limit after its seventh game. */
const SHORT_SEASONS: Record<number, number | undefined> = { 2020: 10, 2021: 9 };
const JAPAN_SERIES = 3;

function rulesOf({ kind, round = 1 }: Fixture, { phase, isFarm }: Competition, season: number): RuleSet {
    // These go as far as the teams agree, and may try a tie-break.
    if (isFarm || phase === 'exhibition') return RULE_SETS.npbFarm;
    if (phase === 'allstar') return RULE_SETS.npbAllStar;
    if (kind === JAPAN_SERIES) return round > 7 ? { ...RULE_SETS.npb, maxInnings: null } : RULE_SETS.npb;
    return { ...RULE_SETS.npb, maxInnings: SHORT_SEASONS[season] ?? RULE_SETS.npb.maxInnings };
}

/** Versions below any time, so that a header without a start never replaces one with it. */
export const HEADER_VERSIONS = { noStart: 0, fromPlays: 1 };

/** A time as the version of what was known then. */
export const versionAt = (instant: number | undefined): number =>
    Math.max(HEADER_VERSIONS.fromPlays + 1, Math.floor((instant ?? 0) / 1000));
