import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Notice } from '@/components/common';
import type { LogEntry } from '@/domain';
import { t } from '@/locales';
import { useAppTheme } from '@/styles';

interface EarlierPlayBarProps {
    entry: LogEntry;
    isOver: boolean;
    onLeave: () => void;
    /** Left out where the log is in view anyway. */
    onBackToLog?: () => void;
}

/** It stands outside the page, so that the way back never scrolls out of reach. */
export default function EarlierPlayBar({
    entry: { inning, half },
    isOver,
    onLeave,
    onBackToLog,
}: EarlierPlayBarProps): ReactElement {
    const { fill, text, border } = useAppTheme().palette.info;
    return (
        <View style={[styles.bar, { backgroundColor: fill, borderBottomColor: border }]}>
            <Notice
                tone="info"
                action={{ label: t(isOver ? 'live.backToRecap' : 'live.backToLive'), onPress: onLeave }}
                style={styles.notice}
            >
                {t('live.earlier', { half: t(`common.inning.${half}`, { inning }) })}
            </Notice>
            {onBackToLog && <IconButton icon="chevronDown" label={t('live.backToLog')} color={text} onPress={onBackToLog} />}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
    notice: { flex: 1, borderWidth: 0 },
});
