import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Label } from '@/components/common';
import { figureOf, NO_FIGURE, type Counts } from '@/domain';
import { inningsText, t } from '@/locales';

const LINES = {
    outing: ['ip', 'h', 'so', 'r'],
    pitching: ['era', 'record', 'sv'],
    batting: ['avg', 'hr', 'rbi'],
} as const;

interface StatTextProps {
    line: keyof typeof LINES;
    values: Counts | undefined;
    muted?: boolean;
}

/** A stat line as running text. An unknown figure is left out, and so are no saves. */
function StatText({ line, values = {}, muted }: StatTextProps): ReactElement {
    const parts = LINES[line]
        .filter((name) => figureOf(name, values) !== NO_FIGURE && !(name === 'sv' && values.sv === 0))
        .map((name) =>
            name === 'ip' ? inningsText(values.outs ?? 0) : t(`live.figure.${name}`, { ...values, value: figureOf(name, values) })
        );
    return (
        <Label size={12} weight={muted ? 'regular' : 'semibold'} muted={muted}>
            {parts.join(t('live.betweenFigures')) || NO_FIGURE}
        </Label>
    );
}

// A season's line is worked out anew at each pitch, and seldom differs.
export default memo(
    StatText,
    (was, now) => was.line === now.line && was.muted === now.muted && shallowEqual(was.values, now.values)
);
