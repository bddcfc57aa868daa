import type en from '../en/playerPage';

export default {
    title: '選手情報',
    season: '年度',
    seasons: '年度別成績',
    leaders: 'ランキング',
    today: '今日の成績',
    age: '{{age}}歳',
    hometown: '出身 {{place}}',
    stale: 'ただいま更新できないため、最新の成績ではない場合があります。',
    statedOn: '記録のある最後の出場（{{date}}）時点の、配信元のシーズン成績です。',
    partialSeason: '記録のない試合があるシーズンです。',
    noLine: { batting: 'この期間の打撃成績はありません。', pitching: 'この期間の登板はありません。' },
    otherGames: { show: 'その他の成績を表示', hide: '閉じる' },
    graph: {
        batting: '打率の推移',
        pitching: '防御率の推移',
        league: '点線はリーグ平均 {{rate}}',
        point: '{{day}}時点 {{rate}}',
        spoken: '{{title}}、{{games}}試合。中間時点で{{halfway}}、最後の試合の後で{{last}}',
    },
    games: {
        batting: '試合別成績',
        pitching: '登板別成績',
        all: '全{{games}}試合',
        fewer: '最近5試合',
        result: { win: '勝 {{score}}', loss: '負 {{score}}', tie: '分 {{score}}' },
        key: {
            batting: '打率は試合終了時点、@はビジター。日付をタップすると出場成績を表示します。',
            pitching: '防御率は試合終了時点、@はビジター。日付をタップすると出場成績を表示します。',
        },
    },
    splits: {
        title: '状況別成績',
        hand: '左右',
        runners: '走者',
        opponent: '対戦',
        month: '月別',
        ground: 'ホーム/ビジター',
        home: 'ホーム',
        away: 'ビジター',
    },
} satisfies typeof en;
