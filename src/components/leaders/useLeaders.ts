import type { Leaders } from '@/domain';
import { useSavedCopy } from '@/hooks';
import { leadersPath, useLeadersQuery, type LeadersQuery } from '@/state';

type Outcome = Pick<ReturnType<typeof useLeadersQuery>, 'error' | 'refetch'>;

/** A table of leaders, or its saved copy. */
export function useLeaders(query: LeadersQuery): Outcome & { table: Leaders | undefined } {
    const { currentData, error, refetch } = useLeadersQuery(query);
    return { table: useSavedCopy(leadersPath(query), currentData), error, refetch };
}
