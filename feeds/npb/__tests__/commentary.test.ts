import { follow, idOf, quietHalves, type Said } from './files';

const LEAD_OFF = ['1回表 巨0-0神', '＜1番：赤井＞無死走者なし'];
const ON_FIRST = [...LEAD_OFF, '1球目:ヒット 一塁', '＜2番：青井＞無死一塁'];
const TWO_ON = [...ON_FIRST, '1球目:ヒット 1,2塁', '＜3番：白井＞無死1,2塁'];
const LOADED = [...TWO_ON, '1球目:死球 満塁', '＜4番：黒井＞無死満塁'];
const TWO_STRIKES = ['1球目:ファウル 0-1', '2球目:ファウル 0-2'];

/** The runners as names from first to third, with a dash for an empty base. */
function runners(names: string) {
    const [first, second, third] = names.split(' ').map((name) => (name === '-' ? null : idOf(name)));
    return { first, second, third };
}

describe('a pitch', () => {
    test('has its type, speed and place as seen from the mound', () => {
        const cells = { pitch_id: '39.0', release_speed_kmh: 137, plate_x: 40, plate_y: 200, batter_hand: 'left' };
        const { pitches, plateAppearances } = follow([
            ...LEAD_OFF,
            ['1球目:見逃しストライク 0-1', cells],
            ['2球目:ボール 1-1', { pitch_id: 99 }],
        ]);
        expect(pitches).toMatchObject([
            { result: 'called_strike', pitchType: 'forkball', speedKmh: 137, zoneX: 0.7, zoneY: 0.7 },
            { result: 'ball', pitchType: null, speedKmh: null, zoneX: null, balls: 1, strikes: 1 },
        ]);
        expect(plateAppearances[0]?.batSide).toBe('L');
    });

    test('that is hit goes where the codes and coordinates say', () => {
        const { last } = follow([...LEAD_OFF, ['1球目:ホームラン 巨 0-1 神', { bresult: 210, hc_x: 215, hc_y: 66 }]]);
        expect(last).toMatchObject({ result: 'home_run', rbi: 1, ball: { position: 'CF', angle: 0, meters: 125 } });
    });

    test.each<[Said, string]>([
        [['1球目:内野安打 一塁', { presult: 107 }], 'single'],
        [['1球目:これは珍しい 二塁', { presult: 104 }], 'double'],
        [['1球目:これは珍しい 1アウト', { presult: 999 }], 'other_out'],
        [['1球目:ヒット性の当たりもライトフライ 1アウト', { presult: 109 }], 'fly_out'],
    ])('is read by its words, then its code: %j', (line, result) => {
        expect(follow([...LEAD_OFF, line]).last?.result).toBe(result);
    });

    test('does not end the plate appearance when the same batter sees the next one', () => {
        const { game, log } = follow([...LEAD_OFF, '1球目:ファウルフライ', '北野(捕):ファウルフライを落球', '2球目:ボール 1-1']);
        expect(game).toMatchObject({ outs: 0, balls: 1, strikes: 1, lineScore: { home: { errors: 1 } } });
        expect(log).toContainEqual(expect.objectContaining({ play: 'error', errors: ['C'] }));
    });
});

