import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Dimensions, Modal } from 'react-native';
import { BoxScoreTab } from '@/components/boxScore';
import { DataTab } from '@/components/data';
import { PlayerSheetHost } from '@/components/players';
import { cellText } from '@/components/players/outcomeCells';
import { BATTING_COUNTS, PITCHING_COUNTS, scoreGame, zeroCounts, type Outcome, type ScoredGame, type StatLine } from '@/domain';
import { scorebook } from '@/domain/testing';
import { i18n } from '@/locales';
import { callBackend } from '@/services/http';
import { api, createAppStore } from '@/state';
import { renderInApp } from './renderInApp';

jest.mock('@/services/http');
jest.useFakeTimers();
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

const FUJII = 'npb-5-b1';
const KITANO = 'npb-1-p1';
const batting = (values: StatLine['values']) => ({ ...zeroCounts(BATTING_COUNTS), ...values });
const HISTORY: StatLine[] = [
    { playerId: FUJII, scope: 'season', key: 'batting', values: batting({ g: 30, pa: 99, ab: 99, h: 29, hr: 11, sb: 3, cs: 1 }) },
    {
        playerId: KITANO,
        scope: 'season',
        key: 'pitching',
        values: { ...zeroCounts(PITCHING_COUNTS), g: 5, outs: 80, er: 5, w: 3, l: 1 },
    },
    { playerId: FUJII, scope: 'vsPitcher3y', key: KITANO, values: batting({ pa: 16, ab: 16, h: 4 }), partial: { games: 7 } },
    { playerId: FUJII, scope: 'split', key: 'batting:hand:L', values: batting({ pa: 20, ab: 20, h: 3 }) },
];

let gamesShown = 0;
/** Each has its own id, so that no test is given another's saved history. */
const newGame = (options: Parameters<typeof scorebook>[0] = {}) => scorebook({ id: `test-${++gamesShown}`, ...options });

/** A reply and the redraw that it causes each need an `act`. */
async function settle(ms = 500) {
    for (const wait of [ms, 20]) await act(() => jest.advanceTimersByTimeAsync(wait));
}

function serve(history: StatLine[] | 'nothing') {
    jest.mocked(callBackend).mockImplementation(async ({ url }) =>
        history === 'nothing' || url === '/leaders/top'
            ? { error: { kind: 'unreachable' } }
            : { data: history.filter(({ scope }) => url?.endsWith(`=${scope}`)) }
    );
}

async function show(Tab: ComponentType<{ scored: ScoredGame }>, first: ScoredGame, store = createAppStore()) {
    const page = (scored: ScoredGame) => (
        <PlayerSheetHost scored={scored}>
            <Tab scored={scored} />
        </PlayerSheetHost>
    );
    const { rerender } = renderInApp(page(first), store);
    await settle();
    return async (scored: ScoredGame) => {
        rerender(page(scored));
        await settle();
    };
}

async function press(element: Parameters<typeof fireEvent.press>[0] | undefined) {
    fireEvent.press(element!);
    await settle();
}

const panel = (testID: string) => within(screen.getByTestId(testID));

beforeEach(() => {
    jest.mocked(callBackend).mockReset();
    serve(HISTORY);
});

