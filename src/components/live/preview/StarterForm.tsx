import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import { Milestones } from '@/components/players';
import { DecisionTag, Section } from '@/components/statLines';
import { followsRegularSeason, otherSide, playerIn, teamOn, type ScoredGame, type Side } from '@/domain';
import { useStatLines } from '@/hooks';
import { dates, names, t } from '@/locales';
import { space, SPREAD_ROW, useAppTheme } from '@/styles';
import Footnote from '../../common/Footnote';
import PlayerLine from '../PlayerLine';
import SeasonText from '../SeasonText';
import StatText from '../StatText';

const OUTINGS_SHOWN = 3;

interface StarterFormProps {
    scored: ScoredGame;
    side: Side;
    playerId: string;
}

/** A starter's season, his record against today's opponent, and his latest outings. */
export default function StarterForm({ scored, side, playerId }: StarterFormProps): ReactElement {
    const { colors } = useAppTheme();
    const opponent = teamOn(scored, otherSide(side));
    const versus = useStatLines(scored, 'split').lineOf(playerId, `pitching:opponent:${opponent.id}`);
    const outings = useStatLines(scored, 'last5')
        .linesOf(playerId)
        .filter(({ key }) => key.startsWith('pitching'))
        .slice(0, OUTINGS_SHOWN);
    const row = [styles.row, { borderTopColor: colors.outlineVariant }];

    return (
        <Section
            testID="starter-form"
            title={t(scored.game.status === 'lineup_set' ? 'preview.starter' : 'preview.probableStarter')}
        >
            <PlayerLine team={teamOn(scored, side)} player={playerIn(scored, playerId)} statRole="pitching">
                <SeasonText scored={scored} playerId={playerId} line="starter" />
                {followsRegularSeason(scored.game) && (
                    <SeasonText scored={scored} playerId={playerId} line="starter" scope="regular" />
                )}
            </PlayerLine>
            <Milestones scored={scored} playerId={playerId} role="pitching" />
            {versus && Boolean(versus.values.g) && (
                <View accessible style={row}>
                    <Label size={12} weight="bold">
                        {t('preview.versus', { team: names.team(opponent) })}
                    </Label>
                    <StatText line="versus" figures={versus} note={versus.partial && t('preview.onRecord')} />
                </View>
            )}
            {outings.map(({ key, date, opponent: faced, values }) => (
                <View key={key} accessible style={row}>
                    <View style={styles.when}>
                        <Footnote>{[date && dates.shortDay(date), faced && names.team(faced)].filter(Boolean).join(' ')}</Footnote>
                        <DecisionTag counts={values} />
                    </View>
                    <StatText line="outing" figures={{ values }} />
                </View>
            ))}
        </Section>
    );
}

const styles = StyleSheet.create({
    row: { ...SPREAD_ROW, borderTopWidth: StyleSheet.hairlineWidth, paddingTop: space.md },
    when: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
