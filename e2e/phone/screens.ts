import { playerIn } from '@/domain';
import { LIVE_GAME } from './league';

export interface Screen {
    /** The route, or the file of the sheet or dialog, that this shows. */
    file: string;
    path: string;
    /** Opens with nothing stored. */
    isFirstRun?: boolean;
    /** Goes into the first text field. */
    typed?: string;
    /** The names of the buttons to press on the way. */
    presses?: RegExp[];
    /** Text that appears once the data has. */
    shows: RegExp;
}

const pitcher = playerIn(LIVE_GAME, LIVE_GAME.pitching.at(-1).playerId);
const batter = playerIn(LIVE_GAME, LIVE_GAME.batting[0].playerId);

const scoring = (game: string, presses: RegExp[], shows: RegExp): Screen => ({
    file: 'app/score.tsx',
    path: `/score?game=${game}`,
    presses,
    shows,
});
const scorersSheet = (presses: RegExp[], shows: RegExp): Screen => ({
    ...scoring('hand-live', presses, shows),
    file: 'src/components/scorer/pages/PageSheet.tsx',
});

/** Every screen and sheet. The phone checks open each of them. */
export const SCREENS: Screen[] = [
    { file: 'app/index.tsx', path: '/', shows: /Hide/ },
    { file: 'app/index.tsx', path: '/', isFirstRun: true, shows: /6th/ },
    { file: 'app/calendar.tsx', path: '/calendar', shows: /April 2027/ },
    { file: 'app/standings.tsx', path: '/standings', shows: /Pacific League/i },
    { file: 'app/+not-found.tsx', path: '/menu/nowhere', shows: /nothing here/i },
    { file: 'app/game/[id]/index.tsx', path: '/game/live', shows: /▲ 6th/ },
    { file: 'app/game/[id]/index.tsx', path: '/game/live?tab=box', shows: /ERA/ },
    { file: 'app/game/[id]/index.tsx', path: '/game/live?tab=lineups', shows: /Battery/ },
    { file: 'app/game/[id]/index.tsx', path: '/game/live?tab=data', shows: /Bases empty/ },
    { file: 'app/game/[id]/index.tsx', path: '/game/final', shows: /MVP Vote/ },
    { file: 'app/game/[id]/index.tsx', path: '/game/final', presses: [/Batting \d/], shows: /Back to the recap/ },
    { file: 'app/game/[id]/index.tsx', path: '/game/final?tab=media', shows: /Walk-off/ },
    { file: 'app/game/[id]/index.tsx', path: '/game/upcoming', shows: /Lineups/ },
    { file: 'app/game/[id]/replay.tsx', path: '/game/final/replay', presses: [/^Next batter/], shows: /Pitch \d+ of/ },
    { file: 'app/game/[id]/mvp.tsx', path: '/game/final/mvp', shows: /Choose one player/ },
    { file: 'app/game/[id]/video/[videoId].tsx', path: '/game/final/video/clip', shows: /Walk-off/ },
    { file: 'app/player/[id].tsx', path: `/player/${batter.id}`, shows: /Splits/i },
    { file: 'app/player/[id].tsx', path: `/player/${pitcher.id}`, shows: /Outings/i },
    { file: 'app/search.tsx', path: '/search', typed: '1', shows: /Last in 2027/ },
    { file: 'app/leaders.tsx', path: '/leaders', shows: /Needs 3.1/ },
    { file: 'app/menu/index.tsx', path: '/menu', shows: /Favorite Team/ },
    { file: 'app/menu/account.tsx', path: '/menu/account', presses: [/^Sign in/], shows: /Sign out/ },
    { file: 'app/menu/favorite.tsx', path: '/menu/favorite', shows: /Pin at top/ },
    { file: 'app/menu/feedback.tsx', path: '/menu/feedback', shows: /Send/ },
    { file: 'app/menu/notifications.tsx', path: '/menu/notifications', shows: /Game schedule/ },

    { file: 'src/components/calendar/MonthPicker.tsx', path: '/calendar', presses: [/April 2027/], shows: /Dec/ },
    { file: 'src/components/game/DelayControl.tsx', path: '/game/live', presses: [/^Match my TV/], shows: /No delay/ },
    { file: 'src/components/game/ScoreDrawer.tsx', path: '/game/live', presses: [/▲ 6th/], shows: /Other games/ },
    { file: 'src/components/data/PlayerPicker.tsx', path: '/game/live?tab=data', presses: [/^Pick a batter/], shows: /Bench/ },
    {
        file: 'src/components/players/PlayerSheet.tsx',
        path: '/game/live?tab=box',
        presses: [new RegExp(pitcher.shortName)],
        shows: /WHIP/,
    },

    { file: 'app/score.tsx', path: '/score', isFirstRun: true, shows: /Continue/ },
    { file: 'app/score.tsx', path: '/score', shows: /Scoring as Mori/ },
    scoring('new', [], /Competition/i),
    scoring('live', [], /Take over/),
    scoring('hand-new', [], /Runs only/),
    scoring('hand-runs', [], /Half over/),
    scoring('hand-final', [], /Pitchers of record/i),
    scoring('hand-live', [], /Swinging/),
    scoring('hand-live', [/^More/], /Knuckle/),
    scoring('hand-live', [/^km\/h/], /Clear/),
    scoring('hand-live', [/^Other/], /Foul bunt/),
    scoring('hand-live', [/^Second/], /Picked off/),
    scoring('hand-live', [/^In play/], /Ground out/),
    scoring('hand-live', [/^In play/, /^Single/], /Add error/),
    scoring('hand-live', [/^Last entry/], /Insert before/),
    scorersSheet([/^Log/], /Bottom 1st/i),
    scorersSheet([/^All sent/], /Fans have every play/),
    scorersSheet([/^Pitcher/], /Someone new/i),
    scorersSheet([/^Game menu/], /Stoppages/i),
    scorersSheet([/^Game menu/, /^Substitutions/], /Giants/),
    scorersSheet([/^Game menu/, /^Set inning/], /Missed outs/),
    scorersSheet([/^Game menu/, /^Mend the starting/], /Save/),
    scorersSheet([/^Game menu/, /^Players' names/], /Throws/),
    scorersSheet([/^Game menu/, /^Add a note/], /Topic/i),
    scorersSheet([/^Game menu/, /^Teams, ballpark/], /Save/),
];

export const titleOf = ({ path, isFirstRun, presses = [] }: Screen) =>
    [path, ...presses, ...(isFirstRun ? ['on a first run'] : [])].join(' ');
