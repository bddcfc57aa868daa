import type en from '../en/preview';

export default {
    starter: '先発投手',
    probableStarter: '予告先発',
    versus: '対{{team}}',
    onRecord: '（記録分）',
    seasonSeries: '今季の対戦成績',
    postseasonSeries: 'シリーズの対戦成績',
    ties: '{{ties}}分',
    wonBy: '{{team}} 勝利',
    partial: '今季の一部の試合だけの成績です。',
    hot: '好調な打者',
    lastGames: '直近{{games}}試合',
} satisfies typeof en;
