import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Eyebrow, Icon, Label, Tappable, TeamBadge } from '@/components/common';
import { PlayerName, SeasonBrief } from '@/components/players';
import { otherSide, playerIn, teamOn, type ScoredGame, type StatRole } from '@/domain';
import { t } from '@/locales';
import { radius, space, TAP_ROW, useAppTheme } from '@/styles';
import type { Matchup } from './matchups';

interface MatchupPlayerProps {
    scored: ScoredGame;
    matchup: Matchup;
    role: StatRole;
    onChange: () => void;
}

/** One half of the matchup: who he is, his season in brief, and the way to someone else. */
export default function MatchupPlayer({ scored, matchup, role, onChange }: MatchupPlayerProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const { fontScale } = useWindowDimensions();
    const player = playerIn(scored, matchup[role]);
    return (
        <View
            testID={`contender-${role}`}
            style={[styles.contender, { flexBasis: 120 * fontScale, borderColor: colors.outlineVariant }]}
        >
            <View style={styles.who}>
                <TeamBadge team={teamOn(scored, role === 'batting' ? matchup.side : otherSide(matchup.side))} size={24} />
                {player ? (
                    <PlayerName player={player} role={role} size={15} standalone numberOfLines={2} />
                ) : (
                    <Label muted>{t('data.nobody')}</Label>
                )}
            </View>
            <View style={styles.season}>{player && <SeasonBrief scored={scored} playerId={player.id} role={role} />}</View>
            <Tappable
                aria-label={t(`data.pick.${role}`)}
                onPress={onChange}
                style={[styles.change, { borderColor: colors.outlineVariant }]}
            >
                <Eyebrow>{t(`data.role.${role}`)}</Eyebrow>
                <Label size={13} weight="semibold" color={palette.accent} style={styles.changeText}>
                    {t('data.change')}
                </Label>
                <Icon name="chevronDown" size={16} color={palette.accent} />
            </Tappable>
        </View>
    );
}

const styles = StyleSheet.create({
    contender: { flexGrow: 1, flexShrink: 1, borderWidth: 1, borderRadius: radius.row, paddingTop: space.tight },
    who: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.tight },
    season: { flexGrow: 1, paddingHorizontal: space.tight, paddingTop: space.xs, paddingBottom: space.md },
    change: { ...TAP_ROW, borderTopWidth: 1, paddingLeft: space.tight, paddingRight: space.sm },
    changeText: { flex: 1, textAlign: 'right' },
});