describe('a play', () => {
    test.each<[string, string[], string, number, string, number]>([
        ['a grounder that moves the runner', [...ON_FIRST, '1球目:セカンドゴロ 1アウト二塁'], 'ground_out', 1, '- 赤井 -', 0],
        ['a force at second', [...TWO_ON, '1球目:ショートゴロ 1アウト1,3塁'], 'force_out', 1, '白井 - 赤井', 0],
        ['a force at third', [...TWO_ON, '1球目:サードゴロ 1アウト1,2塁'], 'force_out', 1, '白井 青井 -', 0],
        ['a force at home', [...LOADED, '1球目:ファーストゴロ 1アウト満塁'], 'force_out', 1, '黒井 白井 青井', 0],
        ['a double play', [...LOADED, '1球目:ダブルプレーの間に1点 巨0-1神 2アウト3塁'], 'double_play', 2, '- - 青井', 1],
        [
            'a double play by way of home',
            [...LOADED, '1球目:1-2-3のダブルプレー 2アウト二三塁'],
            'double_play',
            2,
            '- 白井 青井',
            0,
        ],
        ['a triple play', [...TWO_ON, '1球目:5-4-3のトリプルプレー 3アウト'], 'triple_play', 3, '- - -', 0],
        [
            'a runner doubled off',
            [...TWO_ON, '1球目:ショートライナー', '二塁走者赤井は塁を飛び出しておりダブルプレー！ 2アウト一塁'],
            'line_out',
            2,
            '青井 - -',
            0,
        ],
        ['a fly that moves nobody', [...TWO_ON, '1球目:レフトフライ 1アウト'], 'fly_out', 1, '青井 赤井 -', 0],
        [
            'a sacrifice fly told in two lines',
            [...LOADED, '1球目:犠飛', '阪神先制！ 巨 0-1 神 1アウト一二塁'],
            'sacrifice_fly',
            1,
            '白井 青井 -',
            1,
        ],
        [
            'a sacrifice with an error',
            [...ON_FIRST, '1球目:バントするも夜野(投)のエラーにより出塁する 一二塁'],
            'sacrifice_bunt',
            0,
            '青井 赤井 -',
            0,
        ],
        [
            'a bunt with nobody on',
            [...LEAD_OFF, '1球目:バントするも夜野(投)のエラーにより出塁する 一塁'],
            'error',
            0,
            '赤井 - -',
            0,
        ],
        ["a sacrifice with a fielder's choice", [...ON_FIRST, '1球目:犠打野選 一二塁'], 'sacrifice_bunt', 0, '青井 赤井 -', 0],
        [
            "a fielder's choice",
            [...ON_FIRST, '1球目:秋野(遊)のフィルダースチョイス 一二塁'],
            'fielders_choice',
            0,
            '青井 赤井 -',
            0,
        ],
        ['a grounder that is dropped', [...LEAD_OFF, '1球目:ショートゴロ', '冬野(一):捕球ミス 一塁'], 'error', 0, '赤井 - -', 0],
        [
            'a batter out stretching a hit',
            [...TWO_ON, '1球目:タイムリーヒット', '打者走者白井は走塁死 巨0-1神 1アウト三塁'],
            'single',
            1,
            '- - 青井',
            1,
        ],
        ['a dropped third strike', [...LEAD_OFF, ...TWO_STRIKES, '3球目:暴投による振り逃げ 一塁'], 'strikeout', 0, '赤井 - -', 0],
        [
            'a foul bunt with two strikes',
            [...ON_FIRST, ...TWO_STRIKES, '3球目:スリーバント失敗 1アウト'],
            'strikeout',
            1,
            '赤井 - -',
            0,
        ],
        ['interference on a pitch', [...ON_FIRST, '1球目:打撃妨害により出塁 一二塁'], 'interference', 0, '青井 赤井 -', 0],
        ['interference on a line of its own', [...LEAD_OFF, '北野(捕):打撃妨害 一塁'], 'interference', 0, '赤井 - -', 0],
        ['a declared walk', [...TWO_ON, '申告敬遠 満塁'], 'intentional_walk', 0, '白井 青井 赤井', 0],
    ])('is worked out from how it ends: %s', (_, lines, result, outs, names, awayScore) => {
        const { last, remarks } = follow(lines);
        expect(last).toMatchObject({ result, after: { outs, runners: runners(names), awayScore } });
        expect(remarks).toEqual([]);
    });

    test.each<[string[], string, object]>([
        [['一塁走者青井:盗塁成功 二三塁'], 'steal', { sb: 1 }],
        [['北野(捕):悪送球', '一塁走者青井:盗塁成功　一塁走者青井はさらに三塁まで進塁 巨0-1神 三塁'], 'steal', { sb: 1 }],
        [['一塁走者青井:盗塁を試みるもアウト 1アウト三塁'], 'caught_stealing', { cs: 1 }],
        [['一塁けん制:ランナー青井戻りきれずタッチアウト！ 1アウト二塁'], 'pickoff', { cs: 0 }],
        [['一塁けん制:ランナー青井帰塁'], 'pickoff_throw', { sb: 0 }],
        [['夜野(投):暴投 二三塁'], 'wild_pitch', { sb: 0 }],
        [['北野(捕):パスボール 二三塁'], 'passed_ball', { sb: 0 }],
        [['夜野(投):ボーク 二三塁'], 'balk', { sb: 0 }],
    ])('between pitches is read from %j', (lines, play, counts) => {
        const { log, battingOf, remarks } = follow([...TWO_ON, '1球目:ボール 1-0', ...lines]);
        expect(log).toContainEqual(expect.objectContaining({ kind: 'running', play }));
        expect(battingOf('青井')).toMatchObject(counts);
        expect(remarks).toEqual([]);
    });

    test('on strike three credits the runner who was going', () => {
        const { battingOf, last } = follow([
            ...ON_FIRST,
            ...TWO_STRIKES,
            '3球目:見逃し三振！一塁走者赤井も盗塁失敗でダブルプレー 2アウト',
        ]);
        expect(last).toMatchObject({ result: 'strikeout', strikeThree: 'called' });
        expect(battingOf('赤井')?.cs).toBe(1);
    });

    test('leaves unknown what the words do not settle', () => {
        const { last, pitchingOf } = follow([...LOADED, '1球目:タイムリーヒット', '東野(左):後逸 巨0-3神 二塁']);
        expect(last?.rbi).toBeNull();
        expect(pitchingOf('夜野')).toMatchObject({ r: 3 });
        expect(pitchingOf('夜野')?.er).toBeUndefined();
    });
});

