import { useMemo, type ComponentProps, type PropsWithChildren, type ReactElement } from 'react';
import { DefaultTheme, PaperProvider } from 'react-native-paper';
import { Icon, type IconName } from '@/components/common';
import { useAppTheme } from '@/styles';

// Paper's `icon` props take the names of our own SVG icons.
const SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
    icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

/** Gives Paper's buttons, switches, fields and dialogs the app's colours. */
export default function PaperScope({ children }: PropsWithChildren): ReactElement {
    const { dark, colors } = useAppTheme();
    const theme = useMemo(() => ({ dark, colors: { ...DefaultTheme.colors, ...colors } }), [dark, colors]);
    return (
        <PaperProvider theme={theme} settings={SETTINGS}>
            {children}
        </PaperProvider>
    );
}
