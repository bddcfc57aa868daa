import { RULE_SETS } from '@/domain';
import { npbSource } from '..';
import { UnreadableFile } from '../../source';
import { BOX_COLUMNS } from '../boxLines';
import { ROSTER_COLUMNS } from '../rosters';
import { SCHEDULE_COLUMNS } from '../schedule';
import { boxLines, csv, plays, quietHalves, read, schedule, scheduleRow, scored } from './files';

const gameOf = (cells = {}) => scored(read(schedule(cells)).games).game;

describe('a schedule', () => {
    test('gives a game with its score, park and credit', () => {
        expect(gameOf()).toMatchObject({
            id: 'npb-77',
            status: 'final',
            coverage: 'score',
            date: '2031-05-04',
            startTime: '2031-05-04T09:00:00.000Z',
            homeTeamId: 'npb-1',
            homeScore: 2,
            awayScore: 1,
            park: { en: 'Tokyo Dome', ja: '東京ドーム' },
            credit: { url: expect.stringContaining('Nippon-Baseball-Data-Repository') },
        });
    });

    test.each([
        [5, { status: 'final', isCalled: true, homeScore: 2 }],
        [4, { status: 'postponed', homeScore: null }],
        [3, { status: 'cancelled', homeScore: null }],
        ['', { status: 'scheduled', homeScore: null }],
    ])('reads game_state "%s"', (state, expected) => {
        expect(gameOf({ game_state: state })).toMatchObject(expected);
    });

    test('names the competition and numbers the games of a series', () => {
        expect(gameOf({ game_kind_id: 3 })).toMatchObject({
            phase: 'postseason',
            tournament: { ja: '日本シリーズ' },
            round: { en: 'Game 3' },
        });
        expect(gameOf({ game_kind_id: 26 })).toMatchObject({ phase: 'interleague', round: null });
    });

    test('makes all-star and farm teams teams of their own', () => {
        const farm = { game_kind_id: 11, home_team_id: 26, home_team_short_name: '巨人', away_team_id: 18 };
        const { game, teams } = scored(read(schedule(farm)).games);
        expect(game.isFarm).toBe(true);
        expect(teams).toMatchObject([
            { id: 'npb-18', name: 'All Western' },
            { id: 'npb-26', clubId: 'npb-1', league: 'farm_central' },
        ]);
    });

    test.each([
        [2025, '中日', 'farm_west'],
        [2026, '中日', 'farm_central'],
        [2025, '西武', 'farm_east'],
        [2026, '西武', 'farm_central'],
        [2025, 'くふうハヤテ', 'farm_west'],
        [2026, 'ハヤテ', 'farm_central'],
        [2026, 'オイシックス', 'farm_east'],
        [2026, 'オリックス', 'farm_west'],
    ])("puts %d's %s farm team in %s", (year, name, league) => {
        const cells = { game_date: `${year}-05-04 13:00`, home_team_id: 26, home_team_short_name: name };
        expect(read(schedule(cells)).games[0]?.header?.home.league).toBe(league);
    });

    test('gives a shortened season its own limit on innings', () => {
        expect(read(schedule({ game_date: '2021-05-04 18:00:00+09:00' })).games[0]?.header?.rules).toEqual({
            ...RULE_SETS.npb,
            maxInnings: 9,
        });
    });

    test('takes midnight as a start that is not fixed', () => {
        expect(gameOf({ game_date: '2031-05-04 00:00:00+09:00' })).toMatchObject({ date: '2031-05-04', startTime: null });
    });

    test('mentions unknown codes and undecided teams', () => {
        const { games, remarks } = read(schedule({ game_kind_id: 99, game_state: 9 }, { game_id: 78, home_team_id: '' }));
        expect(games).toMatchObject([{ header: { phase: 'exhibition' }, report: { status: 'scheduled' } }]);
        expect(remarks).toHaveLength(3);
    });

    test("has a later version than a pitch-by-pitch file's header, which comes alone", () => {
        expect(Object.keys(read(plays([])).games[0] ?? {}).sort()).toEqual(['header', 'id', 'version']);
        expect(read(plays([])).games[0]?.version).toBeLessThan(read(schedule({ last_updated: '' })).games[0]!.version!);
    });
});

