import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/common';
import { isCalledOff, isNotableStreak, marksOf, type ScoredGame, type StatRole } from '@/domain';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import { space } from '@/styles';
import { gameLineOf } from './playerFacts';
import type { RoleProps } from './roleProps';
import StreakTag from './StreakTag';

/** Whether he is in the game, or is named to start it, and it is not over. */
function canAddTo({ game, lineup }: ScoredGame, playerId: string, role: StatRole): boolean {
    if (game.status === 'final' || isCalledOff(game)) return false;
    const entries = lineup.filter(
        (entry) => entry.playerId === playerId && (role === 'batting' ? entry.order !== null : entry.position === 'P')
    );
    if (entries.length > 0) return entries.some(({ state }) => state === 'playing');
    return role === 'batting' ? lineup.length === 0 : Object.values(game.probableStarters).includes(playerId);
}

/** A player's streak, and the round numbers that he has reached in this game or could. Nothing if he has neither. */
export default function Milestones({ scored, playerId, role }: RoleProps): ReactElement | null {
    const streak = useStatLines(scored, 'streak').lineOf(playerId, role);
    const season = useStatLines(scored, 'season').lineOf(playerId, role);
    const isSure = season && !season.partial && ['regular', 'interleague'].includes(scored.game.phase);
    const marks = isSure
        ? marksOf(role, season.values, gameLineOf(scored, playerId, role)).filter(
              ({ toGo }) => toGo === 0 || canAddTo(scored, playerId, role)
          )
        : [];
    if (marks.length === 0 && !(streak && isNotableStreak(role, streak.values))) return null;
    return (
        <View testID={`milestones-${role}`} style={styles.tags}>
            {streak && <StreakTag role={role} streak={streak.values} isAtLeast={Boolean(streak.partial)} />}
            {marks.map(({ name, target, toGo }) => (
                <Tag key={name} tone={toGo === 0 ? 'success' : 'info'}>
                    {t(toGo === 0 ? 'players.mark.reached' : 'players.mark.toGo', {
                        mark: t(`players.mark.${name}`, { target }),
                        toGo,
                    })}
                </Tag>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.xs },
});
