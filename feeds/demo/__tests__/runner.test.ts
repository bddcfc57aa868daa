import { addDays, hasHeader, mergeUpdate, scoreGame } from '@/domain';
import type { Game, GameRecord, GameUpdate } from '@/domain';
import { runDemo } from '..';
import type { FeedClient } from '../../feedClient';
import { backfill } from '../runner/backfill';
import { Broadcast } from '../runner/broadcast';
import { fixturesOn } from '../schedule';
import { MINUTE_MS } from '../schedule/fixture';

const TODAY = '2027-01-01';
const NOW = Date.parse('2027-01-01T00:02+09:00');
const { signal } = new AbortController();

/** Keeps what it is sent. `held` answers reads, as the games that an earlier run left behind. */
function recordingClient(held: (date: string) => Partial<Game>[] = () => []) {
    const records = new Map<string, GameRecord>();
    const sent: GameUpdate[] = [];
    const sendGames = jest.fn(async (updates: GameUpdate[]) => {
        sent.push(...updates);
        for (const update of updates) records.set(update.id, mergeUpdate(records.get(update.id) ?? { id: update.id }, update));
        return { games: [] };
    });
    const get = async (path: string) => {
        const [name, value] = path.split('?')[1].split('=');
        return { games: name === 'date' ? held(value) : held(`${value}-15`).slice(0, 1) };
    };
    const games = () => [...records.values()].filter(hasHeader).map((record) => scoreGame(record).game);
    return { client: { sendGames, get } as unknown as FeedClient, sendGames, sent, records, games };
}

describe('the broadcast', () => {
    it('sends only new events, and after a failed request ends where a fresh start would', async () => {
        const [running, fresh] = [recordingClient(), recordingClient()];
        const broadcast = new Broadcast(running.client);
        await broadcast.tick(NOW, signal);
        running.sent.length = 0;
        await broadcast.tick(NOW, signal);
        expect(running.sent).toEqual([]);

        running.sendGames.mockRejectedValueOnce(new Error('down'));
        await expect(broadcast.tick(NOW + MINUTE_MS, signal)).rejects.toThrow('down');
        await broadcast.tick(NOW + 3 * MINUTE_MS, signal);
        expect(new Set(running.sent.flatMap(Object.keys))).toEqual(new Set(['id', 'put']));

        await new Broadcast(fresh.client).tick(NOW + 3 * MINUTE_MS, signal);
        expect(running.records).toEqual(fresh.records);
    });
});

describe('the backfill', () => {
    const settled = (date: string, status: Game['status'] = date < TODAY ? 'final' : 'scheduled') =>
        fixturesOn(date).map(({ id }) => ({ id, date, status }));
    async function fill(held: (date: string) => Partial<Game>[]) {
        const server = recordingClient(held);
        await backfill({ client: server.client, now: NOW, skips: () => false, rest: async () => undefined });
        return server.games();
    }

    it('sends nothing after a restart but the day that has come into view', async () => {
        const newDay = addDays(TODAY, 31);
        const games = await fill((date) => (date === newDay ? [] : settled(date)));
        expect(new Set(games.map(({ date, status }) => `${date} ${status}`))).toEqual(new Set([`${newDay} scheduled`]));
    });

    it('finishes the games that a server left live months ago', async () => {
        const games = await fill((date) => (date === '2026-08-15' ? settled(date, 'live') : settled(date)));
        expect(games.map(({ id }) => id)).toEqual(fixturesOn('2026-08-15').map(({ id }) => id));
        expect(games.filter(({ status }) => status !== 'final' && status !== 'postponed')).toEqual([]);
    });

    it('adds meetings of the clubs from the two earlier seasons', async () => {
        const games = await fill((date) => (date.endsWith('-06-30') ? [] : settled(date)));
        expect(games.map(({ season }) => season)).toEqual([...Array(6).fill(2025), ...Array(6).fill(2024)]);
    });
});

describe('runDemo', () => {
    it('is ready with a live game in each genre just after midnight at New Year, although its first request fails', async () => {
        const { client, sendGames, games } = recordingClient();
        const onError = jest.fn();
        sendGames.mockRejectedValueOnce(new Error('down'));
        const demo = runDemo({ client, now: () => NOW, onError });
        await demo.ready;
        await demo.stop();
        const live = games().filter(({ status, isFarm }) => status === 'live' && !isFarm);
        expect(new Set(live.map(({ genre }) => genre))).toEqual(new Set(['pro', 'mlb', 'highschool', 'national']));
        expect(onError).toHaveBeenCalledTimes(1);
    });
});
