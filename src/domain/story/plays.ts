import { fieldersDuring } from '../fielders';
import type { ScoredGame } from '../schemas/document.schema';
import type { EntryOf, LogEntry, PlateAppearance, WinChance } from '../schemas/play.schema';
import type { BySide, Side } from '../vocabulary';

/** A play from the log, with the context needed to describe it. */
export interface Play {
    entry: EntryOf<'result' | 'running' | 'gap'>;
    appearance?: PlateAppearance;
    chanceBefore: WinChance;
    chanceAfter: WinChance;
    /** Those who made its outs, in order. Empty unless all are known. */
    fielderIds: string[];
}

export type PlaySource = Pick<ScoredGame, 'log' | 'plateAppearances' | 'lineup' | 'openingWinChance'>;

/** A pickoff throw on which nobody moved is left out. */
export const isPlay = (entry: LogEntry): entry is Play['entry'] =>
    entry.kind === 'running'
        ? entry.play !== 'pickoff_throw' || entry.moves.length > 0
        : entry.kind === 'result' || entry.kind === 'gap';

function fielderIdsOf(source: PlaySource, entry: Play['entry'], appearance: PlateAppearance | undefined): string[] {
    const positions = entry.kind === 'result' && entry.ball?.fielders;
    if (!positions || !appearance) return [];
    const fielders = fieldersDuring(source, appearance);
    const ids = positions.flatMap((position) => fielders[position] ?? []);
    return ids.length === positions.length ? ids : [];
}

export function playsOf(source: PlaySource): Play[] {
    const appearances = new Map(source.plateAppearances.map((appearance) => [appearance.id, appearance]));
    const plays: Play[] = [];
    for (const entry of source.log.filter(isPlay)) {
        const appearance = appearances.get(entry.paId ?? '');
        const chanceBefore = plays.at(-1)?.chanceAfter ?? source.openingWinChance;
        const chanceAfter = entry.kind === 'result' ? (appearance?.after?.winChance ?? chanceBefore) : entry.winChance;
        plays.push({ entry, appearance, chanceBefore, chanceAfter, fielderIds: fielderIdsOf(source, entry, appearance) });
    }
    return plays;
}

/** The home team's share of the game, from 0 to 1, with a tie counted as half. */
export const homeShareOf = ({ away, home }: WinChance): number => (1 + home - away) / 2;

/** How far a play moved the game toward the home team. */
export const homeSwingOf = ({ chanceBefore, chanceAfter }: Play): number => homeShareOf(chanceAfter) - homeShareOf(chanceBefore);

/** The side that a play helped, and how much it added to that side's chance to win. */
export function gainOf(play: Play): { side: Side; gain: number } {
    const side = homeSwingOf(play) > 0 ? 'home' : 'away';
    return { side, gain: play.chanceAfter[side] - play.chanceBefore[side] };
}

/** The plays that moved the game most, the biggest first. Gaps in the log are left out. */
export const biggestPlays = (plays: Play[], count: number): Play[] =>
    plays
        .filter(({ entry }) => entry.kind !== 'gap')
        .sort((a, b) => Math.abs(homeSwingOf(b)) - Math.abs(homeSwingOf(a)))
        .slice(0, count);

export const latestScoreIn = (entries: Play['entry'][]): BySide<number> =>
    entries.findLast(({ score }) => score)?.score ?? { away: 0, home: 0 };

/** Whether the plays tell the whole of a final: none is skipped, and they reach its end. */
export function tellsWholeGame({ game, log }: Pick<ScoredGame, 'game' | 'log'>): boolean {
    const entries = log.filter(isPlay);
    const score = latestScoreIn(entries);
    const reachesEnd = game.isCalled || (entries.at(-1)?.inning ?? 0) >= game.scheduledInnings;
    return (
        reachesEnd && score.away === game.awayScore && score.home === game.homeScore && entries.every(({ kind }) => kind !== 'gap')
    );
}
