import { z } from 'zod';

const wholeNumber = (max: number): z.ZodType<number, string> =>
    z
        .string()
        .refine((text) => /^\d+$/.test(text) && Number(text) <= max, `must be a whole number from 0 to ${max}`)
        .transform(Number);

const environmentSchema = z.object({
    PORT: wholeNumber(65_535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('.data'),
    DATABASE_URL: z
        .string()
        .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://')
        .optional(),
    FEED_KEY: z
        .string()
        .regex(/^[!-~]+$/, 'must be printable ASCII with no spaces')
        .optional(),
    TRUST_PROXY: wholeNumber(9).default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent').default('info'),
});

const settingsSchema = environmentSchema.transform((given) => ({
    port: given.PORT,
    host: given.HOST,
    dataDir: given.DATA_DIR,
    databaseUrl: given.DATABASE_URL,
    feedKey: given.FEED_KEY,
    /** How many proxies stand between a fan and this server. */
    trustProxy: given.TRUST_PROXY,
    logLevel: given.LOG_LEVEL,
}));

export type Settings = z.output<typeof settingsSchema>;

/** An empty setting counts as unset. A wrong one is named, but not shown: it may be a secret. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
    const result = settingsSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
    if (!result.success) throw new Error(result.error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join(' '));
    return result.data;
}

/** Where this machine reaches a server that listens on that host and port. */
export function localUrl(host: string, port: number): string {
    const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
    return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`;
}
