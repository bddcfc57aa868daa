import { useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DefaultTheme, PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { Icon, type IconName } from '@/components/common';
import type { AppStore } from '@/state';
import { darkTheme, lightTheme, ThemeContext } from '@/styles';
import ToastHost from './ToastHost';

// Paper's `icon` props take the names of our own SVG icons.
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
    icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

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
                    <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                        {children}
                    </PaperProvider>
                </ToastHost>
            </ThemeContext>
        </Provider>
    );
}
