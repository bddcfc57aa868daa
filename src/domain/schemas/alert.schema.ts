import { z } from 'zod';
import { isTeamItem, NOTICE_KEYS, NOTIF_KEYS } from '../alerts/items';
import { findClub } from '../clubs';
import { HALVES } from '../vocabulary';
import { bySide, idSchema, playerSchema, teamSchema, wordingSchema } from './basics.schema';
import { revisionFields } from './document.schema';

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
        id: z.string().describe('The same for the same occurrence, however often it is sent'),
        position: z.int().describe('Rises with each alert'),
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

export const alertListSchema = z
    .object({
        ...revisionFields,
        cursor: z.int().describe('The position of the latest alert, to send as `after=` next time'),
        alerts: z.array(alertSchema).describe('Those of the last ten minutes, oldest first'),
    })
    .meta({ id: 'AlertList' });

export type Notice = z.infer<typeof noticeSchema>;
/** It gets its position when it is stored. */
export type Alert = Omit<z.infer<typeof alertSchema>, 'position'>;
export type AlertScene = NonNullable<Alert['scene']>;
export type AlertList = z.infer<typeof alertListSchema>;
