import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { MenuPage } from '@/components/menu';
import { say } from '@/locales/scorerText';

interface FormPageProps {
    title?: string;
    /** Its arrow leads out of the scorer's screens. */
    isFirst?: boolean;
    footer?: ReactNode;
    children: ReactNode;
}

export default function FormPage({ title = say('title'), isFirst, ...page }: FormPageProps): ReactElement {
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <MenuPage title={title} parent={isFirst ? '/' : '/score'} {...page} />
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
