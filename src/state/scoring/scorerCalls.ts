import type { BatchReceipt, HeadedRecord, SavedTeam, ScorerDesk, ScorerWrite } from '@/domain';
import { callBackend, type Reply } from '@/services';
import { recordResource } from '../scores/resources';

const signed = (code: string | null): { headers: Record<string, string> } => ({ headers: { Authorization: `Bearer ${code}` } });

/** The scorer's calls. They go past the app's query cache, since the outbox decides when to send and what to keep. */
export const scorerCalls = {
    listing: (code: string | null): Promise<Reply<ScorerDesk>> => callBackend({ url: '/scorer', ...signed(code) }),
    teams: (code: string | null): Promise<Reply<{ teams: SavedTeam[] }>> => callBackend({ url: '/scorer/teams', ...signed(code) }),
    team: (code: string | null, teamId: string): Promise<Reply<SavedTeam>> =>
        callBackend({ url: `/scorer/teams/${encodeURIComponent(teamId)}`, ...signed(code) }),
    record: (gameId: string): Promise<Reply<{ record: HeadedRecord }>> => callBackend({ url: recordResource(gameId).path }),
    write: (code: string | null, data: ScorerWrite): Promise<Reply<BatchReceipt['games'][number]>> =>
        callBackend({ method: 'POST', url: '/scorer/games', data, ...signed(code) }),
};
