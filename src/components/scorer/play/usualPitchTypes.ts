import { defense, type GameState, type PitchType } from '@/domain';

const IN_JAPAN: PitchType[] = ['fastball', 'slider', 'forkball', 'curve', 'changeup'];
const IN_MLB: PitchType[] = ['fastball', 'slider', 'sinker', 'changeup', 'curve'];

/** The five keys for the man on the mound. A type that he has thrown takes the place of one that he has not, and no other moves. */
export function usualPitchTypes(state: GameState): PitchType[] {
    const { pitcherId } = defense(state);
    const thrown = new Set(state.pitches.flatMap((pitch) => (pitch.pitcherId === pitcherId && pitch.pitchType) || []));
    const keys = [...(state.header.genre === 'mlb' ? IN_MLB : IN_JAPAN)];
    const used = new Set<PitchType>();
    for (const type of thrown) {
        const place = keys.includes(type) ? -1 : keys.findLastIndex((key) => !used.has(key));
        if (place !== -1) keys[place] = type;
        used.add(type);
    }
    return keys;
}
