import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Label, Sheet, Tappable } from '@/components/common';
import { dates, t } from '@/locales';
import { MIN_TARGET, radius, space, useAppTheme } from '@/styles';
import { addMonths } from './months';

const MONTHS_IN_YEAR = 12;

interface MonthPickerProps {
    month: string;
    onChoose: (month: string) => void;
    onClose: () => void;
}

export default function MonthPicker({ month, onChoose, onClose }: MonthPickerProps): ReactElement {
    const { colors } = useAppTheme();
    const [january, setJanuary] = useState(`${month.slice(0, 4)}-01`);
    const header = (
        <View style={styles.years}>
            <IconButton
                icon="chevronLeft"
                label={t('calendar.previousYear')}
                onPress={() => setJanuary(addMonths(january, -MONTHS_IN_YEAR))}
            />
            <Label size={17} weight="semibold" aria-live="polite">
                {t('calendar.year', { year: january.slice(0, 4) })}
            </Label>
            <IconButton
                icon="chevronRight"
                label={t('calendar.nextYear')}
                onPress={() => setJanuary(addMonths(january, MONTHS_IN_YEAR))}
            />
        </View>
    );
    return (
        <Sheet fitsContent label={t('calendar.chooseMonth')} header={header} onClose={onClose}>
            <View style={styles.months}>
                {Array.from({ length: MONTHS_IN_YEAR }, (_, index) => addMonths(january, index)).map((each) => (
                    <Tappable
                        key={each}
                        onPress={() => onChoose(each)}
                        style={[styles.month, each === month && { backgroundColor: colors.primary }]}
                    >
                        <Label size={15} weight="semibold" color={each === month ? colors.onPrimary : undefined}>
                            {dates.month(each)}
                        </Label>
                    </Tappable>
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    years: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginVertical: -space.md },
    months: { flexDirection: 'row', flexWrap: 'wrap' },
    month: {
        width: '25%',
        minHeight: MIN_TARGET + space.md,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.row,
    },
});
