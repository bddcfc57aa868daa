import { z } from 'zod';
import { isTeamItem, NOTICE_KEYS, NOTIF_KEYS } from '../alerts/items';
import { findClub } from '../clubs';
import { HALVES } from '../vocabulary';
import { bySide, idSchema, playerSchema, teamSchema, wordingSchema } from './basics.schema';

const noticeSchema = z
    .strictObject({
        id: idSchema.describe('The same each time it is sent, so that it is delivered once'),
        key: z.enum(NOTICE_KEYS),
        teamId: idSchema.optional().describe('The club, for a `fav_` item'),
        gameId: idSchema.optional().describe('The game that a tap opens'),
        text: wordingSchema,
    })
    .refine(({ key, teamId }) => !isTeamItem(key) || findClub(teamId), { path: ['teamId'], message: 'must be one of the 12 clubs' })
    .meta({ id: 'Notice' });

export const noticeBatchSchema = z.strictObject({ notices: z.array(noticeSchema).min(1).max(100) });

const alertSchema = z
    .object({
        id: z.string().describe('The same for the same happening, however often it is sent'),
        key: z.enum(NOTIF_KEYS),
        teamId: idSchema.nullable(),
        gameId: idSchema.nullable(),
        text: wordingSchema.optional().describe("A notice's words"),
        scene: z
            .object({
                teams: bySide(teamSchema),
                score: bySide(z.int()).optional(),
                when: z.object({ inning: z.int(), half: z.enum(HALVES) }).optional(),
                players: z.array(playerSchema),
            })
            .optional()
            .describe('What the app words a game alert from'),
    })
    .meta({ id: 'Alert' });

export const alertPageSchema = z.object({ epoch: z.string(), cursor: z.int(), alerts: z.array(alertSchema) });

export type Alert = z.infer<typeof alertSchema>;
export type AlertScene = NonNullable<Alert['scene']>;
export type AlertPage = z.infer<typeof alertPageSchema>;
