import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { feedbackLengthOf } from '@/domain';
import { createDatabase, startTestServer, type TestServer } from '../../testing';
import { bundleOf, temporaryFolder } from '../../testing/serverProcess';
import { readFeedback } from '../feedback.service';

const FAMILY = '👨‍👩‍👧‍👦';
const message = { id: 'm1', category: 'bug', text: 'The count is wrong.', appVersion: '1.0.0', device: 'Pixel 9' };

let server: TestServer;
let folder: ReturnType<typeof temporaryFolder>;
let database: Awaited<ReturnType<typeof createDatabase>> | undefined;

const send = (change: object = {}) => server.post('/feedback', { ...message, ...change }, { authorization: '' });
const storage = () => ({ dataDir: folder.path, databaseUrl: database?.url });
const stored = () => readFeedback(storage(), 100);

beforeEach(async () => {
    folder = temporaryFolder();
    if (process.env.TEST_DATABASE_URL) database = await createDatabase(process.env.TEST_DATABASE_URL);
    server = await startTestServer(storage());
});

afterEach(async () => {
    await server.close();
    await database?.drop();
    folder.remove();
});

describe('feedback', () => {
    it('is stored once however often it is sent, and no route gives it back', async () => {
        for (const { status } of await Promise.all([send(), send(), send()])) expect(status).toBe(201);
        expect(await stored()).toEqual([{ ...message, sentAt: '2027-07-10T10:00:00.000Z' }]);
        expect((await server.request('/feedback')).status).toBe(404);
    });

    it('keeps a message that was edited under the same id, and one with no id', async () => {
        for (const change of [{}, { text: 'The score is wrong too.' }, { id: undefined }]) await send(change);
        expect(await stored()).toHaveLength(3);
    });

    it('takes 10 to 2,000 characters, and refuses other input by the name of its field', async () => {
        for (const text of ['あ'.repeat(10), FAMILY.repeat(2000)]) expect((await send({ text })).status).toBe(201);
        const texts = [FAMILY.repeat(9), 'a'.repeat(2001), ' '.repeat(20)].map((text) => ({ text }));
        for (const change of [...texts, { category: 'praise' }, { replyTo: 'nobody' }]) {
            const { status, body } = await send(change);
            expect([status, JSON.stringify(body)]).toEqual([400, expect.stringContaining(`${Object.keys(change)}:`)]);
        }
        expect(await stored()).toHaveLength(2);
    });

    it('refuses piles of combining marks, on a few letters or on many', async () => {
        const texts = [
            `a${'\u0301'.repeat(4900)}`.repeat(10),
            `a${'\u0301'.repeat(24)}`.repeat(2000),
            `a${'\u20d0'.repeat(15)}`.repeat(2000),
        ];
        for (const text of texts) expect((await send({ text })).status).toBe(400);
    });

    it.each([FAMILY, '🇯🇵', '👍🏽', '1️⃣', '⚾️', '𠮷', 'か\u3099', 'ｶﾞ', '葛\u{E0100}', '한'.normalize('NFD'), 'क्षि'])(
        'counts %s as one character',
        (character) => {
            expect(feedbackLengthOf(character.repeat(3))).toBe(3);
        }
    );

    it('is printed by the command while the server runs, with control characters made harmless', async () => {
        await send({ text: 'First \u001b[2J\u0000line\nsecond\u202e line', replyTo: 'fan@example.com' });
        const env = { ...process.env, DATA_DIR: folder.path, DATABASE_URL: database?.url };
        const { stdout } = await promisify(execFile)(process.execPath, [bundleOf('cli/main.ts'), 'feedback'], { env });
        expect(stdout.split('\n')).toEqual([
            '2027-07-10T10:00:00.000Z  bug  app 1.0.0  Pixel 9  fan@example.com',
            '  | First \uFFFD[2J\uFFFDline',
            '  | second\uFFFD line',
            '',
            '1 message.',
            '',
        ]);
    }, 30_000);
});
