import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, TeamBadge } from '@/components/common';
import { battingSide, SIDES, type Half, type Team } from '@/domain';
import { names, t } from '@/locales';
import { NO_ANCHOR, space, useAppTheme } from '@/styles';
import { halfKey } from './logSections';
import type { Landmarks } from './useLogScroll';

interface HalfHeadingProps {
    /** 0 before the game. */
    inning: number;
    half: Half;
    teams: Team[];
    landmarks: Landmarks;
}

function HalfHeading({ inning, half, teams, landmarks }: HalfHeadingProps): ReactElement {
    const { colors } = useAppTheme();
    const team = inning > 0 ? teams[SIDES.indexOf(battingSide(half))] : undefined;
    return (
        <View ref={landmarks(halfKey(inning, half))} style={[styles.half, NO_ANCHOR, { backgroundColor: colors.surfaceVariant }]}>
            <Label role="heading" aria-level={3} size={13} weight="bold">
                {team ? t(`common.inning.${half}`, { inning }) : t('live.log.beforeGame')}
            </Label>
            {team && (
                <Label size={12} muted style={styles.grow}>
                    {t('live.log.batting', { team: names.team(team) })}
                </Label>
            )}
            {team && <TeamBadge team={team} size={team.letter.length > 1 ? 26 : 20} />}
        </View>
    );
}

const styles = StyleSheet.create({
    half: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.tight },
    grow: { flex: 1 },
});

export default memo(HalfHeading);
