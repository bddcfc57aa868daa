import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Label } from '@/components/common';
import { countsShown, figureIn, NO_FIGURE, PROVISIONAL_MARK, type CountName, type FigureName, type Figures } from '@/domain';
import { inningsText, t } from '@/locales';

/** Each line's figures, and then those that it gives only where there are any. */
const LINES = {
    outing: [['ip', 'h', 'so', 'bb', 'r'], []],
    wholeOuting: [['ip', 'pitches', 'h', 'so', 'bb', 'r'], []],
    day: [['hitsInAtBats'], ['homers', 'triples', 'doubles', 'rbi', 'walks', 'sb']],
    pitching: [['era', 'record'], ['sv']],
    batting: [['avg', 'hr', 'rbi'], []],
    starter: [['record', 'era', 'so'], []],
    versus: [['g', 'record', 'era'], []],
    form: [
        ['avg', 'hitsInAtBats'],
        ['hr', 'rbi'],
    ],
    briefBatting: [['avg', 'hr'], []],
    briefPitching: [['era'], []],
    record: [['record'], []],
    saves: [[], ['sv']],
} as const;

export type StatTextLine = keyof typeof LINES;
type Part = (typeof LINES)[StatTextLine][number][number];

/** Other wordings of a count, for a batter's day. */
const COUNTED: Partial<Record<Part, CountName>> = { walks: 'bb', homers: 'hr' };

function textOf(part: Part, figures: Figures): string | null {
    const { values } = figures;
    if (part === 'hitsInAtBats') return values.ab && values.h !== undefined ? t('live.hitsInAtBats', { ...values }) : null;
    const marked = figureIn(COUNTED[part] ?? (part as FigureName), figures);
    if (marked === NO_FIGURE) return null;
    if (part === 'ip') return inningsText(values.outs ?? 0);
    // Running text has no footnote to explain a mark, so it uses the word.
    const value = marked.replace(PROVISIONAL_MARK, '');
    const text = t(`live.figure.${part}`, { ...values, value, count: Number(value) });
    return value === marked ? text : t('live.provisional', { text });
}

interface StatTextProps {
    line: StatTextLine;
    figures: Figures;
    /** A label before the figures. */
    title?: string;
    /** A note after the figures, on the games behind them. */
    note?: string;
    muted?: boolean;
}

/** A stat line as running text, which wraps between figures and never within one. An unknown figure is left out. */
function StatText({ line, figures, title, note, muted }: StatTextProps): ReactElement | null {
    const [always, ifAny] = LINES[line];
    const parts = [...always, ...ifAny.filter((part) => countsShown(figures)[COUNTED[part] ?? (part as CountName)])];
    const texts = parts.flatMap((part) => textOf(part, figures) ?? []);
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

const isSame = (a: Figures, b: Figures): boolean =>
    a.era === b.era && shallowEqual(a.values, b.values) && shallowEqual(a.provisional, b.provisional);

// A season's line is worked out anew at each pitch, and seldom differs.
export default memo(
    StatText,
    ({ figures, ...was }, { figures: figuresNow, ...now }) => isSame(figures, figuresNow) && shallowEqual(was, now)
);
