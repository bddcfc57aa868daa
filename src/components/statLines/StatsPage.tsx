import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SourceCredit } from '@/components/common';
import type { Credit } from '@/domain';
import { space } from '@/styles';

interface StatsPageProps {
    testID: string;
    /** Whom the game's data comes from. */
    credit: Credit | null;
    children: ReactNode;
}

export default function StatsPage({ testID, credit, children }: StatsPageProps): ReactElement {
    const { bottom } = useSafeAreaInsets();
    return (
        <ScrollView testID={testID} tabIndex={0} contentContainerStyle={[styles.page, { paddingBottom: bottom + space.xl }]}>
            {children}
            <SourceCredit credit={credit} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: { padding: space.tight, gap: space.md },
});
