import type en from '../en/leaders';

export default {
    title: '個人成績ランキング',
    figure: '項目',
    leagues: { pro_central: 'セ・リーグ', pro_pacific: 'パ・リーグ', mlb: 'MLB' },
    // prettier-ignore
    titles: {
        avg: '打率', hr: '本塁打', rbi: '打点', h: '安打', sb: '盗塁', ops: 'OPS',
        era: '防御率', w: '勝利', so: '奪三振', sv: 'セーブ', hld: 'ホールド',
    },
    // prettier-ignore
    behind: {
        g: '{{value}}試合', ab: '{{value}}打数', h: '{{value}}安打', hr: '{{value}}本', rbi: '{{value}}打点', avg: '打率{{value}}',
        obp: '出塁率{{value}}', slg: '長打率{{value}}', ip: '{{value}}回', l: '{{value}}敗', soPer9: 'K/9 {{value}}',
    },
    through: '{{day}}まで',
    partial: '個人成績の記録がある試合は全体の{{share}}のため、公式記録と異なる場合があります。',
    minimum: {
        batting: '規定打席（チーム試合数×3.1）以上の選手が対象です。',
        pitching: '規定投球回（チーム試合数×1）以上の投手が対象です。',
    },
    empty: {
        none: { title: '試合の記録がありません', detail: 'ほかのリーグや年度を選んでください。' },
        partial: { title: '一部の試合しか記録がありません', detail: '試合数が少ないため、順位は表示しません。' },
        early: { title: 'まだ試合数が足りません', detail: '各チームが5試合を終えると表示されます。' },
        unknown: { title: '配信元のデータでは不明です', detail: 'この項目の記録がありません。ほかの項目を選んでください。' },
        nobody: { title: '該当者なし', detail: '記録した選手、または規定に達した選手がまだいません。' },
    },
} satisfies typeof en;
