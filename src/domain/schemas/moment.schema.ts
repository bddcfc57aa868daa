import { z } from 'zod';
import { HIT_KINDS, SIDES } from '../vocabulary';
import { idSchema } from './basics.schema';

export const momentSchema = z
    .object({
        kind: z.enum(['perfect_game', 'no_hitter', 'walk_off_chance', 'cycle', 'shutout']),
        side: z.enum(SIDES).describe('Whose moment it is'),
        playerId: idSchema.nullable().describe('Null for a walk-off chance, and where several pitchers share it'),
        needs: z.enum(HIT_KINDS).optional().describe('The hit that he lacks for the cycle; absent once he has all four'),
    })
    .meta({ id: 'Moment', description: 'Something rare that is in reach, or that a final achieved.' });

export type Moment = z.infer<typeof momentSchema>;
