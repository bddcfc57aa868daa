import { createInstance } from 'i18next';
import { scorebook, type Scorebook } from '@/domain/testing';
import * as en from '../en';
import * as ja from '../ja';
import { describeEntry } from '../playText';

const i18n = createInstance();
void i18n.init({
    resources: { en: { translation: { ...en } }, ja: { translation: { ...ja } } },
    initAsync: false,
    interpolation: { escapeValue: false },
});

function told(book: Scorebook, language: 'en' | 'ja') {
    const { log, players } = book.scored();
    const nameOf = (playerId: string) =>
        players.find(({ id }) => id === playerId)![language === 'en' ? 'shortName' : 'shortNameJa']!;
    return log.map((entry) =>
        describeEntry({ t: i18n.getFixedT(language), nameOf, wording: (text) => text?.[language] ?? '' }, entry)
    );
}

const onFirst = () => scorebook().play('single');
const loaded = () => onFirst().play('single', 'B-1 1-2').play('single', 'B-1 1-2 2-3');
const to = (position: 'LF' | 'RF' | 'SS', more = {}) => ({ ball: { position, path: 'ground' as const, ...more } });
const trailing = () => scorebook().homeRuns(1).halves(1);

it.each<[string, string, Scorebook]>([
    ['Fujii singles to right.', '藤井、右前へヒット', scorebook().play('single', '', to('RF'))],
    ['Fujii bloops a single to right.', '藤井、右前へポテンヒット', scorebook().play('single', '', to('RF', { manner: 'bloop' }))],
    ['Fujii doubles to left-center.', '藤井、左中間へ二塁打', scorebook().play('double', '', to('LF', { place: 'left_center' }))],
    ['Fujii beats out an infield single to short.', '藤井、ショートへ内野安打', scorebook().play('single', '', to('SS'))],
    ['Fujii strikes out looking.', '藤井、見逃し三振', scorebook().pitches('CCC').play('strikeout')],
    [
        'Fujii reaches on a throwing error by the shortstop.',
        '藤井、ショートの悪送球で出塁',
        scorebook().play('error', '', { errors: ['SS'], ...to('SS', { misplay: 'throw' }) }),
    ],
    ['Sano singles to right. Fujii to third.', '佐野、右前へヒット。藤井は三塁へ', onFirst().play('single', '1-3', to('RF'))],
    [
        'Nagai triples to left. Kubo and Ishii score for the lead.',
        '永井、左へ逆転2点タイムリー三塁打！',
        trailing().play('walk').play('walk').play('triple', '2-H 1-H', to('LF')),
    ],
    [
        'Ishii grounds out to short. Kubo scores to tie the game.',
        '石井、ショートゴロ。久保が生還して同点！',
        trailing().play('triple').play('ground_out', '3-H', to('SS')),
    ],
    [
        'Morioka singles to left. Fujii scores. Error by the left fielder. Sano scores.',
        '森岡、左前へタイムリー！レフトがエラー。佐野が生還！',
        scorebook()
            .homeRuns(9)
            .play('walk')
            .play('walk')
            .play('walk')
            .play('single', '3-H 2-U 1-2', { rbi: 1, errors: ['LF'], ...to('LF') }),
    ],
    ['Sano grounds into a double play to short.', '佐野、ショートゴロ併殺打', onFirst().play('double_play', 'B-x 1-x', to('SS'))],
    [
        'Sano grounds into a force out to short. Fujii is out at second.',
        '佐野、ショートゴロ。藤井は二塁でアウト',
        onFirst().play('force_out', '1-x', to('SS')),
    ],
    ['Morioka hits a grand slam to left.', '森岡、左へ先制満塁ホームラン！', loaded().homeRuns(1)],
    [
        'Mikami hits a walk-off two-run homer to left.',
        '三上、左へ逆転サヨナラ2ラン！',
        trailing().halves(16).outs(1).play('walk').homeRuns(1),
    ],
    ['Morioka walks with the bases loaded. Fujii scores.', '森岡、先制押し出し四球！', loaded().play('walk', 'B-1 1-2 2-3 3-H')],
    [
        "Sano grounds into a fielder's choice to short. Fujii is out.",
        '佐野、ショートゴロ。藤井はアウト',
        scorebook().play('double').play('fielders_choice', '2-x', to('SS')),
    ],
    ['Fujii is out on the bases.', '藤井は走塁死', onFirst().run('other', '1-x')],
    ['Fujii is caught stealing.', '藤井は盗塁失敗', onFirst().run('caught_stealing', '1-x')],
    ['Pitching change: Koga replaces Kitano', '投手交代：北野 → 古賀', onFirst().substitute('home', 'pitcher', 'p2')],
    ['Rain delay', '降雨のため中断', onFirst().status('suspended', { note: { en: 'Rain delay', ja: '降雨のため中断' } })],
    [
        'Stoppage (Injury delay)',
        '治療のため中断',
        onFirst().add({ kind: 'note', topic: 'stoppage', text: { en: 'Injury delay', ja: '治療のため中断' } }),
    ],
])('tells "%s" in both languages', (english, japanese, book) => {
    expect([told(book, 'en').at(-1), told(book, 'ja').at(-1)]).toEqual([english, japanese]);
});

it('tells of a batter who is thrown out after his hit', () => {
    expect(told(scorebook().play('single', 'B-x', to('RF')), 'en')).toEqual(['Fujii singles to right. Fujii is out.']);
});

it('says that play resumes after a stoppage, and not at the start', () => {
    const book = scorebook().status('live').pitches('B').status('suspended').status('live');
    expect(told(book, 'en')).toEqual(['Play is suspended', 'Play resumes']);
});
