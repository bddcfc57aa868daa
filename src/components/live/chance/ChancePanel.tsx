import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, Icon, Label, Panel, Tappable } from '@/components/common';
import type { Play, WinChance } from '@/domain';
import { t } from '@/locales';
import { MIN_TARGET, space, useAppTheme } from '@/styles';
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
    const { colors, palette } = useAppTheme();
    const { teams } = narrator;
    const play = picked ?? plays.at(-1);
    const isOver = game.status === 'final' && play === plays.at(-1);
    const [likeliest, next] = chanceTexts(picked?.chanceAfter ?? game.winChance ?? opening, teams, isOver);

    const renderStep = (from: Play, step: -1 | 1): ReactElement => {
        const to = plays[plays.indexOf(from) + step];
        return (
            <Tappable disabled={!to} onPress={() => to && onPick(to)} style={[styles.step, step === 1 && styles.forward]}>
                <Icon name={step === 1 ? 'chevronRight' : 'chevronLeft'} size={16} color={palette.accent} />
                <Label size={13} weight="semibold" color={palette.accent}>
                    {t(step === 1 ? 'live.nextPlay' : 'live.previousPlay')}
                </Label>
            </Tappable>
        );
    };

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
                <View style={styles.figures}>
                    <Eyebrow>{t('live.chance.title')}</Eyebrow>
                    <Label size={17} weight="bold">
                        {likeliest}
                    </Label>
                    {next && (
                        <Label size={12} muted>
                            {next}
                        </Label>
                    )}
                </View>
                <View style={styles.graph}>
                    <ChanceGraph
                        {...game}
                        teams={teams}
                        opening={opening}
                        plays={plays}
                        current={play}
                        height={MIN_TARGET}
                        onPick={onPick}
                    />
                    <Label size={11} muted align="right">
                        {t('live.chance.caveat')}
                    </Label>
                </View>
            </View>
            {picked && (
                <View style={styles.steps}>
                    {renderStep(picked, -1)}
                    {renderStep(picked, 1)}
                </View>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { paddingHorizontal: space.tight, paddingTop: space.md, paddingBottom: space.xs, gap: space.md },
    play: { flexDirection: 'row', borderBottomWidth: 1, paddingBottom: space.md },
    chance: { flexDirection: 'row', gap: space.md },
    figures: { width: '39%' },
    graph: { flex: 1, gap: space.xs },
    steps: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -space.md },
    step: { minHeight: MIN_TARGET, flexDirection: 'row', alignItems: 'center', gap: 2 },
    forward: { flexDirection: 'row-reverse' },
});

export default memo(ChancePanel);
