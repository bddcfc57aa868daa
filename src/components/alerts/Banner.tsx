import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Label, Tappable } from '@/components/common';
import { t } from '@/locales';
import { radius, space, useAppTheme } from '@/styles';
import { openAlert, type PushMessage } from './usePush';

const SHOWN_MS = 8000;

interface BannerProps {
    message: PushMessage;
    onDone: (message: PushMessage) => void;
}

/** One alert, drawn by the app. Its time runs from when it is shown, however long it has waited. */
export default function Banner({ message, onDone }: BannerProps): ReactElement {
    const { colors } = useAppTheme();
    useEffect(() => {
        const timer = setTimeout(() => onDone(message), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [message, onDone]);

    function handleOpen(): void {
        onDone(message);
        openAlert(message);
    }

    return (
        <View style={[styles.banner, { backgroundColor: colors.inverseSurface }]}>
            <Tappable testID="alert" style={styles.message} onPress={handleOpen}>
                <Icon name="bell" color={colors.inverseOnSurface} />
                <View style={styles.text}>
                    <Label weight="bold" color={colors.inverseOnSurface}>
                        {message.title}
                    </Label>
                    <Label size={13} color={colors.inverseOnSurface}>
                        {message.body}
                    </Label>
                </View>
            </Tappable>
            <IconButton icon="close" label={t('common.close')} color={colors.inverseOnSurface} onPress={() => onDone(message)} />
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.row },
    message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.lg, paddingRight: 0 },
    text: { flex: 1, gap: 2 },
});
