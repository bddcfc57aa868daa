import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Tag } from '@/components/common';
import { t } from '@/locales';
import { space } from '@/styles';
import type { CardData } from './cardData';
import { gameLabelText } from './cardText';

/** The line above the teams, which an ordinary game does without. */
export default function GameLabel({ card }: { card: CardData }): ReactElement | null {
    const text = gameLabelText(card);
    if (!text && !card.game.isFarm) return null;
    return (
        <View style={styles.line}>
            {card.game.isFarm && <Tag style={styles.farm}>{t('common.farm')}</Tag>}
            <Label size={11} weight="medium" muted style={styles.text}>
                {text}
            </Label>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: 3 },
    farm: { paddingVertical: 0 },
    text: { flexShrink: 1 },
});
