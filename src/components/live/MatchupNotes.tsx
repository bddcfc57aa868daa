import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import { PlayerName } from '@/components/players';
import { figureOf, NO_FIGURE, playerIn, runnerSituation, type StatLine, type StatRole } from '@/domain';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import { space, useAppTheme } from '@/styles';
import type { ShownAtBatProps } from './shownAtBat';

/** What a broadcaster would add: their past meetings, his record in this spot, and who comes next. */
export default function MatchupNotes({ scored, shownAtBat: { plateAppearance, stage } }: ShownAtBatProps): ReactElement {
    const { colors } = useAppTheme();
    const { game, dueUp } = scored;
    const { batterId, pitcherId } = plateAppearance;
    const meetings = useStatLines(scored, 'vsPitcher3y').lineOf(batterId, pitcherId);
    const clutch = useStatLines(scored, 'split').lineOf(batterId, 'batting:runners:scoring');
    const isAtBat = stage === 'atBat';
    const hasChance = runnerSituation(isAtBat ? game.runners : plateAppearance.before.runners) === 'scoring';
    const coming = game.isBetweenHalves && !isAtBat ? null : game.matchup;
    const nextId = coming && (isAtBat ? dueUp[1] : coming.batterId);

    const renderFigure = (title: string, figure: string, line: StatLine | undefined): ReactElement => (
        <Label size={12} muted>
            {`${title} `}
            <Label size={12} weight="semibold">
                {figure}
            </Label>
            {line?.partial && ` ${t('live.partial', { games: line.partial.games })}`}
        </Label>
    );
    const renderPlayer = (title: string, playerId: string, role: StatRole): ReactElement => (
        <View style={styles.player}>
            <Label size={12} muted>
                {title}
            </Label>
            <PlayerName player={playerIn(scored, playerId)} role={role} size={12} standalone />
        </View>
    );
    const { pa, h, ab, hr } = meetings?.values ?? {};
    const record = pa ? [t('live.hitsInAtBats', { h, ab }), hr && t('live.figure.hr', { value: hr })] : [NO_FIGURE];

    return (
        <View style={[styles.notes, { borderTopColor: colors.outlineVariant }]}>
            {renderFigure(t('live.headToHead'), record.filter(Boolean).join(t('live.betweenFigures')), pa ? meetings : undefined)}
            {hasChance &&
                renderFigure(t('live.scoringPosition'), figureOf('avg', clutch?.values), clutch?.values.ab ? clutch : undefined)}
            {coming && coming.pitcherId !== pitcherId && renderPlayer(t('live.nowPitching'), coming.pitcherId, 'pitching')}
            {nextId && renderPlayer(t(isAtBat ? 'live.onDeck' : 'live.upNext'), nextId, 'batting')}
        </View>
    );
}

const styles = StyleSheet.create({
    notes: {
        minHeight: 27,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: space.md,
        borderTopWidth: 1,
        paddingTop: space.sm,
    },
    player: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
});
