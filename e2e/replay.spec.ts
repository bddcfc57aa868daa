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
