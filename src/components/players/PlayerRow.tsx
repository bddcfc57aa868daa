import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Tappable, TeamBadge } from '@/components/common';
import type { Player, StatRole, Team } from '@/domain';
import { names } from '@/locales';
import { useAppSelector } from '@/state';
import { space, useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';

interface PlayerRowProps {
    player: Player;
    team: Team | undefined;
    /** Beside his name. */
    reading?: string;
    /** Under his name, after his team. */
    facts?: (string | false | undefined)[];
    /** What his page opens on. */
    opens?: { competition: string; role: StatRole };
    left?: ReactNode;
    right: ReactNode;
}

/** A player in a list, tinted if he is of the fan's club. It opens his page. */
export default function PlayerRow({ player, team, reading, facts = [], opens, left, right }: PlayerRowProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const isOfFavorite = useAppSelector(({ preferences }) => preferences.favoriteTeamId === team?.id);
    return (
        <Tappable
            role="link"
            testID={`player-${player.id}`}
            onPress={() => router.push({ pathname: '/player/[id]', params: { id: player.id, ...opens } })}
            style={[styles.row, { borderColor: colors.outlineVariant }, isOfFavorite && { backgroundColor: palette.warning.fill }]}
        >
            {left}
            {team && <TeamBadge team={team} />}
            <View style={styles.who}>
                <Label size={15} weight="semibold">
                    {names.fullPlayer(player)}
                    {reading && <Footnote>{`  ${reading}`}</Footnote>}
                </Label>
                <Footnote>{[team && names.team(team), ...facts].filter(Boolean).join(' · ')}</Footnote>
            </View>
            {right}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.tight,
        paddingVertical: space.md,
        paddingHorizontal: space.sm,
        marginHorizontal: -space.sm,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
    who: { flex: 1 },
});
