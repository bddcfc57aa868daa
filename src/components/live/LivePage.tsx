import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Deferred } from '@/components/common';
import { PLAIN_STACK, space, TABLET_SHORT_SIDE } from '@/styles';
import type { LogScroll } from './useLogScroll';

/** One column on a phone held upright, and two on anything wider. */
export function useLiveLayout(): 'single' | 'upright' | 'sideways' {
    const { width, height } = useWindowDimensions();
    if (width < TABLET_SHORT_SIDE) return 'single';
    return width > height ? 'sideways' : 'upright';
}

interface LivePageProps extends Pick<LogScroll, 'scroller' | 'above'> {
    first: ReactNode;
    /** Under `first` where there is the height for it, else at the top of the second column. */
    middle: ReactNode;
    /** Just above the log. */
    last: ReactNode;
    /** The log. */
    children: ReactNode;
    /** The first column goes back to its top for each play that is picked. */
    pickedId?: string;
    /** Something else stands between the page and the home bar. */
    hasDock: boolean;
}

export default function LivePage({
    first,
    middle,
    last,
    children,
    pickedId,
    hasDock,
    scroller,
    above,
}: LivePageProps): ReactElement {
    const layout = useLiveLayout();
    const { bottom } = useSafeAreaInsets();
    const firstColumn = useRef<ScrollView>(null);
    useEffect(() => firstColumn.current?.scrollTo({ y: 0, animated: false }), [pickedId]);
    const page = [styles.page, { paddingBottom: hasDock ? space.tight : bottom + space.xl }];
    return (
        <View style={styles.columns}>
            {layout !== 'single' && (
                <ScrollView
                    ref={firstColumn}
                    tabIndex={0}
                    style={styles.first}
                    contentContainerStyle={[page, styles.stack, styles.firstPage]}
                >
                    {first}
                    {layout === 'upright' && middle}
                </ScrollView>
            )}
            <ScrollView
                testID="live-scroll"
                tabIndex={0}
                style={styles.second}
                contentContainerStyle={[page, PLAIN_STACK]}
                {...scroller}
            >
                <View {...above} style={[styles.stack, (layout !== 'upright' || Boolean(last)) && styles.above, above.style]}>
                    {layout === 'single' && first}
                    <Deferred>
                        {layout !== 'upright' && middle}
                        {last}
                    </Deferred>
                </View>
                <Deferred>{children}</Deferred>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: 'row' },
    first: { flex: 1, flexGrow: 1.1 },
    second: { flex: 1 },
    page: { padding: space.tight },
    firstPage: { paddingRight: 2 },
    stack: { gap: space.md },
    above: { paddingBottom: space.md },
});
