import { expect } from '@playwright/test';
import { buildSync } from 'esbuild';
import { NOW, test } from './league';
import { SCREENS, titleOf } from './screens';

const WINDOWS = {
    upright: { width: 390, height: 844 },
    small: { width: 320, height: 568 },
    sideways: { width: 844, height: 390 },
    tablet: { width: 1194, height: 834 },
};
const [inPage] = buildSync({
    entryPoints: ['e2e/phone/yogaLayout.ts'],
    bundle: true,
    globalName: 'yoga',
    write: false,
    logLevel: 'error',
}).outputFiles;

// Yoga is WebAssembly, which the app's own policy refuses.
test.use({ bypassCSP: true, reducedMotion: 'reduce' });

for (const screen of SCREENS) {
    test(`Yoga lays out ${titleOf(screen)} as Chromium does`, async ({ page, league }) => {
        await page.clock.setSystemTime(NOW);
        if (!screen.isFirstRun) await page.addInitScript((stored) => Object.assign(localStorage, stored), league.stored);
        await page.goto(league.url + screen.path);
        if (screen.typed) await page.getByRole('textbox').first().fill(screen.typed);
        for (const name of screen.presses ?? [])
            await page.getByRole('button', { name }).or(page.getByRole('radio', { name })).last().click();
        await expect(page.locator('body')).toContainText(screen.shows);
        await page.waitForLoadState('networkidle');
        await page.addScriptTag({ content: inPage.text });

        for (const [name, size] of Object.entries(WINDOWS)) {
            await page.setViewportSize(size);
            // Polled, since a view that measures itself takes a few draws to fit a new window.
            await expect
                .configure({ soft: true })
                .poll(() => page.evaluate('yoga.findDifferences()'), name)
                .toEqual([]);
        }
    });
}
