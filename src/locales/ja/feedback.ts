import type en from '../en/feedback';

export default {
    category: '種類',
    categories: { bug: '不具合', opinion: 'ご意見' },
    text: '内容',
    length: '{{length, number}} / {{max, number}}（{{min}}文字以上）',
    wrongLength: '{{min}}〜{{max, number}}文字で入力してください（現在{{length, number}}文字）。',
    replyTo: '返信先メールアドレス（任意）',
    replyHint: '返信をご希望の場合はご入力ください。',
    wrongAddress: 'name@example.com の形式で入力するか、空欄にしてください。',
    attached: 'アプリのバージョン（{{appVersion}}）と端末（{{device}}）も送信されます。',
    send: '送信',
    sent: '送信しました。ご協力ありがとうございます。',
    failed: '送信できませんでした。入力内容は残っていますので、もう一度お試しください。',
    unsaved: '下書きをこの端末に保存できませんでした。画面を閉じる前に送信してください。',
} satisfies typeof en;
