import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, MomentTag } from '@/components/common';
import { playerIn, teamOn, type Moment, type ScoredGame } from '@/domain';
import { names, t } from '@/locales';
import { space } from '@/styles';

function detailOf(scored: ScoredGame, { kind, side, playerId, needs }: Moment): string {
    const { status, inning, half } = scored.game;
    const team = names.team(teamOn(scored, side));
    if (kind === 'walk_off_chance') return t('moments.detail.walkOff', { team });
    const name = playerId ? names.player(playerIn(scored, playerId)) : t('moments.detail.combined', { team });
    if (needs) return t('moments.detail.needs', { name, hit: t(`moments.hit.${needs}`) });
    if (kind === 'cycle' || status === 'final' || !inning) return name;
    return t('moments.detail.pitching', { name, innings: side === 'home' && half === 'bottom' ? inning : inning - 1 });
}

/** What is at stake just now, or what a final achieved. */
export default function Moments({ scored }: { scored: ScoredGame }): ReactElement[] {
    const { game } = scored;
    return game.moments.map((moment) => (
        <View key={`${moment.kind} ${moment.side} ${moment.playerId}`} style={styles.moment}>
            <MomentTag game={game} moment={moment} />
            <Label size={13} weight="semibold">
                {detailOf(scored, moment)}
            </Label>
        </View>
    ));
}

const styles = StyleSheet.create({
    moment: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
});
