import { screen } from '@testing-library/react-native';
import { renderInApp } from '@/components/__tests__/renderInApp';
import { scoreGame } from '@/domain';
import { scorebook } from '@/domain/testing';
import { LiveTab } from '..';

jest.mock('@/locales/deviceLanguages', () => ({ deviceLanguages: () => ['ja'] }));
jest.mock('@/services/http', () => ({ ...jest.requireActual('@/services/http'), callBackend: async () => ({ data: [] }) }));
jest.useFakeTimers();

it('puts the visitor above the home team in a final with no innings', async () => {
    const report = { status: 'final', score: { away: 3, home: 4 } } as const;
    renderInApp(<LiveTab scored={scoreGame({ ...scorebook({ lineups: false }).record(), report })} />);
    expect(await screen.findByTestId('game-summary')).toHaveTextContent(/阪神タイガース3.*読売ジャイアンツ4/);
});

it.each([
    ['pro', /ノーゲームになりました/],
    ['mlb', /中止になりました/],
] as const)('has the right word for a cancelled game of the genre %s', async (genre, words) => {
    renderInApp(<LiveTab scored={scorebook({ genre }).status('cancelled').scored()} />);
    expect(await screen.findByTestId('time-and-place')).toHaveTextContent(words);
});
