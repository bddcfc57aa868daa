import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from 'react-native-paper';
import { Label, Notice, Placeholder, TeamBadge } from '@/components/common';
import { MenuSection } from '@/components/menu';
import { ballotOf, playerIn, teamOn, type MvpPoll, type ScoredGame } from '@/domain';
import { names, t } from '@/locales';
import { MIN_TARGET, space, useAppTheme } from '@/styles';

interface ResultsProps {
    scored: ScoredGame;
    poll: MvpPoll;
    /** The fan's latest vote was refused, since voting had closed. */
    wasTooLate: boolean;
    onChangeVote: () => void;
}

export default function Results({ scored, poll, wasTooLate, onChangeVote }: ResultsProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const visitors = ballotOf(scored, 'away');
    const isOpen = poll.status === 'open' && !wasTooLate;
    return (
        <>
            {!isOpen && <Notice icon="clock">{t(wasTooLate ? 'mvp.tooLate' : 'mvp.closed')}</Notice>}
            {poll.totalVotes === 0 ? (
                <Placeholder icon="star" title={t('mvp.noVotes')} />
            ) : (
                <MenuSection title={t('mvp.results', { total: poll.totalVotes })}>
                    {poll.results.map(({ playerId, percent }) => (
                        <View key={playerId} testID="mvp-result" style={styles.row}>
                            <TeamBadge team={teamOn(scored, visitors.includes(playerId) ? 'away' : 'home')} />
                            <View style={styles.player}>
                                <Label size={15} weight="medium">
                                    {names.fullPlayer(playerIn(scored, playerId))}
                                </Label>
                                <View style={[styles.bar, { backgroundColor: colors.outlineVariant }]}>
                                    <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.accent }]} />
                                </View>
                                {playerId === poll.myVote && (
                                    <Label size={13} muted>
                                        {t('mvp.yourVote')}
                                    </Label>
                                )}
                            </View>
                            <Label size={17} weight="bold" align="right" style={styles.percent}>{`${percent}%`}</Label>
                        </View>
                    ))}
                </MenuSection>
            )}
            {isOpen && (
                <Button mode="outlined" onPress={onChangeVote} contentStyle={styles.button}>
                    {t('mvp.change')}
                </Button>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.lg },
    player: { flex: 1, gap: space.xs },
    bar: { height: 4, borderRadius: 2 },
    percent: { minWidth: 56 },
    button: { minHeight: MIN_TARGET },
});
