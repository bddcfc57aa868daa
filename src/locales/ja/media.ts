import type en from '../en/media';

export default {
    kinds: { stream: 'ライブ配信', highlight: 'ハイライト', interview: 'インタビュー' },
    video: '動画',
    inBrowser: 'ブラウザで開きます',
    cannotPlay: 'この動画は再生できません',
} satisfies typeof en;
