import type { Player, Side, Team, Wording } from '@/domain';
import { language } from './i18n';

const UNKNOWN = '–';

// prettier-ignore
const CLUB_MARKS: Record<string, string> = {
    'npb-1': '巨', 'npb-2': 'ヤ', 'npb-3': 'デ', 'npb-4': '中', 'npb-5': '神', 'npb-6': '広',
    'npb-7': '西', 'npb-8': '日', 'npb-9': 'ロ', 'npb-11': 'オ', 'npb-12': 'ソ', 'npb-376': '楽',
};

const ifJapanese = (text: string | undefined): string | undefined => (language === 'ja' ? text : undefined);

/** Teams, players and a feed's wordings in the fan's language. */
export const names = {
    /** The short name: "Tigers", 阪神. */
    team: (team: Team): string => ifJapanese(team.shortNameJa) ?? team.shortName,
    fullTeam: (team: Team): string => ifJapanese(team.nameJa) ?? team.name,
    /** The one character that Japanese prints beside a score, for those clubs that have one. */
    mark: (team: Team): string | undefined => ifJapanese(CLUB_MARKS[team.clubId ?? team.id]),
    /** That character, or else the badge's letters. */
    initial: (team: Team): string => names.mark(team) ?? team.letter,
    /** The scoreboard name. An unknown player is a dash. */
    player: (player: Player | undefined): string => ifJapanese(player?.shortNameJa) ?? player?.shortName ?? UNKNOWN,
    fullPlayer: (player: Player | undefined): string => ifJapanese(player?.nameJa) ?? player?.name ?? UNKNOWN,
    wording: (wording: Wording | null | undefined): string => ifJapanese(wording?.ja) ?? wording?.en ?? wording?.ja ?? '',
    /** Japanese names the home team first, English the visitor. */
    sides: (language === 'ja' ? ['home', 'away'] : ['away', 'home']) as [Side, Side],
};
