import { lazy, Suspense, type ReactElement } from 'react';
import { Placeholder } from '@/components/common';

// On the web this is a download of its own, which a fan never makes.
const ScorerScreen = lazy(() => import('./ScorerScreen'));

export default function ScorerRoute(): ReactElement {
    return (
        <Suspense fallback={<Placeholder kind="loading" />}>
            <ScorerScreen />
        </Suspense>
    );
}
