import { randomUUID } from 'node:crypto';
import { CLUBS, NOTICE_KEYS, type NotifKey, type Team } from '@/domain';
import { scorebook, type ScorebookOptions } from '@/domain/testing';
import type { TestServer } from './testServer';

const TIGERS = CLUBS[4] as Team;

const GAMES: [keys: RegExp, game: ScorebookOptions][] = [
    [/_farm$/, { isFarm: true, away: { ...TIGERS, id: 'farm-5', league: 'farm_west', clubId: TIGERS.id } }],
    [/^mlb_/, { genre: 'mlb' }],
    [/^national_/, { genre: 'national', away: { ...TIGERS, id: 'samurai', league: 'national', isJapan: true } }],
];

/**
 * Makes an item happen for a fan of the Tigers: it posts the notice, or plays out a new game in which everything happens to
 * the item's team.
 */
export async function fireAlert(server: TestServer, key: NotifKey): Promise<void> {
    const id = randomUUID();
    if (NOTICE_KEYS.some((each) => each === key)) {
        await server.post('/feed/notices', { notices: [{ id, key, teamId: TIGERS.id, text: { en: 'Made-up news' } }] });
        return;
    }
    const startTime = new Date(server.clock.now + 60_000).toISOString();
    const book = scorebook({ id, startTime, lineups: false, ...GAMES.find(([keys]) => keys.test(key))?.[1] });
    const probableStarters = { away: book.player('away', 'p1'), home: book.player('home', 'p1') };
    await server.feed({ ...book.record(), details: { probableStarters } });
    const steps = [
        () => book.time(server.clock.now).lineups().play('double'),
        () => book.homeRuns(1).halves(1).homeRuns(1).substitute('away', 'pitcher', 'p2').halves(5),
        () => book.status('final'),
    ];
    for (const step of steps) await server.feed({ id, put: step().take() });
}
