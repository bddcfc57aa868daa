import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Label, Placeholder, Tappable } from '@/components/common';
import type { Genre } from '@/domain';
import { useLiveDocument } from '@/hooks';
import { dates, t } from '@/locales';
import { nearestDaysResource } from '@/state';
import { MIN_TARGET, radius, space, useAppTheme } from '@/styles';

const WAYS = ['previous', 'next'] as const;

interface EmptyDayProps {
    genre: Genre;
    date: string;
    onShowDate: (date: string) => void;
}

/** Says that there are no games, and offers the nearest days that have some. */
export default function EmptyDay({ genre, date, onShowDate }: EmptyDayProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const nearest = useLiveDocument(nearestDaysResource(genre, date), !useIsFocused()).document;

    const renderWay = (way: (typeof WAYS)[number]): ReactElement | undefined => {
        const day = nearest?.[way];
        if (!day) return undefined;
        return (
            <Tappable
                key={way}
                onPress={() => onShowDate(day)}
                style={[styles.way, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
            >
                {way === 'previous' && <Icon name="chevronLeft" size={16} color={palette.accent} />}
                <View style={styles.words}>
                    <Label size={11} muted>
                        {t(`gameList.nearest.${way}`)}
                    </Label>
                    <Label size={13} weight="semibold" color={palette.accent}>
                        {dates.day(day, date)}
                    </Label>
                </View>
                {way === 'next' && <Icon name="chevronRight" size={16} color={palette.accent} />}
            </Tappable>
        );
    };
    return (
        <View style={styles.page}>
            <View>
                <Placeholder title={t('gameList.empty')} />
            </View>
            <View style={styles.ways}>{WAYS.map(renderWay)}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.xxl },
    // The height is kept while the days load.
    ways: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.md, minHeight: MIN_TARGET + space.md },
    way: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        minHeight: MIN_TARGET + space.md,
        paddingHorizontal: space.lg,
        borderWidth: 1,
        borderRadius: radius.card,
    },
    words: { alignItems: 'center' },
});
