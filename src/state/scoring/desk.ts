import {
    followOtherTabs,
    readScorerSettings,
    readScoresheets,
    removeScoresheet,
    writeScorerSettings,
    writeScoresheet,
    type ScorerSettings,
    type Scoresheet,
} from '@/db/scoring';
import { plainScorerCode, SIDES, type HeadedRecord, type SavedTeam } from '@/domain';
import { mergeSavedTeams, randomId, savedTeamOf, withOwnJudgments } from '@/domain/scoring';
import type { ApiProblem } from '@/services';
import { isAllSent, Outbox, type OutboxState } from './outbox';
import { scorerCalls } from './scorerCalls';

export interface DeskState extends ScorerSettings {
    /** The games on this phone, latest first. */
    sheets: OutboxState[];
}

/** Of the games that the server has whole. A game with anything unsent is never dropped. */
const SENT_GAMES_KEPT = 8;

/** What the phone knows of each team: from its own games first, then from the server. */
export const savedTeamsOf = ({ sheets, savedTeams }: DeskState): SavedTeam[] =>
    mergeSavedTeams([...sheets.flatMap(({ record }) => SIDES.map((side) => savedTeamOf(record, side))), ...savedTeams]);

/** A scorer's code, settings and games. It lives outside React, so that sending goes on whatever the screen shows. */
export class Desk {
    private settings: ScorerSettings = {
        device: randomId(16),
        code: null,
        listing: null,
        savedTeams: [],
        competition: 'highSchoolRegional',
        isMirrored: false,
        cards: null,
    };
    private readonly outboxes = new Map<string, Outbox>();
    private readonly listeners = new Set<() => void>();
    private state: DeskState | null = null;
    private opening: Promise<void> | undefined;

    readonly subscribe = (listener: () => void): (() => void) => {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    };

    /** Null until the phone's storage has been read. */
    readonly getState = (): DeskState | null => this.state;

    open(): Promise<void> {
        return (this.opening ??= this.restore());
    }

    choose(change: Partial<ScorerSettings>): void {
        this.settings = { ...this.settings, ...change };
        this.announce();
        void writeScorerSettings(this.settings);
    }

    async signIn(typed: string): Promise<ApiProblem | undefined> {
        const code = plainScorerCode(typed);
        const { data, error } = await scorerCalls.listing(code);
        if (error) return error;
        this.choose({ code, listing: data });
        this.sendAll();
        return undefined;
    }

    /** Asks for his games and teams again. With no signal, the saved ones stand. */
    async refresh(): Promise<ApiProblem | undefined> {
        const { code } = this.settings;
        const [listing, teams] = await Promise.all([scorerCalls.listing(code), scorerCalls.teams(code)]);
        const savedTeams = mergeSavedTeams([...(teams.data?.teams ?? []), ...this.settings.savedTeams]);
        if (listing.data) this.choose({ listing: listing.data, savedTeams });
        return listing.error;
    }

    /** Fetches a team that he has not scored before, so that its players keep their ids. */
    async learnTeam(teamId: string): Promise<void> {
        const { data } = await scorerCalls.team(this.settings.code, teamId);
        if (data) this.choose({ savedTeams: mergeSavedTeams([data, ...this.settings.savedTeams]) });
    }

    begin(record: HeadedRecord): void {
        this.add({ record, version: 1, sentVersion: 0, sent: null, changedAt: Date.now(), refusal: null });
    }

    write(record: HeadedRecord): void {
        this.outboxes.get(record.id)?.write(record, Date.now());
    }

    /** Shuts out whoever wrote the game last, and goes on from the server's log, in place of any on this phone. */
    async takeOver(gameId: string): Promise<ApiProblem | undefined> {
        const { code, device } = this.settings;
        const taken = await scorerCalls.write(code, { device, takeOver: true, game: { id: gameId } });
        if (taken.error) return taken.error;
        const { data, error } = await scorerCalls.record(gameId);
        if (error) return error;
        const { box: _, before: __, ...record } = data.record;
        await Promise.all(SIDES.map((side) => this.learnTeam(record.header[side].id)));
        // The server may hold a version of this phone's that the phone has since forgotten. The clock is above any of those.
        const version = Math.max(this.outboxes.get(gameId)?.state.version ?? 0, Date.now());
        this.add({
            record: withOwnJudgments(record),
            version,
            sentVersion: version,
            sent: null,
            changedAt: Date.now(),
            refusal: null,
        });
        return undefined;
    }

    async takeBack(gameId: string): Promise<ApiProblem | undefined> {
        return this.outboxes.get(gameId)?.takeBack();
    }

    sendAll(): void {
        for (const outbox of this.outboxes.values()) void outbox.flush();
    }

    /** Drops a game from this phone, but remembers its teams. */
    forget(gameId: string): void {
        const savedTeams = this.state ? savedTeamsOf(this.state) : this.settings.savedTeams;
        this.outboxes.get(gameId)?.close();
        this.outboxes.delete(gameId);
        void removeScoresheet(gameId);
        this.choose({ savedTeams });
    }

    private async restore(): Promise<void> {
        const [settings, sheets] = await Promise.all([readScorerSettings(), readScoresheets()]);
        for (const sheet of sheets) this.mount(sheet);
        this.choose(settings);
        followOtherTabs((sheet) => {
            this.mount(sheet);
            this.announce();
        });
    }

    private mount(sheet: Scoresheet): Outbox {
        const outbox = new Outbox(sheet, {
            store: writeScoresheet,
            send: (game, takeOver) => scorerCalls.write(this.settings.code, { device: this.settings.device, takeOver, game }),
            onChange: () => this.announce(),
        });
        this.outboxes.get(sheet.record.id)?.close();
        this.outboxes.set(sheet.record.id, outbox);
        return outbox;
    }

    private add(sheet: Scoresheet): void {
        this.mount(sheet).start();
        const sent = this.state?.sheets.filter((each) => isAllSent(each) && each.record.id !== sheet.record.id) ?? [];
        for (const { record } of sent.slice(SENT_GAMES_KEPT)) this.forget(record.id);
    }

    private announce(): void {
        const sheets = [...this.outboxes.values()].map(({ state }) => state).sort((a, b) => b.changedAt - a.changedAt);
        this.state = { ...this.settings, sheets };
        for (const listener of this.listeners) listener();
    }
}

export const desk = new Desk();
