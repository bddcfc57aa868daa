import { readSettings } from '../settings';

describe('readSettings', () => {
    it('listens on loopback and trusts no proxy by default, and takes an empty setting as unset', () => {
        expect(readSettings({ PORT: '', FEED_KEY: '' })).toEqual({
            port: 4000,
            host: '127.0.0.1',
            dataDir: '.data',
            trustProxy: 0,
            logLevel: 'info',
        });
    });

    it('reads what is set', () => {
        const environment = { PORT: '0', DATABASE_URL: 'postgresql://db/scores', FEED_KEY: 'k', TRUST_PROXY: '2' };
        expect(readSettings(environment)).toMatchObject({
            port: 0,
            databaseUrl: 'postgresql://db/scores',
            feedKey: 'k',
            trustProxy: 2,
        });
    });

    it.each([
        ['PORT', '65536'],
        ['PORT', '80a'],
        ['TRUST_PROXY', 'true'],
        ['DATABASE_URL', 'mysql://me:hunter2@db'],
        ['FEED_KEY', 'two words'],
        ['LOG_LEVEL', 'loud'],
    ])('names a wrong %s without showing it', (name, value) => {
        const read = () => readSettings({ [name]: value });
        expect(read).toThrow(`${name} must`);
        expect(read).not.toThrow(value);
    });
});
