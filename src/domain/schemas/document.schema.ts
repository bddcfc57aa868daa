import { z } from 'zod';
import { FIELD_POSITIONS, GENRES, HALVES, HANDS, PHASES, POSITIONS, SIDES, STATUSES } from '../vocabulary';
import {
    battingSchema,
    bySide,
    dateSchema,
    decisionsSchema,
    idSchema,
    instantSchema,
    pitchingSchema,
    playerSchema,
    runnersSchema,
    teamSchema,
    wordingSchema,
} from './basics.schema';
import { creditSchema, teamRecordSchema, umpireSchema, weatherSchema } from './feed.schema';
import { momentSchema } from './moment.schema';
import { logEntrySchema, pitchRecordSchema, plateAppearanceSchema, playEntrySchema, winChanceSchema } from './play.schema';

const knownInt = z.int().nullable();

const lineScoreRowSchema = z
    .object({
        innings: z.array(knownInt).describe('One for each inning begun; null for an unplayed half'),
        runs: knownInt,
        hits: knownInt,
        errors: knownInt,
    })
    .meta({ id: 'LineScoreRow' });

const japanesePlayerSchema = z
    .object({ playerId: idSchema, side: z.enum(SIDES), batting: battingSchema.optional(), pitching: pitchingSchema.optional() })
    .meta({ id: 'JapanesePlayer', description: 'The main counts of each role that he has played, or is announced for.' });

export const gameSchema = z
    .object({
        id: idSchema,
        genre: z.enum(GENRES),
        isFarm: z.boolean(),
        phase: z.enum(PHASES),
        season: z.int(),
        date: dateSchema.describe('The day of the start in Japan'),
        resumeDates: z.array(dateSchema).describe('Later days on which a suspended game goes on'),
        startTime: instantSchema.nullable(),
        gameNumber: knownInt,
        homeTeamId: idSchema,
        awayTeamId: idSchema,
        homeScore: knownInt.describe('Null before the game, and when it is postponed or cancelled'),
        awayScore: knownInt,
        status: z.enum(STATUSES),
        coverage: z.enum(['score', 'box', 'pitches']),
        scheduledInnings: z.int(),
        inning: knownInt.describe('Null before the game, and where neither plays nor a report give it'),
        half: z.enum(HALVES).nullable(),
        isBetweenHalves: z.boolean().describe('The half shown has not begun'),
        outs: z.int().min(0).max(2),
        balls: z.int().min(0).max(3),
        strikes: z.int().min(0).max(2),
        runners: runnersSchema,
        matchup: z
            .object({
                batterId: idSchema,
                pitcherId: idSchema,
                slot: z.int(),
                batSide: z.enum(HANDS).nullable(),
                pitchCount: z.int(),
                batterAppearances: z.int().describe('Before this one'),
                batterAtBats: z.int(),
                batterHits: z.int(),
            })
            .nullable()
            .describe('While live or suspended'),
        winChance: winChanceSchema.nullable().describe('Null before the game, and while it goes on with no plays known'),
        moments: z.array(momentSchema).describe('The most notable first'),
        lineScore: bySide(lineScoreRowSchema),
        ending: z.enum(['walk_off', 'home_half_not_needed']).nullable().describe("Gives the line score's x or X"),
        isCalled: z.boolean().describe('Final, but ended early by weather or a mercy rule'),
        stoppageNote: z.string().nullable().describe('`stoppage` in English, else in Japanese'),
        stoppage: wordingSchema.nullable(),
        lastScoringPlay: playEntrySchema.nullable(),
        homeRuns: z.array(
            z.object({ playerId: idSchema, side: z.enum(SIDES), inning: knownInt, runs: knownInt, pitcherId: idSchema.nullable() })
        ),
        decisions: decisionsSchema.nullable(),
        probableStarters: bySide(idSchema.nullable()),
        startingNine: bySide(z.array(z.object({ playerId: idSchema, position: z.enum(POSITIONS) })))
            .nullable()
            .describe('From the first lineup until the first pitch'),
        park: wordingSchema.nullable(),
        tournament: wordingSchema.nullable(),
        round: wordingSchema.nullable(),
        recordsBefore: bySide(teamRecordSchema)
            .optional()
            .describe("Each club's record without this game, where the feed gives it"),
        japanesePlayers: z.array(japanesePlayerSchema).optional().describe('In MLB games'),
        attendance: knownInt,
        durationMin: knownInt,
        umpires: z.array(z.string()),
        endedAt: instantSchema.nullable(),
        hasLiveStream: z.boolean(),
        credit: creditSchema.nullable(),
        isDemo: z.boolean(),
        isReplay: z.boolean(),
    })
    .meta({ id: 'Game' });

