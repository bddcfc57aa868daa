import fc from 'fast-check';
import { UnreadableFile } from '../../source';
import { PLAY_COLUMNS } from '../plays/rows';
import { boxLines, csv, playRows, plays, quietHalves, read, schedule, scored } from './files';

const RUNS = { seed: 2031, numRuns: 200 };
const oneOf = (words: string) => fc.constantFrom(...words.split('|'));
const joined = (...parts: fc.Arbitrary<string>[]) => fc.tuple(...parts).map((texts) => texts.join(''));

const name = oneOf('赤井|青井|灰井|金井|銀井|春野|朝野|夜野|昼野|誰か');
const state = joined(oneOf('|| 巨0-1神| 巨 3-2 神| 巨99-0神'), oneOf('| 1アウト| 2アウト| 3アウト'), oneOf('|| 一塁| 2,3塁| 満塁'));
const line = fc.oneof(
    joined(oneOf('1回表|1回裏|9回表|9回裏|13回裏'), oneOf(' 巨0-0神| 巨2-1神')),
    joined(oneOf('＜1番：|＜9番：|＜代打：'), name, oneOf('＞無死走者なし|＞一死満塁|＞二死三塁|＞')),
    joined(
        oneOf('1球目:|2球目:'),
        oneOf('ボール 3-2|ファウル 0-1|ヒット|三塁打|ホームラン|ゴロ|フライ|併殺|三振|振り逃げ|四球|犠打|犠飛|三重殺|？'),
        state
    ),
    joined(oneOf('一塁走者|三塁走者|打者'), name, oneOf(':盗塁成功|は走塁死|(投):暴投|(捕):悪送球|を敬遠'), state),
    joined(oneOf('投手交代:|1塁|'), name, oneOf('→|→代打:|→代走:'), name),
    joined(oneOf('守備変更:'), name, oneOf('→ピッチャー|→レフト|→DH')),
    oneOf('試合終了|ノーゲーム|－中断－|－再開－|－'),
    fc.string({ unit: 'binary', maxLength: 8 })
);

test('any commentary gives a game that the engine accepts', () => {
    const kind = fc.constantFrom(1, 5, 11);
    fc.assert(
        fc.property(fc.array(line, { maxLength: 60, size: 'max' }), kind, fc.nat(3), (lines, game_type_id, lost) => {
            const rows = playRows(['1回表 巨0-0神', ...lines], { cells: { game_type_id } }).slice(lost);
            expect(scored(read(csv(PLAY_COLUMNS, rows)).games).lineup.length).toBeGreaterThanOrEqual(18);
        }),
        RUNS
    );
});

test('a damaged file is read or refused, and never crashes', () => {
    const file = fc.constantFrom(
        schedule({}),
        boxLines({ player_id: 1, player_name_jap: '赤井', batting_H: 1 }),
        plays(quietHalves(1))
    );
    fc.assert(
        fc.property(file, fc.nat(), fc.nat(5), oneOf('|,|"|\n|-|9999999999|.5|\u0000'), (text, at, length, damage) => {
            const place = text.length - 1 - (at % text.length);
            try {
                read(text.slice(0, place) + damage + text.slice(place + length));
            } catch (error) {
                expect(error).toBeInstanceOf(UnreadableFile);
            }
        }),
        RUNS
    );
});
