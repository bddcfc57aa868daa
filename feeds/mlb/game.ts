import { scoreGame, SIDES } from '@/domain';
import type { EventBody, GameState, GameUpdate, HeadedRecord, Header, Player, ScoredGame } from '@/domain';
import { gameUpdateSchema } from '@/domain/schemas';
import { UnreadableFile } from '../source';
import { GameLog } from './gameLog';
import { detailsOf, headerOfFeed } from './header';
import { checked } from './liveFeed';
import type { LiveFeed, Play } from './liveFeed';
import { boxPlayersOf, lineupOf, playersOf } from './players';
import { addPlay } from './plays';
import { alignAfterPlay, alignHalf, isInHalfOf } from './repairs';
import { linesBefore } from './statLines';
import { currentStatus, isFinished, resumptionOf } from './status';
import { idOf, idOrNull, instantOf } from './values';
import { liveFeedVersion } from './versions';

export interface ImportedGame {
    update: GameUpdate;
    scored: ScoredGame;
    remarks: string[];
}

const CLOSING_PLACE = 1000;
// Advisories for the second part of a suspended game start well before its first pitch.
const RESUMPTION_LEAD_MS = 6 * 3_600_000;

const hasAction = (play: Play): boolean => play.runners.length > 0 || play.playEvents.some(({ isPitch }) => isPitch);

/** When the file was made, in epoch milliseconds. One that does not say is as new as its latest event. */
function madeAtOf({ metaData, liveData }: LiveFeed): number {
    const stamp = metaData?.timeStamp?.replace(/^(\d{4})(\d\d)(\d\d)_(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3T$4:$5:$6Z');
    const eventTimes = (): (string | null | undefined)[] =>
        liveData.plays.allPlays.flatMap(({ about, playEvents }) => [about.endTime, ...playEvents.map(({ endTime }) => endTime)]);
    const times = instantOf(stamp) ? [stamp] : eventTimes();
    return times.reduce((latest: number, time) => Math.max(latest, Date.parse(time ?? '') || 0), 0);
}

function decisionsOf(feed: LiveFeed, state: GameState): EventBody {
    const { winner, loser, save } = feed.liveData.decisions ?? {};
    const ifPitched = (id: string | null): string | null =>
        SIDES.some((side) => state.teams[side].pitching.has(id ?? '')) ? id : null;
    const holds = SIDES.flatMap((side) => boxPlayersOf(feed, side))
        .filter(({ stats }) => stats?.pitching?.holds === 1 || JSON.stringify(stats?.pitching?.note ?? '').includes('(H,'))
        .flatMap(({ person }) => ifPitched(idOf(person)) ?? []);
    return {
        kind: 'decisions',
        win: ifPitched(idOrNull(winner)),
        loss: ifPitched(idOrNull(loser)),
        save: ifPitched(idOrNull(save)),
        holds,
    };
}

function addClosing(log: GameLog, feed: LiveFeed): void {
    const { state } = log;
    const change = currentStatus(feed.gameData.status);
    const lastPlayAt = instantOf(feed.liveData.plays.allPlays.at(-1)?.about.endTime);
    const madeAt = madeAtOf(feed);
    log.beginSection('end-', CLOSING_PLACE);
    log.time = isFinished(feed.gameData.status) || madeAt === 0 ? lastPlayAt : new Date(madeAt).toISOString();
    if (!change) {
        log.reportUnknown(`status "${feed.gameData.status.codedGameState}"`);
        return;
    }
    const isThere = change.status === (state.status === 'lineup_set' ? 'scheduled' : state.status);
    if (!isThere || (change.note && change.note.en !== state.stoppage?.en)) {
        log.add({ kind: 'status', ...change, resumesAt: change.status === 'suspended' ? resumptionOf(feed) : undefined });
    }
    if (isFinished(feed.gameData.status) && state.plays > 0) log.add(decisionsOf(feed, state));
}

/** Null if the rules end the game while the file still has plays. */
function logOf(feed: LiveFeed, header: Header, players: Player[]): GameLog | null {
    const plays = feed.liveData.plays.allPlays;
    const log = new GameLog(header, players);
    log.beginSection('start-', 0);
    for (const side of SIDES) {
        const lineup = lineupOf(feed, side, header, players);
        const objection = lineup ? log.offer(lineup) : 'the box score does not name its nine starters and pitcher';
        if (objection && plays.some(hasAction)) throw new UnreadableFile(`the ${side} lineup is unusable: ${objection}`);
    }

    let resumesAt = resumptionOf(feed);
    const beforeEvent = (time: string | undefined): void => {
        // Not every file announces the suspension among its plays.
        if (resumesAt && time && log.state.plays > 0 && Date.parse(time) > Date.parse(resumesAt) - RESUMPTION_LEAD_MS) {
            if (!log.state.resumedAt.includes(resumesAt)) log.add({ kind: 'status', status: 'suspended', resumesAt });
            resumesAt = undefined;
        }
        log.time = time;
    };
    const namesRunners = plays.some(({ matchup }) => matchup.postOnFirst ?? matchup.postOnSecond ?? matchup.postOnThird);
    for (const [index, play] of plays.entries()) {
        log.beginSection(String(index + 1), index + 1);
        if (hasAction(play)) {
            if (log.state.status === 'final') return null;
            alignHalf(log, play);
        }
        const wasOn = isInHalfOf(log.state, play);
        addPlay(log, play, feed, beforeEvent);
        if (wasOn && play.about.isComplete && hasAction(play)) alignAfterPlay(log, play, namesRunners);
    }
    addClosing(log, feed);
    return log;
}

/** The engine works out every count of the game; the box score gives only who played, and the seasons so far. */
export function importGame(feed: LiveFeed): ImportedGame {
    const players = playersOf(feed);
    let header = headerOfFeed(feed);
    let log = logOf(feed, header, players);
    if (!log) {
        const innings = Math.max(...feed.liveData.plays.allPlays.map(({ about }) => about.inning), 9);
        header = { ...header, rules: { ...header.rules, innings, maxInnings: null, mercy: [] } };
        log = logOf(feed, header, players);
        if (!log) throw new UnreadableFile('there are plays after the end of the game');
        log.remarks.add(`repaired: play goes on past the scheduled end, so the game is taken to have ${innings} innings`);
    }

    const record: HeadedRecord = { id: idOf({ id: feed.gamePk }), header, details: detailsOf(feed), players, events: log.events };
    const scored = scoreGame(record);
    // The log gives the game's status. This neutral report replaces any that a schedule has sent.
    const report = { status: 'scheduled' };
    const update = checked(gameUpdateSchema, {
        ...record,
        report,
        before: linesBefore(feed, scored),
        version: liveFeedVersion(madeAtOf(feed)),
    });
    return { update, scored, remarks: [...log.remarks] };
}
