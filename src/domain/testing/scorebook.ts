import { CLUBS } from '../clubs';
import { scoreGame, Scorer, type GameState } from '../engine';
import { japanDate } from '../japanTime';
import type { HeadedRecord } from '../records';
import { RULE_SETS } from '../ruleSets';
import type { Player, Team } from '../schemas/basics.schema';
import type { ScoredGame } from '../schemas/document.schema';
import type { EventBody, EventOf, GameEvent, RunnerMove } from '../schemas/event.schema';
import type { Header } from '../schemas/feed.schema';
import { SIDES, type Counts, type PitchResult, type PlayResult, type RunningPlay, type Side } from '../vocabulary';
import { BATTING_POSITIONS, ROLES, squadOf } from './squads';

type Extras<Kind extends GameEvent['kind']> = Partial<EventOf<Kind>>;

export interface ScorebookOptions extends Partial<Header> {
    id?: string;
    /** False leaves the game scheduled, with an empty log. */
    lineups?: boolean;
}

const PITCH_CODES: Record<string, Extras<'pitch'> & { result: PitchResult }> = {
    B: { result: 'ball', pitchType: 'slider', speedKmh: 131, zoneX: 0.2, zoneY: 0.66 },
    C: { result: 'called_strike', pitchType: 'fastball', speedKmh: 148, zoneX: 0.38, zoneY: 0.6 },
    S: { result: 'swinging_strike', pitchType: 'forkball', speedKmh: 137, zoneX: 0.52, zoneY: 0.78 },
    F: { result: 'foul', pitchType: 'curve', speedKmh: 118, zoneX: 0.62, zoneY: 0.36 },
    X: { result: 'in_play', pitchType: 'fastball', speedKmh: 146, zoneX: 0.5, zoneY: 0.48 },
    H: { result: 'hbp', pitchType: 'shuuto', speedKmh: 143, zoneX: 0.9, zoneY: 0.4 },
};

const MOVE_ENDS: Record<string, Omit<RunnerMove, 'from'>> = {
    1: { to: 1 },
    2: { to: 2 },
    3: { to: 3 },
    H: { to: 4, earned: true },
    U: { to: 4, earned: false },
    x: { to: 'out' },
};

/** `B-2 1-3 2-H 3-U 1-x`: from the batter's box or a base, to a base, home (earned or unearned) or out. */
function parseMoves(notation: string): RunnerMove[] {
    return (notation.match(/\S+/g) ?? []).map(([from, , end = '']) => {
        if (!MOVE_ENDS[end]) throw new Error(`Unreadable moves: ${notation}`);
        return { from: from === 'B' ? 0 : Number(from), ...MOVE_ENDS[end] } as RunnerMove;
    });
}

/** Writes a made-up game, Tigers at Giants unless told otherwise. An impossible play throws as it is written. */
export class Scorebook {
    readonly id: string;
    readonly header: Header;
    readonly players: Player[];
    readonly events: GameEvent[] = [];
    private readonly scorer: Scorer;
    private at: string | undefined;
    private taken = 0;

    constructor({ id = 'test-1', lineups = true, ...header }: ScorebookOptions) {
        const startTime = header.startTime ?? `${header.date ?? '2027-07-10'}T09:00:00.000Z`;
        const date = japanDate(startTime);
        const [away, home] = [CLUBS[4], CLUBS[0]] as [Team, Team];
        const usual = { genre: 'pro', isFarm: false, phase: 'regular', rules: RULE_SETS.npb } as const;
        this.id = id;
        this.header = { ...usual, season: Number(date.slice(0, 4)), date, startTime, away, home, ...header };
        this.players = SIDES.flatMap((side) => squadOf(this.header[side], side));
        this.scorer = new Scorer(this.header, this.players, id);
        if (lineups) this.lineups();
    }

    get state(): GameState {
        return this.scorer.state;
    }

    /** A player's id by role: `b1` to `b9`, `s1` to `s3` or `p1` to `p4`. */
    player(side: Side, role: string): string {
        return `${this.header[side].id}-${role}`;
    }

    /** Stamps the events that follow with this time. */
    time(instant: string | number): this {
        this.at = new Date(instant).toISOString();
        return this;
    }

