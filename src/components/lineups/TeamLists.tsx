import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, Label, Panel, TeamBadge } from '@/components/common';
import { figureOf, playerIn, teamOn, type LineupEntry, type ScoredGame, type Side } from '@/domain';
import { useIsTablet, useStatLines } from '@/hooks';
import { names, t } from '@/locales';
import { space } from '@/styles';
import { lineupGroups } from './lineupGroups';
import LineupRow from './LineupRow';

interface TeamListsProps {
    scored: ScoredGame;
    /** The batting orders come with their batteries. */
    kind: 'order' | 'bench';
}

/** A card for each team that has such a list, side by side on a tablet. */
export default function TeamLists({ scored, kind }: TeamListsProps): ReactElement | null {
    const isTablet = useIsTablet();
    const season = useStatLines(scored, 'season');
    const { game } = scored;

    const renderRows = (list: 'order' | 'battery' | 'bench', entries: LineupEntry[]): ReactElement[] =>
        entries.map((entry, index) => {
            const { playerId } = entry;
            const isPitcher = list !== 'order' && entry.position === 'P';
            const figure = isPitcher
                ? figureOf('era', season.lineOf(playerId, 'pitching')?.values)
                : figureOf('avg', season.lineOf(playerId, 'batting')?.values);
            const isAtBat = list === 'order' && !game.isBetweenHalves && game.matchup?.batterId === playerId;
            return (
                <LineupRow
                    key={`${index} ${playerId}`}
                    entry={entry}
                    player={playerIn(scored, playerId)}
                    figure={figure}
                    list={list}
                    isAtBat={isAtBat}
                />
            );
        });

    const renderTeam = (side: Side): ReactElement | [] => {
        const groups = lineupGroups(scored, side);
        if (groups[kind].length === 0) return [];
        const team = teamOn(scored, side);
        return (
            <Panel key={side} style={[styles.panel, isTablet && styles.half]}>
                <View style={styles.heading}>
                    <TeamBadge team={team} />
                    <Label role="heading" aria-level={2} size={15} weight="bold" style={styles.title}>
                        {t(`game.lineups.${kind}Of`, { team: names.team(team) })}
                    </Label>
                    <Eyebrow>{t(`game.lineups.${kind === 'order' ? 'average' : 'averageOrEra'}`)}</Eyebrow>
                </View>
                {renderRows(kind, groups[kind])}
                {kind === 'order' && groups.battery.length > 0 && (
                    <>
                        <View style={styles.subheading}>
                            <Eyebrow role="heading" aria-level={3}>
                                {t('game.lineups.battery')}
                            </Eyebrow>
                            <Eyebrow>{t('game.lineups.averageOrEra')}</Eyebrow>
                        </View>
                        {renderRows('battery', groups.battery)}
                    </>
                )}
            </Panel>
        );
    };

    const cards = names.sides.flatMap(renderTeam);
    return cards.length > 0 ? <View style={[styles.teams, isTablet && styles.sideBySide]}>{cards}</View> : null;
}

const styles = StyleSheet.create({
    teams: { gap: space.md },
    sideBySide: { flexDirection: 'row' },
    half: { flex: 1 },
    panel: { paddingVertical: space.xs },
    heading: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
    title: { flex: 1 },
    subheading: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: space.lg, paddingBottom: space.sm },
});
