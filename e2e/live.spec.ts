import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { scorebook } from '@/domain/testing';
import { onScoreboard, test } from './liveGame';

const GAME_URL = /\/games\/test-1$/;
const inTheSeventh = () => scorebook().homeRuns(5).halves(1).homeRuns(3).halves(11).pitches('B');

async function pollOnly(page: Page) {
    await page.clock.install();
    await page.routeWebSocket(/./, (socket) => socket.close());
}

const setVisibility = (page: Page, value: string) =>
    page.evaluate((state) => {
        Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
    }, value);

for (const isBlocked of [false, true]) {
    test(`a new pitch shows ${isBlocked ? 'by the next poll, with the socket blocked' : 'at once'}`, async ({ page, park }) => {
        if (isBlocked) await pollOnly(page);
        const book = scorebook().pitches('B');
        await park.open(book);
        await park.send(book.pitches('C'));
        if (isBlocked) await page.clock.fastForward(10_000);
        await expect(page.getByTestId('pitch-marker')).toHaveCount(2);
        await expect(page.getByTestId('pitch-row').first()).toContainText(/Fastball\s*148 km\/h/);
        await expect(onScoreboard(page, 'Count 1 and 1')).toBeVisible();
    });
}

test('a switch hitter is green', async ({ page, park }) => {
    await park.open(scorebook(), '?tab=lineups');
    await expect(page.getByText('Sano')).toHaveCSS('color', 'rgb(21, 128, 61)');
});

test('a pitch of which nothing is known is listed but not plotted, and a marker selects its row', async ({ page, park }) => {
    await park.open(scorebook().pitches('C').pitches('B', { pitchType: null, speedKmh: null, zoneX: null, zoneY: null }));
    await expect(page.getByTestId('pitch-row').first()).toContainText(/Other\s*–/);
    await expect(onScoreboard(page, 'Count 1 and 1')).toBeVisible();
    await page.getByTestId('pitch-marker').click();
    await expect(page.getByTestId('pitch-row').last()).toHaveAttribute('aria-pressed', 'true');
});

test('the screen follows a start, a suspension and a no-game with no touch', async ({ page, park }) => {
    const book = scorebook({ lineups: false });
    await park.open(book);
    await park.send(
        book
            .lineups()
            .pitches('B')
            .status('suspended', { note: { en: 'Rain delay' } })
    );
    const banner = page.getByRole('status').filter({ hasText: /^Rain delay$/ });
    await expect(banner).toBeVisible();
    await park.send(book.status('live').pitches('C'));
    await expect(page.getByTestId('pitch-marker')).toHaveCount(2);
    await expect(banner).toBeHidden();
    await park.send(book.status('cancelled'));
    await expect(page.getByTestId('inning')).toHaveText('Cancelled');
    await expect(page.getByTestId('score-home')).toBeHidden();
});

test('the screen follows a postponement with no touch', async ({ page, park }) => {
    const book = scorebook({ lineups: false });
    await park.open(book);
    await expect(page.getByText('The starting pitchers have not been announced.')).toBeVisible();
    await park.send(book.status('postponed', { note: { en: 'Typhoon' } }));
    await expect(page.getByTestId('inning')).toHaveText('Postponed');
    await expect(page.getByTestId('time-and-place')).toContainText(/This game was postponed.\s*Typhoon/);
    await expect(page.getByTestId('score-home')).toBeHidden();
});

test('the poll after a failed one is still made', async ({ page, park }) => {
    await pollOnly(page);
    const book = scorebook().pitches('B');
    await park.open(book);
    await page.route(GAME_URL, (route) => route.abort(), { times: 1 });
    await Promise.all([page.waitForEvent('requestfailed'), page.clock.fastForward(10_000)]);
    await park.send(book.pitches('C'));
    await page.clock.fastForward(10_000);
    await expect(page.getByTestId('pitch-marker')).toHaveCount(2);
});

test('back from the background, old data is marked until the new lands', async ({ page, park }) => {
    const book = scorebook().halves(4).pitches('B');
    await park.open(book);
    await setVisibility(page, 'hidden');
    await park.send(book.halves(8));
    const age = page.getByText(/Last updated/);
    await page.route(GAME_URL, (route) => age.waitFor().then(() => route.continue()), { times: 1 });
    const marked = age.waitFor();
    await setVisibility(page, 'visible');
    await marked;
    await expect(page.getByTestId('inning')).toHaveText('▲ 7th');
    await expect(age).toBeHidden();
});

test('a delay holds a home run back on the chart, the stats and the card, also on screens opened meanwhile', async ({
    page,
    park,
}) => {
    const book = scorebook().pitches('B');
    const { clock, url } = park.server;
    await park.open(book);
    clock.now += 60_000;
    await page.getByRole('button', { name: 'Match my TV' }).click();
    await page.getByRole('radio', { name: '30 s' }).click();
    await expect(page.getByText('30 s delay')).toBeVisible();
    await park.send(book.homeRuns(1));

    clock.now += 29_000;
    const [stats, list] = [await page.context().newPage(), await page.context().newPage()];
    await Promise.all([stats.goto(`${url}/game/${book.id}?tab=lineups`), list.goto(`${url}/?date=${book.header.date}`)]);
    const batter = stats.getByTestId(`order-${book.player('away', 'b1')}`);
    const card = list.getByTestId(`game-${book.id}`);
    await expect(card).toContainText(/Tigers\D*0/);
    await expect(batter).toContainText('At bat');
    await expect(batter).not.toContainText('1.000');
    await expect(page.getByTestId('matchup')).toContainText('0 H');
    await expect(page.getByTestId('pitch-marker')).toHaveCount(1);

    clock.now += 2000;
    await expect(page.getByTestId('pitch-marker')).toHaveCount(2);
    await expect(page.getByTestId('matchup')).toContainText('1 H');
    await expect(batter).toContainText('1.000');
    await expect(card).toContainText(/Tigers\D*1/);
});

