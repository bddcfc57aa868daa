import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { scorebook, type Scorebook } from '@/domain/testing';
import type { TestServer } from '../../server/testing';
import { expect, test } from '../fixtures';
import { ScorerPhone } from './scorerPhone';

async function takeOver(page: Page, server: TestServer, name: string, { id }: Scorebook): Promise<ScorerPhone> {
    const phone = new ScorerPhone(page);
    const code = await server.addScorer(name);
    await server.post('/feed/scorers/games', { name, gameIds: [id] });
    await phone.signIn(server.url, code);
    await phone.tap('Tigers at Giants', 'Take over');
    await expect(phone.unsent).toHaveText('All sent');
    return phone;
}

test("a fan's download has none of the scorer's screen, and two new schools are playing within 20 taps", async ({
    page,
    server,
}) => {
    const scripts: Promise<string>[] = [];
    page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.text().catch(() => '')));
    await page.goto(`${server.url}/menu`);
    await expect(page.getByText('Score a game')).toBeVisible();
    expect((await Promise.all(scripts)).some((script) => script.includes('Score pitch by pitch'))).toBe(false);

    const phone = new ScorerPhone(page);
    await phone.tap('Score a game');
    await phone.type("Scorer's code", await server.addScorer('Sato'));
    await phone.tap('Continue');
    await phone.makeGame('North', 'South');
    await phone.tap('Score pitch by pitch', 'Called');
    expect(phone.taps).toBe(9);
    await expect(phone.unsent).toHaveText('All sent');
    expect(await server.get(`/games/${phone.gameId}`)).toMatchObject({ game: { status: 'live', strikes: 1 } });

    await phone.menu("Players' names");
    await phone.type('Batter 1: name', 'Ren Abe');
    await page.getByLabel('Close').click();
    await expect(page.getByText('What you typed is not saved yet.')).toBeVisible();
    await phone.choose('Save');
    await expect(page.getByTestId('batter')).toContainText('Abe');
});

test('no step of a pitch scrolls, on a large phone or a small one', async ({ page, server }) => {
    const book = scorebook().play('walk').play('walk').play('walk');
    await server.feed(book.record());
    const phone = await takeOver(page, server, 'Sato', book);
    for (const size of [
        { width: 390, height: 844 },
        { width: 320, height: 568 },
    ]) {
        await page.setViewportSize(size);
        for (const key of 'More,Sinker,km/h,9,8,Foul,Other,Back,First,Back,In play,CF,Triple,Add error,CF,Back'.split(',')) {
            await phone.tap(key);
            await phone.expectNoScrolling();
        }
    }
    expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
});

test('a phone that is taken over keeps its unsent plays, and can take the game back', async ({
    browser,
    context,
    page,
    server,
}) => {
    const book = scorebook();
    const count = async (): Promise<unknown> => server.get(`/games/${book.id}`);
    await server.feed(book.record());
    const first = await takeOver(page, server, 'Sato', book);
    await context.setOffline(true);
    await first.pitches('BB');

    const second = await takeOver(await browser.newPage(), server, 'Suzuki', book);
    await second.pitches('C');
    await context.setOffline(false);
    await expect(first.unsent).toHaveText('Shut out · 2 unsent');
    await expect.poll(count).toMatchObject({ game: { balls: 0, strikes: 1 } });

    await page.reload();
    await first.tap("Replace it with this phone's log", 'Take over');
    await expect.poll(count).toMatchObject({ game: { balls: 2, strikes: 0 } });
    await second.pitches('C');
    await expect(second.unsent).toHaveText('Shut out · 1 unsent');
    await second.page.context().close();
});

test('a game entered by runs alone ends by the mercy rule, with its line score', async ({ page, server }) => {
    const phone = new ScorerPhone(page);
    await phone.signIn(server.url, await server.addScorer('Sato'));
    await phone.makeGame('North', 'South');
    await phone.tap('Runs only', 'Play ball', '1', 'Half over', '9', '+1', '+1', '+1', 'Undo');
    await phone.tap(...Array(8).fill('Half over'), 'End the game');
    await expect(phone.unsent).toHaveText('All sent');
    expect(await server.get(`/games/${phone.gameId}`)).toMatchObject({
        game: { status: 'final', isCalled: true, awayScore: 1, homeScore: 11, lineScore: { away: { innings: [1, 0, 0, 0, 0] } } },
    });
});

test('a game that the operator removed says so, and can be deleted from the phone', async ({ page, server }) => {
    const book = scorebook();
    await server.feed(book.record());
    const phone = await takeOver(page, server, 'Sato', book);
    await server.request(`/feed/games/${book.id}`, { method: 'DELETE', headers: { authorization: `Bearer ${server.feedKey}` } });
    await phone.tap('Ball', 'Refused · 1 unsent');
    await phone.choose('Delete it from this phone');
    await expect(page.getByRole('button', { name: 'New game' })).toBeVisible();
    await expect(page.getByText('Tigers at Giants').filter({ visible: true })).toHaveCount(0);
});
