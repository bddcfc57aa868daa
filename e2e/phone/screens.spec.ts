import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { SCREENS } from './screens';

const screenFilesIn = (folder: string) =>
    readdirSync(folder, { recursive: true })
        .map((name) => `${folder}/${name}`)
        .filter((file) => file.endsWith('.tsx') && !/__tests__|_layout/.test(file));

test('every route, sheet and dialog is in the list of screens', () => {
    const overlays = screenFilesIn('src/components').filter((file) => /<(Sheet|Dialog)\s/.test(readFileSync(file, 'utf8')));
    const unlisted = [...screenFilesIn('app'), ...overlays].filter((file) => !SCREENS.some((screen) => screen.file === file));
    expect(unlisted).toEqual([]);
});
