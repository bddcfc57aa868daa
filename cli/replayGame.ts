import { setTimeout as sleep } from 'node:timers/promises';
import { mergeUpdate } from '@/domain';
import type { GameRecord, GameUpdate } from '@/domain';
import { isAddress } from '../feeds/address';
import type { FeedClient } from '../feeds/feedClient';
import { retry } from '../feeds/retry';
import { describeFailure, filesAt, openFile } from './files';
import { chooseGame, replayIdOf, replayScript } from './replayScript';
import type { ScriptStep } from './replayScript';
import { startProgress, terminal } from './terminal';

export interface ReplayOptions {
    game?: string;
    every?: number;
}

const RETRIES = { tries: 6, waitMs: 1000 };

async function readGames(typed: string, stop: AbortSignal): Promise<GameUpdate[]> {
    const [download] = isAddress(typed) ? filesAt(typed) : [];
    const found = download ?? { path: typed, isNamed: true };
    try {
        const opened = await openFile(found, stop);
        return opened?.source.read(opened.file).games ?? [];
    } catch (error) {
        throw new Error(describeFailure(found.path, error), { cause: error });
    }
}

export async function replayGame(
    client: FeedClient,
    url: string,
    path: string,
    options: ReplayOptions,
    stop: AbortSignal
): Promise<void> {
    const record = chooseGame(await readGames(path, stop), options.game);
    const [opening, ...pitches] = replayScript(record, options.every);
    const { away, home } = record.header;
    // Asked first, since with no server there may be no key either, and the missing server is the cause to name.
    await client.get('/health');

    let soFar: GameRecord = { id: replayIdOf(record) };
    // The whole game goes each time, so that the replay survives a restart or a restore of the server.
    async function send(step: ScriptStep): Promise<void> {
        soFar = mergeUpdate(soFar, step.updateAt(Date.now()));
        await retry(() => client.sendGames([soFar]), { ...RETRIES, signal: stop });
    }
    if (opening) await send(opening);
    terminal.say(`Replaying ${away.name} at ${home.name}: ${url}/game/${replayIdOf(record)}`);

    const progress = startProgress(pitches.length, 'pitches');
    try {
        let due = Date.now();
        for (const step of pitches) {
            // Timed from the last pitch's due time, so that sending adds nothing to the pace.
            due = Math.max(due + step.waitMs, Date.now());
            await sleep(Math.max(0, due - Date.now()), undefined, { signal: stop });
            await send(step);
            progress.advance();
        }
    } finally {
        progress.stop();
    }
    terminal.say('The replay is over.');
}
