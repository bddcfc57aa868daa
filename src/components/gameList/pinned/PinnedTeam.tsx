import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/common';
import { openStandings, raceNewsOf, StandingsTable, type RaceNews } from '@/components/standings';
import { gamesAround, isUnderWay, isUpcoming, standingOf, type Game, type Team } from '@/domain';
import { useIsTablet } from '@/hooks';
import { names, t } from '@/locales';
import { space, useAppTheme } from '@/styles';
import { cardDataOf, type ListedDay } from '../cardData';
import { CARD_PADDING } from '../cardLayout';
import FormLine from './FormLine';
import OtherGame from './OtherGame';
import PinnedGame from './PinnedGame';
import PinnedHeading from './PinnedHeading';
import RestDay from './RestDay';

const BORDER = 1.5;

interface PinnedTeamProps {
    club: Team;
    listed: ListedDay;
    /** None on a day off. */
    game?: Game;
    /** Inside the card's padding. */
    width: number;
    onHide: () => void;
}

/** Whether the standings are those of a season that is over: in the winter, or on the way to opening day's first result. */
function isPastSeason({ day, history, summary }: ListedDay, game: Game | undefined): boolean {
    const season = history?.season ?? Infinity;
    if (game && !game.isReplay) return game.season > season;
    return Number(day.date.slice(0, 4)) > season && summary?.next?.season !== season;
}

export default function PinnedTeam({ club, listed, game, width, onHide }: PinnedTeamProps): ReactElement {
    const { palette } = useAppTheme();
    const isTablet = useIsTablet();
    const { day, history, summary } = listed;
    const standing = standingOf(history, club.id);
    const isPast = isPastSeason(listed, game);
    const news: RaceNews = isPast ? { details: [] } : raceNewsOf(club.id, history, summary?.postseason);
    const place = { team: names.team(club), place: standing?.place, season: history?.season };
    const title = standing ? t(isPast ? 'standings.pastPlace' : 'standings.place', place) : t('gameList.pinned.myTeam');

    const around = gamesAround(day.games, club.id, game);
    const [previous, next] = [around.previous ?? summary?.previous, around.next ?? summary?.next];
    // Before the day's game, the last result is shown. During it, only another game of that day is.
    const showsPrevious = !game || isUpcoming(game);
    const showsNext = around.next !== undefined || !game || !(isUpcoming(game) || isUnderWay(game));
    const otherGames = { club, date: day.date, teams: [...day.teams, ...(summary?.teams ?? [])] };

    return (
        <View style={styles.row}>
            <Panel testID="pinned" style={[styles.card, { borderColor: palette.emphasis }]}>
                <PinnedHeading
                    title={title}
                    headline={news.headline}
                    onOpenStandings={() => openStandings(day.date)}
                    onHide={onHide}
                />
                <View style={styles.face}>
                    {game ? (
                        <PinnedGame club={club} card={cardDataOf(game, day, history)} summary={summary} width={width} />
                    ) : (
                        <RestDay club={club} standing={isPast ? undefined : standing} />
                    )}
                    <FormLine lastFive={isPast ? [] : (summary?.lastFive ?? [])} streak={news.streak} details={news.details} />
                </View>
                {showsPrevious && previous && <OtherGame {...otherGames} game={previous} />}
                {showsNext && next && <OtherGame {...otherGames} game={next} isNext />}
            </Panel>
            {isTablet && history && standing && !isPast && (
                <Panel style={styles.beside}>
                    <StandingsTable league={standing.league} history={history} chosenId={club.id} width={width} />
                </Panel>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.md },
    card: { flex: 1, borderWidth: BORDER, paddingVertical: 0, paddingHorizontal: CARD_PADDING - BORDER },
    face: { flexGrow: 1, paddingBottom: space.tight },
    beside: { flex: 1, padding: CARD_PADDING },
});
