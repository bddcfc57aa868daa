import type { BySide, Side } from '@/domain';
import type { BoxPlayer, LiveFeed, Play, PlayEvent, RunnerRow } from '../liveFeed';

const POSITIONS = ['CF', '2B', 'RF', '1B', 'DH', 'LF', '3B', 'C', 'SS'];
const BASES: Record<string, string> = { 1: '1B', 2: '2B', 3: '3B', H: 'score', U: 'score' };
const FIRST_PITCH = Date.parse('2025-06-02T02:10:00Z');
const EVENT_MS = 20_000;

/** Visitors are 101 to 109 in batting order, with 110 pitching, 111 and 112 in relief and 113 and 114 on the bench; the home side, 201 on. */
const numberOf = (side: Side, place: number): number => (side === 'away' ? 100 : 200) + place;
const person = (id: number): { id: number; fullName: string } => ({ id, fullName: `Player ${id}` });

function boxTeam(side: Side): LiveFeed['liveData']['boxscore']['teams'][Side] {
    const players = Array.from({ length: 14 }, (_, index): BoxPlayer => ({
        person: person(numberOf(side, index + 1)),
        ...(index < 9 && { battingOrder: `${index + 1}00`, allPositions: [{ abbreviation: POSITIONS[index] }] }),
    }));
    return {
        players: Object.fromEntries(players.map((player) => [`ID${player.person.id}`, player])),
        pitchers: [numberOf(side, 10)],
        bullpen: [numberOf(side, 11), numberOf(side, 12)],
        bench: [numberOf(side, 13), numberOf(side, 14)],
    };
}

/** Writes a made-up game in MLB's live-feed format, play by play. */
export class MadeUpFeed {
    readonly feed: LiveFeed;
    private readonly slots: BySide<number> = { away: 0, home: 0 };
    private readonly orders = { away: POSITIONS.map((_, i) => 101 + i), home: POSITIONS.map((_, i) => 201 + i) };
    private readonly pitchers = { away: 110, home: 210 };
    private readonly score = { away: 0, home: 0 };
    private bases: Record<string, number | undefined> = {};
    private halves = 0;
    private outs = 0;
    private time = FIRST_PITCH;

    constructor(gamePk = 1) {
        this.feed = {
            gamePk,
            gameData: {
                game: { type: 'R', season: 2025 },
                datetime: { dateTime: new Date(FIRST_PITCH).toISOString(), originalDate: '2025-06-01' },
                status: { codedGameState: 'I', detailedState: 'In Progress' },
                teams: { away: { id: 136, name: 'Seattle Mariners' }, home: { id: 119, name: 'Los Angeles Dodgers' } },
                players: {},
            },
            liveData: {
                plays: { allPlays: [] },
                linescore: {},
                boxscore: { teams: { away: boxTeam('away'), home: boxTeam('home') } },
            },
        };
    }

    private get batting(): Side {
        return this.halves % 2 === 0 ? 'away' : 'home';
    }

    /** The play that is going on, begun if there is none. */
    private get play(): Play {
        const { allPlays } = this.feed.liveData.plays;
        const matchup = {
            batter: person(this.orders[this.batting][this.slots[this.batting] % 9] ?? 0),
            pitcher: person(this.pitchers[this.batting === 'away' ? 'home' : 'away']),
        };
        const last = allPlays.at(-1);
        if (last && !last.about.isComplete) return Object.assign(last, { matchup });
        const halfInning = this.batting === 'away' ? 'top' : 'bottom';
        const about = { inning: Math.floor(this.halves / 2) + 1, halfInning, isComplete: false } as const;
        const play: Play = { about, result: {}, matchup, playEvents: [], runners: [] };
        allPlays.push(play);
        return play;
    }

    event(fields: Partial<PlayEvent>): this {
        const { playEvents } = this.play;
        const startTime = new Date((this.time += EVENT_MS)).toISOString();
        const count = playEvents.at(-1)?.count ?? { balls: 0, strikes: 0 };
        playEvents.push({ index: playEvents.length, type: 'action', details: {}, startTime, endTime: startTime, count, ...fields });
        return this;
    }

    /** Call codes with spaces between: `B C VP X`. */
    pitch(codes: string, fields: Partial<PlayEvent> = {}): this {
        for (const code of codes.split(' ')) {
            const before = this.play.playEvents.at(-1)?.count;
            const isBall = /^(\*?B|[IPH]|V.?)$/.test(code);
            const isStrike = /^([CKSWTQMOL]|A.?)$/.test(code) || (/^[FR]$/.test(code) && before?.strikes !== 2);
            const count = { balls: (before?.balls ?? 0) + Number(isBall), strikes: (before?.strikes ?? 0) + Number(isStrike) };
            const isPitch = !/^[VA]./.test(code);
            const pitchData = { startSpeed: 95, strikeZoneTop: 3.5, strikeZoneBottom: 1.5, coordinates: { pX: -0.83, pZ: 3.5 } };
            const details = { call: { code }, type: { code: 'FF' } };
            this.event({ type: isPitch ? 'pitch' : 'no_pitch', isPitch, count, details, pitchData, ...fields });
        }
        return this;
    }

