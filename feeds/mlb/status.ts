import type { EventBody, EventOf, Wording } from '@/domain';
import type { FeedStatus, LiveFeed } from './liveFeed';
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

const reasonOf = codeTable<Required<Wording>>({
    'air quality': { en: 'poor air', ja: '大気汚染' },
    ceremony: { en: 'a ceremony', ja: 'セレモニー' },
    cold: { en: 'cold', ja: '低温' },
    'covid-19': { en: 'COVID-19', ja: '新型コロナウイルス' },
    darkness: { en: 'darkness', ja: '日没' },
    emergency: { en: 'an emergency', ja: '緊急事態' },
    fog: { en: 'fog', ja: '濃霧' },
    'inclement weather': { en: 'bad weather', ja: '悪天候' },
    lightning: { en: 'lightning', ja: '雷' },
    mercy: { en: 'the mercy rule', ja: '点差' },
    power: { en: 'a power failure', ja: '停電' },
    rain: { en: 'rain', ja: '降雨' },
    snow: { en: 'snow', ja: '降雪' },
    venue: { en: 'a problem at the park', ja: '球場の事情' },
    'wet grounds': { en: 'wet grounds', ja: 'グラウンド不良' },
    wind: { en: 'wind', ja: '強風' },
});

const stoppageNamed = codeTable<Required<Wording>>({
    Cancelled: { en: 'Cancelled', ja: '中止' },
    'Completed Early': { en: 'Ended early', ja: 'コールドゲーム' },
    Delayed: { en: 'Delayed', ja: '中断' },
    'Delayed Start': { en: 'Start delayed', ja: '試合開始遅延' },
    Forfeit: { en: 'Forfeited', ja: '没収試合' },
    Postponed: { en: 'Postponed', ja: '中止' },
    Suspended: { en: 'Suspended', ja: 'サスペンデッドゲーム' },
});

/** Words a state such as "Delayed: Rain" as a whole phrase. One that is no stoppage has no wording. */
function stoppageOf(state: string): Wording | undefined {
    const [name, reason] = state.split(': ');
    const what = stoppageNamed(name);
    if (!what || !reason) return what;
    const why = reasonOf(reason.toLowerCase());
    return why
        ? { en: `${what.en} by ${why.en}`, ja: `${why.ja}のため${what.ja}` }
        : { ...what, en: tidy(`${what.en} (${reason})`) };
}

export const isFinished = (status: FeedStatus): boolean => statusOfCode(status.codedGameState) === 'final';
export const isSettled = (status: FeedStatus): boolean =>
    ['final', 'postponed', 'cancelled'].includes(statusOfCode(status.codedGameState) ?? '');
export const resumptionOf = (feed: LiveFeed): string | undefined => instantOf(feed.gameData.datetime.resumeDateTime);

/** How the game stands now; undefined for an unknown code. */
export function currentStatus({
    codedGameState,
    detailedState,
    reason,
}: FeedStatus): Pick<StatusChange, 'status' | 'note'> | undefined {
    const status = statusOfCode(codedGameState);
    if (!status) return undefined;
    const state = detailedState ?? '';
    const isDelayed = state.startsWith('Delayed');
    const isWaitingToStart = state.startsWith('Delayed Start') || (isDelayed && status === 'scheduled');
    const [name, why = reason] = state.split(': ');
    const note = stoppageOf(`${isWaitingToStart ? 'Delayed Start' : name}: ${why ?? ''}`);
    if (isWaitingToStart) return { status: 'scheduled', note };
    return { status: isDelayed && status === 'live' ? 'suspended' : status, note };
}

/** What a "Status Change - …" advisory among the plays says. How the game ends is left to `currentStatus`. */
export function announcedStatus(state: string, feed: LiveFeed): EventBody | undefined {
    const note = stoppageOf(state);
    if (state === 'In Progress') return { kind: 'status', status: 'live' };
    if (state.startsWith('Delayed Start')) return { kind: 'note', topic: 'stoppage', text: note };
    if (state.startsWith('Delayed')) return { kind: 'status', status: 'suspended', note };
    return state.startsWith('Suspended') ? { kind: 'status', status: 'suspended', note, resumesAt: resumptionOf(feed) } : undefined;
}
