import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { Script } from 'node:vm';
import { expect } from '@playwright/test';
import { test } from './league';
import { SCREENS, titleOf } from './screens';
import { launch } from './standInPhone';

const EXPORT = '.cache/phones';
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const QUICKLY = { intervals: [50] };

const bundleFile = (platform: string) =>
    `${EXPORT}/${JSON.parse(readFileSync(`${EXPORT}/metadata.json`, 'utf8')).fileMetadata[platform].bundle}`;

/** Only some of React Native's components translate `aria-` props, and the others drop them without a word. */
const losesAriaProp = ({ fiber: { memoizedProps: written }, props }) =>
    (written['aria-label'] && !props.accessibilityLabel) || (written['aria-live'] && !written.accessibilityLiveRegion);

for (const platform of ['ios', 'android']) {
    let bundle: Script;

    test(`the ${platform} bundle compiles to Hermes bytecode`, () => {
        test.skip(process.platform === 'linux' && process.arch !== 'x64', 'React Native ships no hermesc for this processor.');
        const output = test.info().outputPath('bundle.hbc');
        execFileSync(HERMESC, ['-emit-binary', '-O', '-w', '-out', output, bundleFile(platform)]);
        expect(statSync(output).size).toBeGreaterThan(0);
    });

    for (const screen of SCREENS) {
        test(`the ${platform} bundle opens ${titleOf(screen)}`, async ({ league }) => {
            bundle ??= new Script(readFileSync(bundleFile(platform), 'utf8'), { filename: platform });
            const { views, errors, switchOff } = launch(bundle, screen.path, league.url, screen.isFirstRun ? {} : league.stored);
            try {
                if (screen.typed) await expect.poll(() => views.type(screen.typed), QUICKLY).toBe(true);
                for (const name of screen.presses ?? []) await expect.poll(() => views.press(name), QUICKLY).toBe(true);
                await expect.poll(() => views.text, QUICKLY).toMatch(screen.shows);
            } finally {
                switchOff();
                expect.soft(errors).toEqual([]);
            }
            expect(views.all.filter(losesAriaProp).map(({ type }) => type)).toEqual([]);
        });
    }
}
