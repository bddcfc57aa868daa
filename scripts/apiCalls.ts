import { z } from 'zod';
import * as schemas from '@/domain/schemas';

export interface Call {
    call: `${'GET' | 'POST' | 'DELETE'} /${string}`;
    takes?: z.ZodType;
    gives: z.ZodType;
    note?: string;
}

const LIVE = 'Also a WebSocket';
const SCORERS = "[Scorers' codes](operations.md#scorers-codes)";
const statLines = z.array(schemas.statLineSchema);
const count = (field: string): z.ZodType => z.object({ [field]: z.int() });

/** A test holds this list against the server's routes, and each `gives` against a real reply. */
export const CALLS: Call[] = [
    { call: 'GET /health', gives: z.object({ status: z.literal('ok'), epoch: z.string(), isDemo: z.boolean() }) },
    { call: 'GET /games?date=', gives: schemas.dayDocumentSchema, note: LIVE },
    { call: 'GET /games/{id}', gives: schemas.gameDocumentSchema, note: LIVE },
    {
        call: 'GET /games/{id}/record',
        gives: z.object({ ...schemas.revisionFields, record: schemas.gameUpdateSchema }),
        note: `All that the feeds have sent. ${LIVE}`,
    },
    { call: 'GET /games/{id}/stats?scope=', gives: statLines, note: 'This game included' },
    { call: 'GET /games/{id}/history?scope=', gives: statLines, note: 'Before this game' },
    { call: 'GET /games/{id}/preview', gives: schemas.previewSchema, note: 'Before this game' },
    {
        call: 'GET /finals/version',
        gives: schemas.finalsVersionSchema,
        note: `Says when to ask for figures again. With \`game=\`, for that game's alone. ${LIVE}`,
    },
    { call: 'GET /players?q=', gives: schemas.playerSearchSchema, note: '[Search](players.md#search)' },
    { call: 'GET /players/{id}', gives: schemas.playerPageSchema, note: "[A player's page](players.md#a-players-page)" },
    { call: 'GET /leaders?season=&league=&role=&stat=', gives: schemas.leadersSchema, note: '[Leaders](players.md#leaders)' },
    {
        call: 'GET /leaders/top?season=&league=&date=',
        gives: schemas.topTensSchema,
        note: 'The top of each title. `date` is optional',
    },
    { call: 'GET /standings?date=', gives: schemas.dayHistorySchema, note: LIVE },
    { call: 'GET /standings/trend?date=', gives: schemas.standingsTrendSchema, note: `Games behind through the season. ${LIVE}` },
    {
        call: 'GET /days/nearest?date=',
        gives: schemas.nearestDaysSchema,
        note: `The nearest days with games in \`genre=\`, by default \`pro\`. ${LIVE}`,
    },
    { call: 'GET /teams/{id}/summary?date=', gives: schemas.teamSummarySchema, note: LIVE },
    { call: 'GET /teams/{id}/calendar?month=', gives: schemas.calendarSchema, note: "The top team's official games in `YYYY-MM`" },
    { call: 'GET /games/{id}/videos', gives: z.array(schemas.videoSchema) },
    { call: 'GET /alerts?topics=&after=', gives: schemas.alertListSchema, note: `Both are optional. ${LIVE}` },
    {
        call: 'POST /auth/anonymous',
        takes: schemas.signInSchema,
        gives: z.object({ token: z.string() }),
        note: 'The body is optional. Send the token as `Authorization: Bearer <token>`',
    },
    { call: 'GET /games/{id}/mvp', gives: schemas.mvpPollSchema },
    {
        call: 'POST /games/{id}/mvp',
        takes: schemas.mvpVoteSchema,
        gives: schemas.mvpPollSchema,
        note: "Replaces the user's earlier vote. 401 with no token, 400 for someone who did not play, 403 before the final and from 30 minutes after it",
    },
    { call: 'POST /feedback', takes: schemas.feedbackSchema, gives: z.object({ id: z.string() }), note: 'Answers 201' },
    {
        call: 'POST /feed/games',
        takes: schemas.gameBatchSchema,
        gives: schemas.batchReceiptSchema,
        note: '[Sending games](feeding.md#sending-games)',
    },
    { call: 'POST /feed/players', takes: schemas.rosterBatchSchema, gives: count('revisedGames') },
    { call: 'POST /feed/videos', takes: schemas.videoBatchSchema, gives: count('videos'), note: '[Videos](feeding.md#videos)' },
    {
        call: 'POST /feed/notices',
        takes: schemas.noticeBatchSchema,
        gives: count('notices'),
        note: '[Notices](feeding.md#notices)',
    },
    { call: 'POST /feed/scorers', takes: schemas.scorerNameSchema, gives: schemas.newScorerSchema, note: SCORERS },
    { call: 'GET /feed/scorers', gives: schemas.scorerListSchema },
    { call: 'POST /feed/scorers/games', takes: schemas.scorerGiftSchema, gives: schemas.scorerNameSchema },
    { call: 'POST /feed/scorers/revoke', takes: schemas.scorerNameSchema, gives: schemas.scorerNameSchema },
    { call: 'GET /scorer', gives: schemas.scorerDeskSchema, note: "All under `/scorer` take a scorer's code as the bearer token" },
    {
        call: 'GET /scorer/teams',
        gives: z.object({ teams: z.array(schemas.savedTeamSchema) }),
        note: "The teams of the code's games",
    },
    { call: 'GET /scorer/teams/{id}', gives: schemas.savedTeamSchema, note: 'Any stored team' },
    { call: 'POST /scorer/games', takes: schemas.scorerWriteSchema, gives: schemas.gameReceiptSchema, note: SCORERS },
    {
        call: 'DELETE /feed/games/{id}',
        gives: z.object({ id: schemas.idSchema }),
        note: '[Removing a game](feeding.md#removing-a-game)',
    },
];
