import type { ReactElement } from 'react';
import { BATTING_COUNTS, HANDS, RUNNER_SITUATIONS, zeroCounts, type Figures, type StatLine, type StatRole } from '@/domain';
import { t } from '@/locales';
import { cellsOf } from './cells';
import ProvisionalNote from './ProvisionalNote';
import SplitHeading from './SplitHeading';
import StatTable from './StatTable';

const BATTING = ['avg', 'ab', 'h', 'hr', 'rbi', 'ops', 'bb', 'so'] as const;
const COLUMNS = {
    // A pitcher's splits by hand and runners are what the batters did against him.
    plays: { batting: BATTING, pitching: ['avg', 'ab', 'h', 'hr', 'so', 'ops', 'bb'] },
    games: { batting: BATTING, pitching: ['era', 'g', 'record', 'ip', 'so', 'bb', 'whip'] },
} as const;
/** A split with no line is a situation that the player has never been in. */
const NEVER = { values: zeroCounts(BATTING_COUNTS) };

export interface Split {
    key: string;
    name: string;
    line: Figures;
    /** A word that says that it applies just now. */
    mark?: string;
}

/** Every split of one kind, from a player's lines of the `split` scope. */
export function situationsOf(role: StatRole, kind: 'hand' | 'runners', lines: StatLine[]): Split[] {
    const groups =
        kind === 'hand'
            ? HANDS.map((group) => ({ group, name: t(`data.splits.hand.${group}`) }))
            : RUNNER_SITUATIONS.map((group) => ({ group, name: t(`data.splits.runners.${group}`) }));
    return groups.map(({ group, name }) => {
        const key = `${role}:${kind}:${group}`;
        return { key, name, line: lines.find((line) => line.key === key) ?? NEVER };
    });
}

interface SplitTableProps {
    label: string;
    role: StatRole;
    /** Whether the splits are sums of plate appearances or of whole games. */
    basis: keyof typeof COLUMNS;
    splits: Split[];
}

export default function SplitTable({ label, role, basis, splits }: SplitTableProps): ReactElement {
    const columns = COLUMNS[basis][role];
    return (
        <>
            <StatTable
                label={label}
                role={role}
                columns={columns}
                keyColumn={columns[0]}
                minHeadingWidth={136}
                rows={splits.map(({ key, name, line, mark }) => ({
                    key,
                    heading: <SplitHeading name={name} mark={mark} />,
                    cells: cellsOf(columns, line),
                    look: mark ? 'marked' : undefined,
                }))}
            />
            <ProvisionalNote lines={splits.map(({ line }) => line)} />
        </>
    );
}
