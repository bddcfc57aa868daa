import { CLUBS, type GameRecord, type StatLine } from '@/domain';
import { scorebook, type Scorebook, type ScorebookOptions } from '@/domain/testing';
import { startTestServer, type TestServer } from '../../testing';

export const [GIANTS, SWALLOWS, BAYSTARS, DRAGONS, TIGERS] = CLUBS;
export const LEAD_OFF = 'npb-5-b1';

/** A fresh server for each test. */
export function serverPerTest(): {
    current: TestServer;
    line(gameId: string, query: string, playerId?: string, key?: string): Promise<StatLine | undefined>;
} {
    const handle = {
        current: undefined as unknown as TestServer,
        async line(gameId: string, query: string, playerId = LEAD_OFF, key = 'batting') {
            const lines = await handle.current.get<StatLine[]>(`/games/${gameId}/stats?scope=${query}`);
            return lines.find((line) => line.playerId === playerId && line.key === key);
        },
    };
    beforeEach(async () => {
        handle.current = await startTestServer();
    });
    afterEach(() => handle.current.close());
    return handle;
}

export const onDay = (day: string, options: ScorebookOptions = {}): Scorebook =>
    scorebook({ id: day, date: `2027-${day}`, ...options });

/** The Tigers' lead-off man hits a home run and goes 1 for 4, and they win 1-0. */
export const won = (day: string, options?: ScorebookOptions): GameRecord => onDay(day, options).homeRuns(1).finish().record();

export function scoreOnly(day: string, away: number, home: number, options?: ScorebookOptions): GameRecord {
    const { id, header } = onDay(day, options);
    return { id, header, report: { status: 'final', score: { away, home } } };
}

type Totals = Record<string, [w: number, l: number, sv: number]>;

/** A 2-1 win for the visitor, known from its box score. Pitchers are given in turn, with their running totals. */
export function boxOnly(day: string, away: Totals, home: Totals, options?: ScorebookOptions): GameRecord {
    const book = onDay(day, options);
    const pitchers = (['away', 'home'] as const).flatMap((side) =>
        Object.entries({ away, home }[side]).map(([who, [w, l, sv]]) => ({
            playerId: book.player(side, who),
            pitching: { outs: 9, bf: 10, er: 1 },
            runningTotals: { w, l, sv },
        }))
    );
    const leadOff = { playerId: book.player('away', 'b1'), slot: 1, batting: { pa: 4, ab: 4, h: 2 } };
    return { ...scoreOnly(day, 2, 1, options), box: { players: book.players, lines: [leadOff, ...pitchers] } };
}
