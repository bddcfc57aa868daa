import { z } from 'zod';
import { GENRES, HALVES, PHASES, POSITIONS, SIDES, STATUSES, UMPIRE_POSTS } from '../vocabulary';
import {
    baseSchema,
    battingSchema,
    bySide,
    countSchema,
    dateSchema,
    decisionsSchema,
    idSchema,
    inningSchema,
    instantSchema,
    linkSchema,
    pitchingSchema,
    playerSchema,
    scoreSchema,
    slotSchema,
    teamSchema,
    textSchema,
    wordingSchema,
} from './basics.schema';
import { eventSchema } from './event.schema';

export const FEED_LIMITS = { gamesPerBatch: 200, eventsPerGame: 5000, playersPerGame: 200, rosterEntriesPerBatch: 5000 } as const;

const seasonSchema = z.int().min(1870).max(2200);
const playersSchema = z.array(playerSchema).max(FEED_LIMITS.playersPerGame);
const eventsSchema = z.array(eventSchema).max(FEED_LIMITS.eventsPerGame);

export const rulesSchema = z
    .strictObject({
        innings: inningSchema,
        maxInnings: inningSchema.nullable().describe('A game still level after this many is a tie'),
        designatedHitter: z.boolean().describe('Whether a team may use one'),
        tieBreak: z.strictObject({ fromInning: inningSchema, bases: z.array(baseSchema).max(3) }).nullable(),
        mercy: z.array(z.strictObject({ runs: z.int().min(1), afterInning: inningSchema })).max(5),
    })
    .meta({ id: 'RuleSet' });

export const creditSchema = z
    .strictObject({ text: wordingSchema, url: linkSchema.optional() })
    .meta({ id: 'Credit', description: 'Shown wherever the data is in use.' });

export const headerSchema = z
    .strictObject({
        genre: z.enum(GENRES),
        isFarm: z.boolean(),
        phase: z.enum(PHASES),
        season: seasonSchema,
        date: dateSchema.describe("Japan's date, used only with no start time and no timed first pitch"),
        startTime: instantSchema.nullable().describe('Null with no fixed start'),
        gameNumber: z.int().min(1).max(9).optional().describe("In a doubleheader, or in one park's day"),
        away: teamSchema,
        home: teamSchema,
        rules: rulesSchema,
        park: wordingSchema.optional(),
        tournament: wordingSchema.optional(),
        round: wordingSchema.optional(),
        credit: creditSchema.optional(),
        isDemo: z.boolean().optional(),
        isReplay: z.boolean().optional().describe('A replay counts toward nothing'),
        replayOf: z
            .strictObject({ id: idSchema, date: dateSchema, startTime: instantSchema.nullable() })
            .optional()
            .describe("A replay's original, as its `Game` gives it. The replay shows the figures of that day"),
    })
    .refine((header) => header.away.id !== header.home.id, { path: ['home', 'id'], message: 'must differ from the visitor' })
    .meta({ id: 'Header' });

export const umpireSchema = z.strictObject({ post: z.enum(UMPIRE_POSTS), name: wordingSchema }).meta({ id: 'Umpire' });

export const weatherSchema = z
    .strictObject({
        sky: z.enum(['clear', 'partly_cloudy', 'cloudy', 'drizzle', 'rain', 'snow', 'indoors']).optional(),
        celsius: z.number().min(-30).max(60).optional(),
        windMps: z.number().min(0).max(60).optional().describe('Metres a second'),
        windDegrees: z
            .number()
            .min(-180)
            .max(180)
            .optional()
            .describe('Where it blows to: 0 is out to centre, -45 out to left, 90 from left to right, 180 in from centre'),
    })
    .meta({ id: 'Weather' });

export const teamRecordSchema = z.strictObject({ wins: scoreSchema, losses: scoreSchema }).meta({ id: 'RecordBefore' });

export const detailsSchema = z
    .strictObject({
        probableStarters: bySide(idSchema.nullable()).optional(),
        umpires: z.array(umpireSchema).max(8).optional(),
        attendance: z.int().min(0).max(999_999).optional(),
        durationMin: countSchema.optional(),
        hasLiveStream: z.boolean().optional(),
        weather: weatherSchema.optional(),
        recordsBefore: bySide(teamRecordSchema)
            .optional()
            .describe("Each club's record in this phase of the season, without this game"),
    })
    .meta({ id: 'Details' });

const reportedRowSchema = z.strictObject({
    innings: z.array(scoreSchema.nullable()).max(99).describe('Runs in each inning so far; null for an unplayed half'),
    hits: scoreSchema.optional(),
    errors: scoreSchema.optional(),
});

const addsUpTo = (runs: number, { innings }: z.infer<typeof reportedRowSchema>): boolean =>
    innings.reduce((total: number, scored) => total + (scored ?? 0), 0) === runs;

