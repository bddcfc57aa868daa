import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { scorebook, type Scorebook } from '@/domain/testing';
import { type TestServer } from '../server/testing';
import { test } from './fixtures';

test.use({ hasTouch: true });

/** Fujii goes 1 for 4 with a home run, off Kitano, who gives up that one run in nine innings. */
const yesterday = (): Scorebook => scorebook({ id: 'yesterday', date: '2027-07-09' }).homeRuns(1).finish();

async function open(page: Page, server: TestServer, book: Scorebook, tab: string): Promise<void> {
    book.take();
    await server.feed(yesterday().record(), book.record());
    await page.goto(`${server.url}/game/${book.id}?tab=${tab}`);
}

const rowOf = (page: Page, name: string): Locator => page.getByTestId('box-score').getByRole('row').filter({ hasText: name });
const figure = (within: Locator, name: string): Locator => within.getByLabel(new RegExp(`^${name} [\\d.–]`));

async function swipeLeftFrom(page: Page, start: Locator): Promise<void> {
    const { y } = (await start.boundingBox())!;
    const touch = await page.context().newCDPSession(page);
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 300, y }] });
    for (let x = 280; x > 10; x -= 20) await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('figures move with a play, and follow a correction of it', async ({ page, server }) => {
    const book = scorebook().pitches('B');
    await open(page, server, book, 'box');
    const fujii = rowOf(page, 'Fujii');
    await expect(figure(fujii, 'Batting average')).toHaveText('.250');

    const put = book.play('single', '', { ball: { position: 'CF' } }).take();
    await server.feed({ id: book.id, put });
    await expect(figure(fujii, 'Batting average')).toHaveText('.400');
    await expect(fujii).toContainText('1B CF');

    const rescored = put.map((event) =>
        event.kind === 'result' ? { ...event, result: 'error' as const, errors: ['CF' as const] } : event
    );
    await server.feed({ id: book.id, put: rescored });
    await expect(figure(fujii, 'Batting average')).toHaveText('.200');
    await expect(fujii).toContainText('E CF');
});

test('a correction to an earlier game arrives when the network returns, and figures stay while it is away', async ({
    page,
    context,
    server,
}) => {
    await open(page, server, scorebook().pitches('B'), 'box');
    const average = figure(rowOf(page, 'Fujii'), 'Batting average');
    await expect(average).toHaveText('.250');

    await context.setOffline(true);
    await server.feed(scorebook({ id: 'yesterday', date: '2027-07-09' }).outs(1).homeRuns(1).finish().record());
    await expect(average).toHaveText('.250');
    await context.setOffline(false);
    await expect(average).toHaveText('.000');
});

test('a wide table scrolls under its names, and leaves the tab where it is', async ({ page, server }) => {
    await open(page, server, scorebook().outs(1), 'box');
    const wada = rowOf(page, 'Wada');
    await expect(figure(wada, 'Errors')).not.toBeInViewport();

    await swipeLeftFrom(page, figure(wada, 'At-bats'));
    await expect(figure(wada, 'Stolen bases')).toBeInViewport({ ratio: 0.9 });
    await expect(wada.getByRole('button', { name: /Wada/ })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('tab', { name: 'Box Score' })).toHaveAttribute('aria-selected', 'true');
});

test('all 12 innings can be reached on a narrow phone, with the totals in view', async ({ page, server }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await open(page, server, scorebook().halves(23).homeRuns(1), 'box');
    const lineScore = page.getByTestId('box-score').getByRole('group', { name: 'Line score' });
    await expect(lineScore.getByText('1x')).toBeInViewport({ ratio: 0.9 });

    for (const inning of ['1', '12']) {
        const heading = lineScore.getByText(inning, { exact: true }).first();
        await heading.scrollIntoViewIfNeeded();
        await expect(heading).toBeInViewport({ ratio: 0.9 });
        for (const total of ['R', 'E']) await expect(lineScore.getByText(total, { exact: true })).toBeInViewport({ ratio: 1 });
    }
});

test("a pitcher's sheet updates live, and closes by the back button, the backdrop and Escape", async ({ page, server }) => {
    const book = scorebook().pitches('BC');
    await open(page, server, book, 'box');
    const name = rowOf(page, 'Kitano').getByRole('button', { name: /Kitano/ });
    const sheet = page.getByRole('dialog', { name: /Kitano/ });
    await name.click();
    await expect(figure(sheet.getByTestId('season-line'), 'Earned run average')).toHaveText(/1\.00/);

    await server.feed({ id: book.id, put: book.homeRuns(1).take() });
    await expect(sheet).toContainText('2 of 3 for strikes · 67%');
    await expect(figure(sheet.getByTestId('season-line'), 'Earned run average')).toHaveText(/2\.00/);

    const backdrop = { position: { x: 100, y: 20 } };
    for (const close of [
        () => page.goBack(),
        () => page.getByTestId('sheet-backdrop').click(backdrop),
        () => page.keyboard.press('Escape'),
    ]) {
        await expect(sheet).toBeVisible();
        await close();
        await expect(sheet).toBeHidden();
        await expect(page).toHaveURL(/tab=box/);
        await name.click();
    }
});

test('the Data tab follows the matchup, and marks the splits that apply', async ({ page, server }) => {
    const book = scorebook().pitches('B');
    await open(page, server, book, 'data');
    const marked = page.getByTestId('splits-batting').getByRole('rowheader').filter({ hasText: 'Now' });
    await expect(figure(page.getByTestId('head-to-head'), 'At-bats')).toHaveText(/^4/);
    await expect(marked).toHaveText([/vs right/, /Bases empty/, /Giants/]);

    await server.feed({ id: book.id, put: book.play('double').take() });
    await expect(page.getByTestId('contender-batting')).toContainText('Sano');
    await expect(marked).toHaveText([/vs right/, /Scoring position/, /Giants/]);
});

test.describe('in Japanese and in the dark', () => {
    test.use({ locale: 'ja-JP', colorScheme: 'dark' });

    test('results are in Japanese, a heading explains itself, and axe finds nothing', async ({ page, server }) => {
        test.slow();
        const expectNoViolations = async (testId: string) =>
            expect((await new AxeBuilder({ page }).include(`[data-testid=${testId}]`).analyze()).violations).toEqual([]);
        await open(
            page,
            server,
            scorebook()
                .play('single', '', { ball: { position: 'CF' } })
                .homeRuns(1)
                .outs(1),
            'box'
        );
        await expect(rowOf(page, '藤井')).toContainText('中安');
        await page.getByRole('button', { name: '打率', exact: true }).click();
        await expect(page.getByTestId('explanation')).toContainText('安打 ÷ 打数');
        await expectNoViolations('box-score');

        await rowOf(page, '北野').getByRole('button', { name: /北野/ }).click();
        await expect(page.getByTestId('last-five')).toBeVisible();
        await expectNoViolations('player-sheet');

        await page.getByRole('button', { name: '閉じる' }).click();
        await page.getByRole('tab', { name: 'データ' }).click();
        await expect(page.getByTestId('splits-pitching').getByRole('table')).toHaveCount(2);
        await expectNoViolations('data');
    });
});
