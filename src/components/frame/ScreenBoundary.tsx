import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Placeholder, Screen, TopBar } from '@/components/common';
import { t } from '@/locales';
import { api, useAppDispatch } from '@/state';
import { useErrorReport } from './useErrorReport';

function BrokenScreen({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
    const dispatch = useAppDispatch();
    useErrorReport(error);

    function handleRetry(): void {
        // A cached reply may be what broke the screen.
        dispatch(api.util.resetApiState());
        onRetry();
    }

    return (
        <Screen>
            <TopBar title={t('common.appName')} />
            <Placeholder kind="error" title={t('common.broken')} action={{ label: t('common.retry'), onPress: handleRetry }} />
        </Screen>
    );
}

/** Goes around each screen, so that one which throws leaves the others, and the way back to them, working. */
export default class ScreenBoundary extends Component<PropsWithChildren, { error: Error | null }> {
    override state = { error: null };

    static getDerivedStateFromError(thrown: unknown): { error: Error } {
        return { error: thrown instanceof Error ? thrown : new Error(String(thrown)) };
    }

    override render(): ReactNode {
        const { error } = this.state;
        return error ? <BrokenScreen error={error} onRetry={() => this.setState({ error: null })} /> : this.props.children;
    }
}
