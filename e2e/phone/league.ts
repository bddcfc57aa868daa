import { test as base } from '@playwright/test';
import { scoreGame } from '@/domain';
import { reportOf } from '@/domain/scoring';
import { scorebook } from '@/domain/testing';
import { simulateSeason } from '../../feeds/demo';
import { startTestServer } from '../../server/testing';

const DAYS = 7;
const season = simulateSeason(2027);
const games = Array.from({ length: DAYS * 6 }, () => season.next().value);

// The last day has a game at each stage, under an id that the screens' addresses can name.
const [live, final, upcoming] = games.slice(-3);
const sixthInning = live.events.findIndex(
    (_, index) => scoreGame({ ...live, events: live.events.slice(0, index) }).game.inning === 6
);
Object.assign(live, { id: 'live', events: live.events.slice(0, sixthInning + 8) });
Object.assign(final, { id: 'final' });
Object.assign(upcoming, { id: 'upcoming', events: upcoming.events.filter(({ kind }) => kind === 'lineup') });

export const LIVE_GAME = scoreGame(live);
export const NOW = Date.parse(final.events.at(-1).at) + 60_000;

const SCORED_BY_HAND = [
    scorebook({ id: 'hand-new', lineups: false }).record(),
    { ...scorebook({ id: 'hand-runs', lineups: false }).record(), report: reportOf([0, 2, 1]) },
    scorebook({ id: 'hand-live' }).halves(2).homeRuns(1).play('double').record(),
    scorebook({ id: 'hand-final' }).homeRuns(1).finish().record(),
];

/** The storage of a fan with a favorite team, who also scores games. */
function storageOf(code: string): Record<string, string> {
    const sheet = { version: 1, sentVersion: 1, sent: null, changedAt: NOW, refusal: null };
    const entries = [
        ['settings', { favoriteTeamId: live.header.home.id }],
        ['scoring:settings', { code }],
        ...SCORED_BY_HAND.map((record) => [`scoring:game:${record.id}`, { ...sheet, record }]),
    ];
    return Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]));
}

/** Each worker gets one server, with the first days of a made-up season. */
export const test = base.extend<object, { league: { url: string; stored: Record<string, string> } }>({
    league: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
        async ({}, provide) => {
            const server = await startTestServer({ webDir: 'dist/web' });
            server.clock.now = NOW;
            for (const game of games) await server.feed(game);
            const clip = { id: 'clip', gameId: 'final', kind: 'highlight', title: 'Walk-off', url: `${server.url}/demo/clip.mp4` };
            await server.post('/feed/videos', { videos: [clip] });
            await provide({ url: server.url, stored: storageOf(await server.addScorer('Mori')) });
            await server.close();
        },
        { scope: 'worker' },
    ],
});