describe('box lines', () => {
    const reliever = {
        player_id: 7,
        player_name_jap: '銀井　太郎',
        pitcher_order_number: 2,
        pitching_G: 1,
        pitching_IP_str: '0.2',
        pitching_W: 4,
    };
    const starter = { player_id: 9, player_name_jap: '金井　次郎', pitcher_order_number: 1, pitching_G: 1, pitching_IP_str: '5.0' };

    test('give a name the same letters however its marks were saved', () => {
        const { games } = read(boxLines({ ...starter, player_name_jap: 'バーグ'.normalize('NFD') }));
        expect(games[0]?.putBox?.players[0]?.name).toBe('バーグ');
    });

    test('keep running totals apart, count innings in thirds and list pitchers in turn', () => {
        expect(read(boxLines(reliever, starter)).games[0]?.putBox?.lines).toEqual([
            { playerId: 'npb-9', position: 'P', isStarter: true, pitchingOrder: 1, pitching: { g: 1, outs: 15 } },
            {
                playerId: 'npb-7',
                position: 'P',
                isStarter: false,
                pitchingOrder: 2,
                pitching: { g: 1, outs: 2 },
                runningTotals: { w: 4 },
            },
        ]);
    });

    test.each([
        ['3.24', 3.24],
        ['3,2', 3.2],
        ['-', undefined],
    ])('read the running ERA %s', (cell, era) => {
        const text = csv([...BOX_COLUMNS, 'pitching_ERA'], [{ ...starter, game_id: 77, team_id: 5, pitching_ERA: cell }]);
        expect(read(text).games[0]?.putBox?.lines[0]?.runningEra).toBe(era);
    });

    test('take a repeated row once, and refuse two different rows for one player', () => {
        expect(read(boxLines(starter, starter))).toEqual(read(boxLines(starter)));
        expect(() => read(boxLines(starter, { ...starter, pitching_H: 3 }))).toThrow('lines 2 and 3 differ');
    });

    test('leave out an empty count and a row that names nobody', () => {
        const batter = { player_id: 3, player_name_jap: '赤井　一', player_jersey_number: '00', position: '打左', batting_H: 0 };
        expect(read(boxLines(batter, { batting_G: 1 })).games[0]?.putBox).toEqual({
            players: [expect.objectContaining({ name: '赤井 一', shortName: '赤井', number: '00', bats: null })],
            lines: [{ playerId: 'npb-3', position: 'PH', laterPositions: ['LF'], isStarter: false, batting: { h: 0 } }],
        });
    });
});

describe('rosters', () => {
    test("give a player's latest shirt for the season, and nothing of a coach", () => {
        const player = { person_id: 3, season: 2031, staff_kind_id: 4, position_type_id: '4.0' };
        const rows = [
            { ...player, player_jersey_number: 8, announce_date: '20310701' },
            { ...player, player_jersey_number: 120, announce_date: '20310301' },
            { ...player, person_id: 4, staff_kind_id: 3 },
        ];
        expect(read(csv(ROSTER_COLUMNS, rows)).roster).toEqual([{ id: 'npb-3', season: 2031, number: '8', position: 'OF' }]);
    });

    test('give no shirts to a season before the one in which they were listed', () => {
        const row = { person_id: 3, season: 2031, staff_kind_id: 4, player_jersey_number: 8, announce_date: '20330701.0' };
        expect(read(csv([...ROSTER_COLUMNS, 'player_name_kanji'], [{ ...row, player_name_kanji: 'アカイハジメ' }])).roster).toEqual(
            [
                { id: 'npb-3', season: 2031, nameKana: 'アカイハジメ' },
                { id: 'npb-3', season: 2033, number: '8' },
            ]
        );
    });

    test('are refused where the day of a move is no date, since the year of the shirts rests on it', () => {
        const row = { person_id: 3, season: 2031, staff_kind_id: 4, announce_date: '2.03E+07' };
        expect(() => read(csv(ROSTER_COLUMNS, [row]))).toThrow('line 2: announce_date is "2.03E+07"');
        expect(read(csv(ROSTER_COLUMNS, [{ ...row, announce_date: '2033/7/1' }])).remarks.join()).toContain('moves of 2033');
    });

    test("take a player's reading, birth date, hometown and schools from the directory", () => {
        const codes = { PersonInfoID: 3, BattingType: null, PitchingArm: null, StaffKind: 1, PositionType: null, BackNumber: null };
        const life = {
            PlayerNameK: 'アカイ　ハジメ',
            Birthday: '20050402',
            Hometown: '高知',
            Career: '南高（甲）－北大－大阪ガス－阪神',
        };
        expect(read(JSON.stringify([{ ...codes, ...life, UpdatedAt: '2031-05-01T00:00:00Z' }])).roster).toEqual([
            {
                id: 'npb-3',
                nameKana: 'アカイ ハジメ',
                birthDate: '2005-04-02',
                hometown: { ja: '高知' },
                school: { ja: '南高－北大' },
            },
        ]);
    });

    test('take hands from the directory for every season', () => {
        const person = {
            PersonInfoID: '3',
            BattingType: '3',
            PitchingArm: '1',
            StaffKind: '4',
            PositionType: '1',
            BackNumber: '18',
        };
        expect(read(JSON.stringify([{ ...person, UpdatedAt: '2031-05-01T00:00:00.000Z' }])).roster).toEqual([
            { id: 'npb-3', bats: 'S', throws: 'L' },
            { id: 'npb-3', season: 2031, number: '18', position: 'P' },
        ]);
        expect(() => read(JSON.stringify([person]))).toThrow(/entry 1 .*UpdatedAt/);
    });
});

