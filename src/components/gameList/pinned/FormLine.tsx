import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, OutcomeMark } from '@/components/common';
import type { RaceNews } from '@/components/standings';
import type { GameOutcome } from '@/domain';
import { t } from '@/locales';
import { space } from '@/styles';
import CardLine from '../CardLine';

interface FormLineProps extends Pick<RaceNews, 'streak' | 'details'> {
    lastFive: GameOutcome[];
}

/** The last five results and the streak, and across from them where the club stands in the race. */
export default function FormLine({ lastFive, streak, details }: FormLineProps): ReactElement | null {
    if (lastFive.length === 0 && details.length === 0) return null;
    const spoken = `${t('gameList.pinned.lastFive')}: ${lastFive.map((outcome) => t(`common.outcome.${outcome}`)).join(', ')}`;
    return (
        <CardLine isRuled>
            <View style={styles.form}>
                <View accessible role="img" aria-label={spoken} style={styles.marks}>
                    {lastFive.map((outcome, index) => (
                        <OutcomeMark key={index} outcome={outcome} />
                    ))}
                </View>
                <Label size={13} weight="bold">
                    {streak}
                </Label>
            </View>
            <Label testID="race-details" size={12} muted style={styles.details}>
                {details.join(' · ')}
            </Label>
        </CardLine>
    );
}

const styles = StyleSheet.create({
    form: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    marks: { flexDirection: 'row', gap: 2 },
    details: { flexShrink: 1 },
});
