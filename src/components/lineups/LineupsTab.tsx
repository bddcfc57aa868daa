import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Placeholder } from '@/components/common';
import { AfterFirstFrame, StatsPage } from '@/components/statLines';
import { isUpcoming, type ScoredGame } from '@/domain';
import { t } from '@/locales';
import { space, useAppTheme } from '@/styles';
import TeamLists from './TeamLists';

const BATTING_SIDES = ['R', 'L', 'S'] as const;

export default function LineupsTab({ scored }: { scored: ScoredGame }): ReactElement {
    const { battingSide } = useAppTheme().palette;
    if (scored.lineup.length === 0)
        return <Placeholder title={t(isUpcoming(scored.game) ? 'game.lineups.notYet' : 'game.lineups.none')} />;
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
            </View>
            <TeamLists scored={scored} kind="order" />
            <AfterFirstFrame>
                <TeamLists scored={scored} kind="bench" />
            </AfterFirstFrame>
        </StatsPage>
    );
}

const styles = StyleSheet.create({
    key: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xl },
});