describe('a change', () => {
    const orderOf = ({ lineup }: ReturnType<typeof follow>, name: string) =>
        lineup.find(({ playerId }) => playerId === idOf(name))?.order;

    test('names the pinch runner, the pinch hitter and the reliever', () => {
        const { last, remarks } = follow([
            ...LEAD_OFF,
            '1球目:ヒット 1塁',
            '1塁赤井→代走:銀井',
            '青井→代打:銅井',
            '投手交代:夜野→昼野',
            '＜代打：銅井＞無死1塁',
            ['1球目:二塁打 2,3塁', { on_1b: 111, on_1b_name: '銀井太郎' }],
        ]);
        expect(last).toMatchObject({
            batterId: idOf('銅井'),
            pitcherId: idOf('昼野'),
            isPinch: true,
            after: { runners: runners('- 銅井 銀井') },
        });
        expect(remarks).toEqual([]);
    });

    test('of two at once takes their places in the order from their next plate appearances', () => {
        const lines = [
            ...quietHalves(4, { hasHitter: false }),
            '3回表 巨0-0神',
            '投手交代:夜野→昼野　守備交代:センター夕野',
            ...quietHalves(6, { hasHitter: false }).slice(29),
        ];
        const game = follow(
            lines.map((line) => line.replace('9番：夜野', '9番：夕野')),
            { hasHitter: false }
        );
        expect([orderOf(game, '夕野'), orderOf(game, '昼野')]).toEqual([9, 1]);
        expect(game.remarks).toEqual([]);
    });

    test('that puts the designated hitter in the field has the pitcher bat', () => {
        const game = follow([...ON_FIRST, '守備変更:朝野DH→キャッチャー　巨人DH解除']);
        expect(game.players.find(({ id }) => id === game.fielders.C)?.name).toBe('朝野');
        expect(orderOf(game, '夜野')).toBe(8);
    });

    test('reads a name that ends in a position', () => {
        const { players, fielders } = follow([
            ...ON_FIRST,
            '守備交代:レフトブライト',
            '守備変更:ブライト→ライト　守備変更:南野ライト→レフト',
        ]);
        expect(players.find(({ id }) => id === fielders.RF)?.name).toBe('ブライト');
        expect(players.find(({ id }) => id === fielders.LF)?.name).toBe('南野');
    });

    test('tells apart names that begin alike, and two players with the same one', () => {
        const listed = { fielder_3: 301, fielder_3_name: '冬野一郎', fielder_5: 302, fielder_5_name: '冬二郎' };
        const { fielders, last } = follow([
            ...LEAD_OFF,
            '守備交代:サード冬',
            ['1球目:ヒット 一塁', listed],
            '青井→代打:赤井',
            ['＜代打：赤井＞無死一塁', { batter: 150 }],
            ['1球目:ヒット 一二塁', { batter: 150 }],
        ]);
        expect(fielders).toMatchObject({ '1B': 'npb-301', '3B': 'npb-302' });
        expect(last?.after?.runners).toMatchObject({ first: 'npb-150', second: idOf('赤井') });
    });
});

