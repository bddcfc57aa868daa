import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, TopBar } from '@/components/common';
import { centredUpTo, space } from '@/styles';

interface MenuPageProps {
    title: string;
    parent?: Href;
    /** Stays in view below what scrolls. */
    footer?: ReactNode;
    children: ReactNode;
}

export default function MenuPage({ title, parent = '/menu', footer, children }: MenuPageProps): ReactElement {
    const { bottom } = useSafeAreaInsets();
    return (
        <Screen>
            <TopBar title={title} parent={parent} />
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { paddingBottom: space.xl + bottom }]}
            >
                {children}
            </ScrollView>
            {footer && <View style={[styles.content, { paddingBottom: space.xl + bottom }]}>{footer}</View>}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { ...centredUpTo(640), padding: space.xl, gap: space.xl },
});
