import { setTimeout as sleep } from 'node:timers/promises';
import type { GameUpdate } from '@/domain';
import type { FeedClient } from '../feeds/feedClient';
import { describeFailure, openFile } from './files';
import { chooseGame, replayIdOf, replayScript } from './replayScript';
import { startProgress, terminal } from './terminal';

export interface ReplayOptions {
    game?: string;
    every?: number;
}

async function readGames(path: string): Promise<GameUpdate[]> {
    try {
        const opened = await openFile({ path, isNamed: true });
        return opened?.source.read(opened.file).games ?? [];
    } catch (error) {
        throw new Error(describeFailure(path, error), { cause: error });
    }
}

export async function replayGame(
    client: FeedClient,
    url: string,
    path: string,
    options: ReplayOptions,
    stop: AbortSignal
): Promise<void> {
    const record = chooseGame(await readGames(path), options.game);
    const [opening, ...pitches] = replayScript(record, options.every);
    const { away, home } = record.header;
    // Asked first, since with no server there may be no key either, and the missing server is the cause to name.
    await client.get('/health');
    if (opening) await client.sendGames([opening.updateAt(Date.now())]);
    terminal.say(`Replaying ${away.name} at ${home.name}: ${url}/game/${replayIdOf(record)}`);

    const progress = startProgress(pitches.length, 'pitches');
    try {
        let due = Date.now();
        for (const step of pitches) {
            // Timed from the last pitch's due time, so that sending adds nothing to the pace.
            due = Math.max(due + step.waitMs, Date.now());
            await sleep(Math.max(0, due - Date.now()), undefined, { signal: stop });
            await client.sendGames([step.updateAt(Date.now())]);
            progress.advance();
        }
    } finally {
        progress.stop();
    }
    terminal.say('The replay is over.');
}
