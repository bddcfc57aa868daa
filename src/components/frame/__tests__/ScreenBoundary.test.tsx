import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderInApp } from '../../__tests__/renderInApp';
import ScreenBoundary from '../ScreenBoundary';

const mockRecordError = jest.fn();
let mockHasFirebase = false;

jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: () => 'crashlytics', recordError: mockRecordError }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({
    __esModule: true,
    ...jest.requireActual('expo-constants'),
    default: {
        get expoConfig() {
            return { extra: { hasFirebase: { android: mockHasFirebase, ios: mockHasFirebase } } };
        },
    },
}));

const FAULT = new Error('A made-up fault');

function breakAndRetry() {
    let isBroken = true;
    function Scores() {
        if (isBroken) throw FAULT;
        return <Text>Scores</Text>;
    }
    renderInApp(
        <ScreenBoundary>
            <Scores />
        </ScreenBoundary>
    );
    isBroken = false;
    fireEvent.press(screen.getByText('Retry'));
    expect(screen.getByText('Scores')).toBeTruthy();
}

beforeEach(() => {
    mockRecordError.mockReset();
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(console, 'warn').mockImplementation();
});

it('offers Retry for a screen that throws, and reports nothing without Firebase', () => {
    mockHasFirebase = false;
    breakAndRetry();
    expect(mockRecordError).not.toHaveBeenCalled();
});

it('reports the error once with Firebase, and carries on when Crashlytics itself fails', () => {
    mockHasFirebase = true;
    mockRecordError.mockImplementation(() => {
        throw new Error('No native module');
    });
    breakAndRetry();
    expect(mockRecordError.mock.calls).toEqual([['crashlytics', FAULT]]);
});
