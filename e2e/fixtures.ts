import { test as base } from '@playwright/test';
import { startTestServer, type TestServer } from '../server/testing';

export { expect } from '@playwright/test';

/**
 * Each test gets the stand-in: the real server and web app on an empty in-memory database. A test feeds it made-up games
 * from `scorebook()`, moves `server.clock.now`, and makes a call fail or hang with `page.route`.
 */
export const test = base.extend<{ server: TestServer }>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    server: async ({}, provide) => {
        const server = await startTestServer({ webDir: 'dist/web' });
        await provide(server);
        await server.close();
    },
});
