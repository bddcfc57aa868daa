import type { EventBody, EventOf, Wording } from '@/domain';
import type { LiveFeed } from './liveFeed';
import { codeTable, instantOf, tidy } from './values';

export type StatusChange = EventBody<EventOf<'status'>>;

// `abstractGameState` is no guide: it calls a postponed game final and a warm-up live.
const statusOfCode = codeTable<StatusChange['status']>({
    S: 'scheduled',
    P: 'scheduled',
    I: 'live',
    M: 'live', // A manager's challenge
    N: 'live', // An umpires' review
    T: 'suspended',
    U: 'suspended',
    O: 'final',
    F: 'final',
    Q: 'final', // Forfeits
    R: 'final',
    D: 'postponed',
    C: 'cancelled',
});

const reasonInJapanese = codeTable({
    'air quality': '大気汚染',
    ceremony: 'セレモニー',
    cold: '低温',
    'covid-19': '新型コロナウイルス',
    darkness: '日没',
    emergency: '緊急事態',
    fog: '濃霧',
    'inclement weather': '悪天候',
    lightning: '雷',
    mercy: '点差',
    power: '停電',
    rain: '降雨',
    snow: '降雪',
    venue: '球場の事情',
    'wet grounds': 'グラウンド不良',
    wind: '強風',
});

const stateInJapanese = codeTable({
    Cancelled: '中止',
    'Completed Early': 'コールドゲーム',
    Delayed: '中断',
    'Delayed Start': '試合開始遅延',
    Forfeit: '没収試合',
    Postponed: '中止',
    Suspended: 'サスペンデッドゲーム',
});

/** Words a state such as "Delayed: Rain". One that is no stoppage has no wording. */
function stoppageOf(state: string): Wording | undefined {
    const [name, reason] = state.split(': ');
    const what = stateInJapanese(name);
    const why = reasonInJapanese(reason?.toLowerCase());
    return what ? { en: tidy(state), ja: why ? `${why}のため${what}` : what } : undefined;
}

export const isFinished = (feed: LiveFeed): boolean => statusOfCode(feed.gameData.status.codedGameState) === 'final';
export const resumptionOf = (feed: LiveFeed): string | undefined => instantOf(feed.gameData.datetime.resumeDateTime);

/** How the game stands now; undefined for an unknown code. */
export function currentStatus(feed: LiveFeed): StatusChange | undefined {
    const { codedGameState, detailedState, reason } = feed.gameData.status;
    const status = statusOfCode(codedGameState);
    if (!status) return undefined;
    const state = detailedState ?? '';
    const note = stoppageOf(reason && !state.includes(':') ? `${state}: ${reason}` : state);
    if (status === 'suspended') return { kind: 'status', status, note, resumesAt: resumptionOf(feed) };
    return { kind: 'status', status: status === 'live' && state.startsWith('Delayed') ? 'suspended' : status, note };
}

/** What a "Status Change - …" advisory among the plays says. How the game ends is left to `currentStatus`. */
export function announcedStatus(state: string, feed: LiveFeed): EventBody | undefined {
    const note = stoppageOf(state);
    if (state === 'In Progress') return { kind: 'status', status: 'live' };
    if (state.startsWith('Delayed Start')) return { kind: 'note', topic: 'stoppage', text: note };
    if (state.startsWith('Delayed')) return { kind: 'status', status: 'suspended', note };
    return state.startsWith('Suspended') ? { kind: 'status', status: 'suspended', note, resumesAt: resumptionOf(feed) } : undefined;
}
