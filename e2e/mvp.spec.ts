import type { Page } from '@playwright/test';
import { scorebook } from '@/domain/testing';
import type { TestServer } from '../server/testing';
import { expect, test } from './fixtures';

const MINUTE = 60_000;

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function openVote(page: Page, server: TestServer, minutesSinceEnd: number) {
    const book = scorebook().time(server.clock.now - minutesSinceEnd * MINUTE);
    await server.feed(book.homeRuns(1).finish().record());
    await page.goto(`${server.url}/game/${book.id}`);
    await button(page, 'MVP Vote').click();
}

async function chooseAfterSigningIn(page: Page, server: TestServer) {
    await openVote(page, server, 29);
    await page.getByRole('radio').first().click();
    await button(page, 'Sign in anonymously to vote').click();
    await expect(button(page, 'Submit')).toBeEnabled();
}

test('check 7: a vote 29 minutes after the end is saved, and results are shown', async ({ page, server }) => {
    await page.goto(`${server.url}/menu/account`);
    await button(page, 'Sign in anonymously').click();
    await expect(page.getByText('Signed in anonymously')).toBeVisible();
    await openVote(page, server, 29);
    await page.getByRole('radio').first().click();
    await button(page, 'Submit').click();
    await expect(page.getByTestId('mvp-result')).toHaveText([/Your vote100%/]);

    await button(page, 'Change my vote').click();
    await page.getByRole('radio').nth(1).click();
    await button(page, 'Submit').click();
    await expect(page.getByTestId('mvp-result')).toHaveCount(1);
    expect(await server.get('/games/test-1/mvp')).toMatchObject({
        totalVotes: 1,
        myVote: null,
        results: [{ playerId: scorebook().player('away', 'b2') }],
    });

    await page.goto(`${server.url}/menu/account`);
    await button(page, 'Sign out').click();
    await expect(page.getByText('Not signed in')).toBeVisible();
});

test('check 8: 31 minutes after the end there are results only', async ({ page, server }) => {
    await chooseAfterSigningIn(page, server);
    await button(page, 'Submit').click();
    await expect(page.getByTestId('mvp-result')).toBeVisible();
    server.clock.now += 2 * MINUTE;
    await page.reload();
    await expect(page.getByText('Voting has closed.')).toBeVisible();
    await expect(page.getByTestId('mvp-result')).toContainText('100%');
    await expect(page.getByRole('button', { name: /Submit|Change my vote/ })).toHaveCount(0);
});

test('a vote that comes too late leads to the results', async ({ page, server }) => {
    await chooseAfterSigningIn(page, server);
    server.clock.now += 2 * MINUTE;
    await button(page, 'Submit').click();
    await expect(page.getByText('No votes were cast.')).toBeVisible();
});

test('offline, a vote says so and sends nothing', async ({ page, server, context }) => {
    await chooseAfterSigningIn(page, server);
    const methods: string[] = [];
    page.on('request', (request) => methods.push(request.method()));
    await context.setOffline(true);
    await expect(page.getByText("You're offline.", { exact: true }).last()).toBeVisible();
    await button(page, 'Submit').click();
    expect(methods).not.toContain('POST');
});

test('a token that the server no longer accepts is replaced', async ({ page, server }) => {
    await page.addInitScript(() => localStorage.setItem('token', '"outdated"'));
    await openVote(page, server, 1);
    await page.getByRole('radio').first().click();
    await button(page, 'Submit').click();
    await expect(page.getByTestId('mvp-result')).toContainText('Your vote');
});
