import type { Page } from '@playwright/test';
import { NOTIF_GROUPS, NOTIF_KEYS, type NotifKey } from '@/domain';
import { scorebook } from '@/domain/testing';
import words from '@/locales/en/alerts';
import { fireAlert, type TestServer } from '../server/testing';
import { expect, test } from './fixtures';

const banners = (page: Page) => page.getByTestId('alert');
const toggle = (page: Page, key: NotifKey) => page.getByRole('switch', { name: words.items[key], exact: true });
const only = (...keys: NotifKey[]) => Object.fromEntries(NOTIF_KEYS.map((key) => [key, keys.includes(key)]));

/** Opens the notification settings of a fan of the Tigers, and waits until the app has read where the alerts stand. */
async function listen(page: Page, server: TestServer, settings: object) {
    await page.context().grantPermissions(['notifications']);
    const stored = JSON.stringify({ favoriteTeamId: 'npb-5', ...settings });
    await page.addInitScript((value) => localStorage.setItem('settings', value), stored);
    const isListening = page.waitForResponse(/\/alerts/);
    await page.goto(`${server.url}/menu/notifications`);
    await isListening;
}

/** A change of items moves the app to another list. */
async function setItem(page: Page, key: NotifKey, isOn: boolean) {
    const isListening = page.waitForResponse(/\/alerts/);
    await toggle(page, key).setChecked(isOn);
    await isListening;
}

test("the favorite team's notifications are disabled on a fresh install", async ({ page, server }) => {
    await page.goto(`${server.url}/menu/notifications`);
    await expect(page.getByRole('switch', { name: 'Runs scored', exact: true })).toBeDisabled();
    await expect(page.getByRole('switch', { name: 'Breaking news' })).toBeEnabled();
});

test('only the alert that is on arrives, and tapping it opens its game', async ({ page, server }) => {
    await listen(page, server, { notif: { fav_pitching_change: true } });
    await expect(toggle(page, 'fav_runs_scored')).toBeChecked();
    await setItem(page, 'fav_pitching_change', false);
    await setItem(page, 'fav_game_start', false);

    const book = scorebook().time(server.clock.now).outs(1).substitute('home', 'pitcher', 'p2').homeRuns(1);
    await server.feed(book.record());
    await expect(banners(page)).toHaveText([/Runs scored.*Tigers 1–0 Giants · Top 1st\sSolo home run by Sano/]);
    await banners(page).click();
    await expect(page).toHaveURL(new RegExp(`/game/${book.id}`));

    await server.feed(book.homeRuns(1).record());
    await fireAlert(server, 'fav_runs_scored');
    await expect(banners(page).first(), 'the first is about another game').toContainText('Two-run homer');
});

test('in a burst every alert is shown, three at a time', async ({ page, server }) => {
    await page.clock.install();
    await listen(page, server, { notif: only('general_news') });
    const notices = [1, 2, 3, 4, 5].map((number) => ({ id: `n${number}`, key: 'general_news', text: { en: `Story ${number}` } }));
    await server.post('/feed/notices', { notices });
    await expect(banners(page)).toHaveText([/Story 1/, /Story 2/, /Story 3/]);
    await page.clock.fastForward(8000);
    await expect(banners(page)).toHaveText([/Story 4/, /Story 5/]);
});

test('denied permission shows a banner with a settings link', async ({ page, context, server }) => {
    await context.grantPermissions([]);
    await page.goto(`${server.url}/menu/notifications`);
    await expect(page.getByText('Notifications are turned off for this app.')).toBeVisible();
    await page.getByRole('button', { name: 'Open settings' }).click();
    await expect(page.getByText('allow Notifications for this site')).toBeVisible();
});

for (const [group, keys] of Object.entries(NOTIF_GROUPS)) {
    test(`each item of the group "${group}" arrives when it is on, and not when it is off`, async ({ page, server }) => {
        // Alerts come in order, so once this one is in, nothing else is on its way.
        const marker = group === 'general' ? 'hs_recommendation' : 'general_news';
        await page.clock.install();
        await listen(page, server, { notif: only(marker) });

        async function titlesAfterFiring(key: NotifKey) {
            await fireAlert(server, key);
            await fireAlert(server, marker);
            await expect(banners(page).last()).toContainText(words.items[marker]);
            const titles = (await banners(page).allInnerTexts()).slice(0, -1).map((text) => text.split('\n')[0]);
            await page.clock.fastForward(8000);
            await expect(banners(page)).toHaveCount(0);
            return [...new Set(titles)];
        }
        for (const key of keys) {
            await setItem(page, key, true);
            expect(await titlesAfterFiring(key), `${key} on`).toEqual([words.items[key]]);
            await setItem(page, key, false);
            expect(await titlesAfterFiring(key), `${key} off`).toEqual([]);
        }
    });
}

test("a home run's alert waits out the fan's delay, and comes once although the play is sent again", async ({ page, server }) => {
    await listen(page, server, { delay: 30, notif: only('fav_runs_scored', 'general_news') });
    await fireAlert(server, 'general_news');
    server.clock.now += 1000;
    const book = scorebook().time(server.clock.now).homeRuns(1);
    await server.feed(book.record());
    await server.feed({
        id: book.id,
        put: book
            .take()
            .map((event) =>
                event.kind === 'result' ? { ...event, ball: { position: 'CF' as const, path: 'line' as const } } : event
            ),
    });

    server.clock.now += 29_000;
    await expect(banners(page)).toHaveText([/Breaking news/]);
    await page.getByRole('button', { name: 'Close' }).click();
    server.clock.now += 1000;
    await expect(banners(page)).toHaveText([/Runs scored/]);
});

test('with the socket blocked, alerts come by a check every 30 s, each once', async ({ page, server }) => {
    await page.routeWebSocket(/./, (socket) => socket.close());
    await page.clock.install();
    await listen(page, server, { notif: only('general_news', 'fav_contract') });
    for (const key of ['general_news', 'fav_contract'] as const) {
        await fireAlert(server, key);
        for (let tick = 0; tick < 3; tick++) await page.clock.fastForward(10_000);
        await expect(banners(page)).toHaveText([new RegExp(words.items[key])]);
    }
});

test('an alert that is missed offline arrives on reconnecting, and an earlier one does not come again', async ({
    page,
    context,
    server,
}) => {
    await listen(page, server, { notif: only('general_news', 'fav_contract') });
    await fireAlert(server, 'general_news');
    await page.getByRole('button', { name: 'Close' }).click();
    await context.setOffline(true);
    await fireAlert(server, 'fav_contract');
    await context.setOffline(false);
    await expect(banners(page)).toHaveText([/Contract renewals/]);
});
