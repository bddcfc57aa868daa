import type { GameDocument, MvpPoll } from '@/domain';
import { scorebook } from '@/domain/testing';
import { readFeedback } from '../feedback/feedback.service';
import type { ServerProcess } from './serverProcess';

/** One kind of write that must survive a kill. */
interface DrillWriter {
    /** Makes one write, and resolves only if the server acknowledged it. */
    write(server: ServerProcess): Promise<void>;
    /** How many acknowledged writes are missing, or half there. */
    countLost(server: ServerProcess, dataDir: string): Promise<number>;
}

const PITCHES_PER_GAME = 300;

/** Each batch puts a foul into two games, so a batch that half landed shows as a difference between them. */
function pitchWriter(): DrillWriter {
    const acknowledged: number[] = [];
    let sent = 0;
    const pairOf = (pitch: number): string[] => ['a', 'b'].map((twin) => `drill-${Math.floor(pitch / PITCHES_PER_GAME)}${twin}`);

    return {
        async write(server) {
            const pitch = sent++;
            const foul = { id: `p${pitch}`, order: 10 + pitch, kind: 'pitch', result: 'foul' } as const;
            await server.feed(
                ...pairOf(pitch).map((id) => {
                    const { events = [], ...parts } = scorebook({ id }).record();
                    return { ...parts, put: [...events, foul] };
                })
            );
            acknowledged.push(pitch);
        },
        async countLost(server) {
            const stored = new Map<string, number>();
            for (let first = 0; first < sent; first += PITCHES_PER_GAME) {
                for (const id of pairOf(first)) {
                    const { body } = await server.request<Partial<GameDocument>>(`/games/${id}`);
                    for (const pitch of body.pitches ?? []) stored.set(pitch.id, (stored.get(pitch.id) ?? 0) + 1);
                }
            }
            const missing = acknowledged.filter((pitch) => !stored.has(`p${pitch}`));
            return missing.length + [...stored.values()].filter((games) => games !== 2).length;
        },
    };
}

/** Each write is a new user's vote. */
function voteWriter(): DrillWriter {
    const book = scorebook({ id: 'drill-vote' }).time(Date.now()).homeRuns(1).finish();
    const path = `/games/${book.id}/mvp`;
    const playerId = book.player('away', 'b1');
    const voters: { authorization: string }[] = [];

    return {
        async write(server) {
            if (voters.length === 0) await server.feed(book.record());
            const { body } = await server.post<{ token: string }>('/auth/anonymous', {});
            const voter = { authorization: `Bearer ${body.token}` };
            const { status } = await server.post(path, { playerId }, voter);
            if (status !== 200) throw new Error(`The vote was answered with ${status}.`);
            voters.push(voter);
        },
        async countLost(server) {
            let lost = 0;
            for (const headers of voters) if ((await server.request<MvpPoll>(path, { headers })).body.myVote !== playerId) lost++;
            return lost;
        },
    };
}

function feedbackWriter(): DrillWriter {
    const acknowledged: string[] = [];
    let sent = 0;
    return {
        async write(server) {
            const id = `drill-${sent++}`;
            const message = { id, category: 'bug', text: 'Written during a drill.', appVersion: '1', device: 'drill' };
            const { status } = await server.post('/feedback', message);
            if (status !== 201) throw new Error(`The server answered ${status}.`);
            acknowledged.push(id);
        },
        async countLost(_server, dataDir) {
            const stored = new Set((await readFeedback({ dataDir }, sent)).map(({ id }) => id));
            return acknowledged.filter((id) => !stored.has(id)).length;
        },
    };
}

export const createDrillWriters = (): Record<string, DrillWriter> => ({
    pitches: pitchWriter(),
    votes: voteWriter(),
    feedback: feedbackWriter(),
});
