import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import { space, useAppTheme } from '@/styles';

/** A split's name. One that applies to the matchup also says so in a word, beside its row's colour. */
export default function SplitHeading({ name, isInForce }: { name: string; isInForce: boolean }): ReactElement {
    const { t } = useTranslation();
    const { warning } = useAppTheme().palette;
    return (
        <View style={styles.heading}>
            <Label size={13} weight={isInForce ? 'bold' : 'regular'} style={styles.name}>
                {name}
            </Label>
            {isInForce && (
                <Label size={11} weight="bold" color={warning.text}>
                    {t('data.splits.now')}
                </Label>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
    name: { flexShrink: 1 },
});
