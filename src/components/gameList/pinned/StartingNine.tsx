import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Eyebrow, Label } from '@/components/common';
import { PlayerName } from '@/components/players';
import { playerIn, type Side } from '@/domain';
import { t } from '@/locales';
import { space } from '@/styles';
import { type CardData } from '../cardData';
import CardLine from '../CardLine';

const SLOT_WIDTH = 104;

interface StartingNineProps {
    card: CardData;
    side: Side;
}

export default function StartingNine({ card, side }: StartingNineProps): ReactElement | null {
    const minWidth = SLOT_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
    const nine = card.game.startingNine?.[side];
    if (!nine?.length) return null;
    return (
        <CardLine isRuled style={styles.grid}>
            <Eyebrow style={styles.title}>{t('gameList.pinned.startingNine')}</Eyebrow>
            {nine.map(({ playerId, position }, index) => (
                <View key={playerId} style={[styles.slot, { minWidth }]}>
                    <Label size={11} weight="semibold" muted style={styles.order}>
                        {`${index + 1} ${t(`players.position.${position}`)}`}
                    </Label>
                    <View style={styles.name}>
                        <PlayerName player={playerIn(card, playerId)} size={13} />
                    </View>
                </View>
            ))}
        </CardLine>
    );
}

const styles = StyleSheet.create({
    grid: { columnGap: 0, rowGap: space.xs, justifyContent: 'flex-start' },
    title: { width: '100%' },
    slot: { width: '33.3%', flexDirection: 'row', alignItems: 'baseline', gap: 2 },
    order: { minWidth: 26 },
    name: { flex: 1 },
});
