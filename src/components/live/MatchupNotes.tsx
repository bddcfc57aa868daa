import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import { PlayerName } from '@/components/players';
import { figureOf, isMeaningful, playerIn, runnerSituation, type StatLine, type StatRole } from '@/domain';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import { space, SPREAD_ROW, useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';
import type { ShownAtBatProps } from './shownAtBat';

/** What a broadcaster would add: who comes next, their past meetings, and his record in this spot. */
export default function MatchupNotes({ scored, shownAtBat: { plateAppearance, stage } }: ShownAtBatProps): ReactElement | null {
    const { colors } = useAppTheme();
    const { game, dueUp } = scored;
    const { batterId, pitcherId } = plateAppearance;
    const meetings = useStatLines(scored, 'vsPitcher3y').lineOf(batterId, pitcherId);
    const clutch = useStatLines(scored, 'split').lineOf(batterId, 'batting:runners:scoring');
    const isAtBat = stage === 'atBat';
    const hasChance = runnerSituation(isAtBat ? game.runners : plateAppearance.before.runners) === 'scoring';
    const coming = game.matchup;
    if (!coming) return null;
    const nextId = isAtBat ? dueUp[1] : coming.batterId;
    const nextIs = isAtBat ? 'onDeck' : game.isBetweenHalves ? 'leadsOff' : 'upNext';
    const isRelieved = !game.isBetweenHalves && coming.pitcherId !== pitcherId;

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
            <Footnote>{title}</Footnote>
            <PlayerName player={playerIn(scored, playerId)} role={role} size={12} standalone />
        </View>
    );
    const { h, ab, hr } = meetings?.values ?? {};
    const record = [t('live.hitsInAtBats', { h, ab }), hr && t('live.figure.hr', { value: hr })].filter(Boolean);
    const clutchTitle = t(game.phase === 'postseason' ? 'live.scoringPositionInPostseason' : 'live.scoringPosition');

    return (
        <View style={[styles.notes, { borderTopColor: colors.outlineVariant }]}>
            {nextId && renderPlayer(t(`live.${nextIs}`), nextId, 'batting')}
            {isRelieved && renderPlayer(t('live.nowPitching'), coming.pitcherId, 'pitching')}
            {!isRelieved &&
                isMeaningful(meetings) &&
                renderFigure(t('live.headToHead'), record.join(t('live.betweenFigures')), meetings)}
            {!isRelieved && hasChance && isMeaningful(clutch) && renderFigure(clutchTitle, figureOf('avg', clutch?.values), clutch)}
        </View>
    );
}

const styles = StyleSheet.create({
    notes: { ...SPREAD_ROW, minHeight: 25, borderTopWidth: 1, paddingTop: space.xs },
    player: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
});
