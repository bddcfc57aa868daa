import { isCalledOff } from '../games';
import type { JapanesePlayer, ScoredGame } from '../schemas/document.schema';
import { SIDES, type CountName, type Counts } from '../vocabulary';

// Pitch counts are left out, or every pitch would send an update to everyone on the list.
const BATTING: CountName[] = ['pa', 'ab', 'h', 'hr', 'rbi', 'bb', 'sb'];
const PITCHING: CountName[] = ['outs', 'h', 'r', 'so', 'bb'];

const only = (names: CountName[], counts: Counts = {}): Counts =>
    Object.fromEntries(names.flatMap((name) => (counts[name] === undefined ? [] : [[name, counts[name]]])));

/** Those who have played in a game, or are announced to start it. */
export function japanesePlayersOf({ game, players, lineup, batting, pitching }: ScoredGame): JapanesePlayer[] {
    if (isCalledOff(game)) return [];
    return players.flatMap(({ id, isJapanese }) =>
        SIDES.flatMap((side) => {
            if (!isJapanese) return [];
            const isHis = (entry: { playerId: string; side: string }): boolean => entry.playerId === id && entry.side === side;
            const [atBat, onMound] = [batting.find(isHis), pitching.find(isHis)];
            const bats = atBat ?? lineup.some((entry) => isHis(entry) && entry.order !== null);
            const pitches = onMound ?? game.probableStarters[side] === id;
            if (!bats && !pitches) return [];
            return {
                playerId: id,
                side,
                ...(bats && { batting: only(BATTING, atBat?.values) }),
                ...(pitches && { pitching: only(PITCHING, onMound?.values) }),
            };
        })
    );
}
