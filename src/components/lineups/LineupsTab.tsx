import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Notice, Placeholder } from '@/components/common';
import { ProvisionalNote, StatsPage } from '@/components/statLines';
import { isUpcoming, type ScoredGame } from '@/domain';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import { space, useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';
import TeamLists from './TeamLists';

const BATTING_SIDES = ['R', 'L', 'S'] as const;

export default function LineupsTab({ scored }: { scored: ScoredGame }): ReactElement {
    const { battingSide } = useAppTheme().palette;
    const season = useStatLines(scored, 'season');
    const regular = useStatLines(scored, 'regular');
    const lines = scored.lineup.flatMap(({ playerId }) => season.linesOf(playerId));
    const lacksOrder = scored.game.coverage === 'box' && scored.lineup.every(({ order }) => order === null);
    if (scored.lineup.length === 0) return <Placeholder title={t(isUpcoming(scored.game) ? 'lineups.notYet' : 'lineups.none')} />;
    return (
        <StatsPage testID="lineups-tab" credit={scored.game.credit}>
            <View style={styles.key}>
                {BATTING_SIDES.map((side) => (
                    <Label key={side} size={12} muted>
                        <Label size={12} weight="bold" color={battingSide[side]}>
                            {t(`players.side.${side}`)}
                        </Label>
                        {` ${t(`players.bats.${side}`)}`}
                    </Label>
                ))}
                <Footnote>{t('lineups.armKey')}</Footnote>
            </View>
            {lacksOrder && <Notice tone="neutral">{t('lineups.noOrder')}</Notice>}
            <TeamLists scored={scored} kind="order" />
            <TeamLists scored={scored} kind="bench" />
            <Footnote>
                {t(regular.isEmpty ? 'lineups.span' : 'lineups.spanWithRegular', { span: t(`figures.span.${scored.game.phase}`) })}
            </Footnote>
            {lines.some(({ partial }) => partial) && <Footnote>{t('boxScore.partialRate')}</Footnote>}
            <ProvisionalNote lines={lines.filter(({ key }) => key === 'pitching')} />
        </StatsPage>
    );
}

const styles = StyleSheet.create({
    key: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xl },
});
