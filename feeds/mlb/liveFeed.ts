import { z } from 'zod';
import { parseJson, UnreadableFile } from '../source';

// Only what the importer reads. Whatever a game can do without is optional, since the format has grown over the years.
const MAX_PLAYS = 500;
const MAX_PER_PLAY = 200;

const text = z.string().nullish();
const number = z.number().nullish();
const flag = z.boolean().nullish();
const id = z.int().min(0);
const person = z.object({ id, fullName: text });
const coded = z.object({ code: text, abbreviation: text, description: text }).nullish();
const count = z.object({ balls: number, strikes: number, outs: number }).nullish();
const review = z.object({ isOverturned: flag, inProgress: flag, player: person.nullish() }).nullish();
const bothSides = <T extends z.ZodType>(schema: T): z.ZodObject<{ away: T; home: T }> => z.object({ away: schema, home: schema });

const playEvent = z.object({
    index: id,
    type: text,
    isPitch: flag,
    startTime: text,
    endTime: text,
    count,
    details: z
        .object({
            call: coded,
            code: text,
            type: coded,
            eventType: text,
            description: text,
            isInPlay: flag,
            isBall: flag,
            isStrike: flag,
        })
        .default({}),
    pitchData: z
        .object({
            startSpeed: number,
            strikeZoneTop: number,
            strikeZoneBottom: number,
            coordinates: z.object({ pX: number, pZ: number }).nullish(),
            breaks: z.object({ spinRate: number, breakHorizontal: number, breakVerticalInduced: number }).nullish(),
        })
        .nullish(),
    hitData: z
        .object({
            trajectory: text,
            location: text,
            totalDistance: number,
            launchSpeed: number,
            launchAngle: number,
            coordinates: z.object({ coordX: number, coordY: number }).nullish(),
        })
        .nullish(),
    player: person.nullish(),
    replacedPlayer: person.nullish(),
    position: coded,
    battingOrder: text,
    base: number,
    reviewDetails: review,
});

const runnerRow = z.object({
    movement: z.object({ start: text, end: text, isOut: flag, outNumber: number }),
    details: z.object({
        runner: person,
        playIndex: z.int(),
        eventType: text,
        movementReason: text,
        earned: flag,
        responsiblePitcher: person.nullish(),
    }),
    credits: z.array(z.object({ credit: text, position: coded })).nullish(),
});

const play = z.object({
    about: z.object({
        inning: z.int().min(1).max(99),
        halfInning: z.enum(['top', 'bottom']),
        isComplete: flag,
        startTime: text,
        endTime: text,
    }),
    result: z.object({ event: text, eventType: text, description: text, rbi: number, awayScore: number, homeScore: number }),
    count,
    matchup: z.object({
        batter: person,
        pitcher: person,
        batSide: coded,
        pitchHand: coded,
        postOnFirst: person.nullish(),
        postOnSecond: person.nullish(),
        postOnThird: person.nullish(),
    }),
    playEvents: z.array(playEvent).max(MAX_PER_PLAY),
    runners: z.array(runnerRow).max(MAX_PER_PLAY).default([]),
    reviewDetails: review,
});

const winsAndLosses = z.object({ wins: number, losses: number }).nullish();

const team = z.object({
    id,
    name: z.string(),
    teamName: text,
    abbreviation: text,
    league: z.object({ id: number }).nullish(),
    sport: z.object({ id: number }).nullish(),
    record: winsAndLosses,
});

const player = person.extend({
    lastName: text,
    useLastName: text,
    primaryNumber: text,
    birthDate: z.iso.date().optional().catch(undefined),
    birthCity: text,
    birthStateProvince: text,
    birthCountry: text,
    primaryPosition: coded,
    batSide: coded,
    pitchHand: coded,
});

// Passed through whole: `statLines.ts` picks the counts that it knows.
const stats = z.custom<Record<string, unknown>>((value) => typeof value === 'object').nullish();
const statGroups = z.object({ batting: stats, pitching: stats, fielding: stats }).nullish();

const boxPlayer = z.object({
    person,
    jerseyNumber: text,
    battingOrder: text,
    position: coded,
    allPositions: z.array(coded).nullish(),
    stats: statGroups,
    seasonStats: statGroups,
});

const boxTeam = z.object({
    players: z.record(z.string(), boxPlayer).default({}),
    pitchers: z.array(id).default([]),
    bench: z.array(id).default([]),
    bullpen: z.array(id).default([]),
});

const totals = z.object({ runs: number, hits: number, errors: number }).nullish();
const maybePerson = person.nullish();

const status = z.object({ codedGameState: z.string(), detailedState: text, reason: text, startTimeTBD: flag });

/** What a schedule's games have in common with a live feed. */
export const sharedFields = { text, number, id, person, team, status, stats, totals, winsAndLosses, bothSides };

const liveFeedSchema = z.object({
    gamePk: id,
    metaData: z.object({ timeStamp: text }).nullish(),
    gameData: z.object({
        game: z.object({ type: text, season: z.coerce.number(), doubleHeader: text, gameNumber: number }),
        datetime: z.object({
            dateTime: text,
            officialDate: z.iso.date().nullish(),
            originalDate: z.iso.date().nullish(),
            resumeDateTime: text,
            resumedFromDateTime: text,
        }),
        status,
        teams: bothSides(team),
        players: z.record(z.string(), player).default({}),
        venue: z.object({ name: text }).nullish(),
        weather: z.object({ condition: text, temp: z.coerce.string().nullish(), wind: text }).nullish(),
        gameInfo: z.object({ attendance: number, gameDurationMinutes: number }).nullish(),
        probablePitchers: bothSides(maybePerson).nullish(),
    }),
    liveData: z.object({
        plays: z.object({ allPlays: z.array(play).max(MAX_PLAYS) }),
        linescore: z
            .object({
                scheduledInnings: number,
                inningState: text,
                balls: number,
                strikes: number,
                outs: number,
                innings: z.array(bothSides(totals)).nullish(),
                teams: bothSides(totals).nullish(),
                offense: z.object({ first: maybePerson, second: maybePerson, third: maybePerson }).nullish(),
            })
            .default({}),
        boxscore: z.object({
            teams: bothSides(boxTeam),
            officials: z.array(z.object({ official: person, officialType: text })).nullish(),
            info: z.array(z.object({ label: text, value: text })).nullish(),
        }),
        decisions: z.object({ winner: maybePerson, loser: maybePerson, save: maybePerson }).nullish(),
    }),
});

export type LiveFeed = z.infer<typeof liveFeedSchema>;
export type FeedStatus = z.infer<typeof status>;
export type Play = z.infer<typeof play>;
export type PlayEvent = z.infer<typeof playEvent>;
export type RunnerRow = z.infer<typeof runnerRow>;
export type FeedTeam = z.infer<typeof team>;
export type FeedPlayer = z.infer<typeof player>;
export type BoxPlayer = z.infer<typeof boxPlayer>;

export function checked<T>(schema: z.ZodType<T>, value: unknown): T {
    const parsed = schema.safeParse(value);
    if (parsed.success) return parsed.data;
    const [issue] = parsed.error.issues;
    throw new UnreadableFile(`${issue?.path.join('.')}: ${issue?.message}`);
}

export const isLiveFeed = (json: string): boolean => /^\s*\{/.test(json) && /"(gameData|liveData)"\s*:/.test(json);

export const parseLiveFeed = (json: string): LiveFeed => checked(liveFeedSchema, parseJson(json));
