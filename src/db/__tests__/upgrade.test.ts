import AsyncStorage from '@react-native-async-storage/async-storage';
import { readCopy, readFeedbackDraft, readInstallId, readSettings, readToken } from '..';

// As version 0.1.0 left them in a browser, with a shorter token.
const STORED_BY_FIRST_RELEASE = {
    settings:
        '{"favoriteTeamId":"npb-5","pinFavorite":false,"delay":30,"notif":{"fav_schedule":true,"fav_runs_scored":false},"pushToken":"local-xaf403o6rth","version":1}',
    token: '"made.up.token"',
    installId: '"gkYYLCdnjJlJ1LfUc8Wvy"',
    feedbackDraft:
        '{"id":"draft-c2I2Cf4b6ZtPH7wKmKh9t","category":"opinion","text":"二軍の試合も見たい ⚾\\n\\"please\\"","replyTo":"fan@example.com"}',
    'cache-index': '[["cache:/standings?date=2027-07-10",90]]',
    'cache:/standings?date=2027-07-10':
        'c846c6f4{"data":{"season":null,"standings":[],"starters":[]},"delay":30,"updatedAt":1799255524531}',
};

beforeEach(() => AsyncStorage.multiSet(Object.entries(STORED_BY_FIRST_RELEASE)));

it("opens the first release's settings, account and draft whole", async () => {
    expect(await readSettings()).toMatchObject({
        favoriteTeamId: 'npb-5',
        pinFavorite: false,
        delay: 30,
        notif: { fav_schedule: true, fav_runs_scored: false },
        pushToken: 'local-xaf403o6rth',
    });
    expect([await readToken(), await readInstallId()]).toEqual(['made.up.token', 'gkYYLCdnjJlJ1LfUc8Wvy']);
    expect(await readFeedbackDraft()).toEqual({
        id: 'draft-c2I2Cf4b6ZtPH7wKmKh9t',
        category: 'opinion',
        text: '二軍の試合も見たい ⚾\n"please"',
        replyTo: 'fan@example.com',
    });
});

it("drops the first release's saved copies, whose shapes have changed", async () => {
    expect(await readCopy('/standings?date=2027-07-10', 30)).toBeUndefined();
    expect(await AsyncStorage.getItem('cache:/standings?date=2027-07-10')).toBeNull();
});
