import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TeamBadge } from '@/components/common';
import { scoreOf, type Side } from '@/domain';
import { names } from '@/locales';
import { teamListed, type CardData } from './cardData';
import { FACING, facingRoom } from './cardLayout';
import GameProgress from './GameProgress';
import { Runs, TeamName } from './TeamParts';

interface FacingTeamsProps {
    card: CardData;
    width: number;
}

/** A team at each end, and between them their runs and how the game stands. */
export default function FacingTeams({ card, width }: FacingTeamsProps): ReactElement {
    const { game } = card;
    const [left, right] = names.sides;

    const renderSide = (side: Side): ReactElement => {
        const team = teamListed(card, side);
        return (
            <View style={[styles.side, side === right && styles.mirrored]}>
                {team && <TeamBadge team={team} size={FACING.badge} />}
                <TeamName
                    card={card}
                    side={side}
                    room={facingRoom(width, scoreOf(game, side) ?? 0)}
                    arrangement={side === left ? 'below' : 'belowRight'}
                />
                <Runs game={game} side={side} size={FACING.runs} style={styles.runs} />
            </View>
        );
    };
    return (
        <View style={styles.row}>
            {renderSide(left)}
            <View style={[styles.middle, game.homeScore === null && styles.withoutRuns]}>
                <GameProgress game={game} />
            </View>
            {renderSide(right)}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', minHeight: 40 },
    side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: FACING.gap },
    mirrored: { flexDirection: 'row-reverse' },
    runs: { minWidth: FACING.score - FACING.gap, textAlign: 'center' },
    middle: { minWidth: FACING.middle, alignItems: 'center', gap: 1 },
    withoutRuns: { width: FACING.middle + 2 * FACING.score, paddingHorizontal: FACING.gap },
});