    add(body: EventBody): this {
        const order = this.events.length + 1;
        const event = { id: `e${order}`, order, ...(this.at && { at: this.at }), ...body };
        this.scorer.apply(event);
        this.events.push(event);
        return this;
    }

    lineup(side: Side, extras: Extras<'lineup'> = {}): this {
        const batters = BATTING_POSITIONS.map((position, index) => ({ playerId: this.player(side, `b${index + 1}`), position }));
        const bench = ROLES.filter((role) => !/^b|p1/.test(role)).map((role) => this.player(side, role));
        return this.add({ kind: 'lineup', side, batters, pitcherId: this.player(side, 'p1'), bench, ...extras });
    }

    lineups(): this {
        return this.lineup('away').lineup('home');
    }

    /** A letter for each pitch: Ball, Called strike, Swinging strike, Foul, X in play, Hit by pitch. */
    pitches(codes: string, extras: Extras<'pitch'> = {}): this {
        for (const code of codes) {
            if (!PITCH_CODES[code]) throw new Error(`Unknown pitch: ${code}`);
            this.add({ kind: 'pitch', ...PITCH_CODES[code], ...extras });
        }
        return this;
    }

    /** Ends the plate appearance, throwing whatever pitches that still takes. Every run is batted in unless told otherwise. */
    play(result: PlayResult, notation = '', extras: Extras<'result'> = {}): this {
        const { balls, strikes, appearance, bases } = this.state;
        const needed: Partial<Record<PlayResult, string>> = {
            walk: 'B'.repeat(4 - balls),
            strikeout: 'S'.repeat(3 - strikes),
            hit_by_pitch: 'H',
            intentional_walk: '',
            interference: '',
        };
        const everyoneHome = ['B', ...([1, 2, 3] as const).filter((base) => bases[base])].map((from) => `${from}-H`).join(' ');
        const moves = parseMoves(notation || (result === 'home_run' ? everyoneHome : ''));
        const runs = moves.filter(({ to }) => to === 4).length;
        if (!appearance?.isDecided) this.pitches(needed[result] ?? 'X');
        return this.add({ kind: 'result', result, moves, ...(runs > 0 && { rbi: runs }), ...extras });
    }

    run(play: RunningPlay, notation = '', extras: Extras<'running'> = {}): this {
        return this.add({ kind: 'running', play, ...(notation && { moves: parseMoves(notation) }), ...extras });
    }

    substitute(side: Side, role: EventOf<'substitution'>['role'], who: string, extras: Extras<'substitution'> = {}): this {
        return this.add({ kind: 'substitution', side, role, playerId: this.player(side, who), ...extras });
    }

    status(status: EventOf<'status'>['status'], extras: Extras<'status'> = {}): this {
        return this.add({ kind: 'status', status, ...extras });
    }

    /** That many ground balls to short. */
    outs(count: number): this {
        for (let out = 0; out < count; out++) this.play('ground_out', '', { ball: { position: 'SS', path: 'ground' } });
        return this;
    }

    /** Ends this half with ground balls, and as many more as make `count` halves. */
    halves(count: number): this {
        return this.outs(count * 3 - this.state.outs);
    }

    /** That many solo home runs. */
    homeRuns(count: number): this {
        for (let run = 0; run < count; run++) this.play('home_run', '', { ball: { position: 'LF', path: 'fly' } });
        return this;
    }

    /** Ground balls until the rules end the game. */
    finish(): this {
        while (this.state.status !== 'final' && this.state.inning < 30) this.outs(1);
        return this;
    }

    record(): HeadedRecord {
        return { id: this.id, header: this.header, players: this.players, events: [...this.events] };
    }

    /** The events written since the last call, for a feed's `put`. */
    take(): GameEvent[] {
        const fresh = this.events.slice(this.taken);
        this.taken = this.events.length;
        return fresh;
    }

    scored(): ScoredGame {
        return scoreGame(this.record());
    }

    line(role: 'batting' | 'pitching', side: Side, who: string): Counts | undefined {
        return this.scored()[role].find(({ playerId }) => playerId === this.player(side, who))?.values;
    }
}

export const scorebook = (options: ScorebookOptions = {}): Scorebook => new Scorebook(options);
