import { z } from 'zod';
import {
    FIELD_POSITIONS,
    HALVES,
    HANDS,
    PITCH_RESULTS,
    PITCH_TYPES,
    PLAY_RESULTS,
    POSITIONS,
    RUNNING_PLAYS,
    SIDES,
    STATUSES,
    SUBSTITUTION_ROLES,
    SWINGS,
} from '../vocabulary';
import { baseSchema, bySide, fractionSchema, idSchema, runnersSchema, wordingSchema } from './basics.schema';
import { battedBallSchema, callFields, fromSchema, noteFields, pitchTrackingSchema, toSchema } from './event.schema';

export const winChanceSchema = bySide(fractionSchema).meta({
    id: 'WinChance',
    description: 'An estimate that ignores who is playing. The rest is the chance of a tie.',
});

const situationSchema = z.object({ outs: z.int(), runners: runnersSchema });

const outcomeFields = {
    ball: battedBallSchema.optional(),
    strikeThree: z.enum(['swinging', 'called', 'bunt', 'no_pitch']).optional(),
    reached: z.boolean().optional().describe('True where the batter ended the play safe'),
};

export const plateAppearanceSchema = z
    .object({
        id: idSchema,
        gameId: idSchema,
        seq: z.int(),
        inning: z.int(),
        half: z.enum(HALVES),
        slot: z.int(),
        batterId: idSchema,
        pitcherId: idSchema,
        chargedBatterId: idSchema.optional().describe('Where a strikeout belongs to the batter who left (rule 9.15(b))'),
        chargedPitcherId: idSchema.optional().describe('Where a walk belongs to the pitcher who left (rule 9.16(h))'),
        batSide: z.enum(HANDS).nullable(),
        pitchHand: z.enum(HANDS).nullable(),
        isPinch: z.boolean().optional(),
        result: z
            .enum([...PLAY_RESULTS, 'cut_short'])
            .nullable()
            .describe('Null while it goes on'),
        ...outcomeFields,
        rbi: z.int().nullable(),
        before: situationSchema.describe('As things stood for its latest pitch or its result'),
        after: z
            .object({ outs: z.int(), runners: runnersSchema, awayScore: z.int(), homeScore: z.int(), winChance: winChanceSchema })
            .nullable(),
    })
    .meta({ id: 'PlateAppearance' });

export const pitchRecordSchema = z
    .object({
        id: idSchema,
        paId: idSchema,
        seq: z.int().describe('From 1 in its plate appearance'),
        pitcherId: idSchema,
        number: z.int().describe("The pitcher's running count"),
        speedKmh: z.int().nullable(),
        pitchType: z.enum(PITCH_TYPES).nullable(),
        zoneX: z.number().nullable(),
        zoneY: z.number().nullable(),
        tracking: pitchTrackingSchema.optional(),
        result: z.enum(PITCH_RESULTS),
        balls: z.int().describe('After the pitch, up to 4'),
        strikes: z.int().describe('After the pitch, up to 3'),
    })
    .meta({ id: 'Pitch' });

const place = {
    id: idSchema.describe("The event's id"),
    inning: z.int().describe('0 before the game'),
    half: z.enum(HALVES),
    paId: idSchema.optional().describe('The plate appearance that it falls in'),
    afterPitch: z.int().optional().describe('How many pitches of that plate appearance came before it'),
};

const chanceAfter = winChanceSchema.describe("After the play. A result's is in its plate appearance's `after`");

const playFields = {
    ...place,
    moves: z.array(z.object({ playerId: idSchema, from: fromSchema, to: toSchema })).describe('Lead runner first'),
    errors: z.array(z.enum(FIELD_POSITIONS).nullable()).optional(),
    outs: z.int().describe('After the play'),
    score: z.object({ away: z.int(), home: z.int() }).optional().describe('After the play, on scoring plays only'),
    swing: z.enum(SWINGS).optional().describe('What its runs did to the lead, if anything'),
};

export const playEntrySchema = z
    .discriminatedUnion('kind', [
        z.object({
            ...playFields,
            kind: z.literal('result'),
            batterId: idSchema,
            result: z.enum(PLAY_RESULTS),
            ...outcomeFields,
            rbi: z.int().optional().describe("On a scoring play: the feed's count, else the engine's own"),
        }),
        z.object({
            ...playFields,
            kind: z.literal('running'),
            play: z.enum(RUNNING_PLAYS),
            base: baseSchema.optional(),
            before: situationSchema.describe("Before the play. A result's is in its plate appearance"),
            winChance: chanceAfter,
        }),
    ])
    .meta({ id: 'PlayEntry' });

export const logEntrySchema = z
    .discriminatedUnion('kind', [
        ...playEntrySchema.options,
        z.object({ ...place, kind: z.literal('call'), ...callFields, balls: z.int(), strikes: z.int() }),
        z.object({
            ...place,
            kind: z.literal('substitution'),
            side: z.enum(SIDES),
            role: z.enum(SUBSTITUTION_ROLES),
            playerId: idSchema,
            replacedId: idSchema.nullable().describe('Null for a change of position'),
            position: z.enum(POSITIONS),
        }),
        z.object({ ...place, kind: z.literal('placed_runner'), playerId: idSchema, base: baseSchema }),
        z.object({ ...place, kind: z.literal('status'), status: z.enum(STATUSES), note: wordingSchema.optional() }),
        z.object({ ...place, kind: z.literal('note'), ...noteFields }),
        z
            .object({ ...place, kind: z.literal('gap'), score: playFields.score, winChance: chanceAfter })
            .describe('The source skipped a run or an out here'),
    ])
    .meta({ id: 'LogEntry' });

export type WinChance = z.infer<typeof winChanceSchema>;
export type PlateAppearance = z.infer<typeof plateAppearanceSchema>;
export type Pitch = z.infer<typeof pitchRecordSchema>;
export type PlayEntry = z.infer<typeof playEntrySchema>;
export type LogEntry = z.infer<typeof logEntrySchema>;
export type EntryOf<Kind extends LogEntry['kind']> = Extract<LogEntry, { kind: Kind }>;
/** What a plate appearance and its log entry share: enough to word the result. */
export type Outcome = Pick<PlateAppearance, 'result' | 'ball' | 'strikeThree' | 'reached'>;
