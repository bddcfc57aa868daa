import { test as base } from '@playwright/test';
import { scoreGame } from '@/domain';
import { reportOf } from '@/domain/scoring';
import { simulateSeason } from '../../feeds/demo';
import { startTestServer, type TestServer } from '../../server/testing';

const DAYS = 5;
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

const scoresheetOf = (record) => JSON.stringify({ record, version: 1, sentVersion: 1, sent: null, changedAt: NOW, refusal: null });

/** What the app finds in its storage. */
export const STORED = {
    settings: JSON.stringify({ favoriteTeamId: live.header.home.id }),
    'scoring:settings': JSON.stringify({ code: 'unused' }),
    'scoring:game:live': scoresheetOf(live),
    'scoring:game:upcoming': scoresheetOf({ ...upcoming, events: [] }),
    'scoring:game:runs': scoresheetOf({ id: 'runs', header: live.header, report: reportOf([0, 2, 1]) }),
};

/** Each worker gets one server, with the first days of a made-up season. */
export const test = base.extend<object, { league: TestServer }>({
    league: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
        async ({}, provide) => {
            const server = await startTestServer({ webDir: 'dist/web' });
            server.clock.now = NOW;
            for (const game of games) await server.feed(game);
            const clip = { id: 'clip', gameId: 'final', kind: 'highlight', title: 'Walk-off', url: `${server.url}/demo/clip.mp4` };
            await server.post('/feed/videos', { videos: [clip] });
            await provide(server);
            await server.close();
        },
        { scope: 'worker' },
    ],
});
