import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Label, Tag, Tappable } from '@/components/common';
import type { RaceNews } from '@/components/standings';
import { useToast } from '@/hooks';
import { t } from '@/locales';
import { pinChosen, useAppDispatch } from '@/state';
import { MIN_TARGET, space, TAP_ROW, useAppTheme } from '@/styles';

interface PinnedHeadingProps {
    /** "Tigers 1st" */
    title: string;
    headline: RaceNews['headline'];
    onOpenStandings: () => void;
    onHide: () => void;
}

export default function PinnedHeading({ title, headline, onOpenStandings, onHide }: PinnedHeadingProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const ink = palette.warning.text;

    const handleHide = (): void => {
        dispatch(pinChosen(false));
        onHide();
        showToast({
            message: t('gameList.pinned.hidden'),
            action: { label: t('gameList.pinned.undo'), onPress: () => dispatch(pinChosen(true)) },
        });
    };

    return (
        <View style={styles.heading}>
            <Tappable
                aria-label={t('gameList.pinned.openStandings', { standing: [title, headline?.text].filter(Boolean).join(', ') })}
                onPress={onOpenStandings}
                style={styles.race}
            >
                <View style={styles.title}>
                    <Icon name="star" size={13} color={palette.emphasis} filled />
                    <Label size={13} weight="bold" color={ink} style={styles.shrinking}>
                        {title}
                    </Label>
                    <Icon name="chevronRight" size={14} color={ink} />
                </View>
                {headline && (
                    <Tag testID="race-headline" tone={headline.tone} size={12} style={styles.shrinking}>
                        {headline.text}
                    </Tag>
                )}
            </Tappable>
            <Tappable testID="pinned-hide" onPress={handleHide} style={styles.hide}>
                <Label size={13} weight="semibold" color={colors.primary}>
                    {t('gameList.pinned.hide')}
                </Label>
            </Tappable>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', justifyContent: 'space-between', gap: space.xs },
    race: { ...TAP_ROW, flexShrink: 1, flexWrap: 'wrap', alignContent: 'center', gap: space.xs, paddingVertical: space.sm },
    title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
    shrinking: { flexShrink: 1 },
    hide: { minWidth: MIN_TARGET, height: MIN_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
});
