import { z } from 'zod';
import { LEAGUES } from '../vocabulary';
import { dateSchema, idSchema, pitchingSchema, teamSchema } from './basics.schema';
import { gameSchema, revisionFields } from './document.schema';
import { partialSchema } from './history.schema';

const tallySchema = z.object({ wins: z.int(), losses: z.int(), ties: z.int() });
const prospectSchema = z.enum(['won', 'open', 'out']);

const standingSchema = z
    .object({
        teamId: idSchema,
        league: z.enum(LEAGUES),
        ...tallySchema.shape,
        place: z.int().describe("By winning percentage, which leaves out ties, and then by the league's tie-breaks"),
        gamesBehind: z.number().describe('Behind the leader. Negative for a club that trails on percentage alone'),
        streak: z.int().describe('Wins in a row, or losses as a negative number. Ties are passed over'),
        gamesLeft: z.int().nullable().describe("Null, as are the next three, with any of the league's games missing"),
        magic: z.int().nullable().describe('Null unless it is lit, and 0 once the pennant is won'),
        pennant: prospectSchema.nullable(),
        climaxSeries: prospectSchema.nullable().describe('A place in it. Null also in a year that had none'),
    })
    .meta({ id: 'Standing' });

const dayFields = { ...revisionFields, date: dateSchema };
const seasonField = z.int().nullable().describe('The latest with a regular-season result by that day; null with none stored');

export const dayHistorySchema = z
    .object({
        ...dayFields,
        season: seasonField,
        standings: z.array(standingSchema).describe("The 12 clubs by league and place, that day's finals included"),
        starters: z
            .array(z.object({ gameId: idSchema, playerId: idSchema, values: pitchingSchema, partial: partialSchema }))
            .describe("Probable starters' seasons, for games that have not begun"),
        homeRunHitters: z
            .array(z.object({ gameId: idSchema, playerId: idSchema, before: z.int(), partial: partialSchema }))
            .describe("Each one's home runs before that game, in the day's Pro and MLB games"),
    })
    .meta({ id: 'DayHistory' });

export const standingsTrendSchema = z
    .object({
        ...dayFields,
        season: seasonField,
        dates: z.array(dateSchema).describe('The days of play'),
        clubs: z.array(z.object({ teamId: idSchema, gamesBehind: z.array(z.number()).describe('At the end of each of those') })),
    })
    .meta({ id: 'StandingsTrend' });

const postseasonSeriesSchema = z
    .object({
        stage: z.enum(['first', 'final', 'japan']).describe('A stage of the Climax Series, or the Japan Series'),
        opponentId: idSchema,
        ...tallySchema.shape,
        headStart: z.int().describe("The champion's advantage, counted in `wins`; negative where it is counted in `losses`"),
        winsNeeded: z.int().describe('0 once the series is won'),
        opponentWinsNeeded: z.int(),
    })
    .meta({ id: 'PostseasonSeries' });

export const teamSummarySchema = z
    .object({
        ...dayFields,
        lastFive: z.array(z.enum(['win', 'loss', 'tie'])).describe('Oldest first, up to and including that day'),
        previous: gameSchema.nullable().describe('The last final before that day'),
        next: gameSchema.nullable().describe('The first game after that day. Once it is under way, its plays are not kept up here'),
        series: z.array(z.object({ opponentId: idSchema, ...tallySchema.shape })).describe('This season, by opponent'),
        postseason: postseasonSeriesSchema.nullable().describe("The club's latest series of this season, as of that day"),
        teams: z.array(teamSchema),
    })
    .meta({ id: 'TeamSummary' });

export const nearestDaysSchema = z
    .object({ ...dayFields, previous: dateSchema.nullable(), next: dateSchema.nullable() })
    .meta({ id: 'NearestDays' });

export const finalsVersionSchema = z
    .object({ ...revisionFields, version: z.string().describe('Changes when a final arrives, is corrected or is removed') })
    .meta({ id: 'FinalsVersion' });

export const calendarSchema = z.object({ games: z.array(gameSchema), teams: z.array(teamSchema) }).meta({ id: 'Calendar' });

export type Tally = z.infer<typeof tallySchema>;
export type Prospect = z.infer<typeof prospectSchema>;
export type Standing = z.infer<typeof standingSchema>;
export type DayHistory = z.infer<typeof dayHistorySchema>;
export type StandingsTrend = z.infer<typeof standingsTrendSchema>;
export type PostseasonSeries = z.infer<typeof postseasonSeriesSchema>;
export type TeamSummary = z.infer<typeof teamSummarySchema>;
export type NearestDays = z.infer<typeof nearestDaysSchema>;
export type FinalsVersion = z.infer<typeof finalsVersionSchema>;
export type TeamCalendar = z.infer<typeof calendarSchema>;
