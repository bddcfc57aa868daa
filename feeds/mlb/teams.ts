import type { Team } from '@/domain';
import type { FeedTeam } from './liveFeed';
import { codeTable, idOf, tidy } from './values';

const SPORTS = { majorLeague: 1, international: 51 };
const PLAIN_COLOR = '#475569';

const clubOf = codeTable<[nickname: string, letters: string, cityJa: string, nicknameJa: string, colorHex: string]>({
    108: ['Angels', 'LAA', 'ロサンゼルス', 'エンゼルス', '#BA0021'],
    109: ['D-backs', 'AZ', 'アリゾナ', 'ダイヤモンドバックス', '#A71930'],
    110: ['Orioles', 'BAL', 'ボルティモア', 'オリオールズ', '#DF4601'],
    111: ['Red Sox', 'BOS', 'ボストン', 'レッドソックス', '#BD3039'],
    112: ['Cubs', 'CHC', 'シカゴ', 'カブス', '#0E3386'],
    113: ['Reds', 'CIN', 'シンシナティ', 'レッズ', '#C6011F'],
    114: ['Guardians', 'CLE', 'クリーブランド', 'ガーディアンズ', '#00385D'],
    115: ['Rockies', 'COL', 'コロラド', 'ロッキーズ', '#333366'],
    116: ['Tigers', 'DET', 'デトロイト', 'タイガース', '#0C2340'],
    117: ['Astros', 'HOU', 'ヒューストン', 'アストロズ', '#EB6E1F'],
    118: ['Royals', 'KC', 'カンザスシティ', 'ロイヤルズ', '#004687'],
    119: ['Dodgers', 'LAD', 'ロサンゼルス', 'ドジャース', '#005A9C'],
    120: ['Nationals', 'WSH', 'ワシントン', 'ナショナルズ', '#AB0003'],
    121: ['Mets', 'NYM', 'ニューヨーク', 'メッツ', '#FF5910'],
    133: ['Athletics', 'ATH', '', 'アスレチックス', '#003831'],
    134: ['Pirates', 'PIT', 'ピッツバーグ', 'パイレーツ', '#FDB827'],
    135: ['Padres', 'SD', 'サンディエゴ', 'パドレス', '#2F241D'],
    136: ['Mariners', 'SEA', 'シアトル', 'マリナーズ', '#005C5C'],
    137: ['Giants', 'SF', 'サンフランシスコ', 'ジャイアンツ', '#FD5A1E'],
    138: ['Cardinals', 'STL', 'セントルイス', 'カージナルス', '#C41E3A'],
    139: ['Rays', 'TB', 'タンパベイ', 'レイズ', '#092C5C'],
    140: ['Rangers', 'TEX', 'テキサス', 'レンジャーズ', '#003278'],
    141: ['Blue Jays', 'TOR', 'トロント', 'ブルージェイズ', '#134A8E'],
    142: ['Twins', 'MIN', 'ミネソタ', 'ツインズ', '#002B5C'],
    143: ['Phillies', 'PHI', 'フィラデルフィア', 'フィリーズ', '#E81828'],
    144: ['Braves', 'ATL', 'アトランタ', 'ブレーブス', '#CE1141'],
    145: ['White Sox', 'CWS', 'シカゴ', 'ホワイトソックス', '#27251F'],
    146: ['Marlins', 'MIA', 'マイアミ', 'マーリンズ', '#00A3E0'],
    147: ['Yankees', 'NYY', 'ニューヨーク', 'ヤンキース', '#0C2340'],
    158: ['Brewers', 'MIL', 'ミルウォーキー', 'ブルワーズ', '#12284B'],
    159: ['AL All-Stars', 'AL', '', 'ア・リーグ', '#BF0D3E'],
    160: ['NL All-Stars', 'NL', '', 'ナ・リーグ', '#041E42'],
});

