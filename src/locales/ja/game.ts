import type en from '../en/game';

export default {
    title: '{{home}} 対 {{away}}',
    tabs: { live: '一球速報', box: '出場成績', lineups: 'メンバー', data: 'データ', media: '動画' },
    scoreboardHint: 'イニングスコアと他の試合を表示します',
    otherGames: '他の試合',
    suspended: '試合中断',
    startDelayed: '開始遅延',
    noVideos: 'この試合の動画はありません。',
    delay: {
        title: 'テレビに合わせる',
        explanation: '速報は中継より先に届きます。スコア、投球、成績の表示を、試合一覧も含めて中継に合わせて遅らせます。',
        none: '遅延なし',
        seconds: '{{delay}}秒',
        on: '{{delay}}秒遅れ',
    },
    replay: {
        title: 'リプレイ',
        nothing: 'リプレイできる投球がありません。',
        previousBatter: '前の打者',
        previous: '前の球',
        next: '次の球',
        nextBatter: '次の打者',
        scrubber: '再生位置',
        progress: '{{pitch}} / {{pitches}}球',
        innings: 'イニングを選ぶ',
    },
} satisfies typeof en;
