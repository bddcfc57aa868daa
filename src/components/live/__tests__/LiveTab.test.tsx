import { screen } from '@testing-library/react-native';
import { renderInApp } from '@/components/__tests__/renderInApp';
import { scorebook } from '@/domain/testing';
import { LiveTab } from '..';

jest.mock('@/services/http', () => ({ ...jest.requireActual('@/services/http'), callBackend: async () => ({ data: [] }) }));
jest.useFakeTimers();

it('keeps a finished plate appearance up until the next first pitch', async () => {
    const book = scorebook()
        .pitches('BC')
        .play('single', '', { ball: { position: 'RF' } });
    renderInApp(<LiveTab scored={book.scored()} />);
    expect(await screen.findByTestId('headline')).toHaveTextContent('Fujii singles to right.');
    expect(screen.getAllByTestId('pitch-marker')).toHaveLength(3);

    screen.rerender(<LiveTab scored={book.pitches('F').scored()} />);
    expect(await screen.findByTestId('headline')).toHaveTextContent(/Runner on first/);
    expect(screen.getAllByTestId('pitch-row')).toHaveLength(1);
});
