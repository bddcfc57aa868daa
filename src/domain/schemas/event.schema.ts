import { z } from 'zod';
import {
    FIELD_POSITIONS,
    HALVES,
    HANDS,
    NOTE_TOPICS,
    PITCH_RESULTS,
    PITCH_TYPES,
    PLAY_RESULTS,
    POSITIONS,
    RUNNING_PLAYS,
    SIDES,
    STATUSES,
    SUBSTITUTION_ROLES,
} from '../vocabulary';
import {
    baseSchema,
    decisionsSchema,
    fractionSchema,
    idSchema,
    inningSchema,
    instantSchema,
    runnersSchema,
    scoreSchema,
    slotSchema,
    wordingSchema,
} from './basics.schema';

const stamp = {
    id: idSchema.describe('Short, and the same each time the event is sent'),
    order: z.number().describe('Its place in the log. Any rising numbers; ties go by id'),
    at: instantSchema.optional().describe('When it happened. Alerts are made only from recent events'),
};

export const fromSchema = z.literal([0, 1, 2, 3]).describe('The base he starts from; 0 is the batter');
export const toSchema = z.literal([1, 2, 3, 4, 'out']).describe('Where he ends; 4 is home');

const moveSchema = z
    .strictObject({
        from: fromSchema,
        to: toSchema,
        steals: z.int().min(0).max(3).optional().describe('Bases stolen. In a `steal`, 1 for each safe runner unless given'),
        caught: z.boolean().optional().describe('Caught stealing. In a `caught_stealing`, true for each runner out unless given'),
        earned: z.boolean().optional().describe("For a run. Left out, the pitcher's earned runs become unknown"),
        chargedTo: idSchema.optional().describe('For a run: the pitcher, where the scorer differs from rule 9.16(g)'),
    })
    .meta({ id: 'RunnerMove' });
const movesSchema = z.array(moveSchema).max(4);

const errorsSchema = z
    .array(z.enum(FIELD_POSITIONS).nullable())
    .max(9)
    .describe('An entry for each error: the position charged, or null if unknown');

export const battedBallSchema = z
    .strictObject({
        position: z.enum(FIELD_POSITIONS).optional().describe('The fielder it went to'),
        path: z.enum(['ground', 'line', 'fly', 'bunt']).optional(),
        angle: z.number().min(-180).max(180).optional().describe('Degrees from straight centre; -45 is the left-field line'),
        meters: z
            .number()
            .min(0)
            .max(200)
            .optional()
            .describe('From home plate to where it was fielded, or landed if it left the park'),
        speedKmh: z.number().min(0).max(250).optional().describe('Off the bat'),
        launchDegrees: z.number().min(-90).max(90).optional().describe('Above the horizontal'),
        carryMeters: z.number().min(0).max(200).optional().describe('The tracked distance to its first bounce'),
        fielders: z.array(z.enum(FIELD_POSITIONS)).min(1).max(12).optional().describe('Who made the outs, in order: 6-4-3'),
        place: z
            .enum(['left_line', 'left_center', 'right_center', 'right_line', 'third_short', 'up_the_middle', 'first_second'])
            .optional()
            .describe('Where the source names a line or a gap'),
        manner: z.enum(['bloop', 'dribbler', 'off_wall', 'ground_rule', 'inside_the_park']).optional(),
        misplay: z
            .enum(['throw', 'fumble', 'drop', 'through'])
            .optional()
            .describe('The kind of error on which the batter reached'),
    })
    .meta({ id: 'BattedBall' });

const breakSchema = z.number().min(-200).max(200).optional();

export const pitchTrackingSchema = z
    .strictObject({
        spinRpm: z.number().min(0).max(5000).optional(),
        breakRightCm: breakSchema.describe('Sideways, as seen from the mound; negative is to the left'),
        breakUpCm: breakSchema.describe('Against a ball with no spin; negative is a drop'),
    })
    .meta({ id: 'PitchTracking' });

export const lineupSchema = z
    .strictObject({
        ...stamp,
        kind: z.literal('lineup'),
        side: z.enum(SIDES),
        batters: z.array(z.strictObject({ playerId: idSchema, position: z.enum(POSITIONS) })).length(9),
        pitcherId: idSchema,
        bench: z.array(idSchema).max(80).optional(),
    })
    .meta({ id: 'LineupEvent', description: 'A starting lineup. Both come before the first pitch.' });

const pitchSchema = z
    .strictObject({
        ...stamp,
        kind: z.literal('pitch'),
        result: z.enum(PITCH_RESULTS).describe('A foul tip is a `swinging_strike`'),
        bunt: z.boolean().optional().describe('A foul bunt can be strike three'),
        pitchType: z.enum(PITCH_TYPES).nullish(),
        speedKmh: z.number().min(10).max(200).nullish(),
        zoneX: fractionSchema.nullish(),
        zoneY: fractionSchema.nullish(),
        tracking: pitchTrackingSchema.optional(),
        batSide: z.enum(HANDS).optional().describe("Left out, it follows from the players' records"),
        pitchHand: z.enum(HANDS).optional(),
    })
    .meta({ id: 'PitchEvent', description: 'A ball actually thrown. One that ends the plate appearance is followed by a result.' });

