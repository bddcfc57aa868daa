import { type Page } from '@playwright/test';
import type { Scorebook } from '@/domain/testing';
import type { TestServer } from '../server/testing';
import { test as base } from './fixtures';

interface Ballpark {
    server: TestServer;
    open(book: Scorebook, path?: string): Promise<void>;
    /** Sends what has been written since. */
    send(book: Scorebook): Promise<unknown>;
}

export const test = base.extend<{ park: Ballpark }>({
    park: async ({ page, server }, provide) => {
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
    },
});

export const onScoreboard = (page: Page, label: string) => page.getByTestId('scoreboard').last().getByLabel(label);
