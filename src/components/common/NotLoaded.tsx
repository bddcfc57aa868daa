import type { SerializedError } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsOnline } from '@/hooks';
import { t } from '@/locales';
import type { ApiProblem } from '@/state';
import Placeholder from './Placeholder';

interface NotLoadedProps {
    /** A live document's or a query's. */
    error: ApiProblem | SerializedError | null | undefined;
    onRetry: () => void;
}

export function NothingHere(): ReactElement {
    const action = { label: t('common.notFound.home'), onPress: () => router.dismissTo('/') };
    return <Placeholder title={t('common.notFound.title')} action={action} />;
}

/** Stands in for a page until its data comes: a spinner, or the error. */
export default function NotLoaded({ error, onRetry }: NotLoadedProps): ReactElement {
    const isOnline = useIsOnline();
    if (!error) return <Placeholder kind="loading" />;
    if ('status' in error && [400, 404].includes(error.status)) return <NothingHere />;
    return (
        <Placeholder
            kind="error"
            title={t(isOnline ? 'common.unreachable' : 'common.offline')}
            detail={t('common.checkConnection')}
            action={{ label: t('common.retry'), onPress: onRetry }}
        />
    );
}
