import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Label, TeamBadge } from '@/components/common';
import { figureOf, sumCounts, type ScoredGame, type StatLine, type StatRole } from '@/domain';
import { useStatLines } from '@/hooks';
import { dates, names, t } from '@/locales';
import { cellsOf } from './cells';
import DecisionTag from './DecisionTag';
import Footnote from './Footnote';
import HistoryNote from './HistoryNote';
import Section from './Section';
import StatTable from './StatTable';
import type { StatRow } from './TableRow';
import { termsOf } from './terms';

interface LastFiveProps {
    scored: ScoredGame;
    playerId: string;
    role: StatRole;
    aside?: ReactNode;
}

const COLUMNS = {
    batting: ['ab', 'h', 'hr', 'rbi', 'bb', 'so', 'r', 'sb'],
    pitching: ['ip', 'pitches', 'h', 'r', 'er', 'so', 'bb', 'hr'],
} as const;

export default function LastFive({ scored, playerId, role, aside }: LastFiveProps): ReactElement {
    const terms = termsOf(role);
    const { status, linesOf } = useStatLines(scored, 'last5');
    const lines = linesOf(playerId).filter(({ key }) => key.startsWith(role));
    const title = t(`figures.lastFive.${role}`);
    const columns = COLUMNS[role];

    const rowOf = ({ key, date, opponent, values }: StatLine): StatRow => ({
        key,
        heading: (
            <>
                {opponent && <TeamBadge team={opponent} />}
                <Label
                    size={13}
                    aria-label={[date && dates.shortDay(date), opponent && names.team(opponent)].join(' ')}
                    style={styles.date}
                >
                    {date && dates.shortDay(date)}
                </Label>
                {role === 'pitching' && <DecisionTag counts={values} />}
            </>
        ),
        cells: cellsOf(columns, values),
    });

    if (lines.length === 0) {
        return (
            <Section title={title} aside={aside}>
                <HistoryNote status={status} line={undefined} whenEmpty={t('figures.lastFive.none')} />
            </Section>
        );
    }
    const sum = sumCounts(lines.map(({ values }) => values));
    const rate = role === 'batting' ? 'avg' : 'era';
    const heading = `${terms[rate].short} ${figureOf(rate, sum)}`;
    return (
        <Section title={title} aside={aside} testID="last-five">
            <StatTable
                label={title}
                role={role}
                columns={columns}
                keyColumn={role === 'batting' ? 'h' : 'ip'}
                rows={[...lines.map(rowOf), { key: 'total', heading, cells: cellsOf(columns, sum), look: 'total' }]}
            />
            {lines.some(({ partial }) => partial) && <Footnote>{t('figures.lastFive.partial')}</Footnote>}
        </Section>
    );
}

const styles = StyleSheet.create({
    date: { flexShrink: 1, marginLeft: 2 },
});
