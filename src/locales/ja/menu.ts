import type en from '../en/menu';

export default {
    title: 'メニュー',
    favorite: 'お気に入りチーム',
    notifications: '通知設定',
    feedback: 'ご意見・不具合の報告',
    account: 'アカウント',
    score: 'スコア入力',
    scoreDetail: '記録員コードが必要です',
    noFavorite: '設定しない',
    pin: '一番上に固定',
    pinDetail: 'お気に入りチームの試合を、プロ野球の先頭に表示します。',
} satisfies typeof en;
