import {
    fieldersDuring,
    type EntryOf,
    type Fielders,
    type Game,
    type PlateAppearance,
    type Runners,
    type ScoredGame,
} from '@/domain';

/** The plate appearance on show, which every panel of the Live tab describes. */
export interface ShownAtBat {
    plateAppearance: PlateAppearance;
    /** `ended` lasts until the next one's first pitch; `earlier` is one that the fan picked from the log. */
    stage: 'atBat' | 'ended' | 'earlier';
}

const isSameHalf = (a: Pick<Game, 'inning' | 'half'>, b: PlateAppearance): boolean => a.inning === b.inning && a.half === b.half;

function hasBegun({ pitches, log }: ScoredGame, { id, result }: PlateAppearance): boolean {
    return result !== null || pitches.at(-1)?.paId === id || log.some(({ kind, paId }) => kind === 'call' && paId === id);
}

/** The game's first batter, who has no plate appearance on record until something happens to him. */
function leadOff({ game, players }: ScoredGame): PlateAppearance | undefined {
    const { matchup, inning, half, outs, runners } = game;
    if (!matchup || !inning || !half) return undefined;
    const pitchHand = players.find(({ id }) => id === matchup.pitcherId)?.throws ?? null;
    const blank = { id: '', gameId: game.id, seq: 0, result: null, rbi: null, after: null };
    return { ...matchup, ...blank, inning, half, pitchHand, before: { outs, runners } };
}

export function shownAtBatOf(scored: ScoredGame, pickedId?: string): ShownAtBat | null {
    const { plateAppearances, game } = scored;
    const [last, beforeLast] = [plateAppearances.at(-1), plateAppearances.at(-2)];
    const latest = last && !hasBegun(scored, last) ? (beforeLast ?? last) : (last ?? leadOff(scored));
    const picked = plateAppearances.find(({ id }) => id === pickedId);
    if (picked && picked !== latest) return { plateAppearance: picked, stage: 'earlier' };
    if (!latest) return null;
    return { plateAppearance: latest, stage: latest.result === null && game.matchup ? 'atBat' : 'ended' };
}

/** The play that ended it: its result, or the out on the bases that cut it short. */
export function closingPlay({ log }: ScoredGame, { id, result }: PlateAppearance): EntryOf<'result' | 'running'> | undefined {
    if (result === null) return undefined;
    return log.filter((entry) => entry.kind === 'result' || entry.kind === 'running').findLast(({ paId }) => paId === id);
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
    const lastBall = plateAppearances.findLast(
        (each) => each.ball && each.seq <= plateAppearance.seq && isSameHalf(each, plateAppearance)
    );
    if (stage !== 'earlier' && game.matchup && isSameHalf(game, plateAppearance)) {
        return { fielders: scored.fielders, runners: game.runners, lastBall };
    }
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
