import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Label } from '@/components/common';
import { figureOf, NO_FIGURE, type Counts } from '@/domain';
import { inningsText, t } from '@/locales';

/** Each line's figures, and then those that it gives only where there are any. */
const LINES = {
    outing: [['ip', 'h', 'so', 'bb', 'r'], []],
    wholeOuting: [['ip', 'pitches', 'h', 'so', 'bb', 'r'], []],
    day: [['hitsInAtBats'], ['doubles', 'triples', 'hr', 'rbi', 'walks', 'sb']],
    pitching: [['era', 'record'], ['sv']],
    batting: [['avg', 'hr', 'rbi'], []],
    starter: [['record', 'era', 'so'], []],
    versus: [['g', 'record', 'era'], []],
    form: [
        ['avg', 'hitsInAtBats'],
        ['hr', 'rbi'],
    ],
    record: [['record'], []],
    saves: [[], ['sv']],
} as const;

export type StatTextLine = keyof typeof LINES;
type Part = (typeof LINES)[StatTextLine][number][number];

function textOf(part: Part, values: Counts): string | null {
    if (part === 'hitsInAtBats') return values.ab && values.h !== undefined ? t('live.hitsInAtBats', { ...values }) : null;
    const value = figureOf(part === 'walks' ? 'bb' : part, values);
    if (value === NO_FIGURE) return null;
    return part === 'ip' ? inningsText(values.outs ?? 0) : t(`live.figure.${part}`, { ...values, value, count: Number(value) });
}

interface StatTextProps {
    line: StatTextLine;
    values: Counts | undefined;
    /** Says what the figures are of, ahead of them. */
    title?: string;
    /** Says what they rest on, after them. */
    note?: string;
    muted?: boolean;
}

/** A stat line as running text, which wraps between figures and never within one. An unknown figure is left out. */
function StatText({ line, values = {}, title, note, muted }: StatTextProps): ReactElement | null {
    const [always, ifAny] = LINES[line];
    const parts = [...always, ...ifAny.filter((part) => values[part === 'walks' ? 'bb' : part])];
    const texts = parts.flatMap((part) => textOf(part, values) ?? []);
    if (texts.length === 0) return null;
    const joined = texts.map((text, index) => (index < texts.length - 1 ? text + t('live.afterFigure') : text));
    return (
        <View accessible style={styles.line}>
            {[title, ...joined, note].filter(Boolean).map((text, index) => (
                <Label key={index} size={12} weight={muted ? 'regular' : 'semibold'} muted={muted}>
                    {text}
                </Label>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
});

// A season's line is worked out anew at each pitch, and seldom differs.
export default memo(
    StatText,
    ({ values, ...was }, { values: valuesNow, ...now }) => shallowEqual(values, valuesNow) && shallowEqual(was, now)
);
