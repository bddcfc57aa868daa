import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderInApp } from '@/components/__tests__/renderInApp';
import { RULE_SETS, scoreGame } from '@/domain';
import { reportOf } from '@/domain/scoring';
import { scorebook, type Scorebook } from '@/domain/testing';
import { desk } from '@/state/scoring';
import ScorerScreen from '../ScorerScreen';

jest.mock('expo-router', () => ({ useIsFocused: () => true, useLocalSearchParams: () => ({ game: 'test-1' }) }));
jest.mock('@/services/http', () => ({
    ...jest.requireActual('@/services/http'),
    callBackend: async () => ({ error: { kind: 'unreachable' } }),
}));
jest.useFakeTimers();

const saved = () => scoreGame(desk.getState().sheets[0].record);
let timeStamp = 0;
const press = (key, afterMs = 1000) =>
    act(async () => fireEvent.press(key, { timeStamp: (timeStamp += afterMs), nativeEvent: { pageX: 0, pageY: 0 } }));

async function tap(...keys: (string | RegExp)[]) {
    for (const key of keys) await press(screen.getAllByText(key).at(-1));
}

async function open(book: Pick<Scorebook, 'record'>) {
    await desk.open();
    desk.choose({ code: 'code' });
    desk.begin(book.record());
    renderInApp(<ScorerScreen />);
    await act(() => jest.advanceTimersByTimeAsync(1));
}

it("enters a pitch's type, speed and place with its result", async () => {
    await open(scorebook());
    fireEvent(screen.getByTestId('tap-chart'), 'layout', { nativeEvent: { layout: { width: 160, height: 200 } } });
    fireEvent(screen.getByTestId('tap-chart'), 'responderRelease', { nativeEvent: { locationX: 100, locationY: 60 } });
    await tap('Fork', 'km/h', '1', '3', '8', 'Swinging');
    expect(saved().pitches).toMatchObject([{ pitchType: 'forkball', speedKmh: 138, zoneX: 0.6, zoneY: 0.3, strikes: 1 }]);
    await tap('Undo');
    expect(saved().pitches).toEqual([]);
});

it('takes two quick taps on one key, but none on a key that has just come under the finger', async () => {
    await open(scorebook());
    for (const [first, second] of [['km/h'], ['1', '1'], ['8'], ['Ball', 'Ball'], ['In play', 'Fly out']]) {
        await tap(first);
        if (second) await press(screen.getAllByText(second).at(-1), 120);
    }
    expect(saved().pitches).toMatchObject([{ result: 'ball', speedKmh: 118 }, { result: 'ball' }]);
});

it('keeps a game of runs alone suspended while an earlier half is mended', async () => {
    const { id, header } = scorebook().record();
    await open({ record: () => ({ id, header, report: { ...reportOf([7, 0], 'suspended'), note: { en: 'Rain' } } }) });
    await press(within(screen.getByTestId('pad')).getAllByText('7')[0]);
    await tap('+1');
    expect(saved().game).toMatchObject({ status: 'suspended', stoppageNote: 'Rain', awayScore: 8 });
});

it('lets a pitcher swap with a fielder, and bat for the designated hitter', async () => {
    const book = scorebook().outs(1).substitute('home', 'pitcher', 'b1');
    const playerId = book.player('home', 'p1');
    await open(book);
    await tap('Replace him', new RegExp(`^#?\\d+ .*${book.state.players.get(playerId).shortName}`));
    expect(saved().lineup).toContainEqual(expect.objectContaining({ playerId, order: 9, position: 'CF', state: 'playing' }));
});

it('names the player in a refusal, and lets him overrule an earned run', async () => {
    await open(scorebook().play('single'));
    const send = (end: string) => press(within(screen.getByTestId('runner-1')).getByText(end));
    await tap('In play', 'RF', 'Double');
    await send('2nd');
    expect(screen.getByText('Sano would pass or join the runner ahead.')).toBeOnTheScreen();
    await send('Home');
    await tap('Fujii: earned', 'Save');
    expect(saved().pitching.at(-1).values).toMatchObject({ r: 1, er: 0 });
});

it('shows what deleting an earlier play does, and saves nothing until he agrees', async () => {
    await open(scorebook().homeRuns(1).outs(2));
    await tap('Log', /^Fujii/, 'Delete');
    expect(screen.getByText('2 later plays change')).toBeOnTheScreen();
    await tap('Keep later plays as entered');
    expect(saved().game.awayScore).toBe(1);
    await tap('Save the change');
    expect(saved().game).toMatchObject({ awayScore: 0, outs: 2 });
    expect(screen.getByTestId('batter')).toHaveTextContent(/Morioka/);
});

it('catches up after missed play, and stops for rain', async () => {
    await open(scorebook().pitches('B'));
    await press(screen.getByLabelText('Game menu'));
    await tap(/^Set inning/);
    for (const name of ['Inning', 'Outs', 'Giants']) await press(screen.getByLabelText(`${name}: one more`));
    await press(within(screen.getByLabelText('Second')).getByText('Nomura'));
    await tap('Save');
    expect(screen.getByTestId('base-2')).toHaveTextContent(/Nomura/);

    await press(screen.getByLabelText('Game menu'));
    await tap('Suspend', 'Rain', 'Save');
    expect(saved().game).toMatchObject({ status: 'suspended', inning: 2, outs: 1, homeScore: 1 });
    await tap('Resume play');
    expect(saved().game.status).toBe('live');
});

it('asks before the final, and plays on when the mercy rule is taken away', async () => {
    await open(scorebook({ genre: 'highschool', rules: RULE_SETS.highSchoolRegional }).homeRuns(10).halves(9).outs(2));
    await tap('In play', 'Fly out');
    expect(saved().game.status).toBe('live');
    await tap('End the game');
    expect(saved().game.status).toBe('final');

    await press(screen.getByLabelText('Game menu'));
    await tap('Teams, ballpark and rules', 'High school, no mercy rule', 'Save', 'Save the change');
    expect(saved().game).toMatchObject({ status: 'live', inning: 6 });
});
