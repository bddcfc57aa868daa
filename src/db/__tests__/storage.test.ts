import AsyncStorage from '@react-native-async-storage/async-storage';
import * as derived from '@/domain/derivedVersion';
import { flushCopies, readCopy, readSettings, saveCopy, writeSettings } from '..';

async function save(path: string, age = 0) {
    saveCopy(path, { data: { runs: 3 }, delay: 0, updatedAt: Date.now() - age });
    await flushCopies();
}

beforeEach(() => AsyncStorage.clear());

it('drops a damaged copy', async () => {
    await save('/a');
    await AsyncStorage.setItem('cache:/a', (await AsyncStorage.getItem('cache:/a'))!.replace('runs', 'hits'));
    expect(await readCopy('/a', 0)).toBeUndefined();
    expect(await AsyncStorage.getItem('cache:/a')).toBeNull();
});

it('drops a copy that was saved under another version of derived data', async () => {
    await save('/a');
    expect(await readCopy('/a', 0)).toBeDefined();
    const upgrade = jest.replaceProperty(derived, 'DERIVED_VERSION', (derived.DERIVED_VERSION + 1) as never);
    expect(await readCopy('/a', 0)).toBeUndefined();
    upgrade.restore();
});

it('keeps the newest 60 copies', async () => {
    for (let index = 0; index <= 60; index++) await save(`/${index}`);
    expect(await readCopy('/0', 0)).toBeUndefined();
    expect(await readCopy('/1', 0)).toMatchObject({ data: { runs: 3 } });
});

it('withholds a copy that is ahead of the TV', async () => {
    await save('/a', 20_000);
    expect(await readCopy('/a', 30)).toBeUndefined();
    expect(await readCopy('/a', 15)).toBeDefined();
});

it('loses no setting to a bad or unknown one', async () => {
    await AsyncStorage.setItem('settings', JSON.stringify({ favoriteTeamId: 'npb-5', delay: 7, later: true }));
    const settings = await readSettings();
    expect(settings).toMatchObject({ favoriteTeamId: 'npb-5', pinFavorite: true, delay: 0 });
    await writeSettings(settings);
    expect(await AsyncStorage.getItem('settings')).toContain('"later":true');
});
