import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderInApp } from '@/components/__tests__/renderInApp';
import { bookmarkOf, scoreGame } from '@/domain';
import { scorebook } from '@/domain/testing';
import { LiveTab } from '..';

jest.mock('@/services/http', () => ({ ...jest.requireActual('@/services/http'), callBackend: async () => ({ data: [] }) }));
jest.useFakeTimers();

const lastPlay = () => screen.findByTestId('last-play');
const tapInLog = async (words) =>
    fireEvent.press((await screen.findAllByTestId('log-play')).find((row) => within(row).queryByText(words)));
const show = (book, props = {}) => renderInApp(<LiveTab scored={book.scored()} {...props} />);
const update = (book, props = {}) => screen.rerender(<LiveTab scored={book.scored()} {...props} />);

it('keeps a finished plate appearance up until the next first pitch', async () => {
    const book = scorebook()
        .pitches('BC')
        .play('single', '', { ball: { position: 'RF' } });
    show(book);
    expect(await lastPlay()).toHaveTextContent(/Batting 1st · 0 out, bases empty.*Fujii singles to right./);
    expect(screen.getAllByTestId('pitch-marker')).toHaveLength(3);

    update(book.pitches('F'));
    expect(await lastPlay()).toHaveTextContent(/Fujii singles to right./);
    expect(screen.getAllByTestId('pitch-row')).toHaveLength(1);
});

it('gives the result, and no count, on the pitch that ends a plate appearance', async () => {
    show(scorebook().pitches('BBB').play('walk'));
    const [last, before] = await screen.findAllByTestId('pitch-row');
    expect(last).toHaveTextContent(/Walk/);
    expect(last).not.toHaveTextContent(/4-0/);
    expect(before).toHaveTextContent(/3-0/);
});

it('shows tracking on the chart and in the log, and drops a tapped pitch for the next one', async () => {
    const book = scorebook()
        .pitches('C', { tracking: { spinRpm: 2263, breakRightCm: -10, breakUpCm: 47 } })
        .pitches('B');
    show(book);
    fireEvent.press((await screen.findAllByTestId('pitch-row')).at(-1));
    expect(screen.getByTestId('pitch-reading')).toHaveTextContent(/148 km\/h.*2,263 rpm.*←10 ↑47 cm/);

    const ball = { position: 'SS', speedKmh: 150, launchDegrees: -4, carryMeters: 9, fielders: ['P', 'CF'] };
    update(book.play('ground_out', '', { ball }));
    expect(await screen.findByTestId('log-play')).toHaveTextContent(/150 km\/h · −4° · 9 mP \w+ → CF \w+/);
    expect(screen.getByTestId('pitch-reading')).toHaveTextContent('146 km/hFastball');
});

it('stays live after a tap on a steal in the plate appearance that is going on', async () => {
    const book = scorebook().play('single').pitches('B').run('steal', '1-2');
    show(book);
    expect(await lastPlay()).toHaveTextContent(/\w+ batting 2nd · 0 out, on 1st.*steals second/);
    await tapInLog(/steals second/);
    update(book.outs(1).pitches('C'));
    expect(await screen.findAllByTestId('pitch-row')).toHaveLength(1);
    expect(screen.queryByText(/Earlier play/)).toBeNull();
});

it('keeps to the earlier play being read when a correction inserts one before it', async () => {
    const book = scorebook().homeRuns(1).pitches('BB').play('double').pitches('C');
    show(book);
    await tapInLog(/doubles/);
    const inserted = { id: 'late', order: 2.5, kind: 'result', result: 'intentional_walk' };
    screen.rerender(<LiveTab scored={scoreGame({ ...book.record(), events: [...book.events, inserted] })} />);
    expect(await lastPlay()).toHaveTextContent(/doubles/);
    expect(screen.getAllByTestId('pitch-row')).toHaveLength(3);
});

it('tells a fan who comes back what he missed, opens those plays, and marks where he left', async () => {
    const book = scorebook().homeRuns(1).halves(7);
    const leftAt = bookmarkOf(book.scored().log);
    const backAt = bookmarkOf(book.homeRuns(3).outs(1).scored().log);
    show(book, { absence: { leftAt, backAt } });
    const line = await screen.findByTestId('catch-up');
    expect(line).toHaveTextContent('Since you left in the 4th: Giants scored 3 and came from behind');
    expect(await screen.findByTestId('left-here')).toBeOnTheScreen();
    fireEvent.press(line);
    expect(screen.getAllByTestId('log-play')).toHaveLength(4);
});

it('names the inning that the scoreboard showed when he left between two innings', async () => {
    const book = scorebook().halves(14);
    const leftAt = bookmarkOf(book.scored().log);
    show(book.homeRuns(1), { absence: { leftAt, backAt: bookmarkOf(book.scored().log) } });
    expect(await screen.findByTestId('catch-up')).toHaveTextContent(/Since you left in the 8th/);
});

it('tells a newcomer how the score came about', async () => {
    const book = scorebook().homeRuns(2).halves(2).homeRuns(1).halves(1).homeRuns(1);
    show(book, { absence: { backAt: bookmarkOf(book.scored().log) } });
    expect(await screen.findByTestId('catch-up')).toHaveTextContent(
        'So far: Tigers 2 in the 1st, 1 in the 2nd; Giants 1 in the 2nd'
    );
});

it('names only the biggest inning of a side that scored in many', async () => {
    const book = scorebook().homeRuns(1).halves(2).homeRuns(4).halves(2).homeRuns(1).halves(2).homeRuns(2);
    show(book, { absence: { backAt: bookmarkOf(book.scored().log) } });
    expect(await screen.findByTestId('catch-up')).toHaveTextContent('So far: Tigers 8, with 4 in the 2nd');
});

it('opens a final on its biggest plays, but leaves the last pitch up for one who watched it end', async () => {
    const book = scorebook().halves(17);
    show(book);
    update(book.homeRuns(1));
    expect(await screen.findByTestId('how-it-was-won')).toBeOnTheScreen();
    expect(screen.getByTestId('win-chance')).toHaveTextContent(/Giants 100%/);
    screen.unmount();

    show(book);
    expect((await screen.findAllByTestId('biggest-play'))[0]).toHaveTextContent(/walk-off/i);
    expect(screen.queryByTestId('pitch-row')).toBeNull();
});
