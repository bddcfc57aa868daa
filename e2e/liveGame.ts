import { test as base, type Page } from '@playwright/test';
import type { Scorebook } from '@/domain/testing';
import { startTestServer, type TestServer } from '../server/testing';

interface Ballpark {
    server: TestServer;
    open(book: Scorebook, path?: string): Promise<void>;
    /** Sends what has been written since. */
    send(book: Scorebook): Promise<unknown>;
}

export const test = base.extend<{ park: Ballpark }>({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    park: async ({ page }, provide) => {
        const server = await startTestServer({ webDir: 'dist/web' });
        await provide({
            server,
            send: (book) => server.feed({ id: book.id, put: book.take() }),
            async open(book, path = '') {
                book.take();
                await server.feed(book.record());
                await page.goto(`${server.url}/game/${book.id}${path}`);
                await page.getByTestId('scoreboard').waitFor();
            },
        });
        await server.close();
    },
});

export const onScoreboard = (page: Page, label: string) => page.getByTestId('scoreboard').last().getByLabel(label);
