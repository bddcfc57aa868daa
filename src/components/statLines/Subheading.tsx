import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import { space } from '@/styles';

/** Names a further table within a section. */
export default function Subheading({ children }: { children: string }): ReactElement {
    return (
        <View style={styles.subheading}>
            <Label role="heading" aria-level={3} size={13} weight="bold">
                {children}
            </Label>
        </View>
    );
}

const styles = StyleSheet.create({
    subheading: { zIndex: 1, alignSelf: 'flex-start', marginTop: space.sm },
});
