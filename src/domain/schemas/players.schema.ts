import { z } from 'zod';
import { LEADER_STATS, RANKED_LEAGUES } from '../leaders';
import { GENRES, PHASES, PITCH_TYPES } from '../vocabulary';
import { dateSchema, idSchema, playerSchema, teamSchema } from './basics.schema';
import { creditSchema } from './feed.schema';
import { countsSchema, figureFields, partialSchema, statLineSchema } from './history.schema';

const roleSchema = z.enum(['batting', 'pitching']);
const statSchema = z.enum([...new Set(Object.values(LEADER_STATS).flat())]);

export const playerSearchSchema = z
    .object({
        players: z.array(playerSchema).describe('The best matches first, each with his latest team and number'),
        teams: z.array(teamSchema),
        lastSeasons: z.record(idSchema, z.int()).describe('By player'),
        hasMore: z.boolean(),
    })
    .meta({ id: 'PlayerSearch' });

const seasonRowSchema = z
    .object({
        competition: z.string().describe('Names this season, level and phase, as `competition=` takes it'),
        season: z.int(),
        genre: z.enum(GENRES),
        isFarm: z.boolean(),
        phase: z.enum(PHASES),
        role: roleSchema,
        teamId: idSchema.nullable().describe('Null for the total of a man who played for several, which comes after their rows'),
        ...figureFields,
        starts: z.int().nullable(),
        partial: partialSchema,
        statedOn: dateSchema.optional().describe("Set where the figures are the feed's own, as of his game on this day"),
    })
    .meta({ id: 'SeasonRow' });

const playerGameSchema = z
    .object({
        gameId: idSchema,
        date: dateSchema,
        role: roleSchema,
        teamId: idSchema,
        opponentId: idSchema,
        isHome: z.boolean(),
        outcome: z.enum(['win', 'loss', 'tie']).nullable().describe("His team's"),
        runsFor: z.int().nullable(),
        runsAgainst: z.int().nullable(),
        values: figureFields.values,
        provisional: figureFields.provisional,
        seasonRate: z.number().nullable().describe('His average or ERA after this game'),
    })
    .meta({ id: 'PlayerGame' });

const pitchTypeUsageSchema = z.object({
    pitchType: z.enum(PITCH_TYPES).nullable(),
    count: z.int(),
    whiffs: z.int(),
    timed: z.int().describe('How many have a speed'),
    speedSum: z.int(),
    topSpeed: z.int().nullable(),
});

export const playerPageSchema = z
    .object({
        player: playerSchema,
        teams: z.array(teamSchema).describe('His own and his opponents'),
        seasons: z.array(seasonRowSchema).describe('The latest first'),
        competition: z.string().nullable().describe('The one that the rest is about; null with no final and no game today'),
        games: z.array(playerGameSchema).describe('In order of play'),
        splits: z.array(statLineSchema).describe('By hand, runners and zone, for both roles'),
        pitchMix: z.array(pitchTypeUsageSchema).describe('The most thrown first'),
        todayGameId: idSchema.nullable().describe('A game of today, or one still under way, that names him'),
        credit: creditSchema.nullable(),
    })
    .meta({ id: 'PlayerPage' });

const leaderSchema = z
    .object({
        rank: z.int().describe('Equal values share one'),
        playerId: idSchema,
        teamId: idSchema,
        value: z.number().describe('A rate is rounded as it is written'),
        isProvisional: z.boolean().optional(),
        values: countsSchema.describe('His season in this league'),
    })
    .meta({ id: 'Leader' });

const coverageFields = {
    games: z.int().describe("How many of the league's games have players' lines, counted once for each of its clubs in them"),
    gamesPlayed: z.int().describe('How many its clubs are known to have played, counted in the same way'),
    through: dateSchema.nullable().describe('The day of the latest game that is counted'),
    isPartial: z.boolean(),
    isRanked: z.boolean().describe('False where too little is stored to rank anyone'),
};

export const leadersSchema = z
    .object({
        season: z.int().nullable().describe('Null with no regular-season final of the league stored'),
        seasons: z.array(z.int()).describe('Those that have one, the latest first'),
        league: z.enum(RANKED_LEAGUES),
        role: roleSchema,
        stat: statSchema,
        ...coverageFields,
        isKnown: z.boolean().describe('False where the source lacks this figure for many players, so that nobody is ranked'),
        leaders: z.array(leaderSchema).describe('Ranks 1 to 30'),
        players: z.array(playerSchema),
        teams: z.array(teamSchema),
    })
    .meta({ id: 'Leaders' });

export const topTensSchema = z
    .object({
        boards: z
            .array(
                z.object({
                    role: roleSchema,
                    stat: statSchema,
                    leaders: z.array(leaderSchema.pick({ playerId: true, value: true })),
                })
            )
            .describe('Ranks 1 to 11 of each title, so that a line which has moved since can still be placed in the top ten'),
        clubGames: z.record(idSchema, z.int()).describe('For the qualifying minimum'),
        totals: z.object({ batting: countsSchema, pitching: countsSchema }).describe("The league's; empty unless it is ranked"),
    })
    .meta({ id: 'TopTens' });

export type PlayerSearch = z.infer<typeof playerSearchSchema>;
export type SeasonRow = z.infer<typeof seasonRowSchema>;
export type PlayerGame = z.infer<typeof playerGameSchema>;
export type PlayerPage = z.infer<typeof playerPageSchema>;
export type Leader = z.infer<typeof leaderSchema>;
export type Leaders = z.infer<typeof leadersSchema>;
export type TopTens = z.infer<typeof topTensSchema>;
