import { z } from 'zod';
import { countSchema, idSchema, linkSchema, textSchema } from './basics.schema';

const VIDEOS_PER_BATCH = 500;

const ownPathSchema = z
    .string()
    .max(2000)
    .regex(/^(\/[\w.-]+)+$/);

export const videoSchema = z
    .strictObject({
        id: idSchema.describe('A video sent again under the same id replaces the first'),
        gameId: idSchema,
        kind: z.enum(['highlight', 'interview', 'stream']),
        title: textSchema(200),
        titleJa: textSchema(200).optional(),
        url: z
            .union([linkSchema, ownPathSchema], 'must be an http(s) address, or a path on this server')
            .describe('An http(s) address. A feed may send a path on this server, which each fan is given as a whole address'),
        durationSec: countSchema.nullish(),
        isPage: z
            .boolean()
            .optional()
            .describe('True for a web page, which opens in the browser. Left out, a stream that names no media file is one'),
    })
    .meta({ id: 'Video' });

export const videoBatchSchema = z.strictObject({ videos: z.array(videoSchema).min(1).max(VIDEOS_PER_BATCH) });

export type Video = z.infer<typeof videoSchema>;