export const callFields = { call: z.enum(['ball', 'strike']), reason: z.enum(['clock', 'intentional', 'other']) };
const callSchema = z
    .strictObject({ ...stamp, kind: z.literal('call'), ...callFields })
    .meta({ id: 'CallEvent', description: 'A ball or strike with no pitch.' });

const resultSchema = z
    .strictObject({
        ...stamp,
        kind: z.literal('result'),
        result: z.enum(PLAY_RESULTS),
        moves: movesSchema
            .optional()
            .describe(
                "One for each runner who moves. The batter's usual move, an award's forced moves and a home run's go without saying"
            ),
        rbi: z.int().min(0).max(4).optional().describe('Left out of a scoring play, it is unknown'),
        ball: battedBallSchema.optional(),
        errors: errorsSchema.optional(),
    })
    .meta({ id: 'ResultEvent', description: 'How a plate appearance ends.' });

const runningSchema = z
    .strictObject({
        ...stamp,
        kind: z.literal('running'),
        play: z.enum(RUNNING_PLAYS),
        moves: movesSchema.optional().describe('Left out of a balk, everyone moves up'),
        base: baseSchema.optional().describe('Where a pickoff throw went'),
        errors: errorsSchema.optional(),
    })
    .meta({ id: 'RunningEvent', description: 'A play between pitches, or an error that prolongs the plate appearance.' });

const substitutionSchema = z
    .strictObject({
        ...stamp,
        kind: z.literal('substitution'),
        side: z.enum(SIDES),
        role: z.enum(SUBSTITUTION_ROLES),
        playerId: idSchema,
        slot: slotSchema
            .optional()
            .describe(
                "His place in the order. By default: his own, the batter's, the runner's, or that of whoever held the position"
            ),
        position: z.enum(POSITIONS).optional().describe('For a fielder, new or moving'),
        base: baseSchema.optional().describe('For a runner'),
    })
    .meta({ id: 'SubstitutionEvent', description: 'A player enters, or a fielder changes position.' });

const placedRunnerSchema = z
    .strictObject({ ...stamp, kind: z.literal('placed_runner'), playerId: idSchema, base: baseSchema })
    .meta({ id: 'PlacedRunnerEvent', description: 'A tie-break runner.' });

const statusSchema = z
    .strictObject({
        ...stamp,
        kind: z.literal('status'),
        status: z.enum(STATUSES).exclude(['lineup_set']),
        note: wordingSchema.optional().describe('The reason for a stoppage'),
        resumesAt: instantSchema.optional().describe('For a game suspended until another day'),
    })
    .meta({
        id: 'StatusEvent',
        description: 'Play makes a game `live` and the rules make it `final`; anything else is said here.',
    });

const decisionsEventSchema = decisionsSchema
    .extend({ ...stamp, kind: z.literal('decisions') })
    .meta({ id: 'DecisionsEvent', description: 'The pitchers of record.' });

export const noteFields = {
    topic: z.enum(NOTE_TOPICS),
    text: wordingSchema.optional(),
    playerId: idSchema.optional(),
    overturned: z.boolean().optional().describe('For a review'),
};
const noteSchema = z
    .strictObject({ ...stamp, kind: z.literal('note'), ...noteFields })
    .meta({ id: 'NoteEvent', description: 'Something worth telling that changes no figure.' });

const checkpointSchema = z
    .strictObject({
        ...stamp,
        kind: z.literal('checkpoint'),
        inning: inningSchema.optional(),
        half: z.enum(HALVES).optional(),
        outs: z.int().min(0).max(2).optional(),
        balls: z.int().min(0).max(4).optional(),
        strikes: z.int().min(0).max(3).optional(),
        runners: runnersSchema.optional(),
        awayScore: scoreSchema.optional(),
        homeScore: scoreSchema.optional(),
        slot: slotSchema.optional().describe('The place in the order that is at bat'),
    })
    .meta({
        id: 'CheckpointEvent',
        description: 'Brings the game in line with a known state after a gap. Missed outs and runs go to the pitcher.',
    });

export const eventSchema = z
    .discriminatedUnion('kind', [
        lineupSchema,
        pitchSchema,
        callSchema,
        resultSchema,
        runningSchema,
        substitutionSchema,
        placedRunnerSchema,
        statusSchema,
        decisionsEventSchema,
        noteSchema,
        checkpointSchema,
    ])
    .meta({ id: 'GameEvent' });

export type GameEvent = z.infer<typeof eventSchema>;
export type EventOf<Kind extends GameEvent['kind']> = Extract<GameEvent, { kind: Kind }>;
/** An event before a feed gives it an id and a place. */
export type EventBody<Event = GameEvent> = Event extends GameEvent ? Omit<Event, 'id' | 'order'> : never;
export type RunnerMove = z.infer<typeof moveSchema>;
export type PitchTracking = z.infer<typeof pitchTrackingSchema>;
export type BattedBall = z.infer<typeof battedBallSchema>;
