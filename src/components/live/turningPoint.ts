import { battingSide, otherSide, type LogEntry, type ScoredGame } from '@/domain';
import { scoreAfter } from './logSections';

export type TurningPoint = 'none' | 'firstRun' | 'tie' | 'goAhead' | 'comeback' | 'walkOff';

/** The play that won the game in the home team's last half, if one did. */
export const walkOffIdOf = ({ game, log }: ScoredGame): string | undefined =>
    game.ending === 'walk_off' ? log.findLast(scoreAfter)?.id : undefined;

/** What a play's runs did to the lead, which a broadcaster calls out before anything else. */
export function turningPointOf(entry: LogEntry, walkOffId: string | undefined): TurningPoint {
    if ((entry.kind !== 'result' && entry.kind !== 'running') || !entry.score) return 'none';
    if (entry.id === walkOffId) return 'walkOff';
    const side = battingSide(entry.half);
    const [own, theirs] = [entry.score[side], entry.score[otherSide(side)]];
    const before = own - entry.moves.filter(({ to }) => to === 4).length;
    if (own < theirs || before > theirs) return 'none';
    if (own === theirs) return 'tie';
    if (before < theirs) return 'comeback';
    return theirs === 0 ? 'firstRun' : 'goAhead';
}
