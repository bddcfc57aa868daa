import { expect } from '@playwright/test';
import { scorebook } from '@/domain/testing';
import { onScoreboard, test } from './liveGame';

test('Replay restores the count and the diamond of each moment', async ({ page, park }) => {
    await park.open(scorebook().pitches('C').play('double').pitches('B').homeRuns(1).finish());
    await page.getByRole('button', { name: 'View replay' }).click();
    await page.getByRole('button', { name: 'Next', exact: true }).click();
    await expect(onScoreboard(page, 'Count 0 and 1, 0 out')).toBeVisible();
    await expect(onScoreboard(page, 'Bases empty')).toBeVisible();
    await page.getByRole('button', { name: 'Next batter' }).click();
    await expect(onScoreboard(page, 'Count 1 and 0, 0 out')).toBeVisible();
    await expect(onScoreboard(page, 'Runner on second')).toBeVisible();
});

test('Replay grows with a game in progress, and keeps its place', async ({ page, park }) => {
    const book = scorebook().pitches('BC');
    await park.open(book, '/replay');
    await page.getByRole('slider').click({ position: { x: 130, y: 22 } });
    await park.send(book.pitches('F'));
    await expect(page.getByText('Pitch 1 of 3')).toBeVisible();
});

test('a play tapped in the log takes the whole of Replay back to it, and Next goes on from there', async ({ page, park }) => {
    await park.open(scorebook().play('double').pitches('BC').homeRuns(1).halves(1).pitches('F'), '/replay');
    await page.getByRole('radio', { name: 'Bottom 1st' }).click();
    await page.getByTestId('log-play').filter({ hasText: 'doubles' }).click();
    await expect(onScoreboard(page, 'Runner on second')).toBeVisible();
    await page.getByRole('button', { name: 'Next', exact: true }).click();
    await expect(onScoreboard(page, 'Count 1 and 0, 0 out')).toBeVisible();
    await expect(page.getByTestId('pitch-row')).toHaveText(/Ball/);
});
