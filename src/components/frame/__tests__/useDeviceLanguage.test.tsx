import { act } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { deviceLanguages } from '@/locales/deviceLanguages';
import { deviceChanged } from '@/state';
import { renderInApp } from '../../__tests__/renderInApp';
import { useDeviceLanguage } from '../useDeviceLanguage';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('@/locales/deviceLanguages', () => ({ deviceLanguages: jest.fn(() => ['en']) }));
jest.useFakeTimers();

function App() {
    useDeviceLanguage();
    return null;
}

it('reloads on a return from the background, if the texts would then be in another language', async () => {
    const { store } = renderInApp(<App />);
    async function returnWith(languages: string[]) {
        jest.mocked(deviceLanguages).mockReturnValue(languages);
        for (const isInForeground of [false, true]) await act(async () => store.dispatch(deviceChanged({ isInForeground })));
    }

    await returnWith(['fr', 'en']);
    expect(reloadAppAsync).not.toHaveBeenCalled();
    await returnWith(['ja', 'en']);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
