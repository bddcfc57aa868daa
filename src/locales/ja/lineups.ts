import type en from '../en/lineups';

export default {
    orderOf: '{{team}}の打順',
    startersOf: '{{team}}のスタメン',
    playersOf: '{{team}}の出場選手',
    benchOf: '{{team}}のベンチ入り',
    battery: 'バッテリー',
    substitutes: '途中出場',
    average: '打率',
    averageOrEra: '防御率 / 打率',
    armKey: '投手の右・左は投げる腕',
    standing: {
        used: '出場済',
        atBat: '打席',
        replaced: '交代',
        stillBatting: '降板・打者で出場中',
        stillPitching: '投手で出場中',
        moved: '守備変更（{{position}}）',
    },
    span: '数字は{{span}}の成績です。',
    spanWithRegular: '数字は{{span}}の成績、かっこ内はレギュラーシーズンです。',
    noOrder: 'この試合には打順とベンチ入りのデータがありません。守備位置順に表示しています。',
    notYet: 'スタメンはまだ発表されていません。',
    none: 'この試合のメンバー情報はありません。',
} satisfies typeof en;
