import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Card } from 'react-native-paper';
import { radius, SELF_CONTAINED, space, useAppTheme } from '@/styles';

/** The styles that arrange a view's children, and so belong to a card's inner view. */
const ARRANGING = /^(padding|gap|rowGap|columnGap|flexDirection|flexWrap|alignItems|justifyContent)/;

/** Paper's card passes props such as `index` to its children. This wrapper keeps them from reaching ours. */
const Contents = ({ children }: PropsWithChildren): ReactNode => children;

/** Paper's card, styled like a plain view. To fill its row's height on iOS it needs `flex`: `flexGrow` does not reach inside. */
export default function Panel({ style, children, ...view }: ViewProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const rules = Object.entries(StyleSheet.flatten(style) ?? {});
    const inner = Object.fromEntries(rules.filter(([name]) => ARRANGING.test(name)));
    const outer = Object.fromEntries(rules.filter(([name]) => !ARRANGING.test(name)));
    const grows = Boolean(outer.flex ?? outer.flexGrow);
    return (
        <Card
            mode="contained"
            container={false}
            style={[styles.card, { backgroundColor: colors.surface, boxShadow: `0 1px 4px ${palette.shadow}` }, outer]}
            contentStyle={[styles.content, grows && styles.filling, inner]}
            {...view}
        >
            <Contents>{children}</Contents>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: radius.card, ...SELF_CONTAINED },
    content: { padding: space.lg },
    // Only for a card that grows itself: Yoga would make any other as tall as the room around it.
    filling: { flexGrow: 1 },
});
