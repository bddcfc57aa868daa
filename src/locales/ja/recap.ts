import type en from '../en/recap';

export default {
    howItWasWon: '勝負の分かれ目',
    howItWent: '試合の流れ',
    caveat: '勝利確率は、選手の力量を考えない推定値です。',
    caveatWithGaps: '勝利確率は、選手の力量を考えない推定値です。一部のプレーは記録がありません。',
    scoring: '得点経過',
    best: '活躍した選手',
    starters: '先発投手',
} satisfies typeof en;
