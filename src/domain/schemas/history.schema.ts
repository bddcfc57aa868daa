import { z } from 'zod';
import { BATTING_COUNTS, PITCHING_COUNTS, STAT_SCOPES } from '../vocabulary';
import { dateSchema, idSchema, pitchingSchema, teamSchema } from './basics.schema';

const KEYS = [
    '`game`, `season`, `pinch`, `streak`, `regular`: `batting` or `pitching`.',
    '`last5`: `<role>:<gameId>`, newest first, before this game.',
    "`vsPitcher3y`: the pitcher's id.",
    '`split`: `<role>:hand:R|L`, `<role>:runners:none|first|scoring` or `<role>:opponent:<teamId>`;',
    "a pitcher's hand and runners splits hold the batters' counts against him.",
    '`special`: `<role>:interleague|postseason|allstar`.',
    '`zone`: `batting:<row>:<column>`, 0 to 2 from the top left as seen from the mound.',
];

export const partialSchema = z
    .object({ games: z.int() })
    .optional()
    .describe('Set where history is incomplete: how many games it rests on');

export const countsSchema = z.partialRecord(z.enum([...BATTING_COUNTS, ...PITCHING_COUNTS]), z.int());

export const figureFields = {
    values: countsSchema.describe('An unknown count is left out'),
    provisional: countsSchema
        .optional()
        .describe("`er` or `rbi` with the engine's own count for the games that lack the official one"),
    era: z.number().optional().describe("The source's own ERA, which also covers games that are not stored"),
};

export const statLineSchema = z
    .object({
        playerId: idSchema,
        scope: z.enum(STAT_SCOPES),
        key: z.string().describe(KEYS.join(' ')),
        ...figureFields,
        partial: partialSchema,
        official: pitchingSchema.optional().describe("In `/history`: the source's totals after this game, which overrule the sum"),
        officialEra: z.number().optional().describe('In `/history`: `era` after this game'),
        teamId: idSchema.optional().describe('In `game`, for a man who played for both sides and so has a line for each'),
        date: dateSchema.optional().describe('In `last5`'),
        opponent: teamSchema.optional().describe('In `last5`, and in splits by an opponent that is not one of the 12 clubs'),
    })
    .meta({ id: 'StatLine' });

export type StatLine = z.infer<typeof statLineSchema>;
