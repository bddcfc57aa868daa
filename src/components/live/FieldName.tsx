import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Tappable } from '@/components/common';
import { useOpenPlayer } from '@/components/players';
import type { StatRole } from '@/domain';
import { inkOn, MIN_TARGET, radius, space, useAppTheme } from '@/styles';
import { FIELD, type Spot } from './fieldGeometry';

interface FieldNameProps extends Spot {
    text: string;
    playerId?: string;
    statRole?: StatRole;
    isRunner?: boolean;
    /** Rings the fielder whom the last ball went to. */
    ringColor?: string;
}

const WIDTH = 82;

/** A name on the position map. It is part of a drawing, so it keeps its size; the map's summary speaks it. */
function FieldName({ x, y, text, playerId, statRole, isRunner, ringColor }: FieldNameProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const openPlayer = useOpenPlayer();
    const fill = isRunner ? palette.occupiedBase : colors.surface;
    const place = {
        left: `${(100 * (x - WIDTH / 2)) / FIELD.width}%`,
        top: `${(100 * y) / FIELD.height}%`,
        width: `${(100 * WIDTH) / FIELD.width}%`,
    } as const;
    const pill = (
        <View
            style={[
                styles.pill,
                { backgroundColor: fill, borderColor: ringColor ?? fill, boxShadow: `0 1px 2px ${palette.shadow}` },
            ]}
        >
            <Label
                size={11}
                weight={isRunner ? 'bold' : 'semibold'}
                color={isRunner ? inkOn(fill) : undefined}
                numberOfLines={1}
                allowFontScaling={false}
            >
                {text}
            </Label>
        </View>
    );
    if (!playerId || !openPlayer) return <View style={[styles.place, place]}>{pill}</View>;
    return (
        <Tappable onPress={() => openPlayer(playerId, statRole)} style={[styles.place, place]}>
            {pill}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    place: { position: 'absolute', height: MIN_TARGET, marginTop: -MIN_TARGET / 2, alignItems: 'center', justifyContent: 'center' },
    pill: { maxWidth: '100%', borderRadius: radius.pill, borderWidth: 1.5, paddingHorizontal: space.xs, paddingVertical: 1 },
});

export default memo(FieldName);
