import type { Page } from '@playwright/test';
import { expect, test } from '../fixtures';
import { ScorerPhone } from './scorerPhone';

const LINEUPS = {
    North: 'Abe Baba Chiba Doi Endo Fujita Goto Hara Ito',
    South: 'Kato Kubo Mori Noda Ono Seto Toda Ueda Wada',
};
const BATTING = ['At-bats', 'Runs', 'Hits', 'Runs batted in'];
const PITCHING = ['Innings pitched', 'Hits allowed', 'Runs allowed', 'Earned runs'];

async function expectLines(fan: Page, figures: string[], lines: Record<string, number[]>): Promise<void> {
    const table = fan.getByTestId('box-score').getByRole('row');
    for (const [name, values] of Object.entries(lines)) {
        const row = table.filter({ hasText: name }).filter({ has: fan.getByLabel(figures[0]) });
        for (const [index, figure] of figures.entries()) {
            await expect(row.getByLabel(new RegExp(`^${figure} \\d`))).toHaveText(new RegExp(`^${values[index]}(\\.0)?$`));
        }
    }
}

test('a whole game is scored through the screen, partly offline, and a fan gets its box score', async ({
    browser,
    context,
    page,
    server,
}) => {
    test.slow();
    let phone = new ScorerPhone(page);
    const flyOuts = (count: number): Promise<void> => phone.tap(...Array(count).fill(['In play', 'Fly out']).flat());
    async function bringIn(key: string, name: string): Promise<void> {
        await phone.press(phone.page.getByTestId(key));
        await phone.type('Name', name);
        await phone.choose('Add');
    }
    async function singleHome(): Promise<void> {
        await phone.tap('In play', 'CF', 'Single');
        await phone.send(2, 'Home');
        await phone.tap('Save');
    }

    await phone.signIn(server.url, await server.addScorer('Sato'));
    await phone.makeGame('North', 'South');
    for (const [team, names] of Object.entries(LINEUPS)) {
        await phone.press(page.getByRole('radio', { name: team }));
        for (const [index, name] of names.split(' ').entries()) await phone.type(`Batter ${index + 1}: name`, name);
    }
    await phone.tap('Score pitch by pitch');
    await expect(phone.unsent).toHaveText('All sent');
    const address = page.url();
    const fan = await browser.newPage({ viewport: { width: 1194, height: 834 } });
    await fan.goto(`${server.url}/game/${phone.gameId}?tab=box`);

    await test.step('three innings, with an undo', async () => {
        await phone.pitches('BC');
        await phone.tap('In play', 'LF', 'Single', 'First', 'Steal');
        await singleHome();
        await phone.tap('In play', 'SS', '2B', '1B', 'Double play', 'Save');
        await phone.pitches('CFS' + 'BBBB');
        await phone.tap('In play', 'Home run', 'Undo', 'In play', 'RF', 'Double', 'Save', 'In play', 'CF', 'Fly out');
        await phone.send(3, 'Home');
        await phone.tap('Save');
        await phone.pitches('SSS');
        await flyOuts(1 + 3 + 2);
        await phone.tap('In play', 'SS', 'Single');
        await flyOuts(1 + 6);
        await expect(phone.unsent).toHaveText('All sent');
    });

    await test.step('three innings offline, with a restart', async () => {
        await context.setOffline(true);
        await phone.tap('In play', 'LF', 'Home run');
        await flyOuts(9);
        await page.close();
        phone = new ScorerPhone(await context.newPage());
        await phone.page.goto(address);
        await expect(phone.unsent).toHaveText('10 unsent');
        await flyOuts(9);
        await expect(phone.unsent).toHaveText('19 unsent');
        await expectLines(fan, BATTING, { Baba: [1, 0, 1, 1] });
        await context.setOffline(false);
        await expect(phone.unsent).toHaveText('All sent');
    });

    await test.step('a hit of the second inning becomes an error', async () => {
        await phone.tap('Log');
        await phone.choose('Bottom 2nd', /^Ueda .*single/);
        await phone.tap('In play', 'SS', 'Error');
        await expect(phone.page.getByText('No later play changes')).toBeVisible();
        await phone.tap('Save the change');
    });

    await test.step('substitutes, a tie-break and the end', async () => {
        await bringIn('pitcher', 'Yano');
        await flyOuts(3);
        await bringIn('batter', 'Zaizen');
        await phone.tap('In play', 'Home run');
        await flyOuts(3);
        await expect(phone.page.getByText('Where does Zaizen play?')).toBeVisible();
        await phone.tap('1B');
        await flyOuts(12);
        await phone.tap('Place the runners', 'In play', 'Triple play', 'Save', 'Place the runners');
        await singleHome();
        await phone.tap('End the game', 'Confirm');
    });

    await expect(fan.getByTestId('inning')).toContainText('Final');
    await expectLines(fan, BATTING, { Abe: [4, 1, 1, 0], Baba: [4, 1, 2, 2], Kato: [3, 1, 0, 0], Kubo: [4, 0, 1, 0] });
    await expectLines(fan, BATTING, { Mori: [3, 1, 0, 1], Zaizen: [2, 1, 1, 1], Ono: [4, 0, 1, 1], Ueda: [3, 0, 0, 0] });
    await expectLines(fan, PITCHING, { Ito: [9, 3, 3, 2], Wada: [6, 3, 2, 2], Yano: [4, 0, 0, 0] });

    await phone.tap('Undo', 'Undo');
    await expect(fan.getByTestId('inning')).toContainText('10th');
    await fan.context().close();
});
