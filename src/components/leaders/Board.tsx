import type { ReactElement } from 'react';
import { Notice, NotLoaded } from '@/components/common';
import { PillStrip } from '@/components/statLines';
import { TITLES, type LeaderStat } from '@/domain';
import { t } from '@/locales';
import type { LeadersQuery } from '@/state';
import LeaderTable from './LeaderTable';
import { useLeaders } from './useLeaders';

/** One role's titles, and the table of the chosen one. */
export default function Board({ query, onChoose }: { query: LeadersQuery; onChoose: (stat: LeaderStat) => void }): ReactElement {
    const { table, error, refetch } = useLeaders(query);
    return (
        <>
            <PillStrip
                label={t('leaders.figure')}
                options={TITLES[query.role].map((value) => ({ value, label: t(`leaders.titles.${value}`) }))}
                value={query.stat}
                onChange={onChoose}
            />
            {table && error && <Notice tone="warning">{t('playerPage.stale')}</Notice>}
            {table ? <LeaderTable table={table} /> : <NotLoaded error={error} onRetry={refetch} />}
        </>
    );
}
