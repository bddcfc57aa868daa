import type { Page } from '@playwright/test';
import { scorebook } from '@/domain/testing';
import { fireAlert } from '../server/testing';
import { expect, test } from './fixtures';

const secondsPlayed = (page: Page) => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);

test('a video that fails says so, and plays after Retry', async ({ page, server }) => {
    await server.feed(scorebook({ id: 'one' }).record(), scorebook({ id: 'two' }).record());
    const url = `${server.url}/demo/clip.mp4`;
    await server.post('/feed/videos', {
        videos: [{ id: 'clip', gameId: 'two', kind: 'highlight', title: 'Walk-off', url, durationSec: 6 }],
    });
    await page.goto(`${server.url}/game/one?tab=media`);
    await expect(page.getByText('No videos for this game.')).toBeVisible();

    await page.route(url, (route) => route.abort());
    await page.goto(`${server.url}/game/two?tab=media`);
    await page.getByRole('button', { name: 'Walk-off 0:06' }).click();
    await expect(page.getByText("This video can't be played")).toBeVisible();
    await page.unroute(url);
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect.poll(() => secondsPlayed(page)).toBeGreaterThan(0);
});

test('a host that stays silent leads to Retry', async ({ page, server }) => {
    await server.feed(scorebook({ id: 'one' }).record());
    const url = `${server.url}/demo/clip.mp4`;
    await server.post('/feed/videos', { videos: [{ id: 'clip', gameId: 'one', kind: 'highlight', title: 'Walk-off', url }] });
    await page.route(url, () => undefined);
    await page.clock.install();
    await page.goto(`${server.url}/game/one/video/clip`, { waitUntil: 'domcontentloaded' });
    await expect(page.locator('video')).toBeAttached();
    await page.clock.fastForward(15_000);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('a stream plays in the app, and a stream page opens in the browser', async ({ page, context, server }) => {
    await server.feed({ ...scorebook({ id: 'final', genre: 'highschool' }).record(), details: { hasLiveStream: true } });
    const stream = { gameId: 'final', kind: 'stream' };
    const videos = [
        { ...stream, id: 'direct', title: 'Main camera', url: `${server.url}/demo/stream.m3u8` },
        { ...stream, id: 'page', title: 'Broadcaster', url: `${server.url}/health` },
    ];
    await server.post('/feed/videos', { videos });
    await page.goto(`${server.url}/game/final?tab=media`);
    const opened = context.waitForEvent('page');
    await page.getByRole('button', { name: 'Broadcaster' }).click();
    await expect(await opened).toHaveURL(`${server.url}/health`);
    await (await opened).close();

    await page.getByRole('button', { name: 'Main camera' }).click();
    await expect.poll(() => secondsPlayed(page)).toBeGreaterThan(0);
});

test('a double tap opens one player, which pauses under the game that an alert opens', async ({ page, context, server }) => {
    await server.feed(scorebook({ id: 'one' }).record());
    const url = `${server.url}/demo/clip.mp4`;
    await server.post('/feed/videos', { videos: [{ id: 'clip', gameId: 'one', kind: 'highlight', title: 'Walk-off', url }] });
    await context.grantPermissions(['notifications']);
    await page.addInitScript(() => localStorage.setItem('settings', '{"favoriteTeamId":"npb-5"}'));
    const isListening = page.waitForResponse(/\/alerts/);
    await page.goto(`${server.url}/game/one?tab=media`);
    await isListening;

    await page.getByRole('button', { name: 'Walk-off' }).evaluate((row: HTMLElement) => [row.click(), row.click()]);
    await expect.poll(() => secondsPlayed(page)).toBeGreaterThan(0);
    await expect(page.locator('video')).toHaveCount(1);
    // So that only a pause can stop it.
    await page.locator('video').evaluate((video: HTMLVideoElement) => (video.loop = true));

    await fireAlert(server, 'fav_runs_scored');
    await page.getByTestId('alert').last().click();
    await expect(page.locator('video')).toHaveJSProperty('paused', true);
});
