import { execSync } from 'node:child_process';
import type { LaunchOptions } from '@playwright/test';

const onPath = (): string =>
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome || true', { encoding: 'utf8' }).trim();

/** The browser in `CHROMIUM_PATH`, else one on the PATH, else Playwright's own. */
export const CHROMIUM: LaunchOptions = {
    executablePath: process.env.CHROMIUM_PATH ?? (onPath() || undefined),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
};
