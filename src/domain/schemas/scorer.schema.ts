import { z } from 'zod';
import { idSchema, instantSchema, playerSchema, teamSchema, textSchema } from './basics.schema';
import { gameSchema } from './document.schema';
import { lineupSchema } from './event.schema';
import { FEED_LIMITS, gameUpdateSchema } from './feed.schema';

const nameSchema = textSchema(60).trim().min(1).normalize().describe("The scorer's name, which no other valid code has");

export const scorerNameSchema = z.strictObject({ name: nameSchema });
export const scorerGiftSchema = z.strictObject({
    name: nameSchema,
    gameIds: z.array(idSchema).min(1).max(FEED_LIMITS.gamesPerBatch),
});
export const newScorerSchema = z.object({ name: nameSchema, code: z.string().describe('Given only this once') });

export const scorerListSchema = z.object({
    scorers: z.array(
        z.object({ name: nameSchema, createdAt: instantSchema, revokedAt: instantSchema.nullable(), gameIds: z.array(idSchema) })
    ),
});

export const scorerDeskSchema = z.object({
    name: nameSchema,
    games: z.array(gameSchema).describe('The latest that the code began or was given, newest first'),
    teams: z.array(teamSchema),
});

export const savedTeamSchema = z
    .object({
        team: teamSchema,
        players: z.array(playerSchema),
        lineup: lineupSchema.pick({ batters: true, pitcherId: true }).nullable().describe('The last starting lineup'),
    })
    .meta({ id: 'SavedTeam', description: 'A team as its latest games name it.' });

export const scorerWriteSchema = z.strictObject({
    device: idSchema.describe('The same for all that one phone sends'),
    takeOver: z.boolean().optional().describe('Shuts out whoever wrote the game last'),
    game: gameUpdateSchema.pick({
        id: true,
        version: true,
        header: true,
        details: true,
        players: true,
        report: true,
        events: true,
        put: true,
        withdraw: true,
    }),
});

export type NewScorer = z.infer<typeof newScorerSchema>;
export type ScorerList = z.infer<typeof scorerListSchema>;
export type ScorerDesk = z.infer<typeof scorerDeskSchema>;
export type SavedTeam = z.infer<typeof savedTeamSchema>;
export type ScorerWrite = z.infer<typeof scorerWriteSchema>;
