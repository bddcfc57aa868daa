import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Label, Tappable } from '@/components/common';
import type { Play } from '@/domain';
import { t } from '@/locales';
import { MIN_TARGET, space, useAppTheme } from '@/styles';

interface EarlierPlayBarProps {
    plays: Play[];
    picked: Play;
    isOver: boolean;
    onPick: (play: Play) => void;
    onLeave: () => void;
    /** Left out where the log is in view anyway. */
    onBackToLog?: () => void;
}

/** It stands outside the page, so that neither the next play nor the way back ever scrolls out of reach. */
export default function EarlierPlayBar({ plays, picked, isOver, onPick, onLeave, onBackToLog }: EarlierPlayBarProps): ReactElement {
    const { fill, text, border } = useAppTheme().palette.info;
    const { inning, half } = picked.entry;
    const renderStep = (step: -1 | 1): ReactElement => {
        const to = plays[plays.indexOf(picked) + step];
        return (
            <IconButton
                icon={step === 1 ? 'chevronRight' : 'chevronLeft'}
                label={t(step === 1 ? 'live.nextPlay' : 'live.previousPlay')}
                color={text}
                disabled={!to}
                onPress={() => to && onPick(to)}
            />
        );
    };
    return (
        <View style={[styles.bar, { backgroundColor: fill, borderBottomColor: border }]}>
            {renderStep(-1)}
            <View accessible role="status" style={styles.words}>
                <Label size={11} color={text} align="center">
                    {t('live.earlier')}
                </Label>
                <Label size={13} weight="bold" color={text} align="center">
                    {t(`common.inningShort.${half}`, { inning })}
                </Label>
            </View>
            {renderStep(1)}
            <Tappable onPress={onLeave} style={[styles.leave, !onBackToLog && styles.atEdge]}>
                <Label size={13} weight="bold" color={text} align="right">
                    {t(isOver ? 'live.backToRecap' : 'live.backToLive')}
                </Label>
            </Tappable>
            {onBackToLog && <IconButton icon="chevronDown" label={t('live.backToLog')} color={text} onPress={onBackToLog} />}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
    words: { flexShrink: 1 },
    leave: { flexShrink: 1, minHeight: MIN_TARGET, justifyContent: 'center', marginLeft: 'auto' },
    atEdge: { paddingHorizontal: space.xl },
});
