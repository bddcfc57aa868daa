import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Label, Tappable } from '@/components/common';
import { space, TAP_ROW, useAppTheme } from '@/styles';

interface ToggleProps {
    isOpen: boolean;
    onChange: (isOpen: boolean) => void;
    children: string;
}

/** Shows or hides the rest of a section's rows. */
export default function Toggle({ isOpen, onChange, children }: ToggleProps): ReactElement {
    const { accent } = useAppTheme().palette;
    return (
        <Tappable aria-expanded={isOpen} onPress={() => onChange(!isOpen)} style={styles.toggle}>
            <Label size={13} weight="semibold" color={accent}>
                {children}
            </Label>
            <Icon name={isOpen ? 'chevronUp' : 'chevronDown'} size={16} color={accent} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    toggle: { ...TAP_ROW, justifyContent: 'center', marginVertical: -space.md },
});
