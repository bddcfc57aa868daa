import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, Label, Panel } from '@/components/common';
import type { Play, WinChance } from '@/domain';
import { t } from '@/locales';
import { MIN_TARGET, space, useAppTheme } from '@/styles';
import Footnote from '../../common/Footnote';
import PlayStory from '../PlayStory';
import type { Narrator } from '../useNarrator';
import ChanceGraph from './ChanceGraph';
import { chanceTexts } from './chanceText';
import type { GraphedGame } from './graphGeometry';

interface ChancePanelProps extends GraphedGame {
    opening: WinChance;
    plays: Play[];
    /** By default it tells of the latest. */
    picked?: Play;
    narrator: Narrator;
    onPick: (play: Play) => void;
}

/** The last play, and where it left the chance to win. */
function ChancePanel({ opening, plays, picked, narrator, onPick, ...game }: ChancePanelProps): ReactElement {
    const { colors } = useAppTheme();
    const { teams } = narrator;
    const play = picked ?? plays.at(-1);
    const isOver = game.status === 'final' && play === plays.at(-1);
    const [likeliest, next] = chanceTexts(picked?.chanceAfter ?? game.winChance ?? opening, teams, isOver);

    return (
        <Panel style={styles.panel}>
            {play && (
                <View
                    testID="last-play"
                    accessible
                    aria-live="polite"
                    style={[styles.play, { borderBottomColor: colors.outlineVariant }]}
                >
                    <PlayStory play={play} narrator={narrator} showsInning />
                </View>
            )}
            <View testID="win-chance" style={styles.chance}>
                <View style={styles.heading}>
                    <Eyebrow>{t('live.chance.title')}</Eyebrow>
                    <Label size={11} muted>
                        {t('live.chance.caveat')}
                    </Label>
                </View>
                <View style={styles.figuresAndGraph}>
                    <View style={styles.figures}>
                        <Label size={17} weight="bold">
                            {likeliest}
                        </Label>
                        {next && <Footnote>{next}</Footnote>}
                    </View>
                    <View style={styles.graph}>
                        <ChanceGraph {...game} {...{ teams, opening, plays, onPick }} current={play} height={MIN_TARGET} />
                    </View>
                </View>
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { paddingHorizontal: space.tight, paddingVertical: space.md, gap: space.sm },
    play: { flexDirection: 'row', borderBottomWidth: 1, paddingBottom: space.sm },
    chance: { gap: space.xs },
    heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
    figuresAndGraph: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    figures: { width: '42%' },
    graph: { flex: 1 },
});

export default memo(ChancePanel);
