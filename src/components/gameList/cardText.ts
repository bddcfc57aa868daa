import { recordText } from '@/components/standings';
import { gamesIn, isTopTeamGame, outcomeFor, standingOf, teamIdOf, withOutcome } from '@/domain';
import type { Counts, Game, JapanesePlayer, Side, Tally } from '@/domain';
import { dates, inningsText, names, t } from '@/locales';
import { playerListed, type CardData } from './cardData';

/** What sets a game apart from the day's others: "Japan Series · Game 3". Empty for most. */
export function occasionText({ game, date }: CardData): string {
    return [
        names.wording(game.tournament),
        names.wording(game.round),
        game.gameNumber !== null && t('gameList.gameNumber', { number: game.gameNumber }),
        game.date !== date && t('gameList.begunOn', { day: dates.shortDay(game.date, date) }),
        game.isReplay && t('gameList.replay'),
    ]
        .filter(Boolean)
        .join(' · ');
}

function recordOf({ game, history }: CardData, side: Side): Tally | undefined {
    const [before, outcome] = [game.recordsBefore?.[side], outcomeFor(game, side)];
    if (before) return outcome ? withOutcome({ ...before, ties: 0 }, outcome) : { ...before, ties: 0 };
    const isInRace = isTopTeamGame(game) && ['regular', 'interleague'].includes(game.phase) && history?.season === game.season;
    return isInRace ? standingOf(history, teamIdOf(game, side)) : undefined;
}

/** A team's wins and losses, this game included once it is final. Undefined where they are unknown, or there are none. */
export function teamRecordText(card: CardData, side: Side): string | undefined {
    const record = recordOf(card, side);
    if (!record || gamesIn(record) === 0) return undefined;
    return isTopTeamGame(card.game) ? t('standings.record', { replace: record }) : recordText(record);
}

/** The game's home runs in order, each with its number in the hitter's season where that is known. */
export function homeRunsOf(card: CardData): { side: Side; name: string; number?: string }[] {
    const { game, history } = card;
    return game.homeRuns.map(({ playerId, side }, index) => {
        const season = history?.homeRunHitters.find((each) => each.gameId === game.id && each.playerId === playerId);
        const today = game.homeRuns.slice(0, index + 1).filter((each) => each.playerId === playerId).length;
        const number = season && t('gameList.homeRunNumber', { number: season.before + today, mark: season.partial ? '*' : '' });
        return { side, name: names.player(playerListed(card, playerId)), number };
    });
}

const joinFigures = (parts: (string | number | false | undefined)[]): string =>
    parts.filter(Boolean).join(t('gameList.line.between'));

function pitchingText({ outs, h, r, so }: Counts, decision: string | undefined): string {
    if (outs === undefined) return t('gameList.line.toStart');
    return joinFigures([
        inningsText(outs),
        h !== undefined && t('gameList.line.hitsAllowed', { h }),
        so !== undefined && t('gameList.line.strikeouts', { so }),
        r !== undefined && t('gameList.line.runsAllowed', { r }),
        decision,
    ]);
}

function battingText({ ab, h, hr, rbi, bb, sb }: Counts, game: Game): string {
    const done = joinFigures([
        ab && h !== undefined && t('gameList.batterToday', { atBats: ab, hits: h }),
        hr && t('gameList.line.homeRuns', { hr }),
        rbi && t('gameList.line.rbi', { rbi }),
        bb && t('gameList.line.walks', { bb }),
        sb && t('gameList.line.steals', { sb }),
    ]);
    return done || t(game.status === 'final' ? 'gameList.line.noAtBat' : 'gameList.line.inLineup');
}

export const DECISIONS = ['win', 'loss', 'save'] as const;

/** A line for each role that he has in the game: "7.0 IP · 1 H · 9 K · 0 R", "2-for-4 · 1 HR". */
export function playerLines({ playerId, batting, pitching }: JapanesePlayer, game: Game): string[] {
    const decision = DECISIONS.find((each) => game.decisions?.[each] === playerId);
    // A pitcher who is in the order and has not batted has nothing to tell as a batter.
    const hasBatted = batting && (!pitching || Boolean(batting.pa));
    return [
        ...(pitching ? [pitchingText(pitching, decision && t(`gameList.line.decision.${decision}`))] : []),
        ...(hasBatted ? [battingText(batting, game)] : []),
    ];
}

/** Nothing for a batter who has only walked or sacrificed: "0-for-0" tells a fan less than his name alone. */
export function batterText({ batterAppearances, batterAtBats, batterHits }: NonNullable<Game['matchup']>): string | undefined {
    if (batterAppearances === 0) return t('live.firstTimeUp');
    return batterAtBats > 0 ? t('gameList.batterToday', { hits: batterHits, atBats: batterAtBats }) : undefined;
}
