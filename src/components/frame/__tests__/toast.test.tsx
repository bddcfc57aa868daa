import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { space } from '@/styles';
import { renderInApp } from '../../__tests__/renderInApp';
import ToastLayer from '../ToastLayer';

beforeEach(() => {
    jest.useFakeTimers();
    // The library draws React Native's deprecated SafeAreaView.
    jest.spyOn(console, 'warn').mockReturnValue();
});
afterEach(() => jest.useRealTimers());

test("a toast's action can be tapped, clear of Android's navigation bar", async () => {
    const onPress = jest.fn();
    renderInApp(
        <SafeAreaInsetsContext value={{ top: 0, left: 0, right: 0, bottom: 48 }}>
            <ToastLayer toast={{ message: 'Card hidden.', action: { label: 'Undo', onPress } }} />
        </SafeAreaInsetsContext>
    );
    const undo = await screen.findByText('Undo');
    const [bar] = screen.UNSAFE_getAllByProps({ role: 'alert' }).slice(-1);
    expect(bar.props.style).toContainEqual(
        expect.objectContaining({ marginBottom: space.xl + (Platform.OS === 'android' ? 48 : 0) })
    );
    fireEvent.press(undo);
    expect(onPress).toHaveBeenCalledTimes(1);
});
