import { z } from 'zod';
import { SIDES } from '../vocabulary';
import { battingSchema, bySide, dateSchema, idSchema, playerSchema } from './basics.schema';

export const previewSchema = z
    .object({
        series: z
            .object({
                wins: bySide(z.int()),
                ties: z.int(),
                isPartial: z.boolean().describe('The feed speaks of more games than are stored'),
                latest: z
                    .array(z.object({ gameId: idSchema, date: dateSchema, score: bySide(z.int()) }))
                    .describe('Up to five, newest first'),
            })
            .describe("The two teams' earlier games in this competition. Each side is the team that has it in this game"),
        hot: z
            .array(z.object({ player: playerSchema, side: z.enum(SIDES), games: z.int(), values: battingSchema }))
            .describe("Up to two batters a side, over their team's last five games that have box lines"),
    })
    .meta({ id: 'Preview' });

export type Preview = z.infer<typeof previewSchema>;
