import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { scorebook } from '@/domain/testing';
import { callBackend } from '@/services/http';
import { createAppStore, dayResource, delayChosen, signOut, useTeamCalendarQuery, useMvpPollQuery, watchDocument } from '..';

jest.mock('@/services/http');

const backend = jest.mocked(callBackend);
const transport = { load: jest.fn(), listen: jest.fn(() => () => undefined) };
const DATE = '2027-07-10';
const MONTH = '2027-07';

async function show<Result extends { currentData?: unknown }>(useQuery: () => Result) {
    const store = createAppStore(transport);
    const { result } = renderHook(useQuery, { wrapper: ({ children }) => <Provider store={store}>{children}</Provider> });
    await waitFor(() => expect(result.current.currentData).toBeDefined());
    return { store, result };
}

beforeEach(() => {
    jest.useFakeTimers();
    backend.mockReset().mockImplementation(async ({ params }) => ({ data: params }));
});
afterEach(() => jest.useRealTimers());

it('drops a reply as soon as the delay changes, and asks again at the new one', async () => {
    const { store, result } = await show(() => useTeamCalendarQuery({ teamId: 'npb-5', month: MONTH }));
    expect(result.current.currentData).toEqual({ month: MONTH, delay: 0 });

    act(() => void store.dispatch(delayChosen(30)));
    expect(result.current.currentData).toBeUndefined();
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(result.current.currentData).toEqual({ month: MONTH, delay: 30 });
});

it('reads a calendar again when a game of the day ends, and not when it only goes on', async () => {
    const { store } = await show(() => useTeamCalendarQuery({ teamId: 'npb-5', month: MONTH }));
    const { game } = scorebook().scored();
    let revision = 0;
    async function requestsAfter(change: object) {
        const games = [{ ...game, ...change }];
        transport.load.mockResolvedValue({ data: { epoch: 'a', revision: ++revision, games } });
        backend.mockClear();
        await act(async () => void store.dispatch(watchDocument(dayResource(DATE), 0)));
        await act(() => jest.advanceTimersByTimeAsync(36_000));
        return backend.mock.calls.length;
    }

    await requestsAfter({});
    expect(await requestsAfter({ status: 'live', awayScore: 1, homeScore: 0 })).toBe(0);
    expect(await requestsAfter({ status: 'final', awayScore: 1, homeScore: 0 })).toBe(1);
});

it("reads a user's own data again when he signs out", async () => {
    backend.mockResolvedValue({ data: { results: [], myVote: null } });
    const { store } = await show(() => useMvpPollQuery('game'));
    await act(() => store.dispatch(signOut()));
    await waitFor(() => expect(backend).toHaveBeenCalledTimes(2));
});
