import { fieldersDuring, type Fielders, type Game, type PlateAppearance, type Runners, type ScoredGame } from '@/domain';

/** The plate appearance on show, which every panel of the Live tab describes. */
export interface ShownAtBat {
    plateAppearance: PlateAppearance;
    /** `ended` lasts until the next one's first pitch; `earlier` is one that the fan picked. */
    stage: 'atBat' | 'ended' | 'earlier';
}

const isSameHalf = (a: Pick<Game, 'inning' | 'half'>, b: PlateAppearance): boolean => a.inning === b.inning && a.half === b.half;

function hasBegun({ pitches, log }: ScoredGame, { id, result }: PlateAppearance): boolean {
    return result !== null || pitches.at(-1)?.paId === id || log.some(({ kind, paId }) => kind === 'call' && paId === id);
}

/** A half's first batter, who has no plate appearance on record until something happens to him. */
function leadOff({ game, players, plateAppearances }: ScoredGame): PlateAppearance | undefined {
    const { matchup, inning, half, outs, runners } = game;
    if (!matchup || !inning || !half) return undefined;
    const pitchHand = players.find(({ id }) => id === matchup.pitcherId)?.throws ?? null;
    const blank = { id: '', gameId: game.id, seq: plateAppearances.length + 1, result: null, rbi: null, after: null };
    return { ...matchup, ...blank, inning, half, pitchHand, before: { outs, runners } };
}

/** The last one to have begun, unless a new half is under way without a pitch, as when a tie-break runner is placed. */
function latestAtBat(scored: ScoredGame): PlateAppearance | undefined {
    const { plateAppearances, game } = scored;
    const begun = plateAppearances.findLast((appearance) => hasBegun(scored, appearance));
    if (begun && (!game.matchup || game.isBetweenHalves || isSameHalf(game, begun))) return begun;
    return plateAppearances.find(({ result }) => result === null) ?? leadOff(scored);
}

export function shownAtBatOf(scored: ScoredGame, picked?: PlateAppearance): ShownAtBat | null {
    if (picked?.result) return { plateAppearance: picked, stage: 'earlier' };
    const latest = latestAtBat(scored);
    if (!latest) return null;
    return { plateAppearance: latest, stage: latest.result === null && scored.game.matchup ? 'atBat' : 'ended' };
}

/** The pitcher's running count when the plate appearance ended, or now. */
export function pitchCountAt({ game, pitches, plateAppearances }: ScoredGame, { plateAppearance, stage }: ShownAtBat): number {
    if (stage === 'atBat' && game.matchup) return game.matchup.pitchCount;
    const later = new Set(plateAppearances.filter(({ seq }) => seq > plateAppearance.seq).map(({ id }) => id));
    return pitches.findLast(({ pitcherId, paId }) => pitcherId === plateAppearance.pitcherId && !later.has(paId))?.number ?? 0;
}

export interface FieldScene {
    fielders: Fielders;
    runners: Runners;
    /** The half-inning's latest plate appearance, up to the one on show, that put a ball in play. */
    lastBall?: PlateAppearance;
}

export function fieldSceneOf(scored: ScoredGame, { plateAppearance, stage }: ShownAtBat): FieldScene {
    const { game, plateAppearances } = scored;
    // Once the sides have changed, the field is the new half's.
    const isNow = stage !== 'earlier' && game.matchup;
    const lastBall = plateAppearances.findLast(
        (each) => each.ball && each.seq <= plateAppearance.seq && isSameHalf(isNow ? game : plateAppearance, each)
    );
    if (isNow) return { fielders: scored.fielders, runners: game.runners, lastBall };
    return {
        fielders: fieldersDuring(scored, plateAppearance),
        runners: (plateAppearance.after ?? plateAppearance.before).runners,
        lastBall,
    };
}

export interface ShownAtBatProps {
    scored: ScoredGame;
    shownAtBat: ShownAtBat;
}
