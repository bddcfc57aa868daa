import { setTimeout as sleep } from 'node:timers/promises';
import type { GameDocument, MvpPoll } from '@/domain';
import { scorebook } from '@/domain/testing';
import { spawnServer, temporaryFolder, type ServerProcess } from './serverProcess';

/** One kind of write that must survive a kill. */
export interface DrillWriter {
    /** Makes one write, and resolves only if the server acknowledged it. */
    write(server: ServerProcess): Promise<void>;
    /** How many acknowledged writes are missing, or half there. */
    countLost(server: ServerProcess, dataDir: string): Promise<number>;
}

export interface DrillResult {
    acknowledged: number;
    lost: number;
}

const PITCHES_PER_GAME = 300;

/** Each batch puts a foul into two games, so a batch that half landed shows as a difference between them. */
export function pitchWriter(): DrillWriter {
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
export function voteWriter(): DrillWriter {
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

/** Kills a server again and again while the writers write, then starts it once more to count what is gone. */
export async function runKillDrill(kills: number, writers: DrillWriter[]): Promise<DrillResult> {
    const folder = temporaryFolder();
    const result = { acknowledged: 0, lost: 0 };
    let server = await spawnServer({ DATA_DIR: folder.path });
    try {
        for (let kill = 0; kill < kills; kill++) {
            const target = server;
            const write = async (writer: DrillWriter): Promise<void> => {
                await writer.write(target);
                result.acknowledged++;
            };
            await Promise.all(writers.map(write));
            const writing = Promise.allSettled(
                writers.map(async (writer) => {
                    for (;;) await write(writer);
                })
            );
            await sleep(20 + ((kill * 37) % 100));
            await target.stop('SIGKILL');
            await writing;
            server = await spawnServer({ DATA_DIR: folder.path });
        }
        for (const writer of writers) result.lost += await writer.countLost(server, folder.path);
        return result;
    } finally {
        await server.stop();
        folder.remove();
    }
}
