import { useMemo } from 'react';
import type { LogEntry, Outcome, Player } from '@/domain';
import { names, t } from '@/locales';
import { describeEntry, describeOutcome, type Telling } from '@/locales/playText';

export interface PlayText {
    /** "Wada singles to right. Fujii scores." */
    describeEntry: (entry: LogEntry, telling?: Telling) => string;
    /** "Single to right" */
    describeOutcome: (outcome: Outcome) => string;
}

/** Words plays in the fan's language, given any list that holds the players whom they name. */
export function usePlayText(players: readonly Player[]): PlayText {
    return useMemo(() => {
        const nameOf = (playerId: string): string => names.player(players.find(({ id }) => id === playerId));
        return {
            describeEntry: (entry, telling) => describeEntry({ t, nameOf, wording: names.wording }, entry, telling),
            describeOutcome: (outcome) => describeOutcome(t, outcome),
        };
    }, [players]);
}
