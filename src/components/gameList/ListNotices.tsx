import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice, StaleNotice } from '@/components/common';
import { useDelay, type LiveDocument } from '@/hooks';
import { t } from '@/locales';
import { delayChosen, useAppDispatch } from '@/state';
import { space } from '@/styles';

interface ListNoticesProps {
    day: LiveDocument<unknown>;
}

/** They sit under the list, so that one which appears moves no card. */
export default function ListNotices({ day }: ListNoticesProps): ReactElement {
    const dispatch = useAppDispatch();
    const delay = useDelay();
    const { bottom } = useSafeAreaInsets();
    const turnOff = { label: t('gameList.stopDelay'), onPress: () => dispatch(delayChosen(0)) };
    return (
        <View style={{ paddingBottom: day.isStale || delay > 0 ? bottom : 0 }}>
            <StaleNotice isStale={day.isStale} updatedAt={day.updatedAt} error={day.error} style={styles.notice} />
            {delay > 0 && (
                <Notice tone="info" icon="tv" action={turnOff} style={styles.notice}>
                    {t('gameList.delayed', { seconds: delay })}
                </Notice>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { borderRadius: 0, borderWidth: 0, borderTopWidth: 1, paddingHorizontal: space.xl },
});
