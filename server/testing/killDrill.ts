import { setTimeout as sleep } from 'node:timers/promises';
import { createDrillWriters } from './drillWriters';
import { spawnServer, temporaryFolder } from './serverProcess';

interface DrillTally {
    kind: string;
    acknowledged: number;
    lost: number;
}

/** Kills a server again and again during writes of each kind, then starts it once more to count what is gone. */
export async function runKillDrill(kills: number): Promise<DrillTally[]> {
    const folder = temporaryFolder();
    const runs = Object.entries(createDrillWriters()).map(([kind, writer]) => ({ kind, writer, acknowledged: 0 }));
    let server = await spawnServer({ DATA_DIR: folder.path });
    const write = async (run: (typeof runs)[number]): Promise<void> => {
        await run.writer.write(server);
        run.acknowledged++;
    };
    try {
        for (let kill = 0; kill < kills; kill++) {
            await Promise.all(runs.map(write));
            const writing = Promise.allSettled(
                runs.map(async (run) => {
                    for (;;) await write(run);
                })
            );
            await sleep(20 + ((kill * 37) % 100));
            await server.stop('SIGKILL');
            await writing;
            server = await spawnServer({ DATA_DIR: folder.path });
        }
        return await Promise.all(
            runs.map(async ({ writer, ...tally }) => ({ ...tally, lost: await writer.countLost(server, folder.path) }))
        );
    } finally {
        await server.stop();
        folder.remove();
    }
}
