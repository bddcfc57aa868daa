import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TeamBadge } from '@/components/common';
import { SIDES, type Side } from '@/domain';
import { names } from '@/locales';
import { space, textWidth, useAppTheme } from '@/styles';
import { teamListed, type CardData } from './cardData';
import { nameSize } from './cardLayout';
import { teamRecordText } from './cardText';
import GameProgress from './GameProgress';
import { RECORD_SIZE, Runs, TeamName } from './TeamParts';

const SIZES = {
    listed: { badge: 26, runs: 20, runsWidth: 24, progress: 88 },
    pinned: { badge: 28, runs: 26, runsWidth: 30, progress: 104 },
};
// Any club's name fits in this, so that all their cards put the record in the same place.
const USUAL_NAME_WIDTH = 90;
// With larger text the state's column grows no further, and its words wrap.
const LARGEST_SCALE = 1.4;

interface StackedTeamsProps {
    card: CardData;
    width: number;
    isPinned?: boolean;
    /** Goes above the game's state. */
    verdict?: ReactNode;
}

/** The visitor above the home team, as in a line score, and beside them how the game stands. */
export default function StackedTeams({ card, width, isPinned, verdict }: StackedTeamsProps): ReactElement {
    const { colors } = useAppTheme();
    const scale = Math.min(useWindowDimensions().fontScale, LARGEST_SCALE);
    const { game } = card;
    const sizes = SIZES[isPinned ? 'pinned' : 'listed'];
    const room = width - sizes.progress - sizes.badge - sizes.runsWidth - 2 * space.sm - space.md;
    const fitsOneLine = (side: Side): boolean => {
        const team = teamListed(card, side);
        const name = team ? names.team(team) : '';
        const nameWidth = Math.max(USUAL_NAME_WIDTH, textWidth(name, nameSize(name, room)));
        return nameWidth + space.sm + textWidth(teamRecordText(card, side) ?? '', RECORD_SIZE) <= room;
    };
    const arrangement = SIDES.every(fitsOneLine) ? 'beside' : 'below';

    const renderSide = (side: Side): ReactElement => {
        const team = teamListed(card, side);
        return (
            <View key={side} style={[styles.team, { minHeight: sizes.badge }]}>
                {team && <TeamBadge team={team} size={sizes.badge} />}
                <TeamName card={card} side={side} room={room} arrangement={arrangement} />
                <Runs game={game} side={side} size={sizes.runs} />
            </View>
        );
    };
    return (
        <View style={styles.row}>
            <View style={styles.teams}>{SIDES.map(renderSide)}</View>
            <View style={[styles.progress, { width: sizes.progress * scale, borderLeftColor: colors.outlineVariant }]}>
                {verdict}
                <GameProgress game={game} hasLamps={isPinned} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.md },
    teams: { flex: 1, gap: 2, justifyContent: 'center' },
    team: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    progress: { alignItems: 'center', justifyContent: 'center', gap: 2, borderLeftWidth: 1, paddingLeft: space.sm },
});
