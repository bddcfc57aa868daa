import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { Provider } from 'react-redux';
import type { AppStore } from '@/state';
import { darkTheme, lightTheme, ThemeContext } from '@/styles';
import ToastHost from './ToastHost';

interface AppProvidersProps {
    store: AppStore;
    children: ReactNode;
}

export default function AppProviders({ store, children }: AppProvidersProps): ReactElement {
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    return (
        <Provider store={store}>
            <ThemeContext value={theme}>
                <ToastHost>{children}</ToastHost>
            </ThemeContext>
        </Provider>
    );
}
