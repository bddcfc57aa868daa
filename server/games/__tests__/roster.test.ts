import type { DayDocument, GameDocument, RosterEntry } from '@/domain';
import { scorebook } from '@/domain/testing';
import { follow, startTestServer, type TestServer } from '../../testing';

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const book = scorebook().pitches('B');
const id = book.player('away', 'b1');
const record = { ...book.record(), players: book.players.map((player) => ({ ...player, number: null, bats: null })) };

const sendRoster = async (...players: RosterEntry[]) => (await server.post('/feed/players', { players })).body;
const batterIn = ({ players }: GameDocument | DayDocument) => players.find((player) => player.id === id);
const batter = async (path = '/games/test-1') => batterIn(await server.get(path));

describe('the roster', () => {
    const steps = {
        game: () => server.feed(record),
        season: () => sendRoster({ id, season: 2027, number: '7' }, { id, season: 2026, number: '63' }),
        always: () => sendRoster({ id, number: '00', bats: 'L' }),
    };

    it.each(['game season always', 'always season game', 'season game always'])(
        'fills in a player in the order %s',
        async (order) => {
            for (const step of order.split(' ')) await steps[step as keyof typeof steps]();
            expect(await batter()).toMatchObject({ number: '7', bats: 'L' });
            expect(await batter('/games')).toMatchObject({ number: '7', bats: 'L' });
        }
    );

    it('reaches the open screens of the games and days that show the player', async () => {
        await server.feed(record);
        const screens = await Promise.all(['/games/test-1', '/games'].map((path) => follow<GameDocument>(server.url, path)));
        expect(await sendRoster({ id, number: '7' })).toEqual({ revisedGames: 1 });
        for (const screen of screens) {
            expect(await screen.catchUp()).toEqual(screen.document);
            expect(batterIn(screen.document)?.number).toBe('7');
        }
    });

    it('revises no game that it tells nothing new', async () => {
        await server.feed(record);
        await sendRoster({ id, number: '7' });
        const news = [
            { id, number: '7' },
            { id, number: null },
            { id, season: 1999, bats: 'R' as const },
            { id: 'stranger', number: '1' },
        ];
        expect(await sendRoster(...news)).toEqual({ revisedGames: 0 });
        expect(await server.get('/games/test-1')).toMatchObject({ revision: 2 });
    });

    it('adds later fields to an entry, and leaves earlier revisions as they were', async () => {
        await sendRoster({ id, number: '7' });
        await server.feed(record);
        server.clock.now += 30_000;
        await sendRoster({ id, bats: 'L' });
        expect(await batter()).toMatchObject({ number: '7', bats: 'L' });
        expect(await batter('/games/test-1?delay=30')).toMatchObject({ number: '7', bats: null });
    });
});
