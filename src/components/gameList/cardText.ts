import { recordText } from '@/components/standings';
import { gamesIn, isTopTeamGame, outcomeFor, playerIn, standingOf, teamIdOf, withOutcome } from '@/domain';
import type { Side, Tally } from '@/domain';
import { dates, names, t } from '@/locales';
import { type CardData } from './cardData';

/** What sets a game apart from the day's others: "Japan Series · Game 3". Empty for most. */
export function gameLabelText({ game, date }: CardData): string {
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

interface HomeRun {
    playerId: string;
    side: Side;
    name: string;
    /** Its number in the hitter's season, where that is known. The mark says that games are missing from the count. */
    ofSeason?: { number: number; mark: string };
}

export function homeRunsOf(card: CardData): HomeRun[] {
    const { game, history } = card;
    return game.homeRuns.map(({ playerId, side }, index) => {
        const season = history?.homeRunHitters.find((each) => each.gameId === game.id && each.playerId === playerId);
        const today = game.homeRuns.slice(0, index + 1).filter((each) => each.playerId === playerId).length;
        const ofSeason = season && { number: season.before + today, mark: season.partial ? '*' : '' };
        return { playerId, side, name: names.player(playerIn(card, playerId)), ofSeason };
    });
}

export const homeRunNumber = ({ ofSeason }: HomeRun): string | undefined => ofSeason && t('gameList.homeRunNumber', ofSeason);

export const DECISIONS = ['win', 'loss', 'save'] as const;
