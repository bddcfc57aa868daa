import type en from '../en/account';

export default {
    signedIn: '匿名でログイン中',
    signedInDetail: 'ログアウトすると、これまでの投票は変更できなくなります。',
    signedOut: 'ログインしていません',
    signedOutDetail: 'ログインするとMVPに投票できます。名前やメールアドレス、パスワードは不要です。',
    signIn: '匿名でログイン',
    signOut: 'ログアウト',
    failed: 'ログインできませんでした。もう一度お試しください。',
} satisfies typeof en;
