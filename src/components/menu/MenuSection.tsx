import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Eyebrow, Panel } from '@/components/common';
import { space } from '@/styles';

interface MenuSectionProps {
    title?: string;
    children: ReactNode;
}

export default function MenuSection({ title, children }: MenuSectionProps): ReactElement {
    return (
        <View style={styles.section}>
            {title && <Eyebrow style={styles.title}>{title}</Eyebrow>}
            <Panel style={styles.rows}>
                {Children.toArray(children).map((row, index) => (
                    <Fragment key={index}>
                        {index > 0 && <Divider />}
                        {row}
                    </Fragment>
                ))}
            </Panel>
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: space.md },
    title: { paddingHorizontal: space.xs },
    rows: { paddingVertical: 0, paddingHorizontal: space.xl },
});
