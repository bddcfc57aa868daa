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
    await button(page, 'Sign in anonymously to vote').click();
    await page.getByRole('radio').first().click();
    await expect(button(page, 'Submit')).toBeEnabled();
}

test('a vote 29 minutes after the end is saved, and results are shown', async ({ page, server }) => {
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
});

test('31 minutes after the end there are results only', async ({ page, server }) => {
    await chooseAfterSigningIn(page, server);
    await button(page, 'Submit').click();
    await expect(page.getByTestId('mvp-result')).toBeVisible();
    server.clock.now += 2 * MINUTE;
    await page.reload();
    await expect(page.getByText('Voting has closed.')).toBeVisible();
    await expect(page.getByTestId('mvp-result')).toContainText('100%');
    await expect(page.getByRole('button', { name: /Submit|Change my vote/ })).toHaveCount(0);
});

test('a vote that comes too late says that it was not counted, above the results', async ({ page, server }) => {
    await chooseAfterSigningIn(page, server);
    // Any sooner, and a poll could close the ballot before the click.
    await page.route(/\/mvp$/, (route) => {
        if (route.request().method() === 'POST') server.clock.now += 2 * MINUTE;
        return route.continue();
    });
    await button(page, 'Submit').click();
    await expect(page.getByText("The vote that you just sent wasn't counted.")).toBeVisible();
    await expect(page.getByText('No votes were cast.')).toBeVisible();
});

test("a gateway's 200 is no sign-in, and a saved vote shows although every later read fails", async ({ page, server }) => {
    await openVote(page, server, 1);
    await page.getByRole('radio').first().click();
    await page.route(/auth\/anonymous/, (route) => route.fulfill({ json: { token: 'request-7' } }), { times: 1 });
    await button(page, 'Sign in anonymously to vote').click();
    await expect(page.getByText("Your vote couldn't be sent.")).toBeVisible();

    await page.route(/\/mvp\?/, (route) => route.abort());
    await button(page, 'Sign in anonymously to vote').click();
    await expect(page.getByTestId('mvp-result')).toHaveText([/Your vote100%/]);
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

test('signing out and in again gives no second vote', async ({ page, server }) => {
    await chooseAfterSigningIn(page, server);
    await button(page, 'Submit').click();
    await expect(page.getByTestId('mvp-result')).toBeVisible();
    await page.goto(`${server.url}/menu/account`);
    await button(page, 'Sign out').click();
    await expect(page.getByText('Not signed in')).toBeVisible();

    await page.goto(`${server.url}/game/test-1/mvp`);
    await button(page, 'Sign in anonymously to vote').click();
    await expect(page.getByTestId('mvp-result')).toHaveText([/Your vote100%/]);
});

test('the vote opens after a 3-3 tie, and a starter who batted on after being relieved is on the ballot once', async ({
    page,
    server,
}) => {
    const book = scorebook({ lineups: false }).time(server.clock.now);
    book.lineup('away', { pitcherId: book.player('away', 'b9') }).lineup('home');
    book.homeRuns(3).halves(1).homeRuns(3).halves(10).substitute('away', 'pitcher', 'p2').finish();
    expect(book.scored().game).toMatchObject({ status: 'final', inning: 12, awayScore: 3, homeScore: 3 });
    await server.feed(book.record());
    await page.goto(`${server.url}/game/${book.id}/mvp`);

    await expect(page.getByRole('radio')).toHaveCount(20);
    await expect(page.getByRole('radio', { name: 'Ren Nomura' })).toContainText(/5\S*\sIP · 3\sR · 0-for-4/);
    await page.getByRole('radio', { name: 'Ren Nomura' }).click();
    await button(page, 'Sign in anonymously to vote').click();
    await expect(page.getByTestId('mvp-result')).toHaveText([/Ren Nomura.*100%/]);
});

for (const [kind, body] of [
    ['is not JSON', '<h1>Wi-Fi sign-in</h1>'],
    ['breaks the screen', '{"status":"closed","results":[null],"myVote":null}'],
]) {
    test(`Retry recovers at once from a reply that ${kind}`, async ({ page, server }) => {
        await page.route(/games\/test-1\/mvp/, (route) => route.fulfill({ body }), { times: 1 });
        await openVote(page, server, 1);
        await button(page, 'Retry').click();
        // Sooner than the next poll.
        await expect(page.getByRole('radio').first()).toBeVisible({ timeout: 10_000 });
    });
}

test('once signed in, the app sends its token with every call', async ({ page, server }) => {
    await chooseAfterSigningIn(page, server);
    const calls = Promise.all([/\/games\/test-1$/, /\/games\/test-1\/mvp/].map((url) => page.waitForRequest(url)));
    await page.reload();
    for (const call of await calls) expect(call.headers().authorization).toMatch(/^Bearer ./);
});
