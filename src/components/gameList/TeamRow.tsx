import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Label, TeamBadge } from '@/components/common';
import { outcomeFor, scoreOf, type Side } from '@/domain';
import { names, t } from '@/locales';
import { space } from '@/styles';
import { standingOf, teamListed, type CardData } from './cardData';

// On a narrower screen, ソフトバンク at full size would wrap.
const ROOM_FOR_NAMES = 350;

interface TeamRowProps {
    card: CardData;
    side: Side;
}

export default function TeamRow({ card, side }: TeamRowProps): ReactElement | null {
    const isNarrow = useWindowDimensions().width < ROOM_FOR_NAMES;
    const { game, history } = card;
    const team = teamListed(card, side);
    if (!team) return null;
    const standing = history?.season === game.season ? standingOf(history, team.id) : undefined;
    const score = scoreOf(game, side);
    const hasLost = outcomeFor(game, side) === 'loss';
    return (
        <View style={[styles.row, isNarrow && styles.narrow]}>
            <TeamBadge team={team} size={isNarrow ? 26 : undefined} />
            <View style={styles.name}>
                <Label size={isNarrow ? 14 : 16} weight={hasLost ? 'regular' : 'semibold'} numberOfLines={2}>
                    {names.team(team)}
                </Label>
                {standing && (
                    <Label size={12} muted>
                        {t('gameList.record', { replace: standing })}
                    </Label>
                )}
            </View>
            {score !== null && (
                <Label size={24} weight={hasLost ? 'regular' : 'bold'} muted={hasLost} maxFontSizeMultiplier={1.4}>
                    {score}
                </Label>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 32 },
    narrow: { gap: space.xs },
    name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
});
