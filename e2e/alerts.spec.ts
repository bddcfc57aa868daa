import { scorebook } from '@/domain/testing';
import { expect, test } from './fixtures';

test("check 1: the favorite team's notifications are disabled on a fresh install", async ({ page, server }) => {
    await page.goto(`${server.url}/menu/notifications`);
    await expect(page.getByRole('switch', { name: 'Runs scored', exact: true })).toBeDisabled();
    await expect(page.getByRole('switch', { name: 'Breaking news' })).toBeEnabled();
});

test('check 9: only the alert that is on arrives, and tapping it opens its game', async ({ page, context, server }) => {
    await context.grantPermissions(['notifications']);
    await page.addInitScript(() =>
        localStorage.setItem('settings', JSON.stringify({ favoriteTeamId: 'npb-5', notif: { fav_pitching_change: true } }))
    );
    const isListening = page.waitForResponse(/\/alerts/);
    await page.goto(`${server.url}/menu/notifications`);
    await expect(page.getByRole('switch', { name: 'Runs scored', exact: true })).toBeChecked();
    await page.getByRole('switch', { name: 'Pitching change', exact: true }).uncheck();
    await page.getByRole('switch', { name: 'Game start', exact: true }).uncheck();
    await isListening;

    const book = scorebook().time(server.clock.now).outs(1).substitute('home', 'pitcher', 'p2').homeRuns(1);
    await server.feed(book.record());
    const banners = page.getByRole('alert').getByRole('button');
    await expect(banners).toHaveText([/Runs scored.*Tigers 1–0 Giants/], { timeout: 10_000 });
    await banners.click();
    await expect(page).toHaveURL(new RegExp(`/game/${book.id}`));
});

test('check 10: denied permission shows a banner with a settings link', async ({ page, context, server }) => {
    await context.grantPermissions([]);
    await page.goto(`${server.url}/menu/notifications`);
    await expect(page.getByText('Notifications are turned off for this app.')).toBeVisible();
    await page.getByRole('button', { name: 'Open settings' }).click();
    await expect(page.getByText('allow Notifications for this site')).toBeVisible();
});
