import Encoding from 'encoding-japanese';
import { madeUpFeed } from '../../feeds/mlb/testing/madeUpFeed';
import { madeUpSchedule } from '../../feeds/mlb/testing/madeUpSchedule';
import { boxLines, plays, quietHalves, schedule } from '../../feeds/npb/__tests__/files';
import { importFiles } from '../importFiles';
import { client, gameOf, never, rig, write } from './rig';

let serial = 0;

async function importInOrder(...files: (string | Buffer)[]) {
    for (const file of files) await importFiles(client(), [write(`${++serial}.txt`, file)], never);
    expect(rig.printed.join('\n')).not.toMatch(/[1-9] (skipped|failed)/);
}

describe('a file that knows less than the stored one', () => {
    const whole = plays([...quietHalves(4), '試合終了']);
    const lines = whole.split('\n');

    it.each([
        ['stop early', lines.slice(0, 12)],
        ['skip an inning', [...lines.slice(0, 4), ...lines.slice(18)]],
    ])('loses no play when its rows %s', async (_, rows) => {
        await importInOrder(
            rows.join('\n'),
            whole,
            rows.slice(0, -1).join('\n'),
            [...rows.slice(0, 6), ...rows.slice(7)].join('\n')
        );
        const { game, pitches } = await gameOf('npb-77');
        expect([game.status, pitches.length]).toEqual(['final', 12]);
        expect(rig.printed.at(-2)).toContain('npb-77 stale');
    });

    it.each([
        ['schedule', schedule({}), schedule({ game_date: '2031/5/4', last_updated: '2031/6/1', home_score: 5 })],
        ['pitch-by-pitch file', whole, whole.replaceAll('2031-05-04 18:00:00+09:00', '2031/5/4')],
    ])('keeps the start when a spreadsheet has cut the dates of a %s', async (_, clean, cut) => {
        await importInOrder(clean, cut);
        expect((await gameOf('npb-77')).game.startTime).toBe('2031-05-04T09:00:00.000Z');
    });
});

describe('files that disagree', () => {
    const teamMate = { player_id: 4, player_name_jap: '赤木 二', batting_H: 0 };
    const withHits = (batting_H: number) => boxLines({ player_id: 3, player_name_jap: '青木 一', batting_H }, teamMate);
    const hitsOf = async () => (await gameOf('npb-77')).batting.find(({ playerId }) => playerId === 'npb-3')?.values.h;
    const importSaved = (file: string, day: number) =>
        importFiles(client(), [write(`${++serial}.csv`, file, new Date(2025, 0, day))], never);

    beforeEach(() => importInOrder(schedule({})));

    it("add up, where each has one team's box lines", async () => {
        await importSaved(withHits(2), 2);
        await importSaved(boxLines({ ...teamMate, player_id: 5, team_id: 1 }), 1);
        expect((await gameOf('npb-77')).batting).toHaveLength(3);
        expect(rig.printed.join()).not.toMatch(/differ|lacks/);
    });

    it('keep a corrected line when an older file follows, and say so', async () => {
        await importSaved(withHits(3), 2);
        await importSaved(withHits(2), 1);
        expect(await hitsOf()).toBe(3);
        expect(rig.printed.join()).toContain('npb-77: the stored lines of 青木 一 differ, and are kept');
    });

    it('keep a corrected line when the original is downloaded again', async () => {
        for (const [day, hits] of [2, 3, 2].entries()) await importSaved(withHits(hits), day);
        expect(await hitsOf()).toBe(3);
        expect(rig.printed.join()).toMatch(/青木 一 differ, and are replaced.*青木 一 differ, and are kept/);
    });

    it('keep the lines that a later file lacks, and say so', async () => {
        await importInOrder(withHits(2), boxLines(teamMate));
        expect(await hitsOf()).toBe(2);
        expect(rig.printed.join()).toContain('npb-77: it lacks the lines of 1 player');
    });

    it('name a game whose two rows bear the same time', async () => {
        await importInOrder(schedule({ home_score: 9 }));
        expect(rig.printed.join()).toContain('npb-77: the stored version differs, and is replaced');
    });
});

