import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Team } from '@/domain';
import { inkOn, useAppTheme } from '@/styles';
import Label from './Label';

interface TeamBadgeProps {
    team: Pick<Team, 'letter' | 'colorHex'>;
    size?: number;
}

export default function TeamBadge({ team, size = 28 }: TeamBadgeProps): ReactElement {
    const { palette } = useAppTheme();
    const disc = {
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: team.colorHex,
        borderColor: palette.badgeRim,
    };
    const letterSize = Math.max(11, size * (team.letter.length > 1 ? 0.38 : 0.48));
    return (
        <View aria-hidden style={[styles.disc, disc]}>
            <Label
                size={letterSize}
                weight="bold"
                color={inkOn(team.colorHex)}
                allowFontScaling={false}
                style={team.letter.length > 2 && styles.tight}
            >
                {team.letter}
            </Label>
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
    tight: { letterSpacing: -0.6 },
});
