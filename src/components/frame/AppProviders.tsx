import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider, Portal } from 'react-native-paper';
import { Provider } from 'react-redux';
import { Icon, type IconName } from '@/components/common';
import { i18n } from '@/locales';
import type { AppStore } from '@/state';
import { darkTheme, lightTheme } from '@/styles';
import ToastHost from './ToastHost';

// Paper's `icon` props take the names of our own SVG icons.
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
    icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

interface AppProvidersProps {
    store: AppStore;
    children: ReactNode;
}

/** The inner portal host is what lets a dialog raise a toast. */
export default function AppProviders({ store, children }: AppProvidersProps): ReactElement {
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    return (
        <Provider store={store}>
            <I18nextProvider i18n={i18n}>
                <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                    <ToastHost>
                        <Portal.Host>{children}</Portal.Host>
                    </ToastHost>
                </PaperProvider>
            </I18nextProvider>
        </Provider>
    );
}
