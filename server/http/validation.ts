import { z } from 'zod';
import { DELAYS, type Delay } from '@/domain';
import { idSchema } from '@/domain/schemas';
import { invalid } from './errors';

const LONGEST_PROBLEM = 300;

/** The `delay=` of a query, in seconds. */
export const delaySchema = z
    .enum(DELAYS.map(String))
    .default('0')
    .transform((text) => Number(text) as Delay);

export const delayQuerySchema = z.object({ delay: delaySchema });
export const idParamsSchema = z.object({ id: idSchema });

/** Checks a body, a query or a path's parameters, and refuses with a 400 that names the first field at fault. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown, within: PropertyKey[] = []): z.output<Schema> {
    const result = schema.safeParse(input);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    throw invalid(
        z.core.toDotPath([...within, ...(issue?.path ?? [])]) || 'body',
        issue?.message.slice(0, LONGEST_PROBLEM) ?? 'is not valid'
    );
}
