import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/styles';

export default function StatsPage({ children, testID }: { children: ReactNode; testID: string }): ReactElement {
    const { bottom } = useSafeAreaInsets();
    return (
        <ScrollView testID={testID} tabIndex={0} contentContainerStyle={[styles.page, { paddingBottom: bottom + space.xl }]}>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: { padding: space.tight, gap: space.md },
});
