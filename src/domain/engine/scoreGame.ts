import { inOrderOfPlay, type HeadedRecord } from '../records';
import type { ScoredGame } from '../schemas/document.schema';
import { lineupOf, officialLines, playerLines } from './boxScore';
import { openingWinChance } from './chances';
import type { ImpossiblePlay } from './checks';
import { japanesePlayersOf } from './japanesePlayers';
import { playersOf, withSeenHands } from './players';
import { Scorer } from './scorer';
import { batterOf, defense, offense } from './state';
import { isInPlay, summarise } from './summary';
import { verdictOf } from './verdict';

function refuse(fault: ImpossiblePlay): void {
    throw fault;
}

/** For a record that a server has already accepted. It never throws: an event that the engine now refuses is skipped. */
export const scoreStoredGame = (record: HeadedRecord): ScoredGame => scoreGame(record, () => {});

/** Folds a game's record into everything that a fan sees. Throws `ImpossiblePlay`, unless `onFault` lets the event pass. */
export function scoreGame(record: HeadedRecord, onFault: (fault: ImpossiblePlay) => void = refuse): ScoredGame {
    const { header } = record;
    const players = playersOf(record);
    // The record's own list comes too, since it has a man who plays for both sides once for each.
    const scorer = new Scorer(header, [...(record.players ?? []), ...players], record.id);
    for (const event of inOrderOfPlay(record.events ?? [])) {
        const fault = scorer.offer(event);
        if (fault) onFault(fault);
    }

    const { state } = scorer;
    const verdict = verdictOf(state, record.report);
    const official = officialLines(state, verdict, record.box);
    const isPlaying = isInPlay(state, verdict);
    const scored: ScoredGame = {
        game: summarise(state, verdict, official, record.details),
        teams: [header.away, header.home],
        players: withSeenHands(players, state.plateAppearances),
        lineup: lineupOf(state, official),
        plateAppearances: state.plateAppearances,
        pitches: state.pitches,
        log: state.log,
        openingWinChance: openingWinChance(state),
        batting: playerLines(state, verdict, official, 'batting'),
        pitching: playerLines(state, verdict, official, 'pitching'),
        leftOnBase: state.plays > 0 ? { away: state.teams.away.leftOnBase, home: state.teams.home.leftOnBase } : null,
        fielders: isPlaying ? defense(state).fielders : {},
        dueUp: isPlaying ? [0, 1, 2].map((ahead) => batterOf(offense(state), ahead)) : [],
        umpires: record.details?.umpires ?? [],
        ...(record.details?.weather && { weather: record.details.weather }),
    };
    if (header.genre === 'mlb') scored.game.japanesePlayers = japanesePlayersOf(scored);
    return scored;
}
