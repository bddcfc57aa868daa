import {
    recordsOf,
    scoreGame,
    SIDES,
    STAT_ROLES,
    type CountName,
    type Counts,
    type GameUpdate,
    type HeadedRecord,
    type StatRole,
} from '@/domain';
import type { Difference, Verifier } from '../source';
import { readFile } from './files';

// The plays mark no earned runs. Any other count that either side leaves unknown is skipped.
const COMPARED: Record<StatRole, CountName[]> = {
    batting: ['pa', 'ab', 'r', 'h', 'doubles', 'triples', 'hr', 'rbi', 'bb', 'so', 'hbp', 'sh', 'sf', 'sb', 'e'],
    pitching: ['outs', 'bf', 'pitches', 'h', 'hr', 'bb', 'so', 'hbp', 'r'],
};

/** Compares what the plays alone give with the schedules' scores and the box lines, from whichever files hold them. */
export function createVerifier(): Verifier {
    const updates: GameUpdate[][] = [];
    return {
        add(file) {
            updates.push(readFile(file).games);
        },
        finish() {
            // The newest last, so that files give the same result in any order, as they do on the server.
            const records = recordsOf(updates.flat().sort((a, b) => (a.version ?? 0) - (b.version ?? 0)));
            const played = records.filter(({ events }) => events);
            const compared = played.map(compare).filter((totals) => totals.length > 0);
            const totals = compared.flat();
            return {
                games: compared.length,
                checks: totals.length,
                differences: totals.filter(({ engine, official }) => engine !== official),
                remarks: remarksOn(played.length, compared.length),
            };
        },
    };
}

function remarksOn(played: number, compared: number): string[] {
    if (played === 0) return ['there is nothing to compare, since these files hold no pitch-by-pitch rows'];
    if (compared === played) return [];
    return [
        `there is nothing to compare for ${played - compared} of ${played} pitch-by-pitch games: add their schedule and box lines`,
    ];
}

function compare({ report, box, ...plays }: HeadedRecord): Difference[] {
    if (report?.status === 'cancelled') return [];
    const scored = scoreGame(plays);
    const gameId = plays.id;
    const scores = SIDES.flatMap((side) =>
        report?.score ? { gameId, subject: `${side} score`, engine: scored.game[`${side}Score`], official: report.score[side] } : []
    );
    const lines = (box?.lines ?? []).flatMap((line) =>
        STAT_ROLES.flatMap((role) => {
            const name = box?.players.find(({ id }) => id === line.playerId)?.name;
            const own: Counts | undefined = scored[role].find(({ playerId }) => playerId === line.playerId)?.values;
            return COMPARED[role].flatMap((count) => {
                // The box gives a line of zeros to a man who never came up.
                const [engine, official] = [own ? own[count] : 0, (line[role] as Counts | undefined)?.[count]];
                const subject = `${name} (${line.playerId}) ${role} ${count}`;
                return engine === undefined || official === undefined ? [] : { gameId, subject, engine, official };
            });
        })
    );
    return [...scores, ...lines];
}
