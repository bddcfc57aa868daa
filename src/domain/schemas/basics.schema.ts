import { z } from 'zod';
import { BATTING_COUNTS, HANDS, LEAGUES, PITCHING_COUNTS, POSITIONS } from '../vocabulary';

export const idSchema = z
    .string()
    .regex(/^[A-Za-z0-9][\w.-]{0,63}$/, 'must be 1 to 64 letters, digits, dots, dashes or underscores');
export const dateSchema = z.iso.date();
export const instantSchema = z.iso.datetime({ offset: true });
export const countSchema = z.int().min(0).max(99_999);
export const scoreSchema = z.int().min(0).max(999);
export const inningSchema = z.int().min(1).max(99);
export const slotSchema = z.int().min(1).max(9);
export const baseSchema = z.literal([1, 2, 3]);
export const fractionSchema = z.number().min(0).max(1);
export const linkSchema = z.url({ protocol: /^https?$/ }).max(2000);

export const textSchema = (maxLength: number): z.ZodString =>
    z
        .string()
        .min(1)
        .max(maxLength)
        .regex(/^\P{Cc}*$/u, 'must hold no control character');
const nameSchema = textSchema(100);

export const wordingSchema = z
    .strictObject({ en: textSchema(500).optional(), ja: textSchema(500).optional() })
    .refine((wording) => wording.en ?? wording.ja, 'must have en or ja')
    .meta({ id: 'Wording', description: 'Text in English, Japanese or both. The app falls back on the other language.' });

export const teamSchema = z
    .strictObject({
        id: idSchema,
        league: z.enum(LEAGUES),
        name: nameSchema,
        shortName: nameSchema,
        nameJa: nameSchema.optional(),
        shortNameJa: nameSchema.optional(),
        letter: textSchema(3).describe('Drawn on the badge'),
        colorHex: z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'must look like #1d4ed8'),
        clubId: idSchema.optional().describe("A farm team's top team"),
        isJapan: z.boolean().optional().describe("Needed for a national team. Japan's, of any age group, give the national alerts"),
    })
    .refine(({ league, isJapan }) => league !== 'national' || isJapan !== undefined, {
        path: ['isJapan'],
        message: 'is needed for a national team',
    })
    .meta({ id: 'Team' });

export const playerSchema = z
    .strictObject({
        id: idSchema,
        teamId: idSchema,
        name: nameSchema,
        shortName: nameSchema.describe('As on a scoreboard. The engine tells apart two players of a game who share one'),
        nameJa: nameSchema.optional(),
        shortNameJa: nameSchema.optional(),
        number: textSchema(4).nullable(),
        bats: z.enum([...HANDS, 'S']).nullable(),
        throws: z.enum(HANDS).nullable(),
        position: z.enum(POSITIONS).optional().describe('His usual position'),
        isJapanese: z.boolean(),
        nameKana: nameSchema.optional().describe("How his name is read. This and the rest are left out of a game's document"),
        birthDate: dateSchema.optional(),
        hometown: wordingSchema.optional(),
        school: wordingSchema.optional(),
    })
    .meta({ id: 'Player' });

export const runnersSchema = z
    .strictObject({ first: idSchema.nullable(), second: idSchema.nullable(), third: idSchema.nullable() })
    .meta({ id: 'Runners' });

export const battingSchema = z.partialRecord(z.enum(BATTING_COUNTS), countSchema).meta({ id: 'BattingCounts' });
export const pitchingSchema = z.partialRecord(z.enum(PITCHING_COUNTS), countSchema).meta({ id: 'PitchingCounts' });

export const decisionsSchema = z
    .strictObject({
        win: idSchema.nullable(),
        loss: idSchema.nullable(),
        save: idSchema.nullable(),
        unprovenSave: idSchema.optional().describe('A finisher whose save the source neither proves nor rules out'),
        holds: z.array(idSchema).max(30).nullable().describe('Null where the source does not record holds'),
    })
    .meta({ id: 'Decisions' });

export const bySide = <T extends z.ZodType>(schema: T): z.ZodObject<{ away: T; home: T }, z.core.$strict> =>
    z.strictObject({ away: schema, home: schema });

export type Wording = z.infer<typeof wordingSchema>;
export type Team = z.infer<typeof teamSchema>;
export type Player = z.infer<typeof playerSchema>;
export type Runners = z.infer<typeof runnersSchema>;
export type Decisions = z.infer<typeof decisionsSchema>;
