import { useState } from 'react';
import { useIsOnline } from '@/hooks';
import type { ApiProblem } from '@/state';

export interface Sending {
    isSending: boolean;
    hasFailed: boolean;
    /** Does nothing while offline. */
    send: () => void;
}

/** The state of a button that sends something. `call` resolves to what went wrong, if anything did. */
export function useSending(call: () => Promise<ApiProblem | undefined>): Sending {
    const isOnline = useIsOnline();
    const [stage, setStage] = useState<'idle' | 'sending' | 'failed'>('idle');
    function send(): void {
        if (!isOnline || stage === 'sending') return;
        setStage('sending');
        void call().then((problem) => setStage(problem ? 'failed' : 'idle'));
    }
    return { isSending: stage === 'sending', hasFailed: stage === 'failed', send };
}
