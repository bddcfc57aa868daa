import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Notice } from '@/components/common';
import type { PlateAppearance } from '@/domain';
import { t } from '@/locales';

interface EarlierPlayBarProps {
    plateAppearance: PlateAppearance;
    isOver: boolean;
    onLeave: () => void;
    /** Left out where the log is in view anyway. */
    onBackToLog?: () => void;
}

export default function EarlierPlayBar({
    plateAppearance: { inning, half },
    isOver,
    onLeave,
    onBackToLog,
}: EarlierPlayBarProps): ReactElement {
    return (
        <View style={styles.bar}>
            <Notice
                tone="info"
                action={{ label: t(isOver ? 'live.backToLatest' : 'live.backToLive'), onPress: onLeave }}
                style={styles.notice}
            >
                {t('live.earlier', { half: t(`common.inning.${half}`, { inning }) })}
            </Notice>
            {onBackToLog && <IconButton icon="chevronDown" label={t('live.backToLog')} onPress={onBackToLog} />}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center' },
    notice: { flex: 1 },
});
