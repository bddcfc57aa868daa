import { CLUBS } from '../clubs';

/** What a fan can turn on and off, in the order of the settings screen. */
export const NOTIF_GROUPS = {
    general: ['general_news', 'general_recommendation'],
    fav: [
        'fav_recommendation',
        'fav_contract',
        'fav_game_start',
        'fav_game_start_farm',
        'fav_game_result',
        'fav_game_result_farm',
        'fav_progress',
        'fav_chance',
        'fav_runs_scored',
        'fav_runs_allowed',
        'fav_pitching_change',
        'fav_lineup',
        'fav_probable_starters',
        'fav_schedule',
        'fav_roster_move',
    ],
    mlb: ['mlb_recommendation', 'mlb_jp_starter', 'mlb_jp_at_bat', 'mlb_jp_homerun'],
    hs: ['hs_recommendation', 'hs_today_schedule', 'hs_today_results'],
    national: [
        'national_game_start',
        'national_game_result',
        'national_progress',
        'national_chance',
        'national_runs_scored',
        'national_runs_allowed',
        'national_pitching_change',
        'national_lineup',
        'national_probable_starters',
    ],
} as const;

export type NotifGroup = keyof typeof NOTIF_GROUPS;
export type NotifKey = (typeof NOTIF_GROUPS)[NotifGroup][number];
export type NotifChoices = Partial<Record<NotifKey, boolean>>;

export const NOTIF_KEYS: readonly NotifKey[] = Object.values(NOTIF_GROUPS).flat();

// prettier-ignore
export const GAME_ALERT_KINDS = [
    'game_start', 'game_result', 'progress', 'chance', 'runs_scored', 'runs_allowed', 'pitching_change', 'lineup',
    'probable_starters', 'jp_starter', 'jp_at_bat', 'jp_homerun',
] as const;
export type GameAlertKind = (typeof GAME_ALERT_KINDS)[number];

/** What a game's alert tells of, whoever it is for. */
export const gameAlertKindOf = (key: NotifKey): GameAlertKind | undefined => GAME_ALERT_KINDS.find((kind) => key.includes(kind));

/** The items that an editor may post. The rest come from the games, and so do the two of today's high-school games. */
export const NOTICE_KEYS = [
    'general_news',
    'general_recommendation',
    'fav_recommendation',
    'fav_contract',
    'fav_schedule',
    'fav_roster_move',
    'mlb_recommendation',
    'hs_recommendation',
    'hs_today_schedule',
    'hs_today_results',
] as const satisfies NotifKey[];

const ON_AT_FIRST: NotifKey[] = ['fav_game_start', 'fav_game_result', 'fav_runs_scored'];

export const isNotifOn = (choices: NotifChoices, key: NotifKey): boolean => choices[key] ?? ON_AT_FIRST.includes(key);

export const isTeamItem = (key: NotifKey): boolean => key.startsWith('fav_');

export const topicOf = (key: NotifKey, teamId: string | null): string => (isTeamItem(key) ? `${key}.${teamId}` : key);

export const TOPICS: ReadonlySet<string> = new Set(NOTIF_KEYS.flatMap((key) => CLUBS.map(({ id }) => topicOf(key, id))));

export function topicsOf(choices: NotifChoices, favoriteTeamId: string | null): string[] {
    return NOTIF_KEYS.filter((key) => isNotifOn(choices, key) && (favoriteTeamId || !isTeamItem(key))).map((key) =>
        topicOf(key, favoriteTeamId)
    );
}
