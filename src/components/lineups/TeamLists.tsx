import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, Label, Panel, TeamBadge } from '@/components/common';
import { figureIn, playerIn, teamOn, type LineupEntry, type ScoredGame, type Side } from '@/domain';
import { useIsTablet, useStatLines } from '@/hooks';
import { names, t } from '@/locales';
import { space } from '@/styles';
import { lineupGroups, standingOf, type LineupList } from './lineupGroups';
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
    const regular = useStatLines(scored, 'regular');

    const renderRows = (list: LineupList, entries: LineupEntry[]): ReactElement[] =>
        entries.map((entry, index) => {
            const { playerId } = entry;
            const [role, rate] =
                list !== 'order' && entry.position === 'P' ? (['pitching', 'era'] as const) : (['batting', 'avg'] as const);
            const regularLine = regular.lineOf(playerId, role);
            return (
                <LineupRow
                    key={`${index} ${playerId}`}
                    entry={entry}
                    player={playerIn(scored, playerId)}
                    figure={figureIn(rate, season.lineOf(playerId, role))}
                    regularFigure={regular.isEmpty ? undefined : figureIn(rate, regularLine)}
                    list={list}
                    standing={standingOf(scored, list, entry)}
                />
            );
        });

    const renderGroup = (title: string, unit: string, list: LineupList, entries: LineupEntry[]): ReactElement | false =>
        entries.length > 0 && (
            <>
                <View style={styles.subheading}>
                    <Eyebrow role="heading" aria-level={3}>
                        {title}
                    </Eyebrow>
                    <Eyebrow>{unit}</Eyebrow>
                </View>
                {renderRows(list, entries)}
            </>
        );

    const renderTeam = (side: Side): ReactElement | [] => {
        const groups = lineupGroups(scored, side);
        const isEmpty =
            kind === 'bench' ? groups.bench.length === 0 : [groups.order, groups.substitutes, groups.battery].flat().length === 0;
        if (isEmpty) return [];
        const title =
            kind === 'bench' ? 'benchOf' : groups.hasOrder ? 'orderOf' : groups.order.length > 0 ? 'startersOf' : 'playersOf';
        const team = teamOn(scored, side);
        return (
            <Panel key={side} style={[styles.panel, isTablet && styles.half]}>
                <View style={styles.heading}>
                    <TeamBadge team={team} />
                    <Label role="heading" aria-level={2} size={15} weight="bold" style={styles.title}>
                        {t(`lineups.${title}`, { team: names.team(team) })}
                    </Label>
                    <Eyebrow>{t(`lineups.${kind === 'order' ? 'average' : 'averageOrEra'}`)}</Eyebrow>
                </View>
                {renderRows(kind, groups[kind])}
                {kind === 'order' && (
                    <>
                        {renderGroup(t('lineups.substitutes'), t('lineups.average'), 'order', groups.substitutes)}
                        {renderGroup(t('lineups.battery'), t('lineups.averageOrEra'), 'battery', groups.battery)}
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
