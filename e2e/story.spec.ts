import { expect } from '@playwright/test';
import { scorebook } from '@/domain/testing';
import { test } from './liveGame';

const TRACKED = { tracking: { spinRpm: 2263, breakRightCm: 10, breakUpCm: 47 } };
const busySixth = () => scorebook().halves(1).homeRuns(1).halves(9).play('walk').pitches('BCFF', TRACKED);

test('a fan who leaves and comes back is told what he missed, and the graph opens the play', async ({ page, park }) => {
    const book = scorebook().halves(7).pitches('B');
    await park.open(book);
    await page.waitForFunction(() => localStorage.getItem('bookmarks'));
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await expect(page.getByTestId('scoreboard')).toBeHidden();
    await park.send(book.homeRuns(2).halves(3).pitches('C'));
    await page.goto(`${park.server.url}/game/${book.id}`);
    await expect(page.getByTestId('catch-up')).toHaveText('Since you left in the 4th: Giants scored 2 and took the lead');

    const graph = page.getByTestId('chance-graph');
    const { width, height } = (await graph.boundingBox())!;
    // The first of five plays in the eighth of 18 halves.
    await graph.click({ position: { x: (width * 7.2) / 18, y: height / 2 } });
    await expect(page.getByTestId('last-play')).toContainText(/home run.*Giants\s\+\d+%/);
    await page.getByTestId('log-play').last().scrollIntoViewIfNeeded();
    await expect(page.getByRole('button', { name: 'Back to live' })).toBeInViewport();
});

test('the matchup, the chart, the last play and the chance to win fit a 390 x 844 phone', async ({ page, park }) => {
    await park.open(busySixth());
    await expect(page.getByTestId('catch-up')).toBeVisible();
    await expect(page.getByTestId('matchup')).toContainText('No-hitter going');
    for (const part of ['matchup', 'strike-zone', 'count-mix', 'last-play', 'win-chance']) {
        await expect(page.getByTestId(part)).toBeInViewport({ ratio: 1 });
    }
});

test.describe('on a 320 x 568 phone', () => {
    test.use({ viewport: { width: 320, height: 568 } });

    for (const path of ['', '/replay']) {
        test(`the whole zone is in view and 110 wide at /game/<id>${path}`, async ({ page, park }) => {
            await park.open(busySixth(), path);
            await expect(page.getByTestId('strike-zone')).toBeInViewport({ ratio: 1 });
            if (!path) await expect(page.getByTestId('moment')).toBeInViewport();
            expect((await page.getByTestId('strike-zone').boundingBox())!.width).toBeGreaterThanOrEqual(110);
        });
    }
});

test('a start delayed by rain shows a banner in place of its time', async ({ page, park }) => {
    await park.open(scorebook().status('scheduled', { note: { en: 'Start delayed by rain' } }));
    await expect(page.getByRole('status')).toHaveText('Start delayed by rain');
    await expect(page.getByTestId('inning')).toHaveText('Delayed');
});

test('the matchup tells of a hitting streak, and leaves out a sample that says nothing', async ({ page, park }) => {
    const days = [3, 4, 5, 6, 7, 8, 9].map((day) =>
        scorebook({ id: `day-${day}`, date: `2027-07-0${day}` })
            .homeRuns(1)
            .finish()
    );
    await park.server.feed(...days.map((day) => day.record()));
    const book = scorebook().pitches('B');
    await park.open(book);
    await expect(page.getByTestId('matchup')).toContainText(/Hit in 7\+? straight.*Head to head 7-for-28/);
    await park.send(book.play('single'));
    await expect(page.getByTestId('matchup')).toContainText(/Hit in 8\+? straight/);
    await park.send(book.substitute('home', 'pitcher', 'p2').pitches('B'));
    await expect(page.getByTestId('matchup')).toContainText('1 pitch');
    await expect(page.getByTestId('matchup')).not.toContainText(/Head to head|ERA/);
});

test('a postseason figure says so', async ({ page, park }) => {
    await park.open(scorebook({ phase: 'postseason' }).outs(1).homeRuns(1));
    await expect(page.getByTestId('matchup')).toContainText(/Postseason\s*ERA\s27.00.*Postseason\s*1.000/);
});

test('the steps between earlier plays stay in one place', async ({ page, park }) => {
    await park.open(scorebook().pitches('FFFFFFFF').play('double').play('walk').pitches('B'));
    await page.getByTestId('log-play').last().click();
    const next = page.getByRole('button', { name: 'Next play' });
    const before = await next.boundingBox();
    await next.click();
    await expect(page.getByTestId('last-play')).toContainText('walks');
    expect(await next.boundingBox()).toEqual(before);
});
