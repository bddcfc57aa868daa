import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, Label, Tappable } from '@/components/common';
import { isUnderWay, scoreOf, teamIdOf, type Game } from '@/domain';
import { useLiveDocument } from '@/hooks';
import { names, t } from '@/locales';
import { dayResource } from '@/state';
import { radius, space, TAP_ROW, useAppTheme } from '@/styles';
import { progressText } from './progressText';

/** A day of regional tournaments has hundreds; the list is the place for those. */
const MOST_SHOWN = 16;

/** The day's other games of the same kind. */
export default function OtherGames({ game }: { game: Game }): ReactElement | null {
    const { colors, palette } = useAppTheme();
    const day = useLiveDocument(dayResource(game.resumeDates.at(-1) ?? game.date)).document;
    const isAlike = (other: Game): boolean =>
        other.isFarm === game.isFarm && names.wording(other.tournament) === names.wording(game.tournament);
    const others = (day?.games ?? [])
        .filter(({ id, genre }) => id !== game.id && genre === game.genre)
        .sort((a, b) => Number(isAlike(b)) - Number(isAlike(a)))
        .slice(0, MOST_SHOWN);
    if (!day || others.length === 0) return null;

    const renderGame = (other: Game): ReactElement => (
        <Tappable
            key={other.id}
            testID={`other-${other.id}`}
            role="link"
            onPress={() => router.replace(`/game/${other.id}`)}
            style={[styles.game, { backgroundColor: colors.background, borderColor: colors.outlineVariant }]}
        >
            <View style={styles.teams}>
                {names.sides.map((side) => {
                    const team = day.teams.find(({ id }) => id === teamIdOf(other, side));
                    return (
                        <View key={side} style={styles.team}>
                            <Label size={13} numberOfLines={1} style={styles.teams}>
                                {team && names.team(team)}
                            </Label>
                            <Label size={13} weight="bold">
                                {scoreOf(other, side)}
                            </Label>
                        </View>
                    );
                })}
            </View>
            <View style={styles.standing}>
                <Label size={11} weight="semibold" muted color={isUnderWay(other) ? palette.live : undefined} align="right">
                    {progressText(other)}
                </Label>
                {other.isFarm && (
                    <Label size={11} muted align="right">
                        {t('common.farm')}
                    </Label>
                )}
            </View>
        </Tappable>
    );

    return (
        <>
            <Eyebrow role="heading" aria-level={2}>
                {t('game.otherGames')}
            </Eyebrow>
            <View style={styles.games}>{others.map(renderGame)}</View>
        </>
    );
}

const styles = StyleSheet.create({
    games: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.sm },
    game: {
        ...TAP_ROW,
        width: '49%',
        gap: space.sm,
        borderWidth: 1,
        borderRadius: radius.row,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    teams: { flex: 1 },
    team: { flexDirection: 'row', gap: space.xs },
    standing: { minWidth: 44, maxWidth: '45%' },
});
