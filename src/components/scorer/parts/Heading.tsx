import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/common';
import { space } from '@/styles';

export default function Heading({ children }: { children: string }): ReactElement {
    return (
        <Label role="heading" size={16} weight="bold" align="center" style={styles.heading}>
            {children}
        </Label>
    );
}

const styles = StyleSheet.create({
    heading: { paddingVertical: space.sm },
});
