import type { EventOf } from '../schemas/event.schema';
import type { PlateAppearance } from '../schemas/play.schema';
import type { PitchResult } from '../vocabulary';
import { awaitsResult, batSideAgainst, currentAppearance, situationNow } from './appearances';
import { demand, demandPlayable } from './checks';
import { credit, pitchingLine } from './lines';
import { MISCOUNT } from './resultChecks';
import { defense, placeOf, type GameState, type OpenAppearance } from './state';
import { beginPlay } from './status';

const STRIKE_KINDS: Partial<Record<PitchResult, PlateAppearance['strikeThree']>> = {
    called_strike: 'called',
    swinging_strike: 'swinging',
    foul: 'bunt',
};

type Count = Pick<GameState, 'balls' | 'strikes'>;

const isBall = (result: PitchResult): boolean => result === 'ball' || result === 'hbp';

export function countAfter({ balls, strikes }: Count, result: PitchResult, isBunt = false): Count {
    if (isBall(result)) return { balls: balls + 1, strikes };
    const isHarmlessFoul = result === 'foul' && strikes === 2 && !isBunt;
    return { balls, strikes: result === 'in_play' || isHarmlessFoul ? strikes : strikes + 1 };
}

function facePitcher(state: GameState, event: EventOf<'pitch' | 'call'>): OpenAppearance {
    demandPlayable(state);
    const wayOut = state.appearance?.isDecided ? '' : `. ${MISCOUNT} the \`balls\` and \`strikes\` that he had`;
    demand(!awaitsResult(state), 'result_due', `the plate appearance is decided, and its result must come first${wayOut}`);
    beginPlay(state, event);
    const appearance = currentAppearance(state);
    appearance.record.before = situationNow(state);
    return appearance;
}

export function applyPitch(state: GameState, event: EventOf<'pitch'>): void {
    const { result } = event;
    const appearance = facePitcher(state, event);
    const { record } = appearance;
    record.pitchHand = event.pitchHand ?? record.pitchHand;
    record.batSide = event.batSide ?? record.batSide ?? batSideAgainst(state, record.batterId, record.pitchHand);
    if (state.pitches.length === 0) state.firstPitchAt = event.at ?? null;

    Object.assign(state, countAfter(state, result, event.bunt));
    if (state.strikes === 3) appearance.strikeThree = STRIKE_KINDS[result];
    appearance.isDecided = result === 'in_play' || result === 'hbp';
    appearance.pitchCount += 1;

    const line = pitchingLine(defense(state));
    credit(line, 'pitches');
    if (!isBall(result)) credit(line, 'strikes');

    // In this order a game's document compresses about 1 kB smaller.
    state.pitches.push({
        id: event.id,
        balls: state.balls,
        seq: appearance.pitchCount,
        strikes: state.strikes,
        number: line.pitches ?? 0,
        speedKmh: event.speedKmh == null ? null : Math.round(event.speedKmh),
        pitchType: event.pitchType ?? null,
        zoneX: event.zoneX ?? null,
        zoneY: event.zoneY ?? null,
        result,
        ...(event.tracking && { tracking: event.tracking }),
        paId: record.id,
        pitcherId: record.pitcherId,
    });
}

export function applyCall(state: GameState, event: EventOf<'call'>): void {
    const { call, reason } = event;
    const appearance = facePitcher(state, event);
    if (call === 'ball') state.balls += 1;
    else state.strikes += 1;
    if (state.strikes === 3) appearance.strikeThree = 'no_pitch';
    state.log.push({ ...placeOf(state, event.id), kind: 'call', call, reason, balls: state.balls, strikes: state.strikes });
}
