import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Tappable } from '@/components/common';
import { space } from '@/styles';

interface MenuRowProps extends ComponentProps<typeof Tappable> {
    title: string;
    detail?: string;
    left?: ReactNode;
    right?: ReactNode;
}

export default function MenuRow({ title, detail, left, right, ...tappable }: MenuRowProps): ReactElement {
    return (
        <Tappable style={styles.row} {...tappable}>
            {left}
            <View style={styles.text}>
                <Label size={15} weight="medium">
                    {title}
                </Label>
                {detail && (
                    <Label size={13} muted>
                        {detail}
                    </Label>
                )}
            </View>
            {right}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.lg, minHeight: 52, paddingVertical: space.tight },
    text: { flex: 1, gap: 2 },
});
