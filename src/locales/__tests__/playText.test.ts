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
const to = (position: 'LF' | 'RF' | 'SS') => ({ ball: { position, path: 'ground' as const } });

it.each<[string, string, Scorebook]>([
    ['Fujii singles to right.', '藤井、ライトへのヒット。', scorebook().play('single', '', to('RF'))],
    ['Fujii reaches on an infield single to short.', '藤井、ショートへの内野安打。', scorebook().play('single', '', to('SS'))],
    ['Fujii strikes out looking.', '藤井、見逃し三振。', scorebook().pitches('CCC').play('strikeout')],
    [
        'Sano doubles to left. Fujii scores.',
        '佐野、レフトへのタイムリーツーベース。藤井が生還。',
        onFirst().play('double', 'B-2 1-H', to('LF')),
    ],
    [
        'Sano grounds into a double play to short. Fujii is out.',
        '佐野、ショートゴロ併殺打。藤井はアウト。',
        onFirst().play('double_play', 'B-x 1-x', to('SS')),
    ],
    [
        'Morioka hits a grand slam to left. Fujii, Sano and Wada score.',
        '森岡、レフトへの満塁ホームラン。藤井、佐野、和田が生還。',
        loaded().homeRuns(1),
    ],
    [
        'Morioka walks with the bases loaded. Fujii scores, Sano to third, Wada to second.',
        '森岡、押し出しのフォアボール。藤井が生還、佐野は三塁へ、和田は二塁へ。',
        loaded().play('walk', 'B-1 1-2 2-3 3-H'),
    ],
    ['Fujii is caught stealing.', '藤井は盗塁失敗。', onFirst().run('caught_stealing', '1-x')],
    ['Pitching change: Koga replaces Kitano', '投手交代：北野 → 古賀', onFirst().substitute('home', 'pitcher', 'p2')],
    ['Play is suspended (Rain)', '試合中断（雨）', onFirst().status('suspended', { note: { en: 'Rain', ja: '雨' } })],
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
