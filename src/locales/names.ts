import type { Player, Side, Team, Wording } from '@/domain';
import { language } from './i18n';

interface Names {
    /** The short name: "Tigers", 阪神. */
    team: (team: Team) => string;
    fullTeam: (team: Team) => string;
    /** The scoreboard name. An unknown player is a dash. */
    player: (player: Player | undefined) => string;
    fullPlayer: (player: Player | undefined) => string;
    wording: (wording: Wording | null | undefined) => string;
    /** Japanese names the home team first, English the visitor. */
    sides: readonly [Side, Side];
}

const UNKNOWN = '–';

const ENGLISH: Names = {
    team: (team) => team.shortName,
    fullTeam: (team) => team.name,
    player: (player) => player?.shortName ?? UNKNOWN,
    fullPlayer: (player) => player?.name ?? UNKNOWN,
    wording: (wording) => wording?.en ?? wording?.ja ?? '',
    sides: ['away', 'home'],
};

const JAPANESE: Names = {
    team: (team) => team.shortNameJa ?? team.shortName,
    fullTeam: (team) => team.nameJa ?? team.name,
    player: (player) => player?.shortNameJa ?? ENGLISH.player(player),
    fullPlayer: (player) => player?.nameJa ?? ENGLISH.fullPlayer(player),
    wording: (wording) => wording?.ja ?? ENGLISH.wording(wording),
    sides: ['home', 'away'],
};

export const names = language === 'ja' ? JAPANESE : ENGLISH;
