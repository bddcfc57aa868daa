import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import { biggestPlays, outcomeFor, tellsWholeGame, type ScoredGame } from '@/domain';
import { t } from '@/locales';
import { space } from '@/styles';
import ChanceGraph from '../chance/ChanceGraph';
import RankMark from '../chance/RankMark';
import PlayRow from '../PlayRow';
import PlayList, { type PlaysProps } from './PlayList';

const PLAYS_SHOWN = 3;
const GRAPH_HEIGHT = 104;

export default function HowItWasWon({ scored, plays, ...row }: PlaysProps & { scored: ScoredGame }): ReactElement {
    const { game, teams, openingWinChance } = scored;
    const { status, inning, half, scheduledInnings, winChance } = game;
    const biggest = biggestPlays(plays, PLAYS_SHOWN);
    return (
        <PlayList testID="how-it-was-won" title={t(outcomeFor(game, 'home') === 'tie' ? 'recap.howItWent' : 'recap.howItWasWon')}>
            <View style={styles.graph}>
                <ChanceGraph
                    {...{ status, inning, half, scheduledInnings, winChance, teams, plays }}
                    opening={openingWinChance}
                    ranked={biggest}
                    height={GRAPH_HEIGHT}
                    onPick={row.onPick}
                />
                <Label size={11} muted>
                    {t(tellsWholeGame(scored) ? 'recap.caveat' : 'recap.caveatWithGaps')}
                </Label>
            </View>
            {biggest.map((play, index) => (
                <PlayRow
                    key={play.entry.id}
                    testID="biggest-play"
                    play={play}
                    marker={<RankMark rank={index + 1} />}
                    showsInning
                    {...row}
                />
            ))}
        </PlayList>
    );
}

const styles = StyleSheet.create({
    graph: { paddingLeft: space.lg, paddingRight: space.xl, paddingTop: space.xs, paddingBottom: space.md, gap: 2 },
});