describe('a file as Excel saves it', () => {
    const box = boxLines({ player_id: 3, player_name_jap: '髙﨑　一', batting_H: 2 });

    it.each([
        ['Shift_JIS', Buffer.from(Encoding.convert(Encoding.stringToCode(box), 'SJIS', 'UNICODE'))],
        ['UTF-16 with tabs', Buffer.from(`\uFEFF${box.replaceAll(',', '\t')}`, 'utf16le')],
        ['a sep= row', `sep=;\r\n${box.replaceAll(',', ';')}`],
        ['a stray control character', `\u0001\n${box}`],
        ['a title', `"2031" season, box lines\n\n${box}`],
    ])('is read like a clean one: %s', async (_, file) => {
        await importInOrder(schedule({}), file);
        expect(await gameOf('npb-77')).toMatchObject({ players: [{ name: '髙﨑 一' }], batting: [{ values: { h: 2 } }] });
    });

    it.each([
        ['with question marks for its Japanese', box.replace('髙﨑　一', '????'), 'turned into question marks'],
        ['in two encodings', Buffer.concat([Buffer.from([0xe9, 0x0a]), Buffer.from(box)]), 'not UTF-8, UTF-16 or Shift_JIS'],
    ])('is refused, and garbles no name: %s', async (_, file, cause) => {
        expect(await importFiles(client(), [write('box.csv', file)], never)).toBe(false);
        expect(rig.printed[0]).toContain(cause);
    });
});

describe("MLB's schedules", () => {
    const decisions = { winner: { id: 111, fullName: 'Al Win' }, loser: { id: 210, fullName: 'Bo Lose' } };
    const final = madeUpSchedule({ state: 'F', score: [1, 0], more: { decisions } });

    it('list a game with its starter and the records', async () => {
        await importInOrder(madeUpSchedule({}));
        expect(await gameOf('mlb-1')).toMatchObject({
            game: { status: 'scheduled', date: '2025-06-02', probableStarters: { away: 'mlb-110', home: null } },
            teams: [{ shortName: 'Mariners', letter: 'SEA' }, { shortNameJa: 'ドジャース' }],
            players: [{ shortName: 'De La Hoya', teamId: 'mlb-136' }],
        });
    });

    it.each(['AL Wild Card #1', 'NYY/BOS', 'Higher Seed League Champion'])('leave out a game against "%s"', async (name) => {
        const bracket = madeUpSchedule({}, { gamePk: 2 }).replace(
            '"id":136,"name":"Seattle Mariners"',
            `"id":5517,"name":"${name}"`
        );
        await importInOrder(bracket);
        expect(rig.printed.join()).toMatch(/mlb-1: left out until its teams are decided.*mlb-2 added/);
    });

    it('keep a final when an earlier file comes after it', async () => {
        await importInOrder(final, madeUpSchedule({}));
        expect((await gameOf('mlb-1')).game).toMatchObject({ status: 'final', awayScore: 1, decisions: { win: 'mlb-111' } });
    });

    it('put a game that was postponed on its new day', async () => {
        await importInOrder(madeUpSchedule({ gameDate: '2025-06-05T02:10:00Z' }, { state: 'D' }));
        expect((await gameOf('mlb-1')).game).toMatchObject({ status: 'scheduled', date: '2025-06-05' });
    });

    it.each([false, true])("give way to the game's own file, whichever comes first (reversed: %s)", async (isReversed) => {
        const files = [madeUpSchedule({ state: 'D' }), madeUpFeed().status('P', 'Warmup').text()];
        await importInOrder(...(isReversed ? files.reverse() : files));
        expect((await gameOf('mlb-1')).game.status).toBe('lineup_set');
    });

    it.each([false, true])('end a game whose own file stops short (reversed: %s)', async (isReversed) => {
        const files = [final, madeUpFeed().pitch('B').text()];
        await importInOrder(...(isReversed ? files.reverse() : files));
        expect(await gameOf('mlb-1')).toMatchObject({ game: { status: 'final', awayScore: 1 }, pitches: [{ result: 'ball' }] });
    });
});
