import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { Label } from '@/components/common';
import { outcomeFor, scoreOf, type Game, type Side } from '@/domain';
import { names } from '@/locales';
import { space } from '@/styles';
import { teamListed, type CardData } from './cardData';
import { nameSize } from './cardLayout';
import { teamRecordText } from './cardText';

export const RECORD_SIZE = 11;

interface TeamNameProps {
    card: CardData;
    side: Side;
    /** The width that the name has to fit. */
    room: number;
    /** Where the record goes. */
    arrangement: 'beside' | 'below' | 'belowRight';
}

export function TeamName({ card, side, room, arrangement }: TeamNameProps): ReactElement {
    const team = teamListed(card, side);
    const name = team ? names.team(team) : '';
    const record = teamRecordText(card, side);
    return (
        <View style={[styles.name, styles[arrangement]]}>
            <Label
                size={nameSize(name, room)}
                weight={outcomeFor(card.game, side) === 'loss' ? 'regular' : 'semibold'}
                style={styles.shrinking}
            >
                {name}
            </Label>
            {record && (
                <Label size={RECORD_SIZE} muted numberOfLines={1}>
                    {record}
                </Label>
            )}
        </View>
    );
}

interface RunsProps {
    game: Game;
    side: Side;
    size: number;
    style?: StyleProp<TextStyle>;
}

export function Runs({ game, side, size, style }: RunsProps): ReactElement | null {
    const score = scoreOf(game, side);
    const hasLost = outcomeFor(game, side) === 'loss';
    if (score === null) return null;
    return (
        <Label size={size} weight={hasLost ? 'regular' : 'bold'} muted={hasLost} maxFontSizeMultiplier={1.4} style={style}>
            {score}
        </Label>
    );
}

const styles = StyleSheet.create({
    name: { flex: 1 },
    shrinking: { flexShrink: 1 },
    beside: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
    below: { alignItems: 'flex-start' },
    belowRight: { alignItems: 'flex-end' },
});
