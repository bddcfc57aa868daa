import { z } from 'zod';
import { idSchema, instantSchema } from './basics.schema';

export const mvpVoteSchema = z.object({ playerId: idSchema }).meta({ id: 'MvpVote' });

export const mvpPollSchema = z
    .object({
        status: z.enum(['not_final', 'open', 'closed']).describe("By the server's clock. A final with no known end is closed"),
        closesAt: instantSchema.nullable(),
        totalVotes: z.int(),
        results: z
            .array(z.object({ playerId: idSchema, votes: z.int(), percent: z.int() }))
            .describe('Those with a vote, most votes first. The percentages add up to 100'),
        myVote: idSchema.nullable().describe("The choice of the bearer token's user"),
    })
    .meta({ id: 'MvpPoll' });

export type MvpPoll = z.infer<typeof mvpPollSchema>;
