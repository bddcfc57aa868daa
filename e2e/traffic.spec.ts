import { expect } from '@playwright/test';
import { scorebook } from '@/domain/testing';
import { LIVE_TAB_SCOPES } from '../bench/crowd/plan';
import { test } from './liveGame';

const DAY = '/games?date=2027-07-10';

test('one socket carries what is in sight, and figures are asked for again when an earlier game changes', async ({
    page,
    server,
}) => {
    const watched = new Set<string>();
    const scopes: string[] = [];
    let sockets = 0;
    page.on('request', (request) => scopes.push(...(/(?<=history\?scope=)\w+/.exec(request.url()) ?? [])));
    page.on('websocket', (socket) => {
        sockets++;
        socket.on('framesent', ({ payload }) => {
            const { watch, unwatch } = JSON.parse(String(payload));
            if (watch) watched.add(watch);
            else watched.delete(unwatch);
        });
    });
    const book = scorebook().pitches('B');
    await server.feed(book.record());
    await page.goto(`${server.url}/?date=2027-07-10`);
    await page.getByTestId('game-test-1').click();
    await expect.poll(() => [...watched].sort()).toEqual(['/finals/version?game=test-1', '/games/test-1']);
    await expect.poll(() => scopes.sort()).toEqual([...LIVE_TAB_SCOPES].sort());
    scopes.length = 0;

    await server.feed(scorebook({ id: 'yesterday', date: '2027-07-09' }).homeRuns(1).finish().record());
    await expect.poll(() => scopes).toContain('season');

    await server.feed(book.homeRuns(1).finish().record());
    await page.goBack();
    await expect(page.getByTestId('game-test-1')).toContainText(/final/i);
    await expect.poll(() => watched.has(DAY)).toBe(true);
    expect(sockets).toBe(1);
});

for (const [screen, path] of Object.entries({ 'the list': '/', 'a game': '/game/test-1' })) {
    test(`${screen} is marked as old within 25 s when the connection stalls`, async ({ page, server }) => {
        await page.clock.install({ time: server.clock.now });
        let isStalled = false;
        let heard = 0;
        await page.routeWebSocket(/./, (socket) =>
            socket.connectToServer().onMessage((message) => {
                if (isStalled) return;
                socket.send(message);
                if (message.includes('"/games')) heard++;
            })
        );
        await server.feed(scorebook().pitches('B').record());
        await page.goto(server.url + path);
        await page.getByTestId(path === '/' ? 'game-test-1' : 'scoreboard').waitFor();
        await expect.poll(() => heard).toBeGreaterThan(0);

        isStalled = true;
        await page.route(/\/games/, () => {});
        await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
        // In two steps, since the notice waits a moment from when it is first drawn.
        await page.clock.runFor(17_500);
        await page.waitForTimeout(500);
        await page.clock.runFor(2500);
        await expect(page.getByText(/Last updated/)).toBeVisible();
    });
}
