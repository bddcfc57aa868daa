import type en from '../en/mvp';

export default {
    title: 'MVP投票',
    prompt: '選手を1人選んでください。試合終了の30分後まで変更できます。',
    signIn: '匿名でログイン',
    signInAndVote: '匿名でログインして投票',
    submit: '投票する',
    saved: '投票を受け付けました。',
    failed: '投票を送信できませんでした。もう一度お試しください。',
    change: '投票を変更する',
    results: '投票結果（{{total}}票）',
    yourVote: 'あなたの投票',
    closed: '投票は締め切りました。',
    tooLate: '投票は締め切りました。ただいまの投票は集計されていません。',
    noVotes: '投票はありませんでした。',
    notFinal: '投票は試合終了後に始まります。',
    noPlayers: 'この試合の出場選手の情報はありません。',
} satisfies typeof en;
