import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './e2e/chromium';

export default defineConfig({
    testDir: 'e2e',
    projects: [
        { name: 'web', testIgnore: 'e2e/phone/*' },
        { name: 'phone', testDir: 'e2e/phone' },
    ],
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: { launchOptions: CHROMIUM, viewport: { width: 390, height: 844 }, locale: 'en-US' },
});
