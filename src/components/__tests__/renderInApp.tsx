import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import AppProviders from '@/components/frame/AppProviders';
import { createAppStore } from '@/state';

export function renderInApp(element: ReactElement, store = createAppStore()) {
    return {
        store,
        ...render(element, {
            wrapper: ({ children }) => <AppProviders store={store}>{children}</AppProviders>,
        }),
    };
}
