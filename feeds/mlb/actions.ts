import { BASES, battingSide, otherSide, SIDES, slotHeldBy } from '@/domain';
import type { EventBody, EventOf, GameState, Side, Wording } from '@/domain';
import type { GameLog } from './gameLog';
import type { LiveFeed, PlayEvent } from './liveFeed';
import { appearedFor } from './players';
import { baseHeldBy } from './repairs';
import { runningPlayOf } from './results';
import { announcedStatus } from './status';
import { codeTable, idOf, idOrNull, oneOf, positionOf, slotOf, tidy } from './values';

type Note = EventBody<EventOf<'note'>>;

const STATUS_CHANGE = 'Status Change - ';
const SUBSTITUTION = /^((pitching|offensive|defensive)_substitution|defensive_switch)$/;
const UNTOLD = ['batter_timeout', 'batter_turn', 'at_bat_start', 'no_pitch', 'pitcher_step_off', 'pitcher_switch'];

const topicOf = codeTable<Note['topic']>({
    mound_visit: 'mound_visit',
    injury: 'injury',
    ejection: 'ejection',
    umpire_substitution: 'other',
});

const delayOf = codeTable<Wording>({
    'Injury Delay.': { en: 'Injury delay', ja: '治療のため中断' },
    'On-field Delay.': { en: 'On-field delay', ja: 'グラウンド上の事情で中断' },
});

/** His own side. A man who plays for both comes in for the side that the kind of change belongs to. */
function sideOf(state: GameState, { details }: PlayEvent, playerId: string, feed: LiveFeed): Side {
    const batting = battingSide(state.half);
    const isOnBoth = SIDES.every((side) => appearedFor(feed, side).some(({ person }) => idOf(person) === playerId));
    const own = SIDES.find((side) => !isOnBoth && state.header[side].id === state.players.get(playerId)?.teamId);
    return own ?? (details.eventType === 'offensive_substitution' ? batting : otherSide(batting));
}

function substitutionOf(
    state: GameState,
    event: PlayEvent,
    playerId: string,
    side: Side
): EventBody<EventOf<'substitution'>> | undefined {
    const { eventType } = event.details;
    const team = state.teams[side];
    const position = eventType === 'pitching_substitution' ? 'P' : positionOf(event.position);
    const replacedId = idOrNull(event.replacedPlayer);
    const slot =
        slotHeldBy(team, playerId) ?? slotOf(event.battingOrder) ?? (position === 'P' ? undefined : slotHeldBy(team, replacedId));
    const entry = { kind: 'substitution', side, playerId, slot } as const;

    if (position === 'P')
        return team.pitcherId === playerId && slot === slotHeldBy(team, playerId) ? undefined : { ...entry, role: 'pitcher' };
    if (position === 'PR') {
        const outgoingId = replacedId ?? team.order[(slot ?? 0) - 1]?.playerId ?? null;
        return { ...entry, role: 'pinch_runner', base: baseHeldBy(state, outgoingId) ?? oneOf(BASES, event.base) };
    }
    if (position === 'PH' || eventType === 'offensive_substitution') return { ...entry, role: 'pinch_hitter' };
    // A two-way starter who is relieved "moves" to designated hitter, where he has been all along.
    const isThere = team.order.some((stint) => stint.playerId === playerId && stint.positions.at(-1) === position);
    return isThere ? undefined : { ...entry, role: 'fielder', position };
}

function advisoryOf(description: string, feed: LiveFeed): EventBody | undefined {
    if (description.startsWith(STATUS_CHANGE)) return announcedStatus(description.slice(STATUS_CHANGE.length), feed);
    if (/mound/i.test(description)) return { kind: 'note', topic: 'mound_visit' };
    const delay = delayOf(description);
    if (delay) return { kind: 'note', topic: 'stoppage', text: delay };
    return description ? { kind: 'note', topic: 'other', text: { en: description } } : undefined;
}

/** What an action that is no play adds to the log: a substitution, a placed runner, a stoppage or a note. */
export function actionOf(log: GameLog, event: PlayEvent, feed: LiveFeed): EventBody | undefined {
    const { eventType } = event.details;
    const description = tidy(event.details.description, 500) ?? '';
    if (!eventType || UNTOLD.includes(eventType) || runningPlayOf(eventType)) return undefined;
    if (eventType === 'game_advisory') return advisoryOf(description, feed);
    if (event.player && SUBSTITUTION.test(eventType)) {
        const playerId = idOf(event.player);
        return substitutionOf(log.state, event, playerId, sideOf(log.state, event, playerId, feed));
    }
    if (event.player && eventType === 'runner_placed') {
        return { kind: 'placed_runner', playerId: idOf(event.player), base: oneOf(BASES, event.base) ?? 2 };
    }

    const topic = topicOf(eventType);
    if (!topic) log.reportUnknown(`action "${eventType}"`);
    if (topic === 'mound_visit') return { kind: 'note', topic };
    const playerId = log.state.players.get(idOrNull(event.player) ?? '')?.id;
    return { kind: 'note', topic: topic ?? 'other', text: description ? { en: description } : undefined, playerId };
}

export function reviewOf(state: GameState, review: PlayEvent['reviewDetails']): Note | undefined {
    if (!review || review.inProgress) return undefined;
    const playerId = state.players.get(idOrNull(review.player) ?? '')?.id;
    return { kind: 'note', topic: 'review', overturned: review.isOverturned ?? undefined, playerId };
}