const countryOf = codeTable<[letters: string, nameJa: string, colorHex: string]>({
    Australia: ['AUS', 'オーストラリア', '#00843D'],
    Brazil: ['BRA', 'ブラジル', '#009739'],
    Canada: ['CAN', 'カナダ', '#D52B1E'],
    China: ['CHN', '中国', '#DE2910'],
    'Chinese Taipei': ['TPE', 'チャイニーズ・タイペイ', '#003F87'],
    Colombia: ['COL', 'コロンビア', '#FCD116'],
    Cuba: ['CUB', 'キューバ', '#CB1515'],
    'Czech Republic': ['CZE', 'チェコ', '#11457E'],
    Czechia: ['CZE', 'チェコ', '#11457E'],
    'Dominican Republic': ['DOM', 'ドミニカ共和国', '#002D62'],
    'Great Britain': ['GBR', 'イギリス', '#012169'],
    Israel: ['ISR', 'イスラエル', '#0038B8'],
    Italy: ['ITA', 'イタリア', '#0064AA'],
    Japan: ['JPN', '日本', '#0B1F4B'],
    'Kingdom of the Netherlands': ['NED', 'オランダ', '#F36C21'],
    Korea: ['KOR', '韓国', '#0047A0'],
    Mexico: ['MEX', 'メキシコ', '#006847'],
    Netherlands: ['NED', 'オランダ', '#F36C21'],
    Nicaragua: ['NCA', 'ニカラグア', '#0067C6'],
    Panama: ['PAN', 'パナマ', '#DA121A'],
    'Puerto Rico': ['PUR', 'プエルトリコ', '#E92228'],
    'United States': ['USA', 'アメリカ', '#0A3161'],
    Venezuela: ['VEN', 'ベネズエラ', '#7B1E3A'],
});

/** For names too long for a card. */
const shortenedJa = codeTable({
    ダイヤモンドバックス: 'Dバックス',
    ホワイトソックス: 'Wソックス',
    'チャイニーズ・タイペイ': '台湾',
});

// A schedule gives only a team's number and name, so these go by the name where the level is missing.
export const isNationalTeam = ({ sport, name }: FeedTeam): boolean =>
    sport?.id ? sport.id === SPORTS.international : countryOf(name) !== undefined;
export const isMajorLeagueTeam = ({ sport, id }: FeedTeam): boolean =>
    sport?.id ? sport.id === SPORTS.majorLeague : clubOf(String(id)) !== undefined;

function lookOf({ id, name }: FeedTeam): Partial<Pick<Team, 'shortName' | 'letter' | 'nameJa' | 'shortNameJa' | 'colorHex'>> {
    const club = clubOf(String(id));
    if (!club) {
        const [letter, nameJa, colorHex] = countryOf(name) ?? [];
        return { letter, nameJa, shortNameJa: nameJa, colorHex };
    }
    const [nickname, letter, city, nicknameJa, colorHex] = club;
    // Cleveland kept its number when it changed its name in 2022.
    const [shortName, shortNameJa] = name.endsWith('Indians') ? ['Indians', 'インディアンス'] : [nickname, nicknameJa];
    return { shortName, letter, nameJa: city ? `${city}・${shortNameJa}` : shortNameJa, shortNameJa, colorHex };
}

export function teamOf(team: FeedTeam): Team {
    const name = tidy(team.name) ?? idOf(team);
    const { shortName, letter, nameJa, shortNameJa, colorHex = PLAIN_COLOR } = lookOf(team);
    return {
        id: idOf(team),
        league: isNationalTeam(team) ? 'national' : 'mlb',
        name,
        shortName: shortName ?? tidy(team.teamName) ?? name,
        letter: tidy(team.abbreviation, 3) ?? letter ?? name.slice(0, 3).toUpperCase(),
        ...(isNationalTeam(team) && { isJapan: team.name === 'Japan' || team.abbreviation === 'JPN' }),
        nameJa,
        shortNameJa: shortenedJa(shortNameJa) ?? shortNameJa,
        colorHex,
    };
}
