import type en from '../en/data';

export default {
    matchup: { now: '現在の対戦', other: '対戦' },
    span: '対戦成績以外は、{{span}}のみの成績です。',
    follow: '現在の対戦に戻す',
    role: { batting: '打者', pitching: '投手' },
    pick: { batting: '打者を選ぶ', pitching: '投手を選ぶ' },
    change: '変更',
    nobody: '未発表',
    bench: 'ベンチ',
    noPlayers: {
        upcoming: '対戦成績や状況別成績は、先発の発表後に表示されます。',
        other: 'この試合には選手のデータがないため、対戦成績や状況別成績はありません。',
    },
    headToHead: {
        title: '対戦成績',
        span: '過去3年',
        never: '対戦の記録はありません。',
    },
    noPlays: '集計に必要な一球速報のある試合の記録がありません。',
    splits: {
        batting: '状況別打撃成績',
        pitching: '状況別投手成績',
        opponents: '対戦チーム別',
        mark: { now: '現在', other: '該当' },
        hand: { R: '対右', L: '対左' },
        runners: { none: '走者なし', first: '走者一塁', scoring: '得点圏' },
        allOpponents: '全{{teams}}チームを表示',
        fewerOpponents: '閉じる',
        newOpponent: 'この試合の相手との対戦記録はありません。',
        noPlays: '左右別・走者別の集計に必要な一球速報のある試合の記録がありません。',
    },
    pinch: { title: '代打成績', never: '代打での打席の記録はありません。' },
    steals: { title: '盗塁', noCaught: '盗塁死のデータがないため、成功率は出せません。' },
    special: { interleague: '交流戦成績', postseason: 'ポストシーズン成績', allstar: 'オールスター成績' },
    notes: { title: '試合メモ', none: '中断・始球式・記録達成の情報はありません。', before: '試合前' },
} satisfies typeof en;