describe('a game', () => {
    test('that is level after twelve innings is a tie', () => {
        const { game, remarks } = follow([...quietHalves(24), '試合終了']);
        expect(game).toMatchObject({ status: 'final', inning: 12, homeScore: 0, awayScore: 0, isCalled: false });
        expect(remarks).toEqual([]);
    });

    test('ends on a walk-off wild pitch in extra innings', () => {
        const ending = [
            '10回裏 巨0-0神',
            '＜1番：春野＞無死走者なし',
            '1球目:三塁打 三塁',
            '＜2番：夏野＞無死三塁',
            '1球目:ボール 1-0',
        ];
        const { game, remarks } = follow([...quietHalves(19), ...ending, '金井(投):暴投', '巨人サヨナラ！ 巨 1-0 神', '試合終了']);
        expect(game).toMatchObject({ status: 'final', homeScore: 1, ending: 'walk_off' });
        expect(remarks).toEqual([]);
    });

    test('ends on a walk-off hit with nobody sent further than he is pushed', () => {
        const ninth = [
            '9回裏 巨0-0神',
            '＜7番：南野＞無死走者なし',
            '1球目:ヒット 一塁',
            '＜8番：北野＞無死一塁',
            '1球目:二塁打 二三塁',
        ];
        const { game, log } = follow([
            ...quietHalves(17),
            ...ninth,
            '＜9番：朝野＞無死二三塁',
            '1球目:サヨナラヒット！ 巨 1-0 神',
            '試合終了',
        ]);
        expect(game).toMatchObject({ status: 'final', ending: 'walk_off', isCalled: false });
        expect(log.at(-1)).toMatchObject({
            result: 'single',
            moves: [
                { from: 3, to: 4 },
                { from: 0, to: 1 },
            ],
        });
    });

    test('with a tie-break starts the inning with the batters before on base', () => {
        const tenth = ['10回表 巨0-0神', '＜1番：赤井＞無死一二塁', '1球目:タイムリーヒット 巨0-1神 一二塁'];
        const { battingOf, remarks } = follow([...quietHalves(18), ...tenth], { cells: { game_type_id: 11 } });
        expect(battingOf('桃井')).toMatchObject({ r: 1, pa: 3 });
        expect(remarks).toEqual([]);
    });

    test.each([
        [['－降雨のため試合中断－'], { status: 'suspended', stoppageNote: 'Delayed by rain' }],
        [['－降雨のため試合中断－', '－試合再開－', '試合終了'], { status: 'final', isCalled: true }],
        [['降雨コールド'], { status: 'final', isCalled: true }],
        [['降雨ノーゲーム', '試合終了'], { status: 'cancelled', homeScore: null }],
        [[], { status: 'suspended', stoppageNote: 'The record stops here' }],
    ])('stops as told: %j', (lines, expected) => {
        expect(follow([...quietHalves(12), ...lines]).game).toMatchObject(expected);
    });

    test('is postponed when it is called off before the first pitch', () => {
        expect(follow(['雨天のため試合中止', '試合終了']).game.status).toBe('postponed');
    });

    test('keeps its umpires, crowd and reviews', () => {
        const { game, log } = follow([...LEAD_OFF, '－リプレー検証後判定覆る－'], {
            cells: { umpire_home: '審野', game_attendance: '1234.0' },
        });
        expect(game).toMatchObject({ umpires: ['審野'], attendance: 1234 });
        expect(log[0]).toMatchObject({ topic: 'review', overturned: true });
    });
});

describe('rows that skip something', () => {
    test('set the count and invent no pitch', () => {
        const { pitches, remarks } = follow([...LEAD_OFF, '3球目:ボール 2-1']);
        expect(pitches).toMatchObject([{ balls: 2, strikes: 1 }]);
        expect(remarks).toEqual([expect.stringMatching(/^npb-77: line 7 .*count before it is set to 1-1/)]);
    });

    test('seat the runners and credit nobody with the missing plate appearance', () => {
        const { last, battingOf, remarks } = follow([
            ...LEAD_OFF,
            '1球目:ボール 1-0',
            '＜2番：青井＞無死二塁',
            '1球目:タイムリーヒット 巨0-1神 一塁',
        ]);
        expect(last?.after?.awayScore).toBe(1);
        expect(battingOf('赤井')).toMatchObject({ pa: 0, h: 0, r: 1 });
        expect(remarks).toHaveLength(2);
    });

    test('take the score and the half-inning from the next line that has them', () => {
        const { game, log } = follow([...ON_FIRST, '1回裏 巨0-4神', '＜1番：春野＞無死走者なし']);
        expect(game).toMatchObject({ half: 'bottom', lineScore: { away: { innings: [4], hits: 1 } } });
        expect(log).toContainEqual(expect.objectContaining({ kind: 'gap' }));
    });

    test("bring in a pitcher whom only the pitch's row numbers", () => {
        const { last, remarks } = follow([
            ...ON_FIRST,
            ['1球目:レフトフライ 1アウト', { pitcher: 299, fielder_1: 299, fielder_1_name: '新野三郎' }],
        ]);
        expect(last?.pitcherId).toBe('npb-299');
        expect(remarks).toHaveLength(1);
    });
});

describe('what the words add', () => {
    const start = ['1回表 巨0-0神', '＜1番：赤井＞無死走者なし'];

    test.each([
        [['1球目:左中間へのツーベース 二塁'], { place: 'left_center' }],
        [['1球目:ライトへポテンヒットを放つ 一塁'], { manner: 'bloop' }],
        [['1球目:秋野(遊)の悪送球により出塁する 一塁'], { misplay: 'throw' }],
        [
            ['1球目:ライトへのヒット 一塁', '＜2番：青井＞無死一塁', '1球目:6-4-3のダブルプレー 2アウト'],
            { fielders: ['SS', '2B', '1B'] },
        ],
    ])('is kept with the ball: %j', (lines, ball) => {
        expect(follow([...start, ...lines]).last?.ball).toMatchObject(ball);
    });

    test('a start that rain delays is shown until play begins', () => {
        const delay = '試合開始が雨のため遅れています';
        expect(follow([delay]).game).toMatchObject({ status: 'lineup_set', stoppage: { en: 'Start delayed by rain' } });
        expect(follow([delay, ...start, '1球目:ホームラン 巨0-1神']).game.stoppage?.en).not.toBe('Start delayed by rain');
    });
});
