import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Label, OutcomeMark, Tappable } from '@/components/common';
import { otherSide, outcomeFor, scoreOf, sideOfTeam, type Game, type Team, type TeamSummary } from '@/domain';
import { dates, names, t } from '@/locales';
import { MIN_TARGET, space } from '@/styles';
import { openGame, teamListed } from '../cardData';
import CardLine, { Mention } from '../CardLine';

interface OtherGameProps {
    club: Team;
    game: Game;
    teams: Team[];
    isNext?: boolean;
}

/** "Jul 9 **Win 5–3** at Giants", or "Next **Jul 11 14:00** vs Carp". A past day's card tells no later result. */
function OtherGame({ club, game, teams, isNext }: OtherGameProps): ReactElement {
    const side = sideOfTeam(game, club.id) ?? 'home';
    const opponent = teamListed({ game, teams }, otherSide(side));
    const outcome = !isNext && outcomeFor(game, side);
    const lead = isNext ? t('gameList.pinned.next') : dates.shortDay(game.date);
    const gist = outcome
        ? `${t(`common.outcome.${outcome}`)} ${scoreOf(game, side)}–${scoreOf(game, otherSide(side))}`
        : `${dates.shortDay(game.startTime ?? game.date)} ${dates.time(game.startTime)}`;
    return (
        <Tappable onPress={() => openGame(game)} style={styles.part}>
            <Mention lead={lead} name={gist} tail={opponent && t(`gameList.pinned.${side}`, { team: names.team(opponent) })} />
            <Icon name="chevronRight" size={14} />
        </Tappable>
    );
}

interface FormLinesProps {
    club: Team;
    summary?: TeamSummary;
    /** Until the day's game begins, the last result is the news. */
    showsPrevious: boolean;
    showsNext: boolean;
}

/** The foot of the pinned card: the last five results, and the games before and after this day. */
export default function FormLines({ club, summary, showsPrevious, showsNext }: FormLinesProps): ReactElement {
    const { lastFive = [], previous, next, teams = [] } = summary ?? {};
    const spoken = `${t('gameList.pinned.lastFive')}: ${lastFive.map((outcome) => t(`common.outcome.${outcome}`)).join(', ')}`;
    const last = showsPrevious && previous;
    const coming = showsNext && next;
    // Room is kept while the summary loads.
    if (summary && lastFive.length === 0 && !last && !coming) return <View style={styles.bare} />;
    return (
        <CardLine style={styles.foot}>
            {lastFive.length > 0 && (
                <View accessible role="img" aria-label={spoken} style={[styles.part, styles.form]}>
                    <Label size={13} muted style={styles.formTitle}>
                        {t('gameList.pinned.lastFive')}
                    </Label>
                    {lastFive.map((outcome, index) => (
                        <OutcomeMark key={index} outcome={outcome} />
                    ))}
                </View>
            )}
            {last && <OtherGame club={club} game={last} teams={teams} />}
            {coming && <OtherGame club={club} game={coming} teams={teams} isNext />}
        </CardLine>
    );
}

const styles = StyleSheet.create({
    foot: { paddingTop: 0, rowGap: 0, columnGap: space.sm, minHeight: MIN_TARGET + 1 },
    bare: { height: space.lg },
    part: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: MIN_TARGET },
    form: { minHeight: 0, paddingVertical: space.md },
    formTitle: { marginRight: space.xs },
});