describe('files as people keep them', () => {
    const plain = schedule({});

    test.each([
        ['CRLF', plain.replaceAll('\n', '\r\n')],
        ['empty rows', `\n${plain.replace('\n', '\n,,,\n\n')}\n\n`],
        ['semicolons', plain.replaceAll(',', ';')],
        ['reordered columns', csv([...SCHEDULE_COLUMNS].reverse(), [scheduleRow()])],
        ['whole numbers with a point', schedule({ game_id: '77.0', game_state: '2.0', home_score: '2.0' })],
        ["a spreadsheet's date", schedule({ game_date: '2031/5/4 18:00' })],
        ['a date cut to its day', csv([...SCHEDULE_COLUMNS, 'time_jpn'], [scheduleRow({ game_date: '2031/5/4', time_jpn: 1800 })])],
    ])('give the same result with %s', (_, text) => {
        expect(read(text)).toEqual(read(plain));
    });

    test('give the same game with rows repeated or sorted otherwise', () => {
        const [heading, ...rows] = plays(quietHalves(2)).split('\n');
        expect(read([heading, ...[...rows, ...rows].reverse()].join('\n')).games).toEqual(read(plays(quietHalves(2))).games);
    });

    test.each([
        [csv(SCHEDULE_COLUMNS.slice(1), [scheduleRow()]), 'lacks the column game_id'],
        [`Our season\n${schedule({ round: 'x' })}`, 'line 3: round'],
        [schedule({ home_score: 'two' }), 'line 2: home_score is "two", but must be a whole number'],
        [schedule({ game_date: '05/04/2031' }), 'line 2: game_date is "05/04/2031"'],
        [schedule({ game_date: '2031-02-30 18:00:00+09:00' }), 'line 2: game_date'],
        [plain.slice(0, -12), 'line 2 has'],
        [`${plain}\n"`, 'not valid CSV'],
    ])('are refused with the cause: %#', (text, message) => {
        expect(() => read(text)).toThrow(UnreadableFile);
        expect(() => read(text)).toThrow(message);
    });

    test.each(['game_id,season,price\n1,2,3', '[{"id":1}]', ''])('are not claimed when they are something else: %j', (text) => {
        expect(npbSource.claims({ path: '2031_npb_schedule.csv', text })).toBe(false);
    });
});

describe('verifying', () => {
    function verify(...texts: string[]) {
        const verifier = npbSource.createVerifier();
        for (const text of texts) verifier.add({ path: 'made-up.csv', text });
        return verifier.finish();
    }
    const homeRun = plays(['1回表 巨0-0神', '＜1番：赤井＞無死走者なし', '1球目:ホームラン 巨0-1神', '試合終了']);

    test('lists each total from the plays that differs from the official one', () => {
        const box = boxLines({ player_id: 101, player_name_jap: '赤井　一', batting_H: 2, batting_HR: 1 });
        expect(verify(box, homeRun, schedule({}))).toMatchObject({
            games: 1,
            checks: 4,
            differences: [
                { gameId: 'npb-77', subject: 'home score', engine: 0, official: 2 },
                { gameId: 'npb-77', subject: '赤井 一 (npb-101) batting h', engine: 1, official: 2 },
            ],
        });
    });

    test.each([homeRun, schedule({})])('says when a file alone has nothing to compare: %#', (text) => {
        expect(verify(text)).toMatchObject({ checks: 0, remarks: [expect.stringContaining('nothing to compare')] });
    });
});
