import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, TeamBadge } from '@/components/common';
import type { Player, ScoredGame } from '@/domain';
import { names, t } from '@/locales';
import { space, useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';
import { positionsOf } from './playerFacts';

/** The heading never scrolls away, so a larger name would take the page's room. */
const LARGEST_NAME = 1.4;

export default function PlayerHeading({ scored, player }: { scored: ScoredGame; player: Player }): ReactElement {
    const { battingSide } = useAppTheme().palette;
    const { bats, throws, number } = player;
    const team = scored.teams.find(({ id }) => id === player.teamId);
    const positions = positionsOf(scored, player.id).map((position) => t(`players.positionName.${position}`));
    return (
        <View style={styles.heading}>
            {team && <TeamBadge team={team} size={40} />}
            <View style={styles.text}>
                <Label role="heading" aria-level={1} size={18} weight="bold" maxFontSizeMultiplier={LARGEST_NAME}>
                    {names.fullPlayer(player)}
                    {number !== null && (
                        <Label size={15} weight="semibold" muted maxFontSizeMultiplier={LARGEST_NAME}>{`  #${number}`}</Label>
                    )}
                </Label>
                <View style={styles.facts}>
                    <Footnote>{[team && names.team(team), ...positions].filter(Boolean).join(' · ')}</Footnote>
                    {throws && (
                        <Label size={12} weight="semibold" color={battingSide[throws]}>
                            {t(`players.throws.${throws}`)}
                        </Label>
                    )}
                    {bats && (
                        <Label size={12} weight="semibold" color={battingSide[bats]}>
                            {t(`players.bats.${bats}`)}
                        </Label>
                    )}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
    text: { flex: 1, gap: 2 },
    facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
