import AxeBuilder from '@axe-core/playwright';
import { CLUBS } from '@/domain';
import { scorebook, withoutJudgments } from '@/domain/testing';
import { expect, test } from './fixtures';

/** The visitor's lead-off man, Fujii, goes 1 for 4 with a home run. */
const won = (date: string, options = {}) =>
    scorebook({ id: date, date, ...options })
        .homeRuns(1)
        .finish()
        .record();

test("four taps and a name lead from the list to a box score of a player's earlier season", async ({ page, server }) => {
    await server.feed(won('2027-07-09'), won('2026-05-03'));
    await page.goto(server.url);
    await page.getByRole('button', { name: 'Find a player' }).click();
    await page.getByTestId('player-search').fill('ふじい');
    await page.getByRole('link', { name: /Ren Fujii/ }).click();
    await page.getByRole('radio', { name: '2026' }).click();
    await page.getByTestId('player-game').filter({ hasText: 'May 3' }).click();
    await expect(page.getByTestId('box-score')).toContainText('Fujii');
    await expect(page).toHaveURL(/game\/2026-05-03\?tab=box/);
});

test("a sheet leads to the player's page, where today's runs move a provisional ERA", async ({ page, server }) => {
    const book = scorebook().pitches('B');
    await server.feed(won('2027-07-09'), book.record());
    await page.goto(`${server.url}/?date=2027-07-10`);
    await page.getByTestId(`game-${book.id}`).click();
    await page.getByRole('tab', { name: 'Box Score' }).click();
    await page
        .getByTestId('pitching-home')
        .getByRole('button', { name: /Kitano/ })
        .click();
    await page.getByTestId('player-page-link').click();
    const season = page.getByTestId('player-page').getByTestId('season-line');
    await expect(season.getByLabel(/^Earned run average/)).toContainText('1.00');

    await server.feed(withoutJudgments(book.homeRuns(1).record()));
    await expect(season.getByLabel(/^Earned run average/)).toContainText('2.00*');
    await expect(season).toContainText('Provisional');
    await page.goBack();
    await expect(page.getByTestId('box-score')).toBeVisible();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await expect(page).toHaveURL(/date=2027-07-10/);
    await expect(page.getByTestId(`game-${book.id}`)).toBeVisible();
});

test("the leaders open from a link, a leader's page shows his rank, and axe finds nothing", async ({ page, server }) => {
    test.slow();
    const games = [1, 2, 3, 4, 5].flatMap((day) =>
        [0, 2, 4].map((club) => won(`2027-07-0${day}`, { id: `${day}-${club}`, away: CLUBS[club], home: CLUBS[club + 1] }))
    );
    await server.feed(...games);
    const violationsIn = async (testId: string) =>
        (await new AxeBuilder({ page }).include(`[data-testid=${testId}]`).analyze()).violations;
    await page.goto(`${server.url}/leaders?league=pro_central&stat=hr`);
    await expect(page.getByTestId('leader-table').getByRole('link')).toHaveText([/^1.*5$/, /^1.*5$/, /^1.*5$/]);
    expect(await violationsIn('leaders')).toEqual([]);

    await page.getByTestId('player-npb-5-b1').click();
    await expect(page.getByLabel('Home runs 5, 1st in the league')).toBeVisible();
    await expect(page.getByTestId('season-line')).toContainText('Hit in 5 straight');
    expect(await violationsIn('player-page')).toEqual([]);
});
