import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, TeamBadge } from '@/components/common';
import { outcomeFor, scoreOf, type Side } from '@/domain';
import { names, t } from '@/locales';
import { space } from '@/styles';
import { standingOf, teamListed, type Listing } from './listing';

interface TeamRowProps {
    listing: Listing;
    side: Side;
}

export default function TeamRow({ listing, side }: TeamRowProps): ReactElement | null {
    const { game, history } = listing;
    const team = teamListed(listing, side);
    if (!team) return null;
    const standing = history?.season === game.season ? standingOf(history, team.id) : undefined;
    const score = scoreOf(game, side);
    const hasLost = outcomeFor(game, side) === 'loss';
    return (
        <View style={styles.row}>
            <TeamBadge team={team} />
            <View style={styles.name}>
                <Label size={16} weight={hasLost ? 'regular' : 'semibold'} numberOfLines={2}>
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
    name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
});