    /**
     * Runner rows on the latest event. `1-3` is first to third; `B` is the batter, `H` an earned run, `U` an unearned one and `x`
     * an out. `:stolen_base_2b` adds a reason, and `!SS` an error.
     */
    rows(eventType: string, notation: string): this {
        const { playEvents, runners, matchup } = this.play;
        const start: Record<string, number | undefined> = { ...this.bases, B: matchup.batter.id };
        const ends = new Map<number, string>();
        for (const [, from = '', to = '', reason, error] of notation.matchAll(/(\w)-(\w)(?::(\w+))?(?:!(\w+))?/g)) {
            const id = [...ends].find(([, end]) => end === from && !start[from])?.[0] ?? start[from] ?? 0;
            const row: RunnerRow = {
                movement: { start: BASES[from] ?? null, end: BASES[to] ?? null, isOut: to === 'x' },
                details: {
                    runner: person(id),
                    playIndex: playEvents.length - 1,
                    eventType,
                    movementReason: reason && `r_${reason}`,
                    earned: to === 'H',
                },
                credits: error ? [{ credit: 'f_throwing_error', position: { abbreviation: error } }] : [],
            };
            runners.push(row);
            ends.set(id, to);
        }
        this.bases = Object.fromEntries(Object.entries(this.bases).filter(([, id]) => !ends.has(id ?? 0)));
        for (const [id, end] of ends) {
            if (end === 'x') this.outs += 1;
            else if (BASES[end] === 'score') this.score[this.batting] += 1;
            else this.bases[end] = id;
        }
        return this;
    }

    action(eventType: string, notation = '', description = ''): this {
        return this.event({ details: { eventType, description } }).rows(eventType, notation);
    }

    substitute(eventType: string, id: number, abbreviation: string, slot?: number, side: Side = id < 200 ? 'away' : 'home'): this {
        const outgoing = this.orders[side][(slot ?? 0) - 1];
        for (const [base, runner] of Object.entries(this.bases)) if (runner === outgoing) this.bases[base] = id;
        if (slot) this.orders[side][slot - 1] = id;
        if (abbreviation === 'P') this.pitchers[side] = id;
        return this.event({
            details: { eventType },
            player: person(id),
            position: { abbreviation },
            battingOrder: slot ? `${slot}01` : null,
        });
    }

    place(id: number): this {
        this.bases[2] = id;
        return this.event({ details: { eventType: 'runner_placed' }, player: person(id), base: 2 });
    }

    /** Completes the play. The order moves on if the batter has a row. */
    end(eventType: string, notation: string, result: Play['result'] = {}): this {
        this.rows(eventType, notation);
        const { play } = this;
        const on = (base: number): Play['matchup']['postOnFirst'] =>
            this.outs < 3 && this.bases[base] ? person(this.bases[base]) : null;
        Object.assign(play.matchup, { postOnFirst: on(1), postOnSecond: on(2), postOnThird: on(3) });
        Object.assign(play.about, { isComplete: true, endTime: new Date(this.time).toISOString() });
        play.result = { eventType, rbi: 0, awayScore: this.score.away, homeScore: this.score.home, ...result };
        play.count = { outs: Math.min(this.outs, 3) };
        if (notation.includes('B-')) this.slots[this.batting] += 1;
        if (this.outs >= 3) [this.halves, this.outs, this.bases] = [this.halves + 1, 0, {}];
        return this;
    }

    single(notation = ''): this {
        return this.pitch('D').end('single', `${notation} B-1`);
    }

    strikeouts(count: number): this {
        for (let made = 0; made < count; made++) this.pitch('B C F B S').end('strikeout', 'B-x');
        return this;
    }

    status(codedGameState: string, detailedState: string): this {
        this.feed.gameData.status = { codedGameState, detailedState };
        return this;
    }

    /** The visitors win 1-0, on a lead-off home run. */
    wholeGame(): this {
        this.feed.liveData.decisions = { winner: person(110), loser: person(210) };
        this.feed.gameData.gameInfo = { attendance: 30_000, gameDurationMinutes: 150 };
        return this.pitch('E').end('home_run', 'B-H', { rbi: 1 }).strikeouts(54).status('F', 'Final');
    }

    text(): string {
        return JSON.stringify(this.feed);
    }
}

export const madeUpFeed = (gamePk?: number): MadeUpFeed => new MadeUpFeed(gamePk);
