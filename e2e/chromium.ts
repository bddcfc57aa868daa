import type { LaunchOptions } from '@playwright/test';
import { chromiumPath } from '../scripts/chromiumPath';

export const CHROMIUM: LaunchOptions = {
    executablePath: chromiumPath,
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
};
