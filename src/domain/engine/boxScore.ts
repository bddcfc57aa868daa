import { decisionCountsOf } from '../counts';
import { battingSide, isCalledOff, isUpcoming } from '../games';
import type { LineupEntry, ScoredGame } from '../schemas/document.schema';
import type { Box } from '../schemas/feed.schema';
import { SIDES, type Counts, type Position, type Side, type StatRole } from '../vocabulary';
import { pitchersOf } from './lines';
import { newStint, type GameState, type Stint } from './state';
import type { Verdict } from './verdict';

export type OfficialLine = Box['lines'][number] & { side: Side };
type PlayerLines = ScoredGame[StatRole];

/** The official lines that are in force: at the final, or at any time in a game with no plays. */
export function officialLines(state: GameState, verdict: Verdict, box: Box | undefined): OfficialLine[] {
    if (isCalledOff(verdict) || isUpcoming(verdict) || (verdict.status !== 'final' && state.plays > 0)) return [];
    return (box?.lines ?? []).flatMap((line) => {
        const side = line.side ?? SIDES.find((each) => state.header[each].id === state.players.get(line.playerId)?.teamId);
        return side ? [{ ...line, side }] : [];
    });
}

function withDecisions(playerId: string, line: Counts, { status, score, decisions }: Verdict): Counts {
    if (status !== 'final') return line;
    const { w: _w, l: _l, sv: _sv, hld: _hld, ...values } = line;
    if (!decisions) return values;
    return { ...values, ...decisionCountsOf(decisions, playerId, score?.away === score?.home) };
}

/** The engine's own count of what the feed has left to judgment. A run that a checkpoint skipped counts as earned. */
function withProvisional(state: GameState, role: StatRole, line: PlayerLines[number]): PlayerLines[number] {
    const { playerId, side } = line;
    const { rbi, er, r }: Counts = line.values;
    if (role === 'pitching') {
        if (er !== undefined) return line;
        const runs = state.runs.filter(({ pitcherId }) => pitcherId === playerId);
        const unearned = runs.filter(({ isEarned }) => !isEarned).length;
        return { ...line, provisional: { er: Math.max((r ?? runs.length) - unearned, 0) } };
    }
    if (rbi !== undefined) return line;
    const plays = state.log.flatMap((entry) =>
        entry.kind === 'result' && entry.batterId === playerId && battingSide(entry.half) === side ? entry : []
    );
    return { ...line, provisional: { rbi: plays.reduce((total, play) => total + (play.rbi ?? 0), 0) } };
}

export function playerLines(state: GameState, verdict: Verdict, official: OfficialLine[], role: StatRole): PlayerLines {
    const hasOwnLines =
        !isCalledOff(verdict) && (state.plays > 0 || (state.hasStarted && verdict.status !== 'final' && !verdict.isLogShort));
    return SIDES.flatMap((side) => {
        const team = state.teams[side];
        const own = role === 'batting' ? team.batting : pitchersOf(team, verdict.status === 'final');
        const lines = new Map(hasOwnLines ? own : []);
        for (const line of official) {
            if (line.side === side && line[role]) lines.set(line.playerId, { g: 1, ...lines.get(line.playerId), ...line[role] });
        }
        return [...lines].map(([playerId, counts]) => {
            const line = { playerId, side, values: role === 'pitching' ? withDecisions(playerId, counts, verdict) : counts };
            const hasEveryPlay = own.has(playerId) && hasOwnLines && !verdict.isLogShort;
            return hasEveryPlay ? withProvisional(state, role, line) : line;
        });
    });
}

function stintOf({ playerId, slot, position, laterPositions = [], pitching, isStarter }: OfficialLine): Stint {
    const known: Position | undefined = position ?? (pitching && 'P');
    return newStint(playerId, slot, known ? [known, ...laterPositions] : [], isStarter);
}

export function lineupOf(state: GameState, official: OfficialLine[]): LineupEntry[] {
    return SIDES.flatMap((side) => {
        const team = state.teams[side];
        const isLogged = (playerId: string): boolean => team.stints.some((stint) => stint.playerId === playerId);
        const stints = [...team.stints, ...official.filter((line) => line.side === side && !isLogged(line.playerId)).map(stintOf)];
        const entryOf = ({ playerId, slot: order, positions, isStarter, leftAt }: Stint): LineupEntry => {
            const isBattery = positions.includes('P') || positions.includes('C');
            const [position, standing] = [positions.at(-1) ?? '', leftAt === null ? 'playing' : 'replaced'] as const;
            return { gameId: state.gameId, side, playerId, order, position, positions, isBattery, isStarter, state: standing };
        };
        const unused = team.bench
            .filter((id) => !stints.some(({ playerId }) => playerId === id))
            .map((id): LineupEntry => ({
                ...entryOf(newStint(id)),
                position: state.players.get(id)?.position ?? '',
                state: 'bench',
            }));
        return [...stints.sort((a, b) => (a.slot ?? 10) - (b.slot ?? 10)).map(entryOf), ...unused];
    });
}
