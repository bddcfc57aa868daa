import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { scorebook } from '@/domain/testing';
import { deliver } from '../../feeds/delivery';
import { mlbSource } from '../../feeds/mlb';
import { madeUpFeed } from '../../feeds/mlb/testing/madeUpFeed';
import { startServer } from '../../server';
import { importFiles } from '../importFiles';
import { replayGame } from '../replayGame';
import { chooseGame, replayScript } from '../replayScript';
import { verifyFiles } from '../verifyFiles';
import { watchFiles } from '../watchFiles';
import { client, gameOf, KEY, never, rig, until, write } from './rig';

const ROOT = join(__dirname, '..', '..');

describe('import', () => {
    it('ends at the newest snapshot in any order, and only mentions repeats and other files', async () => {
        write('a.json.gz', gzipSync(madeUpFeed().pitch('B C F').text()));
        write('b/early.json', `\uFEFF${madeUpFeed().pitch('B').text()}`);
        write('c.json', madeUpFeed().pitch('B C F').text());
        write('photo.png', Buffer.from([0x89, 0xff, 0xfe]));
        write('settings.json', '{}');
        expect(await importFiles(client(), [rig.folder], never)).toBe(true);
        expect((await gameOf('mlb-1')).pitches).toHaveLength(3);
        expect(rig.printed.join('\n')).toMatch(
            /added\n.*stale.*\n.*unchanged\n.*skipped.*\n.*skipped.*\n3 files imported, 2 skipped, 0 failed/
        );
    });

    it('names each bad file with its cause, lets the others in, and prints no control character', async () => {
        write('a\u001b[2J.json', madeUpFeed(1).text().slice(0, 9));
        write('b.json.gz', gzipSync(madeUpFeed(2).text()).subarray(0, 100));
        write('c.json', '');
        write('d.json', madeUpFeed(3).action('odd\u001b[31m').text());
        expect(await importFiles(client(), [rig.folder, join(rig.folder, 'missing')], never)).toBe(false);
        expect((await gameOf('mlb-3')).game.status).toBe('live');
        expect(rig.printed.join('\n')).toMatch(/not valid JSON.*\n.*cut short\n.*it is empty[^]*no such file/);
        expect(rig.printed.join('')).not.toMatch(/\p{Cc}/u);
    });

    it('keeps out only the refused game of a batch', async () => {
        const games = ['a', 'b', 'c', 'd', 'e'].map((id) => scorebook({ id }).record());
        games[3]!.events!.push({ id: 'x', order: 99, kind: 'running', play: 'steal', moves: [{ from: 1, to: 2 }] });
        const { accepted, refused } = await deliver(client(), games);
        expect(accepted.map(({ id }) => id)).toEqual(['a', 'b', 'c', 'e']);
        expect(refused).toEqual([
            { id: 'd', refusal: expect.objectContaining({ message: expect.stringContaining('nobody is on first') }) },
        ]);
    });

    it('fails when it finds nothing to import, and so does verify', async () => {
        write('notes.txt', 'No games here');
        write('empty-day.json', '{"dates":[]}');
        expect(await importFiles(client(), [rig.folder], never)).toBe(false);
        expect(await verifyFiles([rig.folder], never)).toBe(false);
        expect(rig.printed).toEqual(
            expect.arrayContaining(['No games or players were found to import.', 'Nothing was found to verify.'])
        );
    });

    it('stops at a wrong key, and says when no server answers', async () => {
        const paths = [write('a.json', madeUpFeed().text())];
        await expect(importFiles(client({ key: 'wrong' }), paths, never)).rejects.toMatchObject({ status: 401 });
        await rig.server.close();
        await expect(importFiles(client(), paths, never)).rejects.toThrow(`No server answers at ${rig.server.url}`);
    });
});

describe('import --watch', () => {
    it('follows half-written files, replaced files, new folders and a new server', async () => {
        const stopping = new AbortController();
        const watching = watchFiles(client(), [rig.folder], stopping.signal);
        const hasPitches = (count: number) => async () => (await gameOf('mlb-1')).pitches.length === count;
        try {
            const path = write('new/game.json', madeUpFeed().pitch('B').text().slice(0, 500));
            await until(() => rig.printed.some((line) => line.includes('not valid JSON')));
            write('new/game.json', madeUpFeed().pitch('B').text());
            await until(hasPitches(1));
            renameSync(write('new/.next', madeUpFeed().pitch('B C').text()), path);
            await until(hasPitches(2));

            await rig.server.close();
            await until(() => rig.printed.some((line) => line.includes('No server answers')));
            rig.server = await startServer({ feedKey: KEY, port: Number(new URL(rig.server.url).port) });
            await until(hasPitches(2));
            expect(rig.printed).toContain('The server answers again.');
        } finally {
            stopping.abort();
            await watching;
        }
    });
});

