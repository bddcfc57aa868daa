import { CLUBS } from '../clubs';
import { farmDistrictOf } from '../farm';
import { japanMidnight, MINUTE_MS } from '../japanTime';
import { RULE_SETS } from '../ruleSets';
import type { Team } from '../schemas/basics.schema';
import type { Header, RuleSet } from '../schemas/feed.schema';
import type { League } from '../vocabulary';
import { randomId } from './randomId';

export type Competition = keyof typeof RULE_SETS;

interface Preset extends Pick<Header, 'genre' | 'isFarm' | 'phase'> {
    /** Those whose teams play in it. A new team joins the first. */
    leagues: [League, ...League[]];
}

const NPB: Preset = { genre: 'pro', isFarm: false, phase: 'regular', leagues: ['pro_central', 'pro_pacific'] };
const MLB: Preset = { ...NPB, genre: 'mlb', leagues: ['mlb'] };
const SCHOOL: Preset = { ...NPB, genre: 'highschool', leagues: ['highschool'] };
const NATIONAL: Preset = { ...NPB, genre: 'national', leagues: ['national'] };

export const COMPETITIONS: Record<Competition, Preset> = {
    highSchoolRegional: SCHOOL,
    highSchool: SCHOOL,
    npbFarm: { ...NPB, isFarm: true, leagues: ['farm_east', 'farm_central', 'farm_west'] },
    npb: NPB,
    npbAllStar: { ...NPB, phase: 'allstar' },
    mlb: MLB,
    mlbPostseason: { ...MLB, phase: 'postseason' },
    nationalEarlyRound: NATIONAL,
    national: NATIONAL,
};

export const COMPETITION_NAMES = Object.keys(COMPETITIONS) as Competition[];

const FARM_TEAMS = CLUBS.map((club): Team => ({
    ...club,
    id: `farm-${club.id}`,
    league: farmDistrictOf(club.shortNameJa ?? ''),
    clubId: club.id,
}));

/** The teams that he can pick for a competition: those that the phone knows, then NPB's other clubs or their farm teams. */
export function teamsFor(competition: Competition, saved: Team[]): Team[] {
    const isSaved = ({ id, clubId }: Team): boolean => saved.some((team) => (clubId ? team.clubId === clubId : team.id === id));
    const unsaved = [...CLUBS, ...FARM_TEAMS].filter((team) => !isSaved(team));
    return [...saved, ...unsaved].filter(({ league }) => COMPETITIONS[competition].leagues.includes(league));
}

const TEAM_COLORS = ['#1d4ed8', '#b91c1c', '#15803d', '#7c3aed', '#c2410c', '#0f766e', '#334e68', '#9d174d'];

export function withTeamName(
    { nameJa: _, shortNameJa: __, ...team }: Omit<Team, 'name' | 'shortName' | 'letter'>,
    name: string
): Team {
    const letter = ([...name][0] ?? '').toUpperCase();
    return {
        ...team,
        name,
        shortName: name,
        letter,
        ...(team.league === 'national' && { isJapan: team.isJapan || /japan|日本|ジャパン/i.test(name) }),
    };
}

/** Its colour comes from its name, and is never its first opponent's. */
export function newTeam(name: string, competition: Competition, opponent?: Team): Team {
    const colors = TEAM_COLORS.filter((each) => each !== opponent?.colorHex);
    const color = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % colors.length;
    const league = COMPETITIONS[competition].leagues[0];
    return withTeamName({ id: `team-${randomId(10)}`, league, colorHex: colors[color] as string }, name);
}

const namesOf = ({ name, shortName, nameJa, shortNameJa }: Team): string[] =>
    [name, shortName, nameJa, shortNameJa].flatMap((each) => (each ? folded(each) : []));
const folded = (text: string): string => tidyText(text).normalize('NFKC').toLowerCase();

export const teamsMatching = (teams: Team[], typed: string): Team[] =>
    teams.filter((team) => namesOf(team).some((name) => name.includes(folded(typed))));

export const teamNamed = (teams: Team[], typed: string): Team | undefined =>
    teams.find((team) => namesOf(team).includes(folded(typed)));

/** The rules for a game of that many innings. The extra innings and the tie-break move with its end. */
export function withInnings(rules: RuleSet, innings: number): RuleSet {
    const shift = innings - rules.innings;
    return {
        ...rules,
        innings,
        maxInnings: rules.maxInnings && rules.maxInnings + shift,
        tieBreak: rules.tieBreak && { ...rules.tieBreak, fromInning: rules.tieBreak.fromInning + shift },
        mercy: rules.mercy.filter(({ afterInning }) => afterInning < innings),
    };
}

/** The instant of a time in Japan, typed as 13:30 or 1330. Null for none, and undefined for what is no time. */
export function startTimeOf(date: string, typed: string): string | null | undefined {
    if (!folded(typed)) return null;
    const [, hours, minutes] = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/.exec(folded(typed)) ?? [];
    return hours && new Date(japanMidnight(date) + (Number(hours) * 60 + Number(minutes)) * MINUTE_MS).toISOString();
}

export function newHeader(competition: Competition, date: string, away: Team, home: Team): Header {
    const { genre, isFarm, phase } = COMPETITIONS[competition];
    const isInterleague = competition === 'npb' && away.league !== home.league;
    const setting = { genre, isFarm, phase: isInterleague ? 'interleague' : phase, season: Number(date.slice(0, 4)) } as const;
    return { ...setting, date, startTime: null, away, home, rules: RULE_SETS[competition] };
}

/** A Japanese keyboard gives full-width digits. */
export const tidyNumber = (typed: string): string => tidyText(typed).replace(/[０-９]/g, (digit) => digit.normalize('NFKC'));

/** Typed or pasted text as the feed takes it: on one line, with no control character. */
export const tidyText = (typed: string): string => typed.replace(/[\p{Cc}\s]+/gu, ' ').trim();
