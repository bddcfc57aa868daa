import { z } from 'zod';
import { idSchema, instantSchema } from './basics.schema';

export const signInSchema = z
    .object({
        installId: z
            .string()
            .min(16)
            .max(100)
            .optional()
            .describe('A random secret that the app keeps. The same one gives the same user'),
    })
    .meta({ id: 'SignIn' });

export const mvpVoteSchema = z.object({ playerId: idSchema }).meta({ id: 'MvpVote' });

export const mvpPollSchema = z
    .object({
        status: z
            .enum(['not_final', 'open', 'closed'])
            .describe(
                "By the server's clock. With no `endedAt`, a game of today ends when its final arrives, and any other is closed"
            ),
        closesAt: instantSchema.nullable(),
        totalVotes: z.int().describe('As counted. One address counts for at most 100, or a fifth of this if that is more'),
        results: z
            .array(z.object({ playerId: idSchema, votes: z.int(), percent: z.int() }))
            .describe('Those with a vote, most votes first. Each percentage is rounded by itself'),
        myVote: idSchema.nullable().describe("The choice of the bearer token's user"),
    })
    .meta({ id: 'MvpPoll' });

export type MvpPoll = z.infer<typeof mvpPollSchema>;
