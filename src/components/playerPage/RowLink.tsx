import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/common';
import { space, TAP_ROW } from '@/styles';

/** A table row's heading as a link. Its target takes in the row's padding. */
export default function RowLink(props: ComponentProps<typeof Tappable>): ReactElement {
    return <Tappable role="link" style={styles.link} {...props} />;
}

const styles = StyleSheet.create({
    link: { ...TAP_ROW, flex: 1, gap: space.xs, marginVertical: -space.md },
});
