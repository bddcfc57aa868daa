import type { Team } from './schemas/basics.schema';
import type { League } from './vocabulary';

type ClubRow = [
    number: number,
    city: string,
    shortName: string,
    nameJa: string,
    shortNameJa: string,
    letter: string,
    color: string,
];

const CENTRAL: ClubRow[] = [
    [1, 'Yomiuri', 'Giants', '読売ジャイアンツ', '巨人', 'G', '#F97709'],
    [2, 'Tokyo Yakult', 'Swallows', '東京ヤクルトスワローズ', 'ヤクルト', 'S', '#00AB5C'],
    [3, 'Yokohama DeNA', 'BayStars', '横浜DeNAベイスターズ', 'DeNA', 'DB', '#0055A5'],
    [4, 'Chunichi', 'Dragons', '中日ドラゴンズ', '中日', 'D', '#002569'],
    [5, 'Hanshin', 'Tigers', '阪神タイガース', '阪神', 'T', '#FFE201'],
    [6, 'Hiroshima Toyo', 'Carp', '広島東洋カープ', '広島', 'C', '#E60012'],
];

const PACIFIC: ClubRow[] = [
    [7, 'Saitama Seibu', 'Lions', '埼玉西武ライオンズ', '西武', 'L', '#102961'],
    [8, 'Hokkaido Nippon-Ham', 'Fighters', '北海道日本ハムファイターズ', '日本ハム', 'F', '#01609A'],
    [9, 'Chiba Lotte', 'Marines', '千葉ロッテマリーンズ', 'ロッテ', 'M', '#221815'],
    [11, 'Orix', 'Buffaloes', 'オリックス・バファローズ', 'オリックス', 'B', '#000019'],
    [12, 'Fukuoka SoftBank', 'Hawks', '福岡ソフトバンクホークス', 'ソフトバンク', 'H', '#F5C700'],
    [376, 'Tohoku Rakuten Golden', 'Eagles', '東北楽天ゴールデンイーグルス', '楽天', 'E', '#860010'],
];

function clubsOf(league: League, rows: ClubRow[]): Team[] {
    return rows.map(([number, city, shortName, nameJa, shortNameJa, letter, colorHex]) => ({
        id: `npb-${number}`,
        league,
        name: `${city} ${shortName}`,
        shortName,
        nameJa,
        shortNameJa,
        letter,
        colorHex,
    }));
}

/** The 12 top teams. A farm team is a team of its own, with a `clubId`. */
export const CLUBS: readonly Team[] = [...clubsOf('pro_central', CENTRAL), ...clubsOf('pro_pacific', PACIFIC)];

export function findClub(teamId: string | null | undefined): Team | undefined {
    return CLUBS.find((club) => club.id === teamId);
}
