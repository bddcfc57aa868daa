import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { Provider } from 'react-redux';
import { i18n } from '@/locales';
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
            <I18nextProvider i18n={i18n}>
                <ThemeContext value={theme}>
                    <ToastHost>{children}</ToastHost>
                </ThemeContext>
            </I18nextProvider>
        </Provider>
    );
}