test('a 14-pitch at-bat and the whole matchup fit a 390 x 844 phone', async ({ page, park }) => {
    await park.open(scorebook().play('double').pitches('BCFFBFFFFFBFFF'));
    await expect(page.getByTestId('matchup')).toContainText(/On deck/);
    await expect(page.getByTestId('pitch-row')).toHaveCount(14);
    await expect(page.getByTestId('pitch-row').last()).toBeInViewport({ ratio: 1 });
});

test.describe('in Japanese on a 320 dp phone', () => {
    test.use({ locale: 'ja-JP', viewport: { width: 320, height: 640 } });

    test('the longest pitch names share a line with their speeds', async ({ page, park }) => {
        await park.open(scorebook().pitches('FFFFFFFF', { pitchType: 'changeup', speedKmh: 128 }));
        await expect(page.getByTestId('pitch-row')).toHaveCount(8);
        for (const row of await page.getByTestId('pitch-row').all()) {
            const [type, speed] = [await row.getByText('チェンジアップ').boundingBox(), await row.getByText('128').boundingBox()];
            expect(speed!.x).toBeGreaterThan(type!.x + type!.width);
        }
    });
});

test('the poll stops in the background, and when the game is over', async ({ page, park }) => {
    await pollOnly(page);
    const book = scorebook().pitches('B');
    await park.open(book);
    let polls = 0;
    page.on('request', (request) => (polls += Number(GAME_URL.test(request.url()))));
    await setVisibility(page, 'hidden');
    await page.clock.runFor(35_000);
    await park.send(book.homeRuns(1).finish());
    await setVisibility(page, 'visible');
    await expect(page.getByTestId('inning')).toHaveText('Final');
    await page.clock.runFor(35_000);
    await expect(page.getByRole('button', { name: 'View replay' })).toBeVisible();
    expect(polls).toBe(1);
});

test('a game opened before is readable with the backend out of reach', async ({ page, park }) => {
    await park.open(scorebook().homeRuns(1).pitches('BC'));
    await page.waitForFunction(() => localStorage.getItem('cache:/games/test-1'));
    await page.routeWebSocket(/./, (socket) => socket.close());
    await page.route(/\/games\//, (route) => route.abort());
    await page.reload();
    await expect(page.getByText(/Last updated/)).toBeVisible();
    await expect(page.getByTestId('pitch-marker')).toHaveCount(2);
});

test('every scoring play is one tap away, and a play shows its pitches until "Back to live"', async ({ page, park }) => {
    const book = inTheSeventh();
    await park.open(book);
    await page.getByRole('radio', { name: 'Scoring' }).click();
    await expect(page.getByTestId('log-play')).toHaveCount(8);
    await page.getByTestId('log-play').last().click();
    await park.send(book.pitches('C'));
    await expect(onScoreboard(page, 'Count 1 and 1')).toBeVisible();
    await expect(page.getByTestId('last-play')).toContainText('Fujii hits a solo home run to left.');
    await page.getByRole('button', { name: 'Back to live' }).click();
    await expect(page.getByTestId('pitch-row')).toHaveCount(2);
});

test("a half-inning's button in the line score is as wide as its column", async ({ page, park }) => {
    await park.open(inTheSeventh());
    await page.getByTestId('scoreboard').click();
    const button = page.getByRole('button', { name: 'Bottom 4th: 0' });
    const [own, column] = [await button.boundingBox(), await button.locator('..').boundingBox()];
    expect(own!.width).toBeCloseTo(column!.width, 0);
});

test('the line score jumps to a half-inning, where new plays do not move the reader', async ({ page, park }) => {
    const book = inTheSeventh();
    await park.open(book);
    await page.getByTestId('scoreboard').click();
    await page.getByRole('button', { name: 'Bottom 4th: 0' }).click();
    const heading = page.getByRole('heading', { name: 'Bottom 4th' });
    await expect(heading).toBeInViewport();
    const before = await heading.boundingBox();
    await park.send(book.pitches('FFFFFFFF').homeRuns(1));
    await expect(page.getByTestId('log-play').first()).toContainText('home run');
    expect((await heading.boundingBox())?.y).toBeCloseTo(before!.y, -1);
});

for (const path of ['', '?tab=lineups', '/replay']) {
    test(`axe finds nothing serious at /game/<id>${path}`, async ({ page, park }) => {
        await park.open(scorebook().homeRuns(1).play('double').pitches('BF'), path);
        const { violations } = await new AxeBuilder({ page }).analyze();
        const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect(grave.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
    });
}
