import type { GameState } from '@/domain';
import type { Entry, ScoredEntry } from '@/domain/scoring';
import { names, t } from '@/locales';
import { describeEntry, describeOutcome } from '@/locales/playText';
import { say } from '@/locales/scorerText';
import { nameIn, pitchDetailsText } from './wording';

/** An entry by its kind alone, for one that the engine has refused and so cannot tell. */
export function bareEntryText(state: GameState, { events }: Entry): string {
    const event = events.at(-1);
    if (event?.kind === 'pitch') return t(`pitches.result.${event.result}`);
    if (event?.kind === 'result') return describeOutcome(t, event);
    if (event?.kind === 'running') return say(`running.${event.play}`);
    if (event?.kind === 'call') return say(`other.${event.call}`);
    if (event?.kind === 'substitution') return `${say(`role.${event.role}`)} · ${nameIn(state, event.playerId)}`;
    if (event?.kind === 'placed_runner') return say('due.tieBreak');
    if (event?.kind === 'status') return t(`plays.status.${event.status}`);
    if (event?.kind === 'note') return t(`plays.note.${event.topic}`);
    if (event?.kind === 'lineup') return say('menu.lineups');
    return say(event?.kind === 'decisions' ? 'decisions.title' : 'log.situation');
}

/** An entry as fans read it, with what only the scorer needs: the count after a pitch, and any unearned runs. */
export function entryText(state: GameState, entry: ScoredEntry): string {
    const { events, told, after } = entry;
    const last = events.at(-1);
    if (last?.kind === 'pitch') {
        return [bareEntryText(state, entry), ...pitchDetailsText(last), `${after.balls}-${after.strikes}`].join(' · ');
    }
    if (last?.kind === 'status' && last.note) return `${bareEntryText(state, entry)} · ${names.wording(last.note)}`;
    if (told.length === 0 || last?.kind === 'checkpoint') return bareEntryText(state, entry);
    const voice = { t, nameOf: (playerId: string) => nameIn(state, playerId), wording: names.wording };
    const text = told.map((each) => describeEntry(voice, each)).join(' · ');
    const unearned = state.runs.filter(({ eventId, isEarned }) => eventId === last?.id && isEarned === false).length;
    return unearned > 0 ? `${text} (${say('log.unearned', { count: unearned })})` : text;
}
