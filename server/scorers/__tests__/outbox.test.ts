import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import type { Scoresheet } from '@/db/scoring';
import { withJudgments, type HeadedRecord } from '@/domain';
import { entriesOf, proposeResult, readLog, recordBefore, withName, withPlayers, writeEntry } from '@/domain/scoring';
import { scorebook } from '@/domain/testing';
import { isAllSent, isShutOut, Outbox, unsentOf } from '@/state/scoring/outbox';
import { startTestServer, type TestServer } from '../../testing';

let server: TestServer;
let code: string;
let games = 0;

beforeEach(async () => {
    server = await startTestServer({ limits: { scorerCallsPerMinute: 100_000 } });
    code = await server.addScorer('Sato');
});
afterEach(() => server.close());

const post = (body: object) => server.post<any>('/scorer/games', body, { authorization: `Bearer ${code}` });

/** An outbox between a stand-in for the phone's storage and the real server, with a signal that a test can spoil. */
class Phone {
    signal: 'good' | 'none' | 'loses replies' | 'delays requests' | 'gateway' = 'good';
    isFull = false;
    readonly delayed: object[] = [];
    outbox: Outbox;
    private stored: string;

    constructor() {
        const record = scorebook({ id: `hand-${++games}` }).record();
        this.stored = JSON.stringify({ record, version: 1, sentVersion: 0, sent: null, changedAt: 0, refusal: null });
        this.restart();
    }

    restart(): void {
        this.outbox?.close();
        const store = async (sheet: Scoresheet) => !this.isFull && Boolean((this.stored = JSON.stringify(sheet)));
        this.outbox = new Outbox(JSON.parse(this.stored), { store, send: this.send, onChange: () => undefined });
    }

    async homeRun(): Promise<void> {
        const { record } = this.outbox.state;
        await this.write(
            writeEntry(record, [{ kind: 'pitch', result: 'in_play' }, proposeResult(readLog(record).state, 'home_run')], '')
        );
    }

    async undo(): Promise<void> {
        const { record } = this.outbox.state;
        await this.write(recordBefore(record, entriesOf(record.events).slice(2).at(-1)?.id));
    }

    async nameLeadOff(name: string): Promise<void> {
        const { record } = this.outbox.state;
        await this.write(withPlayers(record, [withName(record.players[0], name, '', 1)]));
    }

    async eventsOnServer() {
        return (await server.get<{ record: HeadedRecord }>(`/games/${this.outbox.state.record.id}/record`)).record.events;
    }

    private async write(record: HeadedRecord): Promise<void> {
        this.outbox.write(record, 0);
        await Promise.all([this.outbox.flush(), setImmediate()]);
    }

    private readonly send = async (game, takeOver): Promise<any> => {
        const body = { device: 'first', takeOver, game };
        if (this.signal === 'gateway') return { data: { accepted: true } };
        if (this.signal === 'delays requests') this.delayed.push(body);
        if (this.signal === 'loses replies') await post(body);
        if (this.signal !== 'good') return { error: { kind: 'unreachable' } };
        const { status, body: reply } = await post(body);
        return status === 200 ? { data: reply } : { error: { kind: 'refused', status, code: reply.error.code } };
    };
}

it("leaves the server with the phone's log, whatever the signal does and wherever the app restarts", async () => {
    const signals = fc.constantFrom('good', 'good', 'none', 'loses replies', 'delays requests', 'gateway');
    const steps = fc.array(fc.tuple(signals, fc.constantFrom('homeRun', 'homeRun', 'undo', 'restart')), { minLength: 5 });
    const holds = async (all) => {
        const phone = new Phone();
        for (const [signal, action] of all) {
            phone.signal = signal;
            await phone[action]();
        }
        phone.signal = 'good';
        await phone.outbox.flush();
        for (const late of phone.delayed) await post(late);
        const runs = all.reduce((sum, [, action]) => Math.max(sum + ({ homeRun: 1, undo: -1 }[action] ?? 0), 0), 0);
        expect(readLog(phone.outbox.state.record).state.teams.away.runs).toBe(runs);
        expect(isAllSent(phone.outbox.state)).toBe(true);
        expect(await phone.eventsOnServer()).toEqual(withJudgments(phone.outbox.state.record));
    };
    await fc.assert(fc.asyncProperty(steps, holds), { seed: 15, numRuns: 25, endOnFailure: true });
});

it('sends plays entered while a request is on its way', async () => {
    const phone = new Phone();
    await Promise.all([phone.homeRun(), phone.homeRun(), phone.undo(), phone.homeRun()]);
    expect(await phone.eventsOnServer()).toHaveLength(6);
});

it('counts an undo among the unsent, and keeps them all through a takeover and a restart', async () => {
    const phone = new Phone();
    await phone.homeRun();
    await post({ device: 'second', takeOver: true, game: { id: phone.outbox.state.record.id } });
    await phone.undo();
    await phone.homeRun();
    await phone.homeRun();
    phone.restart();
    expect([isShutOut(phone.outbox.state), unsentOf(phone.outbox.state).count]).toEqual([true, 3]);
    expect(await phone.eventsOnServer()).toHaveLength(4);

    await phone.outbox.takeBack();
    expect(await phone.eventsOnServer()).toHaveLength(6);
});

it('says when the phone cannot store a play, and still sends it', async () => {
    const phone = new Phone();
    phone.isFull = true;
    await phone.homeRun();
    expect(phone.outbox.state.isStored).toBe(false);
    expect(await phone.eventsOnServer()).toHaveLength(4);
});

it("replaces a stand-in's name in search, in both languages, when the real one is added later", async () => {
    const phone = new Phone();
    await phone.nameLeadOff('');
    await phone.homeRun();
    await phone.nameLeadOff('髙橋 一郎');
    expect(await server.get(`/players?q=${encodeURIComponent('高橋一郎')}`)).toMatchObject({
        players: [{ name: '髙橋 一郎', nameJa: '髙橋 一郎', shortNameJa: '髙橋' }],
    });
});

it('keeps a play that a revoked code could not send', async () => {
    const phone = new Phone();
    await phone.homeRun();
    await server.post('/feed/scorers/revoke', { name: 'Sato' });
    await phone.homeRun();
    expect([phone.outbox.state.refusal, unsentOf(phone.outbox.state).count]).toEqual(['revoked_scorer_code', 1]);
});
