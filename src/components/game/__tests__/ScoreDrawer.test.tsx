import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderInApp } from '@/components/__tests__/renderInApp';
import { scorebook } from '@/domain/testing';
import ScoreDrawer from '../ScoreDrawer';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('../OtherGames', () => () => null);
jest.useFakeTimers();

it("takes Android's back button for as long as it is open", async () => {
    const remove = jest.fn();
    const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
    const onClose = jest.fn();
    renderInApp(<ScoreDrawer scored={scorebook().pitches('B').scored()} onPressHalf={jest.fn()} onClose={onClose} />);
    await screen.findByTestId('score-drawer');

    const taken = listen.mock.calls.map(([, handler]) => handler({ type: 'hardwareBackPress', timeStamp: 0 }));
    expect(taken).toEqual(Platform.OS === 'android' ? [true] : []);
    expect(onClose).toHaveBeenCalledTimes(taken.length);
    screen.unmount();
    expect(remove).toHaveBeenCalledTimes(taken.length);
});
