import { z } from 'zod';
import { BATTING_COUNTS, LEAGUES, PITCHING_COUNTS, STAT_SCOPES } from '../vocabulary';
import { dateSchema, idSchema, pitchingSchema, teamSchema } from './basics.schema';
import { gameSchema } from './document.schema';

const KEYS = [
    '`game`, `season`, `pinch`: `batting` or `pitching`.',
    '`last5`: `<role>:<gameId>`, newest first, before this game.',
    "`vsPitcher3y`: the pitcher's id.",
    '`split`: `<role>:hand:R|L`, `<role>:runners:none|first|scoring` or `<role>:opponent:<teamId>`;',
    "a pitcher's hand and runners splits hold the batters' counts against him.",
    '`special`: `<role>:interleague|postseason|allstar`.',
    '`zone`: `batting:<row>:<column>`, 0 to 2 from the top left as seen from the mound.',
];

const partialSchema = z
    .object({ games: z.int() })
    .optional()
    .describe('Set where history is incomplete: how many games it rests on');

export const statLineSchema = z
    .object({
        playerId: idSchema,
        scope: z.enum(STAT_SCOPES),
        key: z.string().describe(KEYS.join(' ')),
        values: z.partialRecord(z.enum([...BATTING_COUNTS, ...PITCHING_COUNTS]), z.int()).describe('An unknown count is left out'),
        partial: partialSchema,
        official: pitchingSchema.optional().describe("In `/history`: the source's totals after this game, which overrule the sum"),
        date: dateSchema.optional().describe('In `last5`'),
        opponent: teamSchema.optional().describe('In `last5`, and in splits by an opponent that is not one of the 12 clubs'),
    })
    .meta({ id: 'StatLine' });

const tallyFields = { wins: z.int(), losses: z.int(), ties: z.int() };

const standingSchema = z
    .object({
        teamId: idSchema,
        league: z.enum(LEAGUES),
        ...tallyFields,
        place: z.int().describe('By winning percentage, which leaves out ties'),
        gamesBehind: z.number().describe('Behind the leader'),
    })
    .meta({ id: 'Standing' });

export const dayHistorySchema = z
    .object({
        season: z.int().nullable().describe('The season of the standings; null with no regular-season result stored'),
        standings: z.array(standingSchema).describe("The 12 clubs by league and place, that day's finals included"),
        starters: z
            .array(z.object({ gameId: idSchema, playerId: idSchema, values: pitchingSchema, partial: partialSchema }))
            .describe("Probable starters' seasons, for games that have not begun"),
    })
    .meta({ id: 'DayHistory' });

export const teamSummarySchema = z
    .object({
        lastFive: z.array(z.enum(['win', 'loss', 'tie'])).describe('Oldest first, up to and including that day'),
        previous: gameSchema.nullable().describe('The last final before that day'),
        next: gameSchema.nullable().describe('The first game after that day'),
        series: z.array(z.object({ opponentId: idSchema, ...tallyFields })).describe('This season, by opponent'),
        teams: z.array(teamSchema),
    })
    .meta({ id: 'TeamSummary' });

export const calendarSchema = z.object({ games: z.array(gameSchema), teams: z.array(teamSchema) }).meta({ id: 'Calendar' });

export type StatLine = z.infer<typeof statLineSchema>;
export type Standing = z.infer<typeof standingSchema>;
export type DayHistory = z.infer<typeof dayHistorySchema>;
export type TeamSummary = z.infer<typeof teamSummarySchema>;
export type TeamCalendar = z.infer<typeof calendarSchema>;
