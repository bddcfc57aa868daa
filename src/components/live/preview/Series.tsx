import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Tappable, TeamBadge } from '@/components/common';
import { Section } from '@/components/statLines';
import { leaderOf, teamOn, type Preview, type ScoredGame, type Side } from '@/domain';
import { dates, names, t } from '@/locales';
import { MIN_TARGET, radius, space, useAppTheme } from '@/styles';
import Footnote from '../../common/Footnote';

/** How the two clubs have fared against each other, with their latest games, the oldest first. */
export default function Series({ scored, series }: { scored: ScoredGame; series: Preview['series'] }): ReactElement | null {
    const { colors } = useAppTheme();
    const { wins, ties, latest, isPartial } = series;
    const [left, right] = names.sides;
    const games = wins.away + wins.home + ties;
    if (games === 0) return null;

    const renderSide = (side: Side): ReactElement => (
        <View style={[styles.side, side === right && styles.mirrored]}>
            <TeamBadge team={teamOn(scored, side)} />
            <Label size={13} weight="semibold" numberOfLines={1} style={styles.name}>
                {names.team(teamOn(scored, side))}
            </Label>
        </View>
    );
    const renderMeeting = ({ gameId, date, score }: (typeof latest)[number]): ReactElement => {
        const winner = leaderOf(score);
        return (
            <Tappable
                key={gameId}
                role="link"
                onPress={() => router.push(`/game/${gameId}`)}
                style={[styles.meeting, { backgroundColor: colors.surfaceVariant }]}
            >
                <Label size={11} muted>
                    {dates.shortDay(date)}
                </Label>
                <Label size={13} weight="bold">{`${score[left]}–${score[right]}`}</Label>
                <Label size={11} weight="semibold" muted numberOfLines={1}>
                    {winner ? t('preview.wonBy', { team: names.initial(teamOn(scored, winner)) }) : t('common.outcome.tie')}
                </Label>
            </Tappable>
        );
    };

    return (
        <Section
            testID="series"
            title={t(scored.game.phase === 'postseason' ? 'preview.postseasonSeries' : 'preview.seasonSeries')}
        >
            <View accessible style={styles.tally}>
                {renderSide(left)}
                <View style={styles.figures}>
                    <Label size={24} weight="bold">{`${wins[left]}–${wins[right]}`}</Label>
                    {ties > 0 && <Footnote>{t('preview.ties', { ties })}</Footnote>}
                </View>
                {renderSide(right)}
            </View>
            <View style={styles.meetings}>{[...latest].reverse().map(renderMeeting)}</View>
            {isPartial && <Footnote>{t('preview.partial')}</Footnote>}
        </Section>
    );
}

const styles = StyleSheet.create({
    tally: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
    mirrored: { flexDirection: 'row-reverse' },
    name: { flexShrink: 1 },
    figures: { alignItems: 'center' },
    meetings: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
    meeting: { flexGrow: 1, minWidth: MIN_TARGET, alignItems: 'center', borderRadius: radius.row, paddingVertical: space.xs },
});
