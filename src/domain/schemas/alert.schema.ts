import { z } from 'zod';
import { isTeamItem, NOTICE_KEYS, NOTIF_KEYS } from '../alerts/items';
import { findClub } from '../clubs';
import { HALVES, PLAY_RESULTS, RUNNING_PLAYS, SIDES, SWINGS } from '../vocabulary';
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

const scoringSchema = z.object({
    runs: z.int(),
    rbi: z.int().describe('Of the first of `players`'),
    cause: z.enum([...PLAY_RESULTS, ...RUNNING_PLAYS]).optional(),
    swing: z.enum(SWINGS).optional(),
});

const alertSchema = z
    .object({
        id: z.string().describe('The same for the same occurrence, however often it is sent'),
        position: z.int().describe('Rises with each alert'),
        key: z.enum(NOTIF_KEYS),
        teamId: idSchema.nullable(),
        gameId: idSchema.nullable(),
        text: wordingSchema.optional().describe("The words of a notice, or of a day's high-school schedule or results"),
        scene: z
            .object({
                teams: bySide(teamSchema),
                score: bySide(z.int()).optional(),
                when: z.object({ inning: z.int(), half: z.enum(HALVES) }).optional(),
                side: z.enum(SIDES).optional().describe('Whose runs, chance, lineup or pitcher it is'),
                players: z.array(playerSchema).describe('In a pitching change, the new man and then the one who leaves'),
                scoring: scoringSchema.optional(),
            })
            .optional()
            .describe('What the app words a game alert from'),
    })
    .meta({ id: 'Alert' });

export const alertListSchema = z
    .object({
        ...revisionFields,
        cursor: z.int().describe('The position of the latest alert of these topics, to send as `after=` next time'),
        alerts: z.array(alertSchema).describe('Those of the last ten minutes, oldest first'),
    })
    .meta({ id: 'AlertList' });

export type Notice = z.infer<typeof noticeSchema>;
/** It gets its position when it is stored. Until then, its id serves to tell it only once. */
export type Alert = Omit<z.infer<typeof alertSchema>, 'position'>;
export type AlertScene = NonNullable<Alert['scene']>;
export type AlertScoring = z.infer<typeof scoringSchema>;
export type AlertList = z.infer<typeof alertListSchema>;
