import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLineup, reachingOnStrikeThree } from '@/domain/scoring';
import { say } from '@/locales/scorerText';
import { entryText } from '../entryText';
import { Key, KEY_GAP } from '../parts';
import { useBook } from './useBook';

export default function LastEntry(): ReactElement {
    const { record, reading, aim, amend, undo } = useBook();
    const latest = reading.entries.at(-1);
    const entry = latest && !isLineup(latest) ? latest : undefined;
    const reached = entry && reachingOnStrikeThree(record, entry);
    return (
        <View style={styles.row}>
            <Key
                testID="last-entry"
                size={13}
                caption={say('last.caption')}
                label={entry ? entryText(reading.state, entry) : say('last.none')}
                disabled={!entry}
                onPress={() => entry && aim({ entryId: entry.id })}
                style={styles.entry}
            />
            {reached && <Key size={12} label={say('last.reached')} onPress={() => amend(reached)} style={styles.key} />}
            <Key tone="quiet" label={say('undo')} disabled={!entry} onPress={undo} style={styles.key} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: KEY_GAP },
    entry: { flex: 1, paddingHorizontal: KEY_GAP },
    key: { flexGrow: 0, width: 72 },
});