describe('replay', () => {
    it('plays to the end, and starts from the top over an earlier one, with nothing spoiled', async () => {
        const book = madeUpFeed().pitch('E').end('home_run', 'B-H', { rbi: 1 }).strikeouts(1).status('F', 'Completed Early: Rain');
        book.feed.gameData.gameInfo = { gameDurationMinutes: 150 };
        const path = write('game.json', book.text());
        await replayGame(client(), rig.server.url, path, { every: 0 }, never);
        const { game } = await gameOf('mlb-1-replay');
        expect(game).toMatchObject({ status: 'final', awayScore: 1, durationMin: 150, isReplay: true });
        expect(Date.now() - Date.parse(game.endedAt!)).toBeLessThan(60_000);

        const stopping = new AbortController();
        const again = replayGame(client(), rig.server.url, path, { every: 60_000 }, stopping.signal);
        await until(async () => (await gameOf('mlb-1-replay')).pitches.length === 0);
        expect((await gameOf('mlb-1-replay')).game).toMatchObject({ status: 'lineup_set', durationMin: null, decisions: null });
        stopping.abort();
        await expect(again).rejects.toMatchObject({ name: 'AbortError' });
    });

    it('shows the pitch before a declared walk, and then the walk', () => {
        const book = madeUpFeed().pitch('B').pitch('VB VB VB').end('intent_walk', 'B-1').single('1-2');
        book.event({ details: { eventType: 'batter_timeout' } })
            .end('intent_walk', '2-3 1-2 B-1')
            .pitch('C');
        const record = chooseGame(mlbSource.read({ path: '', text: book.text() }).games);
        const steps = replayScript(record, 0).map((step) =>
            step
                .updateAt(0)
                .put?.map(({ kind }) => kind)
                .join(' ')
        );
        expect(steps.slice(1)).toEqual(['pitch', 'call call call result', 'pitch result', 'result', 'pitch']);
    });

    it('lists the games of a file that lacks the one asked for', async () => {
        const path = write('game.json', madeUpFeed().pitch('B').text());
        await expect(replayGame(client(), rig.server.url, path, { game: '7' }, never)).rejects.toThrow('It has: mlb-1');
    });
});

describe('verify', () => {
    it('lists each difference, and fails', async () => {
        const book = madeUpFeed().wholeGame();
        book.feed.liveData.boxscore.teams.away.players.ID101!.stats = { batting: { homeRuns: 2 } };
        expect(await verifyFiles([write('game.json', book.text())], never)).toBe(false);
        expect(rig.printed).toContain('mlb-1: Player 101, batting hr: engine 1, official 2');
    });
});

describe('the command', () => {
    it('takes a path from the folder that npm run was typed in', async () => {
        write('game.json', madeUpFeed().pitch('B').text());
        const env = { ...process.env, npm_lifecycle_event: 'cli', INIT_CWD: rig.folder };
        const args = ['--import', 'tsx', 'cli/main.ts', 'verify', 'game.json'];
        expect((await promisify(execFile)(process.execPath, args, { cwd: ROOT, env })).stdout).toContain('MLB: 1 game');
    });

    it('serves, takes the example of the manual with the key that it made, and stops cleanly on SIGTERM', async () => {
        const env = { ...process.env, PORT: '0', HOST: '127.0.0.1', DATA_DIR: rig.folder, DATABASE_URL: '', FEED_KEY: '' };
        const serving = spawn(process.execPath, ['--import', 'tsx', 'cli/main.ts', 'serve'], { cwd: ROOT, env });
        const exited = once(serving, 'exit');
        try {
            const [url] = /http:\S+/.exec(String(await once(serving.stdout, 'data')))!;
            const [, example] = /```js\n([^]*?)```/.exec(readFileSync(join(ROOT, 'docs', 'feeding.md'), 'utf8'))!;
            const settings = { API_URL: url, FEED_KEY: readFileSync(join(rig.folder, 'feed-key'), 'utf8').trim() };
            const { stdout } = await promisify(execFile)(process.execPath, [write('example.mjs', example!)], {
                env: { ...env, ...settings },
            });
            expect(stdout).toBe('live 1-0\n');
        } finally {
            serving.kill('SIGTERM');
        }
        expect(await exited).toEqual([0, null]);
    });
});
