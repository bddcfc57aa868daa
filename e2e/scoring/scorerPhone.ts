import { expect, type Locator, type Page } from '@playwright/test';

const PITCH_KEYS = { B: 'Ball', C: 'Called', S: 'Swinging', F: 'Foul' };

/** Works the scorer's screen as a thumb would, and counts the taps. */
export class ScorerPhone {
    taps = 0;
    private readonly earlier: { x: number; y: number; time: number }[] = [];

    constructor(readonly page: Page) {}

    get unsent(): Locator {
        return this.page.getByTestId('sending').filter({ visible: true });
    }

    get gameId(): string | null {
        return new URL(this.page.url()).searchParams.get('game');
    }

    async press(target: Locator): Promise<void> {
        this.taps += 1;
        const key = target.filter({ visible: true }).last();
        const { x, y, width, height } = await key.boundingBox();
        const spot = { x: x + width / 2, y: y + height / 2 };
        // Any sooner on the same spot, and it would be a double tap.
        const before = this.earlier.findLast((each) => Math.hypot(spot.x - each.x, spot.y - each.y) < 20);
        if (before) await this.page.waitForTimeout(Math.max(0, before.time + 300 - Date.now()));
        // The keys never move, so there is no need to wait two frames for each to come to rest.
        await key.click({ force: true });
        this.earlier.push({ ...spot, time: Date.now() });
    }

    /** Each key is named by the words on it. */
    async tap(...keys: string[]): Promise<void> {
        for (const key of keys) await this.press(this.page.getByText(key, { exact: true }));
    }

    async type(label: string, text: string): Promise<void> {
        this.taps += 1;
        await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
    }

    async signIn(url: string, code: string): Promise<void> {
        await this.page.goto(`${url}/score`);
        await this.type("Scorer's code", code);
        await this.tap('Continue');
    }

    async makeGame(away: string, home: string): Promise<void> {
        await this.tap('New game');
        await this.type('Visitors (bat first)', away);
        await this.type('Home (bat second)', home);
        await this.tap('Next');
    }

    /** A letter for each: Ball, Called, Swinging, Foul. */
    pitches(letters: string): Promise<void> {
        return this.tap(...[...letters].map((letter) => PITCH_KEYS[letter]));
    }

    /** Sends the man who started on this base, or with 0 the batter, to another end. */
    send(from: number, end: string): Promise<void> {
        return this.press(this.page.getByTestId(`runner-${from}`).getByText(end, { exact: true }));
    }

    /** Taps a key of the sheet over the pad, once that has slid into place. */
    async choose(...keys: (string | RegExp)[]): Promise<void> {
        for (const key of keys) {
            this.taps += 1;
            await this.page.getByTestId('scorer-page').getByText(key, { exact: true }).last().click();
        }
    }

    async menu(...keys: string[]): Promise<void> {
        await this.press(this.page.getByLabel('Game menu'));
        await this.choose(...keys);
    }

    async expectNoScrolling(): Promise<void> {
        const overflows = await this.page
            .getByTestId('pad')
            .evaluate((pad) => [pad, document.documentElement].map((box) => box.scrollHeight - box.clientHeight));
        expect(overflows).toEqual([0, 0]);
    }
}