describe('the box score', () => {
    it('adds each play to the season, with one fetch of the earlier games', async () => {
        const book = newGame().pitches('B');
        const update = await show(BoxScoreTab, book.scored());
        expect(screen.getByLabelText('Batting average .293')).toBeTruthy();

        await update(book.homeRuns(1).outs(1).scored());
        expect(screen.getByLabelText('Batting average .300')).toBeTruthy();
        expect(screen.getByLabelText('1st, Home run, 1 RBI')).toBeTruthy();
        expect(panel('pitching-home').getByLabelText('Earned run average 2.00')).toBeTruthy();
        expect(panel('game-facts').getByText(/No\. 12 \(1st, solo, off Kitano\)/)).toBeTruthy();
        expect(callBackend).toHaveBeenCalledTimes(1);
    });

    it('never passes this game off as the season of a player whose history is missing', async () => {
        await show(BoxScoreTab, newGame().outs(1).play('single').scored());
        expect(screen.queryByLabelText('Batting average 1.000')).toBeNull();
        expect(screen.getAllByLabelText('Batting average –')).toHaveLength(8);
    });

    it("shows the game's own lines while history is out of reach, and recovers by itself", async () => {
        serve('nothing');
        await show(BoxScoreTab, newGame().play('single').scored());
        expect(panel('batting-away').getByText(/Earlier games can't be fetched/)).toBeTruthy();
        expect(panel('batting-away').getAllByLabelText('Hits 1')).toHaveLength(2);

        serve(HISTORY);
        await settle(10_000);
        expect(screen.getByLabelText('Batting average .300')).toBeTruthy();
    });

    it('picks up a correction to an earlier game, and keeps its figures through a failed fetch', async () => {
        const [store, book] = [createAppStore(), newGame().play('single')];
        const hearOfChange = async () => {
            act(() => void store.dispatch(api.util.invalidateTags([{ type: 'Game', id: book.id }])));
            await settle();
        };
        await show(BoxScoreTab, book.scored(), store);
        serve([{ ...HISTORY[0]!, values: batting({ pa: 99, ab: 99, h: 30 }) }]);
        await hearOfChange();
        serve('nothing');
        await hearOfChange();
        expect(screen.getByLabelText('Batting average .310')).toBeTruthy();
    });

    it('explains an abbreviation when it is tapped', async () => {
        await show(BoxScoreTab, newGame().outs(1).scored());
        await press(panel('pitching-home').getByText('ERA'));
        expect(screen.getByText('Earned runs per nine innings.')).toBeTruthy();
    });

    it('writes X for a home half that was not needed, and 1x for a walk-off', async () => {
        const update = await show(BoxScoreTab, newGame().halves(1).homeRuns(1).finish().scored());
        expect(screen.getByText('X')).toBeTruthy();
        await update(newGame().halves(17).homeRuns(1).scored());
        expect(screen.getByText('1x')).toBeTruthy();
    });

    it.each([
        ['before the game', { status: 'scheduled' }, /fills in from the first pitch/],
        ['when the game is called off', { status: 'postponed' }, /was called off/],
        ['when only the score is known', { status: 'final', score: { away: 3, home: 1 } }, /Only the score is reported/],
    ] as const)('says why it has no lines %s', async (_, report, reason) => {
        await show(BoxScoreTab, scoreGame({ ...newGame({ lineups: false }).record(), report }));
        expect(screen.getByText(reason)).toBeTruthy();
        expect(screen.queryByText('AB')).toBeNull();
    });
});

describe('the Data tab', () => {
    it('follows the game until a batter is picked, and says what partial history rests on', async () => {
        await show(DataTab, newGame().play('single').scored());
        expect(panel('contender-batting').getByText(/Sano/)).toBeTruthy();
        expect(panel('head-to-head').getByText(/No meeting/)).toBeTruthy();

        await press(screen.getByLabelText('Pick a batter'));
        await press(panel('player-picker').getByText(/Ren Fujii/));
        expect(panel('head-to-head').getByLabelText('Batting average .294')).toBeTruthy();
        expect(panel('head-to-head').getByText(/From 8 games on record/)).toBeTruthy();
        expect(panel('splits-batting').getByLabelText('Batting average .150')).toBeTruthy();
        expect(panel('stealing').getByLabelText('Stolen-base rate 75%')).toBeTruthy();

        await press(screen.getByText('Follow the game'));
        expect(panel('contender-batting').getByText(/Sano/)).toBeTruthy();
    });

    it('lists ceremonies and stoppages, and has a panel for a special series', async () => {
        const book = newGame({ phase: 'interleague' }).add({
            kind: 'note',
            topic: 'ceremony',
            text: { en: 'First pitch by the mayor' },
        });
        await show(
            DataTab,
            book
                .play('single')
                .status('suspended', { note: { en: 'Rain' } })
                .scored()
        );
        expect(panel('game-notes').getByText(/First pitch by the mayor/)).toBeTruthy();
        expect(panel('game-notes').getByText(/Rain/)).toBeTruthy();
        expect(panel('special-series').getByLabelText('Hits allowed 1')).toBeTruthy();
    });
});

describe('the player sheet', () => {
    it("follows a pitcher's day, and closes on the back button", async () => {
        const book = newGame().pitches('BC');
        const update = await show(BoxScoreTab, book.scored());
        await press(screen.getAllByLabelText('Kitano, Throws right')[0]);
        await update(book.play('strikeout').scored());

        expect(panel('this-game').getByText('3 of 4 for strikes · 75%')).toBeTruthy();
        expect(panel('this-game').getByLabelText('Swings and misses 2')).toBeTruthy();
        expect(panel('season-line').getByLabelText('Earned run average 1.67')).toBeTruthy();
        expect(screen.getByLabelText('vs left · 4 pitches')).toBeTruthy();

        fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
        expect(screen.queryByTestId('player-sheet')).toBeNull();
    });

    it('gives a two-way player both lines, and opens a plate appearance to its pitches', async () => {
        const book = newGame({ lineups: false }).lineup('away', { pitcherId: 'npb-5-b9' }).lineup('home');
        await show(BoxScoreTab, book.homeRuns(8).pitches('BC').play('double').halves(1).play('strikeout').scored());
        await press(screen.getByText('Tigers'));
        await press(panel('batting-away').getByLabelText('Nomura, Bats right'));
        await press(screen.getByTestId('appearance-row'));
        expect(screen.getAllByTestId('pitch-row')).toHaveLength(3);

        await press(screen.getByText('Pitching'));
        expect(panel('this-game').getByLabelText('Innings pitched 0.1')).toBeTruthy();
    });
});

describe('a result cell', () => {
    it.each<[Outcome, string, string]>([
        [{ result: 'single', ball: { position: 'CF' } }, '1B CF', '中安'],
        [{ result: 'double', ball: { position: 'RF' } }, '2B RF', '右2'],
        [{ result: 'double' }, '2B', '二塁打'],
        [{ result: 'foul_out', ball: { position: '3B' } }, 'FF 3B', '三邪飛'],
        [{ result: 'double_play', ball: { position: 'SS', path: 'ground' } }, 'DP SS', '遊併打'],
        [{ result: 'double_play', ball: { position: '2B', path: 'line' } }, 'DP 2B', '二直'],
        [{ result: 'sacrifice_bunt', ball: { position: 'P' } }, 'SH P', '投犠打'],
        [{ result: 'strikeout', strikeThree: 'called' }, 'KL', '見三振'],
        [{ result: 'strikeout', strikeThree: 'swinging', reached: true }, 'K safe', '振逃'],
    ])('writes %j as %s and %s', (outcome, english, japanese) => {
        expect([cellText(i18n.getFixedT('en'), outcome), cellText(i18n.getFixedT('ja'), outcome)]).toEqual([english, japanese]);
    });
});
