import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Label, OutcomeMark, Tag, Tappable } from '@/components/common';
import { otherSide, outcomeFor, scoreOf, sideOfTeam, type Game, type Team } from '@/domain';
import { dates, names, t } from '@/locales';
import { space, TAP_ROW, useAppTheme } from '@/styles';
import Footnote from '../../common/Footnote';
import { openGame, teamListed } from '../cardData';
import { Mention } from '../CardLine';

interface OtherGameProps {
    club: Team;
    game: Game;
    teams: Team[];
    /** The list's date. */
    date: string;
    isNext?: boolean;
}

/** "Jul 9 ○ **Win 5–3** at Giants", or "Next **Sun, Jul 11 14:00** vs Carp". A past day's card tells no later result. */
export default function OtherGame({ club, game, teams, date, isNext }: OtherGameProps): ReactElement {
    const { colors } = useAppTheme();
    const side = sideOfTeam(game, club.id) ?? 'home';
    const opponent = teamListed({ game, teams }, otherSide(side));
    const outcome = isNext ? null : outcomeFor(game, side);
    const lead = isNext ? t('gameList.pinned.next') : dates.shortDay(game.date, date);
    const score = {
        outcome: outcome && t(`common.outcome.${outcome}`),
        ours: scoreOf(game, side),
        theirs: scoreOf(game, otherSide(side)),
    };
    const day = game.startTime ?? game.date;
    const start = t('gameList.pinned.start', {
        day: dates.shortDay(day, date),
        weekday: dates.weekday(day),
        time: dates.time(game.startTime),
    });
    const gist = isNext ? start : outcome ? t('gameList.pinned.result', score) : t('common.status.final');
    const place = { team: opponent && names.team(opponent), park: names.wording(game.park) };
    const tail = t(`gameList.pinned.${place.park ? 'atPark' : 'meeting'}.${side}`, place);
    // An exhibition is labelled, so that its result is not taken for one that counts.
    const exhibition = game.phase === 'exhibition' ? names.wording(game.tournament) : '';
    return (
        <Tappable
            // In Japanese the result is only a drawn mark.
            aria-label={[lead, outcome ? t('gameList.pinned.spokenResult', score) : gist, tail, exhibition].join(' ').trim()}
            onPress={() => openGame(game)}
            style={[styles.row, { borderTopColor: colors.outlineVariant }]}
        >
            <Footnote>{lead}</Footnote>
            <View style={styles.gist}>
                {outcome && <OutcomeMark outcome={outcome} />}
                <Mention name={gist} />
                <Label size={12} muted style={styles.tail}>
                    {tail}
                </Label>
                {exhibition !== '' && <Tag style={styles.exhibition}>{exhibition}</Tag>}
            </View>
            <Icon name="chevronRight" size={14} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: { ...TAP_ROW, gap: space.md, paddingVertical: space.sm, borderTopWidth: 1 },
    gist: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs, rowGap: 2 },
    tail: { flexShrink: 1 },
    exhibition: { paddingVertical: 0 },
});
