import type { ReactElement, ReactNode } from 'react';
import { figureIn, sumFigures, type ScoredGame, type StatLine, type StatRole } from '@/domain';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import Footnote from '../common/Footnote';
import { cellsOf } from './cells';
import GameHeading from './GameHeading';
import HistoryNote from './HistoryNote';
import ProvisionalNote from './ProvisionalNote';
import Section from './Section';
import StatTable from './StatTable';
import type { StatRow } from './TableRow';
import { termsOf } from './terms';

const COLUMNS = {
    batting: ['ab', 'h', 'hr', 'rbi', 'bb', 'so', 'r', 'sb'],
    pitching: ['ip', 'pitches', 'h', 'r', 'er', 'so', 'bb', 'hr'],
} as const;

interface LastFiveProps {
    scored: ScoredGame;
    playerId: string;
    role: StatRole;
    aside?: ReactNode;
}

export default function LastFive({ scored, playerId, role, aside }: LastFiveProps): ReactElement {
    const terms = termsOf(role);
    const { status, linesOf } = useStatLines(scored, 'last5');
    const lines = linesOf(playerId).filter(({ key }) => key.startsWith(role));
    const title = t(`figures.lastFive.${role}`);
    const columns = COLUMNS[role];

    const rowOf = (line: StatLine): StatRow => ({
        key: line.key,
        heading: <GameHeading date={line.date} opponent={line.opponent} counts={line.values} />,
        cells: cellsOf(columns, line),
    });

    if (lines.length === 0) {
        return (
            <Section title={title} aside={aside}>
                <HistoryNote status={status} line={undefined} whenEmpty={t('figures.lastFive.none')} />
            </Section>
        );
    }
    const sum = sumFigures(lines);
    const rate = role === 'batting' ? 'avg' : 'era';
    const heading = `${terms[rate].short} ${figureIn(rate, sum)}`;
    return (
        <Section title={title} aside={aside} testID="last-five">
            <StatTable
                label={title}
                role={role}
                columns={columns}
                keyColumn={role === 'batting' ? 'h' : 'ip'}
                rows={[...lines.map(rowOf), { key: 'total', heading, cells: cellsOf(columns, sum), look: 'total' }]}
            />
            <ProvisionalNote lines={lines} />
            {lines.some(({ partial }) => partial) && <Footnote>{t('figures.lastFive.partial')}</Footnote>}
        </Section>
    );
}
