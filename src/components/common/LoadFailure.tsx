import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsOnline } from '@/hooks';
import { t } from '@/locales';
import type { ApiProblem } from '@/state';
import Placeholder from './Placeholder';

interface LoadFailureProps {
    error: ApiProblem;
    onRetry: () => void;
}

export function NothingHere(): ReactElement {
    return (
        <Placeholder
            title={t('common.notFound.title')}
            action={{ label: t('common.notFound.home'), onPress: () => router.dismissTo('/') }}
        />
    );
}

/** Takes the place of a page that has nothing to show, not even a saved copy. */
export default function LoadFailure({ error, onRetry }: LoadFailureProps): ReactElement {
    const isOnline = useIsOnline();
    if (error.kind === 'refused' && [400, 404].includes(error.status)) return <NothingHere />;
    return (
        <Placeholder
            kind="error"
            title={t(isOnline ? 'common.unreachable' : 'common.offline')}
            detail={t('common.checkConnection')}
            action={{ label: t('common.retry'), onPress: onRetry }}
        />
    );
}
