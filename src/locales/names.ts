import type { Player, Side, Team, Wording } from '@/domain';
import { language } from './i18n';

interface Names {
    /** The short name: "Tigers", 阪神. */
    team: (team: Team) => string;
    fullTeam: (team: Team) => string;
    /** The one character that Japanese prints beside a score, for those clubs that have one. */
    mark: (team: Team) => string | undefined;
    /** The scoreboard name. An unknown player is a dash. */
    player: (player: Player | undefined) => string;
    fullPlayer: (player: Player | undefined) => string;
    wording: (wording: Wording | null | undefined) => string;
    /** Japanese names the home team first, English the visitor. */
    sides: readonly [Side, Side];
}

const UNKNOWN = '–';

// prettier-ignore
const CLUB_MARKS: Record<string, string> = {
    'npb-1': '巨', 'npb-2': 'ヤ', 'npb-3': 'デ', 'npb-4': '中', 'npb-5': '神', 'npb-6': '広',
    'npb-7': '西', 'npb-8': '日', 'npb-9': 'ロ', 'npb-11': 'オ', 'npb-12': 'ソ', 'npb-376': '楽',
};

const ENGLISH: Names = {
    team: (team) => team.shortName,
    fullTeam: (team) => team.name,
    mark: () => undefined,
    player: (player) => player?.shortName ?? UNKNOWN,
    fullPlayer: (player) => player?.name ?? UNKNOWN,
    wording: (wording) => wording?.en ?? wording?.ja ?? '',
    sides: ['away', 'home'],
};

const JAPANESE: Names = {
    team: (team) => team.shortNameJa ?? team.shortName,
    fullTeam: (team) => team.nameJa ?? team.name,
    mark: (team) => CLUB_MARKS[team.id],
    player: (player) => player?.shortNameJa ?? ENGLISH.player(player),
    fullPlayer: (player) => player?.nameJa ?? ENGLISH.fullPlayer(player),
    wording: (wording) => wording?.ja ?? ENGLISH.wording(wording),
    sides: ['home', 'away'],
};

export const names = language === 'ja' ? JAPANESE : ENGLISH;
