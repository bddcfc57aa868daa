import { useState } from 'react';
import type { ApiProblem } from '@/state';
import { problemText } from '../wording';

interface Attempt {
    isBusy: boolean;
    fault: string | undefined;
    attempt: (call: () => Promise<ApiProblem | undefined>) => Promise<boolean>;
}

/** For a call of the desk's that the scorer waits for. */
export function useAttempt(): Attempt {
    const [outcome, setOutcome] = useState<ApiProblem | 'busy'>();
    return {
        isBusy: outcome === 'busy',
        fault: typeof outcome === 'object' ? problemText(outcome) : undefined,
        async attempt(call) {
            setOutcome('busy');
            const problem = await call();
            setOutcome(problem);
            return !problem;
        },
    };
}
