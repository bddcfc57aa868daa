import type en from '../en/account';

export default {
    signedIn: '匿名でログイン中',
    signedInDetail: 'MVP投票に参加できます。ログアウトしても、この端末で再度ログインすれば投票は引き継がれます。',
    signedOut: 'ログインしていません',
    signedOutDetail: 'ログインするとMVPに投票できます。名前やメールアドレス、パスワードは不要です。',
    signIn: '匿名でログイン',
    signOut: 'ログアウト',
    failed: 'ログインできませんでした。もう一度お試しください。',
} satisfies typeof en;
