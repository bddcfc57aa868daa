import { getLinkingURL, parse } from 'expo-linking';
import { isDate, japanDate, type Revisioned } from '@/domain';
import { observeDevice } from '@/services';
import { restoreAccount } from './account/accountSlice';
import { deviceChanged } from './device/deviceSlice';
import { pinnedClubOf, restorePreferences } from './preferences/preferencesSlice';
import { dayResource, standingsResource, summaryResource, type Resource } from './scores/resources';
import { watchDocument } from './scores/watching';
import { createAppStore, type AppStore } from './store';

// Long enough for the slowest phone to draw the list, which then takes over the watch.
const HEAD_START_MS = 5000;

/** The day that the app opens on, unless a link leads elsewhere than the list. */
function openingDate(): string | undefined {
    const link = getLinkingURL();
    const { path, queryParams } = link ? parse(link) : {};
    if (path) return undefined;
    return isDate(queryParams?.date) ? queryParams.date : japanDate(Date.now());
}

/** All that the list draws, so that its cards don't grow under the fan's eyes as the standings come in. */
function giveHeadStart({ dispatch, getState }: AppStore, date: string): void {
    const { preferences } = getState();
    const watch = <Document extends Revisioned>(resource: Resource<Document>): void => {
        setTimeout(dispatch(watchDocument(resource, preferences.delay)), HEAD_START_MS);
    };
    const club = pinnedClubOf(preferences);
    watch(dayResource(date));
    watch(standingsResource(date));
    if (club) watch(summaryResource(club.id, date));
}

function start(): AppStore {
    const store = createAppStore();
    const { dispatch } = store;
    void Promise.all([dispatch(restorePreferences()), dispatch(restoreAccount())]).then(() => {
        observeDevice((change) => dispatch(deviceChanged(change)));
        const date = openingDate();
        if (date) giveHeadStart(store, date);
        dispatch(deviceChanged({ isRestored: true }));
    });
    return store;
}

let launched: AppStore | undefined;

/** The app's store. From the first call, its settings and its first day load while the screens are still being set up. */
export const launch = (): AppStore => (launched ??= start());
