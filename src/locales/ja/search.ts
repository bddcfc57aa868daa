import type en from '../en/search';

export default {
    title: '選手を探す',
    field: '名前または背番号',
    hint: '漢字・かな・ローマ字の名前や、背番号で探せます。',
    none: '該当する選手がいません',
    more: 'ほかにも該当する選手がいます。名前を続けて入力してください。',
    lastSeason: '最終記録 {{season}}年',
} satisfies typeof en;
