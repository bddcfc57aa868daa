import type { Player, PlayerSearch } from '@/domain';
import { BAYSTARS, onDay, serverPerTest, won } from './games';

const server = serverPerTest();
const search = (text: string) => server.current.get<PlayerSearch>(`/players?q=${encodeURIComponent(text)}`);
const idsFor = async (text: string) => (await search(text)).players.map(({ id }) => id);

function withNames(...names: Partial<Player>[]) {
    const record = won('07-01');
    const plain = { nameJa: undefined, shortNameJa: undefined };
    return {
        ...record,
        players: record.players?.map((player, index) => (names[index] ? { ...player, ...plain, ...names[index] } : player)),
    };
}

describe('search', () => {
    it('finds a man by kanji, kana, Latin letters or number, however they are spaced, sized and spelled', async () => {
        await server.current.feed(
            withNames(
                { name: '大﨑 俊平', shortName: '大﨑', nameKana: 'オオサキ シュンペイ', number: '99' },
                { name: "Iván O'Campbell Jr.", shortName: "O'Campbell" },
                { name: '筒井浩二', shortName: '筒井', nameKana: 'ツツイコウジ' }
            )
        );
        const spellings = {
            'npb-5-b1':
                '大﨑|大崎俊平|大崎　俊|俊平|おおさき|オオサキシュンペイ|ｵｵｻｷ|Osaki|Ohsaki|Ōsaki|ＯＳＡＫＩ|shumpei osaki|syunpeiosaki|99|９９|#99|大崎99',
            'npb-5-b2': "ivan|IVÁN|o'cam|O’Campbell|ivanocampbell|ocampbell jr",
            'npb-5-b3': 'つつい|tsutsui koji|tutui|こうじ|浩二',
        };
        for (const [id, texts] of Object.entries(spellings)) {
            for (const text of texts.split('|')) expect([text, await idsFor(text)]).toEqual([text, [id]]);
        }
    });

    it('puts a whole name before a beginning, and matches nothing across two names', async () => {
        await server.current.feed(
            withNames({ name: 'Jin Odagiri', shortName: 'Odagiri' }, { name: 'Kento Date', shortName: 'Date' })
        );
        expect(await idsFor('oda')).toEqual(['npb-5-p1', 'npb-5-b1', 'npb-1-s2']);
    });

    it('gives two men of one name their own teams and last seasons', async () => {
        await server.current.feed(won('07-01'), won('07-02', { away: BAYSTARS, date: '2026-07-02' }));
        const { players, teams, lastSeasons } = await search('Ren Fujii');
        expect(players.map(({ teamId }) => teams.find(({ id }) => id === teamId)?.shortName)).toEqual(['Tigers', 'BayStars']);
        expect(lastSeasons).toEqual({ 'npb-5-b1': 2027, 'npb-3-b1': 2026 });
    });

    it('knows a man by the number of his latest game, in whatever order the games arrive', async () => {
        await server.current.feed(won('07-09'));
        await server.current.feed(withNames({ number: '99' }));
        expect([await idsFor('99'), await idsFor('Fujii 1')]).toEqual([[], ['npb-5-b1']]);
    });

    it('keeps the space in a name that a later source runs together', async () => {
        await server.current.feed(withNames({ name: '筒井 浩二' }));
        await server.current.feed(withNames({ name: '筒井浩二', number: '99' }));
        expect((await search('筒井')).players).toMatchObject([{ name: '筒井 浩二', number: '99' }]);
    });

    it('finds the players of a game not yet final, and forgets them when it is removed', async () => {
        await server.current.feed(onDay('07-10').record());
        expect(await idsFor('Fujii')).toEqual(['npb-5-b1']);
        await server.current.request('/feed/games/07-10', {
            method: 'DELETE',
            headers: { authorization: `Bearer ${server.current.feedKey}` },
        });
        expect(await idsFor('Fujii')).toEqual([]);
    });

    it('holds a newcomer back from a reader with a delay', async () => {
        await server.current.feed(onDay('07-10').record());
        const found = async () => (await server.current.get<PlayerSearch>('/players?q=Fujii&delay=30')).players.length;
        expect([await found(), (await server.current.request('/players/npb-5-b1?delay=30')).status]).toEqual([0, 404]);
        server.current.clock.now += 30_000;
        await server.current.feed(won('07-10'));
        expect(await found()).toBe(1);
    });

    it('finds nobody for blanks and signs, and refuses a text that is too long', async () => {
        await server.current.feed(won('07-01'));
        for (const text of ['', ' ', '%', '_', '\\', "'", '\0', '⚾']) expect(await idsFor(text)).toEqual([]);
        expect((await server.current.request(`/players?q=${'a'.repeat(101)}`)).status).toBe(400);
    });
});
