import type { Team } from '@/domain';
import type { FeedTeam } from './liveFeed';
import { codeTable, idOf, tidy } from './values';

const INTERNATIONAL_SPORT = 51;
const PLAIN_COLOR = '#475569';

const clubOf = codeTable<[cityJa: string, shortNameJa: string, colorHex: string]>({
    108: ['ロサンゼルス', 'エンゼルス', '#BA0021'],
    109: ['アリゾナ', 'ダイヤモンドバックス', '#A71930'],
    110: ['ボルティモア', 'オリオールズ', '#DF4601'],
    111: ['ボストン', 'レッドソックス', '#BD3039'],
    112: ['シカゴ', 'カブス', '#0E3386'],
    113: ['シンシナティ', 'レッズ', '#C6011F'],
    114: ['クリーブランド', 'ガーディアンズ', '#00385D'],
    115: ['コロラド', 'ロッキーズ', '#333366'],
    116: ['デトロイト', 'タイガース', '#0C2340'],
    117: ['ヒューストン', 'アストロズ', '#EB6E1F'],
    118: ['カンザスシティ', 'ロイヤルズ', '#004687'],
    119: ['ロサンゼルス', 'ドジャース', '#005A9C'],
    120: ['ワシントン', 'ナショナルズ', '#AB0003'],
    121: ['ニューヨーク', 'メッツ', '#FF5910'],
    133: ['', 'アスレチックス', '#003831'],
    134: ['ピッツバーグ', 'パイレーツ', '#FDB827'],
    135: ['サンディエゴ', 'パドレス', '#2F241D'],
    136: ['シアトル', 'マリナーズ', '#005C5C'],
    137: ['サンフランシスコ', 'ジャイアンツ', '#FD5A1E'],
    138: ['セントルイス', 'カージナルス', '#C41E3A'],
    139: ['タンパベイ', 'レイズ', '#092C5C'],
    140: ['テキサス', 'レンジャーズ', '#003278'],
    141: ['トロント', 'ブルージェイズ', '#134A8E'],
    142: ['ミネソタ', 'ツインズ', '#002B5C'],
    143: ['フィラデルフィア', 'フィリーズ', '#E81828'],
    144: ['アトランタ', 'ブレーブス', '#CE1141'],
    145: ['シカゴ', 'ホワイトソックス', '#27251F'],
    146: ['マイアミ', 'マーリンズ', '#00A3E0'],
    147: ['ニューヨーク', 'ヤンキース', '#0C2340'],
    158: ['ミルウォーキー', 'ブルワーズ', '#12284B'],
    159: ['', 'ア・リーグ', '#BF0D3E'],
    160: ['', 'ナ・リーグ', '#041E42'],
});

const countryOf = codeTable<[nameJa: string, colorHex: string]>({
    Australia: ['オーストラリア', '#00843D'],
    Brazil: ['ブラジル', '#009739'],
    Canada: ['カナダ', '#D52B1E'],
    China: ['中国', '#DE2910'],
    'Chinese Taipei': ['チャイニーズ・タイペイ', '#003F87'],
    Colombia: ['コロンビア', '#FCD116'],
    Cuba: ['キューバ', '#CB1515'],
    'Czech Republic': ['チェコ', '#11457E'],
    Czechia: ['チェコ', '#11457E'],
    'Dominican Republic': ['ドミニカ共和国', '#002D62'],
    'Great Britain': ['イギリス', '#012169'],
    Israel: ['イスラエル', '#0038B8'],
    Italy: ['イタリア', '#0064AA'],
    Japan: ['日本', '#0B1F4B'],
    'Kingdom of the Netherlands': ['オランダ', '#F36C21'],
    Korea: ['韓国', '#0047A0'],
    Mexico: ['メキシコ', '#006847'],
    Netherlands: ['オランダ', '#F36C21'],
    Nicaragua: ['ニカラグア', '#0067C6'],
    Panama: ['パナマ', '#DA121A'],
    'Puerto Rico': ['プエルトリコ', '#E92228'],
    'United States': ['アメリカ', '#0A3161'],
    Venezuela: ['ベネズエラ', '#7B1E3A'],
});

export const isNationalTeam = (team: FeedTeam): boolean => team.sport?.id === INTERNATIONAL_SPORT;

function lookOf(team: FeedTeam): Pick<Team, 'nameJa' | 'shortNameJa' | 'colorHex'> {
    const club = clubOf(String(team.id));
    if (club) {
        const [city, nickname, colorHex] = club;
        // Cleveland kept its number when it changed its name in 2022.
        const shortNameJa = team.teamName === 'Indians' ? 'インディアンス' : nickname;
        return { nameJa: city ? `${city}・${shortNameJa}` : shortNameJa, shortNameJa, colorHex };
    }
    const [nameJa, colorHex = PLAIN_COLOR] = countryOf(team.name) ?? [];
    return { nameJa, shortNameJa: nameJa, colorHex };
}

export function teamOf(team: FeedTeam): Team {
    const name = tidy(team.name) ?? idOf(team);
    return {
        id: idOf(team),
        league: isNationalTeam(team) ? 'national' : 'mlb',
        name,
        shortName: tidy(team.teamName) ?? name,
        letter: tidy(team.abbreviation, 3) ?? name.slice(0, 3).toUpperCase(),
        ...(isNationalTeam(team) && { isJapan: team.name === 'Japan' || team.abbreviation === 'JPN' }),
        ...lookOf(team),
    };
}
