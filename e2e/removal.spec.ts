import { scorebook } from '@/domain/testing';
import type { TestServer } from '../server/testing';
import { expect } from './fixtures';
import { test } from './liveGame';

const remove = (server: TestServer) =>
    server.request('/feed/games/test-1', { method: 'DELETE', headers: { authorization: `Bearer ${server.feedKey}` } });

test('a removed game leaves an open list', async ({ page, server }) => {
    await server.feed(scorebook().record(), scorebook({ id: 'kept' }).record());
    await page.goto(`${server.url}/?date=2027-07-10`);
    await expect(page.getByTestId('game-test-1')).toBeVisible();
    await remove(server);
    await expect(page.getByTestId('game-test-1')).toBeHidden();
    await expect(page.getByTestId('game-kept')).toBeVisible();
});

test('a removed game leaves its open screen, and its saved copy does not bring it back', async ({ page, park }) => {
    await park.open(scorebook().pitches('B'));
    await page.waitForFunction(() => localStorage.getItem('cache:/games/test-1'));
    await remove(park.server);
    await expect(page.getByText("There's nothing here")).toBeVisible();
    await page.waitForFunction(() => !localStorage.getItem('cache:/games/test-1'));
    await page.reload();
    await expect(page.getByText("There's nothing here")).toBeVisible();
});