const lineupEntrySchema = z
    .object({
        gameId: idSchema,
        playerId: idSchema,
        side: z.enum(SIDES),
        order: knownInt.describe('Null on the bench, for a pitcher who does not bat, and where the source gives no order'),
        position: z.enum([...POSITIONS, '']).describe('His latest; on the bench, his usual one if known'),
        positions: z.array(z.enum(POSITIONS)).describe('All that he has played today, in turn'),
        isBattery: z.boolean().describe('He has pitched or caught today'),
        isStarter: z.boolean(),
        state: z.enum(['playing', 'replaced', 'bench']),
    })
    .meta({
        id: 'LineupEntry',
        description: 'By side: the order with substitutes under their slot, other pitchers, the bench. A two-way player has two.',
    });

export const revisionFields = {
    epoch: z.string().describe('New for each new or restored database'),
    revision: z.int().describe('Rises with each change, within an epoch'),
};

const provisionalSchema = z
    .object({ rbi: z.int().optional(), er: z.int().optional() })
    .optional()
    .describe("The engine's own count from the plays, where `values` lacks it");

const scoredGameSchema = z.object({
    game: gameSchema,
    teams: z.array(teamSchema).describe('The visitor, then the home team'),
    players: z.array(playerSchema),
    lineup: z.array(lineupEntrySchema),
    plateAppearances: z.array(plateAppearanceSchema),
    pitches: z.array(pitchRecordSchema),
    log: z.array(logEntrySchema).describe('Everything but pitches, in order of play'),
    openingWinChance: winChanceSchema.describe('Before the first pitch'),
    batting: z.array(z.object({ playerId: idSchema, side: z.enum(SIDES), values: battingSchema, provisional: provisionalSchema })),
    pitching: z
        .array(z.object({ playerId: idSchema, side: z.enum(SIDES), values: pitchingSchema, provisional: provisionalSchema }))
        .describe('In the order that they pitched'),
    leftOnBase: bySide(z.int()).nullable().describe('In the halves that have ended'),
    fielders: z.partialRecord(z.enum(FIELD_POSITIONS), idSchema).describe('The side in the field'),
    dueUp: z.array(idSchema).describe('The batter, the man on deck and the one after him'),
    umpires: z.array(umpireSchema),
    weather: weatherSchema.optional(),
});

export const gameDocumentSchema = scoredGameSchema.extend(revisionFields).meta({ id: 'GameDocument' });

export const dayDocumentSchema = z
    .object({
        ...revisionFields,
        date: dateSchema,
        games: z.array(gameSchema).describe('Also those still live from the night before, and those resumed on this day'),
        teams: z.array(teamSchema),
        players: z.array(playerSchema).describe('Those whom the games name'),
    })
    .meta({ id: 'DayDocument' });

export type Game = z.infer<typeof gameSchema>;
export type JapanesePlayer = z.infer<typeof japanesePlayerSchema>;
export type LineScoreRow = z.infer<typeof lineScoreRowSchema>;
export type LineupEntry = z.infer<typeof lineupEntrySchema>;
/** What the engine makes of a game's record. */
export type ScoredGame = z.infer<typeof scoredGameSchema>;
export type GameDocument = z.infer<typeof gameDocumentSchema>;
export type DayDocument = z.infer<typeof dayDocumentSchema>;
