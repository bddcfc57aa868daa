import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DefaultTheme, PaperProvider } from 'react-native-paper';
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
    const paperTheme = useMemo(() => ({ dark: theme.dark, colors: { ...DefaultTheme.colors, ...theme.colors } }), [theme]);
    return (
        <Provider store={store}>
            <ThemeContext value={theme}>
                <ToastHost>
                    <PaperProvider theme={paperTheme}>{children}</PaperProvider>
                </ToastHost>
            </ThemeContext>
        </Provider>
    );
}