const reportSchema = z
    .strictObject({
        status: z.enum(STATUSES),
        score: bySide(scoreSchema).optional().describe('Left out, it is the sum of `lineScore`'),
        inning: inningSchema.optional().describe('Left out, it is the last in `lineScore`'),
        half: z.enum(HALVES).optional(),
        lineScore: bySide(reportedRowSchema).optional().describe('For a game whose plays are not sent'),
        called: z.boolean().optional().describe('Ended early'),
        note: wordingSchema.optional(),
        endedAt: instantSchema.optional(),
        decisions: decisionsSchema.optional().describe('Used where the log has none'),
    })
    .refine(({ score, lineScore }) => !score || !lineScore || SIDES.every((side) => addsUpTo(score[side], lineScore[side])), {
        path: ['score'],
        message: 'must be the sum of the line score',
    })
    .refine(({ inning, half }) => inning !== undefined || half === undefined, {
        path: ['inning'],
        message: 'is needed with a half',
    })
    .meta({
        id: 'Report',
        description:
            'The official state and score. A final or a no-game here overrules the log; a suspension or postponement does until play goes on.',
    });

const playerLineFields = { playerId: idSchema, batting: battingSchema.optional(), pitching: pitchingSchema.optional() };

const boxSchema = z
    .strictObject({
        players: playersSchema,
        lines: z
            .array(
                z.strictObject({
                    ...playerLineFields,
                    side: z.enum(SIDES).optional().describe('Needed only for a man who plays for both'),
                    slot: slotSchema.optional(),
                    position: z.enum(POSITIONS).optional().describe('How he came into the game'),
                    laterPositions: z.array(z.enum(POSITIONS)).max(12).optional().describe('Those that he moved to, in order'),
                    isStarter: z.boolean().optional(),
                    pitchingOrder: z.int().min(1).max(99).optional().describe('1 for the starter. It keeps the order in `putBox`'),
                    runningEra: z.number().min(0).max(9999).optional().describe('His official ERA after this game'),
                    runningTotals: pitchingSchema
                        .optional()
                        .describe('His w, l and sv for this team after this game (in a postseason, in this series)'),
                })
            )
            .max(FEED_LIMITS.playersPerGame)
            .describe('Pitchers in the order that they pitched'),
    })
    .meta({ id: 'Box', description: "Official lines. They take over from the engine's at the final." });

export const gameRecordSchema = z.strictObject({
    id: idSchema,
    header: headerSchema.optional(),
    details: detailsSchema.optional(),
    players: playersSchema
        .optional()
        .describe('Everyone whom the log or the details name. A man who plays for both sides is listed for each'),
    report: reportSchema.optional(),
    box: boxSchema.optional(),
    before: z
        .array(z.strictObject(playerLineFields))
        .max(FEED_LIMITS.playersPerGame)
        .optional()
        .describe('Season lines before this game, where the source knows them'),
    events: eventsSchema.optional().describe('The whole log'),
});

export const gameUpdateSchema = gameRecordSchema
    .extend({
        version: z
            .int()
            .min(0)
            .optional()
            .describe("The source's version of the parts sent. Older than a stored part's, it is ignored"),
        put: eventsSchema.optional().describe('Events to add, or to replace by id'),
        withdraw: z.array(idSchema).max(FEED_LIMITS.eventsPerGame).optional().describe('Ids of events to take back'),
        putBox: boxSchema.optional().describe('Box lines to add, or to replace by player. With an older version, it only adds'),
    })
    .meta({ id: 'GameUpdate', description: 'Any parts of one game. Each part sent replaces the stored one.' });

export const gameBatchSchema = z.strictObject({
    games: z.array(gameUpdateSchema).min(1).max(FEED_LIMITS.gamesPerBatch),
    writer: textSchema(100).optional().describe('Names the sender. All that give no name count as one writer'),
    takeOver: z.boolean().optional().describe('Takes these games from the writer that holds them'),
});

export const gameReceiptSchema = z.object({
    id: idSchema,
    outcome: z.enum(['created', 'updated', 'unchanged', 'stale']),
    revision: z.int(),
    isTie: z.literal(true).optional().describe('It replaced other content of the same version'),
    boxLines: z
        .object({
            replaced: z.array(idSchema).describe('Players whose stored counts were changed'),
            kept: z.array(idSchema).describe('Players whose stored counts differ, and are newer'),
            lacking: z.array(idSchema).describe('Players of the same teams who are stored, but were not sent'),
        })
        .optional()
        .describe('Where a `putBox` disagrees with the stored box'),
});

export const batchReceiptSchema = z.object({ games: z.array(gameReceiptSchema) });

const rosterEntrySchema = playerSchema
    .omit({ teamId: true, isJapanese: true })
    .partial()
    .extend({ id: idSchema, season: seasonSchema.optional().describe('Left out, it holds for every season') })
    .meta({ id: 'RosterEntry', description: "Fills in what a game's own record of a player lacks." });

export const rosterBatchSchema = z.strictObject({
    players: z.array(rosterEntrySchema).min(1).max(FEED_LIMITS.rosterEntriesPerBatch),
});

export type RuleSet = z.infer<typeof rulesSchema>;
export type Credit = z.infer<typeof creditSchema>;
export type Header = z.infer<typeof headerSchema>;
export type Weather = z.infer<typeof weatherSchema>;
export type Details = z.infer<typeof detailsSchema>;
export type Report = z.infer<typeof reportSchema>;
export type Box = z.infer<typeof boxSchema>;
/** Everything that the feeds have said of one game. */
export type GameRecord = z.infer<typeof gameRecordSchema>;
export type GameUpdate = z.infer<typeof gameUpdateSchema>;
export type GameReceipt = z.infer<typeof gameReceiptSchema>;
export type BatchReceipt = z.infer<typeof batchReceiptSchema>;
export type RosterEntry = z.infer<typeof rosterEntrySchema>;
