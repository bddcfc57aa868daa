import { playerIn } from '@/domain';
import { LIVE_GAME } from './league';

export interface Screen {
    /** The route, or the file of the sheet or dialog, that this shows. */
    file: string;
    path: string;
    /** The names of the buttons to press on the way. */
    presses?: RegExp[];
    /** Text that appears once the data has. */
    shows: RegExp;
}

const pitcher = playerIn(LIVE_GAME, LIVE_GAME.pitching.at(-1).playerId);

/** Every screen and sheet. The phone checks open each of them. */
export const SCREENS: Screen[] = [
    { file: 'app/index.tsx', path: '/', shows: /Hide/ },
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
    { file: 'app/menu/index.tsx', path: '/menu', shows: /Favorite Team/ },
    { file: 'app/menu/account.tsx', path: '/menu/account', presses: [/^Sign in/], shows: /Sign out/ },
    { file: 'app/menu/favorite.tsx', path: '/menu/favorite', shows: /Pin at top/ },
    { file: 'app/menu/feedback.tsx', path: '/menu/feedback', shows: /Send/ },
    { file: 'app/menu/notifications.tsx', path: '/menu/notifications', shows: /Game schedule/ },
    { file: 'app/score.tsx', path: '/score', shows: /On this phone/i },
    { file: 'app/score.tsx', path: '/score?game=new', shows: /Tie-break from/ },
    { file: 'app/score.tsx', path: '/score?game=upcoming', shows: /Score pitch by pitch/ },
    { file: 'app/score.tsx', path: '/score?game=live', shows: /Last entry/ },
    { file: 'app/score.tsx', path: '/score?game=live', presses: [/^In play/], shows: /Ground out/ },
    { file: 'app/score.tsx', path: '/score?game=runs', shows: /Half over/ },

    { file: 'src/components/calendar/MonthPicker.tsx', path: '/calendar', presses: [/April 2027/], shows: /Dec/ },
    { file: 'src/components/scorer/pages/PageSheet.tsx', path: '/score?game=live', presses: [/^Game menu/], shows: /Suspend/ },
    { file: 'src/components/game/DelayControl.tsx', path: '/game/live', presses: [/^Match my TV/], shows: /No delay/ },
    { file: 'src/components/game/ScoreDrawer.tsx', path: '/game/live', presses: [/▲ 6th/], shows: /Other games/ },
    { file: 'src/components/data/PlayerPicker.tsx', path: '/game/live?tab=data', presses: [/^Pick a batter/], shows: /Bench/ },
    {
        file: 'src/components/players/PlayerSheet.tsx',
        path: '/game/live?tab=box',
        presses: [new RegExp(pitcher.shortName)],
        shows: /WHIP/,
    },
];

export const titleOf = ({ path, presses = [] }: Screen) => [path, ...presses].join(' ');
