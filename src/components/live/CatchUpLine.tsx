import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Label, Tappable } from '@/components/common';
import type { MissedPlays, Team } from '@/domain';
import { t } from '@/locales';
import { radius, space, TAP_ROW, useAppTheme } from '@/styles';
import { catchUpText } from './catchUpText';

/** Each is a label of its own, since Japanese would otherwise break in the middle of a name. */
const PHRASE = /[^,;、。]+[,;、。]?\s*/g;

interface CatchUpLineProps {
    missed: MissedPlays;
    teams: Team[];
    onOpen: () => void;
    onClose: () => void;
}

export default function CatchUpLine({ missed, teams, onOpen, onClose }: CatchUpLineProps): ReactElement {
    const { fill, text, border } = useAppTheme().palette.info;
    const { since, news } = catchUpText(missed, teams);
    return (
        <View style={[styles.line, { backgroundColor: fill, borderColor: border }]}>
            <Tappable testID="catch-up" accessibilityHint={t('live.catchUp.hint')} onPress={onOpen} style={styles.open}>
                <View style={styles.words}>
                    <Label size={13} weight="bold" color={text}>
                        {since}
                    </Label>
                    {news.match(PHRASE)?.map((phrase, index) => (
                        <Label key={index} size={13} color={text}>
                            {phrase}
                        </Label>
                    ))}
                </View>
                <Icon name="chevronRight" size={16} color={text} />
            </Tappable>
            <IconButton icon="close" label={t('common.close')} color={text} onPress={onClose} />
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.row },
    open: { ...TAP_ROW, flex: 1, paddingLeft: space.tight, paddingVertical: 2 },
    words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
