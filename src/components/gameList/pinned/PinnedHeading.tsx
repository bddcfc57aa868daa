import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Eyebrow, Icon, Label, Tappable } from '@/components/common';
import type { Standing, Team } from '@/domain';
import { useToast } from '@/hooks';
import { names, t } from '@/locales';
import { pinChosen, useAppDispatch } from '@/state';
import { MIN_TARGET, space, useAppTheme } from '@/styles';

// On a narrower screen the star stands alone, or "My team" and the place would both wrap.
const ROOM_FOR_TITLE = 350;

interface PinnedHeadingProps {
    club: Team;
    standing?: Standing;
    onOpenTable: () => void;
}

export default function PinnedHeading({ club, standing, onOpenTable }: PinnedHeadingProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const { width, fontScale } = useWindowDimensions();
    const ink = palette.warning.text;
    const place =
        standing &&
        t(standing.gamesBehind > 0 ? 'gameList.pinned.placeBehind' : 'gameList.pinned.place', {
            place: standing.place,
            games: standing.gamesBehind.toFixed(1),
        });

    const handleHide = (): void => {
        dispatch(pinChosen(false));
        showToast({
            message: t('gameList.pinned.hidden'),
            action: { label: t('gameList.pinned.undo'), onPress: () => dispatch(pinChosen(true)) },
        });
    };

    const title = (
        <>
            <Icon name="star" size={13} color={palette.emphasis} filled />
            {(!place || width / fontScale >= ROOM_FOR_TITLE) && <Eyebrow color={ink}>{t('gameList.pinned.myTeam')}</Eyebrow>}
        </>
    );
    return (
        <View style={styles.heading}>
            {place ? (
                <Tappable
                    aria-label={t('gameList.pinned.openStandings', { standing: place })}
                    onPress={onOpenTable}
                    style={styles.title}
                >
                    {title}
                    <Label size={13} weight="bold" color={ink} style={styles.place}>
                        {`${names.team(club)} ${place}`}
                    </Label>
                    <Icon name="chevronRight" size={14} color={ink} />
                </Tappable>
            ) : (
                <View style={styles.title}>{title}</View>
            )}
            <Tappable testID="pinned-hide" onPress={handleHide} style={styles.hide}>
                <Label size={13} weight="semibold" color={colors.primary}>
                    {t('gameList.pinned.hide')}
                </Label>
            </Tappable>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
    title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: MIN_TARGET },
    place: { flexShrink: 1, marginLeft: space.xs },
    hide: { minWidth: MIN_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
});
