import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { useAppTheme } from '@/styles';
import MenuRow from './MenuRow';

interface SwitchRowProps {
    title: string;
    detail?: string;
    value: boolean;
    disabled?: boolean;
    onChange: (value: boolean) => void;
}

/** The whole row takes a tap. A screen reader and a keyboard reach only the switch. */
export default function SwitchRow({ title, detail, value, disabled, onChange }: SwitchRowProps): ReactElement {
    const { palette } = useAppTheme();
    return (
        <MenuRow
            role="none"
            accessible={false}
            tabIndex={-1}
            title={title}
            detail={detail}
            disabled={disabled}
            // In a browser, a click on the switch reaches the row too, and asks for the same value.
            onPress={() => onChange(!value)}
            right={
                <Switch
                    accessibilityLabel={title}
                    color={palette.accent}
                    value={value}
                    disabled={disabled}
                    onValueChange={onChange}
                />
            }
        />
    );
}
