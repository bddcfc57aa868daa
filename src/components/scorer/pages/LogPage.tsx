import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Label, Tag, Tappable } from '@/components/common';
import { isLineup, type ScoredEntry } from '@/domain/scoring';
import { t } from '@/locales';
import { say } from '@/locales/scorerText';
import { isShutOut, unsentOf } from '@/state/scoring';
import { space, TAP_ROW, useAppTheme } from '@/styles';
import { entryText } from '../entryText';
import { Chip, KEY_GAP } from '../parts';
import { useBook } from '../play/useBook';
import { usePages } from '../play/usePages';
import { nameIn } from '../wording';

const halfOf = ({ before: { inning, half } }: ScoredEntry): string => t(`common.inning.${half}`, { inning });

/** One half-inning's entries at a time, newest first. A tap on one opens it on the pad. */
export default function LogPage(): ReactElement {
    const { colors } = useAppTheme();
    const { sheet, reading, aim } = useBook();
    const openPage = usePages();
    const entries = reading.entries.filter((entry) => !isLineup(entry));
    const halves = [...new Set(entries.map(halfOf))];
    const [shown, setShown] = useState(halves.at(-1));
    const unsent = unsentOf(sheet).entryIds;
    if (entries.length === 0) return <Label muted>{say('log.empty')}</Label>;

    const renderEntry = (entry: ScoredEntry): ReactElement => {
        const isPitch = entry.events.at(-1)?.kind === 'pitch';
        return (
            <Tappable
                key={entry.id}
                testID="log-entry"
                disabled={isShutOut(sheet)}
                onPress={() => {
                    aim({ entryId: entry.id });
                    openPage(null);
                }}
                style={[styles.entry, { borderColor: colors.outlineVariant }]}
            >
                <Label size={isPitch ? 13 : 14} weight={isPitch ? 'regular' : 'semibold'} style={styles.text}>
                    {isPitch && `${nameIn(reading.state, entry.before.batterId)} · `}
                    {entryText(reading.state, entry)}
                </Label>
                {unsent.has(entry.id) && <Tag tone="warning">{say('log.unsent')}</Tag>}
            </Tappable>
        );
    };
    return (
        <>
            <ScrollView horizontal contentContainerStyle={styles.halves}>
                {halves.reverse().map((half) => (
                    <Chip
                        key={half}
                        label={half}
                        tone={entries.some((entry) => unsent.has(entry.id) && halfOf(entry) === half) ? 'warning' : 'plain'}
                        isOn={half === shown}
                        onPress={() => setShown(half)}
                    />
                ))}
            </ScrollView>
            {entries
                .filter((entry) => halfOf(entry) === shown)
                .reverse()
                .map(renderEntry)}
        </>
    );
}

const styles = StyleSheet.create({
    halves: { gap: KEY_GAP },
    entry: { ...TAP_ROW, gap: space.md, borderBottomWidth: 1 },
    text: { flex: 1 },
});
